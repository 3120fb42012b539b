import { addDays, type CreditUsage, type Instant, LIST_CURRENCY, listPriceOf } from '@studio/core';

import { decimal } from '../amounts';
import type { Scope } from '../db/store';
import { creditsPerMonth, YEAR_DAYS } from '../features/credits/pace';
import { creditUseSince } from '../features/credits/use';
import { takenWithin } from '../features/revenue/report';
import { nextSessionStart } from '../features/schedule/term-lists';

/** One evening can bring this many newcomers. */
const LOW_BALANCE = 2;

export async function creditUsage(scope: Scope): Promise<CreditUsage> {
  const { currency, credit_balance } = scope.studio;
  const from = addDays(scope.today, 1 - YEAR_DAYS);
  const use = await creditUseSince(scope, from);
  const taken = await takenWithin(scope, { from, to: scope.today });
  const pace = creditsPerMonth(use, scope.today);
  return {
    credits: use.credits,
    takings: decimal(scope, taken),
    share_of_takings:
      currency === LIST_CURRENCY && taken > 0 ? (100 * listPriceOf(use.credits)) / taken : null,
    pace: pace === null ? null : { credits_per_month: pace, months_left: credit_balance / pace },
  };
}

export async function sessionAtRisk(scope: Scope): Promise<Instant | null> {
  return scope.studio.credit_balance > LOW_BALANCE ? null : nextSessionStart(scope);
}
