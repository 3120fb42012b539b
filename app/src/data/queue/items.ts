import { paymentMethods, singleTypes } from '@studio/core';
import { z } from 'zod';

/**
 * These shapes are stored on phones, so they stand apart from the API's and only ever gain
 * optional fields. An item records the balance it leaves, not the difference it makes: laying it
 * over data that already includes it must change nothing.
 */

const subject = z.object({
  client: z.object({ id: z.string(), first_name: z.string(), last_name: z.string() }),
  session: z.object({
    id: z.string(),
    term_id: z.string(),
    name: z.string(),
    date: z.string(),
    drop_in_price: z.string(),
  }),
  /** All that is due from the client afterwards, if it changes that. */
  client_owes: z.string().optional(),
});
export type Subject = z.output<typeof subject>;

const newClient = subject.extend({
  kind: z.literal('client'),
  phone: z.string().nullable(),
});

const mark = subject.extend({
  kind: z.literal('mark'),
  present: z.boolean().nullable(),
  booking_id: z.string(),
  /** Made by "Mark the rest": it gives way to any mark that stands. Its undo gives way with it. */
  bulk: z.enum(['fill', 'undo']).optional(),
  /** Books the place too, under `booking_id`. */
  walk_in: z
    .object({
      type: z.enum(singleTypes),
      amount: z.string(),
      override_capacity: z.boolean(),
      first_visit: z.boolean(),
      places_taken: z.number().optional(),
      /** Paid for by the make-up for this missed session. */
      make_up_for: z.string().optional(),
    })
    .optional(),
  /** For someone who was away and has come after all. */
  places_taken: z.number().optional(),
  /** The pack it takes a session from, or returns one to. */
  pack: z.object({ id: z.string(), sessions_left: z.number() }).optional(),
});
export type Mark = z.output<typeof mark>;

const payment = subject.extend({
  kind: z.literal('payment'),
  payment_id: z.string(),
  ref_id: z.string(),
  amount: z.string(),
  method: z.enum(paymentMethods),
  still_owed: z.string(),
});

const removal = subject.extend({
  kind: z.literal('removal'),
  booking_id: z.string(),
  places_taken: z.number(),
});

const away = subject.extend({
  kind: z.literal('away'),
  booking_id: z.string(),
  /** Given or withheld. Left out where the phone expects none, so one earned earlier stands. */
  make_up: z.boolean().optional(),
  places_taken: z.number(),
  /** A swap: the other session, and the booking made there. */
  instead: z
    .object({
      session: subject.shape.session,
      booking_id: z.string(),
      places_taken: z.number(),
      override_capacity: z.boolean(),
    })
    .optional(),
});
export type Away = z.output<typeof away>;

const back = subject.extend({
  kind: z.literal('back'),
  booking_id: z.string(),
  override_capacity: z.boolean(),
  places_taken: z.number(),
});

const change = z.discriminatedUnion('kind', [newClient, mark, payment, removal, away, back]);
export type Change = z.output<typeof change>;

const refusal = z.object({
  code: z.string(),
  message: z.string(),
  needed: z.number().optional(),
  balance: z.number().optional(),
});
export type Refusal = z.output<typeof refusal>;

const progress = z.object({
  /** Also its idempotency key. */
  id: z.string(),
  /** When it was done, by the server's clock as well as the phone knows it. */
  at: z.string(),
  /** A sent item stays until the phone has read data that includes it. */
  state: z.enum(['waiting', 'sent', 'refused']),
  refusal: refusal.optional(),
});

export const queueItem = z.intersection(change, progress);
export type QueueItem = z.output<typeof queueItem>;

export function isUnsent(item: QueueItem): boolean {
  return item.state !== 'sent';
}

export function isRefused(item: QueueItem): boolean {
  return item.state === 'refused';
}
