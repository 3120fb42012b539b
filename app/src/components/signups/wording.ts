import type { SignupRequest } from '@studio/core';
import i18next from 'i18next';

import { formatDay, formatWallTime } from '../../utils/format';

function placeIn(wording: 'askedFor' | 'reply', request: SignupRequest): string {
  const { name, date, start_time, session_id } = request;
  return i18next.t(`signups.${wording}.${session_id === null ? 'term' : 'session'}`, {
    name,
    day: date === null ? '' : formatDay(date),
    time: formatWallTime(start_time),
  });
}

/** The class on one line, and the session or term place on the next. */
export function askedFor(request: SignupRequest): string {
  return placeIn('askedFor', request);
}

/** The message that tells the person the answer. Messages fills in `{first_name}`. */
export function replyTo(request: SignupRequest, status: 'accepted' | 'declined'): string {
  const answer = request.cancelled ? 'cancelled' : status;
  return i18next.t(`signups.reply.${answer}`, { place: placeIn('reply', request) });
}
