import { addMs, DAY_MS, type RequestOutcome } from '@studio/core';

import type { Scope } from '../../db/store';
import { sha256 } from '../../secrets';
import { newLinkToken } from '../clients/links';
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
  await scope.db
    .updateTable('status_pages')
    .set({ status })
    .where('request_id', '=', requestId)
    .where('status', 'in', ['pending', 'waiting'])
    .execute();
}
