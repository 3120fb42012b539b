import type { DeclineReason } from '@studio/core';
import { sortBy } from 'lodash-es';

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

function pendingFrom(scope: Scope, clientIds: readonly string[]): Promise<SignupRow[]> {
  return scope.db
    .selectFrom('signup_requests')
    .selectAll()
    .where('client_id', 'in', clientIds)
    .where('status', '=', 'pending')
    .execute();
}

/** For clients who are being deleted. */
export async function endRequestsOf(scope: Scope, clientIds: readonly string[]): Promise<void> {
  for (const request of await pendingFrom(scope, clientIds)) {
    await endRequest(scope, request, { status: 'declined', reason: 'instructor' });
  }
}

/** For a merge. Where both asked for the same place, an offer stays, or else the older request. */
export async function moveRequests(scope: Scope, fromId: string, toId: string): Promise<void> {
  const pending = await pendingFrom(scope, [fromId, toId]);
  const kept = new Set<string>();
  for (const request of sortBy(pending, 'offered_at', 'requested_at')) {
    const place = request.session_id ?? request.class_id;
    if (kept.has(place))
      await endRequest(scope, request, { status: 'declined', reason: 'instructor' });
    kept.add(place);
    scope.roomChanged.add(request.class_id);
  }
  await scope.db
    .updateTable('signup_requests')
    .set({ client_id: toId })
    .where('client_id', '=', fromId)
    .execute();
}
