import type { Instant, ReceiptStore } from '@studio/core';

export interface VerifiedPurchase {
  store: ReceiptStore;
  /** Unique within its store, and the same every time the purchase is presented. */
  transaction_id: string;
  /** Play's other name for it, which its console and the buyer's email show. */
  order_id?: string | undefined;
  product_id: string;
  quantity: number;
}

/** Who presents a receipt. */
export interface Buyer {
  studioId: string;
  email: string;
  /** The request came from this machine, with no sign of a proxy. */
  direct: boolean;
}

/** A whole purchase, in the App Store's unit for part of one. */
export const WHOLE_SHARE = 100_000;

/** A store's word on how much of a purchase stands refunded. A share of 0 reverses a refund. */
export interface RefundNotice {
  store: ReceiptStore;
  notice_id: string;
  transaction_id: string;
  share: number;
  signed_at: Instant;
}

const REFUSALS = {
  store_off: 'This server does not take purchases from that store.',
  malformed: 'This is not a receipt from the store.',
  untrusted: 'The receipt was not signed by the store, or was changed afterwards.',
  wrong_app: 'The receipt is for another app.',
  wrong_studio: 'The purchase was not made for this studio.',
  wrong_type: 'The receipt is not for a pack of credits.',
  wrong_environment: 'The receipt comes from a local test of the store.',
  sandbox: 'This was a test purchase, which takes no money and adds no credits to this account.',
  pending: 'The store is still waiting for the payment. The credits arrive once it is paid.',
  revoked: 'The purchase was cancelled or refunded.',
} as const;

type ReceiptProblem = keyof typeof REFUSALS;

export interface Refused {
  ok: false;
  problem: ReceiptProblem;
  message: string;
}

export type Verdict = { ok: true; purchase: VerifiedPurchase } | Refused;

/** `refund` is null for a genuine notification about anything else. */
export type NotificationVerdict = { ok: true; refund: RefundNotice | null } | Refused;

export function accepted(purchase: VerifiedPurchase): Verdict {
  return { ok: true, purchase };
}

export function refused(problem: ReceiptProblem): Refused {
  return { ok: false, problem, message: REFUSALS[problem] };
}

/**
 * The stores hand back the account id that the app gave them, Apple sometimes in capitals.
 * A code redeemed in the store has none, and belongs to whoever presents it first.
 */
export function isForStudio(accountId: string | undefined, studioId: string): boolean {
  return !accountId || accountId.toLowerCase() === studioId.toLowerCase();
}
