import { withOffset } from '@studio/core';
import { uniqBy } from 'lodash-es';
import type { JSX } from 'preact';

import { endOf } from '../../../features/schedule/sessions';
import { schedulePath, sessionPath, sessionSignupPath } from '../links';
import type { ListedSession } from '../../../features/listing/listing';
import { pictureOf } from '../preview-image';
import { waysSold } from '../../../features/listing/ways-sold';
import { placeLine, studioAdvice } from '../../../features/listing/wording';
import { runs } from '../weeks';
import type { View } from './live-page';
import { classOf, placesFor, termLabel, termOffer } from './offers';

const SCHEMA = 'https://schema.org';

function statusOf(session: ListedSession): string {
  if (!runs(session)) return 'EventCancelled';
  return session.moved_from === null ? 'EventScheduled' : 'EventRescheduled';
}

type Thing = Record<string, unknown>;

function placeData(
  { listing: { studio } }: View,
  place: { location: string; address: string },
): Thing {
  const street = place.address || place.location;
  return {
    '@type': 'Place',
    name: place.location || studio.name,
    address: {
      '@type': 'PostalAddress',
      ...(street && { streetAddress: street }),
      addressCountry: studio.country,
    },
  };
}

function organisation({ listing, origin }: View): Thing {
  const { name, about, contact } = listing.studio;
  return {
    '@type': 'Organization',
    name,
    url: origin + schedulePath(listing),
    ...(about && { description: about }),
    ...(listing.photo_id && { image: origin + pictureOf(listing).path }),
    ...(contact && { contactPoint: { '@type': 'ContactPoint', description: contact } }),
  };
}

export function studioData(view: View): Thing {
  const places = uniqBy(view.listing.classes, placeLine).filter(({ address }) => address);
  return { ...organisation(view), location: places.map((place) => placeData(view, place)) };
}

/** What the session's own button offers. */
function offerData({ listing, origin }: View, session: ListedSession): Thing {
  const term = waysSold(session).bySession ? undefined : termOffer(classOf(listing, session));
  const open = runs(session) && placesFor(listing, session) > 0;
  return {
    '@type': 'Offer',
    name: term ? termLabel(term) : 'One session',
    price: term?.join_price ?? session.drop_in_price,
    priceCurrency: listing.studio.currency,
    availability: `${SCHEMA}/${open ? 'InStock' : 'SoldOut'}`,
    url: origin + sessionSignupPath(listing, session),
  };
}

export function eventData(view: View, session: ListedSession, summary: string): Thing {
  const { listing, origin } = view;
  const local = (instant: string): string => withOffset(instant, listing.studio.timezone);
  return {
    '@type': 'Event',
    name: session.name,
    description: [summary, ...studioAdvice(listing.studio)].join('\n\n'),
    url: origin + sessionPath(listing, session.id),
    image: origin + pictureOf(listing).path,
    startDate: local(session.starts_at),
    endDate: local(endOf(session)),
    eventStatus: `${SCHEMA}/${statusOf(session)}`,
    ...(runs(session) && session.moved_from && { previousStartDate: local(session.moved_from) }),
    location: placeData(view, session),
    organizer: organisation(view),
    offers: offerData(view, session),
  };
}

/** JSON-LD for search engines, written so that no text can end its script element. */
export function StructuredData({ data }: { data: Thing }): JSX.Element {
  const json = JSON.stringify({ '@context': SCHEMA, ...data }).replaceAll('<', '\\u003c');
  return <script type="application/ld+json" dangerouslySetInnerHTML={{ __html: json }} />;
}
