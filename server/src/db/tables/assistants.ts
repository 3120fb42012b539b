import type { Instant, McpScope, McpToken, Message } from '@studio/core';

import type { Entity, OfStudio } from './columns';

export interface AssistantTables {
  mcp_tokens: OfStudio &
    Omit<McpToken, 'studio_id'> & {
      token_hash: string;
      /** These three are set on a grant made by OAuth, and null on a pasted token. */
      oauth_client: string | null;
      refresh_hash: string | null;
      expires_at: Instant | null;
    };
  /** The instructor's yes, until the assistant exchanges it for tokens. */
  oauth_codes: OfStudio & {
    code_hash: string;
    oauth_client: string;
    redirect_uri: string;
    code_challenge: string;
    scopes: McpScope[];
    expires_at: Instant;
  };
  /** What an assistant was shown, and so the only thing it may send. */
  message_previews: Entity & Message & { recipient_count: number; expires_at: Instant };
}
