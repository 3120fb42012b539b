import { type OwnBooking, type RequestOutcome, spacesLeft } from '@studio/core';

import type { Scope } from '../../../db/store';
import type { SignupRow } from '../../../db/tables/signups';
import { conflict, invalid, Refusal } from '../../../refusal';
import { createBooking } from '../../bookings/book';
import { bookingsWhere } from '../../bookings/bookings';
import { type TermPlace, termPlaces } from '../../seats/availability';
import { seatOf } from '../../seats/seats';
import { askForPlace, requestFor } from '../asking';
import { recordChange } from '../client-changes';
import { NOT_ON_OFFER, type Target } from '../open-places';
import { getRequest } from '../request-list';
import { acceptRequest } from '../requests';
import { asClient, booksAtOnce } from '../self-booking';
import { comeAfterAll, requireNotStarted } from './cancelling';
import { sessionChoice, waysSoldOf } from './paying';
import { publicSession } from './sessions';

type Outcome = Exclude<RequestOutcome, 'not_booked'>;

const NOT_OPEN = new Refusal(404, { code: 'not_found', message: NOT_ON_OFFER });

export async function hasTermPlace(
  scope: Scope,
  client_id: string,
  class_id: string,
): Promise<boolean> {
  const bookings = await bookingsWhere(scope, { client_id, class_id, status: 'booked' });
  return bookings.some(({ type }) => type === 'term');
}

interface Wanted extends Target {
  term_id: string;
  spaces_left: number;
  /** False when the class is not sold this way, so the instructor must decide. */
  sold: boolean;
  pays_with: SignupRow['pays_with'];
  book: (asThem: Scope) => Promise<unknown>;
}

async function bookOrAsk(scope: Scope, clientId: string, wanted: Wanted): Promise<Outcome> {
  const { spaces_left, sold, term_id, pays_with } = wanted;
  if (spaces_left > 0 && sold && (await booksAtOnce(scope, term_id, clientId))) {
    await wanted.book(asClient(scope));
    const earlier = await requestFor(scope, clientId, wanted);
    if (earlier?.status === 'pending') await acceptRequest(scope, earlier.id, {});
    await recordChange(scope, clientId, 'booked', wanted);
    return 'booked';
  }
  const id = await askForPlace(scope, clientId, wanted, { pays_with });
  return (await getRequest(scope, id)).waiting ? 'waiting' : 'pending';
}

async function bookSession(
  scope: Scope,
  client_id: string,
  session_id: string,
  make_up: boolean,
): Promise<Outcome> {
  const seat = await seatOf(scope, session_id, client_id);
  if (seat && seat.state !== 'held') {
    await comeAfterAll(scope, client_id, session_id);
    return 'booked';
  }
  const session = await publicSession(scope, session_id);
  if (!session) throw NOT_OPEN;
  requireNotStarted(scope, session);
  const { makeUp, otherwise } = await sessionChoice(scope, client_id, session);
  if (make_up && !makeUp) throw conflict('no_make_up', 'You have no make-up for that class.');
  const onPack = !make_up && otherwise === 'pack' ? otherwise : null;
  const type = onPack ?? 'drop_in';
  return bookOrAsk(scope, client_id, {
    session_id,
    class_id: session.class_id,
    term_id: session.term_id,
    spaces_left: spacesLeft(session),
    sold: make_up || otherwise !== null,
    pays_with: make_up ? 'make_up' : onPack,
    book: (asThem) => createBooking(asThem, { client_id, session_id, type, make_up }),
  });
}

/** A weekly class that anyone could ask to join. */
export async function openTermPlace(
  scope: Scope,
  classId: string,
): Promise<(TermPlace & { sold: boolean }) | undefined> {
  const [place] = await termPlaces(scope, [classId]);
  const next = place?.ahead[0] && (await publicSession(scope, place.ahead[0].id));
  return next?.one_off_on === null && place
    ? {
        ...place,
        sold: waysSoldOf({ ...next, drop_in_price: place.template.drop_in_price }).byTerm,
      }
    : undefined;
}

async function bookTerm(scope: Scope, client_id: string, class_id: string): Promise<Outcome> {
  if (await hasTermPlace(scope, client_id, class_id)) return 'booked';
  const place = await openTermPlace(scope, class_id);
  if (!place) throw NOT_OPEN;
  const { template, room, sold, starts_on } = place;
  return bookOrAsk(scope, client_id, {
    class_id,
    session_id: null,
    term_id: template.term_id,
    spaces_left: room,
    sold,
    pays_with: null,
    book: (asThem) => createBooking(asThem, { client_id, class_id, starts_on, type: 'term' }),
  });
}

/** Asking twice is the same as asking once. A session named with its class means the session. */
export function bookOwn(scope: Scope, clientId: string, wish: OwnBooking): Promise<Outcome> {
  const { session_id, class_id, make_up = false } = wish;
  if (session_id) return bookSession(scope, clientId, session_id, make_up);
  if (!class_id) throw invalid({ session_id: 'Give a session_id or a class_id.' });
  if (make_up) throw invalid({ make_up: 'A make-up pays for one session, not a term place.' });
  return bookTerm(scope, clientId, class_id);
}
