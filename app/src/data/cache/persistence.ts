import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS } from '@studio/core';
import type { Query } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { z } from 'zod';

import { accountKey, keysStartingWith } from '../account-storage';
import { keptOffline } from './kept-offline';
import { queryClient } from './query-client';

/** Entries not refreshed for this long are removed when the app starts. */
const KEEP_MS = 30 * DAY_MS;

/** Raise this when a kept reply's shape changes, so that old entries are dropped. */
const FORMAT = 1;

const savedRead = z.object({
  format: z.literal(FORMAT),
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number().refine((at) => Date.now() - at < KEEP_MS),
});

const keptPaths = new Set<unknown>(keptOffline.map((endpoint) => endpoint.path));

for (const path of keptPaths) queryClient.setQueryDefaults([path], { gcTime: Infinity });

let stopSaving: () => void = noop;

/** One entry per read: Android cannot read back a value near 2 MB, and that must not lose the rest. */
async function restore(storageKey: string): Promise<void> {
  try {
    const saved: unknown = JSON.parse((await AsyncStorage.getItem(storageKey)) ?? '');
    const { queryKey, data, updatedAt } = savedRead.parse(saved);
    queryClient.setQueryData(queryKey, data, { updatedAt });
  } catch {
    await AsyncStorage.removeItem(storageKey);
  }
}

export function closeCache(): void {
  stopSaving();
  queryClient.clear();
}

/** Loads what the phone holds for an account, and from then on saves each kept read. */
export async function openCache(accountId: string): Promise<void> {
  closeCache();
  const prefix = accountKey(accountId, 'reads/');
  await Promise.all((await keysStartingWith(prefix)).map(restore));
  await queryClient.invalidateQueries({ refetchType: 'none' });

  stopSaving = queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { queryKey, queryHash, state } = event.query as Query;
    if (!keptPaths.has(queryKey[0])) return;
    const saved = { format: FORMAT, queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
    // This is a copy of the server's data, so the app carries on if storage is full.
    AsyncStorage.setItem(prefix + queryHash, JSON.stringify(saved)).catch(noop);
  });
}
