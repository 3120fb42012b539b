import { t } from 'i18next';

import type { PillProps } from '../common';

type Priced = Record<'price' | 'waived' | 'owed', string> & { in_draft?: boolean };

/** Where a booking or pack stands. What was waived never reads as paid. */
export function standingOf(
  { price, waived, owed, in_draft }: Priced,
  money: (decimal: string) => string,
): Pick<PillProps, 'label' | 'tone'> {
  if (Number(owed) > 0) {
    if (in_draft) return { label: t('revenue.notDue') };
    return { label: t('payments.standing.owes', { amount: money(owed) }), tone: 'warning' };
  }
  if (Number(waived) === 0) return { label: t('payments.standing.paid'), tone: 'good' };
  if (waived === price) return { label: t('payments.standing.waived') };
  return { label: t('payments.standing.partWaived', { amount: money(waived) }) };
}
