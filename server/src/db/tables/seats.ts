import type { Instant, SeatState } from '@studio/core';
import type { Selectable } from 'kysely';

import type { Entity, OfStudio } from './columns';

export interface SeatTables {
  /** A cancelled session keeps its term seats, for its message and for being restored. */
  seats: OfStudio & {
    session_id: string;
    client_id: string;
    state: SeatState;
    /** Null while it is held. */
    booking_id: string | null;
    /** The sign-up request that it is held for. */
    request_id: string | null;
  };
  /** A withdrawn make-up is deleted. Its expiry follows from its session and that one's term. */
  make_ups: Entity & {
    client_id: string;
    session_id: string;
    /** `restored` is one for a cancelled session, already spent when that was restored. */
    reason: 'away' | 'cancelled' | 'restored';
    /** The booking that it is spent on. */
    booking_id: string | null;
    /** When it was given up for money. Restoring its session brings it back. */
    exchanged_at: Instant | null;
  };
  /** The single bookings that a session's cancellation undid, until it is restored. */
  lost_bookings: OfStudio & {
    session_id: string;
    booking_id: string;
    /** As it was then. One that was cancelled already lost only its price or make-up. */
    status: 'booked' | 'cancelled';
  };
}

export type SeatRow = Omit<Selectable<SeatTables['seats']>, 'studio_id'>;
export type MakeUpRow = Selectable<SeatTables['make_ups']>;
