import { z } from 'zod';

import { bookingTypes } from '../rules/coverage';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import * as shape from './shapes';

export const paymentMethods = ['cash', 'transfer', 'card', 'other'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const purchase = z.object({
  id: shape.id,
  client_id: shape.id,
  type: z.enum(bookingTypes),
  /** The booking or pack, or the payment itself for money that never paid for one. */
  ref_id: shape.id,
  /** The class's or the pack's. */
  name: z.string(),
  /** The class's. A pack has none. */
  weekday: z.number().nullable(),
  term_name: z.string().nullable(),
  /** Booked in a term that is still a draft: payable, but not due yet. */
  in_draft: z.boolean(),
  session_date: shape.day.nullable(),
  /** Money that pays for nothing now. It is filed under what it last paid for. */
  on_account: z.boolean(),
  /** For a drop-in whose session was cancelled, which can be moved. */
  movable: z.boolean(),
  /** Negative for a refund. */
  amount: shape.money,
  method: z.enum(paymentMethods).nullable(),
  paid_at: shape.instant.nullable(),
  created_at: shape.instant,
});
export type Purchase = z.output<typeof purchase>;

const transfer = z.object({
  method: field.choice(paymentMethods),
  /** When the money changed hands. Capped at the server's time. */
  paid_at: field.instant.optional(),
});

/** Names a booking or pack, or only the client, whose oldest due debt is then paid first. */
export const newPayment = transfer.extend({
  id: field.id.optional(),
  ref_id: field.id.nullish(),
  client_id: field.id.nullish(),
  amount: field.typedMoney,
  /** Puts more than is owed on account, where it would be refused. */
  keep_excess: field.flag.optional(),
});
export type NewPayment = z.output<typeof newPayment>;

export const MAX_PAYMENTS_AT_ONCE = 500;

const paymentBatch = transfer.extend({
  ref_ids: z
    .array(field.id, { error: 'Give a list of booking or pack ids.' })
    .max(MAX_PAYMENTS_AT_ONCE, `Choose at most ${MAX_PAYMENTS_AT_ONCE} at once.`),
});
export type PaymentBatch = z.output<typeof paymentBatch>;

/** With `ref_id` and `price`, that booking or pack takes the new price in the same write. */
export const newRefund = transfer.extend({
  id: field.id.optional(),
  client_id: field.id,
  amount: field.typedMoney,
  ref_id: field.id.nullish(),
  price: field.typedMoney.nullish(),
});
export type NewRefund = z.output<typeof newRefund>;

export const statementKinds = [
  'sold',
  'priced',
  'cancelled',
  'restored',
  'share_repaid',
  'share_restored',
  'waived',
  'payment',
  'refund',
] as const;

const itemLabel = purchase.pick({
  type: true,
  ref_id: true,
  name: true,
  weekday: true,
  term_name: true,
  in_draft: true,
  session_date: true,
});

const accountItem = itemLabel.extend({
  price: shape.money,
  paid: shape.money,
  waived: shape.money,
  owed: shape.money,
});
export type StatementItem = z.output<typeof accountItem>;

const statementEntry = z.object({
  id: shape.id,
  kind: z.enum(statementKinds),
  at: shape.instant,
  ref_id: shape.id.nullable(),
  /** What was paid, refunded or waived, or else the new price. */
  amount: shape.money,
  /** The price before a change. */
  was: shape.money.nullable(),
  method: z.enum(paymentMethods).nullable(),
  undone_at: shape.instant.nullable(),
  /** For a refund that set a price: the one that undoing it brings back. */
  undo_price: shape.money.nullable().default(null),
});
export type StatementEntry = z.output<typeof statementEntry>;

const clientAccount = z.object({
  /** What is due: a draft term's debts are left out. */
  owed: shape.money,
  on_account: shape.money,
  /** Newest first. */
  entries: z.array(statementEntry),
  /** The bookings and packs that the entries name, oldest first. */
  items: z.array(accountItem),
});
export type ClientAccount = z.output<typeof clientAccount>;

const purchaseQuery = field.pageQuery.extend({
  client_id: field.id.optional(),
  paid: field.queryFlag.optional(),
});
export type PurchaseQuery = z.output<typeof purchaseQuery>;

export const paymentApi = {
  listPurchases: {
    method: 'GET',
    path: '/purchases',
    summary: 'List purchases, newest first',
    query: purchaseQuery,
    reply: shape.pageOf(purchase),
  },
  record: {
    method: 'POST',
    path: '/payments',
    summary: 'Record a whole or part payment',
    body: newPayment,
    reply: purchase,
    creates: true,
  },
  recordMany: {
    method: 'POST',
    path: '/payments/batch',
    summary: 'Record what is owed on each booking or pack as paid, all or none',
    body: paymentBatch,
    reply: shape.listOf(purchase),
    creates: true,
  },
  refund: {
    method: 'POST',
    path: '/refunds',
    summary: 'Record money given back to a client',
    body: newRefund,
    reply: purchase,
    creates: true,
  },
  account: {
    method: 'GET',
    path: '/clients/:id/account',
    summary: "Read a client's balance and statement",
    reply: clientAccount,
  },
  undo: {
    method: 'POST',
    path: '/payments/:id/undo',
    summary: 'Undo a payment, refund or waiver that was recorded by mistake',
    reply: field.nothing,
  },
  waive: {
    method: 'POST',
    path: '/payments/waive',
    summary: 'Waive what is owed on a booking or pack',
    body: z.object({ ref_id: field.id }),
    reply: field.nothing,
  },
} as const satisfies Endpoints;
