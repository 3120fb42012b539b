import fc from 'fast-check';
import { expect, test } from 'vitest';

import { dayWithin } from '../testing/arbitraries';
import { type CoveredSession, type CoveringBooking, covers, proRataPrice } from './coverage';

const session: CoveredSession = {
  id: 'week-2',
  class_id: 'pilates',
  date: '2027-02-08',
  starts_at: '2027-02-08T18:00:00.000Z',
};

const termPlace: CoveringBooking = {
  client_id: 'amy',
  type: 'term',
  status: 'booked',
  class_id: 'pilates',
  session_id: null,
  starts_on: null,
  cancelled_at: null,
};
const dropIn: CoveringBooking = { ...termPlace, type: 'drop_in', session_id: session.id };

function cancelled(booking: CoveringBooking, time: string): CoveringBooking {
  return { ...booking, status: 'cancelled', cancelled_at: `${session.date}T${time}:00.000Z` };
}

test.each<[string, CoveringBooking, boolean]>([
  ['a term place', termPlace, true],
  ['a term place in another class', { ...termPlace, class_id: 'barre' }, false],
  ['a term place starting that day', { ...termPlace, starts_on: '2027-02-08' }, true],
  ['a term place starting the next day', { ...termPlace, starts_on: '2027-02-09' }, false],
  ['a term place cancelled before the start', cancelled(termPlace, '17:59'), false],
  ['a term place cancelled once it had started', cancelled(termPlace, '18:00'), true],
  ['a drop-in', dropIn, true],
  ['a drop-in for another week', { ...dropIn, session_id: 'week-3' }, false],
  ['a drop-in cancelled afterwards', cancelled(dropIn, '20:00'), false],
  ['a pack place', { ...dropIn, type: 'pack' }, true],
])('whether the session is covered by %s', (_, booking, expected) => {
  expect(covers(booking, session)).toBe(expected);
});

test('a joiner pays for the sessions left, to the nearest penny', () => {
  const days = ['2027-02-01', '2027-02-08', '2027-02-15'].map((date) => ({
    date,
    cancelled: false,
  }));
  expect(proRataPrice(1000, days, '2027-02-01')).toBe(1000);
  expect(proRataPrice(1000, days, '2027-02-08')).toBe(667);
  expect(proRataPrice(1000, days, '2027-02-16')).toBe(0);
  expect(proRataPrice(1000, [], '2027-02-08')).toBe(1000);
});

test('a place for the whole term costs the term price, whatever was cancelled', () => {
  expect(proRataPrice(1000, [{ date: '2027-02-01', cancelled: true }], null)).toBe(1000);
});

test('joining later never costs more', () => {
  const day = dayWithin('2027-01-01', 90);
  const meetings = fc.array(fc.record({ date: day, cancelled: fc.boolean() }));
  fc.assert(
    fc.property(fc.nat(100_000), meetings, day, day, (price, days, one, other) => {
      const early = proRataPrice(price, days, one < other ? one : other);
      const late = proRataPrice(price, days, one < other ? other : one);
      expect(early).toBeLessThanOrEqual(price);
      expect(late).toBeLessThanOrEqual(early);
      expect(Number.isInteger(late)).toBe(true);
    }),
  );
});
