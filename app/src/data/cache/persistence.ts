import AsyncStorage from '@react-native-async-storage/async-storage';
import { attendanceApi, DAY_MS, MINUTE_MS, type Register } from '@studio/core';
import { hashKey, type Query, type QueryKey } from '@tanstack/react-query';
import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import { z } from 'zod';

import { accountKey, keysStartingWith } from '../account-storage';
import { readReply } from '../api/read-reply';
import { keptOffline, loadedLast } from './kept-offline';
import { queryClient } from './query-client';
import { type Entry, forgetRead, readsSaved, saveRead, takeStock } from './saved-reads';

/** Entries not refreshed for this long are removed when the app starts. */
const KEEP_MS = 30 * DAY_MS;
/** Data that was read again and had not changed is saved only this often, for its age. */
const RESAVE_MS = 10 * MINUTE_MS;
/** Few enough that loading them holds up no frame or tap for long. */
const READS_AT_A_TIME = 8;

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

/** One account's cache, from opening until it is closed. */
interface OpenCache {
  prefix: string;
  /** For data that storage holds, the time that it was saved with. */
  savedAt: WeakMap<object, number>;
  stopSaving: () => void;
}

let current: OpenCache | undefined;

/** One entry per read, so that one which cannot be read does not lose the rest. */
async function restore(cache: OpenCache, key: string): Promise<Entry[]> {
  try {
    const text = (await AsyncStorage.getItem(key)) ?? '';
    const { queryKey, updatedAt, ...saved } = savedRead.parse(JSON.parse(text));
    const data = fitted(queryKey, saved.data);
    if (data !== undefined) {
      // Meanwhile the server may have answered, or she may have signed out.
      if (cache === current && queryClient.getQueryData(queryKey) === undefined) {
        cache.savedAt.set(data as object, updatedAt);
        queryClient.setQueryData(queryKey, data, { updatedAt });
        queryClient.getQueryCache().get(hashKey(queryKey))?.invalidate();
      }
      const spareness = sparenessOf(queryKey, data, updatedAt);
      return [{ key, size: key.length + text.length, spareness }];
    }
  } catch {
    // Dropped below, like an entry that holds something else.
  }
  await AsyncStorage.removeItem(key);
  return [];
}

async function restoreAll(cache: OpenCache, keys: string[]): Promise<Entry[]> {
  return (await Promise.all(keys.map((key) => restore(cache, key)))).flat();
}

async function restoreGradually(cache: OpenCache, keys: string[]): Promise<Entry[]> {
  const found: Entry[] = [];
  for (const some of chunk(keys, READS_AT_A_TIME)) {
    await new Promise((resolve) => setTimeout(resolve));
    found.push(...(await restoreAll(cache, some)));
  }
  return found;
}

function save({ prefix, savedAt }: OpenCache, { queryKey, queryHash, state }: Query): void {
  const { data, dataUpdatedAt: updatedAt } = state;
  if (updatedAt - (savedAt.get(data as object) ?? -Infinity) < RESAVE_MS) return;
  savedAt.set(data as object, updatedAt);
  const text = JSON.stringify({ format: FORMAT, queryKey, data, updatedAt });
  saveRead(prefix + queryHash, text, sparenessOf(queryKey, data, updatedAt));
}

export function closeCache(): void {
  current?.stopSaving();
  current = undefined;
  queryClient.clear();
}

/** Also removes the account's saved reads from the phone. */
export async function eraseCache(accountId: string): Promise<void> {
  closeCache();
  await takeStock(() => Promise.resolve([]));
  await AsyncStorage.multiRemove(await keysStartingWith(prefixFor(accountId)));
}

/**
 * Loads what the phone holds for an account, and from then on saves each kept read. Those in
 * `loadedLast` follow just after this resolves.
 */
export async function openCache(accountId: string): Promise<void> {
  closeCache();
  await readsSaved();
  const prefix = prefixFor(accountId);
  const cache: OpenCache = {
    prefix,
    savedAt: new WeakMap(),
    stopSaving: queryClient.getQueryCache().subscribe((event) => {
      const query = event.query as Query;
      if (!replies.has(query.queryKey[0])) return;
      if (event.type === 'removed') forgetRead(prefix + query.queryHash);
      if (event.type === 'updated' && event.action.type === 'success') save(cache, query);
    }),
  };
  current = cache;

  const [last, others] = partition(await keysStartingWith(prefix), (key) =>
    loadedLast.some(({ path }) => key.includes(JSON.stringify(path))),
  );
  const first = restoreAll(cache, others);
  void takeStock(async () => [...(await first), ...(await restoreGradually(cache, last))]);
  await first;
}
