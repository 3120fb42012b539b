import { fullName, type LeftOut, spacesLeft } from '@studio/core';
import { partition } from 'lodash-es';

import { insertRows, requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { BookingRow } from '../../db/tables/bookings';
import type { SessionRow } from '../../db/tables/schedule';
import { restorePrices, voidPrices } from '../money/prices';
import { findSession } from '../schedule/sessions';
import { makeUpsOf, returnMakeUps, spendMakeUp } from '../seats/make-ups';
import { seatOf } from '../seats/seats';
import { packProblem } from './book';
import { clearMarks, withdraw } from './cancel';
import { settleBookings } from './settle';

const idsOf = (bookings: readonly BookingRow[]): string[] => bookings.map(({ id }) => id);

/** Of bookings cancelled earlier, those that still cost their client a price or a make-up. */
async function stillCosting(scope: Scope, bookings: BookingRow[]): Promise<BookingRow[]> {
  if (bookings.length === 0) return [];
  const ids = idsOf(bookings);
  const priced = await scope.db
    .selectFrom('item_totals')
    .select('ref_id')
    .where('ref_id', 'in', ids)
    .where('price', '>', 0)
    .execute();
  const spent = await scope.db
    .selectFrom('make_ups')
    .select('booking_id as ref_id')
    .where('booking_id', 'in', ids)
    .execute();
  const costing = new Set([...priced, ...spent].map(({ ref_id }) => ref_id));
  return bookings.filter(({ id }) => costing.has(id));
}

/** Ends the single bookings of cancelled sessions at no cost, and notes them for a restore. */
export async function loseBookings(scope: Scope, sessionIds: readonly string[]): Promise<void> {
  const bookings = await scope.db
    .selectFrom('bookings')
    .selectAll()
    .where('session_id', 'in', sessionIds)
    .$narrowType<{ session_id: string }>()
    .execute();
  const [live, ended] = partition(bookings, ({ status }) => status === 'booked');
  const givenUp = idsOf(await stillCosting(scope, ended));
  await voidPrices(scope, givenUp);
  await returnMakeUps(scope, givenUp);
  await clearMarks(scope, 'session_id', sessionIds);
  await withdraw(scope, live, { lostSession: true });
  await insertRows(
    scope,
    'lost_bookings',
    bookings
      .filter(({ id, status }) => status === 'booked' || givenUp.includes(id))
      .map(({ id, session_id, status }) => ({ session_id, booking_id: id, status })),
  );
  await settleBookings(scope, live);
}

async function respend(scope: Scope, booking: BookingRow, session: SessionRow): Promise<boolean> {
  const makeUp = (await makeUpsOf(scope, [booking.client_id])).find(
    ({ id, booking_id, expires_on }) =>
      id === booking.make_up_id && booking_id === null && session.date <= expires_on,
  );
  if (makeUp) await spendMakeUp(scope, makeUp.id, booking.id);
  return makeUp !== undefined;
}

/** Brings a lost booking back, or says why it stays out. */
async function revive(
  scope: Scope,
  session: SessionRow,
  booking: BookingRow,
  override: boolean,
): Promise<LeftOut['reason'] | null> {
  const { id, client_id, type, make_up_id } = booking;
  if (!booking.lost_session) return 'moved';
  if ((await seatOf(scope, session.id, client_id))?.booking_id) return 'already_booked';
  if (type === 'pack' && (await packProblem(scope, session, booking))) return 'no_pack';
  if (!override && spacesLeft(session, 'instructor') === 0) return 'full';
  if (make_up_id !== null && !(await respend(scope, booking, session))) return 'no_make_up';
  await scope.db
    .updateTable('bookings')
    .set({ status: 'booked', cancelled_at: null, lost_session: false })
    .where('id', '=', id)
    .execute();
  await restorePrices(scope, [id]);
  await settleBookings(scope, [booking]);
  return null;
}

export async function forgetLostBookings(scope: Scope, sessionIds: string[]): Promise<void> {
  if (sessionIds.length === 0) return;
  await scope.db.deleteFrom('lost_bookings').where('session_id', 'in', sessionIds).execute();
}

/** For sessions that run again: undoes `loseBookings`, oldest booking first. */
export async function reviveBookings(
  scope: Scope,
  sessionIds: string[],
  { override_capacity = false } = {},
): Promise<LeftOut[]> {
  if (sessionIds.length === 0) return [];
  const lost = await scope.db
    .selectFrom('lost_bookings as lost')
    .innerJoin('bookings', 'bookings.id', 'lost.booking_id')
    .selectAll('bookings')
    .select(['lost.session_id as lost_from', 'lost.status as was'])
    .where('lost.session_id', 'in', sessionIds)
    .orderBy('created_at')
    .orderBy('id')
    .execute();
  await forgetLostBookings(scope, sessionIds);

  const leftOut: LeftOut[] = [];
  for (const booking of lost) {
    const session = await findSession(scope, booking.lost_from);
    if (booking.was === 'cancelled') {
      await restorePrices(scope, [booking.id]);
      await respend(scope, booking, session);
      continue;
    }
    const client = await requireRow(scope, 'clients', booking.client_id, 'client');
    const reason = client.deleted_at
      ? 'client_deleted'
      : await revive(scope, session, booking, override_capacity);
    if (reason === null) continue;
    leftOut.push({ booking_id: booking.id, client_id: client.id, name: fullName(client), reason });
  }
  return leftOut;
}
