import AsyncStorage from '@react-native-async-storage/async-storage';
import { receipt } from '@studio/core';
import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import noop from 'lodash/noop';
import omit from 'lodash/omit';
import { z } from 'zod';
import { create } from 'zustand';

import { keysStartingWith } from '../account-storage';

const savedReceipt = z.object({
  accountId: z.string(),
  id: z.string(),
  receipt,
  /** Why the server would not credit it. Only Restore sends it again. */
  refusal: z.string().optional(),
});
export type SavedReceipt = z.output<typeof savedReceipt>;

/** Outside the account's own keys, which signing out removes: these were paid for. */
const PREFIX = 'receipts/';

function keyOf({ accountId, id }: SavedReceipt): string {
  return `${PREFIX}${accountId}/${id}`;
}

/** Receipts that the server has not credited yet, of every account on this phone. */
export const useSavedReceipts = create<Record<string, SavedReceipt>>(() => ({}));

export function receiptsOf(accountId: string, all = useSavedReceipts.getState()): SavedReceipt[] {
  return Object.values(all).filter((saved) => saved.accountId === accountId);
}

export async function loadReceipts(): Promise<void> {
  for (const [key, text] of await AsyncStorage.multiGet(await keysStartingWith(PREFIX))) {
    const saved = attempt(() => savedReceipt.parse(JSON.parse(text ?? '')));
    if (!isError(saved)) useSavedReceipts.setState({ [key]: saved });
  }
}

/** Full storage must not stop a paid receipt being sent; the store keeps it unfinished meanwhile. */
export async function saveReceipt(saved: SavedReceipt): Promise<void> {
  await AsyncStorage.setItem(keyOf(saved), JSON.stringify(saved)).catch(noop);
  useSavedReceipts.setState({ [keyOf(saved)]: saved });
}

/** A copy left in storage is harmless: the server credits a transaction once. */
export async function dropReceipt(saved: SavedReceipt): Promise<void> {
  await AsyncStorage.removeItem(keyOf(saved)).catch(noop);
  useSavedReceipts.setState((all) => omit(all, [keyOf(saved)]), true);
}
