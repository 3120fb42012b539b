import type { Scope } from '../../db/store';
import type { ClassRow } from '../../db/tables/schedule';
import { dropDebts, owedOn, paidByRef, recordSales } from '../money/purchases';

/** Moves term places to the class's new price. An agreed price, or any payment, keeps a place as it is. */
export async function repricePlaces(
  scope: Scope,
  template: ClassRow,
  oldPrice: number,
): Promise<void> {
  if (template.term_price === oldPrice) return;
  const places = await scope.db
    .selectFrom('bookings')
    .select(['id as ref_id', 'client_id', 'type', 'term_id'])
    .where('class_id', '=', template.id)
    .where('type', '=', 'term')
    .where('status', '=', 'booked')
    .where((eb) => eb(eb.fn.coalesce(owedOn('bookings.id'), eb.lit(0)), '=', oldPrice))
    .execute();
  const paid = await paidByRef(
    scope,
    places.map(({ ref_id }) => ref_id),
  );
  const untouched = places.filter(({ ref_id }) => !paid.has(ref_id));
  // Sold afresh, as a free place has no purchase to update.
  await dropDebts(
    scope,
    untouched.map(({ ref_id }) => ref_id),
  );
  await recordSales(
    scope,
    untouched.map((place) => ({ ...place, amount: template.term_price })),
  );
}
