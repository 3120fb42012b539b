import fc from 'fast-check';
import { expect, test } from 'vitest';

import { joiningTerms } from './joining';
import { earnsMakeUp, makeUpExpiry, makeUpToUse, spacesLeft, termPlacesLeft } from './seats';

const counts = fc.record({ capacity: fc.nat(20), booked_count: fc.nat(25), held_count: fc.nat(5) });

test('held seats take room from the public alone, and room is never negative', () => {
  const session = { capacity: 10, booked_count: 7, held_count: 2 };
  expect([spacesLeft(session), spacesLeft(session, 'instructor')]).toEqual([1, 3]);
  expect(spacesLeft({ capacity: 10, booked_count: 12 })).toBe(0);
});

test('the term places left are the most that fit in every session', () => {
  expect(termPlacesLeft([])).toBe(0);
  fc.assert(
    fc.property(fc.array(counts, { minLength: 1 }), (sessions) => {
      const fit = (more: number): boolean =>
        sessions.every((each) => each.booked_count + each.held_count + more <= each.capacity);
      const left = termPlacesLeft(sessions);
      expect([left === 0 || fit(left), fit(left + 1)]).toEqual([true, false]);
    }),
  );
});

test.each([
  ['2027-02-09T18:00:00.000Z', 1, true],
  ['2027-02-09T18:00:00.001Z', 1, false],
  ['2027-02-01T18:00:00.000Z', 2, false],
])('said at %s with %i earned, a make-up is %s', (said_at, earned, expected) => {
  const absence = { starts_at: '2027-02-10T18:00:00.000Z', said_at, earned };
  expect(earnsMakeUp(absence, { notice_hours: 24, make_ups_per_term: 2 })).toBe(expected);
});

test('a make-up lasts the term or four weeks, and the first to expire is used', () => {
  const expiries = ['2027-03-24', '2027-01-06'].map((missed) => makeUpExpiry(missed, '2027-03-26'));
  expect(expiries).toEqual(['2027-04-21', '2027-03-26']);
  const makeUps = expiries.map((expires_on) => ({ expires_on, booking_id: null }));
  const usedOn = (day: string): unknown => makeUpToUse(makeUps, day);
  expect(['2027-03-26', '2027-03-27', '2027-04-22'].map(usedOn)).toEqual([
    makeUps[1],
    makeUps[0],
    undefined,
  ]);
});

test.each([
  ['2027-01-31T12:00:00.000Z', null, 3000],
  ['2027-02-08T17:59:00.000Z', '2027-02-08', 2000],
  ['2027-02-08T18:00:00.000Z', '2027-02-09', 1000],
])('joining at %s starts on %s and costs %i', (now, starts_on, price) => {
  const term = { start_date: '2027-02-01', end_date: '2027-02-21', exclusion_dates: [] };
  const sessions = ['2027-02-01', '2027-02-08', '2027-02-15'].map((date) => ({
    date,
    starts_at: `${date}T18:00:00.000Z`,
    status: 'scheduled',
    moved: false,
  }));
  expect(
    joiningTerms({ term, weekday: 1, termPrice: 3000, sessions }, { now, today: now.slice(0, 10) }),
  ).toEqual({ starts_on, price });
});
