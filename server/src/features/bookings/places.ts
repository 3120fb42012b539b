import { randomUUID } from 'node:crypto';

import type { TypedMoney } from '@studio/core';
import { uniq } from 'lodash-es';

import { insertRows } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { BookingRow } from '../../db/tables/bookings';
import { conflict, type Refusal } from '../../refusal';
import { minorUnits } from '../../amounts';
import { itemsById } from '../money/account';
import { type NewPrice, recordSales } from '../money/prices';
import { fullPriceOf } from '../money/work-out';

export type Place = Omit<BookingRow, 'studio_id'>;

type Claim = Pick<Place, 'client_id' | 'term_id' | 'class_id' | 'type'> &
  Partial<Pick<Place, 'session_id' | 'starts_on'>> & { id?: string | null };

export function newPlace(scope: Scope, claim: Claim): Place {
  const { id, session_id = null, starts_on = null, ...booked } = claim;
  return {
    ...booked,
    id: id ?? randomUUID(),
    session_id,
    starts_on,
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

const placeKey = ({ client_id, class_id, session_id }: Place): string =>
  `${client_id} ${class_id} ${session_id}`;

/** The most that each place can cost, where part of a cancelled booking's price still stands. */
async function restOfEarlierPrices(
  scope: Scope,
  places: readonly Place[],
): Promise<Map<string, number>> {
  const earlier = await scope.db
    .selectFrom('bookings')
    .innerJoin('item_totals', 'item_totals.ref_id', 'bookings.id')
    .selectAll('bookings')
    .where('client_id', 'in', uniq(places.map(({ client_id }) => client_id)))
    .where('term_id', 'in', uniq(places.map(({ term_id }) => term_id)))
    .where('status', '=', 'cancelled')
    .where('item_totals.price', '>', 0)
    .execute();
  const items = await itemsById(
    scope,
    earlier.map(({ id }) => id),
  );
  const rests = new Map<string, number>();
  for (const booking of earlier) {
    const item = items.get(booking.id);
    if (!item) continue;
    const rest = Math.max(0, fullPriceOf(item) - item.price);
    rests.set(placeKey(booking), Math.min(rest, rests.get(placeKey(booking)) ?? rest));
  }
  return rests;
}

/** Saves and prices the bookings. The caller settles them. */
export async function savePlaces(
  scope: Scope,
  places: readonly Place[],
  { usual, agreed, shares, movedFrom }: Pricing,
): Promise<void> {
  const price = agreed == null ? usual : minorUnits(scope, 'amount', agreed);
  const rests = agreed == null && !movedFrom ? await restOfEarlierPrices(scope, places) : undefined;
  await insertRows(scope, 'bookings', places);
  await recordSales(
    scope,
    places.map((place) => ({
      ref_id: place.id,
      client_id: place.client_id,
      type: place.type,
      term_id: place.term_id,
      price: Math.min(price, rests?.get(placeKey(place)) ?? price),
      shares,
      movedFrom,
    })),
  );
}

export function classFull(
  what: string,
  taken: number,
  capacity: number,
  after = taken + 1,
): Refusal {
  const group = after > taken + 1 ? ` This would make it ${after}.` : '';
  return conflict('class_full', `${what} has ${taken} of ${capacity} places taken.${group}`);
}
