import type { Day, Instant } from './calendar';
import type { MeetingDay } from './occurrences';

export const bookingTypes = ['term', 'drop_in', 'pack'] as const;
export type BookingType = (typeof bookingTypes)[number];

export interface CoveringBooking {
  client_id: string;
  type: BookingType;
  status: 'booked' | 'cancelled';
  class_id: string;
  session_id: string | null;
  starts_on: Day | null;
  cancelled_at: Instant | null;
}

export interface CoveredSession {
  id: string;
  class_id: string;
  date: Day;
  starts_at: Instant;
}

/**
 * Whether a booking's dates take in a session, which is how it first gets its seats. A cancelled
 * term booking keeps the sessions that had started, so past registers stand.
 */
export function covers(booking: CoveringBooking, session: CoveredSession): boolean {
  if (booking.type !== 'term') {
    return booking.status === 'booked' && booking.session_id === session.id;
  }
  return (
    booking.class_id === session.class_id &&
    (booking.starts_on === null || booking.starts_on <= session.date) &&
    (booking.cancelled_at === null || session.starts_at <= booking.cancelled_at)
  );
}

/** How many sessions a client who joins on `startsOn` gets. */
export function sessionsFrom(days: readonly MeetingDay[], startsOn: Day): number {
  return days.filter(({ date, cancelled }) => !cancelled && date >= startsOn).length;
}

/** The share of the term price, in minor units, for the sessions from `startsOn`, if given. */
export function proRataPrice(
  termPrice: number,
  days: readonly MeetingDay[],
  startsOn: Day | null,
): number {
  if (startsOn === null || days.length === 0) return termPrice;
  return Math.round((termPrice * sessionsFrom(days, startsOn)) / days.length);
}
