import { chunk, groupBy, uniq, uniqBy } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { SeatRow } from '../../db/tables/seats';
import { storeSeatCounts } from '../schedule/sessions';

const SEATS_PER_STATEMENT = 1000;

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

export function seatsIn(
  scope: Scope,
  sessionIds: readonly string[],
  clientIds?: readonly string[],
): Promise<SeatRow[]> {
  if (sessionIds.length === 0 || clientIds?.length === 0) return Promise.resolve([]);
  const seats = scope.db
    .selectFrom('seats')
    .select(SEAT_COLUMNS)
    .where('session_id', 'in', sessionIds);
  return (clientIds ? seats.where('client_id', 'in', clientIds) : seats).execute();
}

export async function seatOf(
  scope: Scope,
  sessionId: string,
  clientId: string,
): Promise<SeatRow | undefined> {
  return (await seatsIn(scope, [sessionId], [clientId]))[0];
}

/** Clients who leave the same sessions share a statement. */
async function removeSeats(scope: Scope, seats: readonly SeatKey[]): Promise<void> {
  const leavers = Object.entries(groupBy(seats, 'client_id')).map(([clientId, own]) => ({
    clientId,
    sessionIds: own.map(({ session_id }) => session_id).sort(),
  }));
  for (const alike of Object.values(groupBy(leavers, 'sessionIds'))) {
    const clientIds = alike.map(({ clientId }) => clientId);
    await scope.db
      .deleteFrom('seats')
      .where('session_id', 'in', alike[0]?.sessionIds ?? [])
      .where('client_id', 'in', clientIds)
      .execute();
  }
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

/** The only code that writes seats, and so the only cause of a change to a session's counts. */
export async function writeSeats(
  scope: Scope,
  { save = [], remove = [] }: { save?: readonly SeatRow[]; remove?: readonly SeatKey[] },
): Promise<void> {
  await removeSeats(scope, remove);
  for (const batch of chunk(save, SEATS_PER_STATEMENT)) {
    await scope.db
      .insertInto('seats')
      .values(batch)
      .onConflict((clash) =>
        clash.columns(['studio_id', 'session_id', 'client_id']).doUpdateSet((eb) => ({
          state: eb.ref('excluded.state'),
          booking_id: eb.ref('excluded.booking_id'),
          request_id: eb.ref('excluded.request_id'),
        })),
      )
      .execute();
  }
  const sessionIds = uniq([...save, ...remove].map(({ session_id }) => session_id));
  if (sessionIds.length > 0) await recount(scope, sessionIds);
}
