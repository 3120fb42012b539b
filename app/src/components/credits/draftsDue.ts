import { type Billing, type Day, daysBetween, type UpcomingCharge } from '@studio/core';

const NOTICE_DAYS = 14;

/** The draft terms that start within two weeks, or have started and are not over. */
export function draftsDue({ upcoming }: Billing, today: Day): UpcomingCharge[] {
  return upcoming.filter(
    ({ start_date, end_date }) =>
      today <= end_date && daysBetween(today, start_date) <= NOTICE_DAYS,
  );
}
