import fc from 'fast-check';
import { expect, test } from 'vitest';

import { anyDay } from '../testing/arbitraries';
import { addDays, weekdayOf } from './calendar';
import {
  MAX_TERM_DAYS,
  meetingDays,
  occurrences,
  termEndProblem,
  termStatusOn,
} from './occurrences';

test('a class meets on the first and last days of its term, and not on excluded ones', () => {
  const term = {
    start_date: '2027-02-01',
    end_date: '2027-02-22',
    exclusion_dates: ['2027-02-15'],
  };
  expect(occurrences(term, 1)).toEqual(['2027-02-01', '2027-02-08', '2027-02-22']);
  expect(occurrences(term, 0)).toEqual(['2027-02-07', '2027-02-14', '2027-02-21']);
});

test('occurrences are the days found by walking the term one day at a time', () => {
  const lengths = fc.integer({ min: 1, max: MAX_TERM_DAYS });
  const gaps = fc.array(fc.nat(MAX_TERM_DAYS), { maxLength: 80, size: 'max' });
  fc.assert(
    fc.property(anyDay, lengths, gaps, fc.nat(6), (start_date, length, offsets, weekday) => {
      const exclusion_dates = offsets.map((offset) => addDays(start_date, offset));
      const term = { start_date, end_date: addDays(start_date, length - 1), exclusion_dates };
      const walked = Array.from({ length }, (_, offset) => addDays(start_date, offset)).filter(
        (day, offset) => weekdayOf(day) === weekday && !offsets.includes(offset),
      );
      expect(occurrences(term, weekday)).toEqual(walked);
    }),
  );
});

test('a term price covers cancelled sessions, but none lost to a day off', () => {
  const exclusion_dates = ['2027-02-15', '2027-02-22'];
  const term = { start_date: '2027-02-01', end_date: '2027-02-28', exclusion_dates };
  const cancelled = { status: 'cancelled', moved: false };
  const sessions = [
    { date: '2027-02-01', status: 'done', moved: false },
    { ...cancelled, date: '2027-02-08' },
    { ...cancelled, date: '2027-02-15' },
    // Left on its Wednesday when the class changed to Mondays.
    { ...cancelled, date: '2027-02-24' },
  ];
  expect(meetingDays(term, 1, sessions)).toEqual([
    { date: '2027-02-01', cancelled: false },
    { date: '2027-02-08', cancelled: true },
  ]);
});

test('a term lasts from 1 to 366 days', () => {
  expect(termEndProblem('2028-01-01', '2027-12-31')).toMatch(/before it starts/);
  expect(termEndProblem('2028-01-01', '2028-01-01')).toBeNull();
  expect(termEndProblem('2028-01-01', '2028-12-31')).toBeNull();
  expect(termEndProblem('2028-01-01', '2029-01-01')).toMatch(/366 days/);
});

test('only an active term closes by itself, and only after its last day', () => {
  const end_date = '2027-03-31';
  expect(termStatusOn({ status: 'active', end_date }, '2027-03-31')).toBe('active');
  expect(termStatusOn({ status: 'active', end_date }, '2027-04-01')).toBe('closed');
  expect(termStatusOn({ status: 'draft', end_date }, '2027-04-01')).toBe('draft');
});
