import { z } from 'zod';

import { termStatuses } from '../rules/occurrences';
import { classChanges } from './classes';
import { client } from './clients';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import { appStoreNotification, receipt, receiptStores } from './receipts';
import * as shape from './shapes';
import { term, termChanges } from './terms';

const ledgerRow = z.object({
  id: shape.id,
  studio_id: shape.id,
  delta: z.number(),
  reason: z.enum(['signup', 'purchase', 'term_charge', 'refund']),
  term_id: shape.id.nullable(),
  client_id: shape.id.nullable(),
  store_txn_id: z.string().nullable(),
  /** A client caused it, on their own page or the public form. */
  by_client: z.boolean(),
  balance_after: z.number(),
  created_at: shape.instant,
});
export type LedgerRow = z.output<typeof ledgerRow>;

/** The ledger rows that were written together. */
const creditAction = z.object({
  /** The position of its first row in the ledger, which identifies it. */
  seq: z.number(),
  cause: z.enum([
    'signup',
    'purchase',
    'grant',
    'activation',
    'booking',
    'removal',
    'store_refund',
    'refund_reversed',
  ]),
  delta: z.number(),
  balance_after: z.number(),
  term_id: shape.id.nullable(),
  term_name: z.string().nullable(),
  by_client: z.boolean(),
  client_count: z.number(),
  /** Given when there is exactly one client. Empty once their name has been blanked. */
  client_name: z.string().nullable(),
  created_at: shape.instant,
});
export type CreditAction = z.output<typeof creditAction>;

const actionClient = z.object({
  client_id: shape.id,
  name: z.string(),
  deleted: z.boolean(),
  refunded_at: shape.instant.nullable(),
  /** Removing the client up to this moment refunds the charge. Null once nothing can. */
  refundable_until: shape.instant.nullable(),
});
export type ActionClient = z.output<typeof actionClient>;

const ofTerm = term
  .pick({ name: true, start_date: true, end_date: true })
  .extend({ term_id: shape.id });

const termStatement = ofTerm.extend({
  status: z.enum(termStatuses),
  charged: z.number(),
  refunded: z.number(),
  net: z.number(),
});
export type TermStatement = z.output<typeof termStatement>;

const statementLine = z.object({
  created_at: shape.instant,
  client_id: shape.id,
  /** Empty once it has been blanked. */
  name: z.string(),
  /** -1 for a charge, 1 for a refund. */
  delta: z.number(),
});

const fullStatement = termStatement.extend({ lines: z.array(statementLine) });
export type FullStatement = z.output<typeof fullStatement>;

/** The last 12 months. */
const creditUsage = z.object({
  /** Charged less refunded. */
  credits: z.number(),
  /** In the studio's currency. */
  takings: shape.money,
  /** The cost at the list price, per cent. Null with no takings, or takings in another currency. */
  share_of_takings: z.number().nullable(),
  /** Null with too little history. */
  pace: z.object({ credits_per_month: z.number(), months_left: z.number() }).nullable(),
});
export type CreditUsage = z.output<typeof creditUsage>;

const upcomingCharge = ofTerm.extend({
  needed: z.number(),
  /** If everyone who is invited, and has yet to answer, says yes. */
  at_most: z.number(),
});
export type UpcomingCharge = z.output<typeof upcomingCharge>;

const billing = z.object({
  credit_balance: z.number(),
  upcoming: z.array(upcomingCharge),
  /** The stores whose receipts this server takes. */
  stores: z.array(z.enum(receiptStores)),
  /** Refunded by a store after they were spent. They come out of the next purchase. */
  credits_owed: z.number(),
  /** The next session of an active term, when the balance is so low that it may stop a walk-in. */
  session_at_risk: shape.instant.nullable(),
});
export type Billing = z.output<typeof billing>;

/** A pending request that has room, and would use a credit. */
const costlyRequest = z.object({
  id: shape.id,
  client_id: shape.id,
  client_name: z.string(),
  term_id: shape.id,
  name: z.string(),
  /** Null for a term place. */
  date: shape.day.nullable(),
  requested_at: shape.instant,
  /** The client has said yes to an offer, so nothing but a credit is missing. */
  needs_credit: z.boolean(),
});
export type CostlyRequest = z.output<typeof costlyRequest>;

const termCharge = z.object({ needed: z.number(), balance: z.number(), clients: z.array(client) });
export type TermCharge = z.output<typeof termCharge>;

const standing = z.object({
  client_id: shape.id,
  counts: z.boolean(),
  charged_at: shape.instant.nullable(),
});

const creditPack = z.object({
  id: z.string(),
  credits: z.number(),
  price: shape.money,
  currency: z.string(),
});

