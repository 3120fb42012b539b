import { type Client, MY_LINK_DUMMY, type SignupRequest } from '@studio/core';

import type { Scope } from '../../db/store';
import { formatsFor } from '../../formats';

export type AskedFor = Pick<SignupRequest, 'name' | 'session_id' | 'date' | 'start_time'>;

interface Wording {
  /** Follows "Hi Amy, ". `detail` is whatever the sender adds, such as a deadline. */
  news: (place: string, detail: string) => string;
  /** Leads up to the client's link. A notice that declines has none. */
  beforeLink?: string;
}

const WORDINGS = {
  booked: {
    news: (place) => `you are booked for ${place}.`,
    beforeLink: "See your classes and how to pay, or say you can't come:",
  },
  offered: {
    news: (place, deadline) =>
      `a place has come free in ${place}. It is held for you until ${deadline}.`,
    beforeLink: 'Say yes or no here:',
  },
  withdrawn: {
    news: (place) =>
      `sorry, the place I offered you in ${place} has gone. You keep your turn on the waiting list.`,
  },
  declined: { news: (place) => `thank you for asking. Sorry, I can't offer you ${place}.` },
  cancelled: { news: (place) => `thank you for asking. Sorry, ${place} is cancelled.` },
} satisfies Record<string, Wording>;

export type NoticeKind = keyof typeof WORDINGS;

function placeIn(scope: Scope, { name, session_id, date, start_time }: AskedFor): string {
  const formats = formatsFor(scope.studio);
  const time = formats.time(start_time);
  if (date === null) return `${name} at ${time}`;
  return session_id === null
    ? `${name} on ${formats.weekday(date)}s at ${time}, from ${formats.date(date)}`
    : `${name} on ${formats.day(date)} at ${time}`;
}

export function newsOf(scope: Scope, kind: NoticeKind, asked: AskedFor, detail: string): string {
  const wording: Wording = WORDINGS[kind];
  return wording.news(placeIn(scope, asked), detail);
}

/** The whole message, with a dummy where the link will go. */
export function noticeBody(
  scope: Scope,
  { first_name }: Client,
  { kind, news }: { kind: string; news: string },
): string {
  const { beforeLink }: Wording = WORDINGS[kind as NoticeKind];
  const link = beforeLink === undefined ? '' : ` ${beforeLink} ${MY_LINK_DUMMY}`;
  return `Hi ${first_name}, ${news}${link}\n${scope.studio.name}`;
}
