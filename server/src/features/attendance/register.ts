import { bookingsByClient, type Register } from '@studio/core';
import { keyBy } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { SessionRow } from '../../db/tables/schedule';
import { bookingView, describedBookings, mayCover } from '../bookings/bookings';
import { alertsOf } from '../forms/alerts';
import { sessionView } from '../schedule/sessions';
import { getTerm } from '../schedule/terms';
import { broughtInTo } from './regulars';

/** Everyone booked, and anyone else marked there, by name. */
export async function registerOf(scope: Scope, session: SessionRow): Promise<Register> {
  const term = await getTerm(scope, session.term_id);
  const bookings = await describedBookings(scope.db).where(mayCover(session)).execute();
  const marks = await scope.db
    .selectFrom('attendance')
    .selectAll()
    .where('session_id', '=', session.id)
    .execute();

  const bookingOf = bookingsByClient(bookings, session);
  const bookingById = keyBy(bookings, 'id');
  for (const { client_id, booking_id, present } of marks) {
    const marked = bookingById[booking_id];
    if (marked && present !== null) bookingOf.set(client_id, marked);
  }

  const clients = await scope.db
    .selectFrom('clients')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('attendance')
        .innerJoin('sessions', 'sessions.id', 'attendance.session_id')
        .select('attendance.id')
        .whereRef('attendance.client_id', '=', 'clients.id')
        .where('present', '=', true)
        .where('sessions.starts_at', '<', session.starts_at)
        .limit(1)
        .as('earlier_visit'),
    )
    .where('id', 'in', [...bookingOf.keys()])
    .orderBy('sort_name')
    .orderBy('id')
    .execute();

  const alerts = await alertsOf(scope, [...bookingOf.keys()]);
  const wasBroughtIn = await broughtInTo(scope, session.class_id);
  const markOf = keyBy(marks, 'client_id');
  const entries = clients.flatMap((client) => {
    const booking = bookingOf.get(client.id);
    const { present = null, marked_at = null, pack_id = null } = markOf[client.id] ?? {};
    if (!booking) return [];
    const isRegular =
      booking.type === 'term' && client.source !== 'self' && wasBroughtIn(booking.created_at);
    return {
      client,
      booking: bookingView(scope, booking),
      present,
      marked_at,
      pack_id,
      first_visit: client.earlier_visit === null && !isRegular,
      alerts: alerts[client.id] ?? [],
    };
  });
  return { session: sessionView(scope, session), term_status: term.status, entries };
}
