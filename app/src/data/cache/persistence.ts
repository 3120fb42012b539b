import AsyncStorage from '@react-native-async-storage/async-storage';
import { attendanceApi, DAY_MS, MINUTE_MS, type Register } from '@studio/core';
import type { Query, QueryKey } from '@tanstack/react-query';
import noop from 'lodash/noop';
import { z } from 'zod';

import { accountKey, keysStartingWith } from '../account-storage';
import { readReply } from '../api/read-reply';
import { keptOffline } from './kept-offline';
import { queryClient } from './query-client';
import { type Entry, forgetRead, readsSaved, saveRead, takeStock } from './saved-reads';

/** Entries not refreshed for this long are removed when the app starts. */
const KEEP_MS = 30 * DAY_MS;
/** Data that was read again and had not changed is saved only this often, for its age. */
const RESAVE_MS = 10 * MINUTE_MS;

/** Raise this only when a kept field changes its meaning. An added field reads as blank. */
const FORMAT = 1;

const savedRead = z.object({
  format: z.literal(FORMAT),
  queryKey: z.array(z.unknown()),
  data: z.unknown(),
  updatedAt: z.number().refine((at) => Date.now() - at < KEEP_MS),
});

const replies = new Map<unknown, z.ZodType>(keptOffline.map(({ path, reply }) => [path, reply]));

for (const path of replies.keys()) queryClient.setQueryDefaults([path], { gcTime: Infinity });

function prefixFor(accountId: string): string {
  return accountKey(accountId, 'reads/');
}

/** Saved data as today's contract has it, or undefined if it is no such thing. */
function fitted([path, extent]: QueryKey, data: unknown): unknown {
  const reply = replies.get(path);
  if (reply === undefined) return undefined;
  if (extent === 'one') return readReply(reply, data);
  if (extent === 'all')
    return (readReply(reply, { items: data }) as { items?: unknown } | undefined)?.items;
  return readReply(z.object({ pages: z.array(reply), pageParams: z.array(z.unknown()) }), data);
}

/** In days. A register is as spare as it is far from now, and a past one more so. */
function sparenessOf([path, , sent]: QueryKey, data: unknown, updatedAt: number): number {
  if (path === attendanceApi.register.path) {
    const ahead = (Date.parse((data as Register).session.starts_at) - Date.now()) / DAY_MS;
    return Math.max(ahead, -2 * ahead);
  }
  // The lists that every register needs are read unfiltered, and go last.
  const isFiltered = /_id"|"from"/.test(JSON.stringify(sent));
  return isFiltered ? 7 + (Date.now() - updatedAt) / DAY_MS : 1;
}

/** One entry per read, so that one which cannot be read does not lose the rest. */
async function restore(key: string): Promise<Entry[]> {
  try {
    const text = (await AsyncStorage.getItem(key)) ?? '';
    const { queryKey, updatedAt, ...saved } = savedRead.parse(JSON.parse(text));
    const data = fitted(queryKey, saved.data);
    if (data !== undefined) {
      queryClient.setQueryData(queryKey, data, { updatedAt });
      const spareness = sparenessOf(queryKey, data, updatedAt);
      return [{ key, size: key.length + text.length, spareness }];
    }
  } catch {
    // Dropped below, like an entry that holds something else.
  }
  await AsyncStorage.removeItem(key);
  return [];
}

let stopSaving: () => void = noop;

export function closeCache(): void {
  stopSaving();
  queryClient.clear();
}

/** Also removes the account's saved reads from the phone. */
export async function eraseCache(accountId: string): Promise<void> {
  closeCache();
  await takeStock([]);
  await AsyncStorage.multiRemove(await keysStartingWith(prefixFor(accountId)));
}

/** Loads what the phone holds for an account, and from then on saves each kept read. */
export async function openCache(accountId: string): Promise<void> {
  closeCache();
  await readsSaved();
  const prefix = prefixFor(accountId);
  const found = await Promise.all((await keysStartingWith(prefix)).map(restore));
  await takeStock(found.flat());
  await queryClient.invalidateQueries({ refetchType: 'none' });

  const lastSaved = new WeakMap<Query, Query['state']>();
  stopSaving = queryClient.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    const { queryKey, queryHash, state } = query;
    if (!replies.has(queryKey[0])) return;
    if (event.type === 'removed') forgetRead(prefix + queryHash);
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    const { data, dataUpdatedAt: updatedAt } = state;
    const last = lastSaved.get(query);
    if (last && last.data === data && updatedAt - last.dataUpdatedAt < RESAVE_MS) return;
    lastSaved.set(query, state);
    const text = JSON.stringify({ format: FORMAT, queryKey, data, updatedAt });
    saveRead(prefix + queryHash, text, sparenessOf(queryKey, data, updatedAt));
  });
}
