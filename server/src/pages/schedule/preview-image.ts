import { type AccentName, accents, PHOTO_SIDES } from '@studio/core';
import { memoize, range } from 'lodash-es';

import type { Listing } from '../../features/listing/listing';
import { assetPath } from '../frame/assets';
import { photoPath } from './links';

const PREVIEW_SIZE = { width: 1200, height: 630 };

export function previewPath(accent: AccentName): string {
  return assetPath(`preview-${accent}.jpg`);
}

/** What stands beside a shared link: her photo, or else a drawing in her colour. */
export function pictureOf(listing: Listing): { path: string; width: number; height: number } {
  const path = photoPath(listing, 'jpg');
  return path === null
    ? { path: previewPath(listing.studio.accent), ...PREVIEW_SIZE }
    : { path, width: PHOTO_SIDES.jpg, height: PHOTO_SIDES.jpg };
}

/** Three rows of a timetable. Chat apps that crop to a square keep the middle. */
function artwork(accent: AccentName): string {
  const { fill, gradient } = accents[accent];
  const { width, height } = PREVIEW_SIZE;
  const stops = gradient.map((colour, at) => `<stop offset="${at / 2}" stop-color="${colour}"/>`);
  const rings = range(4).map(
    (ring) =>
      `<circle cx="${width}" cy="0" r="${180 + ring * 130}" fill="#fff" fill-opacity="0.05"/>`,
  );
  const rows = gradient.map(
    (colour, row) => `<g transform="translate(330 ${105 + row * 148})">
      <rect width="540" height="124" rx="32" fill="#fff"/>
      <rect x="26" y="28" width="9" height="68" rx="4.5" fill="${colour}"/>
      <rect x="58" y="34" width="${230 - (row % 2) * 60}" height="22" rx="11" fill="#201C29"/>
      <rect x="58" y="72" width="${150 + row * 30}" height="16" rx="8" fill="#DED9E8"/>
      <rect x="394" y="34" width="118" height="56" rx="18" fill="${fill}"/>
      <path d="m436 62 12 12 22-24" fill="none" stroke="#fff" stroke-width="7" stroke-linecap="round" stroke-linejoin="round"/>
    </g>`,
  );
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="ground" x2="1.2" y2="1.2">${stops.join('')}</linearGradient>
    <rect width="100%" height="100%" fill="url(#ground)"/>${rings.join('')}${rows.join('')}
  </svg>`;
}

/** The picture beside a shared link. sharp is large, so it is loaded on first use. */
export const previewImage = memoize(async (accent: AccentName): Promise<Buffer> => {
  const { default: sharp } = await import('sharp');
  return sharp(Buffer.from(artwork(accent)))
    .jpeg({ quality: 88 })
    .toBuffer();
});
