import '../locales';

import { daysBetween, occurrences, type Term } from '@studio/core';

import { daysOf, runsOf, weeksOf } from './day-runs';
import { planTerm, termAround, termToRollOver } from './terms';

function aTerm(changes: Partial<Term> = {}): Term {
  const dates = { start_date: '2027-01-04', end_date: '2027-03-26', exclusion_dates: [] };
  return {
    id: 'a',
    studio_id: 's',
    name: 'Spring',
    status: 'active',
    closed_by: null,
    copied_from: null,
    ...dates,
    ...changes,
  };
}

test('a first term holds twelve of every weekday', () => {
  const plan = planTerm('2027-02-10');
  for (let weekday = 0; weekday < 7; weekday++) expect(occurrences(plan, weekday)).toHaveLength(12);
});

test.each([
  ['Spring', 'Summer'],
  ['Spring 2026', 'Summer 2027'],
  ['Term 1 2027', 'Term 2 2027'],
  ['Evenings', 'Mar–Jun 2027'],
])('the term after "%s" is "%s"', (name, next) => {
  expect(planTerm('2027-03-20', aTerm({ name })).name).toBe(next);
});

test.each([
  ['2027-03-20', '2027-03-29'],
  ['2027-09-01', '2027-09-06'],
])('planned on %s, the next term starts on Monday %s and is as long', (today, start) => {
  const plan = planTerm(today, aTerm());
  expect(plan.start_date).toBe(start);
  expect(daysBetween(plan.start_date, plan.end_date)).toBe(81);
});

test('a term is offered for rolling over only near its end, with nothing after it', () => {
  const next = aTerm({ start_date: '2027-04-12', end_date: '2027-07-02', status: 'draft' });
  expect(termToRollOver([aTerm()], '2027-02-01')).toBeUndefined();
  expect(termToRollOver([aTerm()], '2027-03-10')).toEqual(aTerm());
  expect(termToRollOver([aTerm(), next], '2027-03-10')).toBeUndefined();
  expect(termAround([aTerm(), next], '2027-04-01')).toBe(next);
});

test('a term splits into weeks that join up again', () => {
  const term = { from: '2027-02-10', to: '2027-02-23' };
  const weeks = weeksOf(term);
  expect(weeks.map((week) => daysOf(week).length)).toEqual([5, 7, 2]);
  expect(runsOf(weeks.flatMap(daysOf).reverse())).toEqual([term]);
});
