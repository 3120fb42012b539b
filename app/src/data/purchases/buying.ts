import { creditApi } from '@studio/core';
import i18next from 'i18next';
import noop from 'lodash/noop';

import { toast } from '../../components/common';
import { billingFor } from '../../services/billing';
import { formatCredits } from '../../utils/credits';
import { ApiError, call } from '../api';
import { refreshReads } from '../cache';
import { currentAccountId } from '../sign-in';
import {
  dropReceipt,
  loadReceipts,
  receiptsOf,
  type SavedReceipt,
  saveReceipt,
} from './saved-receipts';

/** `waiting` is saved on the phone and will be sent again. */
type Delivery = 'added' | 'waiting' | 'refused';

/** Any other failure says nothing about the receipt itself. */
const VERDICT_STATUSES = [409, 422];

async function send(saved: SavedReceipt): Promise<Delivery> {
  // Another account's token would put the credits in the wrong studio.
  if (currentAccountId() !== saved.accountId) return 'waiting';
  try {
    const { credit_balance } = await call(creditApi.redeem, { body: saved.receipt });
    // If the store misses this it offers the purchase again, which credits nothing more.
    await billingFor(saved.accountId).finish(saved.id).catch(noop);
    await dropReceipt(saved);
    toast({
      message: i18next.t('credits.store.added', { credits: formatCredits(credit_balance) }),
    });
    await refreshReads();
    return 'added';
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (!VERDICT_STATUSES.includes(error.status)) return 'waiting';
    await saveReceipt({ ...saved, refusal: Object.values(error.fields)[0] ?? error.message });
    return 'refused';
  }
}

const sending = new Map<string, Promise<Delivery>>();

/** Asking again for a receipt that is on its way shares that attempt. */
function deliver(saved: SavedReceipt): Promise<Delivery> {
  const attempt = sending.get(saved.id) ?? send(saved).finally(() => sending.delete(saved.id));
  sending.set(saved.id, attempt);
  return attempt;
}

/** Takes the payment, saves the receipt, and only then sends it. */
export async function buyPack(
  accountId: string,
  packId: string,
): Promise<Delivery | 'cancelled' | 'failed'> {
  const purchase = await billingFor(accountId)
    .purchase(packId)
    .catch(() => 'failed' as const);
  if (purchase === null) return 'cancelled';
  if (purchase === 'failed') return purchase;
  const saved = { ...purchase, accountId };
  await saveReceipt(saved);
  return deliver(saved);
}

export async function sendWaitingReceipts(accountId: string): Promise<void> {
  await Promise.all(
    receiptsOf(accountId)
      .filter(({ refusal }) => refusal === undefined)
      .map(deliver),
  );
}

/** Sends every receipt that the phone or the store still holds, and says how many there were. */
export async function restorePurchases(accountId: string): Promise<number> {
  await loadReceipts();
  for (const purchase of await billingFor(accountId).restore()) {
    await saveReceipt({ ...purchase, accountId });
  }
  return (await Promise.all(receiptsOf(accountId).map(deliver))).length;
}
