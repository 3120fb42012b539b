import { z } from 'zod';

import { placeholderProblem } from '../rules/placeholders';
import { channels, tagField } from './clients';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import * as shape from './shapes';

export const MAX_RECIPIENTS = 500;
const MAX_MESSAGE_LENGTH = 2000;

export const audienceTypes = ['class', 'session', 'term', 'tag', 'manual'] as const;

const audience = z.discriminatedUnion(
  'type',
  [
    z.object({ type: z.enum(['class', 'session', 'term']), id: field.id }),
    z.object({ type: z.literal('tag'), tag: tagField }),
    z.object({
      type: z.literal('manual'),
      client_ids: field.clientIds.min(1, 'Choose at least one client.'),
    }),
  ],
  { error: 'Choose a class, a session, a term, a tag or some clients.' },
);
export type Audience = z.output<typeof audience>;

export const messageFields = z.object({
  channel: field.choice(channels),
  audience,
  body: field
    .paragraph(MAX_MESSAGE_LENGTH)
    .min(1, 'Write a message.')
    .superRefine((body, context) => {
      const problem = placeholderProblem(body);
      if (problem) context.addIssue(problem);
    }),
});
export type Message = z.output<typeof messageFields>;

const newBatch = messageFields.extend({
  id: field.id.optional(),
  /** The count that the sender saw. If it no longer holds, nothing is sent. */
  recipient_count: field.wholeNumber(0, MAX_RECIPIENTS).optional(),
  /** An earlier message, which stops listing as not reached whoever this one reaches. */
  resend_of: field.id.optional(),
});
export type NewBatch = z.output<typeof newBatch>;

/** Who sends: the server through its gateway, or the instructor from the phone's own app. */
const route = z.enum(['server', 'phone']);

const exclusionReason = z.enum(['no_phone', 'no_email', 'no_consent', 'deleted']);
export type ExclusionReason = z.output<typeof exclusionReason>;

const person = z.object({ client_id: shape.id, name: z.string() });

/** The body with its class, date and time filled in, so that it can go to any audience. */
const reusableBody = z.string();

const messagePreview = z.object({
  route,
  /** Empty for a manual selection. */
  audience_name: z.string(),
  /** A class's day and time, which tell it from another of its name. Otherwise empty. */
  audience_when: z.string(),
  recipient_count: z.number(),
  /** Fewer than the recipients where some share a number or address, and the same text. */
  copy_count: z.number(),
  recipients: z.array(person.extend({ to: z.string(), body: z.string() })),
  excluded: z.array(person.extend({ reason: exclusionReason })),
  /** The message links to the public schedule, which is switched off. */
  link_is_off: z.boolean(),
  /** The day of a cancelled session that comes before the one `{date}` names. */
  cancelled_before_date: z.string().nullable(),
  unpaired_brace: z.boolean(),
  /** The finished text, if nothing in it is personal, so that it can go to a group chat. */
  group_body: z.string().nullable(),
  reusable_body: reusableBody,
});
export type MessagePreview = z.output<typeof messagePreview>;

export const deliveryStatuses = ['queued', 'sent', 'delivered', 'failed'] as const;
export type DeliveryStatus = (typeof deliveryStatuses)[number];

const messageDelivery = person.extend({
  id: shape.id,
  batch_id: shape.id,
  status: z.enum(deliveryStatuses),
  /** Null while queued for a client who may no longer be sent it. */
  to: z.string().nullable(),
  body: z.string(),
  provider_id: z.string().nullable(),
  error: z.string().nullable(),
});
export type MessageDelivery = z.output<typeof messageDelivery>;

const batchSummary = z.object({
  id: shape.id,
  channel: z.enum(channels),
  body: z.string(),
  /** As one of its recipients has it. */
  sample_body: z.string(),
  audience,
  audience_name: z.string(),
  route,
  created_at: shape.instant,
  recipient_count: z.number(),
  counts: z.record(z.enum(deliveryStatuses), z.number()),
});
export type BatchSummary = z.output<typeof batchSummary>;

const unreached = person.extend({
  /** Left out from the start, or `failed`, which includes skipped. */
  reason: z.enum(['failed', ...exclusionReason.options]),
  error: z.string().nullable(),
});
export type Unreached = z.output<typeof unreached>;

const messageBatch = batchSummary.extend({
  deliveries: z.array(messageDelivery),
  not_reached: z.array(unreached),
  reusable_body: reusableBody,
});
export type MessageBatch = z.output<typeof messageBatch>;

const handOff = z.object({ items: z.array(z.object({ id: shape.id, body: z.string() })) });
export type HandOff = z.output<typeof handOff>;

export const messageApi = {
  preview: {
    method: 'POST',
    path: '/messages/preview',
    summary: 'See who would get a message, and who would not',
    body: messageFields,
    reply: messagePreview,
  },
  send: {
    method: 'POST',
    path: '/messages/batches',
    summary: 'Send a message',
    body: newBatch,
    reply: messageBatch,
    creates: true,
  },
  list: {
    method: 'GET',
    path: '/messages/batches',
    summary: 'List messages, latest first',
    query: field.pageQuery,
    reply: shape.pageOf(batchSummary),
  },
  get: {
    method: 'GET',
    path: '/messages/batches/:id',
    summary: "Read a message with each recipient's status",
    reply: messageBatch,
  },
  handOff: {
    method: 'POST',
    path: '/messages/batches/:id/hand-off',
    summary: 'Fill in {my_link} for the deliveries that are still to go from the phone',
    reply: handOff,
  },
  confirm: {
    method: 'POST',
    path: '/messages/deliveries/:id/confirm',
    summary: 'Record that a delivery was sent from the phone, or skipped',
    body: z.object({ sent: field.flag }),
    reply: field.nothing,
  },
} as const satisfies Endpoints;
