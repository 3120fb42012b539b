import { type Day, dayIn, type Instant, instantAt } from '@studio/core';

import type { Scope } from '../../db/store';
import type { CreditUse } from './pace';

/** What was there, plus what came in, less what is left: so a busy year costs no more to read. */
async function usedSince(scope: Scope, since: Instant): Promise<number> {
  const opening = await scope.db
    .selectFrom('credit_actions')
    .select('balance_after')
    .where('created_at', '<', since)
    .orderBy('created_at', 'desc')
    .orderBy('first_seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  const { added } = await scope.db
    .selectFrom('credit_actions')
    .select((eb) => eb.fn.sum<number | null>('delta').as('added'))
    .where('cause', 'in', ['signup', 'purchase', 'grant', 'store_refund', 'refund_reversed'])
    .where('created_at', '>=', since)
    .executeTakeFirstOrThrow();
  return Math.max(0, (opening?.balance_after ?? 0) + (added ?? 0) - scope.studio.credit_balance);
}

export async function creditUseSince(scope: Scope, from: Day): Promise<CreditUse> {
  const { timezone } = scope.studio;
  const first = await scope.db
    .selectFrom('credit_actions')
    .select('created_at')
    .where('term_id', 'is not', null)
    .orderBy('first_seq')
    .limit(1)
    .executeTakeFirst();
  const { paidThrough } = await scope.db
    .selectFrom('credit_term_totals')
    .innerJoin('terms', 'terms.id', 'credit_term_totals.term_id')
    .select((eb) => eb.fn.max<Day | null>('end_date').as('paidThrough'))
    .where('status', '=', 'active')
    .executeTakeFirstOrThrow();
  return {
    credits: await usedSince(scope, instantAt(from, '00:00', timezone)),
    firstCharged: first ? dayIn(first.created_at, timezone) : null,
    paidThrough,
  };
}
