import type { AccentName, Instant, SelfBooking } from '@studio/core';
import type { Generated, Selectable } from 'kysely';

import type { OfStudio } from './columns';

export interface AccountTables {
  studios: {
    id: string;
    owner_id: string;
    owner_email: string;
    password_hash: string | null;
    name: string;
    about: string;
    accent: AccentName;
    timezone: string;
    currency: string;
    /** The decimal places that its amounts are stored with. */
    currency_digits: number;
    country: string;
    onboarded: boolean;
    public_slug: string;
    public_enabled: boolean;
    notice_hours: number;
    make_ups_per_term: number;
    self_booking: SelfBooking;
    contact: string;
    good_to_know: string;
    how_to_pay: string;
    credit_balance: number;
    revision: number;
    /** The account was deleted then, and its rows are on their way out. */
    erasing_since: Instant | null;
    created_at: Instant;
  };
  /** Every slug ever used. It outlives its studio, so it never passes to another. */
  public_slugs: { slug: string; studio_id: Generated<string | null> };
  sign_in_tokens: OfStudio & { token_hash: string; last_used_at: Instant };
  /** The tokens of deleted accounts. */
  orphaned_tokens: { token_hash: string; orphaned_at: Instant };
  /** `footprint` is a `Footprint` as JSON. */
  recent_writes: OfStudio & { slot: number; revision: number; footprint: string };
  sign_in_codes: { email: string; code_hash: string; tries: number; expires_at: Instant };
  sign_in_attempts: { id: string; email: string; kind: 'code' | 'password'; made_at: Instant };
  idempotency_keys: OfStudio & {
    key: string;
    fingerprint: string;
    reply: string;
    created_at: Instant;
  };
}

export type StudioRow = Selectable<AccountTables['studios']>;
