import { z } from 'zod';

import { compensations } from '../rules/seats';
import { callingOff, locationField } from './classes';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import * as shape from './shapes';

const sessionStatuses = ['scheduled', 'cancelled', 'done'] as const;

export const session = z.object({
  id: shape.id,
  class_id: shape.id,
  term_id: shape.id,
  name: z.string(),
  date: shape.day,
  start_time: shape.wallTime,
  starts_at: shape.instant,
  duration_min: z.number(),
  location: z.string(),
  capacity: z.number(),
  drop_in_price: shape.money,
  status: z.enum(sessionStatuses),
  booked_count: z.number(),
  /** Seats held for offers from the waiting list. */
  held_count: z.number().default(0),
  /** Its day or time was set by hand, so class edits leave them alone. */
  moved: z.boolean(),
  /** What its term clients got when it was cancelled. */
  compensation: z.enum(compensations).nullable().default(null),
});
export type Session = z.output<typeof session>;

export const sessionChanges = z
  .object({ date: field.day, start_time: field.wallTime, location: locationField })
  .partial();
export type SessionChanges = z.output<typeof sessionChanges>;

const restoration = z.object({ override_capacity: field.flag.optional() });
export type Restoration = z.output<typeof restoration>;

/** A booking that a cancelled session lost, and that restoring it does not bring back. */
export const leftOut = z.object({
  booking_id: shape.id,
  client_id: shape.id,
  name: z.string(),
  reason: z.enum(['moved', 'client_deleted', 'already_booked', 'no_pack', 'no_make_up', 'full']),
});
export type LeftOut = z.output<typeof leftOut>;

const restoredSession = session.extend({ left_out: z.array(leftOut) });
export type RestoredSession = z.output<typeof restoredSession>;

const sessionQuery = field.pageQuery.extend({
  from: field.anyDay.optional(),
  to: field.anyDay.optional(),
  term_id: field.id.optional(),
  class_id: field.id.optional(),
});
export type SessionQuery = z.output<typeof sessionQuery>;

export const sessionApi = {
  list: {
    method: 'GET',
    path: '/sessions',
    summary: 'List sessions by time',
    query: sessionQuery,
    reply: shape.pageOf(session),
  },
  generate: {
    method: 'POST',
    path: '/sessions/generate',
    summary: "Generate a term's missing sessions and list them all",
    body: z.object({ term_id: field.id }),
    reply: shape.listOf(session),
  },
  get: { method: 'GET', path: '/sessions/:id', summary: 'Read a session', reply: session },
  update: {
    method: 'PATCH',
    path: '/sessions/:id',
    summary: 'Move one session or change its place',
    body: sessionChanges,
    reply: session,
  },
  cancel: {
    method: 'POST',
    path: '/sessions/:id/cancel',
    summary: 'Cancel a session',
    body: callingOff,
    reply: session,
  },
  restore: {
    method: 'POST',
    path: '/sessions/:id/restore',
    summary: 'Undo a cancellation, with its bookings and compensation',
    body: restoration,
    reply: restoredSession,
  },
  cancelDay: {
    method: 'POST',
    path: '/sessions/cancel-day',
    summary: "Cancel a day's sessions, except those already taught and marked",
    body: callingOff.extend({ date: field.day }),
    reply: shape.listOf(session),
  },
} as const satisfies Endpoints;
