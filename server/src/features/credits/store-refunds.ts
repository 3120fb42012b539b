import type { Instant, ReceiptStore } from '@studio/core';

import type { Scope, Store } from '../../db/store';
import type { Db } from '../../db/tables';
import { type RefundNotice, WHOLE_SHARE } from '../../gateways/receipts/verdict';
import { Refusal } from '../../refusal';
import { appendToLedger } from './ledger';

interface TransactionKey {
  store: ReceiptStore;
  transaction_id: string;
}

/**
 * Gives the studio that a transaction has credited, if any. A studio's lock stops neither another
 * studio nor a notice from the store, so they all wait their turn on this row.
 */
export async function holdTransaction(
  db: Db,
  { store, transaction_id }: TransactionKey,
  now: Instant,
): Promise<string | null> {
  const { credited_to } = await db
    .insertInto('store_transactions')
    .values({ store, transaction_id, created_at: now })
    .onConflict((clash) => clash.columns(['store', 'transaction_id']).doUpdateSet({ store }))
    .returning('credited_to')
    .executeTakeFirstOrThrow();
  return credited_to;
}

/** Credits that stores have refunded and the balance could not give back yet. */
export async function creditsOwed(scope: Scope): Promise<number> {
  const { refunded } = await scope.shared
    .selectFrom('store_transactions')
    .select((eb) => eb.fn.sum<number | null>('refunded').as('refunded'))
    .where('credited_to', '=', scope.studio.id)
    .executeTakeFirstOrThrow();
  const { moved } = await scope.db
    .selectFrom('credit_actions')
    .select((eb) => eb.fn.sum<number | null>('delta').as('moved'))
    .where('cause', 'in', ['store_refund', 'refund_reversed'])
    .executeTakeFirstOrThrow();
  return (refunded ?? 0) + (moved ?? 0);
}

/** Takes up to `most` of what is owed, or gives back what a reversal shows was taken wrongly. */
export async function collectOwed(scope: Scope, most: number, store_txn_id: string): Promise<void> {
  const taken = Math.min(await creditsOwed(scope), most, scope.studio.credit_balance);
  if (taken === 0) return;
  const cause = taken > 0 ? 'store_refund' : 'refund_reversed';
  await appendToLedger(scope, cause, [{ delta: -taken, store_txn_id }]);
}

/** Applies the store's latest word to a transaction, and gives the rise in credits refunded. */
export async function noteRefunded(scope: Scope, key: TransactionKey): Promise<number> {
  const latest = await scope.shared
    .selectFrom('store_refund_notices')
    .select('share')
    .where((eb) => eb.and(key))
    // At the same moment a reversal wins, as it cannot come before its refund.
    .orderBy('signed_at', 'desc')
    .orderBy('share')
    .limit(1)
    .executeTakeFirst();
  const before = await scope.shared
    .selectFrom('store_transactions')
    .select(['credits', 'refunded'])
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow();
  const refunded = Math.floor((before.credits * (latest?.share ?? 0)) / WHOLE_SHARE);
  await scope.shared
    .updateTable('store_transactions')
    .set({ refunded })
    .where((eb) => eb.and(key))
    .execute();
  return refunded - before.refunded;
}

export interface RefundOutcome {
  email: string;
  balance: number;
  owed: number;
}

/** Safe to repeat, in any order. Gives null when no existing studio holds the purchase. */
export async function takeRefundNotice(
  store: Store,
  notice: RefundNotice,
  now: Instant,
): Promise<RefundOutcome | null> {
  const key = { store: notice.store, transaction_id: notice.transaction_id };
  await store.shared
    .insertInto('store_refund_notices')
    .values(notice)
    .onConflict((clash) => clash.doNothing())
    .execute();
  const studioId = await holdTransaction(store.shared, key, now);
  if (studioId === null) return null;

  return store
    .write(studioId, async (scope) => {
      const rise = await noteRefunded(scope, key);
      await collectOwed(scope, Math.max(0, rise), key.transaction_id);
      const { owner_email: email, credit_balance: balance } = scope.studio;
      return { email, balance, owed: await creditsOwed(scope) };
    })
    .catch((error: unknown) => {
      const accountDeleted = error instanceof Refusal && error.status === 401;
      if (accountDeleted) return null;
      throw error;
    });
}

/** Play's console shows an order's id, where its receipts are known by their purchase token. */
export async function transactionNamed(db: Db, store: ReceiptStore, id: string): Promise<string> {
  const ordered = await db
    .selectFrom('store_transactions')
    .select('transaction_id')
    .where((eb) => eb.and({ store, order_id: id }))
    .executeTakeFirst();
  return ordered?.transaction_id ?? id;
}
