import { z } from 'zod';

import { placeOptions, singleTypes } from './bookings';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import * as shape from './shapes';

const signupStatuses = ['pending', 'accepted', 'declined'] as const;

const declineReasons = ['instructor', 'client', 'no_answer', 'cancelled', 'started'] as const;
export type DeclineReason = (typeof declineReasons)[number];

const signupRequest = z.object({
  id: shape.id,
  client_id: shape.id,
  client_name: z.string(),
  term_id: shape.id,
  class_id: shape.id,
  /** Null when the whole term is asked for. */
  session_id: shape.id.nullable(),
  status: z.enum(signupStatuses),
  requested_at: shape.instant,
  name: z.string(),
  /** The session's day; for the whole term, that of the class's next session. */
  date: shape.day.nullable(),
  start_time: shape.wallTime,
  /** What accepting would charge, as a term place or a drop-in. */
  price: shape.money,
  /** Held seats are not among them. */
  places_left: z.number(),
  full: z.boolean(),
  /** The days of the sessions that have no room for it. */
  full_on: z.array(shape.day),
  /** When its session was to be, if that has moved since. */
  first_asked: z.object({ date: shape.day, start_time: shape.wallTime }).nullable(),
  /** Its session has been cancelled or is gone. */
  cancelled: z.boolean(),
  /** The client holds this place already, so accepting books nothing more. */
  booked: z.boolean(),
  /** From 1, among those in the class's queue who want any of the same seats. */
  position: z.number().nullable(),
  /** On the waiting list: it is full, or what has come free is due to others. */
  waiting: z.boolean(),
  /** It waited, and there is room for it now: held if it has an offer. */
  place_freed: z.boolean(),
  /** Booking it would take a seat that is held for someone else, or pass someone who waits. */
  out_of_turn: z.boolean(),
  /** Its seats are held. Both times are null until the client is told. */
  offer: z
    .object({ told_at: shape.instant.nullable(), expires_at: shape.instant.nullable() })
    .nullable(),
  /** The client said yes, and the studio had no credit for it. Accepting finishes it. */
  needs_credit: z.boolean(),
  /** Set on an invitation to next term. */
  reply_by: shape.day.nullable(),
  reason: z.enum(declineReasons).nullable(),
});
export type SignupRequest = z.output<typeof signupRequest>;

const signupQuery = field.pageQuery.extend({
  status: field.choice(signupStatuses).optional(),
  term_id: field.id.optional(),
  class_id: field.id.optional(),
});
export type SignupQuery = z.output<typeof signupQuery>;

const newRequest = z.object({
  id: field.id.optional(),
  client_id: field.id,
  /** For a term place. A session named together with its class means the session. */
  class_id: field.id.nullish(),
  session_id: field.id.nullish(),
});
export type NewRequest = z.output<typeof newRequest>;

/** `notify` sends the client a notice, or lists them as yet to be told. */
const telling = z.object({ notify: field.flag.optional() });

/** `client` is for a no that the client gave the instructor in person. */
const refusal = telling.extend({ reason: field.choice(['instructor', 'client']).optional() });
export type RequestRefusal = z.output<typeof refusal>;

const acceptance = placeOptions.extend({
  ...telling.shape,
  book_as: field.choice(singleTypes).optional(),
});
export type Acceptance = z.output<typeof acceptance>;

export const signupApi = {
  list: {
    method: 'GET',
    path: '/signup-requests',
    summary: 'List sign-up requests, oldest first',
    query: signupQuery,
    reply: shape.pageOf(signupRequest),
  },
  create: {
    method: 'POST',
    path: '/signup-requests',
    summary: "Put someone who asked in person in a class's queue",
    body: newRequest,
    reply: signupRequest,
    creates: true,
  },
  offer: {
    method: 'POST',
    path: '/signup-requests/:id/offer',
    summary: 'Hold the place for the client, tell them, and start the clock',
    reply: signupRequest,
  },
  accept: {
    method: 'POST',
    path: '/signup-requests/:id/accept',
    summary: 'Book the place that was asked for',
    body: acceptance,
    reply: signupRequest,
  },
  decline: {
    method: 'POST',
    path: '/signup-requests/:id/decline',
    summary: 'Decline a sign-up request',
    body: refusal,
    reply: signupRequest,
  },
} as const satisfies Endpoints;
