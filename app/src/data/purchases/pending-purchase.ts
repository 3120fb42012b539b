import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS } from '@studio/core';
import noop from 'lodash/noop';
import { create } from 'zustand';

import { accountKey } from '../account-storage';

/** No store says when a pending purchase is turned down, so the phone stops expecting it. */
const LONGEST_WAIT_MS = 3 * DAY_MS;

/** For each account, whether a store is waiting for an approval or a payment. */
export const usePendingPurchase = create<Record<string, boolean>>(() => ({}));

function keyOf(accountId: string): string {
  return accountKey(accountId, 'pending-purchase');
}

export async function setPending(accountId: string, pending: boolean): Promise<void> {
  usePendingPurchase.setState({ [accountId]: pending });
  const key = keyOf(accountId);
  await (
    pending ? AsyncStorage.setItem(key, String(Date.now())) : AsyncStorage.removeItem(key)
  ).catch(noop);
}

export async function loadPending(accountId: string): Promise<void> {
  const since = Number(await AsyncStorage.getItem(keyOf(accountId)));
  usePendingPurchase.setState({ [accountId]: Date.now() - since < LONGEST_WAIT_MS });
}
