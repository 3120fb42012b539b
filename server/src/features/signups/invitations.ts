import { addDays, instantAt, type TermCopy } from '@studio/core';
import { uniqBy } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { ClassRow } from '../../db/tables/schedule';
import { invalid } from '../../refusal';
import { requireClients } from '../clients/clients';
import { termPlaces } from '../seats/availability';
import { holdSeats } from '../seats/holds';
import { joinQueues, type NewRow, termRequest } from './asking';
import { advanceQueues } from './waiting-list';

/** Next term's class, by the id of the one that it was copied from. */
type Copies = ReadonlyMap<string, Omit<ClassRow, 'studio_id'>>;

function requestsIn(copies: Copies, of: { class_id: string; client_id: string }[]): NewRow[] {
  return of.flatMap(({ class_id, client_id }) => {
    const copy = copies.get(class_id);
    return copy ? { ...termRequest(copy, client_id), was_full: true } : [];
  });
}

async function invitations(scope: Scope, copies: Copies, copy: TermCopy): Promise<NewRow[]> {
  const { invite_client_ids: clientIds = [], reply_by } = copy;
  if (clientIds.length === 0) return [];
  await requireClients(scope, clientIds);
  if (!reply_by || reply_by < scope.today) {
    throw invalid({ reply_by: 'Choose the last day to reply, from today on.' });
  }
  const [invited, booked] = [new Set(clientIds), new Set(copy.client_ids)];
  const places = await scope.db
    .selectFrom('bookings')
    .innerJoin('clients', 'clients.id', 'bookings.client_id')
    .select(['class_id', 'client_id'])
    .where('class_id', 'in', [...copies.keys()])
    .where((eb) => eb.and({ type: 'term', status: 'booked' }))
    .orderBy('sort_name')
    .execute();
  const offer = {
    stage: 'offered',
    reply_by,
    offered_at: scope.now,
    told_at: scope.now,
    expires_at: instantAt(addDays(reply_by, 1), '00:00', scope.studio.timezone),
  } as const;
  return requestsIn(copies, places)
    .filter(({ client_id }) => invited.has(client_id) && !booked.has(client_id))
    .map((request) => ({ ...request, ...offer }));
}

/** Those who wait for a term place, or did until the term's last session began. */
async function stillWaiting(scope: Scope, copies: Copies): Promise<NewRow[]> {
  const waiting = await scope.db
    .selectFrom('signup_requests')
    .innerJoin('clients', 'clients.id', 'signup_requests.client_id')
    .select(['class_id', 'client_id'])
    .where('class_id', 'in', [...copies.keys()])
    .where((eb) => eb.and({ session_id: null, was_full: true, deleted_at: null }))
    .where((eb) => eb('status', '=', 'pending').or('reason', '=', 'started'))
    .orderBy('requested_at')
    .execute();
  return requestsIn(copies, waiting);
}

/** Starts next term's queues: the invited hold their old places, and those who waited come next. */
export async function carryQueuesOver(scope: Scope, copies: Copies, copy: TermCopy): Promise<void> {
  const invited = await invitations(scope, copies, copy);
  const requests = [...invited, ...(await stillWaiting(scope, copies))];
  if (requests.length === 0) return;
  await joinQueues(
    scope,
    uniqBy(requests, ({ class_id, client_id }) => class_id + client_id),
  );

  const places = await termPlaces(
    scope,
    [...copies.values()].map(({ id }) => id),
  );
  const aheadIn = new Map(places.map(({ template, ahead }) => [template.id, ahead]));
  await holdSeats(
    scope,
    invited.map(({ id, client_id, class_id }) => ({
      request_id: id,
      client_id,
      sessions: aheadIn.get(class_id) ?? [],
    })),
  );
  await advanceQueues(scope, { keepTermOffers: true });
}

/** The clients who hold an offer or invitation in a term, and so may yet count in it. */
export async function invitedTo(scope: Scope, termId: string): Promise<string[]> {
  const invited = await scope.db
    .selectFrom('signup_requests')
    .select('client_id')
    .distinct()
    .where((eb) => eb.and({ status: 'pending', term_id: termId }))
    .where('offered_at', 'is not', null)
    .execute();
  return invited.map(({ client_id }) => client_id);
}
