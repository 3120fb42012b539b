import { z } from 'zod';

import { MAX_ANSWER_LENGTH } from '../rules/answers';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import * as shape from './shapes';

/** A flagged question and what the client answered: `true` for a yes, or their words. */
export const alert = z.object({ label: z.string(), answer: z.union([z.string(), z.boolean()]) });
export type Alert = z.output<typeof alert>;

const clientAlert = alert.extend({ client_id: shape.id });
export type ClientAlert = z.output<typeof clientAlert>;

const alertQuery = field.pageQuery.extend({ client_id: field.id.optional() });
export type AlertQuery = z.output<typeof alertQuery>;

export const alertApi = {
  list: {
    method: 'GET',
    path: '/alerts',
    summary: 'List the health alerts that stand, oldest first. An answer given twice is here twice',
    query: alertQuery,
    reply: shape.pageOf(clientAlert),
  },
  dismiss: {
    method: 'POST',
    path: '/clients/:id/alerts/dismiss',
    summary: "Dismiss a client's alert with this label and answer. The answer itself is kept",
    body: z.object({
      label: field.requiredLine(300),
      answer: z.union([field.paragraph(MAX_ANSWER_LENGTH), field.flag], {
        error: "Give the alert's answer.",
      }),
    }),
    reply: field.nothing,
  },
} as const satisfies Endpoints;
