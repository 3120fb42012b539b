import type { RefundQuote, Removal } from '@studio/core';
import i18next from 'i18next';

import { ApiError } from '../../data/api';
import { isOnline } from '../../data/connection';
import { quoteRefund } from '../../data/credits';
import { formatListPrice } from '../../utils/credits';

function describe(
  { refunded, still_booked, too_late, balance_after }: RefundQuote,
  removal: Removal,
): string {
  // A deleted client cannot be booked again.
  const tooLate =
    'client_id' in removal
      ? i18next.t('credits.refund.tooLateDeleted')
      : i18next.t('credits.refund.tooLate', { count: too_late });
  const sentences = [
    refunded > 0 &&
      i18next.t('credits.refund.refunded', {
        count: refunded,
        price: formatListPrice(refunded),
        balance: balance_after,
      }),
    still_booked > 0 && i18next.t('credits.refund.stillBooked', { count: still_booked }),
    too_late > 0 && tooLate,
  ];
  return sentences.filter(Boolean).join(' ') || i18next.t('credits.refund.none');
}

/** Says whether credits come back, for a confirmation. With no quote to be had, it gives the rule. */
export async function refundNote(removal: Removal): Promise<string> {
  try {
    if (isOnline()) return describe(await quoteRefund(removal), removal);
  } catch (error) {
    // The removal itself meets the same failure, and explains it.
    if (!(error instanceof ApiError)) throw error;
  }
  return i18next.t('credits.refund.unknown');
}
