import { z } from 'zod';

import { accentNames } from '../colours';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import * as shape from './shapes';

/** Today and the 27 days after it. */
export const SCHEDULE_DAYS = 28;

export const PRIVACY_PATH = '/privacy';

export const EMBED_SCRIPT_PATH = '/assets/embed.js';

const publicSession = z.object({
  id: shape.id,
  class_id: shape.id,
  name: z.string(),
  starts_at: shape.instant,
  duration_min: z.number(),
  location: z.string(),
  status: z.enum(['scheduled', 'cancelled']),
  spaces_left: z.number(),
  drop_in_price: shape.money,
  term_price: shape.money,
});
export type PublicSession = z.output<typeof publicSession>;

const publicClass = z.object({
  id: shape.id,
  name: z.string(),
  description: z.string(),
  address: z.string(),
  /** A term place needs room in every session yet to start. */
  term_places_left: z.number(),
  /** Pro rata, from the next session. */
  join_price: shape.money,
});
export type PublicClass = z.output<typeof publicClass>;

const publicSchedule = z.object({
  studio: z.object({
    name: z.string(),
    about: z.string(),
    contact: z.string(),
    good_to_know: z.string(),
    accent: z.enum(accentNames),
    timezone: z.string(),
    currency: z.string(),
    photo_url: z.string().nullable(),
  }),
  signup_form_slug: z.string(),
  sessions: z.array(publicSession),
  classes: z.array(publicClass),
});
export type PublicSchedule = z.output<typeof publicSchedule>;

export const publicApi = {
  schedule: {
    method: 'GET',
    path: '/public/:slug/schedule.json',
    summary: "Read a studio's public schedule, from any origin",
    reply: publicSchedule,
  },
} as const satisfies Endpoints;

export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

/** The sides, in pixels, of the square copies: one for the page and one for link previews. */
export const PHOTO_SIDES = { webp: 256, jpg: 640 };

const studioPhoto = z.object({ data_url: z.string().nullable() });
export type StudioPhoto = z.output<typeof studioPhoto>;

export const studioPhotoApi = {
  get: {
    method: 'GET',
    path: '/studio/photo',
    summary: "Read the public schedule's photo or logo",
    reply: studioPhoto,
  },
  set: {
    method: 'PUT',
    path: '/studio/photo',
    summary: 'Set the photo or logo (multipart `image`)',
    reply: studioPhoto,
  },
  remove: {
    method: 'DELETE',
    path: '/studio/photo',
    summary: 'Remove the photo or logo',
    reply: field.nothing,
  },
} as const satisfies Endpoints;

function attribute(text: string): string {
  return text.replace(/[&"<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

/**
 * What an instructor pastes into her own site, given the studio's `public_url`. The script fits
 * the frame to its content; where a site strips it, the frame keeps its height and scrolls.
 */
export function embedSnippet(publicUrl: string, title: string): string {
  const origin = publicUrl.replace(/\/public\/[^/]+$/, '');
  return [
    `<iframe src="${attribute(publicUrl)}/embed" title="${attribute(title)}" style="width:100%;height:720px;border:0;border-radius:16px"></iframe>`,
    `<script src="${attribute(origin)}${EMBED_SCRIPT_PATH}" async></script>`,
  ].join('\n');
}
