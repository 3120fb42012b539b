import {
  type Booking,
  covers,
  type Day,
  makeUpToUse,
  type NewBooking,
  packsStretchTo,
  type PlaceOptions,
  type SeatState,
} from '@studio/core';

import { requireReferences } from '../../db/filters';
import { isRepeat } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { BookingRow } from '../../db/tables/bookings';
import type { SessionRow } from '../../db/tables/schedule';
import { conflict, invalid, type Refusal } from '../../refusal';
import { findClient } from '../clients/clients';
import { findSession, requireRunning } from '../schedule/sessions';
import { requireSeats } from '../seats/availability';
import { makeUpsOf, spendMakeUp } from '../seats/make-ups';
import { getBooking } from './bookings';
import { withdraw } from './cancel';
import { enrol } from './enrol';
import { packsOf, packUnavailable } from './packs';
import { newPlace, type Place, type Pricing, savePlaces } from './places';
import { settleBookings } from './settle';

interface SinglePlace extends PlaceOptions {
  id?: string | null;
  client_id: string;
  type: 'drop_in' | 'pack';
  /** Paid for with a make-up: the one named here, or else the first to expire. */
  make_up?: boolean | { id: string };
  /** Being marked present now, so it need not leave room for sessions booked ahead. */
  attending?: boolean;
  /** A booking that this one takes the place of. */
  replaces?: BookingRow;
  /** For a move, which has cancelled `replaces` and prices both bookings itself. */
  pricing?: Pricing;
}

/** The booking that gives a client their seat, booked or away. */
export async function coveringBooking(
  scope: Scope,
  session: SessionRow,
  clientId: string,
): Promise<(BookingRow & { state: SeatState }) | undefined> {
  const booking = await scope.db
    .selectFrom('seats')
    .innerJoin('bookings', 'bookings.id', 'seats.booking_id')
    .selectAll('bookings')
    .select('state')
    .where('seats.session_id', '=', session.id)
    .where('seats.client_id', '=', clientId)
    .executeTakeFirst();
  return booking && covers({ ...booking, starts_on: null }, session) ? booking : undefined;
}

export async function packDaysBookedAhead(scope: Scope, clientId: string): Promise<Day[]> {
  const ahead = await scope.db
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.session_id')
    .leftJoin('attendance', 'attendance.booking_id', 'bookings.id')
    .select('sessions.date')
    .where((eb) => eb.and({ 'bookings.client_id': clientId, type: 'pack', status: 'booked' }))
    .where('sessions.starts_at', '>', scope.now)
    .where('attendance.present', 'is', null)
    .execute();
  return ahead.map(({ date }) => date);
}

/** Why the client's packs cannot pay for this session, if they cannot. */
export async function packProblem(
  scope: Scope,
  session: SessionRow,
  { client_id, attending = false }: Pick<SinglePlace, 'client_id' | 'attending'>,
): Promise<Refusal | null> {
  const packs = await packsOf(scope, client_id);
  if (!packsStretchTo(packs, [session.date])) return packUnavailable();
  if (attending || session.starts_at <= scope.now) return null;
  return packsStretchTo(packs, [session.date, ...(await packDaysBookedAhead(scope, client_id))])
    ? null
    : conflict('pack_unavailable', "This client's pack sessions are all booked already.");
}

async function makeUpFor(scope: Scope, day: Day, wanted: SinglePlace): Promise<string | null> {
  const { client_id, make_up } = wanted;
  if (!make_up) return null;
  const theirs = await makeUpsOf(scope, [client_id]);
  const makeUp = makeUpToUse(
    theirs.filter(({ id }) => make_up === true || id === make_up.id),
    day,
  );
  if (!makeUp) throw conflict('no_make_up', 'This client has no make-up that is good on that day.');
  return makeUp.id;
}

export function requireDropInForMakeUp(type: string | null | undefined, make_up?: boolean): void {
  if (make_up && type !== 'drop_in') throw invalid({ make_up: 'A make-up pays for a drop-in.' });
}

export async function bookSession(
  scope: Scope,
  session: SessionRow,
  wanted: SinglePlace,
): Promise<Place> {
  const { id, client_id, type, replaces } = wanted;
  await findClient(scope, client_id);
  requireRunning(scope, session);
  if (replaces?.status === 'booked' && !wanted.pricing) await withdraw(scope, [replaces]);
  const covering = await coveringBooking(scope, session, client_id);
  if (covering) {
    const away = covering.state === 'away' ? ' They are down as away, and can come back.' : '';
    throw conflict('already_booked', `This client is already booked for that session.${away}`);
  }
  const problem = type === 'pack' && (await packProblem(scope, session, wanted));
  if (problem) throw problem;
  const make_up_id = await makeUpFor(scope, session.date, wanted);
  await requireSeats(scope, [session], [client_id], wanted);

  const { id: session_id, term_id, class_id } = session;
  const place = newPlace(scope, { id, client_id, type, term_id, class_id, session_id, make_up_id });
  const isPaidFor = type === 'pack' || make_up_id !== null;
  const pricing = isPaidFor
    ? { usual: 0 }
    : { usual: session.drop_in_price, agreed: wanted.amount };
  await savePlaces(scope, [place], wanted.pricing ?? pricing);
  if (make_up_id !== null) await spendMakeUp(scope, make_up_id, place.id);
  await settleBookings(scope, replaces ? [replaces, place] : [place]);
  return place;
}

export async function createBooking(scope: Scope, input: NewBooking): Promise<Booking> {
  const { id, client_id, type, class_id, session_id } = input;
  await requireReferences(scope, {
    client_id,
    class_id: class_id ?? undefined,
    session_id: session_id ?? undefined,
  });
  const target = type === 'term' ? { class_id: class_id ?? undefined } : { session_id };
  if (id && (await isRepeat(scope, 'bookings', id, { client_id, type, ...target })))
    return getBooking(scope, id);

  requireDropInForMakeUp(type, input.make_up);
  if (type !== 'term') {
    if (!session_id) throw invalid({ session_id: 'A drop-in or pack place needs a session.' });
    const place = await bookSession(scope, await findSession(scope, session_id), {
      ...input,
      type,
    });
    return getBooking(scope, place.id);
  }
  if (!class_id) throw invalid({ class_id: 'A term place needs a class.' });
  const [booking] = await enrol(scope, class_id, { ...input, client_ids: [client_id] }, id);
  if (!booking) throw conflict('already_booked', 'This client is already enrolled in that class.');
  return booking;
}
