import type { Booking, Cancellation } from '@studio/core';

import { decimal, minorUnits } from '../../amounts';
import type { Scope } from '../../db/store';
import type { BookingRow } from '../../db/tables/bookings';
import { invalid } from '../../refusal';
import { itemOf } from '../money/account';
import { endPrices } from '../money/prices';
import { returnMakeUps } from '../seats/make-ups';
import { blankMarks } from '../seats/marks';
import { findBooking, getBooking } from './bookings';
import { returnPackSession } from './packs';
import { settleBookings } from './settle';
import { defaultKeep, reviewStanding, useOf } from './standing';

/** Clears the marks on these bookings or sessions, and returns the pack sessions they took. */
export async function clearMarks(
  scope: Scope,
  of: 'booking_id' | 'session_id',
  ids: readonly string[],
): Promise<void> {
  if (ids.length === 0) return;
  const marks = await scope.db
    .selectFrom('attendance')
    .select(['pack_id', 'booking_id', 'present'])
    .where(of, 'in', ids)
    .execute();
  for (const { pack_id } of marks) if (pack_id !== null) await returnPackSession(scope, pack_id);
  await blankMarks(scope, of, ids);
  await reviewStanding(
    scope,
    marks.filter(({ present }) => present).map(({ booking_id }) => booking_id),
  );
}

interface Withdrawal {
  /** The price that stands. Without it, each one's default does. `whole` spends a make-up too. */
  keep?: number | 'whole';
  /** Their session is cancelled, so nothing stands. */
  lostSession?: boolean;
  keepMarks?: boolean;
}

/** Cancels live bookings and leaves their prices to the caller. */
export async function markCancelled(
  scope: Scope,
  bookings: readonly BookingRow[],
  { keep, lostSession = false, keepMarks = false }: Withdrawal = {},
): Promise<void> {
  const onPacks = bookings.filter(({ type }) => type === 'pack').map(({ id }) => id);
  if (!keepMarks) await clearMarks(scope, 'booking_id', onPacks);
  const ids = bookings.map(({ id }) => id);
  await scope.db
    .updateTable('bookings')
    .set({ status: 'cancelled', cancelled_at: scope.now, lost_session: lostSession })
    .where('id', 'in', ids)
    .execute();
  const onMakeUps = bookings.filter(({ make_up_id }) => make_up_id !== null).map(({ id }) => id);
  if (keep !== 'whole') await returnMakeUps(scope, onMakeUps);
}

/** Cancels live bookings. The caller settles them, once, with whatever else it changed. */
export async function withdraw(
  scope: Scope,
  bookings: readonly BookingRow[],
  how: Withdrawal = {},
): Promise<void> {
  if (bookings.length === 0) return;
  await markCancelled(scope, bookings, how);
  const keep = how.lostSession ? 0 : how.keep;
  const ids = bookings.map(({ id }) => id);
  if (keep === undefined) {
    const use = await useOf(scope, bookings);
    await endPrices(scope, ids, (item) => defaultKeep(item, use));
  } else {
    await endPrices(scope, ids, ({ price }) => (keep === 'whole' ? price : keep));
  }
}

export async function cancelBooking(
  scope: Scope,
  id: string,
  cancellation: Cancellation = {},
): Promise<Booking> {
  const booking = await findBooking(scope, id);
  if (booking.status === 'booked') {
    const keep =
      cancellation.keep == null ? undefined : minorUnits(scope, 'keep', cancellation.keep);
    const { price } = await itemOf(scope, id);
    if (keep !== undefined && keep > price) {
      throw invalid({ keep: `That is more than its price, ${decimal(scope, price)}.` });
    }
    await withdraw(scope, [booking], { keep });
    await settleBookings(scope, [booking]);
  }
  return getBooking(scope, id);
}
