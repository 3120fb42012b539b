import type { ReceiptStore } from '@studio/core';

export interface VerifiedPurchase {
  store: ReceiptStore;
  /** Unique within its store, and the same every time the purchase is presented. */
  transaction_id: string;
  product_id: string;
  quantity: number;
}

const REFUSALS = {
  store_off: 'This server does not take purchases from that store.',
  malformed: 'This is not a receipt from the store.',
  untrusted: 'The receipt was not signed by the store, or was changed afterwards.',
  wrong_app: 'The receipt is for another app.',
  wrong_studio: 'The purchase was not made for this studio.',
  wrong_type: 'The receipt is not for a pack of credits.',
  wrong_environment: 'The receipt comes from a local test of the store.',
  pending: 'The store is still waiting for the payment. Restore purchases once it is paid.',
  revoked: 'The purchase was cancelled or refunded.',
} as const;

type ReceiptProblem = keyof typeof REFUSALS;

export type Verdict =
  | { ok: true; purchase: VerifiedPurchase }
  | { ok: false; problem: ReceiptProblem; message: string };

export function accepted(purchase: VerifiedPurchase): Verdict {
  return { ok: true, purchase };
}

export function refused(problem: ReceiptProblem): Verdict {
  return { ok: false, problem, message: REFUSALS[problem] };
}

/** The stores hand back the account id that the app gave them, Apple sometimes in capitals. */
export function isForStudio(accountId: string | undefined, studioId: string): boolean {
  return accountId?.toLowerCase() === studioId.toLowerCase();
}
