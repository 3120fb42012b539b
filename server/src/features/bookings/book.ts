import {
  type Booking,
  bookingsByClient,
  type Day,
  type NewBooking,
  packsStretchTo,
  type PlaceOptions,
  spacesLeft,
} from '@studio/core';

import { requireReferences } from '../../db/filters';
import { isRepeat } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { BookingRow } from '../../db/tables/bookings';
import type { SessionRow } from '../../db/tables/schedule';
import { conflict, invalid } from '../../refusal';
import { findClient } from '../clients/clients';
import { findSession, requireRunning, sessionLabel } from '../schedule/sessions';
import { getBooking, mayCover } from './bookings';
import { withdraw } from './cancel';
import { enrol } from './enrol';
import { packsOf, packUnavailable } from './packs';
import { classFull, newPlace, type Place, type Pricing, savePlaces } from './places';
import { settleBookings } from './settle';

interface SinglePlace extends PlaceOptions {
  id?: string | null;
  client_id: string;
  type: 'drop_in' | 'pack';
  /** Being marked present now, so it need not leave room for sessions booked ahead. */
  attending?: boolean;
  /** A booking that this one takes the place of. */
  replaces?: BookingRow;
  /** For a move, which has cancelled `replaces` and prices both bookings itself. */
  pricing?: Pricing;
}

export async function coveringBooking(
  scope: Scope,
  session: SessionRow,
  clientId: string,
): Promise<BookingRow | undefined> {
  const bookings = await scope.db
    .selectFrom('bookings')
    .selectAll()
    .where('client_id', '=', clientId)
    .where('term_id', '=', session.term_id)
    .where(mayCover(session))
    .execute();
  return bookingsByClient(bookings, session).get(clientId);
}

async function packDaysBookedAhead(scope: Scope, clientId: string): Promise<Day[]> {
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

async function requirePack(scope: Scope, session: SessionRow, wanted: SinglePlace): Promise<void> {
  const packs = await packsOf(scope, wanted.client_id);
  if (!packsStretchTo(packs, [session.date])) throw packUnavailable();
  if (wanted.attending === true || session.starts_at <= scope.now) return;
  if (
    !packsStretchTo(packs, [session.date, ...(await packDaysBookedAhead(scope, wanted.client_id))])
  ) {
    throw conflict('pack_unavailable', "This client's pack sessions are all booked already.");
  }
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
  if (await coveringBooking(scope, session, client_id)) {
    throw conflict('already_booked', 'This client is already booked for that session.');
  }
  if (type === 'pack') await requirePack(scope, session, wanted);
  const holdsPlace = replaces?.session_id === session.id && replaces.status === 'booked';
  if (spacesLeft(session) === 0 && !wanted.override_capacity && !holdsPlace) {
    throw classFull(sessionLabel(scope, session), session.booked_count, session.capacity);
  }
  const { term_id, class_id } = session;
  const place = newPlace(scope, { id, client_id, type, term_id, class_id, session_id: session.id });
  const pricing =
    type === 'pack' ? { usual: 0 } : { usual: session.drop_in_price, agreed: wanted.amount };
  await savePlaces(scope, [place], wanted.pricing ?? pricing);
  await settleBookings(scope, replaces ? [replaces, place] : [place]);
  return place;
}

export async function createBooking(scope: Scope, input: NewBooking): Promise<Booking> {
  const { id, client_id, type, class_id, session_id } = input;
  await requireReferences(scope, {
    class_id: class_id ?? undefined,
    session_id: session_id ?? undefined,
  });
  const target = type === 'term' ? { class_id: class_id ?? undefined } : { session_id };
  if (id && (await isRepeat(scope, 'bookings', id, { client_id, type, ...target })))
    return getBooking(scope, id);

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
