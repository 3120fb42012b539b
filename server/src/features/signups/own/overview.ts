import type { Booking, Instant, OwnSummary, SignupRequest } from '@studio/core';
import { sortBy, uniqBy } from 'lodash-es';

import { requireRow } from '../../../db/rows';
import type { Scope } from '../../../db/store';
import type { ClientRow } from '../../../db/tables/clients';
import type { SessionRow } from '../../../db/tables/schedule';
import { decimal } from '../../../amounts';
import { balancesOf } from '../../money/balances';
import { pendingOf } from '../request-list';
import { ownWayToPay, type Wallet, walletOf, type WayToPay } from './paying';
import { type ClassSession, classSessions } from './sessions';

export type OwnSession = ClassSession &
  Pick<OwnSummary['sessions'][number], 'state'> &
  Pick<Booking, 'type'>;

/** An offer shows only once they have been told of it. `pays` is given with one for a session. */
export type OwnRequest = SignupRequest & { pays?: WayToPay };

export function awaitsAnswer({ offer, needs_credit }: OwnRequest): boolean {
  return offer !== null && !needs_credit;
}

/** All that a client's own page may know of them. Of their details, that is the first name. */
export interface Overview {
  first_name: string;
  owed: string;
  on_account: string;
  wallet: Wallet;
  sessions: OwnSession[];
  requests: OwnRequest[];
}

function stateOf(session: SessionRow, seat: string): OwnSession['state'] {
  if (session.cancelled_by !== null) return 'cancelled';
  return seat === 'away' ? 'away' : 'booked';
}

/** By time. A single booking that lost its session has no seat, but they still need to see that. */
export async function ownSessions(
  scope: Scope,
  clientId: string,
  after: Instant,
): Promise<OwnSession[]> {
  const later = classSessions(scope).where('sessions.starts_at', '>', after);
  const seated = await later
    .innerJoin('seats', 'seats.session_id', 'sessions.id')
    .innerJoin('bookings', 'bookings.id', 'seats.booking_id')
    .select(['seats.state', 'bookings.type'])
    .where('bookings.client_id', '=', clientId)
    .execute();
  const lost = await later
    .innerJoin('bookings', 'bookings.session_id', 'sessions.id')
    .select('bookings.type')
    .where((eb) => eb.and({ 'bookings.client_id': clientId, 'bookings.lost_session': true }))
    .where('sessions.cancelled_by', 'is not', null)
    .execute();
  const sessions = [
    ...seated.map((session) => ({ ...session, state: stateOf(session, session.state) })),
    ...lost.map((session) => ({ ...session, state: 'cancelled' as const })),
  ];
  return sortBy(uniqBy(sessions, 'id'), 'starts_at', 'id');
}

async function ownRequests(scope: Scope, clientId: string): Promise<OwnRequest[]> {
  const requests: OwnRequest[] = [];
  for (const request of await pendingOf(scope, clientId)) {
    const { offer, session_id, waiting, place_freed } = request;
    if (request.booked) continue;
    if (offer?.told_at == null) {
      requests.push({ ...request, offer: null, waiting: waiting || place_freed });
    } else if (session_id === null) {
      requests.push(request);
    } else {
      const { pays_with } = await requireRow(scope, 'signup_requests', request.id, 'request');
      requests.push({
        ...request,
        pays: await ownWayToPay(scope, session_id, clientId, pays_with === 'make_up'),
      });
    }
  }
  return requests;
}

export async function overviewOf(scope: Scope, { id, first_name }: ClientRow): Promise<Overview> {
  const [sessions, wallet, requests, balances] = await Promise.all([
    ownSessions(scope, id, scope.now),
    walletOf(scope, id),
    ownRequests(scope, id),
    balancesOf(scope, [id]),
  ]);
  const { owed = 0, on_account = 0 } = balances.get(id) ?? {};
  return {
    first_name,
    owed: decimal(scope, owed),
    on_account: decimal(scope, on_account),
    wallet,
    sessions,
    requests,
  };
}
