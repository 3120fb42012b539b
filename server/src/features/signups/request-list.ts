import {
  fullName,
  type Page,
  type SignupQuery,
  type SignupRequest,
  spacesLeft,
} from '@studio/core';
import type { SelectQueryBuilder } from 'kysely';
import { groupBy, uniq } from 'lodash-es';

import { matching } from '../../db/filters';
import { pageOf } from '../../db/paging';
import type { Scope } from '../../db/store';
import type { Tables } from '../../db/tables';
import type { BookingRow } from '../../db/tables/bookings';
import type { SignupRow } from '../../db/tables/signups';
import { notFound } from '../../refusal';
import { decimal } from '../../amounts';
import { type TermPlace, termPlaces } from '../seats/availability';
import { seatKey, seatsIn } from '../seats/seats';

type NamedRow = SignupRow & { first_name: string; last_name: string };
type NamedRequests = SelectQueryBuilder<Tables, 'signup_requests' | 'clients', NamedRow>;

const OLDEST_FIRST = ['requested_at', 'signup_requests.id'] as const;

function requests(scope: Scope): NamedRequests {
  return scope.db
    .selectFrom('signup_requests')
    .innerJoin('clients', 'clients.id', 'signup_requests.client_id')
    .selectAll('signup_requests')
    .select(['first_name', 'last_name'])
    .where('deleted_at', 'is', null);
}

/**
 * A pending request lapses once nothing that it asks for is yet to start. One for a cancelled
 * session stays until that session's time, as the person has still to be told.
 */
function unlapsed(scope: Scope): NamedRequests {
  return requests(scope).where((eb) =>
    eb('status', '!=', 'pending').or(
      eb.exists(
        eb
          .selectFrom('sessions')
          .select('sessions.id')
          .whereRef('sessions.class_id', '=', 'signup_requests.class_id')
          .where((inner) =>
            inner('session_id', '=', inner.ref('sessions.id')).or(
              inner('session_id', 'is', null).and('cancelled_by', 'is', null),
            ),
          )
          .where('starts_at', '>', scope.now),
      ),
    ),
  );
}

/** Everything about one class that its requests are judged by. */
function describerFor(
  scope: Scope,
  place: TermPlace,
  bookings: BookingRow[],
  seated: Set<string>,
  pending: NamedRow[],
): (row: NamedRow) => SignupRequest {
  const sessionOf = (row: SignupRow): TermPlace['sessions'][number] | undefined =>
    place.sessions.find(({ id }) => id === row.session_id);
  const live = groupBy(
    bookings.filter(({ status }) => status === 'booked'),
    'client_id',
  );
  const isBooked = ({ client_id, session_id }: SignupRow): boolean =>
    session_id === null
      ? (live[client_id] ?? []).some(({ type }) => type === 'term')
      : seated.has(seatKey({ client_id, session_id }));
  const unbooked = pending.filter((row) => !isBooked(row));

  return (row) => {
    const session = sessionOf(row);
    const cancelled = Boolean(session?.cancelled_by);
    const room = session ? spacesLeft(session) : place.room;
    const queue = unbooked.filter(({ session_id }) => session_id === row.session_id);
    const position = queue.findIndex(({ id }) => id === row.id) + 1 || null;
    const givenUp = bookings.filter(
      ({ cancelled_at, session_id }) =>
        cancelled_at !== null &&
        cancelled_at >= row.requested_at &&
        (!session || session_id === null || session_id === session.id),
    );
    // It may have filled after the request was made: then all its room has been given up since.
    const waited = !cancelled && (row.was_full || room <= givenUp.length);
    return {
      ...row,
      client_name: fullName(row),
      term_id: place.template.term_id,
      name: (session ?? place.template).name,
      date: (session ?? place.ahead[0])?.date ?? null,
      start_time: (session ?? place.template).start_time,
      price: decimal(scope, session?.drop_in_price ?? place.price),
      full: room === 0,
      cancelled,
      booked: isBooked(row),
      position,
      waiting: waited && position !== null && position > room,
      place_freed: waited && position !== null && position <= room,
    };
  };
}

async function described(scope: Scope, rows: NamedRow[]): Promise<SignupRequest[]> {
  if (rows.length === 0) return [];
  const classIds = uniq(rows.map(({ class_id }) => class_id));
  const bookings = await scope.db
    .selectFrom('bookings')
    .selectAll()
    .where('class_id', 'in', classIds)
    .execute();
  const pending = await unlapsed(scope)
    .where('status', '=', 'pending')
    .where('signup_requests.class_id', 'in', classIds)
    .orderBy(OLDEST_FIRST[0])
    .orderBy(OLDEST_FIRST[1])
    .execute();
  const askedFor = uniq([...rows, ...pending].flatMap(({ session_id }) => session_id ?? []));
  const seats = await seatsIn(scope, askedFor);
  const seated = new Set(seats.filter(({ state }) => state !== 'held').map(seatKey));
  const describers = new Map(
    (await termPlaces(scope, classIds)).map((place) => {
      const ofClass = ({ class_id }: { class_id: string }): boolean =>
        class_id === place.template.id;
      const describe = describerFor(
        scope,
        place,
        bookings.filter(ofClass),
        seated,
        pending.filter(ofClass),
      );
      return [place.template.id, describe];
    }),
  );
  return rows.flatMap((row) => describers.get(row.class_id)?.(row) ?? []);
}

export async function listRequests(scope: Scope, query: SignupQuery): Promise<Page<SignupRequest>> {
  const rows = matching(unlapsed(scope), { status: query.status });
  const page = await pageOf(rows, query, { by: OLDEST_FIRST }, (row) => row);
  return { ...page, items: await described(scope, page.items) };
}

export async function getRequest(scope: Scope, id: string): Promise<SignupRequest> {
  const rows = await requests(scope).where('signup_requests.id', '=', id).execute();
  const [request] = await described(scope, rows);
  if (!request) throw notFound('sign-up request');
  return request;
}
