import i18next from 'i18next';

import { ask } from '../../components/common';
import { currentQueue } from './account-queue';
import type { QueueItem } from './items';
import { lostWith } from './order';

/** The amounts that would never be recorded if this item were discarded. */
export function moneyLostWith(item: QueueItem): string[] {
  return [item, ...lostWith(currentQueue().items, item)].flatMap((each) =>
    each.kind === 'payment' ? each.amount : [],
  );
}

/** Discards an item, once the instructor has agreed to all that goes with it. */
export async function askToDiscard(
  item: QueueItem,
  money: (decimal: string) => string,
): Promise<void> {
  const held = lostWith(currentQueue().items, item).length;
  const amounts = moneyLostWith(item).map((amount) => money(amount));
  const effects = [
    i18next.t('sync.discard.message'),
    held > 0 && i18next.t('sync.discard.withHeld', { count: held }),
    amounts.length > 0 && i18next.t('sync.discard.withMoney', { amount: amounts.join(' + ') }),
  ];
  const agreed = await ask({
    title: i18next.t('sync.discard.title'),
    message: effects.filter(Boolean).join(' '),
    confirmLabel: i18next.t('sync.way.discard'),
    danger: true,
  });
  if (agreed) currentQueue().discard(item.id);
}
