import {
  addDays,
  type Day,
  MAKE_UP_DAYS,
  type MakeUp,
  makeUpExpiry,
  type MakeUpQuery,
  type Page,
} from '@studio/core';
import type { SelectQueryBuilder } from 'kysely';
import { uniq } from 'lodash-es';

import { matching, requireReferences } from '../../db/filters';
import { newId } from '../../db/ids';
import { pageOf } from '../../db/paging';
import { insertRows } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { Tables } from '../../db/tables';
import type { MakeUpRow, SeatRow } from '../../db/tables/seats';
import { seatKey } from './seats';

type SeatKey = Pick<SeatRow, 'session_id' | 'client_id'>;
type DatedRow = MakeUpRow & { name: string; date: Day; term_id: string; end_date: Day };
export type DatedMakeUp = DatedRow & MakeUp;

function dated(
  scope: Scope,
): SelectQueryBuilder<Tables, 'make_ups' | 'sessions' | 'terms', DatedRow> {
  return scope.db
    .selectFrom('make_ups')
    .innerJoin('sessions', 'sessions.id', 'make_ups.session_id')
    .innerJoin('terms', 'terms.id', 'sessions.term_id')
    .selectAll('make_ups')
    .select(['sessions.name', 'sessions.date', 'sessions.term_id', 'terms.end_date'])
    .where('exchanged_at', 'is', null);
}

function withExpiry(row: DatedRow): DatedMakeUp {
  return { ...row, expires_on: makeUpExpiry(row.date, row.end_date) };
}

export async function listMakeUps(scope: Scope, query: MakeUpQuery): Promise<Page<MakeUp>> {
  await requireReferences(scope, query);
  let makeUps = matching(dated(scope), { client_id: query.client_id });
  if (query.usable) {
    const earliest = addDays(scope.today, -MAKE_UP_DAYS);
    makeUps = makeUps
      .where('booking_id', 'is', null)
      .where((eb) => eb('terms.end_date', '>=', scope.today).or('sessions.date', '>=', earliest));
  }
  return pageOf(makeUps, query, { by: ['sessions.date', 'make_ups.id'] }, withExpiry);
}

/** Spent and expired ones too, by the session missed. `makeUpToUse` picks among them. */
export async function makeUpsOf(
  scope: Scope,
  clientIds: readonly string[],
): Promise<DatedMakeUp[]> {
  if (clientIds.length === 0) return [];
  const makeUps = dated(scope).where('client_id', 'in', clientIds).orderBy('sessions.starts_at');
  return (await makeUps.execute()).map(withExpiry);
}

/** Unspent, and good for a session today or later. */
export async function usableMakeUps(scope: Scope, clientId: string): Promise<DatedMakeUp[]> {
  return (await makeUpsOf(scope, [clientId])).filter(
    ({ booking_id, expires_on }) => booking_id === null && expires_on >= scope.today,
  );
}

/** How many of one client's make-ups count towards a term's limit. */
export function earnedIn(makeUps: readonly DatedMakeUp[], termId: string): number {
  return makeUps.filter(({ reason, term_id }) => reason === 'away' && term_id === termId).length;
}

/** The make-ups given for these seats. */
export async function makeUpsFor(scope: Scope, seats: readonly SeatKey[]): Promise<MakeUpRow[]> {
  if (seats.length === 0) return [];
  const wanted = new Set(seats.map(seatKey));
  const makeUps = await scope.db
    .selectFrom('make_ups')
    .selectAll()
    .where('session_id', 'in', uniq(seats.map(({ session_id }) => session_id)))
    .execute();
  return makeUps.filter((makeUp) => wanted.has(seatKey(makeUp)));
}

/** Nobody gets a second one for the same session. */
export async function giveMakeUps(
  scope: Scope,
  seats: readonly SeatKey[],
  reason: 'away' | 'cancelled',
): Promise<void> {
  const given = new Set((await makeUpsFor(scope, seats)).map(seatKey));
  await insertRows(
    scope,
    'make_ups',
    seats
      .filter((seat) => !given.has(seatKey(seat)))
      .map(({ session_id, client_id }) => ({
        id: newId(),
        session_id,
        client_id,
        reason,
        booking_id: null,
        exchanged_at: null,
      })),
  );
}

/** A spent make-up stays spent. */
export async function withdrawMakeUps(scope: Scope, seats: readonly SeatKey[]): Promise<void> {
  const unspent = (await makeUpsFor(scope, seats)).filter(({ booking_id }) => booking_id === null);
  if (unspent.length === 0) return;
  const ids = unspent.map(({ id }) => id);
  await scope.db.deleteFrom('make_ups').where('id', 'in', ids).execute();
}

export async function spendMakeUp(scope: Scope, id: string, bookingId: string): Promise<void> {
  await scope.db
    .updateTable('make_ups')
    .set({ booking_id: bookingId })
    .where('id', '=', id)
    .execute();
}

export async function returnMakeUps(scope: Scope, bookingIds: readonly string[]): Promise<void> {
  if (bookingIds.length === 0) return;
  await scope.db
    .updateTable('make_ups')
    .set({ booking_id: null })
    .where('booking_id', 'in', bookingIds)
    .execute();
}

export async function exchangeMakeUps(scope: Scope, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  await scope.db
    .updateTable('make_ups')
    .set({ exchanged_at: scope.now })
    .where('id', 'in', ids)
    .execute();
}

/** Puts a session's make-ups back as they were before it was cancelled, except those spent. */
export async function undoMakeUps(scope: Scope, sessionIds: readonly string[]): Promise<void> {
  await scope.db
    .deleteFrom('make_ups')
    .where('session_id', 'in', sessionIds)
    .where('reason', '=', 'cancelled')
    .where('booking_id', 'is', null)
    .execute();
  await scope.db
    .updateTable('make_ups')
    .set((eb) => ({
      exchanged_at: null,
      reason: eb
        .case()
        .when('reason', '=', 'cancelled')
        .then('restored' as const)
        .else(eb.ref('reason'))
        .end(),
    }))
    .where('session_id', 'in', sessionIds)
    .execute();
}
