import {
  addDays,
  type CostlyRequest,
  costOfAdding,
  type CreditUsage,
  type Instant,
  LIST_CURRENCY,
  listPriceOf,
  type SignupRequest,
} from '@studio/core';

import { decimal } from '../amounts';
import type { Scope } from '../db/store';
import { headcountOf } from '../features/bookings/settle';
import { standingsOf } from '../features/credits/charging';
import { creditsPerMonth, YEAR_DAYS } from '../features/credits/pace';
import { creditUseSince } from '../features/credits/use';
import { takenWithin } from '../features/revenue/report';
import { activeTermIds, nextSessionStart } from '../features/schedule/term-lists';
import { pendingOf } from '../features/signups/request-list';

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

function hasRoom({ booked, full, waiting, out_of_turn, offer }: SignupRequest): boolean {
  return !booked && !full && !waiting && !out_of_turn && offer === null;
}

export async function costlyRequests(scope: Scope): Promise<CostlyRequest[]> {
  const ready = (await pendingOf(scope)).filter((each) => each.needs_credit || hasRoom(each));
  const costly = new Set<SignupRequest>();
  for (const termId of await activeTermIds(scope)) {
    const inTerm = ready.filter(({ term_id }) => term_id === termId);
    if (inTerm.length === 0) continue;
    const clientIds = inTerm.map(({ client_id }) => client_id);
    const standings = await standingsOf(scope, await headcountOf(scope, termId, clientIds));
    for (const request of inTerm) {
      if (request.needs_credit || costOfAdding(standings, [request.client_id], scope.now) > 0) {
        costly.add(request);
      }
    }
  }
  return ready
    .filter((request) => costly.has(request))
    .map((request) => ({ ...request, date: request.session_id && request.date }));
}
