import {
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
import type { QueryFilters } from '@tanstack/react-query';
import uniq from 'lodash/uniq';

import { call, callAll } from '../api';
import { queryClient, type Read, useRead } from '../cache';
import { keyFor } from '../cache/query-client';
import { useCached } from '../cache/reads';
import { currentQueue, useQueue } from '../queue/account-queue';
import type { QueueItem } from '../queue/items';
import { currentAccountId } from '../session';

export const KEPT_DAYS_BACK = 7;
export const KEPT_DAYS_AHEAD = 14;
const KEEP_FRESH_MS = 5 * MINUTE_MS;
/** A slower answer says too little about when the server read its clock. */
const PROMPT_ANSWER_MS = 3000;

/** Stores registers as of when they were asked for, so a slow answer never replaces a later one. */
async function keep(fetchRegisters: () => Promise<Register[]>): Promise<void> {
  const accountId = currentAccountId();
  const updatedAt = Date.now();
  const registers = await fetchRegisters();
  if (accountId !== currentAccountId()) return;
  for (const register of registers) {
    const key = keyFor(attendanceApi.register, 'one', { id: register.session.id });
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

function readsOf(endpoints: readonly Endpoint[], among = true): QueryFilters {
  const paths = new Set<unknown>(endpoints.map(({ path }) => path));
  return { predicate: ({ queryKey }) => paths.has(queryKey[0]) === among };
}

const CHANGED_BY_MARKS = [packApi.list, registerApi.unmarked];
const CHANGED_BY_THE_REST = [clientApi.list, sessionApi.list, registerApi.list];

/** Reads again all that the queue is laid over. Resolves true if all of it now includes `sent`. */
export async function readBack(sent: readonly QueueItem[]): Promise<boolean> {
  const onlyMarks = sent.every((item) => item.kind === 'mark' && item.walk_in === undefined);
  const changed = [...CHANGED_BY_MARKS, ...(onlyMarks ? [] : CHANGED_BY_THE_REST)];
  const sessionIds = uniq(sent.map(({ session }) => session.id));

  // An answer already on its way may be older than the items.
  await queryClient.cancelQueries(readsOf([...changed, attendanceApi.register]));
  const laidOver = [...CHANGED_BY_MARKS, ...CHANGED_BY_THE_REST, attendanceApi.register];
  void queryClient.invalidateQueries(readsOf(laidOver, false));
  const fetched = await Promise.allSettled([
    queryClient.invalidateQueries(readsOf(changed)),
    ...sessionIds.map((id) => keep(async () => [await call(attendanceApi.register, { id })])),
  ]);
  void queryClient.refetchQueries({
    ...readsOf([attendanceApi.register]),
    type: 'active',
    stale: true,
  });

  const lists = queryClient.getQueryCache().findAll({ ...readsOf(changed), type: 'active' });
  return (
    fetched.every(({ status }) => status === 'fulfilled') &&
    lists.every(({ state }) => !state.isInvalidated)
  );
}

/** The server's copy, for its loading state and age. `useRegisterStore` gives what to show. */
export function useRegisterRead(sessionId: string): Read<Register> {
  return useRead(attendanceApi.register, { id: sessionId });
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