const removal = z.union(
  [
    z.strictObject({ booking_id: field.id }),
    z.strictObject({ client_id: field.id }),
    z.strictObject({ session_id: field.id }),
    z.strictObject({ date: field.day }),
    z.strictObject({ class_id: field.id, action: field.choice(['delete', 'end']) }),
    z.strictObject({ class_id: field.id, changes: classChanges }),
    z.strictObject({ term_id: field.id, changes: termChanges.optional() }),
  ],
  {
    error:
      'Give one of booking_id, client_id, session_id, date, term_id, or class_id with changes or an action (delete or end).',
  },
);
/** Cancels a booking, session or day; deletes a client; deletes, ends or changes a class; closes or changes a term. */
export type Removal = z.output<typeof removal>;

/** Any signed-in write, as it would be sent. */
const plannedWrite = z.object({
  method: field.choice(['POST', 'PUT', 'PATCH', 'DELETE']),
  path: field.requiredLine(200),
  body: z.record(z.string(), z.unknown(), { error: 'Give the body of the request.' }).default({}),
});
export type PlannedWrite = z.output<typeof plannedWrite>;

/** Each figure counts a client once for each active term in which they lose a booking. */
const refundQuote = z.object({
  refunded: z.number(),
  /** They keep another booking in the term. */
  still_booked: z.number(),
  /** They leave the term after the time for a refund. */
  too_late: z.number(),
  balance_after: z.number(),
});
export type RefundQuote = z.output<typeof refundQuote>;

/** `balance_after` is below 0 when the write would be refused for want of credits. */
const creditQuote = refundQuote.extend({ charged: z.number(), balance: z.number() });
export type CreditQuote = z.output<typeof creditQuote>;

const redemption = z.object({ credited: z.number(), credit_balance: z.number() });
export type Redemption = z.output<typeof redemption>;

const actionQuery = field.pageQuery.extend({
  seq: z.coerce.number<number>({ error: 'Give the seq of an action.' }).pipe(z.int32()),
});
export type ActionQuery = z.output<typeof actionQuery>;

export const creditApi = {
  termCharge: {
    method: 'GET',
    path: '/terms/:id/charge',
    summary: 'See what activating a term would cost, and for whom',
    reply: termCharge,
  },
  standings: {
    method: 'GET',
    path: '/terms/:id/standings',
    summary: 'List who counts in a term and who has been charged for it',
    reply: shape.listOf(standing),
  },
  refundQuote: {
    method: 'POST',
    path: '/billing/refund-quote',
    summary: 'See what a removal would refund, without making it',
    body: removal,
    reply: refundQuote,
  },
  quote: {
    method: 'POST',
    path: '/billing/quote',
    summary: 'See what any write would charge and refund, without making it',
    body: plannedWrite,
    reply: creditQuote,
  },
  billing: {
    method: 'GET',
    path: '/billing',
    summary: 'Read the balance and the charge to come for each draft term',
    reply: billing,
  },
  ledger: {
    method: 'GET',
    path: '/billing/ledger',
    summary: 'List the ledger, newest first',
    query: field.pageQuery,
    reply: shape.pageOf(ledgerRow),
  },
  actions: {
    method: 'GET',
    path: '/billing/actions',
    summary: 'List the ledger grouped by action, newest first',
    query: field.pageQuery,
    reply: shape.pageOf(creditAction),
  },
  actionClients: {
    method: 'GET',
    path: '/billing/action-clients',
    summary: 'List the clients whom one action charged or refunded, by name',
    query: actionQuery,
    reply: shape.pageOf(actionClient),
  },
  statements: {
    method: 'GET',
    path: '/billing/statements',
    summary: 'List the credits charged and refunded in each term, latest first',
    query: field.pageQuery,
    reply: shape.pageOf(termStatement),
  },
  statement: {
    method: 'GET',
    path: '/terms/:id/statement',
    summary: 'Read every charge and refund in a term, oldest first',
    reply: fullStatement,
  },
  statementCsv: {
    method: 'GET',
    path: '/terms/:id/statement.csv',
    summary: "Export a term's charges and refunds as CSV",
    reply: z.string(),
  },
  usage: {
    method: 'GET',
    path: '/billing/usage',
    summary: 'See what the last 12 months cost, and how long the balance should last',
    reply: creditUsage,
  },
  costlyRequests: {
    method: 'GET',
    path: '/billing/requests',
    summary: 'List the requests and accepted offers that need a credit, oldest first',
    reply: shape.listOf(costlyRequest),
  },
  packs: {
    method: 'GET',
    path: '/billing/packs',
    summary: 'List the packs of credits, at their list prices',
    query: field.pageQuery,
    reply: shape.pageOf(creditPack),
  },
  redeem: {
    method: 'POST',
    path: '/billing/receipts',
    summary: 'Verify a store receipt and add its credits, once',
    body: receipt,
    reply: redemption,
  },
  appStoreNotification: {
    method: 'POST',
    path: '/billing/app-store-notifications',
    summary: "Take the App Store's word that a purchase was refunded, or a refund reversed",
    body: appStoreNotification,
    reply: field.nothing,
  },
} as const satisfies Endpoints;
