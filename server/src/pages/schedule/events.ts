import { isEqual } from 'lodash-es';

import { markup } from '../frame/markup';
import type { CurrentListing } from './listing-cache';
import type { Listing } from '../../features/listing/listing';
import { type RowLayout, ROWS_EVENT, type RowsChange } from './protocol';
import { viewOf } from './views/live-page';
import { laterClassRow, sessionRow } from './views/rows';

/** Past this the whole page, compressed, is the smaller download. */
const MAX_ROWS_BYTES = 10_000;

/** Tells a viewer to download the page again. */
export function versionEvent(version: string): Buffer {
  return Buffer.from(`data: ${version}\n\n`);
}

/** Spaces show nowhere in a schedule but their own row. */
function withoutSpaces(listing: Listing): Listing {
  return {
    ...listing,
    sessions: listing.sessions.map((session) => ({ ...session, spaces_left: 0 })),
    classes: listing.classes.map((each) => ({ ...each, full: false })),
  };
}

/** The rows that bookings changed, which saves each viewer a download. Null if more than that did. */
export function rowsEvent(
  before: CurrentListing,
  after: CurrentListing,
  layout: RowLayout,
): Buffer | null {
  const [was, now] = [before.listing, after.listing];
  if (!isEqual(withoutSpaces(was), withoutSpaces(now))) return null;
  // Rows link by path, so they need no origin.
  const view = viewOf(now, '', layout === 'embed');
  const sessions = now.sessions.filter((session, at) => !isEqual(session, was.sessions[at]));
  const classes = now.classes.filter((each, at) => !isEqual(each, was.classes[at]));
  const { html } = markup`
    ${sessions.map((session) => sessionRow(view, session))}
    ${classes.map((each) => laterClassRow(view, each))}`;
  const change: RowsChange = { from: before.version, to: after.version, html };
  const event = Buffer.from(`event: ${ROWS_EVENT}\ndata: ${JSON.stringify(change)}\n\n`);
  return event.length <= MAX_ROWS_BYTES ? event : null;
}
