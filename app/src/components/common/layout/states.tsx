import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { corner, space, useLook } from '../../../theme';
import type { Tone } from '../../../theme';
import type { Action } from '../buttons/action';
import { ActionButton } from '../buttons/ActionButton';
import { Glyph } from '../art/Glyph';
import type { GlyphName } from '../art/glyphs';
import { layout } from './layout';
import { Txt } from './Txt';

interface NothingYetProps {
  glyph: GlyphName;
  title: string;
  message?: string;
  action?: Action;
  tone?: Tone;
  children?: ReactNode;
}

export function NothingYet({
  glyph,
  title,
  message,
  action,
  tone = 'accent',
  children,
}: NothingYetProps): ReactElement {
  const { wash } = useLook();
  return (
    <View style={styles.state}>
      <View style={[layout.centre, styles.halo, { backgroundColor: wash[tone] }]}>
        <Glyph name={glyph} tone={tone} size={32} weight="duotone" />
      </View>
      <Txt role="heading" variant="heading" centred>
        {title}
      </Txt>
      {message ? (
        <Txt tone="secondary" centred style={styles.message}>
          {message}
        </Txt>
      ) : null}
      {action && <ActionButton {...action} style={styles.action} />}
      {children}
    </View>
  );
}

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.state}>
      <ActivityIndicator size={32} aria-label={t('common.loading')} />
    </View>
  );
}

interface LoadFailedProps {
  title?: string;
  message?: string;
  offline?: boolean;
  onRetry: () => void;
}

export function LoadFailed({ title, message, offline, onRetry }: LoadFailedProps): ReactElement {
  const { t } = useTranslation();
  return (
    <NothingYet
      glyph={offline ? 'offline' : 'alert'}
      tone={offline ? 'neutral' : 'warning'}
      title={title ?? t('common.failedTitle')}
      message={message ?? t('common.failedMessage')}
      action={{ label: t('common.retry'), glyph: 'refresh', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xxl,
  },
  halo: { width: 64, height: 64, marginBottom: space.sm, borderRadius: corner.row },
  message: { maxWidth: 320 },
  action: { marginTop: space.md },
});
