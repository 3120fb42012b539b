import { z } from 'zod';

/** Shapes of what the server sends. They name formats for OpenAPI and check only the type. */

export const id = z.string().meta({ format: 'uuid' });
export const day = z.string().meta({ format: 'date' });
export const instant = z.string().meta({ format: 'date-time' });
export const wallTime = z.string().meta({ examples: ['18:30'] });
export const money = z.string().meta({ examples: ['8.50'] });

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), next_cursor: z.string().nullable() });
}

export function listOf<Item>(item: z.ZodType<Item>): z.ZodType<{ items: Item[] }> {
  return z.object({ items: z.array(item) });
}

export const errorReply = z.object({
  error: z.looseObject({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    needed: z.number().optional(),
    balance: z.number().optional(),
    limit: z.number().optional(),
    /** On a 401: the token's account has been deleted. */
    account_deleted: z.boolean().optional(),
  }),
});
export type ErrorDetail = z.output<typeof errorReply>['error'];
