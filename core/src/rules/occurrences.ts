import {
  addDays,
  type Day,
  daysBetween,
  daysFromMonday,
  type Instant,
  instantAt,
  mondayOf,
  type WallTime,
} from './calendar';

export const MAX_TERM_DAYS = 366;

export const termStatuses = ['draft', 'active', 'closed'] as const;
export type TermStatus = (typeof termStatuses)[number];

interface TermDates {
  start_date: Day;
  end_date: Day;
  exclusion_dates: readonly Day[];
}

export function isTeachingDay(term: TermDates, day: Day): boolean {
  return day >= term.start_date && day <= term.end_date && !term.exclusion_dates.includes(day);
}

/** The day of that weekday in the week of `day`. */
export function sameWeek(day: Day, weekday: number): Day {
  return addDays(mondayOf(day), daysFromMonday(weekday));
}

/** The days on which a weekly class meets. */
export function occurrences(term: TermDates, weekday: number): Day[] {
  const days: Day[] = [];
  const first = sameWeek(term.start_date, weekday);
  for (let day = first; day <= term.end_date; day = addDays(day, 7)) {
    if (isTeachingDay(term, day)) days.push(day);
  }
  return days;
}

export interface Timing {
  date: Day;
  start_time: WallTime;
  starts_at: Instant;
}

/** Where a class puts a session within its week, unless it was moved or that is in the past. */
export function plannedTiming(
  session: Timing & { moved: boolean },
  { weekday, start_time }: { weekday: number; start_time: WallTime },
  zone: string,
  now: Instant,
): Timing {
  const date = sameWeek(session.date, weekday);
  const starts_at = instantAt(date, start_time, zone);
  return session.moved || starts_at <= now
    ? { date: session.date, start_time: session.start_time, starts_at: session.starts_at }
    : { date, start_time, starts_at };
}

export interface MeetingDay {
  date: Day;
  cancelled: boolean;
}

/**
 * The days that a class's term price is spread over: its sessions once it has any, else its plan.
 * A session that the instructor cancelled is one of them; one lost to a day off is not.
 */
export function meetingDays(
  term: TermDates,
  weekday: number,
  sessions: readonly { date: Day; status: string; moved: boolean }[],
): MeetingDay[] {
  if (sessions.length === 0) {
    return occurrences(term, weekday).map((date) => ({ date, cancelled: false }));
  }
  return sessions.flatMap(({ date, status, moved }) => {
    if (status !== 'cancelled') return { date, cancelled: false };
    // A session that a new weekday would put on a day off is cancelled on its old date.
    const planned = isTeachingDay(term, moved ? date : sameWeek(date, weekday));
    return planned ? { date, cancelled: true } : [];
  });
}

/** What is wrong with a term's last day, if anything. */
export function termEndProblem(start: Day, end: Day): string | null {
  if (end < start) return 'The term cannot end before it starts.';
  if (daysBetween(start, end) >= MAX_TERM_DAYS) return `A term is at most ${MAX_TERM_DAYS} days.`;
  return null;
}

/** An active term closes by itself after its last day. */
export function termStatusOn(term: { status: TermStatus; end_date: Day }, today: Day): TermStatus {
  return term.status === 'active' && term.end_date < today ? 'closed' : term.status;
}
