import { addDays, type Day, type Session, sessionApi } from '@studio/core';
import { useCallback } from 'react';

import { callAll } from './api';
import { keyFor } from './cache/query-client';
import { type Read, useCached, useEntity, useReadAll } from './cache/reads';
import { writeHook } from './cache/use-write';
import { useQueue } from './queue/account-queue';
import { layOverSessions, placesTakenBy } from './queue/overlay-seats';
import { useToday } from './sign-in/clock';

const NEARBY_DAYS_BACK = 14;
const NEARBY_DAYS_AHEAD = 21;
/** Fetched on top of those, so that they stay covered through a fortnight with no connection. */
const SPARE_DAYS = 14;

/**
 * The sessions from one day to another, by time. Days near today share one read whose key holds no
 * date, so that tomorrow's Today screen finds its sessions with no connection.
 */
export function useSessionsBetween(from: Day, to: Day): Read<Session[]> {
  const today = useToday();
  const nearby = { from: addDays(today, -NEARBY_DAYS_BACK), to: addDays(today, NEARBY_DAYS_AHEAD) };
  const isNearby = from >= nearby.from && to <= nearby.to;
  const query = isNearby ? { ...nearby, to: addDays(nearby.to, SPARE_DAYS) } : { from, to };
  const queued = useQueue(({ items }) => items.filter((item) => placesTakenBy(item).length > 0));
  const select = useCallback(
    (sessions: Session[]) =>
      layOverSessions(
        sessions.filter(({ date }) => date >= from && date <= to),
        queued,
      ),
    [from, to, queued],
  );
  return useCached(
    keyFor(sessionApi.list, 'all', isNearby ? 'nearby' : { query }),
    () => callAll(sessionApi.list, { query }),
    { select },
  );
}

export function useSessionsOf(query: { term_id: string } | { class_id: string }): Read<Session[]> {
  return useReadAll(sessionApi.list, { query });
}

export function useSession(sessionId: string | undefined): Read<Session> {
  return useEntity(sessionApi, sessionId);
}

export const useGenerateSessions = writeHook(sessionApi.generate);
export const useUpdateSession = writeHook(sessionApi.update);
export const useCancelSession = writeHook(sessionApi.cancel);
export const useCancelDay = writeHook(sessionApi.cancelDay);
export const useRestoreSession = writeHook(sessionApi.restore);
