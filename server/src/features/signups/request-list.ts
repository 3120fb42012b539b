import {
  fullName,
  type Page,
  type PriceLimit,
  priceWithin,
  type SignupQuery,
  type SignupRequest,
  spacesLeft,
} from '@studio/core';
import type { SelectQueryBuilder } from 'kysely';
import { uniq } from 'lodash-es';

import { decimal } from '../../amounts';
import { matching, requireReferences } from '../../db/filters';
import { pageOf } from '../../db/paging';
import type { Scope } from '../../db/store';
import type { Tables } from '../../db/tables';
import type { SignupRow } from '../../db/tables/signups';
import { notFound } from '../../refusal';
import { priceLimits } from '../bookings/places';
import { holdsSeats, pendingIn, type Queue, queuesOf } from './queue';
import { asItStands } from './telling';

type NamedRow = SignupRow & { first_name: string; last_name: string };
type NamedRequests = SelectQueryBuilder<Tables, 'signup_requests' | 'clients', NamedRow>;

function requests(scope: Scope): NamedRequests {
  return scope.db
    .selectFrom('signup_requests')
    .innerJoin('clients', 'clients.id', 'signup_requests.client_id')
    .selectAll('signup_requests')
    .select(['first_name', 'last_name'])
    .where('deleted_at', 'is', null);
}

/** Those in the queue who want a seat that this request wants, itself among them. */
function rivalsOf(row: SignupRow, queue: Queue): SignupRow[] {
  return queue.requests.filter(
    (other) =>
      (row.session_id === null ||
        other.session_id === null ||
        other.session_id === row.session_id) &&
      !queue.hasPlace(other),
  );
}

type Standing = Pick<
  SignupRequest,
  'position' | 'waiting' | 'place_freed' | 'out_of_turn' | 'full_on'
>;

const OUT_OF_THE_QUEUE: Standing = {
  position: null,
  waiting: false,
  place_freed: false,
  out_of_turn: false,
  full_on: [],
};

function standingOf(row: SignupRow, queue: Queue): Standing {
  const rivals = rivalsOf(row, queue);
  const index = rivals.findIndex(({ id }) => id === row.id);
  if (index < 0) return OUT_OF_THE_QUEUE;
  const blocking = holdsSeats(row) ? [] : queue.blocking(row);
  const place_freed = row.stage !== null && blocking.length === 0;
  return {
    position: index + 1,
    place_freed,
    waiting: row.was_full && !place_freed,
    out_of_turn:
      blocking.some(({ held_count }) => held_count > 0) ||
      (blocking.length > 0 && rivals.slice(0, index).some(({ was_full }) => was_full)),
    full_on: blocking.map(({ date }) => date),
  };
}

function requestView(
  scope: Scope,
  row: NamedRow,
  queue: Queue | undefined,
  limits: PriceLimit[],
): SignupRequest {
  const { told_at, expires_at, stage, date, start_time } = row;
  const session = queue?.sessionOf(row);
  const forTerm = row.session_id === null ? queue?.place : undefined;
  const places_left = session ? spacesLeft(session) : (forTerm?.room ?? 0);
  const hasMoved = session && (session.date !== date || session.start_time !== start_time);
  const isAway = session && queue?.seatIn(session.id, row)?.state === 'away';
  const usual = session?.drop_in_price ?? forTerm?.price ?? 0;
  return {
    ...asItStands(row, queue),
    ...(queue ? standingOf(row, queue) : OUT_OF_THE_QUEUE),
    client_name: fullName(row),
    price: decimal(scope, isAway ? 0 : priceWithin(limits, row, usual)),
    places_left,
    full: places_left === 0 && !holdsSeats(row),
    cancelled: row.reason === 'cancelled' || Boolean(session?.cancelled_by),
    booked: !isAway && (queue?.hasPlace(row) ?? false),
    first_asked: hasMoved && date !== null ? { date, start_time } : null,
    offer: holdsSeats(row) ? { told_at, expires_at } : null,
    needs_credit: stage === 'needs_credit',
  };
}

async function described(scope: Scope, rows: NamedRow[]): Promise<SignupRequest[]> {
  if (rows.length === 0) return [];
  const classIds = uniq(rows.map(({ class_id }) => class_id));
  const queues = await queuesOf(scope, classIds, await pendingIn(scope, classIds));
  const limits = await priceLimits(
    scope,
    rows.filter(({ status }) => status === 'pending'),
  );
  return rows.map((row) => requestView(scope, row, queues.get(row.class_id), limits));
}

export async function listRequests(scope: Scope, query: SignupQuery): Promise<Page<SignupRequest>> {
  await requireReferences(scope, query);
  const { status, class_id, term_id } = query;
  const rows = matching(requests(scope), { status, class_id, term_id });
  const page = await pageOf(
    rows,
    query,
    { by: ['requested_at', 'signup_requests.id'] },
    (row) => row,
  );
  return { ...page, items: await described(scope, page.items) };
}

/** Pending requests, oldest first: one client's, or everyone's. */
export async function pendingOf(scope: Scope, client_id?: string): Promise<SignupRequest[]> {
  const rows = matching(requests(scope), { client_id, status: 'pending' });
  return described(scope, await rows.orderBy('requested_at').execute());
}

export async function getRequest(scope: Scope, id: string): Promise<SignupRequest> {
  const rows = await requests(scope).where('signup_requests.id', '=', id).execute();
  const [request] = await described(scope, rows);
  if (!request) throw notFound('sign-up request');
  return request;
}
