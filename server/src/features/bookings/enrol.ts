import {
  type Booking,
  covers,
  type Enrolment,
  meetingDays,
  proRataPrice,
  sessionsFrom,
} from '@studio/core';

import type { Scope } from '../../db/store';
import type { BookingRow } from '../../db/tables/bookings';
import type { ClassRow, SessionRow } from '../../db/tables/schedule';
import { formatsFor } from '../../formats';
import { conflict, invalid } from '../../refusal';
import { requireClients } from '../clients/clients';
import { withPayments } from '../money/purchases';
import { findClass } from '../schedule/classes';
import { isYetToStart, sessionsWhere, sessionView } from '../schedule/sessions';
import { getTerm, requireOpen } from '../schedule/terms';
import { classFull, requireSeats } from '../seats/availability';
import { marked } from '../seats/marks';
import { bookingsWhere, getBookings } from './bookings';
import { withdraw } from './cancel';
import { newPlace, type Place, type Pricing, savePlaces } from './places';
import { settleBookings } from './settle';

interface ClassState {
  template: ClassRow;
  sessions: SessionRow[];
  live: BookingRow[];
}

/** Until a class has sessions, its capacity is all there is to go by. */
async function requireSpace(
  scope: Scope,
  { template, sessions, live }: ClassState,
  places: Place[],
  { starts_on, override_capacity }: Enrolment,
): Promise<void> {
  const { name, capacity } = template;
  if (sessions.length === 0 && !override_capacity && live.length + places.length > capacity) {
    throw classFull(name, live.length, capacity, places.length);
  }
  await requireSeats(
    scope,
    sessions.filter((each) => isYetToStart(each, scope.now) && each.date >= (starts_on ?? '')),
    places.map(({ client_id }) => client_id),
    { override_capacity },
  );
}

/** The single-session bookings that a term place takes over: unmarked, with no payment. */
async function replacedBy(
  scope: Scope,
  { sessions, live }: ClassState,
  places: Place[],
): Promise<BookingRow[]> {
  const placeOf = new Map(places.map((place) => [place.client_id, place]));
  const overlapping = live.filter((booking) => {
    const place = placeOf.get(booking.client_id);
    return (
      place &&
      sessions.some((session) => session.id === booking.session_id && covers(place, session))
    );
  });
  if (overlapping.length === 0) return [];
  const ids = overlapping.map(({ id }) => id);
  const paid = await withPayments(scope, ids);
  const withMarks = await marked(scope, 'booking_id', ids);
  return overlapping.filter(({ id }) => !paid.has(id) && !withMarks.has(id));
}

/** Books term places, all or none, and returns the new ones. `bookingId` is for a single client. */
export async function enrol(
  scope: Scope,
  classId: string,
  enrolment: Enrolment & { pricing?: Pricing },
  bookingId?: string,
): Promise<Booking[]> {
  const template = await findClass(scope, classId);
  await requireClients(scope, enrolment.client_ids);
  const term = await getTerm(scope, template.term_id);
  requireOpen(term);
  if (template.ended) throw conflict('class_ended', `${template.name} has ended.`);
  if (template.date !== null) {
    throw invalid({ class_id: `${template.name} is a one-off. Book its session as a drop-in.` });
  }
  const { starts_on = null } = enrolment;
  if (starts_on !== null && starts_on > term.end_date) {
    throw invalid({
      starts_on: `Choose a day on or before ${formatsFor(scope.studio).day(term.end_date)}, when ${term.name} ends.`,
    });
  }

  const sessions = await sessionsWhere(scope, { class_id: classId });
  const live = await bookingsWhere(scope, { class_id: classId, status: 'booked' });
  const state = { template, sessions, live };
  const enrolled = new Set(
    live.filter(({ type }) => type === 'term').map(({ client_id }) => client_id),
  );
  const places = enrolment.client_ids
    .filter((clientId) => !enrolled.has(clientId))
    .map((client_id) =>
      newPlace(scope, {
        id: bookingId,
        client_id,
        type: 'term',
        term_id: term.id,
        class_id: classId,
        starts_on,
      }),
    );
  if (places.length === 0) return [];

  const days = meetingDays(
    term,
    template.weekday,
    sessions.map((session) => sessionView(scope, session)),
  );
  await requireSpace(scope, state, places, enrolment);
  await withdraw(scope, await replacedBy(scope, state, places));
  await savePlaces(scope, places, {
    usual: proRataPrice(template.term_price, days, starts_on),
    agreed: enrolment.amount,
    shares: sessionsFrom(days, starts_on ?? ''),
    ...enrolment.pricing,
  });
  await settleBookings(scope, places);
  return getBookings(
    scope,
    places.map(({ id }) => id),
  );
}
