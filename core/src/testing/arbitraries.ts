import fc from 'fast-check';

import { addDays, type Day } from '../rules/calendar';

export function dayWithin(first: Day, days: number): fc.Arbitrary<Day> {
  return fc.nat(days - 1).map((offset) => addDays(first, offset));
}

/** From 2000 to 2099, the years that the contracts accept. */
export const anyDay = dayWithin('2000-01-01', 36_525);
