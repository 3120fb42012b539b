import type { DeclineReason } from '@studio/core';
import { uniqBy } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { SignupRow } from '../../db/tables/signups';
import { releaseSeats } from '../seats/holds';
import { dropNotice } from './notices';
import { answerStatusPages } from './status-pages';

/** A request that holds nothing, and has no clock running. */
export const NO_OFFER = { stage: null, offered_at: null, told_at: null, expires_at: null };

type Ending = { status: 'accepted' } | { status: 'declined'; reason: DeclineReason };

/** Changes the rows in hand too, as their queue goes on reading them. */
export async function changeRequests(
  scope: Scope,
  requests: readonly SignupRow[],
  changes: Partial<SignupRow>,
): Promise<void> {
  if (requests.length === 0) return;
  const ids = requests.map(({ id }) => id);
  await scope.db.updateTable('signup_requests').set(changes).where('id', 'in', ids).execute();
  for (const request of requests) Object.assign(request, changes);
}

/** Every request ends here. `booked` is whether its client has the place, whoever said what. */
export async function endRequest(
  scope: Scope,
  request: SignupRow,
  ending: Ending,
  booked = ending.status === 'accepted',
): Promise<void> {
  await changeRequests(scope, [request], { ...ending, ...NO_OFFER, due_at: null });
  await releaseSeats(scope, [request.id]);
  await dropNotice(scope, request.id);
  await answerStatusPages(scope, request.id, booked ? 'booked' : 'not_booked');
}

export function pendingFrom(scope: Scope, clientIds: readonly string[]): Promise<SignupRow[]> {
  return scope.db
    .selectFrom('signup_requests')
    .selectAll()
    .where('client_id', 'in', clientIds)
    .where('status', '=', 'pending')
    .execute();
}

/**
 * Puts a term's requests that ended as started back in their queues, after a clock that ran ahead.
 * The next pass ends again those whose session really has.
 */
export async function reopenRequests(scope: Scope, term_id: string): Promise<void> {
  const requests = await scope.db
    .selectFrom('signup_requests')
    .innerJoin('clients', 'clients.id', 'signup_requests.client_id')
    .selectAll('signup_requests')
    .where((eb) => eb.and({ term_id, deleted_at: null }))
    .orderBy('requested_at', 'desc')
    .execute();
  const latest = uniqBy(requests, (each) => each.client_id + (each.session_id ?? each.class_id));
  const ended = latest.filter(({ reason }) => reason === 'started');
  await changeRequests(scope, ended, { status: 'pending', reason: null });
  for (const { class_id } of ended) scope.roomChanged.add(class_id);
}

/** For clients who are being deleted. */
export async function endRequestsOf(scope: Scope, clientIds: readonly string[]): Promise<void> {
  for (const request of await pendingFrom(scope, clientIds)) {
    await endRequest(scope, request, { status: 'declined', reason: 'instructor' });
  }
}
