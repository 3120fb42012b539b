import type { ComponentChildren, JSX } from 'preact';

import { type PageOptions, type RenderedPage, renderPage } from '../../frame/document';
import { type Formats, formatsFor } from '../../../formats';
import { markup } from '../../frame/markup';
import type { Listing } from '../../../features/listing/listing';
import { pictureOf } from '../preview-image';

/** What every part of a public page is drawn from. */
export interface View {
  listing: Listing;
  formats: Formats;
  origin: string;
  embedded: boolean;
  /** Links out of an embed open a tab, because site builders sandbox their frames. */
  target: '_blank' | undefined;
}

export function viewOf(listing: Listing, origin: string, embedded = false): View {
  const formats = formatsFor(listing.studio);
  return { listing, formats, origin, embedded, target: embedded ? '_blank' : undefined };
}

/** They all share one style and script, so that an open page can turn into any other. */
export function livePage(
  { version, ...options }: PageOptions & { version: string },
  content: ComponentChildren,
): RenderedPage {
  return renderPage(
    { ...options, style: 'schedule.css', script: 'schedule.js' },
    <div id="live" data-version={version}>
      {content}
    </div>,
  );
}

interface PreviewProps {
  view: View;
  title: string;
  description: string;
  path: string;
}

/** What search engines and chat apps show for the link. */
export function LinkPreview({ view, title, description, path }: PreviewProps): JSX.Element {
  const { origin, listing } = view;
  const picture = pictureOf(listing);
  return markup`
    <meta name="description" content="${description}"/>
    <link rel="canonical" href="${origin + path}"/>
    <meta property="og:type" content="website"/>
    <meta property="og:title" content="${title}"/>
    <meta property="og:description" content="${description}"/>
    <meta property="og:url" content="${origin + path}"/>
    <meta property="og:image" content="${origin + picture.path}"/>
    <meta property="og:image:width" content="${picture.width}"/>
    <meta property="og:image:height" content="${picture.height}"/>
    <meta name="twitter:card" content="${listing.photo_id ? 'summary' : 'summary_large_image'}"/>`;
}
