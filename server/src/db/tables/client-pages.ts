import type { ClientChange, Instant, RequestOutcome } from '@studio/core';

import type { Entity, OfStudio } from './columns';

export interface ClientPageTables {
  /** Only hashes are kept, so each sharing makes another link. */
  client_links: OfStudio & { token_hash: string; client_id: string };
  /** The latest news of each request. It holds nothing personal: the greeting is added later. */
  notices: Entity & {
    client_id: string;
    request_id: string;
    kind: string;
    news: string;
    /** The message that took it to a gateway. */
    batch_id: string | null;
    created_at: Instant;
  };
  /** One for each submission that asked for a place. It outlives the request and the class. */
  status_pages: OfStudio & {
    token_hash: string;
    request_id: string;
    class_id: string;
    session_id: string | null;
    /** As the form showed it. */
    price: string;
    status: RequestOutcome;
    expires_at: Instant;
  };
  client_changes: Entity &
    Pick<ClientChange, 'client_id' | 'kind' | 'class_id' | 'session_id' | 'created_at'>;
}
