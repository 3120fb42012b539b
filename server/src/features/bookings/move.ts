import { addDays, type Booking, type BookingMove, type Day } from '@studio/core';
import { max } from 'lodash-es';

import { requireReferences } from '../../db/filters';
import type { Scope } from '../../db/store';
import type { BookingRow } from '../../db/tables/bookings';
import { conflict, invalid } from '../../refusal';
import { itemOf } from '../money/account';
import { fullPriceOf } from '../money/work-out';
import { findClass } from '../schedule/classes';
import { findSession, sessionsWhere } from '../schedule/sessions';
import { bookSession } from './book';
import { findBooking, getBooking } from './bookings';
import { markCancelled } from './cancel';
import { enrol } from './enrol';
import { settleBookings } from './settle';
import { priceSoFar, useOf } from './standing';

async function moveDropIn(scope: Scope, booking: BookingRow, move: BookingMove): Promise<Booking> {
  const { id, client_id, make_up_id } = booking;
  if (!move.session_id) throw invalid({ session_id: 'Choose the session to move it to.' });
  const session = await findSession(scope, move.session_id);
  if ((await useOf(scope, [booking])).attended.has(id)) {
    throw conflict('attended', 'They came to that session, so the drop-in cannot be moved.');
  }
  const usual = fullPriceOf(await itemOf(scope, id));
  await markCancelled(scope, [booking]);
  const moved = await bookSession(scope, session, {
    client_id,
    type: 'drop_in',
    override_capacity: move.override_capacity,
    make_up: make_up_id !== null && (booking.status === 'cancelled' || { id: make_up_id }),
    replaces: booking,
    pricing: { usual, movedFrom: { ref_id: id, price: 0 } },
  });
  return getBooking(scope, moved.id);
}

/** The new place covers only what is still to come. */
async function firstDayIn(scope: Scope, classId: string, old: BookingRow): Promise<Day | null> {
  const sessions = await sessionsWhere(scope, { class_id: classId });
  const last = sessions.findLast(({ starts_at }) => starts_at <= scope.now);
  if (last && last === sessions.at(-1)) {
    throw conflict('class_ended', `${last.name} has no sessions left.`);
  }
  return max([old.starts_on, last && addDays(last.date, 1)]) ?? null;
}

async function moveTermPlace(
  scope: Scope,
  old: BookingRow,
  move: BookingMove & { class_id: string },
): Promise<Booking> {
  const target = await findClass(scope, move.class_id);
  if (target.term_id !== old.term_id) {
    throw invalid({ class_id: 'Choose a class in the same term.' });
  }
  const alreadyThere = conflict('already_booked', 'This client is already enrolled in that class.');
  if (target.id === old.class_id) throw alreadyThere;

  const item = await itemOf(scope, old.id);
  const stands = priceSoFar(item, await useOf(scope, [old]));
  await markCancelled(scope, [old]);
  const [moved] = await enrol(scope, target.id, {
    ...move,
    client_ids: [old.client_id],
    starts_on: await firstDayIn(scope, target.id, old),
    pricing: { usual: item.price - stands, movedFrom: { ref_id: old.id, price: stands } },
  });
  if (!moved) throw alreadyThere;
  await settleBookings(scope, [old]);
  return moved;
}

/** Books the other session or class, and takes along what was paid, waived or is owed. */
export async function moveBooking(scope: Scope, id: string, move: BookingMove): Promise<Booking> {
  const booking = await findBooking(scope, id);
  await requireReferences(scope, { session_id: move.session_id, class_id: move.class_id });
  const isLive = booking.status === 'booked';
  if (booking.type === 'term' && isLive && move.class_id) {
    return moveTermPlace(scope, booking, { ...move, class_id: move.class_id });
  }
  if (booking.type === 'drop_in' && (isLive || booking.lost_session)) {
    return moveDropIn(scope, booking, move);
  }
  throw conflict(
    'not_movable',
    'A term place moves to another class. A drop-in moves to another session, while it is booked or once its own was cancelled.',
  );
}
