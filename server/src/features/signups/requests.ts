import { randomUUID } from 'node:crypto';

import type { Acceptance, SignupRequest, Telling } from '@studio/core';

import type { Scope } from '../../db/store';
import type { SignupRow } from '../../db/tables/signups';
import { conflict, invalid, Refusal } from '../../refusal';
import { createBooking } from '../bookings/book';
import { publicListing } from '../listing/listing';
import { getTerm, requireOpen } from '../schedule/terms';
import { dropNotice, sendNotice } from './notices';
import { type OpenPlace, placeFor, openPlaces, type Target, type Wish } from './open-places';
import { termPlaces } from '../seats/availability';
import { getRequest } from './request-list';
import { answerStatusPages } from './status-pages';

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

export function requestFor(
  scope: Scope,
  client_id: string,
  { class_id, session_id }: Target,
): Promise<SignupRow | undefined> {
  return scope.db
    .selectFrom('signup_requests')
    .selectAll()
    .where((eb) => eb.and({ client_id, class_id, session_id }))
    .executeTakeFirst();
}

/**
 * One request per client and target, whose id this gives. Asking again keeps a place in the queue;
 * after an answer, it joins the back.
 */
export async function askForPlace(
  scope: Scope,
  client_id: string,
  place: Pick<OpenPlace, 'class_id' | 'session_id' | 'spaces_left'>,
): Promise<string> {
  const { class_id, session_id, spaces_left } = place;
  const asked = {
    status: 'pending',
    was_full: spaces_left === 0,
    requested_at: scope.now,
  } as const;
  const earlier = await requestFor(scope, client_id, place);
  const id = earlier?.id ?? randomUUID();
  if (!earlier) {
    await scope.db
      .insertInto('signup_requests')
      .values({ ...asked, id, client_id, class_id, session_id })
      .execute();
  } else if (earlier.status !== 'pending') {
    await change(scope, id, asked);
    await dropNotice(scope, id);
  }
  return id;
}

async function book(scope: Scope, request: SignupRequest, acceptance: Acceptance): Promise<void> {
  const { client_id, class_id, session_id, name } = request;
  const { book_as, amount, override_capacity } = acceptance;
  const options = { amount, override_capacity };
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
  { notify }: Telling,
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
  const answered = await getRequest(scope, id);
  // Someone who had the place all along is never told "Sorry".
  const booked = answered.booked && !answered.cancelled;
  await answerStatusPages(scope, id, booked ? 'booked' : 'not_booked');
  const refusal = answered.cancelled ? 'cancelled' : 'declined';
  if (notify) await sendNotice(scope, answered, booked ? 'booked' : refusal);
  return answered;
}

export function acceptRequest(
  scope: Scope,
  id: string,
  acceptance: Acceptance,
): Promise<SignupRequest> {
  return answer(scope, id, 'accepted', acceptance, async (request) => {
    if (!request.booked) await book(scope, request, acceptance);
  });
}

export function declineRequest(
  scope: Scope,
  id: string,
  telling: Telling = {},
): Promise<SignupRequest> {
  return answer(scope, id, 'declined', telling);
}
