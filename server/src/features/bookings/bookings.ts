import type { Booking, BookingQuery, Page } from '@studio/core';
import { type SelectQueryBuilder, sql } from 'kysely';

import { matching, requireReferences } from '../../db/filters';
import { pageOf } from '../../db/paging';
import { requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { Db, Tables } from '../../db/tables';
import type { BookingRow } from '../../db/tables/bookings';
import { notFound } from '../../refusal';
import { type Totals, totalsView } from '../../amounts';

type DescribedBooking = BookingRow &
  Pick<Booking, 'class_name' | 'term_name' | 'session_date'> &
  Totals;

export function describedBookings(
  db: Db,
): SelectQueryBuilder<Tables, 'bookings', DescribedBooking> {
  return db
    .selectFrom('bookings')
    .leftJoin('item_totals', 'item_totals.ref_id', 'bookings.id')
    .selectAll('bookings')
    .select(['item_totals.price', 'item_totals.waived', 'item_totals.owed'])
    .select((eb) => [
      eb
        .selectFrom('classes')
        .select('name')
        .whereRef('classes.id', '=', 'bookings.class_id')
        .$asScalar()
        .$notNull()
        .as('class_name'),
      eb
        .selectFrom('terms')
        .select('name')
        .whereRef('terms.id', '=', 'bookings.term_id')
        .$asScalar()
        .$notNull()
        .as('term_name'),
      eb
        .selectFrom('sessions')
        .select('date')
        .whereRef('sessions.id', '=', 'bookings.session_id')
        .as('session_date'),
    ]);
}

export function bookingView(scope: Scope, booking: DescribedBooking): Booking {
  return { make_up: booking.make_up_id !== null, ...booking, ...totalsView(scope, booking) };
}

export function findBooking(scope: Scope, id: string): Promise<BookingRow> {
  return requireRow(scope, 'bookings', id, 'booking');
}

export async function getBooking(scope: Scope, id: string): Promise<Booking> {
  const booking = await describedBookings(scope.db).where('id', '=', id).executeTakeFirst();
  if (!booking) throw notFound('booking');
  return bookingView(scope, booking);
}

/** In the order of `ids`. */
export async function getBookings(scope: Scope, ids: readonly string[]): Promise<Booking[]> {
  const bookings = await describedBookings(scope.db).where('id', 'in', ids).execute();
  const byId = new Map(bookings.map((booking) => [booking.id, bookingView(scope, booking)]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

export async function listBookings(scope: Scope, query: BookingQuery): Promise<Page<Booking>> {
  await requireReferences(scope, query);
  const { client_id, term_id, class_id, session_id, type, status, paid } = query;
  const bookings = matching(describedBookings(scope.db), {
    client_id,
    term_id,
    class_id,
    session_id,
    type,
    status,
  }).$if(paid !== undefined, (rows) =>
    rows.where(sql.ref('item_totals.owed'), paid ? '=' : '>', 0),
  );
  return pageOf(bookings, query, { by: ['created_at', 'id'] }, (row) => bookingView(scope, row));
}

export function liveBookingsOf(scope: Scope, clientIds: readonly string[]): Promise<BookingRow[]> {
  const live = scope.db.selectFrom('bookings').selectAll().where('status', '=', 'booked');
  return live.where('client_id', 'in', clientIds).execute();
}

export function bookingsWhere(
  scope: Scope,
  filter: Partial<Record<'class_id' | 'session_id' | 'term_id' | 'client_id' | 'status', string>>,
): Promise<BookingRow[]> {
  return matching(scope.db.selectFrom('bookings').selectAll(), filter).execute();
}
