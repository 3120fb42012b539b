import i18next from 'i18next';

import { formatCost } from '../../utils/credits';

/** "Uses 3 credits, about £0.90 · 17 left", or what is missing. */
export function costNote(needed: number, balance: number): string {
  const credits = formatCost(needed);
  return needed > balance
    ? i18next.t('credits.cost.short', { credits, balance })
    : i18next.t('credits.cost.uses', { credits, left: balance - needed });
}
