import { addDays, type Day } from '@studio/core';

import { requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { TermRow } from '../../db/tables/schedule';
import { invalid } from '../../refusal';

const LONGEST_RUN_DAYS = 365;

/**
 * One credit covers one term, so moving a term's dates cannot keep it running past a year.
 * Gives the term's `runs_from` after these changes. Once that day has come, it never moves.
 */
export async function keepWithinYear(
  scope: Scope,
  id: string,
  changes: Partial<Pick<TermRow, 'start_date' | 'end_date' | 'status'>>,
): Promise<Day | null> {
  const term = { ...(await requireRow(scope, 'terms', id, 'term')), ...changes };
  if (term.status === 'draft') return null;
  if (term.runs_from === null || term.runs_from > scope.today) {
    return term.start_date > scope.today ? term.start_date : scope.today;
  }
  const latest = addDays(term.runs_from, LONGEST_RUN_DAYS);
  if (term.end_date <= latest) return term.runs_from;
  throw invalid({
    end_date: `A term runs for at most a year, so ${term.name} must end by ${latest}. To carry on, use Start next term.`,
  });
}
