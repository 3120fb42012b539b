import { groupBy, sortBy } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { BookingRow } from '../../db/tables/bookings';
import { carryMarks } from '../seats/merge';
import { bookedBy } from '../seats/seats';
import { withdraw } from './cancel';
import { returnPackSession } from './packs';

/** Two records of one person hold the same place. */
export interface Double {
  stays: BookingRow;
  goes: BookingRow;
}

function doubleAmong(ranked: readonly BookingRow[]): Double[] {
  const [stays, ...others] = ranked;
  if (!stays) return [];
  return others
    .filter((goes) => goes.client_id !== stays.client_id)
    .map((goes) => ({ stays, goes }));
}

/**
 * Of two term places, the one that starts first stays. In one session a term place stays before a
 * single booking, then the one they came on, then one that needs no pack session.
 */
export async function findDoubles(scope: Scope, clientIds: string[]): Promise<Double[]> {
  const live = await scope.db
    .selectFrom('bookings')
    .selectAll()
    .where('client_id', 'in', clientIds)
    .where('status', '=', 'booked')
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  const places = sortBy(
    live.filter(({ type }) => type === 'term'),
    ({ starts_on }) => starts_on ?? '',
  );
  const ofTerms = Object.values(groupBy(places, 'class_id')).flatMap(doubleAmong);
  const standsFor = (booking: BookingRow): BookingRow =>
    ofTerms.find(({ goes }) => goes === booking)?.stays ?? booking;

  const seats = await scope.db
    .selectFrom('seats')
    .leftJoin('attendance', (join) =>
      join
        .onRef('attendance.session_id', '=', 'seats.session_id')
        .onRef('attendance.client_id', '=', 'seats.client_id'),
    )
    .select(['seats.session_id', 'seats.client_id', 'seats.booking_id', 'present'])
    .where(bookedBy(clientIds))
    .execute();
  const claims = sortBy(
    live.flatMap((booking) =>
      seats
        .filter(({ booking_id, client_id, session_id }) =>
          booking.type === 'term'
            ? booking_id === booking.id
            : client_id === booking.client_id && session_id === booking.session_id,
        )
        .map((seat) => ({ ...seat, booking })),
    ),
    [
      ({ booking }) => booking.type !== 'term',
      ({ present }) => present !== true,
      ({ booking }) => booking.type === 'pack',
    ],
  );
  const ofSessions = Object.values(groupBy(claims, 'session_id'))
    .flatMap((both) => doubleAmong(both.map(({ booking }) => booking)))
    .filter(({ goes }) => goes.type !== 'term')
    .map(({ stays, goes }) => ({ stays: standsFor(stays), goes }));
  return [...ofTerms, ...ofSessions];
}

export async function moveBookings(scope: Scope, fromId: string, toId: string): Promise<void> {
  for (const table of ['bookings', 'packs'] as const) {
    await scope.db
      .updateTable(table)
      .set({ client_id: toId })
      .where('client_id', '=', fromId)
      .execute();
  }
}

/** Cancels each at no price, once the booking that stays has its seats and marks. */
export async function cancelDoubles(
  scope: Scope,
  clientId: string,
  doubles: readonly Double[],
): Promise<void> {
  for (const { stays, goes } of doubles) {
    const freed = await carryMarks(scope, clientId, goes, stays);
    for (const packId of freed) await returnPackSession(scope, packId);
  }
  await withdraw(
    scope,
    doubles.map(({ goes }) => goes),
    { keep: 0 },
  );
}
