import {
  type CancellationTarget,
  type Compensation,
  type Day,
  isTeachingDay,
  type RestoredSession,
  type Restoration,
  type Session,
  type SessionChanges,
} from '@studio/core';
import { uniq } from 'lodash-es';

import type { Scope } from '../db/store';
import type { SessionRow } from '../db/tables/schedule';
import { withdraw } from '../features/bookings/cancel';
import { compensate, placesNeverTaught, undoCompensation } from '../features/bookings/compensation';
import { loseBookings, reviveBookings } from '../features/bookings/lost';
import { settleBookings } from '../features/bookings/settle';
import { classesOfTerm, findClass, storeClass } from '../features/schedule/classes';
import {
  findSession,
  getSession,
  moveSession,
  sessionLabel,
  sessionsWhere,
  sessionView,
  storeCancellation,
} from '../features/schedule/sessions';
import { getTerm } from '../features/schedule/terms';
import { reinstate } from '../features/schedule/timetable';
import { marked } from '../features/seats/marks';
import { reseat } from '../features/seats/seating';
import { conflict } from '../refusal';

const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);

/** Returns the ids of those that were running, whose term clients are yet to be compensated. */
export async function cancelSessions(
  scope: Scope,
  sessions: SessionRow[],
  by: NonNullable<SessionRow['cancelled_by']>,
  compensation: Compensation = 'none',
): Promise<string[]> {
  await storeCancellation(scope, sessions, by, compensation);
  const running = sessions.filter(({ cancelled_by }) => cancelled_by === null);
  if (running.length === 0) return [];
  await loseBookings(scope, idsOf(running));
  // A seat that had outlived its booking goes with its mark.
  const classIds = uniq(running.map(({ class_id }) => class_id));
  await reseat(scope, { classIds, sessionIds: idsOf(running) });
  return idsOf(running);
}

/** On a snow day, a class that was taught before the snow came keeps its register. */
export async function sessionsToCancel(
  scope: Scope,
  target: CancellationTarget,
): Promise<SessionRow[]> {
  if ('session_id' in target) return [await findSession(scope, target.session_id)];
  const sessions = await sessionsWhere(scope, target);
  if (!('date' in target)) return sessions.filter(({ starts_at }) => starts_at > scope.now);
  const begun = sessions.filter(({ starts_at }) => starts_at <= scope.now);
  const taught = await marked(scope, 'session_id', idsOf(begun));
  return sessions.filter(({ id, cancelled_by }) => cancelled_by === null && !taught.has(id));
}

async function callOff(
  scope: Scope,
  target: { session_id: string } | { date: Day },
  compensation: Compensation,
): Promise<string[]> {
  const sessions = await sessionsToCancel(scope, target);
  const cancelled = await cancelSessions(scope, sessions, 'instructor', compensation);
  await compensate(scope, cancelled, compensation);
  return cancelled;
}

export async function cancelSession(
  scope: Scope,
  session_id: string,
  compensation: Compensation = 'none',
): Promise<Session> {
  await callOff(scope, { session_id }, compensation);
  return getSession(scope, session_id);
}

export async function cancelDay(
  scope: Scope,
  date: Day,
  compensation: Compensation = 'none',
): Promise<Session[]> {
  const cancelled = await callOff(scope, { date }, compensation);
  return (await sessionsWhere(scope, { date }))
    .filter(({ id }) => cancelled.includes(id))
    .map((session) => sessionView(scope, session));
}

/** For good. A term place that is left with no session that ran ends, at no price. */
export async function cancelSessionsToCome(
  scope: Scope,
  of: { term_id: string } | { class_id: string },
  compensation: Compensation,
): Promise<void> {
  const sessions = await sessionsToCancel(scope, of);
  const cancelled = await cancelSessions(scope, sessions, 'instructor', compensation);
  const classIds = 'class_id' in of ? [of.class_id] : idsOf(await classesOfTerm(scope, of.term_id));
  const untaught = await placesNeverTaught(scope, classIds);
  await withdraw(scope, untaught, { lostSession: true });
  await settleBookings(scope, untaught);
  await compensate(scope, cancelled, compensation);
}

export async function restoreSession(
  scope: Scope,
  id: string,
  options: Restoration,
): Promise<RestoredSession> {
  const session = await findSession(scope, id);
  if (session.cancelled_by === null) return { ...sessionView(scope, session), left_out: [] };
  const template = await findClass(scope, session.class_id);
  const term = await getTerm(scope, session.term_id);
  if (term.closed_by === 'instructor') throw conflict('term_closed', `${term.name} has closed.`);
  if (template.ended) throw conflict('class_ended', `${template.name} has ended.`);
  if (!isTeachingDay(term, session.date)) {
    throw conflict(
      'day_off',
      `${sessionLabel(scope, session)} is not on a teaching day of ${term.name}. Change the term's dates or days off first.`,
    );
  }
  await reinstate(scope, template, session);
  await undoCompensation(scope, [id]);
  const left_out = await reviveBookings(scope, [id], options);
  return { ...(await getSession(scope, id)), left_out };
}

/** A one-off class and its session keep the same day and time. */
export async function editSession(
  scope: Scope,
  id: string,
  changes: SessionChanges,
): Promise<Session> {
  const session = await findSession(scope, id);
  await moveSession(scope, session, changes);
  await reseat(scope, { classIds: [session.class_id], sessionIds: [id] });
  const moved = await getSession(scope, id);
  if ((await findClass(scope, moved.class_id)).date !== null) {
    await storeClass(scope, moved.class_id, { date: moved.date, start_time: moved.start_time });
  }
  return moved;
}
