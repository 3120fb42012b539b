import type { SignupRequest } from '@studio/core';
import i18next from 'i18next';

import { formatDay, formatWallTime } from '../../utils/format';

/** `Wed 10 Feb, 18:00`, or `Term place from Wed 10 Feb, 18:00`. */
export function askedFor({ session_id, date, start_time }: SignupRequest): string {
  const when = [date && formatDay(date), formatWallTime(start_time)].filter(Boolean).join(', ');
  return session_id === null ? i18next.t('signups.termFrom', { when }) : when;
}

/** The message that tells the person the answer. Messages fills in `{first_name}`. */
export function replyTo(request: SignupRequest, status: 'accepted' | 'declined'): string {
  const { name, date, start_time, session_id } = request;
  const place = i18next.t(session_id === null ? 'signups.reply.term' : 'signups.reply.session', {
    name,
    day: date === null ? '' : formatDay(date),
    time: formatWallTime(start_time),
  });
  return i18next.t(`signups.reply.${status}`, { place });
}
