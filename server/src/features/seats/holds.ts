import { uniq, uniqBy } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { SeatRow } from '../../db/tables/seats';
import { SEAT_COLUMNS, seatKey, seatsIn, writeSeats } from './seats';

export interface Hold {
  request_id: string;
  client_id: string;
  sessions: readonly { id: string }[];
}

/** Skips a session where the client has a seat already. The caller has checked for room. */
export async function holdSeats(scope: Scope, holds: readonly Hold[]): Promise<void> {
  const wanted = holds.flatMap(({ request_id, client_id, sessions }) =>
    sessions.map(({ id: session_id }): SeatRow => ({
      session_id,
      client_id,
      state: 'held',
      booking_id: null,
      request_id,
    })),
  );
  const existing = await seatsIn(
    scope,
    uniq(wanted.map(({ session_id }) => session_id)),
    uniq(holds.map(({ client_id }) => client_id)),
  );
  const taken = new Set(existing.map(seatKey));
  const add = uniqBy(wanted, seatKey).filter((seat) => !taken.has(seatKey(seat)));
  await writeSeats(scope, { add });
}

/** A held seat that its client then booked is no longer among them. */
export function heldSeats(scope: Scope, requestIds: readonly string[]): Promise<SeatRow[]> {
  if (requestIds.length === 0) return Promise.resolve([]);
  return scope.db
    .selectFrom('seats')
    .select(SEAT_COLUMNS)
    .where('request_id', 'in', requestIds)
    .execute();
}

export async function releaseSeats(scope: Scope, requestIds: readonly string[]): Promise<void> {
  await writeSeats(scope, { remove: await heldSeats(scope, requestIds) });
}
