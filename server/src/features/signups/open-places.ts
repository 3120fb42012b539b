import type { Day, WallTime } from '@studio/core';
import { pick, sortBy } from 'lodash-es';

import { rowById } from '../../db/rows';
import type { Scope } from '../../db/store';
import { decimal } from '../../amounts';
import { conflict, Refusal } from '../../refusal';
import { type Listing, publicListing } from '../listing/listing';
import { waysSold } from '../listing/ways-sold';
import { termPlaces } from '../seats/availability';

/** One session, or with no `session_id` the class's whole term. */
export interface Target {
  class_id: string;
  session_id: string | null;
}

/** A place that a visitor may ask for. It is public, so it holds nothing about a client. */
export interface OpenPlace extends Target {
  name: string;
  /** Of the session, or of the first one that a term place would cover. */
  date: Day;
  start_time: WallTime;
  location: string;
  price: string;
  /** False when the class is not sold this way. No page offers it, but a program may ask. */
  advertised: boolean;
  spaces_left: number;
  term: { name: string; weekday: number; sessions_left: number; begun: boolean } | null;
}

/** The places in the public schedule: none while it is off. Sessions first, by time. */
export async function openPlaces(scope: Scope, listing: Listing | null): Promise<OpenPlace[]> {
  if (!listing) return [];
  const sessions = listing.sessions
    .filter(({ status }) => status === 'scheduled')
    .map((session) => ({
      ...pick(session, 'class_id', 'name', 'date', 'start_time', 'location', 'spaces_left'),
      session_id: session.id,
      price: session.drop_in_price,
      advertised: waysSold(session).bySession,
      term: null,
    }));
  const places = await termPlaces(
    scope,
    listing.classes.map(({ id }) => id),
  );
  const terms = listing.classes.flatMap((listed) => {
    const { id, name, weekday, start_time, location, term } = listed;
    const place = places.find(({ template }) => template.id === id);
    const first = place?.ahead[0];
    if (!first) return [];
    return {
      class_id: id,
      session_id: null,
      name,
      date: first.date,
      start_time,
      location,
      price: decimal(scope, place.price),
      advertised: waysSold(listed).byTerm,
      spaces_left: place.room,
      term: {
        name: term.name,
        weekday,
        sessions_left: place.ahead.length,
        begun: place.sessions.some(({ starts_at }) => starts_at <= scope.now),
      },
    };
  });
  return [...sessions, ...sortBy(terms, 'date', 'start_time')];
}

export interface Wish {
  session_id?: string | null;
  class_id?: string | null;
}

export function hasWish({ session_id, class_id }: Wish): boolean {
  return Boolean(session_id ?? class_id);
}

/** A session named together with its class means the session. */
export function placeFor(offers: readonly OpenPlace[], wish: Wish): OpenPlace | undefined {
  return offers.find((offer) =>
    wish.session_id
      ? offer.session_id === wish.session_id
      : offer.session_id === null && offer.class_id === wish.class_id,
  );
}

export const NOT_ON_OFFER = 'That class is no longer open for sign-up.';

/** A draft's session and another studio's get the same answer as one that never existed. */
export async function requireOpenPlace(scope: Scope, wish: Wish): Promise<OpenPlace> {
  const session = wish.session_id ? await rowById(scope, 'sessions', wish.session_id) : undefined;
  const listing = await publicListing(scope, session?.class_id ?? wish.class_id ?? '');
  const place = placeFor(await openPlaces(scope, listing), wish);
  if (place) return place;
  if (listing?.sessions.some(({ id }) => id === wish.session_id)) {
    throw conflict('session_cancelled', 'That session has been cancelled.');
  }
  throw new Refusal(404, { code: 'not_found', message: NOT_ON_OFFER });
}
