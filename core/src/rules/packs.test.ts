import fc from 'fast-check';
import { expect, test } from 'vitest';

import { dayWithin } from '../testing/arbitraries';
import type { Day } from './calendar';
import { type PackBalance, packsStretchTo, packToUse, usableSessions } from './packs';

function pack(sessions_left: number, expires_on: Day | null, soldOn = '2027-01-01'): PackBalance {
  return { sessions_left, expires_on, created_at: `${soldOn}T10:00:00.000Z` };
}

test('a pack works through the whole of its last day', () => {
  const june = pack(5, '2027-06-30');
  expect(packToUse([june], '2027-06-30')).toBe(june);
  expect(packToUse([june], '2027-07-01')).toBeUndefined();
});

test('empty and expired packs add nothing to the balance', () => {
  const packs = [pack(0, null), pack(4, '2027-05-31'), pack(2, '2027-06-30'), pack(3, null)];
  expect(usableSessions(packs, '2027-06-01')).toBe(5);
});

test('packs are used by expiry, then by age, and one that never expires comes last', () => {
  const inOrder = [
    pack(1, '2027-06-30', '2027-03-01'),
    pack(1, '2027-06-30', '2027-04-01'),
    pack(1, '2027-07-31', '2027-02-01'),
    pack(1, null, '2027-01-01'),
  ];
  fc.assert(
    fc.property(fc.shuffledSubarray(inOrder), (held) => {
      const first = inOrder.find((candidate) => held.includes(candidate));
      expect(packToUse([pack(0, '2027-06-02'), ...held], '2027-06-01')).toBe(first);
    }),
  );
});

test('booking ahead is allowed exactly when attending every session would work', () => {
  const day = dayWithin('2027-06-01', 10);
  const packs = fc.array(fc.tuple(fc.nat(3), fc.option(day)), { maxLength: 4 });
  fc.assert(
    fc.property(packs, fc.array(day, { maxLength: 6 }), (sold, days) => {
      const held = sold.map(([left, expiry]) => pack(left, expiry));
      const promised = packsStretchTo(held, days);
      const attended = days.toSorted().every((date) => {
        const used = packToUse(held, date);
        if (used) used.sessions_left -= 1;
        return used !== undefined;
      });
      expect(promised).toBe(attended);
    }),
    { numRuns: 1000 },
  );
});
