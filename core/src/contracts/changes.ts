import { z } from 'zod';

import { client } from './clients';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import * as shape from './shapes';

export const CHANGES_WAIT_MS = 10_000;

/** On the reply to a signed-in GET: the tables that it was read from, separated by commas. */
export const READ_FROM_HEADER = 'read-from';
/** On the same replies: the studio's revision when the read began. */
export const REVISION_HEADER = 'revision';

const changes = z.object({
  /** Send it as `since` next time. */
  revision: z.number(),
  /** Anything may have changed, and the other fields say nothing. */
  everything: z.boolean(),
  /** A reply whose `Read-From` names one of these may be out of date. */
  tables: z.array(z.string()),
  /** Whose records were written, or null if that is too many or not known. */
  about: z.object({ session_ids: z.array(shape.id), client_ids: z.array(shape.id) }).nullable(),
  /** Each client whose own details changed, as they are now, or null if that is too many. */
  clients: z.array(client).nullable(),
});
export type Changes = z.output<typeof changes>;

const REVISION_PROBLEM = 'Give the revision of an earlier reply.';

export const changeApi = {
  since: {
    method: 'GET',
    path: '/changes',
    summary: 'Say what changed since a revision, waiting up to 10 seconds for a write',
    query: z.object({
      since: z.coerce
        .number<number>({ error: REVISION_PROBLEM })
        .pipe(z.int(REVISION_PROBLEM))
        .optional(),
      wait: field.queryFlag.optional(),
    }),
    reply: changes,
  },
} as const satisfies Endpoints;
