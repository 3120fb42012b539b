import { z } from 'zod';

import type { Endpoints } from './endpoint';
import * as field from './fields';
import * as shape from './shapes';

export const channels = ['sms', 'email', 'whatsapp'] as const;
export type Channel = (typeof channels)[number];

const clientSources = ['manual', 'contacts', 'scan', 'self'] as const;

export const client = z.object({
  id: shape.id,
  studio_id: shape.id,
  first_name: z.string(),
  last_name: z.string(),
  phone: z.string().nullable(),
  email: z.string().nullable(),
  whatsapp_opt_in: z.boolean(),
  sms_opt_in: z.boolean(),
  email_opt_in: z.boolean(),
  tags: z.array(z.string()),
  notes: z.string(),
  source: z.enum(clientSources),
  /** Given on a public form; it waits for the instructor's approval. */
  pending_phone: z.string().nullable(),
  pending_email: z.string().nullable(),
  deleted_at: shape.instant.nullable(),
});
export type Client = z.output<typeof client>;

export const CLIENT_LIMITS = { name: 80, tag: 40, tags: 30, notes: 5000 } as const;

export const tagField = field.requiredLine(CLIENT_LIMITS.tag);

export const consentFields = z
  .object({ sms_opt_in: field.flag, email_opt_in: field.flag, whatsapp_opt_in: field.flag })
  .partial();
export type ConsentChanges = z.output<typeof consentFields>;

export const contactFields = z.object({
  first_name: field.requiredLine(CLIENT_LIMITS.name),
  last_name: field.blankable(field.line(CLIENT_LIMITS.name)).optional(),
  phone: field.line(60).nullable().optional(),
  email: field.optionalEmail.optional(),
});

export const clientFields = contactFields.extend({
  ...consentFields.shape,
  tags: z
    .array(tagField, { error: 'Give a list of tags.' })
    .max(CLIENT_LIMITS.tags, `Use at most ${CLIENT_LIMITS.tags} tags.`)
    .optional(),
  notes: field.blankable(field.paragraph(CLIENT_LIMITS.notes)).optional(),
});

export const newClient = clientFields.extend({
  id: field.id.optional(),
  source: field.choice(clientSources).optional(),
});
export type NewClient = z.output<typeof newClient>;

const clientChanges = clientFields.partial();
export type ClientChanges = z.output<typeof clientChanges>;

const clientQuery = field.pageQuery.extend({
  q: field.line(200).optional(),
  term_id: field.id.optional(),
  class_id: field.id.optional(),
  tag: field.line(40).optional(),
});
export type ClientQuery = z.output<typeof clientQuery>;

const otherClient = z.object({ other_id: field.id });

const count = z.number();

const mergePreview = z.object({
  /** The client who stays, as they will be. */
  client,
  /** What the other client has. */
  moves: z.object({
    bookings: count,
    marks: count,
    payments: count,
    packs: count,
    make_ups: count,
    answers: count,
    requests: count,
    messages: count,
  }),
  /** The places that both hold. One booking of each is cancelled at no price. */
  doubles: count,
});
export type MergePreview = z.output<typeof mergePreview>;

export const followUpReasons = [
  'owes',
  'missed',
  'pack_low',
  'not_rebooked',
  'never_booked',
] as const;
export type FollowUpReason = (typeof followUpReasons)[number];

export const clientApi = {
  list: {
    method: 'GET',
    path: '/clients',
    summary: 'Search and list clients by name',
    query: clientQuery,
    reply: shape.pageOf(client),
  },
  create: {
    method: 'POST',
    path: '/clients',
    summary: 'Add a client',
    body: newClient,
    reply: client,
    creates: true,
  },
  get: { method: 'GET', path: '/clients/:id', summary: 'Read a client', reply: client },
  update: {
    method: 'PATCH',
    path: '/clients/:id',
    summary: 'Change a client',
    body: clientChanges,
    reply: client,
  },
  remove: {
    method: 'DELETE',
    path: '/clients/:id',
    summary: 'Delete a client and cancel their bookings',
    reply: field.nothing,
  },
  removeMany: {
    method: 'POST',
    path: '/clients/delete',
    summary: 'Delete many clients and cancel their bookings, skipping those already deleted',
    body: z.object({ client_ids: field.clientIds }),
    reply: field.nothing,
  },
  previewMerge: {
    method: 'GET',
    path: '/clients/:id/merge',
    summary: 'See what merging another client into this one would do',
    query: otherClient,
    reply: mergePreview,
  },
  merge: {
    method: 'POST',
    path: '/clients/:id/merge',
    summary: 'Move everything of another client to this one. It cannot be undone',
    body: otherClient,
    reply: client,
  },
  followUps: {
    method: 'GET',
    path: '/follow-ups',
    summary: 'List the ids of the clients who need a word for one reason',
    query: z.object({ reason: field.choice(followUpReasons) }),
    reply: z.object({ client_ids: z.array(shape.id) }),
  },
  exportAll: {
    method: 'GET',
    path: '/studio/export',
    summary: 'Export everything, as a zip with one CSV for each kind of record',
    reply: z.unknown(),
  },
  recordConsent: {
    method: 'POST',
    path: '/clients/consent',
    summary: 'Record consent for many clients',
    body: consentFields.extend({ client_ids: field.clientIds }),
    reply: field.nothing,
  },
  settlePending: {
    method: 'POST',
    path: '/clients/:id/pending-contact',
    summary: 'Approve or discard contact details given on a public form',
    body: z.object({ approve: field.flag }),
    reply: client,
  },
} as const satisfies Endpoints;
