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
  /** The booking or pack that was bought. */
  ref_id: shape.id,
  /** The class's or the pack's. */
  name: z.string(),
  /** The class's. A pack has none. */
  weekday: z.number().nullable(),
  term_name: z.string().nullable(),
  /** Booked in a term that is still a draft: payable, but not due yet. */
  in_draft: z.boolean(),
  session_date: shape.day.nullable(),
  amount: shape.money,
  method: z.enum(paymentMethods).nullable(),
  paid_at: shape.instant.nullable(),
  created_at: shape.instant,
});
export type Purchase = z.output<typeof purchase>;

export const newPayment = z.object({
  id: field.id.optional(),
  ref_id: field.id,
  amount: field.typedMoney,
  method: field.choice(paymentMethods),
  /** When the money changed hands, for a payment taken offline. Capped at the server's time. */
  paid_at: field.instant.optional(),
});
export type NewPayment = z.output<typeof newPayment>;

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
  undo: {
    method: 'POST',
    path: '/payments/:id/undo',
    summary: 'Undo a payment, by its purchase id',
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
