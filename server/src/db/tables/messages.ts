import type { BatchSummary, Channel, DeliveryStatus, ExclusionReason, Instant } from '@studio/core';
import type { Selectable } from 'kysely';

import type { Entity, OfStudio } from './columns';

export interface MessageTables {
  message_batches: OfStudio &
    Omit<BatchSummary, 'counts' | 'sample_body'> & {
      reusable_body: string;
      /** The first message of the chain, however many times it has been sent again. */
      resend_of: string | null;
    };
  /** Those in a message's audience who could not be sent it. */
  message_exclusions: OfStudio & { batch_id: string; client_id: string; reason: ExclusionReason };
  /** Its id is unique across studios, because a gateway's callback names nothing else. */
  message_deliveries: Entity & {
    batch_id: string;
    client_id: string;
    channel: Channel;
    address: string | null;
    /** With its placeholders filled. */
    body: string;
    status: DeliveryStatus;
    provider_id: string | null;
    error: string | null;
    attempts: number;
    /** When a server may next take it, or null if none should. A claim moves it on. */
    due_at: Instant | null;
    unsubscribe_token: string | null;
  };
}

export type BatchRow = Selectable<MessageTables['message_batches']>;
export type DeliveryRow = Selectable<MessageTables['message_deliveries']>;
