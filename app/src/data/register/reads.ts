import {
  accountApi,
  addDays,
  attendanceApi,
  clientApi,
  type Day,
  type Endpoint,
  MINUTE_MS,
  packApi,
  type Register,
  registerApi,
  type Session,
  sessionApi,
} from '@studio/core';
import type { QueryFilters, QueryKey } from '@tanstack/react-query';
import uniq from 'lodash/uniq';

import { ApiError, call, callAll } from '../api';
import { allOf, queryClient, type Read, useRead, useReadAll } from '../cache';
import { keptOffline } from '../cache/kept-offline';
import { keyFor } from '../cache/query-client';
import { useCached } from '../cache/reads';
import { currentQueue, useQueue } from '../queue/account-queue';
import type { QueueItem } from '../queue/items';
import { currentAccountId } from '../sign-in';

export const KEPT_DAYS_BACK = 7;
export const KEPT_DAYS_AHEAD = 14;
const KEEP_FRESH_MS = 5 * MINUTE_MS;
/** A slower answer says too little about when the server read its clock. */
const PROMPT_ANSWER_MS = 3000;

export function registerKey(sessionId: string): QueryKey {
  return keyFor(attendanceApi.register, 'one', { id: sessionId });
}

/** Stores registers as of when they were asked for, so a slow answer never replaces a later one. */
async function keep(fetchRegisters: () => Promise<Register[]>): Promise<void> {
  const accountId = currentAccountId();
  const updatedAt = Date.now();
  const registers = await fetchRegisters();
  if (accountId !== currentAccountId()) return;
  for (const register of registers) {
    const key = registerKey(register.session.id);
    const heldAt = queryClient.getQueryState(key)?.dataUpdatedAt ?? 0;
    const isOvertaken = heldAt > updatedAt && heldAt <= Date.now();
    if (!isOvertaken) queryClient.setQueryData(key, register, { updatedAt });
  }
}

async function learnServerTime(): Promise<null> {
  const askedAt = Date.now();
  const { now } = await call(registerApi.clock, {});
  if (Date.now() - askedAt < PROMPT_ANSWER_MS) currentQueue().noteServerTime(now);
  return null;
}

/** Keeps the registers around today on the phone, opened or not. */
export function useKeptRegisters(today: Day): void {
  const query = { from: addDays(today, -KEPT_DAYS_BACK), to: addDays(today, KEPT_DAYS_AHEAD) };
  const keepAll = (): Promise<null> =>
    keep(() => callAll(registerApi.list, { query })).then(() => null);
  useCached(keyFor(registerApi.list, 'all', { query }), keepAll, { pollMs: KEEP_FRESH_MS });
  useCached(keyFor(registerApi.clock, 'one', {}), learnServerTime, { pollMs: KEEP_FRESH_MS });
}

/** The server's register at this moment, whatever the phone holds. */
export function readRegisterNow(sessionId: string): Promise<Register> {
  return call(attendanceApi.register, { id: sessionId });
}

/** A session that has been deleted has nothing left to read. */
async function fetchRegister(id: string): Promise<Register[]> {
  try {
    return [await readRegisterNow(id)];
  } catch (error) {
    if (error instanceof ApiError && error.code === 'not_found') return [];
    throw error;
  }
}

function readsOf(endpoints: readonly Endpoint[], among = true): QueryFilters {
  const paths = new Set<unknown>(endpoints.map(({ path }) => path));
  return { predicate: ({ queryKey }) => paths.has(queryKey[0]) === among };
}

const CHANGED_BY_MARKS = [packApi.list, registerApi.unmarked];
const CHANGED_BY_THE_REST = [clientApi.list, sessionApi.list, registerApi.list];
const UNTOUCHED_BY_MARKS = [
  ...keptOffline,
  registerApi.list,
  registerApi.clock,
  accountApi.getStudio,
];

/** Reads again all that the queue is laid over. Resolves true if all of it now includes `sent`. */
export async function readBack(sent: readonly QueueItem[]): Promise<boolean> {
  const onlyMarks = sent.every((item) => item.kind === 'mark' && item.walk_in === undefined);
  const lists = [...CHANGED_BY_MARKS, ...(onlyMarks ? [] : CHANGED_BY_THE_REST)];
  const laidOver = [...lists, attendanceApi.register];
  const sessionIds = uniq(sent.map(({ session }) => session.id));

  // An answer already on its way may be older than the items.
  await queryClient.cancelQueries(readsOf(laidOver));
  void queryClient.invalidateQueries(readsOf(onlyMarks ? UNTOUCHED_BY_MARKS : laidOver, false));
  const fetched = await Promise.allSettled([
    queryClient.invalidateQueries(readsOf(lists)),
    ...sessionIds.map((id) => keep(() => fetchRegister(id))),
  ]);
  // Any other register on screen whose read was cancelled above.
  void queryClient.refetchQueries({
    ...readsOf([attendanceApi.register]),
    type: 'active',
    stale: true,
  });

  const shown = queryClient.getQueryCache().findAll({ ...readsOf(lists), type: 'active' });
  return (
    fetched.every(({ status }) => status === 'fulfilled') &&
    shown.every(({ state }) => !state.isInvalidated)
  );
}

/** The server's copy, for its loading state and age. `useRegisterStore` gives what to show. */
export function useRegisterRead(sessionId: string): Read<unknown> {
  const register = useRead(attendanceApi.register, { id: sessionId });
  const enabled = register.data?.entries.some(({ booking }) => booking.type === 'pack') ?? false;
  const packs = useReadAll(packApi.list, { query: {} }, { enabled });
  // Until the packs are here, every pack would look empty.
  return enabled ? allOf({ register, packs }) : register;
}

/** Recent sessions that had bookings and have no marks, here or on the server. Latest first. */
export function useUnmarkedSessions(): Session[] {
  const { data } = useRead(registerApi.unmarked, {}, { pollMs: KEEP_FRESH_MS });
  const marked = useQueue(({ items }) =>
    uniq(
      items.flatMap((item) =>
        item.kind === 'mark' && item.present !== null ? item.session.id : [],
      ),
    ),
  );
  return data?.items.filter(({ id }) => !marked.includes(id)) ?? [];
}
