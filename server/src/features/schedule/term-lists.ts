import { addMs, DAY_MS, dayIn, type Instant, type Term, termStatusOn } from '@studio/core';
import { sql } from 'kysely';

import type { Scope } from '../../db/store';
import type { Db } from '../../db/tables';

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

/** In any studio, the terms stored as active whose last day has passed. */
export async function finishedTerms(
  shared: Db,
  now: Instant,
): Promise<{ id: string; studio_id: string }[]> {
  const candidates = await shared
    .selectFrom('terms')
    .innerJoin('studios', 'studios.id', 'terms.studio_id')
    .select(['terms.id', 'studio_id', 'status', 'end_date', 'timezone'])
    .where('status', '=', sql.lit('active' as const))
    .where('end_date', '<=', now.slice(0, 10))
    .execute();
  return candidates.filter((term) => termStatusOn(term, dayIn(now, term.timezone)) === 'closed');
}

/** Terms that closed by themselves on a day that has not come, as the clock was wrong. */
export async function closedTooSoon(
  shared: Db,
  now: Instant,
): Promise<{ id: string; studio_id: string }[]> {
  const candidates = await shared
    .selectFrom('terms')
    .innerJoin('studios', 'studios.id', 'terms.studio_id')
    .select(['terms.id', 'studio_id', 'end_date', 'timezone'])
    .where('closed_by', '=', 'last_day')
    .where('end_date', '>=', addMs(now, -DAY_MS).slice(0, 10))
    .execute();
  return candidates.filter(({ end_date, timezone }) => end_date >= dayIn(now, timezone));
}
