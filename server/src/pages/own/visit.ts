import { addMs, DAY_MS, field, priceWithin } from '@studio/core';

import { decimal } from '../../amounts';
import type { Scope } from '../../db/store';
import type { ClientRow } from '../../db/tables/clients';
import { scheduleUrl } from '../../features/accounts/studio';
import { priceLimits, quotePlace } from '../../features/bookings/places';
import { ownPath } from '../../features/clients/links';
import { studioAdvice } from '../../features/listing/wording';
import { isYetToStart } from '../../features/schedule/sessions';
import { hasTermPlace, openTermPlace } from '../../features/signups/own/booking';
import { consequenceOf, returnTo } from '../../features/signups/own/cancelling';
import { overviewOf, ownSessions } from '../../features/signups/own/overview';
import { sessionChoice } from '../../features/signups/own/paying';
import { publicSession, sessionsToBook } from '../../features/signups/own/sessions';
import { booksAtOnce } from '../../features/signups/self-booking';
import { formatsFor } from '../../formats';
import type { Posted } from '../form/posted';
import type { RenderedPage } from '../frame/document';
import { calendarDocument } from '../schedule/calendar';
import { cancelPage, returnPage } from './absence-steps';
import { bookingPage } from './booking-step';
import { homePage, ROWS_SHOWN } from './home-page';
import { addressFor } from './session-page';
import type { View } from './shell';
import { versionOf } from './versions';

/** A calendar drops what its feed no longer lists, so recent classes stay in it. */
const FEED_LOOKS_BACK_MS = 90 * DAY_MS;

/** One client, by one of their links. */
export interface Visit {
  scope: Scope;
  client: ClientRow;
  token: string;
  origin: string;
}

function viewOf({ scope, token, origin }: Visit): View {
  const { studio, today } = scope;
  const formats = formatsFor(studio);
  return {
    studio,
    formats,
    today,
    origin,
    price: (minor) => formats.price(decimal(scope, minor)),
    home: ownPath(token),
    version: versionOf(studio, scope.now).version,
  };
}

function partIn(typed = ''): number {
  return /^\d{1,3}$/.test(typed) ? Number(typed) : 0;
}

export async function home(visit: Visit, query: Posted): Promise<RenderedPage> {
  const { scope, client } = visit;
  const parts = { mine: partIn(query.mine), open: partIn(query.open) };
  const range = { offset: parts.open * ROWS_SHOWN, limit: ROWS_SHOWN + 1 };
  const [overview, open, limits] = await Promise.all([
    overviewOf(scope, client),
    sessionsToBook(scope, client.id, range),
    priceLimits(scope, [{ client_id: client.id }]),
  ]);
  const toBook = open.map((session) => {
    const place = { client_id: client.id, class_id: session.class_id, session_id: session.id };
    return { price: priceWithin(limits, place, session.drop_in_price), ...session };
  });
  return homePage({
    view: viewOf(visit),
    overview,
    toBook,
    parts,
    about: query.about,
    problem: query.problem,
  });
}

/** Whichever step their place in the session calls for. Undefined if there is nothing to do. */
export async function step(visit: Visit, typedId: string): Promise<RenderedPage | undefined> {
  const { scope, client } = visit;
  const id = field.id.safeParse(typedId).data;
  if (id === undefined) return undefined;
  const view = viewOf(visit);
  const own = (await ownSessions(scope, client.id, scope.now)).find((each) => each.id === id);
  if (own?.state === 'booked')
    return cancelPage(view, own, await consequenceOf(scope, client.id, own));
  if (own?.state === 'away') return returnPage(view, own, await returnTo(scope, client.id, own));

  const session = await publicSession(scope, id);
  if (!session || !isYetToStart(session, scope.now)) return undefined;
  const term = await openTermPlace(scope, session.class_id);
  const joinable = term?.sold && !(await hasTermPlace(scope, client.id, session.class_id));
  const { class_id, term_id } = session;
  const claim = { client_id: client.id, class_id, term_id, type: 'term' } as const;
  return bookingPage(view, session, {
    ...(await sessionChoice(scope, client.id, session)),
    term: joinable ? { ...term, price: await quotePlace(scope, claim, term.price) } : undefined,
    atOnce: await booksAtOnce(scope, session.term_id, client.id),
  });
}

/** Calendars get shared, so no event holds the client's name or link. */
export async function feed({ scope, client, origin }: Visit): Promise<RenderedPage> {
  const { studio, now } = scope;
  const sessions = await ownSessions(scope, client.id, addMs(now, -FEED_LOOKS_BACK_MS));
  return calendarDocument({
    kind: 'feed',
    studioName: studio.name,
    scheduleUrl: scheduleUrl(origin, studio),
    advice: studioAdvice(studio),
    entries: sessions
      .filter(({ state }) => state !== 'away')
      .map((session) => ({ ...session, address: addressFor(session) })),
  });
}
