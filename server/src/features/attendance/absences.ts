import {
  type Absence,
  type Comeback,
  earnsMakeUp,
  type Holiday,
  type SeatChange,
} from '@studio/core';
import { sortBy } from 'lodash-es';

import { newId } from '../../db/ids';
import { rowById } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { SessionRow } from '../../db/tables/schedule';
import type { SeatRow } from '../../db/tables/seats';
import { conflict, type Refusal } from '../../refusal';
import { bookSession } from '../bookings/book';
import { bookingsWhere, findBooking, getBooking } from '../bookings/bookings';
import { clearMarks, withdraw } from '../bookings/cancel';
import { settleBookings } from '../bookings/settle';
import { findClient } from '../clients/clients';
import { findSession, requireRunning, sessionLabel } from '../schedule/sessions';
import { requireSeats } from '../seats/availability';
import { earnedIn, giveMakeUps, makeUpsFor, makeUpsOf, withdrawMakeUps } from '../seats/make-ups';
import { markOf, notLater, saveMark } from '../seats/marks';
import { retakeSeat } from '../seats/seating';
import { seatOf, writeSeats } from '../seats/seats';

type TermSeat = SeatRow & { booking_id: string };

async function termSeat(scope: Scope, session: SessionRow, clientId: string): Promise<TermSeat> {
  await findClient(scope, clientId);
  requireRunning(scope, session);
  const seat = await seatOf(scope, session.id, clientId);
  if (seat?.booking_id) {
    const { id, type, status } = await findBooking(scope, seat.booking_id);
    if (type === 'term' && status === 'booked') return { ...seat, booking_id: id };
  }
  throw conflict('not_booked', `This client has no term place in ${sessionLabel(scope, session)}.`);
}

async function described(scope: Scope, seat: SeatRow): Promise<SeatChange> {
  const makeUps = await makeUpsOf(scope, [seat.client_id]);
  const make_up = makeUps.find(({ session_id }) => session_id === seat.session_id) ?? null;
  const booking = make_up?.booking_id ? await getBooking(scope, make_up.booking_id) : null;
  return { ...seat, make_up, booking };
}

/** A single booking under the term place would keep the seat, so it goes too. */
async function vacate(scope: Scope, seat: TermSeat, saidAt: string, markId: string): Promise<void> {
  const { session_id, client_id, booking_id } = seat;
  const singles = await bookingsWhere(scope, { session_id, client_id, status: 'booked' });
  const singleIds = singles.map(({ id }) => id);
  await clearMarks(scope, 'booking_id', singleIds);
  await withdraw(scope, singles);
  // A cleared mark, so that a present one made earlier and still on its way does not undo this.
  const mark = { id: markId, present: null, pack_id: null, marked_at: saidAt };
  await saveMark(scope, { ...mark, session_id, client_id, booking_id });
  await writeSeats(scope, { save: [{ ...seat, state: 'away' }] });
  await settleBookings(scope, singles);
}

function makeUpUsed(): Refusal {
  return conflict('make_up_used', 'The make-up for this session has been used already.');
}

/** Spends this seat's own make-up on the other session. */
async function swap(
  scope: Scope,
  seat: TermSeat,
  target: SessionRow,
  absence: Absence,
): Promise<void> {
  const { make_up, booking } = await described(scope, seat);
  if (booking?.session_id === target.id && booking.status === 'booked') return;
  if (booking) throw makeUpUsed();
  if (!make_up) throw conflict('no_make_up', 'Being away from that session earns no make-up.');
  if (absence.booking_id && (await rowById(scope, 'bookings', absence.booking_id))) {
    throw conflict('id_in_use', 'That swap was made before, and has been undone since.');
  }
  await bookSession(scope, target, {
    id: absence.booking_id,
    client_id: seat.client_id,
    type: 'drop_in',
    make_up,
    override_capacity: absence.override_capacity,
  });
}

/** Only the instructor decides about a make-up. For a client, notice and the limit do. */
export async function goAway(
  scope: Scope,
  sessionId: string,
  absence: Absence,
): Promise<SeatChange> {
  const { client_id, instead } = absence;
  const session = await findSession(scope, sessionId);
  const target = instead ? await findSession(scope, instead) : null;
  const seat = await termSeat(scope, session, client_id);
  const said_at = notLater(scope, absence.said_at);
  let gives = scope.byClient ? undefined : Boolean(instead) || absence.make_up;

  if (seat.state !== 'away') {
    const mark = await markOf(scope, session.id, client_id);
    if (mark?.present && mark.marked_at > said_at) return described(scope, seat);
    await vacate(scope, seat, said_at, mark?.id ?? newId());
    const earned = earnedIn(await makeUpsOf(scope, [client_id]), session.term_id);
    gives ??= earnsMakeUp({ starts_at: session.starts_at, said_at, earned }, scope.studio);
  }
  if (gives === true) await giveMakeUps(scope, [seat], 'away');
  if (gives === false && seat.state === 'away') await withdrawMakeUps(scope, [seat]);
  if (target) await swap(scope, seat, target, absence);
  return described(scope, { ...seat, state: 'away' });
}

/** The earliest sessions earn the make-ups. */
export async function goOnHoliday(
  scope: Scope,
  client_id: string,
  { session_ids, make_up }: Holiday,
): Promise<SeatChange[]> {
  const sessions: SessionRow[] = [];
  for (const id of session_ids) sessions.push(await findSession(scope, id));
  const changes: SeatChange[] = [];
  for (const { id } of sortBy(sessions, 'starts_at')) {
    changes.push(await goAway(scope, id, { client_id, make_up }));
  }
  return changes;
}

export async function comeBack(
  scope: Scope,
  sessionId: string,
  { client_id, override_capacity }: Comeback,
): Promise<SeatChange> {
  const session = await findSession(scope, sessionId);
  const seat = await termSeat(scope, session, client_id);
  if (seat.state === 'away') {
    if ((await makeUpsFor(scope, [seat])).some(({ booking_id }) => booking_id !== null)) {
      throw makeUpUsed();
    }
    await requireSeats(scope, [session], [client_id], { override_capacity });
    await retakeSeat(scope, seat);
  }
  return described(scope, { ...seat, state: 'booked' });
}
