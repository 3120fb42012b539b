import {
  addDays,
  type Day,
  daysBetween,
  type Instant,
  type Session,
  type Term,
} from '@studio/core';
import { t } from 'i18next';
import maxBy from 'lodash/maxBy';

import { formatMonth } from './format';

type TermPlan = Pick<Term, 'name' | 'start_date' | 'end_date' | 'exclusion_dates'>;

const USUAL_TERM_DAYS = 12 * 7;
const NUDGE_DAYS = 21;
const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;

export function isOpen(term: Term): boolean {
  return term.status !== 'closed';
}

export function isToCome(session: Session, now: Instant): boolean {
  return session.status !== 'cancelled' && session.starts_at > now;
}

/** The term she most likely means on `day`: the one running, else the next, else the last. */
export function termAround(terms: readonly Term[], day: Day): Term | undefined {
  const running = terms.filter((term) => term.start_date <= day && day <= term.end_date);
  return (
    running.find((term) => term.status === 'active') ??
    running[0] ??
    terms.find((term) => term.start_date > day) ??
    terms.at(-1)
  );
}

/** The last term, once it is nearly over and nothing follows it. */
export function termToRollOver(terms: readonly Term[], today: Day): Term | undefined {
  const last = maxBy(terms, 'end_date');
  if (last === undefined || last.status === 'draft') return undefined;
  return last.status === 'closed' || daysBetween(today, last.end_date) <= NUDGE_DAYS
    ? last
    : undefined;
}

export function weeksIn({ start_date, end_date }: Pick<Term, 'start_date' | 'end_date'>): number {
  return Math.ceil((daysBetween(start_date, end_date) + 1) / 7);
}

function namedByMonths(start: Day, end: Day): string {
  const months = new Set([formatMonth(start, 'short'), formatMonth(end, 'short')]);
  return `${[...months].join('–')} ${end.slice(0, 4)}`;
}

/** "Term 1" leads to "Term 2", and "Spring 2027" to "Summer 2027". */
function nameAfter(name: string, start: Day): string | undefined {
  const dated = name.replace(/\b20\d\d\b/, start.slice(0, 4));
  const numbered = dated.replace(/\b\d(?=(,? \d{4})?$)/, (digit) => String(Number(digit) + 1));
  if (numbered !== dated) return numbered;
  const seasons = SEASONS.map((season) => t(`terms.seasons.${season}`));
  const [first = '', ...rest] = dated.split(' ');
  const index = seasons.findIndex((season) => season.toLowerCase() === first.toLowerCase());
  return index < 0 ? undefined : [seasons[(index + 1) % seasons.length], ...rest].join(' ');
}

/**
 * First values for a new term: twelve weeks from today or, after an earlier term, one of the same
 * length that starts on the same weekday.
 */
export function planTerm(today: Day, previous?: Term): TermPlan {
  let start = previous?.start_date ?? today;
  while (previous && (start <= previous.end_date || start < today)) start = addDays(start, 7);
  const end = addDays(
    start,
    previous ? daysBetween(previous.start_date, previous.end_date) : USUAL_TERM_DAYS - 1,
  );
  const name = (previous && nameAfter(previous.name, start)) ?? namedByMonths(start, end);
  return { name, start_date: start, end_date: end, exclusion_dates: [] };
}
