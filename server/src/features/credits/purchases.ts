import { creditPacks, type Receipt, type Redemption } from '@studio/core';

import type { Scope } from '../../db/store';
import type { Buyer, VerifiedPurchase } from '../../gateways/receipts/verdict';
import type { ReceiptVerifier } from '../../gateways/receipts/verifier';
import { conflict, invalid } from '../../refusal';
import { appendToLedger } from './ledger';
import { collectOwed, holdTransaction, noteRefunded } from './store-refunds';

export async function requireGenuine(
  verifier: ReceiptVerifier,
  receipt: Receipt,
  buyer: Buyer,
): Promise<VerifiedPurchase> {
  const verdict = await verifier.verify(receipt, buyer);
  if (verdict.ok) return verdict.purchase;
  const refusal = invalid({ receipt: verdict.message });
  refusal.detail.reason = verdict.problem;
  throw refusal;
}

/** Credits a store transaction once, for ever. The catalogue says how many credits it is worth. */
export async function redeem(scope: Scope, purchase: VerifiedPurchase): Promise<Redemption> {
  const { store, transaction_id, order_id, product_id, quantity } = purchase;
  const pack = creditPacks.find(({ id }) => id === product_id);
  if (!pack) throw invalid({ product_id: 'This product is not one of the packs of credits.' });
  const credits = pack.credits * quantity;

  const key = { store, transaction_id };
  const creditedTo = await holdTransaction(scope.shared, key, scope.now);
  if (creditedTo === scope.studio.id) {
    return { credited: 0, credit_balance: scope.studio.credit_balance };
  }
  if (creditedTo !== null) {
    throw conflict('receipt_used', 'This purchase has already been credited to another account.');
  }

  await scope.shared
    .updateTable('store_transactions')
    .set({ credited_to: scope.studio.id, credits, order_id, created_at: scope.now })
    .where((eb) => eb.and(key))
    .execute();
  await appendToLedger(scope, 'purchase', [{ delta: credits, store_txn_id: transaction_id }]);
  // The store's refund may have come before its receipt.
  const refunded = await noteRefunded(scope, key);
  await collectOwed(scope, credits, transaction_id);
  return { credited: credits - refunded, credit_balance: scope.studio.credit_balance };
}
