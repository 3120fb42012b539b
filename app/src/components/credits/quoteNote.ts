import type { CreditQuote } from '@studio/core';
import i18next from 'i18next';

import { ApiError } from '../../data/api';
import { type Planned, quoteWrite, useQuote } from '../../data/credits';
import { formatCost } from '../../utils/credits';
import { costNote } from './costNote';

function describe({ charged, refunded, balance, balance_after }: CreditQuote): string {
  if (charged === 0) {
    return refunded === 0
      ? i18next.t('credits.cost.free')
      : i18next.t('credits.cost.returns', { credits: formatCost(refunded) });
  }
  return refunded === 0 || balance_after < 0
    ? costNote(charged - refunded, balance)
    : i18next.t('credits.cost.swaps', { credits: formatCost(charged), count: refunded });
}

/** With no quote to be had, the rule. The write itself meets the same failure, and explains it. */
function theRule(): string {
  return i18next.t('credits.cost.perClient', { credits: formatCost(1) });
}

/** What a write would do to the balance, for the `note` of its button. */
export function useQuoteNote(write: Planned | undefined): string {
  const { data, error } = useQuote(write);
  return data && error === null ? describe(data) : theRule();
}

/** The same, for a confirmation. */
export async function quoteNote(write: Planned): Promise<string> {
  try {
    return describe(await quoteWrite(write));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return theRule();
  }
}
