import { addDays, type Day, daysBetween, mondayOf } from '@studio/core';
import range from 'lodash/range';

/** Days that follow one another, both ends included. */
export interface DayRun {
  from: Day;
  to: Day;
}

export function runsOf(days: readonly Day[]): DayRun[] {
  const runs: DayRun[] = [];
  for (const day of [...days].sort()) {
    const last = runs.at(-1);
    if (last && addDays(last.to, 1) === day) last.to = day;
    else runs.push({ from: day, to: day });
  }
  return runs;
}

export function daysOf({ from, to }: DayRun): Day[] {
  return range(daysBetween(from, to) + 1).map((offset) => addDays(from, offset));
}

/** The Monday-to-Sunday weeks of a run, the first and last cut to fit it. */
export function weeksOf({ from, to }: DayRun): DayRun[] {
  const weeks: DayRun[] = [];
  for (let day = from; day <= to; day = addDays(mondayOf(day), 7)) {
    const sunday = addDays(mondayOf(day), 6);
    weeks.push({ from: day, to: sunday < to ? sunday : to });
  }
  return weeks;
}
