import { dayHeading, formatDateRange, formatInstant, formatWallTime, weekdayName } from './format';

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB' }],
  getCalendars: () => [{ uses24hourClock: true }],
}));

test('an instant reads in the studio’s zone', () => {
  expect(formatInstant('2027-01-31T22:00:00.000Z', 'Australia/Sydney')).toMatch(
    /^Mon,? 1 Feb, 09:00$/,
  );
});

test('just after midnight is hour zero', () => {
  expect(formatWallTime('00:15')).toBe('00:15');
});

test('a range names its first year only when it differs', () => {
  expect(formatDateRange('2027-01-04', '2027-03-31')).toBe('4 Jan – 31 Mar 2027');
  expect(formatDateRange('2026-11-02', '2027-01-31')).toBe('2 Nov 2026 – 31 Jan 2027');
});

test('nearby days have names', () => {
  const days = ['2026-12-31', '2027-01-01', '2027-01-02'];
  expect(days.map((day) => dayHeading(day, '2027-01-01'))).toEqual([
    'Yesterday',
    'Today',
    'Tomorrow',
  ]);
  expect([0, 6].map((weekday) => weekdayName(weekday))).toEqual(['Sunday', 'Saturday']);
});
