import type { RequestOutcome, SignupRequest } from '@studio/core';

import type { Scope } from '../../db/store';
import type { SignupRow } from '../../db/tables/signups';
import { conflict, notFound, type Refusal } from '../../refusal';
import { getTerm } from '../schedule/terms';
import { requireSeats } from '../seats/availability';
import { recordChange } from './client-changes';
import { dropNotice } from './notices';
import { changeRequests, endRequest } from './outcomes';
import { holdsSeats, pendingIn, queuesOf } from './queue';
import { getRequest } from './request-list';
import { acceptRequest, upToDate } from './requests';
import { asClient, costsCredit } from './self-booking';
import { tellOffer } from './telling';

function offerClosed(): Refusal {
  return conflict('offer_closed', 'That offer is no longer open.');
}

/** Approves an offer, or makes one if there is room. A repeat leaves the clock as it is. */
export async function offerPlace(scope: Scope, id: string): Promise<SignupRequest> {
  const row = await upToDate(scope, id);
  const request = await getRequest(scope, id);
  const classIds = [row.class_id];
  const queue = (await queuesOf(scope, classIds, await pendingIn(scope, classIds))).get(
    row.class_id,
  );
  if (row.status !== 'pending' || !queue) throw offerClosed();
  if (request.booked)
    throw conflict('already_booked', `${request.client_name} has that place already.`);
  if (row.told_at !== null) return request;

  if (!holdsSeats(row)) {
    await requireSeats(asClient(scope), queue.blocking(row), [row.client_id], {});
    await queue.hold(scope, row);
    await changeRequests(scope, [row], { was_full: true });
  }
  await tellOffer(scope, queue, row);
  scope.roomChanged.add(row.class_id);
  return getRequest(scope, id);
}

async function lacksCredit(scope: Scope, { term_id, client_id }: SignupRow): Promise<boolean> {
  return (
    scope.studio.credit_balance === 0 &&
    (await getTerm(scope, term_id)).status === 'active' &&
    costsCredit(scope, term_id, client_id)
  );
}

async function sayYes(scope: Scope, request: SignupRow): Promise<RequestOutcome> {
  if (request.status === 'accepted') return 'booked';
  if (request.told_at === null) throw offerClosed();
  if (await lacksCredit(scope, request)) {
    await changeRequests(scope, [request], { stage: 'needs_credit', expires_at: null });
    await dropNotice(scope, request.id);
    scope.roomChanged.add(request.class_id);
    return 'pending';
  }
  await acceptRequest(asClient(scope), request.id, {});
  await recordChange(scope, request.client_id, 'booked', request);
  return 'booked';
}

async function sayNo(scope: Scope, request: SignupRow): Promise<RequestOutcome> {
  if (request.status === 'accepted') throw offerClosed();
  if (request.status === 'pending') {
    const { booked } = await getRequest(scope, request.id);
    await endRequest(scope, request, { status: 'declined', reason: 'client' }, booked);
  }
  return 'not_booked';
}

/** A client's own answer. A no also leaves a waiting list. */
export async function answerOffer(
  scope: Scope,
  clientId: string,
  { request_id, accept }: { request_id: string; accept: boolean },
): Promise<RequestOutcome> {
  const request = await upToDate(scope, request_id);
  if (request.client_id !== clientId) throw notFound('sign-up request');
  return (accept ? sayYes : sayNo)(scope, request);
}
