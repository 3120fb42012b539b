import type { CreditAction, Instant, LedgerRow, ReceiptStore } from '@studio/core';
import type { Generated } from 'kysely';

import type { RefundNotice } from '../../gateways/receipts/verdict';
import type { Entity, OfStudio } from './columns';

export type LedgerReason = LedgerRow['reason'];
export type CreditCause = CreditAction['cause'];

export interface CreditTables {
  credit_ledger: Entity & {
    /** Counts up from 1 within a studio. */
    seq: number;
    delta: number;
    reason: LedgerReason;
    term_id: string | null;
    client_id: string | null;
    store_txn_id: string | null;
    balance_after: number;
    by_client: boolean;
    created_at: Instant;
  };
  /** One row for each run of ledger rows written together, so that Billing never sums the ledger. */
  credit_actions: OfStudio & {
    first_seq: number;
    last_seq: number;
    cause: CreditCause;
    term_id: string | null;
    delta: number;
    balance_after: number;
    by_client: boolean;
    created_at: Instant;
  };
  credit_term_totals: OfStudio & { term_id: string; charged: number; refunded: number };
  /** Spans studios: every store transaction that has ever been credited or refunded. */
  store_transactions: {
    store: ReceiptStore;
    transaction_id: string;
    order_id: string | null;
    /** Null while only its refund has arrived. */
    credited_to: string | null;
    credits: Generated<number>;
    /** How many of its credits the store's latest notice takes back. */
    refunded: Generated<number>;
    created_at: Instant;
  };
  /** Spans studios, and is only added to. They come repeated and out of order. */
  store_refund_notices: RefundNotice;
}
