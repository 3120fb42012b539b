import { bookingsByClient } from '@studio/core';
import { groupBy, uniq } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { BookingRow } from '../../db/tables/bookings';
import { type Headcount, settleCharges } from '../credits/charging';
import { getTerm } from '../schedule/terms';

/** The only code that writes `booked_count`. Give `sessionIds` when no other can have changed. */
export async function recountClass(
  scope: Scope,
  classId: string,
  sessionIds?: string[],
): Promise<void> {
  let candidates = scope.db
    .selectFrom('bookings')
    .select(['client_id', 'type', 'status', 'class_id', 'session_id', 'starts_on', 'cancelled_at'])
    .where('class_id', '=', classId);
  let sessions = scope.db
    .selectFrom('sessions')
    .select(['id', 'class_id', 'date', 'starts_at', 'booked_count'])
    .where('class_id', '=', classId);
  if (sessionIds) {
    candidates = candidates.where((eb) =>
      eb('session_id', 'is', null).or('session_id', 'in', sessionIds),
    );
    sessions = sessions.where('id', 'in', sessionIds);
  }
  const bookings = await candidates.execute();
  const stale = (await sessions.execute())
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

/** The number of live bookings for each pair of term and client. */
export async function bookingsHeld(scope: Scope, termIds: string[]): Promise<Map<string, number>> {
  const held = await scope.db
    .selectFrom('bookings')
    .select((eb) => ['term_id', 'client_id', eb.fn.countAll<number>().as('count')])
    .where('term_id', 'in', termIds)
    .where('status', '=', 'booked')
    .groupBy(['term_id', 'client_id'])
    .execute();
  return new Map(held.map(({ term_id, client_id, count }) => [`${term_id} ${client_id}`, count]));
}

/** Every change to bookings ends here: it updates the places taken and the credits charged. */
export async function settleBookings(
  scope: Scope,
  changed: readonly Pick<BookingRow, 'term_id' | 'class_id' | 'session_id' | 'client_id'>[],
): Promise<void> {
  for (const [classId, bookings] of Object.entries(groupBy(changed, 'class_id'))) {
    const sessionIds = bookings.map(({ session_id }) => session_id);
    const allSingle = sessionIds.every((id) => id !== null);
    await recountClass(scope, classId, allSingle ? uniq(sessionIds) : undefined);
  }
  for (const [termId, bookings] of Object.entries(groupBy(changed, 'term_id'))) {
    if ((await getTerm(scope, termId)).status !== 'active') continue;
    const clientIds = uniq(bookings.map(({ client_id }) => client_id));
    await settleCharges(scope, await headcountOf(scope, termId, clientIds));
  }
}
