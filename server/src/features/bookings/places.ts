import { randomUUID } from 'node:crypto';

import type { PlaceOptions } from '@studio/core';

import { insertRows } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { BookingRow } from '../../db/tables/bookings';
import { conflict, type Refusal } from '../../refusal';
import { minorUnits } from '../../amounts';
import { recordSales } from '../money/purchases';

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

export function priceFrom(scope: Scope, { amount }: PlaceOptions, usual: number): number {
  return amount == null ? usual : minorUnits(scope, 'amount', amount);
}

/** Saves the bookings, each owing `amount`. The caller settles them. */
export async function savePlaces(
  scope: Scope,
  places: readonly Place[],
  amount: number,
): Promise<void> {
  await insertRows(scope, 'bookings', places);
  await recordSales(
    scope,
    places.map(({ id, client_id, type, term_id }) => ({
      ref_id: id,
      client_id,
      type,
      term_id,
      amount,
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
