import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOnline } from '../../data/connection';
import { useQueue } from '../../data/queue/account-queue';
import { isRefused } from '../../data/queue/items';
import { useNavigation } from '../../navigation/use-navigation';
import { dotted } from '../../utils/format';
import { Pill } from '../common';
import type { PillProps } from '../common/rows/Pill';

interface Props {
  /** Also shows that all is sent. */
  always?: boolean;
  /** Only the icon and a count, where there is no room for words. */
  brief?: boolean;
}

/** Says where the queue stands, and opens it. */
export function SyncIndicator({ always, brief }: Props): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const { count, problems, failing } = useQueue(({ items, unreadable, failures }) => ({
    count: items.filter(({ state }) => state === 'waiting').length,
    problems: items.filter(isRefused).length + Math.min(unreadable.length, 1),
    failing: failures > 0,
  }));

  function status(): PillProps | undefined {
    if (problems > 0) {
      return { label: t('sync.refused', { count: problems }), glyph: 'warning', tone: 'warning' };
    }
    // Beside a register's count it takes the place of "All sent", and has no room for more.
    const unsent = t(always ? 'sync.unsent' : 'sync.unsentChanges', { count });
    if (!online) return { label: dotted(t('sync.offline'), count > 0 && unsent), glyph: 'offline' };
    if (count === 0) return always ? { label: t('sync.saved'), glyph: 'check' } : undefined;
    return failing
      ? { label: unsent, glyph: 'waiting' }
      : { label: t('sync.sending', { count }), glyph: 'upload' };
  }

  const pill = status();
  if (!pill) return null;
  return (
    <Pill
      {...pill}
      label={brief ? String(problems || count || '') : pill.label}
      spokenLabel={pill.label}
      onPress={() => navigation.navigate('NeedsAttention')}
    />
  );
}
