import type { SeatState } from '@studio/core';
import { groupBy, sortBy } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { BookingRow } from '../../db/tables/bookings';
import { bookedBy, SEAT_COLUMNS, writeSeats } from './seats';

const BEST_SEAT_FIRST: SeatState[] = ['booked', 'away', 'held'];
const BEST_MARK_FIRST = [true, false, null];

/** Returns the packs that paid for the marks that gave way. */
async function moveMarks(scope: Scope, fromId: string, toId: string): Promise<string[]> {
  const marks = await scope.db
    .selectFrom('attendance')
    .selectAll()
    .where('client_id', 'in', [fromId, toId])
    .execute();
  const ranked = sortBy(marks, ({ present }) => BEST_MARK_FIRST.indexOf(present));
  const beaten = Object.values(groupBy(ranked, 'session_id')).flatMap((pair) => pair.slice(1));
  if (beaten.length > 0) {
    const ids = beaten.map(({ id }) => id);
    await scope.db.deleteFrom('attendance').where('id', 'in', ids).execute();
  }
  await scope.db
    .updateTable('attendance')
    .set({ client_id: toId })
    .where('client_id', '=', fromId)
    .execute();
  return beaten.flatMap(({ pack_id }) => pack_id ?? []);
}

/**
 * Moves one client's seats, marks and make-ups to another, who already has their bookings. A
 * present mark beats any other. Returns a pack's id for each session that it is owed back.
 */
export async function moveSeats(scope: Scope, fromId: string, toId: string): Promise<string[]> {
  const both = [fromId, toId];
  const anySeat = scope.db.selectFrom('seats').select(SEAT_COLUMNS);
  const seats = [
    ...(await anySeat.where(bookedBy(both)).execute()),
    ...(await anySeat.where('booking_id', 'is', null).where('client_id', 'in', both).execute()),
  ];
  const ranked = sortBy(seats, [
    ({ state }) => BEST_SEAT_FIRST.indexOf(state),
    ({ client_id }) => client_id === fromId,
  ]);
  const winners = Object.values(groupBy(ranked, 'session_id')).flatMap((pair) => pair.slice(0, 1));
  await writeSeats(scope, {
    remove: seats.filter(({ client_id }) => client_id === fromId),
    save: winners
      .filter(({ client_id }) => client_id === fromId)
      .map((seat) => ({ ...seat, client_id: toId })),
  });
  await scope.db
    .updateTable('make_ups')
    .set({ client_id: toId })
    .where('client_id', '=', fromId)
    .execute();
  return moveMarks(scope, fromId, toId);
}

/**
 * Hands a booking's seats and marks to another of the same client. Returns a pack's id for each
 * session that no longer needs one.
 */
export async function carryMarks(
  scope: Scope,
  clientId: string,
  from: BookingRow,
  to: BookingRow,
): Promise<string[]> {
  const onOld = { client_id: clientId, booking_id: from.id };
  const seats = await scope.db
    .selectFrom('seats')
    .select(SEAT_COLUMNS)
    .where((eb) => eb.and(onOld))
    .execute();
  await writeSeats(scope, { save: seats.map((seat) => ({ ...seat, booking_id: to.id })) });

  const marks = await scope.db
    .selectFrom('attendance')
    .select('pack_id')
    .where((eb) => eb.and(onOld))
    .execute();
  const needsPack = to.type === 'pack';
  await scope.db
    .updateTable('attendance')
    .set({ booking_id: to.id, ...(!needsPack && { pack_id: null }) })
    .where((eb) => eb.and(onOld))
    .execute();
  return needsPack ? [] : marks.flatMap(({ pack_id }) => pack_id ?? []);
}
