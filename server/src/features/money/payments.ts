import type { Instant, NewPayment, NewRefund, PaymentBatch, Purchase } from '@studio/core';
import { sumBy, uniq } from 'lodash-es';

import { decimal, minorUnits } from '../../amounts';
import { newId } from '../../db/ids';
import { isRepeat, requireRow, rowById } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { Row } from '../../db/tables';
import type { Entry, Transfer } from '../../db/tables/money';
import { conflict, invalid, notFound } from '../../refusal';
import { entriesAround, entriesOf, itemsFrom, type NewEntry, record, requireItem } from './account';
import { balancesOf } from './balances';
import { getTransfers } from './purchases';
import { priceBefore } from './refund-price';
import { owedOn, paidOn, totalOf, workOut } from './work-out';

function dated(scope: Scope, paidAt: Instant = scope.now): Instant {
  return paidAt < scope.now ? paidAt : scope.now;
}

function positiveAmount(scope: Scope, { amount: typed }: NewPayment | NewRefund): number {
  const amount = minorUnits(scope, 'amount', typed);
  if (amount === 0) throw invalid({ amount: 'Enter an amount above zero.' });
  return amount;
}

async function getTransfer(scope: Scope, id: string): Promise<Purchase> {
  const [transfer] = await getTransfers(scope, [id]);
  if (!transfer) throw conflict('id_in_use', 'That was recorded before, and has been undone.');
  return transfer;
}

/** A payment or refund that brings its own id may have been stored already. */
async function isStored(
  scope: Scope,
  id: string | undefined,
  details: Partial<Row<'account_entries'>>,
): Promise<boolean> {
  if (await isRepeat(scope, 'account_entries', id, details)) return true;
  if (id === undefined || !(await rowById(scope, 'purchases', id))) return false;
  throw conflict('id_in_use', "That is a purchase's id. Give a new one.");
}

interface Target {
  client_id: string;
  ref_id: string | null;
  owed: number;
  /** The account, if finding the target read it. */
  past?: Entry[];
}

async function targetOf(scope: Scope, { ref_id, client_id }: NewPayment): Promise<Target> {
  if (client_id) await requireRow(scope, 'clients', client_id, 'client');
  if (ref_id) {
    const past = await entriesAround(scope, [ref_id]);
    const item = requireItem(itemsFrom(past), ref_id);
    if (client_id && client_id !== item.sale.client_id) {
      throw invalid({ ref_id: "That booking or pack is another client's." });
    }
    return { client_id: item.sale.client_id, ref_id, owed: owedOn(item), past };
  }
  if (!client_id) throw invalid({ ref_id: 'Name a booking or pack, or a client.' });
  const owed = (await balancesOf(scope, [client_id])).get(client_id)?.owed ?? 0;
  return { client_id, ref_id: null, owed };
}

export async function recordPayment(scope: Scope, payment: NewPayment): Promise<Purchase> {
  const { id = newId(), method, keep_excess } = payment;
  const { client_id, ref_id, owed, past } = await targetOf(scope, payment);
  const amount = positiveAmount(scope, payment);
  const entry = { kind: 'payment', id, client_id, amount, method } as const;
  // Kept money is the same money wherever it ended up.
  const identity = keep_excess ? entry : { ...entry, ref_id };
  if (await isStored(scope, payment.id, identity)) return getTransfer(scope, id);

  if (amount > owed && !keep_excess) {
    const tooMuch = `That is more than the ${decimal(scope, owed)} owed.`;
    throw invalid({ amount: owed === 0 ? 'Nothing is owed on this.' : tooMuch });
  }
  await record(scope, [{ ...entry, ref_id, paid_at: dated(scope, payment.paid_at) }], past);
  return getTransfer(scope, id);
}

