import type { Term } from '@studio/core';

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
