import { z } from 'zod';

import { bookingTypes } from '../rules/coverage';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import { purchase } from './payments';
import * as shape from './shapes';

/** Days in the studio's zone, both included. Either end may be left open. */
const period = z
  .object({ from: field.day.optional(), to: field.day.optional() })
  .refine(({ from, to }) => from === undefined || to === undefined || from <= to, {
    path: ['to'],
    error: 'The last day cannot be before the first.',
  });
export type Period = z.output<typeof period>;

const month = z.string().meta({ examples: ['2027-02'] });

const clientPurchase = purchase.extend({
  /** Empty once a deleted client's details have been erased. */
  client_name: z.string(),
  client_deleted: z.boolean(),
});
export type ClientPurchase = z.output<typeof clientPurchase>;

const revenue = z.object({
  total: shape.money,
  by_type: z.record(z.enum(bookingTypes), shape.money),
  /** The months with a payment, oldest first. */
  by_month: z.array(z.object({ month, total: shape.money })),
  /** The terms with a payment, oldest first, then "No term" with a null id. */
  by_term: z.array(
    z.object({ term_id: shape.id.nullable(), name: z.string(), total: shape.money }),
  ),
  /** Whatever the period, oldest first. `amount` is what is still owed. */
  unpaid: z.array(clientPurchase),
  unpaid_total: shape.money,
  /** The two parts of `unpaid_total`: outside draft terms, and in them. */
  due_total: shape.money,
  draft_total: shape.money,
  /** Whatever the period: the money held for all clients now, and its parts. */
  on_account: shape.money,
  to_refund: z.array(clientPurchase),
});
export type Revenue = z.output<typeof revenue>;

const revenueGlance = z.object({ month, paid: shape.money, owed: shape.money });
export type RevenueGlance = z.output<typeof revenueGlance>;

/** `drafts=false` leaves the bookings of draft terms out of `owed`. */
const glanceQuery = z.object({ drafts: field.queryFlag.optional() });
export type GlanceQuery = z.output<typeof glanceQuery>;

const paymentQuery = period.safeExtend(field.pageQuery.shape);
export type PaymentQuery = z.output<typeof paymentQuery>;

export const revenueApi = {
  report: {
    method: 'GET',
    path: '/revenue',
    summary: 'Total the payments in a period, and list what is unpaid',
    query: period,
    reply: revenue,
  },
  glance: {
    method: 'GET',
    path: '/revenue/glance',
    summary: 'Read what was paid this month and what is owed in all',
    query: glanceQuery,
    reply: revenueGlance,
  },
  payments: {
    method: 'GET',
    path: '/revenue/payments',
    summary: 'List the payments and refunds in a period, latest first',
    query: paymentQuery,
    reply: shape.pageOf(clientPurchase),
  },
  paymentsCsv: {
    method: 'GET',
    path: '/revenue/payments.csv',
    summary: 'Export the payments in a period as CSV, oldest first',
    query: period,
    reply: z.string(),
  },
  unpaidCsv: {
    method: 'GET',
    path: '/revenue/unpaid.csv',
    summary: 'Export what is unpaid as CSV, oldest first',
    reply: z.string(),
  },
} as const satisfies Endpoints;
