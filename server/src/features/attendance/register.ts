import type { Register, RegisterEntry } from '@studio/core';
import { groupBy, keyBy, partition } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { ClientRow } from '../../db/tables/clients';
import type { SessionRow } from '../../db/tables/schedule';
import { getBookings } from '../bookings/bookings';
import { alertsOf } from '../forms/alerts';
import { sessionView } from '../schedule/sessions';
import { getTerm } from '../schedule/terms';
import { earnedIn, makeUpsOf } from '../seats/make-ups';
import { seatsIn } from '../seats/seats';
import { broughtInTo } from './regulars';

/** By name. `earlier_visit` is null for one who came to nothing before the session. */
function clientsAt(
  scope: Scope,
  session: SessionRow,
  clientIds: readonly string[],
): Promise<(ClientRow & { earlier_visit: string | null })[]> {
  return scope.db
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
}

/** Everyone booked, and anyone else marked there, by name. Those who are away are listed apart. */
export async function registerOf(scope: Scope, session: SessionRow): Promise<Register> {
  const [term, seats, marks] = await Promise.all([
    getTerm(scope, session.term_id),
    seatsIn(scope, [session.id]),
    scope.db.selectFrom('attendance').selectAll().where('session_id', '=', session.id).execute(),
  ]);

  const bookingIdOf = new Map<string, string>();
  for (const { client_id, booking_id } of [...seats, ...marks.filter((m) => m.present !== null)]) {
    if (booking_id !== null) bookingIdOf.set(client_id, booking_id);
  }
  const clientIds = [...bookingIdOf.keys()];
  const [clients, bookings, everyMakeUp, alerts] = await Promise.all([
    clientsAt(scope, session, clientIds),
    getBookings(scope, [...bookingIdOf.values()]),
    makeUpsOf(scope, clientIds),
    alertsOf(scope, clientIds),
  ]);
  const anyoneNew = clients.some(({ earlier_visit }) => earlier_visit === null);
  const wasBroughtIn = anyoneNew ? await broughtInTo(scope, session) : () => false;

  const bookingOf = keyBy(bookings, 'client_id');
  const makeUps = groupBy(everyMakeUp, 'client_id');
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
