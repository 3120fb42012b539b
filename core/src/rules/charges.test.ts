import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addMs, HOUR_MS } from './calendar';
import { costOfAdding, planCharges, type Standing } from './charges';

const CHARGED_AT = '2027-03-25T12:00:00.000Z';
const NOTHING = { charge: [], refund: [] };

test('only clients who count and have not been charged are charged', () => {
  const standings = [
    { client_id: 'new', counts: true, charged_at: null },
    { client_id: 'charged', counts: true, charged_at: CHARGED_AT },
    { client_id: 'never booked', counts: false, charged_at: null },
  ];
  expect(planCharges(standings, CHARGED_AT)).toEqual({ charge: ['new'], refund: [] });
});

test('a removal is refunded for exactly 168 hours, even across a clock change', () => {
  const removed = [{ client_id: 'amy', counts: false, charged_at: CHARGED_AT }];
  expect(planCharges(removed, '2027-04-01T12:00:00.000Z')).toEqual({ charge: [], refund: ['amy'] });
  expect(planCharges(removed, '2027-04-01T12:00:00.001Z')).toEqual(NOTHING);
});

test('however a client comes and goes, a term costs 0 or 1 credit, and 1 while they count', () => {
  const changes = fc.array(fc.record({ counts: fc.boolean(), hoursLater: fc.nat(200) }));
  fc.assert(
    fc.property(changes, (history) => {
      const amy: Standing = { client_id: 'amy', counts: false, charged_at: null };
      let now = CHARGED_AT;
      let cost = 0;
      for (const { counts, hoursLater } of history) {
        now = addMs(now, hoursLater * HOUR_MS);
        amy.counts = counts;
        const { charge, refund } = planCharges([amy], now);
        if (charge.length > 0) amy.charged_at = now;
        if (refund.length > 0) amy.charged_at = null;
        cost += charge.length - refund.length;

        expect(counts ? [1] : [0, 1]).toContain(cost);
        expect(planCharges([amy], now)).toEqual(NOTHING);
      }
    }),
  );
});

test('adding costs one credit for each distinct client with no standing charge', () => {
  const standings = [
    { client_id: 'booked', counts: true, charged_at: CHARGED_AT },
    { client_id: 'left late', counts: false, charged_at: CHARGED_AT },
    { client_id: 'refunded', counts: false, charged_at: null },
  ];
  const adding = ['booked', 'left late', 'refunded', 'new', 'new'];
  expect(costOfAdding(standings, adding, CHARGED_AT)).toBe(2);
});
