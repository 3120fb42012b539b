import { bookingsByClient } from '@studio/core';
import { groupBy, uniq } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { BookingRow } from '../../db/tables/bookings';
import { type Headcount, settleCharges } from '../credits/charging';
import { sessionsWhere } from '../schedule/sessions';
import { getTerm } from '../schedule/terms';
import { bookingsWhere } from './bookings';

/** The only code that writes `booked_count`. */
export async function recountClass(scope: Scope, classId: string): Promise<void> {
  const bookings = await bookingsWhere(scope, { class_id: classId });
  const stale = (await sessionsWhere(scope, { class_id: classId }))
    .map((session) => ({ session, count: bookingsByClient(bookings, session).size }))
    .filter(({ session, count }) => count !== session.booked_count);
  for (const [count, group] of Object.entries(groupBy(stale, 'count'))) {
    const ids = group.map(({ session }) => session.id);
    await scope.db
      .updateTable('sessions')
      .set({ booked_count: Number(count) })
      .where('id', 'in', ids)
      .execute();
  }
}

/** A client counts in a term while they hold a live booking of any type in it. */
export async function headcountOf(
  scope: Scope,
  termId: string,
  considered?: readonly string[],
): Promise<Headcount> {
  const rows = await scope.db
    .selectFrom('bookings')
    .select('client_id')
    .where('term_id', '=', termId)
    .where('status', '=', 'booked')
    .$if(considered !== undefined, (live) => live.where('client_id', 'in', considered ?? []))
    .execute();
  return { termId, considered, counting: new Set(rows.map(({ client_id }) => client_id)) };
}

/** Every change to bookings ends here: it updates the places taken and the credits charged. */
export async function settleBookings(
  scope: Scope,
  changed: readonly Pick<BookingRow, 'term_id' | 'class_id' | 'client_id'>[],
): Promise<void> {
  for (const classId of uniq(changed.map(({ class_id }) => class_id)))
    await recountClass(scope, classId);
  for (const [termId, bookings] of Object.entries(groupBy(changed, 'term_id'))) {
    if ((await getTerm(scope, termId)).status !== 'active') continue;
    const clientIds = uniq(bookings.map(({ client_id }) => client_id));
    await settleCharges(scope, await headcountOf(scope, termId, clientIds));
  }
}
