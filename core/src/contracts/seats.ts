import { z } from 'zod';

import { outcomes, seatStates } from '../rules/seats';
import { booking } from './bookings';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import { session } from './sessions';
import * as shape from './shapes';

export const makeUp = z.object({
  id: shape.id,
  client_id: shape.id,
  /** The session that was missed, with its `name` and `date`. */
  session_id: shape.id,
  name: z.string(),
  date: shape.day,
  expires_on: shape.day,
  /** Null until it is spent. */
  booking_id: shape.id.nullable(),
});
export type MakeUp = z.output<typeof makeUp>;

const seat = z.object({
  session_id: shape.id,
  client_id: shape.id,
  state: z.enum(seatStates),
  /** Null while it is held. */
  booking_id: shape.id.nullable(),
});
export type Seat = z.output<typeof seat>;

const comingSeat = seat.extend({ type: booking.shape.type, session });
export type ComingSeat = z.output<typeof comingSeat>;

const absence = z.object({
  client_id: field.id,
  /** Gives or withholds a make-up. Without it, notice and the limit per term decide. */
  make_up: field.flag.optional(),
  /** The session to swap into. */
  instead: field.id.nullish(),
  override_capacity: field.flag.optional(),
  /** For a phone that was offline: notice counts from here, and a later present mark stands. */
  said_at: field.instant.optional(),
  /** An id for the booking that a swap makes. */
  booking_id: field.id.nullish(),
});
export type Absence = z.output<typeof absence>;

const comeback = absence.pick({ client_id: true, override_capacity: true });
export type Comeback = z.output<typeof comeback>;

const seatChange = seat.omit({ booking_id: true }).extend({
  /** The client's make-up for this session, if they have one. */
  make_up: makeUp.nullable(),
  /** The booking that it was spent on. */
  booking: booking.nullable(),
});
export type SeatChange = z.output<typeof seatChange>;

export const MAX_SESSIONS_AT_ONCE = 100;

const severalSessions = z.object({
  session_ids: z
    .array(field.id, { error: 'Give a list of session ids.' })
    .min(1, 'Choose at least one session.')
    .max(MAX_SESSIONS_AT_ONCE, `Choose at most ${MAX_SESSIONS_AT_ONCE} sessions at once.`)
    .overwrite((ids) => [...new Set(ids)]),
});

const holiday = severalSessions.extend({ make_up: field.flag.optional() });
export type Holiday = z.output<typeof holiday>;

const packPlaces = severalSessions.extend({ override_capacity: field.flag.optional() });
export type PackPlaces = z.output<typeof packPlaces>;

const makeUpQuery = field.pageQuery.extend({
  client_id: field.id.optional(),
  /** Only those that are unspent and have not expired. */
  usable: field.queryFlag.optional(),
});
export type MakeUpQuery = z.output<typeof makeUpQuery>;

const clientAttendance = z.object({
  attended: z.number(),
  missed: z.number(),
  /** Latest first. */
  items: z.array(
    z.object({
      session_id: shape.id,
      name: z.string(),
      date: shape.day,
      outcome: z.enum(outcomes),
    }),
  ),
});
export type ClientAttendance = z.output<typeof clientAttendance>;

export const seatApi = {
  away: {
    method: 'POST',
    path: '/sessions/:id/away',
    summary: "Free a term client's seat in one session, or swap it for another",
    body: absence,
    reply: seatChange,
  },
  back: {
    method: 'POST',
    path: '/sessions/:id/back',
    summary: 'Give a client who was away their seat again',
    body: comeback,
    reply: seatChange,
  },
  holiday: {
    method: 'POST',
    path: '/clients/:id/away',
    summary: "Free a term client's seats in several sessions, all or none",
    body: holiday,
    reply: shape.listOf(seatChange),
  },
  holdPackPlaces: {
    method: 'POST',
    path: '/clients/:id/pack-places',
    summary: 'Book a pack place in several sessions, all or none',
    body: packPlaces,
    reply: shape.listOf(booking),
  },
  makeUps: {
    method: 'GET',
    path: '/make-ups',
    summary: 'List make-ups, by the day that was missed',
    query: makeUpQuery,
    reply: shape.pageOf(makeUp),
  },
  ofClass: {
    method: 'GET',
    path: '/classes/:id/seats',
    summary: "List the seats in all of a class's sessions",
    reply: shape.listOf(seat),
  },
  coming: {
    method: 'GET',
    path: '/clients/:id/seats',
    summary: "List a client's booked and away seats in sessions from today on, by time",
    reply: shape.listOf(comingSeat),
  },
  attendance: {
    method: 'GET',
    path: '/clients/:id/attendance',
    summary: "Read a client's attendance at sessions that ended and whose register was taken",
    reply: clientAttendance,
  },
} as const satisfies Endpoints;
