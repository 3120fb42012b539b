import { channels, detailFor, field } from '@studio/core';
import type { FastifyRequest } from 'fastify';
import { isString, pick, pickBy } from 'lodash-es';

import { hasWish, type Target, type Wish } from '../../features/signups/open-places';
import type { Circumstances } from '../../features/signups/submissions';

/** A browser's form post: each input's text, by the input's name. */
export type Posted = Partial<Record<string, string>>;

/** An input that people never see. Only a program that fills in everything gives it a value. */
export const HONEYPOT = 'further_remarks';

const ANSWER_PREFIX = 'answers.';

export function answerName(key: string): string {
  return ANSWER_PREFIX + key;
}

export function isFormPost({ headers }: Pick<FastifyRequest, 'headers'>): boolean {
  return /^application\/x-www-form-urlencoded/i.test(headers['content-type'] ?? '');
}

export function postedIn(values: unknown): Posted {
  return pickBy(values as object, isString);
}

/** The value of the `place` input, which is also the query that offers the place. */
export function placeValue({ session_id, class_id }: Target): string {
  return session_id === null ? `class=${class_id}` : `session=${session_id}`;
}

/** From a link's `?session=` or `?class=`. */
export function linkedWish(query: Posted): Wish {
  return { session_id: query.session?.toLowerCase(), class_id: query.class?.toLowerCase() };
}

/** From the page's own choice, or from the API's field names in a hand-made form. */
export function postedWish({ place, session_id, class_id }: Posted): Wish {
  const named = pickBy({ session: session_id, class: class_id }, Boolean);
  return linkedWish(place === undefined ? named : Object.fromEntries(new URLSearchParams(place)));
}

export function isTicked(value: string | undefined): boolean {
  return field.queryFlag.safeParse(value).data === true;
}

const DETAIL_WANTED = {
  phone: 'Add your mobile number, or untick text message and WhatsApp below.',
  email: 'Add your email, or untick email below.',
};

const EITHER_WANTED = { phone: 'Add a mobile number or an email, to hear about your place.' };

/** A personal link counts for nothing once they have said that the form is for someone else. */
function tokenIn({ token, same_person }: Posted): string | undefined {
  return same_person === 'No' ? undefined : token;
}

/** Someone who ticks a box or asks for a place expects to hear back. */
function detailsWanted(posted: Posted): Record<string, string> {
  // A personal link's holder has details on file.
  if (tokenIn(posted) !== undefined) return {};
  const isBlank = (detail: string): boolean => !posted[detail]?.trim();
  const wanted = channels
    .filter((channel) => isTicked(posted[`${channel}_opt_in`]))
    .map(detailFor)
    .filter(isBlank);
  if (wanted.length > 0) return pick(DETAIL_WANTED, wanted);
  return hasWish(postedWish(posted)) && isBlank('phone') && isBlank('email') ? EITHER_WANTED : {};
}

export function circumstancesOf(posted: Posted): Circumstances {
  const otherName = posted.same_person === 'Yes' ? 'correction' : 'ask';
  return { found: detailsWanted(posted), otherName };
}

/** The same body that a program would send as JSON. */
export function submissionFrom(posted: Posted): object {
  const answers = Object.entries(posted)
    .filter(([name]) => name.startsWith(ANSWER_PREFIX))
    .map(([name, typed]) => [name.slice(ANSWER_PREFIX.length), typed] as const);
  const ticks = channels.map((channel) => `${channel}_opt_in`);
  return {
    ...posted,
    ...Object.fromEntries(ticks.map((name) => [name, isTicked(posted[name])])),
    ...postedWish(posted),
    token: tokenIn(posted),
    answers: Object.fromEntries(answers),
  };
}
