import type { Booking, BookingChanges } from '@studio/core';

import { minorUnits } from '../../amounts';
import type { Scope } from '../../db/store';
import type { ClassRow } from '../../db/tables/schedule';
import { setPrices } from '../money/prices';
import { findBooking, getBooking } from './bookings';

/** Moves term places to the class's new price. An agreed price, or any payment, keeps a place as it is. */
export async function repricePlaces(
  scope: Scope,
  template: ClassRow,
  oldPrice: number,
): Promise<void> {
  if (template.term_price === oldPrice) return;
  const untouched = await scope.db
    .selectFrom('bookings')
    .innerJoin('item_totals', 'item_totals.ref_id', 'bookings.id')
    .select('ref_id')
    .where('class_id', '=', template.id)
    .where('type', '=', 'term')
    .where('status', '=', 'booked')
    .where('price', '=', oldPrice)
    .where('owed', '=', oldPrice)
    .execute();
  await setPrices(
    scope,
    untouched.map(({ ref_id }) => ({ ref_id, price: template.term_price })),
  );
}

export async function priceBooking(
  scope: Scope,
  id: string,
  { price }: BookingChanges,
): Promise<Booking> {
  await findBooking(scope, id);
  if (price !== undefined) {
    await setPrices(scope, [{ ref_id: id, price: minorUnits(scope, 'price', price) }]);
  }
  return getBooking(scope, id);
}
