import type { Compensation } from '@studio/core';

import type { Scope } from '../../db/store';
import type { BookingRow } from '../../db/tables/bookings';
import { repayShares, takeBackShares } from '../money/prices';
import { exchangeMakeUps, giveMakeUps, makeUpsFor, undoMakeUps } from '../seats/make-ups';
import { seatKey } from '../seats/seats';

export interface TermSeat {
  session_id: string;
  client_id: string;
  /** The term place. */
  ref_id: string;
}

/** The seats, booked or away, that live term places have in these sessions. */
export function termSeatsIn(scope: Scope, sessionIds: readonly string[]): Promise<TermSeat[]> {
  if (sessionIds.length === 0) return Promise.resolve([]);
  return scope.db
    .selectFrom('seats')
    .innerJoin('bookings', 'bookings.id', 'seats.booking_id')
    .select(['seats.session_id', 'seats.client_id', 'bookings.id as ref_id'])
    .where('seats.session_id', 'in', sessionIds)
    .where((eb) => eb.and({ type: 'term', status: 'booked' }))
    .execute();
}

/** Nobody is compensated twice: money comes in place of an unspent make-up, or not at all. */
export async function compensate(
  scope: Scope,
  sessionIds: readonly string[],
  compensation: Compensation,
): Promise<void> {
  if (compensation === 'none') return;
  const seats = await termSeatsIn(scope, sessionIds);
  if (compensation === 'make_up') return giveMakeUps(scope, seats, 'cancelled');

  const makeUps = await makeUpsFor(scope, seats);
  const spent = new Set(makeUps.filter(({ booking_id }) => booking_id !== null).map(seatKey));
  const exchanged = makeUps.filter((makeUp) => !spent.has(seatKey(makeUp))).map(({ id }) => id);
  await exchangeMakeUps(scope, exchanged);
  await repayShares(
    scope,
    seats.filter((seat) => !spent.has(seatKey(seat))),
  );
}

export async function undoCompensation(scope: Scope, sessionIds: readonly string[]): Promise<void> {
  await undoMakeUps(scope, sessionIds);
  await takeBackShares(scope, await termSeatsIn(scope, sessionIds));
}

/** The live term places in these classes that have had no session which ran. */
export function placesNeverTaught(scope: Scope, classIds: string[]): Promise<BookingRow[]> {
  if (classIds.length === 0) return Promise.resolve([]);
  const taught = scope.db
    .selectFrom('sessions')
    .innerJoin('seats', 'seats.session_id', 'sessions.id')
    .select('seats.booking_id')
    .where('sessions.class_id', 'in', classIds)
    .where('cancelled_by', 'is', null)
    .where('seats.booking_id', 'is not', null);
  return scope.db
    .selectFrom('bookings')
    .selectAll()
    .where('class_id', 'in', classIds)
    .where((eb) => eb.and({ type: 'term', status: 'booked' }))
    .where('id', 'not in', taught.$narrowType<{ booking_id: string }>())
    .execute();
}
