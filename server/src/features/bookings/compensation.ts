import type { Compensation } from '@studio/core';
import type { SelectQueryBuilder } from 'kysely';
import { uniq } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { Tables } from '../../db/tables';
import type { BookingRow } from '../../db/tables/bookings';
import { repayShares, takeBackShares } from '../money/prices';
import { sessionsOfClasses } from '../schedule/sessions';
import { exchangeMakeUps, giveMakeUps, makeUpsFor, undoMakeUps } from '../seats/make-ups';
import { seatKey, seatsIn } from '../seats/seats';

export interface TermSeat {
  session_id: string;
  client_id: string;
  /** The term place. */
  ref_id: string;
}

function livePlaces(scope: Scope): SelectQueryBuilder<Tables, 'bookings', BookingRow> {
  return scope.db
    .selectFrom('bookings')
    .selectAll()
    .where((eb) => eb.and({ type: 'term', status: 'booked' }));
}

/** The seats, booked or away, that live term places have in these sessions. */
export async function termSeatsIn(
  scope: Scope,
  sessionIds: readonly string[],
): Promise<TermSeat[]> {
  const seats = await seatsIn(scope, sessionIds);
  const bookingIds = uniq(seats.flatMap(({ booking_id }) => booking_id ?? []));
  if (bookingIds.length === 0) return [];
  const places = await livePlaces(scope).where('id', 'in', bookingIds).execute();
  const isPlace = new Set(places.map(({ id }) => id));
  return seats.flatMap(({ session_id, client_id, booking_id: ref_id }) =>
    ref_id !== null && isPlace.has(ref_id) ? { session_id, client_id, ref_id } : [],
  );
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
export async function placesNeverTaught(scope: Scope, classIds: string[]): Promise<BookingRow[]> {
  if (classIds.length === 0) return [];
  const ran = (await sessionsOfClasses(scope, classIds)).filter(
    ({ cancelled_by }) => !cancelled_by,
  );
  const seats = await seatsIn(
    scope,
    ran.map(({ id }) => id),
  );
  const taught = new Set(seats.map(({ booking_id }) => booking_id));
  const places = await livePlaces(scope).where('class_id', 'in', classIds).execute();
  return places.filter(({ id }) => !taught.has(id));
}
