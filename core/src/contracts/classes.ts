import { z } from 'zod';

import { compensations } from '../rules/seats';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import * as shape from './shapes';

const classTemplate = z.object({
  id: shape.id,
  term_id: shape.id,
  name: z.string(),
  weekday: z.number(),
  start_time: shape.wallTime,
  duration_min: z.number(),
  capacity: z.number(),
  drop_in_price: shape.money,
  term_price: shape.money,
  location: z.string(),
  /** The day of a one-off; null for a weekly class. */
  date: shape.day.nullable().default(null),
  /** False for a private class. */
  listed: z.boolean().default(true),
  description: z.string().default(''),
  address: z.string().default(''),
  /** Its sessions have been generated, so edits now reach them. */
  generated: z.boolean(),
  ended: z.boolean(),
  /** Live term bookings. */
  enrolled_count: z.number(),
  /** How many more fit in every session to come, as the public page says. */
  term_places_left: z.number().nullable().default(null),
});
export type ClassTemplate = z.output<typeof classTemplate>;

export const locationField = field.blankable(field.line(200));

export const classFields = z.object({
  name: field.requiredLine(80),
  weekday: field.wholeNumber(0, 6),
  start_time: field.wallTime,
  duration_min: field.wholeNumber(15, 240),
  capacity: field.wholeNumber(1, 200),
  drop_in_price: field.typedMoney,
  term_price: field.typedMoney,
  location: locationField.optional(),
  listed: field.flag.optional(),
  description: field.blankable(field.paragraph(1000)).optional(),
  address: field.blankable(field.line(200)).optional(),
});

/** A weekly class needs `weekday` and `term_price`. A one-off gives `date` in their place. */
const newClass = classFields
  .partial({ weekday: true, term_price: true })
  .extend({ id: field.id.optional(), term_id: field.id, date: field.day.nullish() })
  .superRefine(
    (input, context) => {
      if (input.date != null) return;
      for (const name of ['weekday', 'term_price'] as const) {
        if (input[name] !== undefined) continue;
        context.addIssue({ code: 'custom', path: [name], message: 'This is required.' });
      }
    },
    { when: ({ value }) => typeof value === 'object' && value !== null },
  );
export type NewClass = z.output<typeof newClass>;

export const classChanges = classFields.partial().extend({
  /** Only a one-off has one. */
  date: field.day
    .nullish()
    .transform((day) => day ?? undefined)
    .optional(),
  /** In a draft term, term places at the old `term_price` with no payment take the new one. */
  reprice_draft_places: field.flag.optional(),
});
export type ClassChanges = z.output<typeof classChanges>;

/** For whatever cancels sessions. Term clients get nothing unless it says so. */
export const callingOff = z.object({ compensate: field.choice(compensations).optional() });

const classQuery = field.pageQuery.extend({ term_id: field.id.optional() });
export type ClassQuery = z.output<typeof classQuery>;

export const classApi = {
  list: {
    method: 'GET',
    path: '/classes',
    summary: 'List classes, Monday first',
    query: classQuery,
    reply: shape.pageOf(classTemplate),
  },
  create: {
    method: 'POST',
    path: '/classes',
    summary: 'Add a weekly class or a one-off to a term',
    body: newClass,
    reply: classTemplate,
    creates: true,
  },
  get: { method: 'GET', path: '/classes/:id', summary: 'Read a class', reply: classTemplate },
  update: {
    method: 'PATCH',
    path: '/classes/:id',
    summary: 'Change a class and its sessions to come',
    body: classChanges,
    reply: classTemplate,
  },
  remove: {
    method: 'DELETE',
    path: '/classes/:id',
    summary: 'Delete a class that has no history',
    reply: field.nothing,
  },
  end: {
    method: 'POST',
    path: '/classes/:id/end',
    summary: 'End a class and cancel its sessions to come',
    body: callingOff,
    reply: classTemplate,
  },
} as const satisfies Endpoints;