export async function recordPayments(scope: Scope, batch: PaymentBatch): Promise<Purchase[]> {
  const past = await entriesAround(scope, batch.ref_ids);
  const items = itemsFrom(past);
  const taken = { method: batch.method, paid_at: dated(scope, batch.paid_at) };
  const payments = uniq(batch.ref_ids).flatMap((ref_id) => {
    const item = requireItem(items, ref_id);
    const { client_id } = item.sale;
    const amount = owedOn(item);
    const id = newId();
    return amount > 0
      ? ({ kind: 'payment', id, client_id, ref_id, amount, ...taken } as const)
      : [];
  });
  await record(scope, payments, past);
  return getTransfers(
    scope,
    payments.map(({ id }) => id),
  );
}

export async function recordRefund(scope: Scope, refund: NewRefund): Promise<Purchase> {
  const { id = newId(), client_id, ref_id = null, method } = refund;
  await requireRow(scope, 'clients', client_id, 'client');
  const past = await entriesOf(scope, [client_id]);
  const account = workOut(past);
  const item = ref_id === null ? undefined : requireItem(account.items, ref_id);
  const amount = positiveAmount(scope, refund);
  const entry = { kind: 'refund', id, client_id, ref_id, amount, method } as const;
  if (await isStored(scope, refund.id, entry)) return getTransfer(scope, id);

  const entries: NewEntry[] = [{ ...entry, paid_at: dated(scope, refund.paid_at) }];
  let available = totalOf(account.onAccount);
  if (refund.price != null) {
    if (!item) throw invalid({ ref_id: 'Name the booking or pack that takes the new price.' });
    const price = minorUnits(scope, 'price', refund.price);
    available += Math.max(0, paidOn(item) - price);
    entries.unshift({ kind: 'priced', client_id, ref_id: item.sale.ref_id, amount: price });
  }
  if (amount > available) {
    const tooMuch = `That is more than the ${decimal(scope, available)} on account.`;
    throw invalid({ amount: available === 0 ? 'There is no money on account.' : tooMuch });
  }
  await record(scope, entries, past);
  return getTransfer(scope, id);
}

function standingTotal(entries: readonly Entry[], kind: Transfer['kind']): number {
  const undone = new Set(entries.flatMap((entry) => (entry.kind === 'undo' ? entry.undoes : [])));
  return sumBy(entries, (entry) =>
    entry.kind === kind && !undone.has(entry.id) ? entry.amount : 0,
  );
}

/** Takes the id of a payment, refund or waiver, or of any purchase that is part of one. */
export async function undoEntry(scope: Scope, id: string): Promise<void> {
  const part = await rowById(scope, 'purchases', id);
  if (part?.state === 'owed') return;
  const undone = await requireRow(scope, 'account_entries', part?.entry_id ?? id, 'payment');
  const { kind, client_id, ref_id } = undone;
  if (kind !== 'payment' && kind !== 'refund' && kind !== 'waived') throw notFound('payment');
  const entries = await entriesOf(scope, [client_id]);
  if (entries.some((entry) => entry.kind === 'undo' && entry.undoes === undone.id)) return;

  const left = standingTotal(entries, 'payment') - (undone.amount ?? 0);
  if (kind === 'payment' && left < standingTotal(entries, 'refund')) {
    throw conflict('refunded', 'Some of that money has been refunded. Undo the refund first.');
  }
  const entry = entries.find((each) => each.id === undone.id);
  const amount = entry && priceBefore(entries, entry);
  const step: NewEntry[] = [{ kind: 'undo', client_id, ref_id, undoes: undone.id }];
  if (ref_id && amount !== undefined) step.unshift({ kind: 'priced', client_id, ref_id, amount });
  await record(scope, step, entries);
}

export async function waiveDebt(scope: Scope, refId: string): Promise<void> {
  const past = await entriesAround(scope, [refId]);
  const item = requireItem(itemsFrom(past), refId);
  const [{ client_id }, amount] = [item.sale, owedOn(item)];
  if (amount > 0) await record(scope, [{ kind: 'waived', client_id, ref_id: refId, amount }], past);
}
