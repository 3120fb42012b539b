import type { Period } from '@studio/core';

import { type Preset, presetPeriod, withQuietMonths } from './periods';

test.each<[Preset, string, Period]>([
  ['twelveMonths', '2027-01-31', { from: '2026-02-01', to: '2027-01-31' }],
  ['thisMonth', '2027-03-01', { from: '2027-03-01', to: '2027-03-01' }],
  ['lastMonth', '2028-03-31', { from: '2028-02-01', to: '2028-02-29' }],
  ['lastMonth', '2027-01-15', { from: '2026-12-01', to: '2026-12-31' }],
  ['thisYear', '2027-06-15', { from: '2027-01-01', to: '2027-06-15' }],
  ['allTime', '2027-06-15', {}],
])('%s on %s is %j', (preset, today, period) => {
  expect(presetPeriod(preset, today)).toEqual(period);
});

test('a break shows as months of zero, unless it is longer than a year', () => {
  const paid = ['2024-01', '2026-11', '2027-02'].map((month) => ({ month, total: '5' }));
  expect(withQuietMonths(paid).map(({ month, total }) => `${month} ${total}`)).toEqual([
    '2024-01 5',
    '2026-11 5',
    '2026-12 0',
    '2027-01 0',
    '2027-02 5',
  ]);
});
