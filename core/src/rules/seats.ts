import { addDays, addMs, type Day, HOUR_MS, type Instant } from './calendar';

export const seatStates = ['booked', 'away', 'held'] as const;
export type SeatState = (typeof seatStates)[number];

/** Seats held for the waiting list stand in everyone's way but the instructor's. */
export type Asker = 'instructor' | 'public';

interface Counted {
  capacity: number;
  booked_count: number;
  held_count?: number;
}

/** The one answer to "is there room in this session?". */
export function spacesLeft(session: Counted, asker: Asker = 'public'): number {
  const { capacity, booked_count, held_count = 0 } = session;
  return Math.max(0, capacity - booked_count - (asker === 'public' ? held_count : 0));
}

/** A term place needs room in every session yet to start. With none, there is no place. */
export function termPlacesLeft(ahead: readonly Counted[], asker: Asker = 'public'): number {
  return ahead.length === 0 ? 0 : Math.min(...ahead.map((session) => spacesLeft(session, asker)));
}

/** What term clients get for a cancelled session. */
export const compensations = ['none', 'make_up', 'money'] as const;
export type Compensation = (typeof compensations)[number];

export const MAKE_UP_DAYS = 28;

interface AbsencePolicy {
  notice_hours: number;
  make_ups_per_term: number;
}

export function hasNotice(
  startsAt: Instant,
  saidAt: Instant,
  { notice_hours }: Pick<AbsencePolicy, 'notice_hours'>,
): boolean {
  return addMs(saidAt, notice_hours * HOUR_MS) <= startsAt;
}

/** `earned` is how many the client has had for being away in that term. */
export function earnsMakeUp(
  absence: { starts_at: Instant; said_at: Instant; earned: number },
  policy: AbsencePolicy,
): boolean {
  return (
    absence.earned < policy.make_ups_per_term &&
    hasNotice(absence.starts_at, absence.said_at, policy)
  );
}

/** The last day of a session that a make-up pays for. */
export function makeUpExpiry(missedOn: Day, termEnd: Day): Day {
  const fourWeeksOn = addDays(missedOn, MAKE_UP_DAYS);
  return fourWeeksOn > termEnd ? fourWeeksOn : termEnd;
}

/** The make-up that pays for a session on `day`: the unspent one that expires first. */
export function makeUpToUse<MakeUp extends { expires_on: Day; booking_id: string | null }>(
  makeUps: readonly MakeUp[],
  day: Day,
): MakeUp | undefined {
  return makeUps
    .filter(({ booking_id, expires_on }) => booking_id === null && day <= expires_on)
    .sort((a, b) => a.expires_on.localeCompare(b.expires_on))[0];
}

export const outcomes = ['attended', 'missed', 'away'] as const;
export type Outcome = (typeof outcomes)[number];

/** Only these count in attendance figures: one with no marks says nothing about who came. */
export function wasTaught(session: { status: string }, marks: number): boolean {
  return session.status === 'done' && marks > 0;
}

/** What a taught session was for one client; null if they were not due there. */
export function outcomeOf(seat: SeatState | undefined, present: boolean | null): Outcome | null {
  if (present === true) return 'attended';
  if (seat === 'booked') return 'missed';
  return seat === 'away' ? 'away' : null;
}
