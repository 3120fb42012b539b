import type { BookingType, Instant, PaymentMethod } from '@studio/core';
import type { Selectable } from 'kysely';

import type { Entity, OfStudio } from './columns';

interface OnItem {
  /** The booking or pack. */
  ref_id: string;
  amount: number;
}

export interface Sale extends OnItem {
  kind: 'sold';
  type: BookingType;
  /** A pack has none. */
  term_id: string | null;
  in_draft: boolean;
  /** How many sessions it was sold for. */
  shares: number;
  /** The booking whose money and waiver it takes over. */
  moved_from: string | null;
}

/** Its amount is the new price. */
export type PriceChange = OnItem &
  (
    | { kind: 'priced' | 'cancelled' | 'restored' }
    | { kind: 'share_repaid' | 'share_restored'; session_id: string }
  );

export interface Transfer {
  kind: 'payment' | 'refund';
  ref_id: string | null;
  amount: number;
  method: PaymentMethod;
  paid_at: Instant;
}

export type EntryDetails =
  | Sale
  | PriceChange
  | Transfer
  | (OnItem & { kind: 'waived' })
  | { kind: 'undo'; undoes: string; ref_id: string | null }
  | { kind: 'term_due'; term_id: string };

interface EntryHead {
  id: string;
  client_id: string;
  /** Entries that share a step all apply before money on account pays anything. */
  step: number;
  position: number;
  made_at: Instant;
}

export type Entry<Details = EntryDetails> = EntryHead & Details;

/** `refunded` is the part of a payment that was given back, and `refund` the giving back. */
export type PurchaseState = 'owed' | 'paid' | 'on_account' | 'refunded' | 'refund';

export interface MoneyTables {
  /** Only ever added to. Which columns an entry fills depends on its kind. */
  account_entries: OfStudio &
    EntryHead & {
      kind: EntryDetails['kind'];
      ref_id: string | null;
      amount: number | null;
      type: BookingType | null;
      term_id: string | null;
      in_draft: boolean | null;
      shares: number | null;
      moved_from: string | null;
      session_id: string | null;
      method: PaymentMethod | null;
      paid_at: Instant | null;
      undoes: string | null;
    };
  /** The accounts seen by item, worked out from their entries. */
  purchases: Entity & {
    client_id: string;
    state: PurchaseState;
    /** The payment or refund that this is part of. Its first part has this as its id. */
    entry_id: string | null;
    type: BookingType;
    ref_id: string;
    term_id: string | null;
    amount: number;
    method: PaymentMethod | null;
    paid_at: Instant | null;
    /** When the booking or pack was sold. */
    created_at: Instant;
  };
  /** Worked out from the entries too: a row for each booking and pack. */
  item_totals: OfStudio & { ref_id: string; price: number; waived: number; owed: number };
}

export type PurchaseRow = Selectable<MoneyTables['purchases']>;
