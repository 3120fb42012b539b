import { z } from 'zod';

import { locationField } from './classes';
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
  /** Its day or time was set by hand, so class edits leave them alone. */
  moved: z.boolean(),
});
export type Session = z.output<typeof session>;

export const sessionChanges = z
  .object({ date: field.day, start_time: field.wallTime, location: locationField })
  .partial();
export type SessionChanges = z.output<typeof sessionChanges>;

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
    reply: session,
  },
  cancelDay: {
    method: 'POST',
    path: '/sessions/cancel-day',
    summary: "Cancel a day's sessions, except those already taught and marked",
    body: z.object({ date: field.day }),
    reply: shape.listOf(session),
  },
} as const satisfies Endpoints;
