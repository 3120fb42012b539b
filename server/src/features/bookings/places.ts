import { type PriceLimit, priceWithin, type TypedMoney } from '@studio/core';
import { uniq } from 'lodash-es';

import { newId } from '../../db/ids';
import { insertRows } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { BookingRow } from '../../db/tables/bookings';
import { minorUnits } from '../../amounts';
import { itemsById } from '../money/account';
import { type NewPrice, recordSales } from '../money/prices';
import { fullPriceOf } from '../money/work-out';

export type Place = Omit<BookingRow, 'studio_id'>;

type Claim = Pick<Place, 'client_id' | 'term_id' | 'class_id' | 'type'> &
  Partial<Pick<Place, 'session_id' | 'starts_on' | 'make_up_id'>> & { id?: string | null };

export function newPlace(scope: Scope, claim: Claim): Place {
  const { id, session_id = null, starts_on = null, make_up_id = null, ...booked } = claim;
  return {
    id: id ?? newId(),
    ...booked,
    session_id,
    starts_on,
    make_up_id,
    status: 'booked',
    lost_session: false,
    created_at: scope.now,
    cancelled_at: null,
  };
}

export interface Pricing {
  usual: number;
  /** The amount that the instructor gave, if any. */
  agreed?: TypedMoney | null;
  /** How many sessions a term place is sold for. */
  shares?: number;
  /** The booking that this one is moved from, with the price that stands of it. */
  movedFrom?: NewPrice;
}

type Wanted = Partial<Record<'client_id' | 'class_id', string>>;

/** The limits on booking again for the clients among these, in the classes among them. */
export async function priceLimits(scope: Scope, wanted: readonly Wanted[]): Promise<PriceLimit[]> {
  if (wanted.length === 0) return [];
  let cancelled = scope.db
    .selectFrom('bookings')
    .innerJoin('item_totals', 'item_totals.ref_id', 'bookings.id')
    .select(['bookings.id', 'client_id', 'class_id', 'session_id'])
    .where('status', '=', 'cancelled')
    .where('item_totals.price', '>', 0);
  for (const column of ['client_id', 'class_id'] as const) {
    const ids = uniq(wanted.flatMap((each) => each[column] ?? []));
    if (ids.length > 0) cancelled = cancelled.where(column, 'in', ids);
  }
  const earlier = await cancelled.execute();
  const items = await itemsById(
    scope,
    earlier.map(({ id }) => id),
  );
  return earlier.flatMap(({ id, ...place }) => {
    const item = items.get(id);
    return item ? { ...place, at_most: Math.max(0, fullPriceOf(item) - item.price) } : [];
  });
}

/** What `savePlaces` would charge for a place at its usual price. */
export async function quotePlace(scope: Scope, claim: Claim, usual: number): Promise<number> {
  return priceWithin(await priceLimits(scope, [claim]), newPlace(scope, claim), usual);
}

/** Saves and prices the bookings, all alike or each by itself. The caller settles them. */
export async function savePlaces(
  scope: Scope,
  places: readonly Place[],
  pricing: Pricing | ((place: Place) => Pricing),
): Promise<void> {
  const priced = places.map((place) => {
    const { agreed, ...terms } = typeof pricing === 'function' ? pricing(place) : pricing;
    const price = agreed == null ? terms.usual : minorUnits(scope, 'amount', agreed);
    return { place, price, ...terms };
  });
  // Phones send the price that they showed, so the usual one typed out is no special agreement.
  const atUsual = priced.filter(({ price, usual, movedFrom }) => price === usual && !movedFrom);
  const limits = await priceLimits(
    scope,
    atUsual.map(({ place }) => place),
  );
  const sales = priced.map(({ place, price, shares, movedFrom }) => ({
    ref_id: place.id,
    client_id: place.client_id,
    type: place.type,
    term_id: place.term_id,
    price: priceWithin(limits, place, price),
    shares,
    movedFrom,
  }));
  await insertRows(scope, 'bookings', places);
  await recordSales(scope, sales);
}
