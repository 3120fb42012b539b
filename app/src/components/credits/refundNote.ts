import { type RefundQuote, type Removal, termApi } from '@studio/core';
import i18next from 'i18next';

import { ApiError } from '../../data/api';
import { isOnline } from '../../data/connection';
import { planned, quoteRefund, quoteWrite } from '../../data/credits';
import { formatCost, formatListPrice } from '../../utils/credits';

type Quote = RefundQuote & { charged?: number };

/** New dates can take one session away and restore another, so they may charge too. */
function quoteOf(removal: Removal): Promise<Quote> {
  return 'term_id' in removal && removal.changes
    ? quoteWrite(planned(termApi.update, { id: removal.term_id, body: removal.changes }))
    : quoteRefund(removal);
}

function describe(
  { charged = 0, refunded, still_booked, too_late, balance_after }: Quote,
  removal: Removal,
): string {
  // A deleted client cannot be booked again.
  const tooLate =
    'client_id' in removal
      ? i18next.t('credits.refund.tooLateDeleted')
      : i18next.t('credits.refund.tooLate', { count: too_late });
  const sentences = [
    charged > 0 && i18next.t('credits.refund.charged', { credits: formatCost(charged) }),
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
    if (isOnline()) return describe(await quoteOf(removal), removal);
  } catch (error) {
    // The removal itself meets the same failure, and explains it.
    if (!(error instanceof ApiError)) throw error;
  }
  return i18next.t('credits.refund.unknown');
}
