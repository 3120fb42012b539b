import { groupBy, uniq } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { BookingRow } from '../../db/tables/bookings';
import { itemsById } from '../money/account';
import { setPrices } from '../money/prices';
import { type AccountItem, paidOn, priceOfShares } from '../money/work-out';

/** What price stands of a booking that ends. */

/** What some bookings have had, by booking. */
export interface Use {
  attended: Set<string>;
  sessionsSoFar: Map<string, string[]>;
}

/** The ids of each booking's sessions that have started, less cancelled ones with no make-up. */
async function sessionsSoFar(
  scope: Scope,
  bookings: readonly BookingRow[],
): Promise<Map<string, string[]>> {
  const started = scope.db
    .selectFrom('sessions')
    .where('sessions.class_id', 'in', uniq(bookings.map(({ class_id }) => class_id)))
    .where('starts_at', '<=', scope.now);
  const seats = await started
    .innerJoin('seats', 'seats.session_id', 'sessions.id')
    .leftJoin('make_ups', (join) =>
      join
        .onRef('make_ups.session_id', '=', 'seats.session_id')
        .onRef('make_ups.client_id', '=', 'seats.client_id')
        .on('exchanged_at', 'is', null),
    )
    .select(['sessions.id', 'seats.booking_id'])
    .distinct()
    .where('seats.client_id', 'in', uniq(bookings.map(({ client_id }) => client_id)))
    .where((eb) => eb('cancelled_by', 'is', null).or('make_ups.id', 'is not', null))
    .execute();
  const ran = await started.select(['id', 'starts_at']).where('cancelled_by', 'is', null).execute();
  const seatsOf = groupBy(seats, 'booking_id');
  return new Map(
    bookings.map(({ id, session_id, cancelled_at }) => {
      const had =
        session_id === null
          ? (seatsOf[id] ?? [])
          : ran.filter(
              (own) => own.id === session_id && own.starts_at <= (cancelled_at ?? scope.now),
            );
      return [id, had.map((session) => session.id)];
    }),
  );
}

export async function useOf(scope: Scope, bookings: readonly BookingRow[]): Promise<Use> {
  const ids = bookings.map(({ id }) => id);
  const marks = await scope.db
    .selectFrom('attendance')
    .select('booking_id')
    .where('booking_id', 'in', ids)
    .where('present', '=', true)
    .execute();
  return {
    attended: new Set(marks.map(({ booking_id }) => booking_id)),
    sessionsSoFar: await sessionsSoFar(scope, bookings),
  };
}

export function countSoFar({ sale, repaid }: AccountItem, use: Use): number {
  return (use.sessionsSoFar.get(sale.ref_id) ?? []).filter((id) => !repaid.has(id)).length;
}

export function priceSoFar(item: AccountItem, use: Use): number {
  return priceOfShares(item, countSoFar(item, use));
}

/** All of it if they ever came. Otherwise only what they paid for the sessions so far. */
export function defaultKeep(item: AccountItem, use: Use): number {
  if (use.attended.has(item.sale.ref_id)) return item.price;
  return Math.min(paidOn(item), priceSoFar(item, use));
}

/** For after present marks are cleared: a cancelled booking left with none takes the default. */
export async function reviewStanding(scope: Scope, bookingIds: readonly string[]): Promise<void> {
  if (bookingIds.length === 0) return;
  const cancelled = await scope.db
    .selectFrom('bookings')
    .selectAll()
    .where('id', 'in', bookingIds)
    .where('status', '=', 'cancelled')
    .execute();
  if (cancelled.length === 0) return;
  const use = await useOf(scope, cancelled);
  const items = await itemsById(
    scope,
    cancelled.map(({ id }) => id),
  );
  await setPrices(
    scope,
    [...items].map(([ref_id, item]) => ({ ref_id, price: defaultKeep(item, use) })),
  );
}
