import {
  type Booking,
  bookingsByClient,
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
import { isYetToStart, sessionLabel, sessionsWhere, sessionView } from '../schedule/sessions';
import { getTerm, requireOpen } from '../schedule/terms';
import { bookingsWhere, getBookings } from './bookings';
import { withdraw } from './cancel';
import { classFull, newPlace, type Place, type Pricing, savePlaces } from './places';
import { settleBookings } from './settle';

interface ClassState {
  template: ClassRow;
  sessions: SessionRow[];
  live: BookingRow[];
}

function requireSpace(
  scope: Scope,
  { template, sessions, live }: ClassState,
  places: Place[],
): void {
  if (sessions.length === 0 && live.length + places.length > template.capacity) {
    throw classFull(template.name, live.length, template.capacity, live.length + places.length);
  }
  for (const session of sessions.filter((each) => isYetToStart(each, scope.now))) {
    const after = bookingsByClient<Place>([...live, ...places], session).size;
    if (after > session.capacity && after > session.booked_count) {
      throw classFull(sessionLabel(scope, session), session.booked_count, session.capacity, after);
    }
  }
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
  const marks = await scope.db
    .selectFrom('attendance')
    .select('booking_id')
    .where('booking_id', 'in', ids)
    .where('present', 'is not', null)
    .execute();
  return overlapping.filter(
    ({ id }) => !paid.has(id) && !marks.some(({ booking_id }) => booking_id === id),
  );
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
  if (!enrolment.override_capacity) requireSpace(scope, state, places);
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
