import { randomUUID } from 'node:crypto';

import type { NewPayment, Purchase } from '@studio/core';
import { omit } from 'lodash-es';

import { isRepeat, requireRow, rowById } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { PurchaseRow } from '../../db/tables/bookings';
import { invalid } from '../../refusal';
import { decimal, minorUnits } from '../../amounts';
import { dropDebts, getPurchase } from './purchases';

async function debtOn(scope: Scope, refId: string): Promise<PurchaseRow | undefined> {
  if (!(await rowById(scope, 'bookings', refId)))
    await requireRow(scope, 'packs', refId, 'booking or pack');
  return scope.db
    .selectFrom('purchases')
    .selectAll()
    .where('ref_id', '=', refId)
    .where('paid_at', 'is', null)
    .executeTakeFirst();
}

async function updatePurchase(
  scope: Scope,
  id: string,
  changes: Partial<PurchaseRow>,
): Promise<void> {
  await scope.db.updateTable('purchases').set(changes).where('id', '=', id).execute();
}

export async function recordPayment(scope: Scope, payment: NewPayment): Promise<Purchase> {
  const { id, ref_id, method, paid_at = scope.now } = payment;
  const debt = await debtOn(scope, ref_id);
  const amount = minorUnits(scope, 'amount', payment.amount);
  if (id && (await isRepeat(scope, 'purchases', id, { ref_id, amount, method })))
    return getPurchase(scope, id);

  if (amount === 0) throw invalid({ amount: 'Enter an amount above zero.' });
  if (!debt) throw invalid({ amount: 'Nothing is owed on this.' });
  if (amount > debt.amount) {
    throw invalid({ amount: `That is more than the ${decimal(scope, debt.amount)} owed.` });
  }

  const inFull = amount === debt.amount;
  const paid = {
    id: id ?? (inFull ? debt.id : randomUUID()),
    amount,
    method,
    paid_at: paid_at < scope.now ? paid_at : scope.now,
  };
  if (inFull) {
    await updatePurchase(scope, debt.id, paid);
  } else {
    await updatePurchase(scope, debt.id, { amount: debt.amount - amount });
    await scope.db
      .insertInto('purchases')
      .values({ ...omit(debt, 'studio_id'), ...paid })
      .execute();
  }
  return getPurchase(scope, paid.id);
}

/** Makes the amount owed again, and returns the id of its booking or pack. */
export async function reopenPayment(scope: Scope, purchaseId: string): Promise<string> {
  const payment = await requireRow(scope, 'purchases', purchaseId, 'payment');
  if (payment.paid_at !== null) {
    const rest = (await debtOn(scope, payment.ref_id))?.amount ?? 0;
    await dropDebts(scope, [payment.ref_id]);
    await updatePurchase(scope, payment.id, {
      amount: payment.amount + rest,
      method: null,
      paid_at: null,
    });
  }
  return payment.ref_id;
}

export async function waiveDebt(scope: Scope, refId: string): Promise<void> {
  if (await debtOn(scope, refId)) await dropDebts(scope, [refId]);
}
