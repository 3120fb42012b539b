import { earnsMakeUp, hasNotice, spacesLeft } from '@studio/core';

import type { Scope } from '../../../db/store';
import type { SessionRow } from '../../../db/tables/schedule';
import { conflict, type Refusal } from '../../../refusal';
import { comeBack, goAway } from '../../attendance/absences';
import { bookingsWhere, findBooking, getBooking } from '../../bookings/bookings';
import { withdraw } from '../../bookings/cancel';
import { settleBookings } from '../../bookings/settle';
import { findSession } from '../../schedule/sessions';
import { earnedIn, makeUpsFor, makeUpsOf } from '../../seats/make-ups';
import { seatOf } from '../../seats/seats';
import { recordChange } from '../client-changes';
import { asClient } from '../self-booking';

/** What saying "I can't come" would do now. The page says it first. */
export type Consequence =
  | { held: 'term'; notice: boolean; makeUp: boolean }
  | { held: 'drop_in'; notice: boolean; price: string }
  | { held: 'pack' | 'make_up'; notice: boolean };

/** It names no session, as the id may be of one that the client may not know about. */
function notBooked(): Refusal {
  return conflict('not_booked', 'You are not booked for that class.');
}

export function requireNotStarted(scope: Scope, session: SessionRow): void {
  if (session.cancelled_by !== null) {
    throw conflict('session_cancelled', 'That class has been cancelled.');
  }
  if (session.starts_at <= scope.now) {
    throw conflict('session_started', 'That class has already started.');
  }
}

export async function consequenceOf(
  scope: Scope,
  clientId: string,
  { id, starts_at, term_id }: SessionRow,
): Promise<Consequence> {
  const seat = await seatOf(scope, id, clientId);
  if (!seat?.booking_id) throw notBooked();
  const { type, make_up, price, waived } = await getBooking(scope, seat.booking_id);
  const notice = hasNotice(starts_at, scope.now, scope.studio);
  if (type === 'term') {
    const earned = earnedIn(await makeUpsOf(scope, [clientId]), term_id);
    const makeUp = earnsMakeUp({ starts_at, said_at: scope.now, earned }, scope.studio);
    return { held: type, notice, makeUp };
  }
  if (make_up || type === 'pack') return { held: make_up ? 'make_up' : 'pack', notice };
  return { held: type, notice, price: Number(waived) > 0 ? '0' : price };
}

/** Saying it twice is the same as saying it once. */
export async function cannotCome(
  scope: Scope,
  client_id: string,
  session_id: string,
): Promise<void> {
  const seat = await seatOf(scope, session_id, client_id);
  if (!seat?.booking_id) {
    const given = await bookingsWhere(scope, { client_id, session_id, status: 'cancelled' });
    if (given.length === 0) throw notBooked();
    return;
  }
  if (seat.state === 'away') return;
  const session = await findSession(scope, session_id);
  requireNotStarted(scope, session);
  const target = { class_id: session.class_id, session_id };
  const booking = await findBooking(scope, seat.booking_id);
  if (booking.type === 'term') {
    await goAway(asClient(scope), session_id, { client_id });
    await recordChange(scope, client_id, 'away', target);
    return;
  }
  const late = !hasNotice(session.starts_at, scope.now, scope.studio);
  await withdraw(scope, [booking], { keep: late ? 'whole' : 0 });
  await settleBookings(asClient(scope), [booking]);
  await recordChange(scope, client_id, 'cancelled', target);
}

/** What coming back would meet. */
export interface Return {
  full: boolean;
  makeUp: 'none' | 'unspent' | 'spent';
}

export async function returnTo(
  scope: Scope,
  client_id: string,
  session: SessionRow,
): Promise<Return> {
  const [given] = await makeUpsFor(scope, [{ client_id, session_id: session.id }]);
  const makeUp = given?.booking_id ? 'spent' : 'unspent';
  return { full: spacesLeft(session) === 0, makeUp: given ? makeUp : 'none' };
}

export async function comeAfterAll(
  scope: Scope,
  client_id: string,
  session_id: string,
): Promise<void> {
  const seat = await seatOf(scope, session_id, client_id);
  if (!seat?.booking_id) throw notBooked();
  const session = await findSession(scope, session_id);
  requireNotStarted(scope, session);
  if (seat.state !== 'away') return;
  await comeBack(asClient(scope), session_id, { client_id });
  await recordChange(scope, client_id, 'back', { class_id: session.class_id, session_id });
}
