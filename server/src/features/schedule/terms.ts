import {
  type Day,
  isTeachingDay,
  type NewTerm,
  type Page,
  type PageQuery,
  type Term,
  type TermChanges,
  termEndProblem,
  type TermStatus,
  termStatusOn,
} from '@studio/core';
import { isEqual, pick } from 'lodash-es';

import { newId } from '../../db/ids';
import { pageOf } from '../../db/paging';
import { isRepeat, requireRoom, requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { TermRow } from '../../db/tables/schedule';
import { conflict, invalid, Refusal } from '../../refusal';
import { keepWithinYear } from './term-year';

const MAX_TERMS = 500;

export function termView(scope: Scope, term: TermRow): Term {
  const status = termStatusOn(term, scope.today);
  return {
    ...term,
    status,
    closed_by: status === 'closed' ? (term.closed_by ?? 'last_day') : null,
  };
}

export async function getTerm(scope: Scope, id: string): Promise<Term> {
  return termView(scope, await requireRow(scope, 'terms', id, 'term'));
}

export function listTerms(scope: Scope, query: PageQuery): Promise<Page<Term>> {
  const terms = scope.db.selectFrom('terms').selectAll();
  return pageOf(terms, query, { by: ['start_date', 'id'] }, (term) => termView(scope, term));
}

export function requireOpen(term: Term): void {
  if (term.status === 'closed') throw conflict('term_closed', `${term.name} has closed.`);
}

export function requireTeachingDay(term: Term, date: Day): void {
  if (isTeachingDay(term, date)) return;
  throw invalid({ date: `Choose a day inside ${term.name} that is not an exclusion date.` });
}

/** Starting the next term twice would double its debts and credits. */
export async function requireFirstCopy(scope: Scope, sourceId: string, copy: Term): Promise<void> {
  const first = await scope.db
    .selectFrom('terms')
    .select(['id', 'name'])
    .where('copied_from', '=', sourceId)
    .where('id', '!=', copy.id)
    .where('start_date', '<=', copy.end_date)
    .where('end_date', '>=', copy.start_date)
    .executeTakeFirst();
  if (!first) return;
  const message = `You have already started ${first.name} from this term, on overlapping dates.`;
  throw new Refusal(409, { code: 'already_copied', message, term_id: first.id });
}

function checkDates({ start_date, end_date }: Pick<Term, 'start_date' | 'end_date'>): void {
  const problem = termEndProblem(start_date, end_date);
  if (problem) throw invalid({ end_date: problem });
}

export async function createTerm(
  scope: Scope,
  input: NewTerm,
  copied_from: string | null = null,
): Promise<Term> {
  const { id = newId(), name, start_date, end_date, exclusion_dates = [] } = input;
  const details = { name, start_date, end_date, exclusion_dates };
  if (!(await isRepeat(scope, 'terms', input.id, details))) {
    checkDates(details);
    await requireRoom(scope.db.selectFrom('terms'), { limit: MAX_TERMS, of: 'terms' });
    await scope.db
      .insertInto('terms')
      .values({ ...details, id, status: 'draft', copied_from })
      .execute();
  }
  return getTerm(scope, id);
}

/** A closed term can be renamed. One that ran out reopens with a last day of today or later. */
function statusAfter(scope: Scope, term: Term, changes: TermChanges): TermStatus {
  const keeps = (...names: (keyof TermChanges)[]): boolean =>
    isEqual(pick({ ...term, ...changes }, names), pick(term, names));
  if (term.status !== 'closed' || keeps('start_date', 'end_date', 'exclusion_dates')) {
    return term.status;
  }
  const runsOn = (changes.end_date ?? term.end_date) >= scope.today;
  if (term.closed_by === 'last_day' && runsOn && keeps('start_date', 'exclusion_dates')) {
    return 'active';
  }
  const wayBack = ' To reopen it, move only its last day, to today or later.';
  throw conflict(
    'term_closed',
    `${term.name} has closed.${term.closed_by === 'last_day' ? wayBack : ''}`,
  );
}

/** Saves the term alone; the caller brings its sessions in line. */
export async function saveTerm(scope: Scope, id: string, changes: TermChanges): Promise<Term> {
  const term = await getTerm(scope, id);
  const status = statusAfter(scope, term, changes);
  const closed_by = status === 'closed' ? term.closed_by : null;
  checkDates({ ...term, ...changes });
  const runs_from = await keepWithinYear(scope, id, changes);
  await scope.db
    .updateTable('terms')
    .set({ ...changes, status, closed_by, runs_from })
    .where('id', '=', id)
    .execute();
  return getTerm(scope, id);
}

export async function setTermStatus(
  scope: Scope,
  id: string,
  status: TermStatus,
  closed_by: Term['closed_by'] = null,
): Promise<Term> {
  const runs_from = await keepWithinYear(scope, id, { status });
  await scope.db
    .updateTable('terms')
    .set({ status, closed_by, runs_from })
    .where('id', '=', id)
    .execute();
  return getTerm(scope, id);
}

/** The caller has deleted its classes. */
export async function removeTerm(scope: Scope, id: string): Promise<void> {
  await scope.db.deleteFrom('terms').where('id', '=', id).execute();
}
