import { z } from 'zod';

import { client } from './clients';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import * as shape from './shapes';

/** Taken as it comes: one untidy contact must not refuse the rest. */
const detail = z.string({ error: 'Enter this as text.' }).nullish();

const importedContact = z.object({
  first_name: detail,
  last_name: detail,
  phone: detail,
  email: detail,
  tags: z
    .array(z.string({ error: 'Enter this as text.' }), { error: 'Give a list of tags.' })
    .nullish(),
  notes: detail,
});
export type ImportedContact = z.output<typeof importedContact>;

const flaggedContact = z.object({
  /** The contact's place in the request, from 0. */
  index: z.number(),
  /** Null when the contact was empty, so that no client was made. */
  client_id: shape.id.nullable(),
  problems: z.array(z.enum(['name', 'phone', 'email'])),
});
export type FlaggedContact = z.output<typeof flaggedContact>;

const importResult = z.object({ items: z.array(client), flagged: z.array(flaggedContact) });
export type ImportResult = z.output<typeof importResult>;

export const MAX_SHEET_BYTES = 5 * 1024 * 1024;

export const columnUses = [
  'skip',
  'name',
  'first_name',
  'last_name',
  'phone',
  'email',
  'tags',
  'notes',
] as const;
export type ColumnUse = (typeof columnUses)[number];

const sheetQuery = z.object({
  /** Of a workbook. By default, the first with headings that are known. */
  sheet: z.string().max(200).optional(),
  /** Each column's use from the left, separated by commas, in place of what is recognised. */
  columns: z
    .string()
    .max(3000)
    .transform((uses) => uses.split(','))
    .pipe(z.array(field.choice(columnUses)))
    .optional(),
  /** Answers even when no column holds names, so that the caller can choose one. */
  unnamed: field.queryFlag.optional(),
});
export type SheetQuery = z.output<typeof sheetQuery>;

const sheetPerson = client
  .pick({ first_name: true, last_name: true, phone: true, email: true, tags: true, notes: true })
  .extend({ problems: z.array(z.string()) });
export type SheetPerson = z.output<typeof sheetPerson>;

const sheetPreview = z.object({
  rows: z.array(
    sheetPerson.extend({
      /** Repeats a client or an earlier row, whose name is in `matches`. */
      duplicate: z.boolean(),
      matches: z.string().nullable(),
    }),
  ),
  columns: z.array(z.object({ heading: z.string(), example: z.string(), use: z.enum(columnUses) })),
  sheet: z.string(),
  sheets: z.array(z.string()),
});
export type SheetPreview = z.output<typeof sheetPreview>;

export const contactApi = {
  import: {
    method: 'POST',
    path: '/clients/import',
    summary:
      "Add clients from an address book or a spreadsheet. An unusable detail goes into the client's notes",
    body: z.object({
      contacts: z
        .array(importedContact, { error: 'Give a list of contacts.' })
        .max(
          field.MAX_CLIENTS_AT_ONCE,
          `Import at most ${field.MAX_CLIENTS_AT_ONCE} contacts at once.`,
        ),
    }),
    reply: importResult,
    creates: true,
  },
  previewFile: {
    method: 'POST',
    path: '/clients/import-file',
    summary: 'Read a CSV or XLSX file (multipart `file`) into rows to import, saving nothing',
    query: sheetQuery,
    reply: sheetPreview,
  },
} as const satisfies Endpoints;
