import fc from 'fast-check';
import { expect, it } from 'vitest';

import { addMs, MINUTE_MS } from './calendar';
import { offerDeadline, untoldDeadline } from './offers';

const at = (time: string): string => new Date(`2027-${time}Z`).toISOString();

it.each([
  ['a term place', '02-10T12:00', null, '02-12T12:00'],
  ['a term place, told late', '02-10T22:00', null, '02-13T09:00'],
  ['a term place, in summer time', '06-10T20:30', null, '06-13T08:00'],
  ['a session next week', '02-10T12:00', '02-17T18:00', '02-10T18:00'],
  ['a session in four hours', '02-10T14:00', '02-10T18:00', '02-10T16:00'],
  ['a session at 10:00 tomorrow', '02-10T20:00', '02-11T10:00', '02-11T09:00'],
  ['a session at 09:30 tomorrow', '02-10T20:00', '02-11T09:30', '02-11T02:00'],
  ['a session late tonight', '02-10T20:30', '02-10T22:30', '02-10T21:30'],
])('gives %s its deadline', (_, told, starts, deadline) => {
  expect(offerDeadline(at(told), starts && at(starts), 'Europe/London')).toBe(at(deadline));
});

it('always leaves time to answer, and ends before the session', () => {
  const zones = fc.constantFrom('Europe/London', 'Pacific/Auckland', 'America/New_York');
  fc.assert(
    fc.property(fc.nat(525_600), fc.integer({ min: 1, max: 4000 }), zones, (minute, left, zone) => {
      const told = addMs(at('01-01T00:00'), minute * MINUTE_MS);
      const starts = addMs(told, left * MINUTE_MS);
      const deadline = offerDeadline(told, starts, zone);
      expect([told < deadline, deadline < starts]).toEqual([true, true]);
    }),
  );
});

it('holds an untold offer for a day, or until three hours before its session', () => {
  expect(untoldDeadline(at('02-10T12:00'), null)).toBe(at('02-11T12:00'));
  expect(untoldDeadline(at('02-10T12:00'), at('02-17T18:00'))).toBe(at('02-11T12:00'));
  expect(untoldDeadline(at('02-10T12:00'), at('02-10T18:00'))).toBe(at('02-10T15:00'));
});
