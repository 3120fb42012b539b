import {
  addDays,
  addMs,
  type Billing,
  type Day,
  HOUR_MS,
  type Instant,
  instantAt,
  type UpcomingCharge,
} from '@studio/core';
import sumBy from 'lodash/sumBy';

const DUE_DAYS = 14;
/** The mornings, counted back from a term's first day, on which a notice may come. */
const NOTICE_DAYS = [3, 1, 0];
const HOURS_BEFORE_CLASS = 2;

/** The day from which a draft should be activated. */
export function dueFrom({ start_date }: UpcomingCharge): Day {
  return addDays(start_date, -DUE_DAYS);
}

/** The draft terms that start within two weeks, or have started and are not over. */
export function draftsDue({ upcoming }: Billing, today: Day): UpcomingCharge[] {
  return upcoming.filter((draft) => dueFrom(draft) <= today && today <= draft.end_date);
}

export interface ComingWarning {
  at: Instant;
  /** The draft that the balance will not cover. Without one, it is a newcomer at the next class. */
  draft?: UpcomingCharge;
}

/** The next moment at which to say, by a notice, that the balance is about to stop a class. */
export function nextWarning(
  billing: Billing,
  zone: string,
  now: Instant,
): ComingWarning | undefined {
  const { upcoming, credit_balance, session_at_risk } = billing;
  const morningsBefore = ({ start_date }: UpcomingCharge): Instant[] =>
    NOTICE_DAYS.map((days) => instantAt(addDays(start_date, -days), '08:00', zone));
  const ahead = upcoming.filter((draft) => morningsBefore(draft).some((at) => at > now));
  const warnings: ComingWarning[] = ahead
    .filter(
      ({ needed }, index) =>
        needed > 0 && sumBy(ahead.slice(0, index + 1), 'needed') > credit_balance,
    )
    .flatMap((draft) => morningsBefore(draft).map((at) => ({ at, draft })));
  if (session_at_risk !== null && credit_balance === 0) {
    warnings.push({ at: addMs(session_at_risk, -HOURS_BEFORE_CLASS * HOUR_MS) });
  }
  return warnings.filter(({ at }) => at > now).sort((a, b) => a.at.localeCompare(b.at))[0];
}
