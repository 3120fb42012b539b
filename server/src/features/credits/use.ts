import { type Day, dayIn, instantAt } from '@studio/core';

import type { Scope } from '../../db/store';
import type { CreditUse } from './pace';

export async function creditUseSince(scope: Scope, from: Day): Promise<CreditUse> {
  const { timezone } = scope.studio;
  const { moved } = await scope.db
    .selectFrom('credit_actions')
    .select((eb) => eb.fn.sum<number | null>('delta').as('moved'))
    .where('cause', 'in', ['activation', 'booking', 'removal'])
    .where('created_at', '>=', instantAt(from, '00:00', timezone))
    .executeTakeFirstOrThrow();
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
    credits: Math.max(0, -(moved ?? 0)),
    firstCharged: first ? dayIn(first.created_at, timezone) : null,
    paidThrough,
  };
}
