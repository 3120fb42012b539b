import { withOffset } from '@studio/core';

import { endOf } from '../../../features/schedule/sessions';
import { schedulePath, sessionPath, sessionSignupPath } from '../links';
import type { ListedSession } from '../../../features/listing/listing';
import { previewPath } from '../preview-image';
import { waysSold } from '../../../features/listing/ways-sold';
import { runs } from '../weeks';
import type { View } from './live-page';

const SCHEMA = 'https://schema.org';

function statusOf(session: ListedSession): string {
  if (!runs(session)) return 'EventCancelled';
  return session.moved_from === null ? 'EventScheduled' : 'EventRescheduled';
}

/** The session as a schema.org Event, safe to put inside a script element. */
export function eventJson(
  { listing, origin }: View,
  session: ListedSession,
  description: string,
): string {
  const { studio } = listing;
  const local = (instant: string): string => withOffset(instant, studio.timezone);
  const open = runs(session) && session.spaces_left > 0;
  const event = {
    '@context': SCHEMA,
    '@type': 'Event',
    name: session.name,
    description,
    url: origin + sessionPath(listing, session.id),
    image: origin + previewPath(studio.accent),
    startDate: local(session.starts_at),
    endDate: local(endOf(session)),
    eventStatus: `${SCHEMA}/${statusOf(session)}`,
    ...(runs(session) && session.moved_from && { previousStartDate: local(session.moved_from) }),
    location: {
      '@type': 'Place',
      name: session.location || studio.name,
      address: {
        '@type': 'PostalAddress',
        ...(session.location && { streetAddress: session.location }),
        addressCountry: studio.country,
      },
    },
    organizer: { '@type': 'Organization', name: studio.name, url: origin + schedulePath(listing) },
    offers: {
      '@type': 'Offer',
      price: waysSold(session).bySession ? session.drop_in_price : session.term_price,
      priceCurrency: studio.currency,
      availability: `${SCHEMA}/${open ? 'InStock' : 'SoldOut'}`,
      url: origin + sessionSignupPath(listing, session),
    },
  };
  return JSON.stringify(event).replaceAll('<', '\\u003c');
}
