import type { ComingSeat, Seat } from '@studio/core';
import type { SelectQueryBuilder } from 'kysely';

import { requireReferences } from '../../db/filters';
import type { Scope } from '../../db/store';
import type { Tables } from '../../db/tables';
import { sessionView } from '../schedule/sessions';
import { SEAT_COLUMNS } from './seats';

export function sessionIdsOf(
  scope: Scope,
  classId: string,
): SelectQueryBuilder<Tables, 'sessions', { id: string }> {
  return scope.db.selectFrom('sessions').select('id').where('class_id', '=', classId);
}

export async function seatsOfClass(scope: Scope, class_id: string): Promise<Seat[]> {
  await requireReferences(scope, { class_id });
  return scope.db
    .selectFrom('seats')
    .select(SEAT_COLUMNS)
    .where('session_id', 'in', sessionIdsOf(scope, class_id))
    .execute();
}

/** Booked and away, from today on and by time. Cancelled sessions are among them. */
export async function comingSeats(scope: Scope, client_id: string): Promise<ComingSeat[]> {
  await requireReferences(scope, { client_id });
  const rows = await scope.db
    .selectFrom('seats')
    .innerJoin('sessions', 'sessions.id', 'seats.session_id')
    .innerJoin('bookings', 'bookings.id', 'seats.booking_id')
    .selectAll('sessions')
    .select(['seats.state', 'seats.booking_id', 'bookings.type'])
    .where('bookings.client_id', '=', client_id)
    .where('sessions.date', '>=', scope.today)
    .orderBy('sessions.starts_at')
    .execute();
  return rows.map(({ state, booking_id, type, ...session }) => ({
    session_id: session.id,
    client_id,
    state,
    booking_id,
    type,
    session: sessionView(scope, session),
  }));
}

/** Those of these sessions that hold more than the seats which term places have by their dates. */
export async function sessionsInUse(scope: Scope, ids: readonly string[]): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  const { db } = scope;
  const unusualSeats = db
    .selectFrom('seats')
    .innerJoin('sessions', 'sessions.id', 'seats.session_id')
    .innerJoin('bookings', 'bookings.id', 'seats.booking_id')
    .select('seats.session_id')
    .where('seats.session_id', 'in', ids)
    .where((eb) => eb('state', '=', 'away').or('starts_on', '>', eb.ref('sessions.date')));
  const used = [
    ...(await unusualSeats.execute()),
    ...(await db
      .selectFrom('make_ups')
      .select('session_id')
      .where('session_id', 'in', ids)
      .execute()),
    ...(await db
      .selectFrom('bookings')
      .select('session_id')
      .where('session_id', 'in', ids)
      .execute()),
  ];
  return new Set(used.flatMap(({ session_id }) => session_id ?? []));
}
