import type { CreditPack, Receipt, ReceiptStore } from '@studio/core';

export interface StorePurchase {
  /** The store's id for the transaction, the same each time it is handed over. */
  id: string;
  receipt: Receipt;
}

/** A store's billing, for one studio. It only takes the money: the server adds the credits. */
export interface BillingService {
  store: ReceiptStore;
  /** The packs on sale, at the store's own prices. */
  listPacks: () => Promise<readonly CreditPack[]>;
  /**
   * Resolves to null if the instructor cancels, and to `pending` if the store is waiting for an
   * approval or a payment. Rejects if the store fails.
   */
  purchase: (packId: string) => Promise<StorePurchase | 'pending' | null>;
  /** The purchases that were paid for and never finished, also those that completed later. */
  restore: () => Promise<StorePurchase[]>;
  /** Tells the store that the credits were delivered. Safe to repeat. */
  finish: (purchaseId: string) => Promise<void>;
}
