import { creditPacks, type Receipt, type Redemption } from '@studio/core';

import type { Scope } from '../../db/store';
import type { VerifiedPurchase } from '../../gateways/receipts/verdict';
import type { ReceiptVerifier } from '../../gateways/receipts/verifier';
import { conflict, invalid } from '../../refusal';
import { appendToLedger } from './ledger';

export async function requireGenuine(
  verifier: ReceiptVerifier,
  receipt: Receipt,
  studioId: string,
): Promise<VerifiedPurchase> {
  const verdict = await verifier.verify(receipt, studioId);
  if (!verdict.ok) throw invalid({ receipt: verdict.message });
  return verdict.purchase;
}

/** Credits a store transaction once, for ever. The catalogue says how many credits it is worth. */
export async function redeem(scope: Scope, purchase: VerifiedPurchase): Promise<Redemption> {
  const { store, transaction_id, product_id, quantity } = purchase;
  const pack = creditPacks.find(({ id }) => id === product_id);
  if (!pack) throw invalid({ product_id: 'This product is not one of the packs of credits.' });
  const credits = pack.credits * quantity;

  // The studio's lock does not stop another studio; the primary key does.
  const claimed = await scope.shared
    .insertInto('store_transactions')
    .values({ store, transaction_id, credits, credited_to: scope.studio.id, created_at: scope.now })
    .onConflict((clash) => clash.doNothing())
    .returning('credits')
    .executeTakeFirst();
  if (claimed) {
    await appendToLedger(scope, 'purchase', [{ delta: credits, store_txn_id: transaction_id }]);
    return { credited: credits, credit_balance: scope.studio.credit_balance };
  }

  const { credited_to } = await scope.shared
    .selectFrom('store_transactions')
    .select('credited_to')
    .where((eb) => eb.and({ store, transaction_id }))
    .executeTakeFirstOrThrow();
  if (credited_to !== scope.studio.id) {
    throw conflict('receipt_used', 'This purchase has already been credited to another account.');
  }
  return { credited: 0, credit_balance: scope.studio.credit_balance };
}
