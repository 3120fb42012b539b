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

export const contactApi = {
  import: {
    method: 'POST',
    path: '/clients/import',
    summary: "Add clients from an address book. An unusable detail goes into the client's notes",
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
} as const satisfies Endpoints;
