import { z } from 'zod';

import type { Endpoints } from './endpoint';
import * as field from './fields';
import * as shape from './shapes';

export const mcpScopes = ['read', 'classes:write', 'messages:send'] as const;
export type McpScope = (typeof mcpScopes)[number];

/** The app and the consent page describe each scope in the same words. */
export const mcpScopeWording = {
  read: {
    label: 'Read',
    detail: 'Classes, attendance and contact details. Never notes or form answers.',
  },
  'classes:write': { label: 'Create classes', detail: 'Add a weekly class and its sessions.' },
  'messages:send': { label: 'Send messages', detail: 'After confirming the number of recipients.' },
} as const satisfies Record<McpScope, object>;

const mcpToken = z.object({
  id: shape.id,
  studio_id: shape.id,
  label: z.string(),
  scopes: z.array(z.enum(mcpScopes)),
  last_used_at: shape.instant.nullable(),
  revoked: z.boolean(),
  created_at: shape.instant,
});
export type McpToken = z.output<typeof mcpToken>;

const issuedMcpToken = mcpToken.extend({
  token: z.string(),
  /** Where the assistant connects. */
  url: z.string(),
});
export type IssuedMcpToken = z.output<typeof issuedMcpToken>;

const SCOPES_PROBLEM = 'Allow at least one thing.';

export const newMcpToken = z.object({
  /** Guards against a repeat, which is refused, as the token cannot be shown again. */
  id: field.id.optional(),
  label: field.requiredLine(80),
  scopes: z
    .array(field.choice(mcpScopes), { error: SCOPES_PROBLEM })
    .min(1, SCOPES_PROBLEM)
    .overwrite((scopes) => [...new Set(scopes)]),
});
export type NewMcpToken = z.output<typeof newMcpToken>;

export const mcpTokenApi = {
  list: {
    method: 'GET',
    path: '/mcp-tokens',
    summary: "List assistants' tokens, latest first",
    query: field.pageQuery,
    reply: shape.pageOf(mcpToken),
  },
  address: {
    method: 'GET',
    path: '/mcp-address',
    summary: 'Read the address to give an assistant',
    reply: z.object({ url: z.string() }),
  },
  create: {
    method: 'POST',
    path: '/mcp-tokens',
    summary: 'Create a token for an assistant; it is shown this once',
    body: newMcpToken,
    reply: issuedMcpToken,
    creates: true,
  },
  revoke: {
    method: 'POST',
    path: '/mcp-tokens/:id/revoke',
    summary: "Revoke an assistant's token",
    reply: mcpToken,
  },
} as const satisfies Endpoints;
