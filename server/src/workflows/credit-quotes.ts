import {
  planCharges,
  type RefundQuote,
  type Removal,
  type Standing,
  type TermCharge,
  type UpcomingCharge,
} from '@studio/core';
import { chunk, sortBy } from 'lodash-es';

import { rehearse } from '../db/rehearse';
import type { Scope, Store } from '../db/store';
import { cancelBooking } from '../features/bookings/cancel';
import { headcountOf } from '../features/bookings/settle';
import { standingsOf } from '../features/credits/charging';
import { getTerm } from '../features/schedule/terms';
import { deleteClass, deleteClient } from './deletion';
import { cancelDay, cancelSession } from './sessions';
import { closeTerm } from './terms';
import { editClass, editTerm, endClass } from './timetable';

const IDS_PER_QUERY = 5000;

export async function termStandings(scope: Scope, termId: string): Promise<Standing[]> {
  return standingsOf(scope, await headcountOf(scope, termId));
}

async function chargedOnActivation(scope: Scope, termId: string): Promise<string[]> {
  return planCharges(await termStandings(scope, termId), scope.now).charge;
}

/** Only a draft can be activated, so any other term costs nothing more. */
export async function quoteActivation(scope: Scope, termId: string): Promise<TermCharge> {
  const { status } = await getTerm(scope, termId);
  const ids = status === 'draft' ? await chargedOnActivation(scope, termId) : [];
  const batches = await Promise.all(
    chunk(ids, IDS_PER_QUERY).map((batch) =>
      scope.db.selectFrom('clients').selectAll().where('id', 'in', batch).execute(),
    ),
  );
  const clients = sortBy(batches.flat(), 'sort_name');
  return { needed: ids.length, balance: scope.studio.credit_balance, clients };
}

export async function upcomingCharges(scope: Scope): Promise<UpcomingCharge[]> {
  const drafts = await scope.db
    .selectFrom('terms')
    .select(['id as term_id', 'name', 'start_date', 'end_date'])
    .where('status', '=', 'draft')
    .orderBy('start_date')
    .orderBy('id')
    .execute();
  const upcoming: UpcomingCharge[] = [];
  for (const draft of drafts) {
    upcoming.push({ ...draft, needed: (await chargedOnActivation(scope, draft.term_id)).length });
  }
  return upcoming;
}

function carryOut(scope: Scope, removal: Removal): Promise<unknown> {
  if ('booking_id' in removal) return cancelBooking(scope, removal.booking_id);
  if ('client_id' in removal) return deleteClient(scope, removal.client_id);
  if ('session_id' in removal) return cancelSession(scope, removal.session_id);
  if ('date' in removal) return cancelDay(scope, removal.date);
  if ('class_id' in removal) {
    if ('changes' in removal) return editClass(scope, removal.class_id, removal.changes);
    return (removal.action === 'end' ? endClass : deleteClass)(scope, removal.class_id);
  }
  const { term_id, changes } = removal;
  return changes ? editTerm(scope, term_id, changes) : closeTerm(scope, term_id);
}

/** The number of live bookings for each pair of term and client. */
async function bookingsHeld(scope: Scope, termIds: string[]): Promise<Map<string, number>> {
  const held = await scope.db
    .selectFrom('bookings')
    .select((eb) => ['term_id', 'client_id', eb.fn.countAll<number>().as('count')])
    .where('term_id', 'in', termIds)
    .where('status', '=', 'booked')
    .groupBy(['term_id', 'client_id'])
    .execute();
  return new Map(held.map(({ term_id, client_id, count }) => [`${term_id} ${client_id}`, count]));
}

export async function activeTermIds(scope: Scope): Promise<string[]> {
  const terms = await scope.db
    .selectFrom('terms')
    .select('id')
    .where('status', '=', 'active')
    .where('end_date', '>=', scope.today)
    .execute();
  return terms.map(({ id }) => id);
}

/** Makes the real removal and takes it back, so the quote cannot differ from the refund. */
export function quoteRemoval(
  store: Store,
  studioId: string,
  removal: Removal,
): Promise<RefundQuote> {
  return rehearse(store, studioId, async (scope) => {
    const opening = scope.studio.credit_balance;
    const termIds = await activeTermIds(scope);
    const before = await bookingsHeld(scope, termIds);
    await carryOut(scope, removal);
    const after = await bookingsHeld(scope, termIds);

    const refunded = scope.studio.credit_balance - opening;
    return {
      refunded,
      still_booked: [...after].filter(([pair, count]) => count !== before.get(pair)).length,
      too_late: before.size - after.size - refunded,
      balance_after: scope.studio.credit_balance,
    };
  });
}
