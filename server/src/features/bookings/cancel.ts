import type { Booking } from '@studio/core';
import { difference } from 'lodash-es';

import { rowById } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { BookingRow } from '../../db/tables/bookings';
import { reopenPayment } from '../money/payments';
import { dropDebts } from '../money/purchases';
import { findBooking, getBooking } from './bookings';
import { returnPackSession } from './packs';
import { settleBookings } from './settle';

/** Clears the marks on these bookings or sessions, and returns the pack sessions they took. */
export async function clearMarks(
  scope: Scope,
  of: 'booking_id' | 'session_id',
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  const marks = await scope.db
    .selectFrom('attendance')
    .select('pack_id')
    .where(of, 'in', ids)
    .execute();
  for (const { pack_id } of marks) if (pack_id !== null) await returnPackSession(scope, pack_id);
  await scope.db
    .updateTable('attendance')
    .set({ present: null, pack_id: null })
    .where(of, 'in', ids)
    .execute();
}

async function dropUnattendedDebts(scope: Scope, bookingIds: readonly string[]): Promise<void> {
  const attended = await scope.db
    .selectFrom('attendance')
    .select('booking_id')
    .where('booking_id', 'in', bookingIds)
    .where('present', '=', true)
    .execute();
  await dropDebts(
    scope,
    difference(
      bookingIds,
      attended.map(({ booking_id }) => booking_id),
    ),
  );
}

/** Cancels live bookings. The caller settles them, once, with whatever else it changed. */
export async function withdraw(
  scope: Scope,
  bookings: readonly BookingRow[],
  { lostSession = false, keepMarks = false } = {},
): Promise<void> {
  if (bookings.length === 0) return;
  const ids = bookings.map(({ id }) => id);
  const onPacks = bookings.filter(({ type }) => type === 'pack').map(({ id }) => id);
  if (!keepMarks) await clearMarks(scope, 'booking_id', onPacks);
  await dropUnattendedDebts(scope, ids);
  await scope.db
    .updateTable('bookings')
    .set({ status: 'cancelled', cancelled_at: scope.now, lost_session: lostSession })
    .where('id', 'in', ids)
    .execute();
}

export async function cancelBooking(scope: Scope, id: string): Promise<Booking> {
  const booking = await findBooking(scope, id);
  if (booking.status === 'booked') {
    await withdraw(scope, [booking]);
    await settleBookings(scope, [booking]);
  }
  return getBooking(scope, id);
}

/** On a cancelled booking that was never used this is a refund, so nothing is owed after it. */
export async function undoPayment(scope: Scope, purchaseId: string): Promise<void> {
  const booking = await rowById(scope, 'bookings', await reopenPayment(scope, purchaseId));
  if (booking?.status === 'cancelled') await dropUnattendedDebts(scope, [booking.id]);
}
