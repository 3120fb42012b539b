import type { Day, Session, SessionChanges } from '@studio/core';

import { hasRows } from '../db/rows';
import type { Scope } from '../db/store';
import type { SessionRow } from '../db/tables/schedule';
import { clearMarks, withdraw } from '../features/bookings/cancel';
import { recountClass, settleBookings } from '../features/bookings/settle';
import {
  findSession,
  getSession,
  moveSession,
  reviseSession,
  sessionsWhere,
} from '../features/schedule/sessions';

function hasMarks(scope: Scope, session: SessionRow): Promise<boolean> {
  return hasRows(
    scope.db
      .selectFrom('attendance')
      .where('session_id', '=', session.id)
      .where('present', 'is not', null),
  );
}

async function cancelSessions(
  scope: Scope,
  sessions: SessionRow[],
  by: NonNullable<SessionRow['cancelled_by']>,
): Promise<void> {
  if (sessions.length === 0) return;
  const ids = sessions.map(({ id }) => id);
  for (const session of sessions) await reviseSession(scope, session, { cancelled_by: by });
  await clearMarks(scope, 'session_id', ids);
  const bookings = await scope.db
    .selectFrom('bookings')
    .selectAll()
    .where('session_id', 'in', ids)
    .where('status', '=', 'booked')
    .execute();
  await withdraw(scope, bookings, { lostSession: true });
  await settleBookings(scope, bookings);
}

export async function cancelSession(scope: Scope, id: string): Promise<Session> {
  await cancelSessions(scope, [await findSession(scope, id)], 'instructor');
  return getSession(scope, id);
}

/** A class that was taught before the snow came keeps its register. */
export async function cancelDay(scope: Scope, date: Day): Promise<Session[]> {
  const untaught: SessionRow[] = [];
  for (const session of await sessionsWhere(scope, { date })) {
    const taught = session.starts_at <= scope.now && (await hasMarks(scope, session));
    if (session.cancelled_by === null && !taught) untaught.push(session);
  }
  await cancelSessions(scope, untaught, 'instructor');
  return Promise.all(untaught.map(({ id }) => getSession(scope, id)));
}

/** For good: a later change of the term's dates brings none of them back. */
export async function cancelSessionsToCome(
  scope: Scope,
  of: { term_id: string } | { class_id: string },
): Promise<void> {
  const sessions = await sessionsWhere(scope, of);
  await cancelSessions(
    scope,
    sessions.filter(({ starts_at }) => starts_at > scope.now),
    'instructor',
  );
}

/** Sessions that no longer belong are deleted, or cancelled if anything hangs on them. */
export async function removeStrays(scope: Scope, strays: SessionRow[]): Promise<void> {
  const kept: SessionRow[] = [];
  for (const session of strays) {
    const inUse =
      session.moved_from !== null ||
      (await hasRows(scope.db.selectFrom('bookings').where('session_id', '=', session.id))) ||
      (await hasMarks(scope, session));
    if (inUse) kept.push(session);
    else await scope.db.deleteFrom('sessions').where('id', '=', session.id).execute();
  }
  await cancelSessions(scope, kept, 'term_dates');
}

export async function editSession(
  scope: Scope,
  id: string,
  changes: SessionChanges,
): Promise<Session> {
  const session = await findSession(scope, id);
  await moveSession(scope, session, changes);
  await recountClass(scope, session.class_id);
  return getSession(scope, id);
}
