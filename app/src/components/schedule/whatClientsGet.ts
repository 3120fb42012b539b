import type { CancellationSums, Compensation } from '@studio/core';
import { t } from 'i18next';

/** The sentences of a cancellation's message. Everyone gets the same, so each is true for all. */
export function whatClientsGet(
  sums: CancellationSums,
  compensation: Compensation,
  money: (amount: string) => string,
): string {
  const { money_each, term_clients, client_ids } = sums;
  const offer = {
    make_up: sums.make_ups > 0 && t('schedule.compensate.told.makeUp', { count: sums.sessions }),
    money:
      Number(sums.money) > 0 &&
      (money_each
        ? t('schedule.compensate.told.amount', { amount: money(money_each) })
        : t('schedule.compensate.told.share')),
    none: '',
  }[compensation];
  const to = term_clients < client_ids.length ? 'some' : 'all';
  return [
    offer && t(`schedule.compensate.told.${to}`, { offer }),
    offer &&
      compensation !== 'none' &&
      sums.earlier_make_ups > 0 &&
      t(`schedule.compensate.told.away.${compensation}`),
    sums.places_ended > 0 && t('schedule.compensate.told.ended'),
  ]
    .filter(Boolean)
    .join('');
}
