import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ask, GroupHeading, NothingYet, Notice, RowList, Screen } from '../../components/common';
import { UnsavedNotice } from '../../components/sync/UnsavedNotice';
import { currentQueue, useQueue } from '../../data/queue/account-queue';
import { isRefused, type QueueItem } from '../../data/queue/items';
import { QueuedRow } from './QueuedRow';

interface Heading {
  id: string;
  title: string;
  count: number;
}

function group(title: string, items: QueueItem[]): (Heading | QueueItem)[] {
  return items.length === 0 ? [] : [{ id: title, title, count: items.length }, ...items];
}

function UnreadableNotice(): ReactElement {
  const { t } = useTranslation();
  const confirmLabel = t('sync.way.discard');
  async function discard(): Promise<void> {
    const question = { title: t('sync.unreadable.discard'), confirmLabel, danger: true };
    if (await ask(question)) await currentQueue().discardUnreadable();
  }
  return (
    <Notice
      tone="warning"
      title={t('sync.unreadable.title')}
      message={t('sync.unreadable.message')}
      action={{ label: confirmLabel, onPress: () => void discard() }}
    />
  );
}

export function NeedsAttentionScreen(): ReactElement {
  const { t } = useTranslation();
  const items = useQueue((queue) => queue.items);
  const hasUnreadable = useQueue(({ unreadable }) => unreadable.length > 0);
  const refused = items.filter(isRefused);
  const title = t(refused.length > 0 || hasUnreadable ? 'sync.title' : 'sync.calmTitle');
  const rows = [
    ...group(t('sync.refusedHeading'), refused),
    ...group(
      t('sync.waitingHeading'),
      items.filter(({ state }) => state === 'waiting'),
    ),
  ];
  const allClear = (
    <NothingYet
      glyph="checkAll"
      tone="good"
      title={t('sync.clearTitle')}
      message={t('sync.clearMessage')}
    />
  );
  return (
    <Screen title={title} scroll={false} pinned={<UnsavedNotice />}>
      <RowList
        items={rows}
        keyOf={({ id }) => id}
        renderRow={(row) =>
          'kind' in row ? (
            <QueuedRow item={row} />
          ) : (
            <GroupHeading title={row.title} count={row.count} />
          )
        }
        header={hasUnreadable && <UnreadableNotice />}
        empty={hasUnreadable ? undefined : allClear}
      />
    </Screen>
  );
}
