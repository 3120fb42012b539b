import type { CoveringBooking, Day, Instant } from '@studio/core';
import type { Selectable } from 'kysely';

import type { Entity } from './columns';

export interface BookingTables {
  bookings: Entity &
    CoveringBooking & {
      term_id: string;
      /** Its session was cancelled: the client is still to be told, and it can be moved. */
      lost_session: boolean;
      /** The make-up that it was booked with. */
      make_up_id: string | null;
      created_at: Instant;
    };
  packs: Entity & {
    client_id: string;
    name: string;
    sessions_total: number;
    sessions_left: number;
    expires_on: Day | null;
    created_at: Instant;
  };
  attendance: Entity & {
    session_id: string;
    client_id: string;
    booking_id: string;
    /** A cleared mark keeps its row, so that an older mark arriving late still loses. */
    present: boolean | null;
    pack_id: string | null;
    marked_at: Instant;
  };
}

export type BookingRow = Selectable<BookingTables['bookings']>;
export type PackRow = Selectable<BookingTables['packs']>;
export type AttendanceRow = Selectable<BookingTables['attendance']>;
