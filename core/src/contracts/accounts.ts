import { z } from 'zod';

import { accentNames } from '../colours';
import { zoneNamed } from '../rules/calendar';
import { isCountry } from '../rules/phones';
import { fold } from '../rules/search';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import * as shape from './shapes';

/** Who is booked at once: nobody, a client whose booking costs no credit, or newcomers too. */
export const selfBookingChoices = ['ask', 'covered', 'anyone'] as const;
export type SelfBooking = (typeof selfBookingChoices)[number];

export const studio = z.object({
  id: shape.id,
  owner_id: shape.id,
  owner_email: z.string(),
  has_password: z.boolean(),
  name: z.string(),
  about: z.string(),
  accent: z.enum(accentNames),
  timezone: z.string(),
  currency: z.string(),
  /** The decimal places of this studio's amounts. A sign-in saved by 0.1.0 has none. */
  currency_digits: z.number().optional(),
  country: z.string(),
  onboarded: z.boolean(),
  public_slug: z.string(),
  public_enabled: z.boolean(),
  public_url: z.string(),
  notice_hours: z.number(),
  make_ups_per_term: z.number(),
  self_booking: z.enum(selfBookingChoices),
  contact: z.string(),
  good_to_know: z.string(),
  how_to_pay: z.string(),
  credit_balance: z.number(),
});
export type Studio = z.output<typeof studio>;

/** What a new studio starts with. The wizard replaces these with the phone's own. */
export const FIRST_STUDIO_DETAILS = {
  name: 'My studio',
  about: '',
  accent: 'violet',
  timezone: 'Europe/London',
  currency: 'GBP',
  country: 'GB',
  notice_hours: 24,
  make_ups_per_term: 2,
  self_booking: 'covered',
  contact: '',
  good_to_know: '',
  how_to_pay: '',
} as const;

export const studioChanges = z
  .object({
    name: field.requiredLine(80),
    about: field.blankable(field.line(200)),
    accent: field.choice(accentNames),
    timezone: field
      .line(64)
      .overwrite((name) => zoneNamed(name) ?? name)
      .refine((name) => zoneNamed(name) !== null, 'Choose a time zone such as Europe/London.'),
    currency: field
      .line(20)
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, 'Choose a currency such as GBP.'),
    country: field
      .line(20)
      .toUpperCase()
      .refine((code): boolean => isCountry(code), 'Choose a country such as GB.'),
    onboarded: field.flag,
    public_slug: field
      .line(48)
      .overwrite((typed) =>
        fold(typed)
          .replaceAll("'", '')
          .replace(/[\s&_-]+/g, '-'),
      )
      .regex(/^[a-z0-9][a-z0-9-]+[a-z0-9]$/, 'Use 3 to 48 letters (a to z), digits and hyphens.'),
    public_enabled: field.flag,
    notice_hours: field.wholeNumber(0, 336),
    make_ups_per_term: field.wholeNumber(0, 52),
    self_booking: field.choice(selfBookingChoices),
    contact: field.blankable(field.line(200)),
    good_to_know: field.blankable(field.paragraph(1000)),
    how_to_pay: field.blankable(field.paragraph(500)),
  })
  .partial();
export type StudioChanges = z.output<typeof studioChanges>;

export const CODE_LENGTH = 6;

export const credentials = z
  .object({
    email: field.email,
    code: field
      .line(40)
      .overwrite((code) => code.replace(/[\s-]/g, ''))
      .optional(),
    password: z.string().max(200, 'Use at most 200 characters.').optional(),
  })
  .refine((given) => given.code !== undefined || given.password !== undefined, {
    path: ['code'],
    error: 'Enter the emailed code or your password.',
  });

export const newPassword = z.object({
  password: z
    .string({ error: 'Enter a password.' })
    .min(8, 'Use at least 8 characters.')
    .max(200, 'Use at most 200 characters.'),
});

export const accountApi = {
  requestCode: {
    method: 'POST',
    path: '/auth/code',
    summary: 'Email a sign-in code',
    body: z.object({ email: field.email }),
    reply: field.nothing,
  },
  verify: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Sign in with a code or password',
    body: credentials,
    reply: z.object({ token: z.string(), studio }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/signout',
    summary: 'End this token',
    reply: field.nothing,
  },
  signOutOthers: {
    method: 'POST',
    path: '/auth/signout-others',
    summary: 'End every token but this one',
    reply: field.nothing,
  },
  setPassword: {
    method: 'PUT',
    path: '/auth/password',
    summary: 'Set the password, and end every other token',
    body: newPassword,
    reply: field.nothing,
  },
  getStudio: { method: 'GET', path: '/studio', summary: 'Read the studio', reply: studio },
  updateStudio: {
    method: 'PATCH',
    path: '/studio',
    summary: 'Change the studio',
    body: studioChanges,
    reply: studio,
  },
  deleteStudio: {
    method: 'DELETE',
    path: '/studio',
    summary: 'Delete the account and all its data',
    reply: field.nothing,
  },
} as const satisfies Endpoints;
