import i18next from 'i18next';

/** "1 credit", "50 credits". */
export function formatCredits(count: number): string {
  return i18next.t('credits.amount', { count });
}
