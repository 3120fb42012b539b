import { z } from 'zod';

import { MAX_TERM_DAYS, termStatuses } from '../rules/occurrences';
import { callingOff } from './classes';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import * as shape from './shapes';

export const term = z.object({
  id: shape.id,
  studio_id: shape.id,
  name: z.string(),
  start_date: shape.day,
  end_date: shape.day,
  exclusion_dates: z.array(shape.day),
  status: z.enum(termStatuses),
  /** One closed by its `last_day` passing reopens when that day is moved to today or later. */
  closed_by: z.enum(['instructor', 'last_day']).nullable().default(null),
  /** The term that it was started from. */
  copied_from: shape.id.nullable().default(null),
});
export type Term = z.output<typeof term>;

export const termFields = z.object({
  name: field.requiredLine(80),
  start_date: field.day,
  end_date: field.day,
  exclusion_dates: z
    .array(field.day, { error: 'Give a list of dates.' })
    .max(MAX_TERM_DAYS, `Give at most ${MAX_TERM_DAYS} dates.`)
    .overwrite((days) => [...new Set(days)].sort())
    .optional(),
});

export const newTerm = termFields.extend({ id: field.id.optional() });
export type NewTerm = z.output<typeof newTerm>;

export const termChanges = termFields.partial();
export type TermChanges = z.output<typeof termChanges>;

const termCopy = newTerm.extend({
  client_ids: field.clientIds.default([]),
  /** Their old places are held through `reply_by`, and booked only when they say yes. */
  invite_client_ids: field.clientIds.optional(),
  reply_by: field.day.nullish(),
});
export type TermCopy = z.output<typeof termCopy>;

export const termApi = {
  list: {
    method: 'GET',
    path: '/terms',
    summary: 'List terms by start date',
    query: field.pageQuery,
    reply: shape.pageOf(term),
  },
  create: {
    method: 'POST',
    path: '/terms',
    summary: 'Create a draft term',
    body: newTerm,
    reply: term,
    creates: true,
  },
  get: { method: 'GET', path: '/terms/:id', summary: 'Read a term', reply: term },
  update: {
    method: 'PATCH',
    path: '/terms/:id',
    summary: 'Change a term and its sessions',
    body: termChanges,
    reply: term,
  },
  remove: {
    method: 'DELETE',
    path: '/terms/:id',
    summary: 'Delete a term that has no history',
    reply: field.nothing,
  },
  activate: {
    method: 'POST',
    path: '/terms/:id/activate',
    summary: 'Activate a term, at one credit per booked client',
    reply: term,
  },
  close: {
    method: 'POST',
    path: '/terms/:id/close',
    summary: 'Close a term and cancel its sessions to come',
    body: callingOff,
    reply: term,
  },
  copy: {
    method: 'POST',
    path: '/terms/:id/copy',
    summary: 'Copy a timetable and chosen clients into a new draft',
    body: termCopy,
    reply: term,
    creates: true,
  },
} as const satisfies Endpoints;
