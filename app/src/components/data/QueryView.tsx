import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ApiError } from '../../data/api';
import type { Read } from '../../data/cache';
import { checkConnection, useOnline } from '../../data/connection';
import { useStudio } from '../../data/sign-in';
import { space } from '../../theme';
import { formatInstant } from '../../utils/format';
import { Glyph, layout, LoadFailed, Loading, Txt } from '../common';

/** A quiet line that says how old the data is. It shows only when the data cannot be refreshed. */
export function LastUpdated({ read }: { read: Read<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { timezone } = useStudio();
  const online = useOnline();
  if (read.dataUpdatedAt === 0 || (online && (read.error === null || read.isFetching))) return null;
  const when = formatInstant(new Date(read.dataUpdatedAt).toISOString(), timezone);
  return (
    <View role="status" style={[layout.centre, styles.line]}>
      <Glyph name={online ? 'alert' : 'offline'} tone="muted" size={14} />
      <Txt variant="caption" tone="muted" style={layout.shrink}>
        {t(online ? 'shell.read.staleSince' : 'shell.read.offlineSince', { when })}
      </Txt>
    </View>
  );
}

interface Props<Data> {
  read: Read<Data>;
  /** Leaves out the "last updated" line, on a screen that already has one. */
  quiet?: boolean;
  children: (data: Data) => ReactNode;
}

/** Draws a read's data, or else says why there is none yet. */
export function QueryView<Data>({ read, quiet, children }: Props<Data>): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { data, error, isFetching, refetch } = read;

  if (data !== undefined) {
    return (
      <>
        {!quiet && <LastUpdated read={read} />}
        {children(data)}
      </>
    );
  }
  if (!online) {
    return (
      <LoadFailed
        offline
        title={t('shell.read.offlineTitle')}
        message={t('shell.read.offlineMessage')}
        onRetry={() => void checkConnection()}
      />
    );
  }
  if (error === null || isFetching) return <Loading />;
  return (
    <LoadFailed
      message={error instanceof ApiError ? error.message : undefined}
      onRetry={() => void refetch()}
    />
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
});
