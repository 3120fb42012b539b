import { addMs, DAY_MS, type RequestOutcome } from '@studio/core';

import { decimal } from '../../amounts';
import type { Scope } from '../../db/store';
import { sha256 } from '../../secrets';
import { newLinkToken } from '../clients/links';
import { termPlaces } from '../seats/availability';
import type { OpenPlace } from './open-places';

/** Longer than a term, for someone who waits for a place in it. */
const KEPT_MS = 180 * DAY_MS;

/** Gives the page's path. `status` must be what a stranger would have been told. */
export async function openStatusPage(
  scope: Scope,
  request_id: string,
  { class_id, session_id, price }: OpenPlace,
  status: RequestOutcome,
): Promise<string> {
  const token = newLinkToken();
  await scope.db
    .insertInto('status_pages')
    .values({
      token_hash: sha256(token),
      request_id,
      class_id,
      session_id,
      price,
      status,
      expires_at: addMs(scope.now, KEPT_MS),
    })
    .execute();
  return `/status/${token}`;
}

/** When a request ends, for whatever reason. A page that already has its answer keeps it. */
export async function answerStatusPages(
  scope: Scope,
  requestId: string,
  status: 'booked' | 'not_booked',
): Promise<void> {
  const answered = await scope.db
    .updateTable('status_pages')
    .set({ status })
    .where('request_id', '=', requestId)
    .where('status', 'in', ['pending', 'waiting'])
    .returning(['token_hash', 'class_id', 'session_id'])
    .execute();
  if (status !== 'booked') return;
  // A term place costs less after a wait. This is anyone's price today, so it tells nothing of who asked.
  for (const { token_hash, class_id } of answered.filter(({ session_id }) => session_id === null)) {
    const [place] = await termPlaces(scope, [class_id]);
    if (!place) continue;
    await scope.db
      .updateTable('status_pages')
      .set({ price: decimal(scope, place.price) })
      .where('token_hash', '=', token_hash)
      .execute();
  }
}
