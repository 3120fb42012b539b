import { addDays, addMs, dayIn, MINUTE_MS } from '@studio/core';
import fc from 'fast-check';
import { maxBy, sortBy } from 'lodash-es';
import { expect, it } from 'vitest';

import { dayReader } from './days';
import { termsOfSales } from './pack-terms';

// The clocks change at midnight in Havana, Santiago and Beirut.
const zone = fc.constantFrom(
  'Europe/London',
  'America/Havana',
  'America/Santiago',
  'Asia/Beirut',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
);

function quarterHoursOn(count: number): string {
  return addMs('2027-01-01T00:00:00.000Z', count * 15 * MINUTE_MS);
}

it('reads the same days as converting each instant would', () => {
  const clockChanges = fc.constantFrom(72, 86, 93, 247, 303, 310);
  fc.assert(
    fc.property(zone, clockChanges, fc.array(fc.nat(288), { size: 'large' }), (tz, day, steps) => {
      const instants = sortBy(steps).map((step) => quarterHoursOn((day - 1) * 96 + step));
      expect(instants.map(dayReader(tz))).toEqual(instants.map((instant) => dayIn(instant, tz)));
    }),
  );
});

it('puts each sale in the latest-starting activated term that runs on its day', () => {
  const spans = fc.uniqueArray(
    fc.record({
      start: fc.nat(30),
      length: fc.nat(15),
      status: fc.constantFrom('draft', 'active', 'closed'),
    }),
    { selector: ({ start }) => start },
  );
  fc.assert(
    fc.property(zone, spans, fc.array(fc.nat(50 * 96).map(quarterHoursOn)), (tz, all, sales) => {
      const terms = all.map(({ start, length, status }) => ({
        id: String(start),
        name: 'Term',
        status,
        start_date: addDays('2027-01-01', start),
        end_date: addDays('2027-01-01', start + length),
      }));
      const placed = termsOfSales(sales, terms, tz);
      for (const sale of sales) {
        const day = dayIn(sale, tz);
        const running = terms.filter(
          (term) => term.status !== 'draft' && term.start_date <= day && day <= term.end_date,
        );
        expect(placed.get(sale)).toBe(maxBy(running, 'start_date'));
      }
    }),
  );
});
