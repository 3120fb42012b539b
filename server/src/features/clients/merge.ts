import { channels, type MergePreview } from '@studio/core';
import { pick } from 'lodash-es';

import { matching } from '../../db/filters';
import type { Scope } from '../../db/store';
import type { ClientRow } from '../../db/tables/clients';
import { storeClient } from './clients';

/** Saves the one who stays, and retires the other, whose id still leads to them. */
export async function joinRecords(scope: Scope, merged: ClientRow, otherId: string): Promise<void> {
  const { id } = merged;
  const details = pick(merged, [
    ...(['first_name', 'last_name', 'phone', 'email', 'tags', 'notes'] as const),
    ...(['pending_phone', 'pending_email', 'pending_opt_ins'] as const),
  ]);
  await storeClient(scope, merged, details);
  // Apart, since `storeClient` would take consent that was for another number as withdrawn.
  const consent = channels.flatMap((each) => [`${each}_opt_in`, `had_${each}_opt_in`] as const);
  await scope.db.updateTable('clients').set(pick(merged, consent)).where('id', '=', id).execute();

  await scope.db
    .updateTable('clients')
    .set({ merged_into: id })
    .where('merged_into', '=', otherId)
    .execute();
  await scope.db
    .updateTable('clients')
    .set({ merged_into: id, deleted_at: scope.now })
    .where('id', '=', otherId)
    .execute();
}

/** What a client has, as she would count it. */
export async function belongingsOf(scope: Scope, id: string): Promise<MergePreview['moves']> {
  const { db } = scope;
  const count = db.fn.countAll<number>().as('count');
  const queries = {
    bookings: db.selectFrom('bookings').select(count).where('status', '=', 'booked'),
    marks: db.selectFrom('attendance').select(count).where('present', 'is not', null),
    payments: db
      .selectFrom('purchases')
      .select(db.fn.count<number>('entry_id').distinct().as('count')),
    packs: db.selectFrom('packs').select(count),
    make_ups: db.selectFrom('make_ups').select(count).where('booking_id', 'is', null),
    answers: db.selectFrom('form_responses').select(count),
    requests: db.selectFrom('signup_requests').select(count).where('status', '=', 'pending'),
    messages: db.selectFrom('message_deliveries').select(count),
  };
  const counts: Record<string, number> = {};
  for (const [kind, query] of Object.entries(queries)) {
    const own = matching(query as typeof queries.packs, { client_id: id });
    counts[kind] = (await own.executeTakeFirstOrThrow()).count;
  }
  return counts as MergePreview['moves'];
}
