import type { Instant, McpToken, Message } from '@studio/core';

import type { Entity, OfStudio } from './columns';

export interface AssistantTables {
  mcp_tokens: OfStudio & Omit<McpToken, 'studio_id'> & { token_hash: string };
  /** What an assistant was shown, and so the only thing it may send. */
  message_previews: Entity & Message & { recipient_count: number; expires_at: Instant };
}
