import type { Acceptance, RequestRefusal, SignupRequest } from '@studio/core';

import { requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { SignupRow } from '../../db/tables/signups';
import { conflict, invalid, type Refusal } from '../../refusal';
import { comeBack } from '../attendance/absences';
import { createBooking } from '../bookings/book';
import { getTerm, requireOpen } from '../schedule/terms';
import { termPlaces } from '../seats/availability';
import { seatOf } from '../seats/seats';
import { sendNotice } from './notices';
import { endRequest } from './outcomes';
import { ownWayToPay } from './own/paying';
import { holdsSeats } from './queue';
import { getRequest } from './request-list';
import { advanceQueues } from './waiting-list';

/** The request once any deadline of its class has had its effect, however late housekeeping is. */
export async function upToDate(scope: Scope, id: string): Promise<SignupRow> {
  const find = (): Promise<SignupRow> =>
    requireRow(scope, 'signup_requests', id, 'sign-up request');
  scope.roomChanged.add((await find()).class_id);
  await advanceQueues(scope);
  return find();
}

async function bookSingle(
  scope: Scope,
  request: SignupRow,
  session_id: string,
  acceptance: Acceptance,
): Promise<void> {
  const { client_id, pays_with, stage } = request;
  const { book_as, amount, override_capacity } = acceptance;
  if ((await seatOf(scope, session_id, client_id))?.state === 'away') {
    await comeBack(scope, session_id, { client_id, override_capacity });
    return;
  }
  const clientChose = scope.byClient
    ? stage !== null
    : pays_with !== null || stage === 'needs_credit';
  const way =
    book_as === undefined && clientChose
      ? await ownWayToPay(scope, session_id, client_id, pays_with === 'make_up')
      : { type: book_as ?? 'drop_in' };
  await createBooking(scope, { ...way, amount, override_capacity, client_id, session_id });
}

async function bookTerm(scope: Scope, request: SignupRow, acceptance: Acceptance): Promise<void> {
  const { client_id, class_id, term_id } = request;
  if (acceptance.book_as)
    throw invalid({ book_as: 'This request is for a term place. Leave this out.' });
  requireOpen(await getTerm(scope, term_id));
  const [place] = await termPlaces(scope, [class_id]);
  await createBooking(scope, {
    type: 'term',
    client_id,
    class_id,
    starts_on: place?.starts_on,
    amount: acceptance.amount,
    // A session that she filled while the offer stood was her override.
    override_capacity: holdsSeats(request) || acceptance.override_capacity,
  });
}

function alreadyAnswered({
  client_name,
  name,
  status,
  reason,
  session_id,
}: SignupRequest): Refusal {
  if (reason !== 'cancelled' && reason !== 'started') {
    return conflict('already_answered', `${client_name}'s request was already ${status}.`);
  }
  if (session_id === null) return conflict('class_ended', `${name} has no sessions left.`);
  return reason === 'started'
    ? conflict('session_started', 'That session has started.')
    : conflict('session_cancelled', 'That session has been cancelled.');
}

/** Giving the same answer twice changes nothing. */
export async function acceptRequest(
  scope: Scope,
  id: string,
  acceptance: Acceptance,
): Promise<SignupRequest> {
  const row = await upToDate(scope, id);
  const request = await getRequest(scope, id);
  if (row.status === 'accepted') return request;
  if (row.status === 'declined') throw alreadyAnswered(request);

  const wasHeld = holdsSeats(row);
  if (!request.booked) {
    if (row.session_id === null) await bookTerm(scope, row, acceptance);
    else await bookSingle(scope, row, row.session_id, acceptance);
  }
  await endRequest(scope, row, { status: 'accepted' });
  if (acceptance.notify) await sendNotice(scope, request, 'booked');
  await advanceQueues(scope, { keepTermOffers: wasHeld });
  return getRequest(scope, id);
}

export async function declineRequest(
  scope: Scope,
  id: string,
  { notify, reason = 'instructor' }: RequestRefusal = {},
): Promise<SignupRequest> {
  const row = await upToDate(scope, id);
  const request = await getRequest(scope, id);
  if (row.status === 'declined') return request;
  if (row.status === 'accepted') throw alreadyAnswered(request);

  // Someone who had the place all along is never told "Sorry".
  await endRequest(scope, row, { status: 'declined', reason }, request.booked);
  if (notify) await sendNotice(scope, request, request.booked ? 'booked' : 'declined');
  return getRequest(scope, id);
}
