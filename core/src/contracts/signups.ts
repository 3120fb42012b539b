import { z } from 'zod';

import { placeOptions, singleTypes } from './bookings';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import * as shape from './shapes';

const signupStatuses = ['pending', 'accepted', 'declined'] as const;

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
  full: z.boolean(),
  /** Its session has been cancelled, so it can only be declined. */
  cancelled: z.boolean(),
  /** The client holds this place already, so accepting books nothing more. */
  booked: z.boolean(),
  /** From 1, among those still waiting for the same session or class. */
  position: z.number().nullable(),
  /** On the waiting list: it is full, or what has come free is due to others. */
  waiting: z.boolean(),
  /** It was full, a place has come free, and nobody has waited longer for it. */
  place_freed: z.boolean(),
});
export type SignupRequest = z.output<typeof signupRequest>;

const signupQuery = field.pageQuery.extend({ status: field.choice(signupStatuses).optional() });
export type SignupQuery = z.output<typeof signupQuery>;

/** `notify` sends the client a notice, or lists them as yet to be told. */
const telling = z.object({ notify: field.flag.optional() });
export type Telling = z.output<typeof telling>;

const acceptance = placeOptions.extend({
  ...telling.shape,
  book_as: field.choice(singleTypes).optional(),
});
export type Acceptance = z.output<typeof acceptance>;

export const signupApi = {
  list: {
    method: 'GET',
    path: '/signup-requests',
    summary: 'List sign-up requests, oldest first, without those that have lapsed',
    query: signupQuery,
    reply: shape.pageOf(signupRequest),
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
    body: telling,
    reply: signupRequest,
  },
} as const satisfies Endpoints;
