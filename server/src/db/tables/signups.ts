import type { Instant, SignupRequest } from '@studio/core';
import type { Selectable } from 'kysely';

import type { Entity, OfStudio } from './columns';

export interface SignupTables {
  personal_links: OfStudio & {
    token_hash: string;
    client_id: string;
    form_id: string;
    expires_at: Instant;
  };
  /** Each client's last submission, kept just long enough to recognise a double submit. */
  recent_submissions: OfStudio & { client_id: string; fingerprint: string; expires_at: Instant };
  signup_requests: Entity & {
    client_id: string;
    class_id: string;
    session_id: string | null;
    status: SignupRequest['status'];
    was_full: boolean;
    requested_at: Instant;
  };
}

export type SignupRow = Selectable<SignupTables['signup_requests']>;
