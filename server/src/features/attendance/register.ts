import type { Register, RegisterEntry } from '@studio/core';
import { groupBy, keyBy, partition } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { SessionRow } from '../../db/tables/schedule';
import { getBookings } from '../bookings/bookings';
import { alertsOf } from '../forms/alerts';
import { sessionView } from '../schedule/sessions';
import { getTerm } from '../schedule/terms';
import { earnedIn, makeUpsOf } from '../seats/make-ups';
import { seatsIn } from '../seats/seats';
import { broughtInTo } from './regulars';

/** Everyone booked, and anyone else marked there, by name. Those who are away are listed apart. */
export async function registerOf(scope: Scope, session: SessionRow): Promise<Register> {
  const term = await getTerm(scope, session.term_id);
  const seats = await seatsIn(scope, [session.id]);
  const marks = await scope.db
    .selectFrom('attendance')
    .selectAll()
    .where('session_id', '=', session.id)
    .execute();

  const bookingIdOf = new Map<string, string>();
  for (const { client_id, booking_id } of [...seats, ...marks.filter((m) => m.present !== null)]) {
    if (booking_id !== null) bookingIdOf.set(client_id, booking_id);
  }
  const clientIds = [...bookingIdOf.keys()];
  const bookingOf = keyBy(await getBookings(scope, [...bookingIdOf.values()]), 'client_id');
  const makeUps = groupBy(await makeUpsOf(scope, clientIds), 'client_id');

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
    .where('id', 'in', clientIds)
    .orderBy('sort_name')
    .orderBy('id')
    .execute();

  const alerts = await alertsOf(scope, clientIds);
  const wasBroughtIn = await broughtInTo(scope, session);
  const markOf = keyBy(marks, 'client_id');
  const listed = clients.flatMap((client): RegisterEntry | [] => {
    const booking = bookingOf[client.id];
    if (!booking) return [];
    const { present = null, marked_at = null, pack_id = null } = markOf[client.id] ?? {};
    const isRegular =
      booking.type === 'term' && client.source !== 'self' && wasBroughtIn(booking.created_at);
    const own = makeUps[client.id] ?? [];
    return {
      client,
      booking,
      present,
      marked_at,
      pack_id,
      first_visit: client.earlier_visit === null && !isRegular,
      alerts: alerts[client.id] ?? [],
      make_up: own.find(({ session_id }) => session_id === session.id) ?? null,
      make_ups_earned: earnedIn(own, term.id),
    };
  });
  const seatOf = keyBy(seats, 'client_id');
  const [away, entries] = partition(listed, ({ client }) => seatOf[client.id]?.state === 'away');
  return { session: sessionView(scope, session), term_status: term.status, entries, away };
}
