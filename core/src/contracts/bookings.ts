import { z } from 'zod';

import { bookingTypes } from '../rules/coverage';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import * as shape from './shapes';

const bookingStatuses = ['booked', 'cancelled'] as const;

/** The two ways to take a place in a single session. */
export const singleTypes = ['drop_in', 'pack'] as const;

export const booking = z.object({
  id: shape.id,
  client_id: shape.id,
  term_id: shape.id,
  class_id: shape.id,
  session_id: shape.id.nullable(),
  type: z.enum(bookingTypes),
  status: z.enum(bookingStatuses),
  starts_on: shape.day.nullable(),
  /** A drop-in that a make-up pays for. */
  make_up: z.boolean().default(false),
  price: shape.money,
  waived: shape.money,
  /** Nothing is owed on it, whether it was paid, waived or free. */
  paid: z.boolean(),
  owed: shape.money,
  class_name: z.string(),
  term_name: z.string(),
  session_date: shape.day.nullable(),
  created_at: shape.instant,
  cancelled_at: shape.instant.nullable(),
});
export type Booking = z.output<typeof booking>;

/** Without `amount`, the class's price applies, pro rata from `starts_on`. */
export const placeOptions = z.object({
  amount: field.typedMoney.nullish(),
  override_capacity: field.flag.optional(),
});
export type PlaceOptions = z.output<typeof placeOptions>;

const newBooking = placeOptions.extend({
  id: field.id.optional(),
  client_id: field.id,
  type: field.choice(bookingTypes),
  class_id: field.id.nullish(),
  session_id: field.id.nullish(),
  starts_on: field.day.nullish(),
  /** With a drop-in: spends the make-up that expires first. */
  make_up: field.flag.optional(),
});
export type NewBooking = z.output<typeof newBooking>;

const enrolment = placeOptions.extend({
  client_ids: field.clientIds,
  starts_on: field.day.nullish(),
});
export type Enrolment = z.output<typeof enrolment>;

const bookingChanges = z.object({ price: field.typedMoney.optional() });
export type BookingChanges = z.output<typeof bookingChanges>;

/** `keep` is the price that stands. */
const cancellation = z.object({ keep: field.typedMoney.nullish() });
export type Cancellation = z.output<typeof cancellation>;

/** With this price standing: what is still owed on it, and what was paid over it. */
const leavingOutcome = z.object({ keep: shape.money, owed: shape.money, released: shape.money });
export type LeavingOutcome = z.output<typeof leavingOutcome>;

/** The figures for cancelling or moving a booking now. */
const leaving = z.object({
  paid: shape.money,
  sessions: z.number(),
  sessions_so_far: z.number(),
  /** If the cancellation gives no `keep`. */
  by_default: leavingOutcome,
  so_far: leavingOutcome,
  whole: leavingOutcome,
  /** What another class costs after a move, unless it gives an `amount`. */
  rest: shape.money,
});
export type Leaving = z.output<typeof leaving>;

/** A drop-in takes `session_id`. A term place takes `class_id`, and may take an `amount`. */
const bookingMove = placeOptions.extend({
  session_id: field.id.optional(),
  class_id: field.id.optional(),
});
export type BookingMove = z.output<typeof bookingMove>;

const bookingQuery = field.pageQuery.extend({
  client_id: field.id.optional(),
  term_id: field.id.optional(),
  class_id: field.id.optional(),
  session_id: field.id.optional(),
  type: field.choice(bookingTypes).optional(),
  status: field.choice(bookingStatuses).optional(),
  paid: field.queryFlag.optional(),
});
export type BookingQuery = z.output<typeof bookingQuery>;

const priceLimit = booking
  .pick({ client_id: true, class_id: true, session_id: true })
  .extend({ at_most: shape.money });

export const bookingApi = {
  list: {
    method: 'GET',
    path: '/bookings',
    summary: 'List bookings, oldest first',
    query: bookingQuery,
    reply: shape.pageOf(booking),
  },
  create: {
    method: 'POST',
    path: '/bookings',
    summary: 'Book a term place, a drop-in or a pack place',
    body: newBooking,
    reply: booking,
    creates: true,
  },
  get: { method: 'GET', path: '/bookings/:id', summary: 'Read a booking', reply: booking },
  update: {
    method: 'PATCH',
    path: '/bookings/:id',
    summary: "Change a booking's price",
    body: bookingChanges,
    reply: booking,
  },
  leaving: {
    method: 'GET',
    path: '/bookings/:id/leaving',
    summary: 'Work out what price would stand if a booking ended now',
    reply: leaving,
  },
  cancel: {
    method: 'POST',
    path: '/bookings/:id/cancel',
    summary: 'Cancel a booking',
    body: cancellation,
    reply: booking,
  },
  move: {
    method: 'POST',
    path: '/bookings/:id/move',
    summary: 'Move a drop-in to another session, or a term place to another class, with its money',
    body: bookingMove,
    reply: booking,
  },
  priceLimits: {
    method: 'GET',
    path: '/classes/:id/price-limits',
    summary: 'List the most that booking again costs, where some of an earlier price stands',
    reply: shape.listOf(priceLimit),
  },
  enrol: {
    method: 'POST',
    path: '/classes/:id/enrol',
    summary: 'Enrol many clients in a class, skipping those already in it',
    body: enrolment,
    reply: shape.listOf(booking),
  },
} as const satisfies Endpoints;
