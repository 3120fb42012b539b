import {
  type Expression,
  expressionBuilder,
  type InsertQueryBuilder,
  type InsertResult,
  sql,
  type SqlBool,
} from 'kysely';
import { chunk, groupBy, uniq, uniqBy } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { Tables } from '../../db/tables';
import type { SeatRow } from '../../db/tables/seats';
import { storeSeatCounts } from '../schedule/sessions';

const CLIENTS_PER_STATEMENT = 1000;
/** For more clients than this, reading each session's seats is quicker than looking for theirs. */
const MOST_LOOKED_UP = 25;

export const SEAT_COLUMNS = [
  'seats.session_id',
  'seats.client_id',
  'seats.state',
  'seats.booking_id',
  'seats.request_id',
] as const;

type SeatKey = Pick<SeatRow, 'session_id' | 'client_id'>;

export function seatKey({ session_id, client_id }: SeatKey): string {
  return session_id + client_id;
}

/** The seats, booked or away, of these clients. Only their bookings lead to them by an index. */
export function bookedBy(clientIds: readonly string[]): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'seats'>();
  const theirs = eb.selectFrom('bookings as own').where('own.client_id', 'in', clientIds);
  return eb('seats.booking_id', 'in', theirs.select('own.id'));
}

export async function seatsIn(
  scope: Scope,
  sessionIds: readonly string[],
  clientIds?: readonly string[],
): Promise<SeatRow[]> {
  if (sessionIds.length === 0 || clientIds?.length === 0) return [];
  const seats = scope.db
    .selectFrom('seats')
    .select(SEAT_COLUMNS)
    .where('session_id', 'in', sessionIds);
  if (!clientIds) return seats.execute();
  if (clientIds.length <= MOST_LOOKED_UP)
    return seats.where('client_id', 'in', clientIds).execute();
  const wanted = new Set(clientIds);
  return (await seats.execute()).filter(({ client_id }) => wanted.has(client_id));
}

export async function seatOf(
  scope: Scope,
  sessionId: string,
  clientId: string,
): Promise<SeatRow | undefined> {
  return (await seatsIn(scope, [sessionId], [clientId]))[0];
}

/** Some clients, who each have a seat in every one of some sessions. */
interface Block<Seat> {
  sessionIds: string[];
  /** One of each client's seats, which stands for the rest. */
  seats: Seat[];
}

/** A class's seats for a term are one block, so they take one short statement. */
function inBlocks<Seat extends SeatKey>(
  seats: readonly Seat[],
  kindOf: (seat: Seat) => string,
): Block<Seat>[] {
  const rows = Object.values(groupBy(seats, kindOf)).map((alike) => ({
    sessionIds: alike.map(({ session_id }) => session_id).sort(),
    first: alike.slice(0, 1),
  }));
  return Object.values(groupBy(rows, 'sessionIds'))
    .flatMap((alike) => chunk(alike, CLIENTS_PER_STATEMENT))
    .map((alike) => ({
      sessionIds: alike[0]?.sessionIds ?? [],
      seats: alike.flatMap(({ first }) => first),
    }));
}

async function removeSeats(scope: Scope, { sessionIds, seats }: Block<SeatKey>): Promise<void> {
  const clientIds = seats.map(({ client_id }) => client_id);
  await scope.db
    .deleteFrom('seats')
    .where('session_id', 'in', sessionIds)
    .where('client_id', 'in', clientIds)
    .execute();
}

function insertOf(
  scope: Scope,
  { sessionIds, seats }: Block<SeatRow>,
): InsertQueryBuilder<Tables, 'seats', InsertResult> {
  const holders = seats.map(
    ({ client_id, state, booking_id, request_id }) =>
      sql`(${client_id}, ${state}, ${booking_id}, ${request_id})`,
  );
  return scope.db
    .insertInto('seats')
    .columns(['session_id', 'client_id', 'state', 'booking_id', 'request_id'])
    .expression((eb) =>
      eb
        .selectFrom('sessions')
        .crossJoin(sql`(values ${sql.join(holders)})`.as('holders'))
        .select('sessions.id')
        .selectAll('holders')
        .where('sessions.id', 'in', sessionIds),
    );
}

async function saveSeats(scope: Scope, block: Block<SeatRow>): Promise<void> {
  await insertOf(scope, block)
    .onConflict((clash) =>
      clash.columns(['studio_id', 'session_id', 'client_id']).doUpdateSet((eb) => ({
        state: eb.ref('excluded.state'),
        booking_id: eb.ref('excluded.booking_id'),
        request_id: eb.ref('excluded.request_id'),
      })),
    )
    .execute();
}

async function recount(scope: Scope, sessionIds: string[]): Promise<void> {
  const counts = await scope.db
    .selectFrom('seats')
    .select(({ fn }) => [
      'session_id as id',
      fn.countAll<number>().filterWhere('state', '=', 'booked').as('booked_count'),
      fn.countAll<number>().filterWhere('state', '=', 'held').as('held_count'),
    ])
    .where('session_id', 'in', sessionIds)
    .groupBy('session_id')
    .execute();
  const empty = sessionIds.map((id) => ({ id, booked_count: 0, held_count: 0 }));
  await storeSeatCounts(scope, uniqBy([...counts, ...empty], 'id'));
}

interface SeatChanges {
  /** Known to be new, which saves looking for each. */
  add?: readonly SeatRow[];
  save?: readonly SeatRow[];
  remove?: readonly SeatKey[];
}

const holderOf = ({ client_id, state, booking_id, request_id }: SeatRow): string =>
  [client_id, state, booking_id, request_id].join();

/** The only code that writes seats, and so the only cause of a change to a session's counts. */
export async function writeSeats(
  scope: Scope,
  { add = [], save = [], remove = [] }: SeatChanges,
): Promise<void> {
  const removed = inBlocks(remove, ({ client_id }) => client_id);
  const [added, saved] = [inBlocks(add, holderOf), inBlocks(save, holderOf)];
  for (const block of removed) await removeSeats(scope, block);
  for (const block of added) await insertOf(scope, block).execute();
  for (const block of saved) await saveSeats(scope, block);
  const sessionIds = uniq([...removed, ...added, ...saved].flatMap((block) => block.sessionIds));
  if (sessionIds.length > 0) await recount(scope, sessionIds);
}
