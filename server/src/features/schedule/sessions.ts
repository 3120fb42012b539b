import {
  addMs,
  type Instant,
  instantAt,
  isTeachingDay,
  MINUTE_MS,
  type Page,
  type Session,
  type SessionChanges,
  type SessionQuery,
} from '@studio/core';
import { isMatch, pick } from 'lodash-es';

import { matching, requireReferences } from '../../db/filters';
import { pageOf } from '../../db/paging';
import { requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { SessionRow } from '../../db/tables/schedule';
import { formatsFor } from '../../formats';
import { conflict, invalid } from '../../refusal';
import { decimal } from '../../amounts';
import { getTerm, requireOpen } from './terms';

const SHOWN_IN_CALENDARS = [
  'starts_at',
  'duration_min',
  'name',
  'location',
  'cancelled_by',
] as const;

export function endOf(session: Pick<SessionRow, 'starts_at' | 'duration_min'>): Instant {
  return addMs(session.starts_at, session.duration_min * MINUTE_MS);
}

export function statusOf(session: SessionRow, now: Instant): Session['status'] {
  if (session.cancelled_by !== null) return 'cancelled';
  return session.starts_at <= now && endOf(session) <= now ? 'done' : 'scheduled';
}

export function isYetToStart(session: SessionRow, now: Instant): boolean {
  return session.cancelled_by === null && session.starts_at > now;
}

export function sessionView(scope: Scope, session: SessionRow): Session {
  return {
    ...session,
    status: statusOf(session, scope.now),
    moved: session.moved_from !== null,
    drop_in_price: decimal(scope, session.drop_in_price),
  };
}

export function findSession(scope: Scope, id: string): Promise<SessionRow> {
  return requireRow(scope, 'sessions', id, 'session');
}

export async function getSession(scope: Scope, id: string): Promise<Session> {
  return sessionView(scope, await findSession(scope, id));
}

/** `Pilates on Wed 10 Feb`, for a message that an instructor reads. */
export function sessionLabel(scope: Scope, { name, date }: SessionRow): string {
  return `${name} on ${formatsFor(scope.studio).day(date)}`;
}

export function requireRunning(scope: Scope, session: SessionRow): void {
  if (session.cancelled_by !== null) {
    throw conflict('session_cancelled', `${sessionLabel(scope, session)} was cancelled.`);
  }
}

/** By time. */
export async function sessionsWhere(
  scope: Scope,
  filter: Partial<Pick<SessionRow, 'term_id' | 'class_id' | 'date'>>,
): Promise<SessionRow[]> {
  const sessions = await matching(scope.db.selectFrom('sessions').selectAll(), filter).execute();
  return sessions.sort((a, b) => Date.parse(a.starts_at) - Date.parse(b.starts_at));
}

export async function listSessions(scope: Scope, query: SessionQuery): Promise<Page<Session>> {
  await requireReferences(scope, query);
  const { from, to, term_id, class_id } = query;
  let sessions = matching(scope.db.selectFrom('sessions').selectAll(), { term_id, class_id });
  if (from) sessions = sessions.where('date', '>=', from);
  if (to) sessions = sessions.where('date', '<=', to);
  return pageOf(sessions, query, { by: ['date', 'start_time', 'id'] }, (row) =>
    sessionView(scope, row),
  );
}

/** Writes only what differs, and raises the sequence that calendars go by. */
export async function reviseSession(
  scope: Scope,
  session: SessionRow,
  changes: Partial<SessionRow>,
): Promise<void> {
  if (isMatch(session, changes)) return;
  const revision = isMatch(session, pick(changes, SHOWN_IN_CALENDARS))
    ? {}
    : { sequence: session.sequence + 1, updated_at: scope.now };
  await scope.db
    .updateTable('sessions')
    .set({ ...changes, ...revision })
    .where('id', '=', session.id)
    .execute();
}

export async function moveSession(
  scope: Scope,
  session: SessionRow,
  changes: SessionChanges,
): Promise<void> {
  requireRunning(scope, session);
  const {
    date = session.date,
    start_time = session.start_time,
    location = session.location,
  } = changes;
  const revised: Partial<SessionRow> = {
    location,
    relocated: session.relocated || location !== session.location,
  };
  if (date !== session.date || start_time !== session.start_time) {
    const term = await getTerm(scope, session.term_id);
    requireOpen(term);
    if (!isTeachingDay(term, date)) {
      throw invalid({ date: `Choose a day inside ${term.name} that is not an exclusion date.` });
    }
    const starts_at = instantAt(date, start_time, scope.studio.timezone);
    const original = session.moved_from ?? session.starts_at;
    Object.assign(revised, {
      date,
      start_time,
      starts_at,
      moved_from: starts_at === original ? null : original,
    });
  }
  await reviseSession(scope, session, revised);
}

/** Keeps the wall-clock time of sessions yet to start. */
export async function moveToZone(scope: Scope, zone: string): Promise<void> {
  const sessions = await scope.db
    .selectFrom('sessions')
    .selectAll()
    .where('starts_at', '>', scope.now)
    .execute();
  for (const session of sessions) {
    await reviseSession(scope, session, {
      starts_at: instantAt(session.date, session.start_time, zone),
    });
  }
}
