import {
  costOfAdding,
  type CreditQuote,
  planCharges,
  type Removal,
  type Standing,
  type TermCharge,
  type UpcomingCharge,
} from '@studio/core';
import { partition, sortBy } from 'lodash-es';

import { rehearse } from '../db/rehearse';
import type { Scope, Store } from '../db/store';
import { cancelBooking } from '../features/bookings/cancel';
import { bookingsHeld, headcountOf } from '../features/bookings/settle';
import { clientsWithIds } from '../features/clients/clients';
import { standingsOf } from '../features/credits/charging';
import { chargesMadeBy } from '../features/credits/history';
import { activeTermIds, draftTerms } from '../features/schedule/term-lists';
import { getTerm } from '../features/schedule/terms';
import { invitedTo } from '../features/signups/invitations';
import { deleteClass, deleteClient } from './deletion';
import { cancelDay, cancelSession } from './sessions';
import { closeTerm } from './terms';
import { editClass, editTerm, endClass } from './timetable';

export async function termStandings(scope: Scope, termId: string): Promise<Standing[]> {
  return standingsOf(scope, await headcountOf(scope, termId));
}

/** Only a draft can be activated, so any other term costs nothing more. */
export async function quoteActivation(scope: Scope, termId: string): Promise<TermCharge> {
  const { status } = await getTerm(scope, termId);
  const ids =
    status === 'draft' ? planCharges(await termStandings(scope, termId), scope.now).charge : [];
  const clients = sortBy(await clientsWithIds(scope, ids), 'sort_name');
  return { needed: ids.length, balance: scope.studio.credit_balance, clients };
}

export async function upcomingCharges(scope: Scope): Promise<UpcomingCharge[]> {
  const upcoming: UpcomingCharge[] = [];
  for (const draft of await draftTerms(scope)) {
    const standings = await termStandings(scope, draft.term_id);
    const { charge } = planCharges(standings, scope.now);
    const mayCount = [...charge, ...(await invitedTo(scope, draft.term_id))];
    upcoming.push({
      ...draft,
      needed: charge.length,
      at_most: costOfAdding(standings, mayCount, scope.now),
    });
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

const AMPLE_CREDITS = 1_000_000;

/** For a rehearsal, so that an action which the balance would stop still shows what it does. */
export function lendCredits(scope: Scope): void {
  scope.studio.credit_balance += AMPLE_CREDITS;
}

/** Does the real work and takes it back, so a quote cannot differ from the charge or refund. */
export function quoteWork(
  store: Store,
  studioId: string,
  work: (scope: Scope) => Promise<unknown>,
): Promise<CreditQuote> {
  return rehearse(store, studioId, async (scope) => {
    const balance = scope.studio.credit_balance;
    lendCredits(scope);
    const termIds = await activeTermIds(scope);
    const before = await bookingsHeld(scope, termIds);
    const { charged, refunded } = await chargesMadeBy(scope, work);
    const after = await bookingsHeld(scope, termIds);

    const fewer = [...before].filter(([pair, count]) => (after.get(pair) ?? 0) < count);
    const [stayed, left] = partition(fewer, ([pair]) => after.has(pair));
    return {
      charged,
      refunded,
      still_booked: stayed.length,
      too_late: Math.max(0, left.length - refunded),
      balance,
      balance_after: balance + refunded - charged,
    };
  });
}

export function quoteRemoval(
  store: Store,
  studioId: string,
  removal: Removal,
): Promise<CreditQuote> {
  return quoteWork(store, studioId, (scope) => carryOut(scope, removal));
}
