import { addDays, type Day, type Period, type Revenue } from '@studio/core';
import range from 'lodash/range';

export const PRESETS = ['twelveMonths', 'thisMonth', 'lastMonth', 'thisYear', 'allTime'] as const;
export type Preset = (typeof PRESETS)[number];

/** The first day of the month that is `months` after the given day's or month's. */
function monthStart(day: string, months = 0): Day {
  const start = new Date(`${day.slice(0, 7)}-01`);
  start.setUTCMonth(start.getUTCMonth() + months);
  return start.toISOString().slice(0, 10);
}

export function presetPeriod(preset: Preset, today: Day): Period {
  return {
    twelveMonths: { from: monthStart(today, -11), to: today },
    thisMonth: { from: monthStart(today), to: today },
    lastMonth: { from: monthStart(today, -1), to: addDays(monthStart(today), -1) },
    thisYear: { from: `${today.slice(0, 4)}-01-01`, to: today },
    allTime: {},
  }[preset];
}

/** A longer gap is left out of the chart, where it would be a screenful of zeros. */
const LONGEST_GAP_MONTHS = 12;

/** The months from the first payment to the last, with a zero for each that had none. */
export function withQuietMonths(paid: Revenue['by_month']): Revenue['by_month'] {
  return paid.flatMap((current, index) => {
    const next = paid[index + 1]?.month ?? '';
    const quiet = range(1, LONGEST_GAP_MONTHS + 2)
      .map((ahead) => ({ month: monthStart(current.month, ahead).slice(0, 7), total: '0' }))
      .filter(({ month }) => month < next);
    return quiet.length > LONGEST_GAP_MONTHS ? [current] : [current, ...quiet];
  });
}
