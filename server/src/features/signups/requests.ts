import { randomUUID } from 'node:crypto';

import type { Acceptance, SignupRequest } from '@studio/core';

import type { Scope } from '../../db/store';
import type { SignupRow } from '../../db/tables/signups';
import { conflict, invalid, Refusal } from '../../refusal';
import { createBooking } from '../bookings/book';
import { publicListing } from '../listing/listing';
import { getTerm, requireOpen } from '../schedule/terms';
import { type OpenPlace, placeFor, openPlaces, type Wish } from './open-places';
import { termPlaces } from './places';
import { getRequest } from './request-list';

export const NOT_ON_OFFER = 'That class is no longer open for sign-up.';

/** A draft's session and another studio's get the same answer as one that never existed. */
export async function requireOpenPlace(scope: Scope, wish: Wish): Promise<OpenPlace> {
  const listing = await publicListing(scope);
  const offer = placeFor(await openPlaces(scope, listing), wish);
  if (offer) return offer;
  if (listing?.sessions.some(({ id }) => id === wish.session_id)) {
    throw conflict('session_cancelled', 'That session has been cancelled.');
  }
  throw new Refusal(404, { code: 'not_found', message: NOT_ON_OFFER });
}

async function change(scope: Scope, id: string, changes: Partial<SignupRow>): Promise<void> {
  await scope.db.updateTable('signup_requests').set(changes).where('id', '=', id).execute();
}

/**
 * One request per client and target. Asking again keeps a place in the queue; after a refusal, or
 * once the place has been given up, it joins the back.
 */
export async function askForPlace(scope: Scope, clientId: string, offer: OpenPlace): Promise<void> {
  const { class_id, session_id, spaces_left } = offer;
  const asked = {
    status: 'pending',
    was_full: spaces_left === 0,
    requested_at: scope.now,
  } as const;
  const target = { client_id: clientId, class_id, session_id };
  const earlier = await scope.db
    .selectFrom('signup_requests')
    .select(['id', 'status'])
    .where((eb) => eb.and(target))
    .executeTakeFirst();
  if (!earlier) {
    await scope.db
      .insertInto('signup_requests')
      .values({ ...target, ...asked, id: randomUUID() })
      .execute();
  } else if (earlier.status !== 'pending' && !(await getRequest(scope, earlier.id)).booked) {
    await change(scope, earlier.id, asked);
  }
}

async function book(scope: Scope, request: SignupRequest, acceptance: Acceptance): Promise<void> {
  const { client_id, class_id, session_id, name } = request;
  const { book_as, ...options } = acceptance;
  if (session_id !== null) {
    await createBooking(scope, { ...options, client_id, session_id, type: book_as ?? 'drop_in' });
    return;
  }
  if (book_as) throw invalid({ book_as: 'This request is for a term place. Leave this out.' });
  requireOpen(await getTerm(scope, request.term_id));
  const [place] = await termPlaces(scope, [class_id]);
  if (!place?.ahead.length) throw conflict('class_ended', `${name} has no sessions left.`);
  const { starts_on } = place;
  await createBooking(scope, { ...options, client_id, class_id, starts_on, type: 'term' });
}

/** Giving the same answer twice changes nothing. */
async function answer(
  scope: Scope,
  id: string,
  status: 'accepted' | 'declined',
  act?: (request: SignupRequest) => Promise<void>,
): Promise<SignupRequest> {
  const request = await getRequest(scope, id);
  if (request.status === status) return request;
  if (request.status !== 'pending') {
    throw conflict(
      'already_answered',
      `${request.client_name}'s request was already ${request.status}.`,
    );
  }
  await act?.(request);
  await change(scope, id, { status });
  return getRequest(scope, id);
}

export function acceptRequest(
  scope: Scope,
  id: string,
  acceptance: Acceptance,
): Promise<SignupRequest> {
  return answer(scope, id, 'accepted', async (request) => {
    if (!request.booked) await book(scope, request, acceptance);
  });
}

export function declineRequest(scope: Scope, id: string): Promise<SignupRequest> {
  return answer(scope, id, 'declined');
}
