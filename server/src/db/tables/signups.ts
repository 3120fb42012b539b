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
  /** It keeps the place's name and time as asked for, since it outlives the class and session. */
  signup_requests: Entity &
    Pick<
      SignupRequest,
      | 'client_id'
      | 'term_id'
      | 'class_id'
      | 'session_id'
      | 'name'
      | 'date'
      | 'start_time'
      | 'status'
      | 'reason'
      | 'reply_by'
      | 'requested_at'
    > & {
      /** It has found no room, which makes it wait its turn. */
      was_full: boolean;
      pays_with: 'make_up' | 'pack' | null;
      /** `untold`: its offer freed its seats untold, and it holds nothing until she offers it. */
      stage: 'offered' | 'needs_credit' | 'untold' | null;
      offered_at: Instant | null;
      told_at: Instant | null;
      expires_at: Instant | null;
      /** When the clock alone next changes it. */
      due_at: Instant | null;
    };
}

export type SignupRow = Selectable<SignupTables['signup_requests']>;
