import type { Answers, Channel, Client, Form, Instant, Question } from '@studio/core';
import type { Generated, Selectable } from 'kysely';

import type { Entity, OfStudio } from './columns';

export interface ClientTables {
  clients: OfStudio &
    Omit<Client, 'studio_id'> &
    Record<`had_${Channel}_opt_in`, Generated<boolean>> & {
      /** Consent given with a pending phone or email, which counts once that is approved. */
      pending_opt_ins: Generated<Channel[]>;
      /** The folded full name. */
      sort_name: string;
      search_text: string;
      /** The folded tags, each between line breaks. */
      tag_text: string;
      /** Set, with `deleted_at`, on a record that was merged away. */
      merged_into: Generated<string | null>;
      created_at: Instant;
    };
  forms: Entity & {
    title: string;
    kind: Form['kind'];
    fields: Question[];
    slug: string;
    created_at: Instant;
    closed_at: Instant | null;
  };
  /** One row for each client that a form added in the last day. */
  form_additions: OfStudio & { address_hash: string; created_at: Instant };
  form_responses: Entity & {
    form_id: string;
    client_id: string;
    title: string;
    fields: Question[];
    answers: Answers;
    submitted_at: Instant;
  };
}

export type ClientRow = Selectable<ClientTables['clients']>;
export type FormRow = Selectable<ClientTables['forms']>;
