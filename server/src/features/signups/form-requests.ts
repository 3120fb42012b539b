import type { Scope } from '../../db/store';
import { retakeSeat } from '../seats/seating';
import { seatOf } from '../seats/seats';
import { askForPlace, requestFor } from './asking';
import { recordChange } from './client-changes';
import type { OpenPlace } from './open-places';
import { getRequest } from './request-list';
import { acceptRequest } from './requests';
import { asClient, booksAtOnce } from './self-booking';
import { openStatusPage } from './status-pages';

/** They will be told that they are booked, so it is as if they had turned up: never refused. */
async function endAbsence(scope: Scope, clientId: string, place: OpenPlace): Promise<void> {
  const seat =
    place.session_id === null ? undefined : await seatOf(scope, place.session_id, clientId);
  if (seat?.state !== 'away') return;
  await retakeSeat(scope, seat);
  await recordChange(scope, clientId, 'back', place);
}

/** Asks for the place, or books it, as it would for a stranger. Gives the status page's path. */
export async function askByForm(scope: Scope, clientId: string, place: OpenPlace): Promise<string> {
  const id = await askForPlace(scope, clientId, place);
  if (place.spaces_left === 0) return openStatusPage(scope, id, place, 'waiting');
  const { term_id } = await getRequest(scope, id);
  if (!place.advertised || !(await booksAtOnce(scope, term_id, null))) {
    return openStatusPage(scope, id, place, 'pending');
  }
  await endAbsence(scope, clientId, place);
  const { booked } = await getRequest(scope, id);
  await acceptRequest(asClient(scope), id, { notify: !booked });
  if (!booked) await recordChange(scope, clientId, 'booked', place);
  return openStatusPage(scope, id, place, 'booked');
}

/** A double submit undoes no yes. After a no, it is a new request. */
export async function askAgainByForm(
  scope: Scope,
  clientId: string,
  place: OpenPlace,
): Promise<string> {
  const earlier = await requestFor(scope, clientId, place);
  return earlier?.status === 'accepted' && (await getRequest(scope, earlier.id)).booked
    ? openStatusPage(scope, earlier.id, place, 'booked')
    : askByForm(scope, clientId, place);
}
