import type { Instant, Term } from '@studio/core';

import type { Scope } from '../../db/store';

export async function activeTermIds(scope: Scope): Promise<string[]> {
  const terms = await scope.db
    .selectFrom('terms')
    .select('id')
    .where('status', '=', 'active')
    .where('end_date', '>=', scope.today)
    .execute();
  return terms.map(({ id }) => id);
}

/** When the next session of any active term starts. */
export async function nextSessionStart(scope: Scope): Promise<Instant | null> {
  const { next } = await scope.db
    .selectFrom('sessions')
    .select((eb) => eb.fn.min<Instant | null>('starts_at').as('next'))
    .where('term_id', 'in', await activeTermIds(scope))
    .where('date', '>=', scope.today)
    .where('starts_at', '>', scope.now)
    .where('cancelled_by', 'is', null)
    .executeTakeFirstOrThrow();
  return next;
}

type Draft = Pick<Term, 'name' | 'start_date' | 'end_date'> & { term_id: string };

/** Soonest first. */
export function draftTerms(scope: Scope): Promise<Draft[]> {
  return scope.db
    .selectFrom('terms')
    .select(['id as term_id', 'name', 'start_date', 'end_date'])
    .where('status', '=', 'draft')
    .orderBy('start_date')
    .orderBy('id')
    .execute();
}
