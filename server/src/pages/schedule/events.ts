import { difference, isEqual } from 'lodash-es';

import type { CurrentListing } from './listing-cache';
import type { Listing } from '../../features/listing/listing';
import { type RowLayout, ROWS_EVENT, type RowsChange } from './protocol';
import { viewOf } from './views/live-page';
import { classTime } from './views/classes';
import { sessionRow } from './views/rows';

/** Past this the whole page, compressed, is the smaller download. */
const MAX_ROWS_BYTES = 10_000;

/** Tells a viewer to download the page again. */
export function versionEvent(version: string): Buffer {
  return Buffer.from(`data: ${version}\n\n`);
}

/** Spaces show nowhere in a schedule but in a session's row and a class's time. */
function withoutSpaces(listing: Listing): Listing {
  return {
    ...listing,
    sessions: listing.sessions.map((session) => ({ ...session, spaces_left: 0 })),
    classes: listing.classes.map((each) => ({ ...each, term_places_left: 0 })),
  };
}

function partsWithSpaces(listing: Listing, layout: RowLayout): string[] {
  // They link by path, so they need no origin.
  const view = viewOf(listing, '', layout === 'embed');
  return [
    ...listing.sessions.map((session) => sessionRow(view, session).html),
    ...listing.classes.map((each) => classTime(view, each).html),
  ];
}

/** The rows that bookings changed, which saves each viewer a download. Null if more than that did. */
export function rowsEvent(
  before: CurrentListing,
  after: CurrentListing,
  layout: RowLayout,
): Buffer | null {
  const [was, now] = [before.listing, after.listing];
  if (!isEqual(withoutSpaces(was), withoutSpaces(now))) return null;
  const html = difference(partsWithSpaces(now, layout), partsWithSpaces(was, layout)).join('');
  const change: RowsChange = { from: before.version, to: after.version, html };
  const event = Buffer.from(`event: ${ROWS_EVENT}\ndata: ${JSON.stringify(change)}\n\n`);
  return event.length <= MAX_ROWS_BYTES ? event : null;
}
