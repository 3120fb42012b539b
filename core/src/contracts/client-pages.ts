import { z } from 'zod';

import { channels } from './clients';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import * as shape from './shapes';

/** Under `self_booking: anyone`, what clients may spend in 24 hours before they have to ask. */
export const DAILY_SELF_BOOKED_CREDITS = 20;

const link = z.object({ url: z.string() });

const notice = z.object({
  id: shape.id,
  client_id: shape.id,
  client_name: z.string(),
  request_id: shape.id,
  /** Such as `booked` or `declined`. */
  kind: z.string(),
  /** What they have to hear, as it is said to them. */
  news: z.string(),
  /** Null when they have agreed to no messages, and must be told in person. */
  channel: z.enum(channels).nullable(),
  created_at: shape.instant,
});
export type Notice = z.output<typeof notice>;

const draft = z.object({ channel: z.enum(channels), to: z.string(), body: z.string() });
export type NoticeDraft = z.output<typeof draft>;

const clientChange = z.object({
  id: shape.id,
  client_id: shape.id,
  client_name: z.string(),
  kind: z.enum(['booked', 'cancelled', 'away', 'back']),
  class_id: shape.id,
  /** Null for a term place, as is `date`. */
  session_id: shape.id.nullable(),
  name: z.string(),
  date: shape.day.nullable(),
  start_time: shape.wallTime,
  created_at: shape.instant,
});
export type ClientChange = z.output<typeof clientChange>;

export const clientPageApi = {
  link: {
    method: 'POST',
    path: '/clients/:id/link',
    summary: "Make a link to a client's own page. Earlier links keep working",
    reply: link,
  },
  resetLink: {
    method: 'POST',
    path: '/clients/:id/link/reset',
    summary: "End every link to a client's own page, and make a new one",
    reply: link,
  },
  listNotices: {
    method: 'GET',
    path: '/notices',
    summary: 'List the clients who are yet to be told what became of a request, oldest first',
    query: field.pageQuery,
    reply: shape.pageOf(notice),
  },
  draftNotice: {
    method: 'POST',
    path: '/notices/:id/draft',
    summary: "Word a notice for the phone's own app, with the client's link filled in",
    reply: draft,
  },
  markTold: {
    method: 'POST',
    path: '/notices/:id/told',
    summary: 'Take a notice off the list',
    reply: field.nothing,
  },
  listChanges: {
    method: 'GET',
    path: '/client-changes',
    summary: 'List what clients changed themselves and the instructor has not seen, latest first',
    query: field.pageQuery,
    reply: shape.pageOf(clientChange),
  },
  markChangesSeen: {
    method: 'POST',
    path: '/client-changes/seen',
    summary: "Take clients' changes off the list, up to and including a time",
    body: z.object({ through: field.instant }),
    reply: field.nothing,
  },
} as const satisfies Endpoints;

const requestOutcome = z.enum(['pending', 'waiting', 'booked', 'not_booked']);
export type RequestOutcome = z.output<typeof requestOutcome>;

const ownSummary = z.object({
  first_name: z.string(),
  owed: shape.money,
  on_account: shape.money,
  /** How many can be used. */
  make_ups: z.number(),
  sessions: z.array(
    z.object({
      id: shape.id,
      name: z.string(),
      starts_at: shape.instant,
      state: z.enum(['booked', 'away', 'cancelled']),
    }),
  ),
  /** The pending ones. */
  requests: z.array(
    z.object({
      id: shape.id,
      class_id: shape.id,
      session_id: shape.id.nullable(),
      offer: z
        .object({ told_at: shape.instant.nullable(), expires_at: shape.instant.nullable() })
        .nullable(),
    }),
  ),
});
export type OwnSummary = z.output<typeof ownSummary>;

const ownBooking = z.object({
  session_id: field.id.nullish(),
  class_id: field.id.nullish(),
  make_up: field.flag.optional(),
});
export type OwnBooking = z.output<typeof ownBooking>;

const ownSession = z.object({ session_id: field.id });

/** What a client, who has no account, reaches through a link. The posts also take a browser's form. */
export const visitorEndpoints = {
  summary: {
    method: 'GET',
    path: '/me/:token/summary.json',
    summary: "Read a client's own page",
    reply: ownSummary,
  },
  book: {
    method: 'POST',
    path: '/me/:token/book',
    summary: 'Book a session or a term place, or ask for it',
    body: ownBooking,
    reply: z.object({ status: requestOutcome.exclude(['not_booked']) }),
  },
  cancel: {
    method: 'POST',
    path: '/me/:token/cancel',
    summary: "Say that the client can't come to a session",
    body: ownSession,
    reply: field.nothing,
  },
  back: {
    method: 'POST',
    path: '/me/:token/back',
    summary: 'Say that the client is coming after all',
    body: ownSession,
    reply: field.nothing,
  },
  answer: {
    method: 'POST',
    path: '/me/:token/answer',
    summary: 'Take an offered place or turn it down. A no also leaves a waiting list',
    body: z.object({ request_id: field.id, accept: field.flag }),
    reply: z.object({ status: requestOutcome }),
  },
  status: {
    method: 'GET',
    path: '/status/:token',
    summary: 'Read what became of a sign-up. A browser gets a page',
    reply: z.object({ status: requestOutcome }),
  },
  emailLink: {
    method: 'POST',
    path: '/public/:slug/my-link',
    summary: 'Email each client at an address their link. The reply is the same for any address',
    body: z.object({ email: field.email }),
    reply: field.nothing,
  },
} as const satisfies Endpoints;
