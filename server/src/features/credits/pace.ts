import { type Day, daysBetween } from '@studio/core';

export const YEAR_DAYS = 365;
const MONTH_DAYS = YEAR_DAYS / 12;
/** Less than this says more about setting up than about a usual month. */
const LEAST_HISTORY_DAYS = 56;

export interface CreditUse {
  /** Charged less refunded, in the last year. */
  credits: number;
  /** The day of the studio's first charge ever. */
  firstCharged: Day | null;
  /** The last day of the terms that have been charged for. */
  paidThrough: Day | null;
}

/** Credits a month, or null with too little history to tell. */
export function creditsPerMonth(use: CreditUse, today: Day): number | null {
  const { credits, firstCharged, paidThrough } = use;
  if (firstCharged === null || credits <= 0) return null;
  if (daysBetween(firstCharged, today) < LEAST_HISTORY_DAYS) return null;
  // A term is paid for at its start, so in a first year its weeks to come share the cost.
  const through = paidThrough !== null && paidThrough > today ? paidThrough : today;
  return (credits * MONTH_DAYS) / Math.min(YEAR_DAYS, daysBetween(firstCharged, through));
}
