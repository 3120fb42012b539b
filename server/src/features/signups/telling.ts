import { offerDeadline } from '@studio/core';

import { decimal } from '../../amounts';
import type { Scope } from '../../db/store';
import type { SignupRow } from '../../db/tables/signups';
import { formatsFor } from '../../formats';
import { findClient } from '../clients/clients';
import { waysSold } from '../listing/ways-sold';
import { gatewayTo } from '../messages/automatic';
import { sendNotice } from './notices';
import { changeRequests } from './outcomes';
import type { Queue } from './queue';
import { booksAtOnce } from './self-booking';

/** The request with its place's name and time as they are now, unless the place has gone. */
export function asItStands<Row extends SignupRow>(request: Row, queue: Queue | undefined): Row {
  const session = queue?.sessionOf(request);
  const forTerm = request.session_id === null ? queue?.place : undefined;
  const { name, start_time } = session ?? forTerm?.template ?? request;
  return { ...request, name, start_time, date: (session ?? forTerm?.ahead[0] ?? request).date };
}

/** Whether an offer can go to the client with no word from the instructor. */
export async function goesByItself(
  scope: Scope,
  queue: Queue,
  request: SignupRow,
): Promise<boolean> {
  const { term_price, drop_in_price } = queue.place.template;
  const sold = waysSold({
    term_price: decimal(scope, term_price),
    drop_in_price: decimal(scope, drop_in_price),
  });
  return (
    scope.sending.channels.length > 0 &&
    (request.session_id === null ? sold.byTerm : sold.bySession) &&
    (await booksAtOnce(scope, request.term_id, request.client_id)) &&
    (await gatewayTo(scope, await findClient(scope, request.client_id))) !== undefined
  );
}

/** Starts the clock of an offer whose seats are held, and tells the client. */
export async function tellOffer(scope: Scope, queue: Queue, request: SignupRow): Promise<void> {
  const { now, studio } = scope;
  const startsAt = queue.sessionOf(request)?.starts_at ?? null;
  const expires_at = offerDeadline(now, startsAt, studio.timezone);
  const offered_at = request.offered_at ?? now;
  await changeRequests(scope, [request], {
    stage: 'offered',
    offered_at,
    told_at: now,
    expires_at,
  });
  const deadline = formatsFor(studio).instant(expires_at);
  await sendNotice(scope, asItStands(request, queue), 'offered', deadline);
}
