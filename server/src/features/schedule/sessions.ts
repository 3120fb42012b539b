import {
  addMs,
  type Compensation,
  type Instant,
  instantAt,
  MINUTE_MS,
  type Page,
  type Session,
  type SessionChanges,
  type SessionQuery,
} from '@studio/core';
import { groupBy, isMatch, partition, pick, uniq } from 'lodash-es';

import { matching, requireReferences } from '../../db/filters';
import { pageOf } from '../../db/paging';
import { requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { SessionRow } from '../../db/tables/schedule';
import { formatsFor } from '../../formats';
import { conflict } from '../../refusal';
import { decimal } from '../../amounts';
import { getTerm, requireOpen, requireTeachingDay } from './terms';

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
    status: statusOf(session, scope.now),
    moved: session.moved_from !== null,
    ...session,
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

export function sessionsOfClasses(
  scope: Scope,
  classIds: readonly string[],
): Promise<SessionRow[]> {
  if (classIds.length === 0) return Promise.resolve([]);
  return scope.db.selectFrom('sessions').selectAll().where('class_id', 'in', classIds).execute();
}

/** The names of the other running sessions that overlap any of these. */
export async function clashesWith(
  scope: Scope,
  sessions: readonly SessionRow[],
): Promise<string[]> {
  if (sessions.length === 0) return [];
  const sameDays = await scope.db
    .selectFrom('sessions')
    .selectAll()
    .where('date', 'in', uniq(sessions.map(({ date }) => date)))
    .where('cancelled_by', 'is', null)
    .execute();
  const overlap = (a: SessionRow, b: SessionRow): boolean =>
    a.id !== b.id && a.starts_at < endOf(b) && b.starts_at < endOf(a);
  const clashing = sameDays.filter((other) => sessions.some((own) => overlap(own, other)));
  return uniq(clashing.map(({ name }) => name));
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
  scope.roomChanged.add(session.class_id);
}

/** For when words that events borrow have changed: one class's, or else the whole studio's. */
export async function reissueEvents(scope: Scope, class_id?: string): Promise<void> {
  const sessions = scope.db
    .updateTable('sessions')
    .set((eb) => ({ sequence: eb('sequence', '+', 1), updated_at: scope.now }))
    .where('date', '>=', scope.today);
  await (class_id ? sessions.where('class_id', '=', class_id) : sessions).execute();
}

/** The instructor's cancellation replaces one by the term's dates, and nothing replaces hers. */
export async function storeCancellation(
  scope: Scope,
  sessions: readonly SessionRow[],
  cancelled_by: NonNullable<SessionRow['cancelled_by']>,
  compensation: Compensation,
): Promise<void> {
  const [running, cancelled] = partition(sessions, { cancelled_by: null });
  for (const session of cancelled.filter((each) => each.cancelled_by === 'term_dates')) {
    await reviseSession(scope, session, { cancelled_by });
  }
  if (running.length === 0) return;
  const ids = running.map(({ id }) => id);
  await scope.db
    .updateTable('sessions')
    .set({ cancelled_by, compensation, updated_at: scope.now })
    .set((eb) => ({ sequence: eb('sequence', '+', 1) }))
    .where('id', 'in', ids)
    .execute();
  for (const { class_id } of running) scope.roomChanged.add(class_id);
}

export async function deleteSessions(scope: Scope, sessions: readonly SessionRow[]): Promise<void> {
  if (sessions.length === 0) return;
  const ids = sessions.map(({ id }) => id);
  await scope.db.deleteFrom('sessions').where('id', 'in', ids).execute();
  for (const { class_id } of sessions) scope.roomChanged.add(class_id);
}

/** For the writer of seats alone. */
export async function storeSeatCounts(
  scope: Scope,
  counts: readonly Pick<SessionRow, 'id' | 'booked_count' | 'held_count'>[],
): Promise<void> {
  const alike = groupBy(counts, ({ booked_count, held_count }) =>
    [booked_count, held_count].join(),
  );
  for (const group of Object.values(alike)) {
    const ids = group.map(({ id }) => id);
    const changed = await scope.db
      .updateTable('sessions')
      .set(pick(group[0], 'booked_count', 'held_count'))
      .where('id', 'in', ids)
      .returning('class_id')
      .execute();
    for (const { class_id } of changed) scope.roomChanged.add(class_id);
  }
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
    requireTeachingDay(term, date);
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
