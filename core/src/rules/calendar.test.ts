import fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { anyDay, dayWithin } from '../testing/arbitraries';
import {
  addDays,
  dayIn,
  daysBetween,
  instantAt,
  mondayOf,
  weekdayOf,
  withOffset,
  zoneNamed,
} from './calendar';

const LONDON = 'Europe/London';

afterEach(() => {
  vi.unstubAllEnvs();
});

describe.each(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])(
  'on a machine in %s',
  (machine) => {
    test.each([
      ['2026-10-20', '19:00', LONDON, '2026-10-20T18:00', 'summer time'],
      ['2026-10-27', '19:00', LONDON, '2026-10-27T19:00', 'a week later, in winter time'],
      ['2027-03-22', '18:00', LONDON, '2027-03-22T18:00', 'winter time'],
      ['2027-03-29', '18:00', LONDON, '2027-03-29T17:00', 'a week later, in summer time'],
      ['2027-03-28', '01:30', LONDON, '2027-03-28T01:30', 'a skipped time moves forward'],
      ['2027-10-31', '01:30', LONDON, '2027-10-31T00:30', 'a repeated time takes the first'],
      ['2027-10-03', '02:15', 'Australia/Lord_Howe', '2027-10-02T15:45', 'a half-hour change'],
      ['2027-01-01', '00:00', 'Asia/Kathmandu', '2026-12-31T18:15', 'the year before in UTC'],
      ['2045-07-03', '18:00', LONDON, '2045-07-03T17:00', 'decades ahead'],
    ])('%s %s in %s is %sZ: %s', (day, time, zone, utc) => {
      vi.stubEnv('TZ', machine);
      expect(instantAt(day, time, zone)).toBe(`${utc}:00.000Z`);
    });

    test('days count across leap days, year ends and clock changes', () => {
      vi.stubEnv('TZ', machine);
      expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
      expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
      expect(daysBetween('2027-03-01', '2027-04-01')).toBe(31);
      expect(weekdayOf('2027-02-07')).toBe(0);
      expect(mondayOf('2027-02-07')).toBe('2027-02-01');
    });
  },
);

test("the day turns over at the studio's midnight", () => {
  expect(dayIn('2027-06-30T22:59:59.999Z', LONDON)).toBe('2027-06-30');
  expect(dayIn('2027-06-30T23:00:00.000Z', LONDON)).toBe('2027-07-01');
});

test("an instant is written with the zone's offset on that day", () => {
  expect(withOffset('2027-03-29T17:00:00.000Z', LONDON)).toBe('2027-03-29T18:00:00+01:00');
});

test('a zone is found whatever its case and spacing', () => {
  expect(zoneNamed('america/new york')).toBe('America/New_York');
  expect(zoneNamed('Europe/Atlantis')).toBeNull();
});

test('every day lies in the week of its Monday', () => {
  fc.assert(
    fc.property(anyDay, (day) => {
      expect(weekdayOf(mondayOf(day))).toBe(1);
      expect([0, 1, 2, 3, 4, 5, 6]).toContain(daysBetween(mondayOf(day), day));
    }),
  );
});

test("a daytime class reads back at its own date and time by the runtime's zone data", () => {
  const zones = fc.constantFrom(LONDON, 'America/New_York', 'Australia/Sydney', 'Asia/Kolkata');
  const times = fc.constantFrom('06:00', '12:15', '18:30', '23:45');
  fc.assert(
    fc.property(dayWithin('2020-01-01', 9000), times, zones, (day, time, timeZone) => {
      const instant = instantAt(day, time, timeZone);
      expect(new Date(instant).toLocaleString('sv-SE', { timeZone })).toBe(`${day} ${time}:00`);
      expect(dayIn(instant, timeZone)).toBe(day);
    }),
  );
});
