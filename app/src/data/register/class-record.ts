import {
  addDays,
  type Attendance,
  attendanceApi,
  bookingApi,
  type Seat,
  type Session,
} from '@studio/core';
import isMatch from 'lodash/isMatch';

import { allOf, queryClient, type Read, useReadAll } from '../cache';
import { useOnline } from '../connection';
import { useQueue } from '../queue/account-queue';
import { isRefused, type QueueItem } from '../queue/items';
import { useClassSeats } from '../seats';
import { useSessionsBetween, useSessionsOf } from '../sessions';
import { useToday } from '../sign-in';
import { KEPT_DAYS_AHEAD, KEPT_DAYS_BACK, registerKey } from './reads';
import { placesNow } from './view';

/** Who is in a class or term, from the server's lists, the kept registers and the queue. */

type Within = { class_id: string } | { term_id: string };
type InSession = Pick<Seat, 'session_id' | 'client_id'>;

export interface ClassRecord {
  sessions: Session[];
  seats: (InSession & Pick<Seat, 'state'>)[];
  marks: (InSession & Pick<Attendance, 'present'>)[];
}

function keptAt({ id }: Session): number {
  return queryClient.getQueryState(registerKey(id))?.dataUpdatedAt ?? 0;
}

/** The sessions of a class or term whose registers are on the phone. */
function useKeptSessions(within: Within | undefined): Session[] {
  const today = useToday();
  const nearby = useSessionsBetween(
    addDays(today, -KEPT_DAYS_BACK),
    addDays(today, KEPT_DAYS_AHEAD),
  );
  if (within === undefined) return [];
  return nearby.data?.filter((session) => isMatch(session, within) && keptAt(session) > 0) ?? [];
}

function touches(item: QueueItem, { id }: Session): boolean {
  return item.session.id === id || (item.kind === 'away' && item.instead?.session.id === id);
}

function useCannotLoad(read: Read<unknown>): boolean {
  const online = useOnline();
  return read.data === undefined && (!online || read.error !== null);
}

/** Takes these sessions' seats and marks from their registers, with the queue laid over them. */
function withRegistersOf(sessions: readonly Session[], record: ClassRecord): ClassRecord {
  const replaced = new Set(sessions.map(({ id }) => id));
  const stands = ({ session_id }: InSession): boolean => !replaced.has(session_id);
  const listed = sessions.flatMap(({ id: session_id }) =>
    [...(placesNow(session_id) ?? [])].map(([client_id, { away, present }]) => {
      const state: Seat['state'] = away ? 'away' : 'booked';
      return { session_id, client_id, state, present };
    }),
  );
  return {
    sessions: record.sessions,
    seats: [...record.seats.filter(stands), ...listed],
    marks: [...record.marks.filter(stands), ...listed.filter(({ present }) => present !== null)],
  };
}

/** With no signal, a class that was never opened has only its kept weeks, and is `partial`. */
export function useClassRecord(classId: string): Read<ClassRecord & { partial: boolean }> {
  const query = { class_id: classId };
  const read = allOf({
    sessions: useSessionsOf(query),
    seats: useClassSeats(classId),
    marks: useReadAll(attendanceApi.list, { query }),
  });
  const kept = useKeptSessions(query);
  const items = useQueue((queue) => queue.items);
  const partial = useCannotLoad(read) && kept.length > 0;

  const record = partial ? { sessions: kept, seats: [], marks: [] } : read.data;
  if (record === undefined) return { ...read, data: undefined };
  const fresher = record.sessions.filter((session) => {
    const isTouched = keptAt(session) > 0 && items.some((item) => touches(item, session));
    return partial || isTouched || keptAt(session) > read.dataUpdatedAt;
  });
  return { ...read, data: { ...withRegistersOf(fresher, record), partial } };
}

/** The clients booked in a class or term. With no signal, at least those on its kept registers. */
export function useBookedClientIds(within: Within | undefined): Read<Set<string>> {
  const read = useReadAll(
    bookingApi.list,
    { query: { ...within, status: 'booked' } },
    { enabled: within !== undefined },
  );
  const kept = useKeptSessions(within);
  const items = useQueue((queue) => queue.items).filter((item) => !isRefused(item));
  const partial = useCannotLoad(read) && kept.length > 0;
  if (read.data === undefined && !partial) return { ...read, data: undefined };

  const removed = new Set(
    items.flatMap((item) => (item.kind === 'removal' ? item.booking_id : [])),
  );
  const booked = read.data?.filter(({ id }) => !removed.has(id)) ?? [];
  const listed = kept
    .filter((session) => partial || items.some((item) => touches(item, session)))
    .flatMap(({ id }) => [...(placesNow(id)?.keys() ?? [])]);
  return { ...read, data: new Set([...booked.map(({ client_id }) => client_id), ...listed]) };
}
