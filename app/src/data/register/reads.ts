import {
  addDays,
  attendanceApi,
  type Day,
  MINUTE_MS,
  packApi,
  registerApi,
  type Session,
} from '@studio/core';
import uniq from 'lodash/uniq';
import { useEffect } from 'react';

import { call, callAll } from '../api';
import { allOf, queryClient, type Read, useRead, useReadAll } from '../cache';
import { keptOffline } from '../cache/kept-offline';
import { keyFor } from '../cache/query-client';
import { useCached } from '../cache/reads';
import { catchUp } from '../live/follow';
import { isOwed } from '../live/refresh';
import { currentQueue, useQueue } from '../queue/account-queue';
import type { QueueItem } from '../queue/items';
import { keep, keepRegister, registerKey } from './keep';

export { registerKey };

export const KEPT_DAYS_BACK = 7;
export const KEPT_DAYS_AHEAD = 14;
const KEEP_FRESH_MS = 5 * MINUTE_MS;
/** A slower answer says too little about when the server read its clock. */
const PROMPT_ANSWER_MS = 3000;

async function learnServerTime(): Promise<null> {
  const askedAt = Date.now();
  const { now } = await call(registerApi.clock, {});
  if (Date.now() - askedAt < PROMPT_ANSWER_MS) currentQueue().noteServerTime(now);
  return null;
}

/** Keeps the registers around today on the phone, opened or not. */
export function useKeptRegisters(today: Day, sessions: readonly Session[] = []): void {
  const query = { from: addDays(today, -KEPT_DAYS_BACK), to: addDays(today, KEPT_DAYS_AHEAD) };
  const keepAll = (): Promise<null> =>
    keep(() => callAll(registerApi.list, { query })).then(() => null);
  const { data, refetch } = useCached(keyFor(registerApi.list, 'all', { query }), keepAll);
  const sessionIds = sessions.map(({ id }) => id).join();
  useEffect(() => {
    // A session has been added, or has moved into these days.
    const isMissing = (id: string): boolean =>
      id !== '' && !queryClient.getQueryData(registerKey(id));
    if (data === null && sessionIds.split(',').some(isMissing)) void refetch();
  }, [data, refetch, sessionIds]);
  useEffect(() => {
    const outdated = { queryKey: [registerApi.list.path], type: 'active', stale: true } as const;
    const timer = setInterval(() => void queryClient.refetchQueries(outdated), KEEP_FRESH_MS);
    return () => clearInterval(timer);
  }, []);
  useCached(keyFor(registerApi.clock, 'one', {}), learnServerTime, { pollMs: KEEP_FRESH_MS });
}

/** Reads again all that the queue is laid over. Resolves true if all of it now includes `sent`. */
export async function readBack(sent: readonly QueueItem[]): Promise<boolean> {
  await catchUp();
  const isCurrent = (id: string): boolean =>
    queryClient.getQueryState(registerKey(id))?.isInvalidated === false;
  const behind = uniq(sent.map(({ session }) => session.id)).filter((id) => !isCurrent(id));
  const fetched = await Promise.allSettled(behind.map(keepRegister));

  const laidOver = new Set<unknown>([...keptOffline, registerApi.list].map(({ path }) => path));
  const failed = queryClient.getQueryCache().findAll({
    type: 'active',
    predicate: (query) => laidOver.has(query.queryKey[0]) && isOwed(query),
  });
  return failed.length === 0 && fetched.every(({ status }) => status === 'fulfilled');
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
