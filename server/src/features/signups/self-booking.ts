import { addMs, costOfAdding, DAILY_SELF_BOOKED_CREDITS, DAY_MS } from '@studio/core';

import type { Scope } from '../../db/store';
import { headcountOf } from '../bookings/settle';
import { standingsOf } from '../credits/charging';

/** What is done with this scope is a client's own doing, and the ledger says so. */
export function asClient(scope: Scope): Scope {
  return { ...scope, byClient: true };
}

export async function costsCredit(
  scope: Scope,
  termId: string,
  clientId: string,
): Promise<boolean> {
  const standings = await standingsOf(scope, await headcountOf(scope, termId, [clientId]));
  return costOfAdding(standings, [clientId], scope.now) > 0;
}

/** Refunds are not taken off, so booking and cancelling cannot go on for ever. */
async function spentByClients(scope: Scope): Promise<number> {
  const charges = await scope.db
    .selectFrom('credit_actions')
    .select('delta')
    .where('by_client', '=', true)
    .where('created_at', '>', addMs(scope.now, -DAY_MS))
    .where('delta', '<', 0)
    .execute();
  return charges.reduce((spent, { delta }) => spent - delta, 0);
}

/**
 * Whether `self_booking` books someone into an active term with no word from the instructor, given
 * room. The public form passes no client, so its answer cannot depend on who the person is.
 */
export async function booksAtOnce(
  scope: Scope,
  termId: string,
  clientId: string | null,
): Promise<boolean> {
  const { self_booking, credit_balance } = scope.studio;
  if (self_booking === 'ask') return false;
  if (clientId !== null && !(await costsCredit(scope, termId, clientId))) return true;
  return (
    self_booking === 'anyone' &&
    credit_balance > 0 &&
    (await spentByClients(scope)) < DAILY_SELF_BOOKED_CREDITS
  );
}
