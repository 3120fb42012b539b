import { randomUUID } from 'node:crypto';

import {
  type NewTerm,
  type Page,
  type PageQuery,
  type Term,
  type TermChanges,
  termEndProblem,
  type TermStatus,
  termStatusOn,
} from '@studio/core';
import { isMatch, omit } from 'lodash-es';

import { pageOf } from '../../db/paging';
import { isRepeat, requireRoom, requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { TermRow } from '../../db/tables/schedule';
import { conflict, invalid } from '../../refusal';
import { keepWithinYear } from './term-year';

const MAX_TERMS = 500;

export function termView(scope: Scope, term: TermRow): Term {
  return { ...term, status: termStatusOn(term, scope.today) };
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

function checkDates({ start_date, end_date }: Pick<Term, 'start_date' | 'end_date'>): void {
  const problem = termEndProblem(start_date, end_date);
  if (problem) throw invalid({ end_date: problem });
}

export async function createTerm(scope: Scope, input: NewTerm): Promise<Term> {
  const { id = randomUUID(), name, start_date, end_date, exclusion_dates = [] } = input;
  const details = { name, start_date, end_date, exclusion_dates };
  if (!(await isRepeat(scope, 'terms', input.id, details))) {
    checkDates(details);
    await requireRoom(scope.db.selectFrom('terms'), { limit: MAX_TERMS, of: 'terms' });
    await scope.db
      .insertInto('terms')
      .values({ ...details, id, status: 'draft' })
      .execute();
  }
  return getTerm(scope, id);
}

/** Saves the term alone; the caller brings its sessions in line. A closed term can only be renamed. */
export async function saveTerm(scope: Scope, id: string, changes: TermChanges): Promise<Term> {
  const term = await getTerm(scope, id);
  if (!isMatch(term, omit(changes, 'name'))) requireOpen(term);
  checkDates({ ...term, ...changes });
  const runs_from = await keepWithinYear(scope, id, changes);
  await scope.db
    .updateTable('terms')
    .set({ ...changes, status: term.status, runs_from })
    .where('id', '=', id)
    .execute();
  return getTerm(scope, id);
}

export async function setTermStatus(scope: Scope, id: string, status: TermStatus): Promise<Term> {
  const runs_from = await keepWithinYear(scope, id, { status });
  await scope.db.updateTable('terms').set({ status, runs_from }).where('id', '=', id).execute();
  return getTerm(scope, id);
}
