import type { Billing } from '@studio/core';

import { nextWarning } from './credit-outlook';

const NOW = '2027-06-01T12:00:00.000Z';
const CLASS = '2027-06-02T17:00:00.000Z';

function draft(start_date: string, needed: number): Billing['upcoming'][number] {
  return {
    term_id: start_date,
    name: 'Summer',
    start_date,
    end_date: '2027-12-01',
    needed,
    at_most: needed,
  };
}

test.each<[string, Partial<Billing>, string | undefined]>([
  ['a covered term', { upcoming: [draft('2027-07-10', 10)] }, undefined],
  ['a term that is short', { upcoming: [draft('2027-07-10', 11)] }, '2027-07-07T07:00:00.000Z'],
  ['one that starts soon', { upcoming: [draft('2027-06-03', 11)] }, '2027-06-02T07:00:00.000Z'],
  [
    'the second of two terms',
    { upcoming: [draft('2027-07-10', 6), draft('2027-09-10', 6)] },
    '2027-09-07T07:00:00.000Z',
  ],
  ['one credit before a class', { credit_balance: 1, session_at_risk: CLASS }, undefined],
  [
    'none before a class',
    { credit_balance: 0, session_at_risk: CLASS },
    '2027-06-02T15:00:00.000Z',
  ],
])('the notice for %s', (_, given, at) => {
  const billing = {
    credit_balance: 10,
    credits_owed: 0,
    stores: [],
    upcoming: [],
    session_at_risk: null,
  };
  expect(nextWarning({ ...billing, ...given }, 'Europe/London', NOW)?.at).toBe(at);
});
