import type { ToolAnnotations } from '@modelcontextprotocol/sdk/types.js';
import { field, type McpScope } from '@studio/core';
import type { z } from 'zod';

import type { Scope } from '../db/store';
import type { Services } from '../services';

export interface Tool<Input extends z.ZodObject = z.ZodObject> {
  name: string;
  description: string;
  /** A `read` tool runs outside a transaction; any other inside the studio's. */
  needs: McpScope;
  input: Input;
  annotations?: ToolAnnotations;
  /** Names each field it gives, so that notes and form answers cannot slip in. */
  run(scope: Scope, input: z.output<Input>, services: Services): Promise<Record<string, unknown>>;
}

export function defineTool<Input extends z.ZodObject>(tool: Tool<Input>): Tool {
  return tool;
}

const MAX_ITEMS = 200;

export const paging = {
  limit: field.wholeNumber(1, MAX_ITEMS).default(50),
  cursor: field.line(2000).optional().describe('The next_cursor of the call before.'),
};

/** A list that fits an assistant's context, and says so when it is not whole. */
export function bounded<Item>(items: Item[]): { items: Item[]; total: number; note?: string } {
  const total = items.length;
  if (total <= MAX_ITEMS) return { items, total };
  return {
    items: items.slice(0, MAX_ITEMS),
    total,
    note: `Only the first ${MAX_ITEMS} are listed.`,
  };
}
