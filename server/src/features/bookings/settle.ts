import { groupBy, uniq } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { BookingRow } from '../../db/tables/bookings';
import { type Headcount, settleCharges } from '../credits/charging';
import { getTerm } from '../schedule/terms';
import { reseat } from '../seats/seating';

/** The client of each live booking in the term. */
async function bookedClients(
  scope: Scope,
  termId: string,
  considered?: readonly string[],
): Promise<string[]> {
  const rows = await scope.db
    .selectFrom('bookings')
    .select('client_id')
    .where('term_id', '=', termId)
    .where('status', '=', 'booked')
    .$if(considered !== undefined, (live) => live.where('client_id', 'in', considered ?? []))
    .execute();
  return rows.map(({ client_id }) => client_id);
}

/** A client counts in a term while they hold a live booking of any type in it. */
export async function headcountOf(
  scope: Scope,
  termId: string,
  considered?: readonly string[],
): Promise<Headcount> {
  return { termId, considered, counting: new Set(await bookedClients(scope, termId, considered)) };
}

/** The number of live bookings for each pair of term and client. */
export async function bookingsHeld(scope: Scope, termIds: string[]): Promise<Map<string, number>> {
  const held = new Map<string, number>();
  for (const termId of termIds) {
    for (const clientId of await bookedClients(scope, termId)) {
      const pair = `${termId} ${clientId}`;
      held.set(pair, (held.get(pair) ?? 0) + 1);
    }
  }
  return held;
}

/** Every change to bookings ends here: it updates the seats and the credits charged. */
export async function settleBookings(
  scope: Scope,
  changed: readonly Pick<BookingRow, 'term_id' | 'class_id' | 'client_id'>[],
): Promise<void> {
  await reseat(scope, {
    classIds: uniq(changed.map(({ class_id }) => class_id)),
    clientIds: uniq(changed.map(({ client_id }) => client_id)),
  });
  for (const [termId, bookings] of Object.entries(groupBy(changed, 'term_id'))) {
    if ((await getTerm(scope, termId)).status !== 'active') continue;
    const clientIds = uniq(bookings.map(({ client_id }) => client_id));
    await settleCharges(scope, await headcountOf(scope, termId, clientIds));
  }
}
