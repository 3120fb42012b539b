import { addDays } from '@studio/core';
import { expect, test } from 'vitest';

import { creditsPerMonth } from './pace';

const TODAY = '2027-02-10';

test.each<[number, number, number, number | null]>([
  [120, -800, 60, 10],
  [120, -365, -5, 10],
  [24, -73, -5, 10],
  [48, -73, 73, 10],
  [48, -55, 30, null],
  [0, -400, -380, null],
])(
  '%i credits, first charged on day %i and paid to day %i: %s a month',
  (credits, from, to, pace) => {
    const use = { credits, firstCharged: addDays(TODAY, from), paidThrough: addDays(TODAY, to) };
    expect(creditsPerMonth(use, TODAY)).toEqual(pace && expect.closeTo(pace));
  },
);
