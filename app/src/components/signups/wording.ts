import type { SignupRequest } from '@studio/core';
import i18next from 'i18next';

import { formatDay, formatWallTime } from '../../utils/format';

/** The class on one line, and the session or term place on the next. */
export function askedFor({ name, date, start_time, session_id }: SignupRequest): string {
  return i18next.t(`signups.askedFor.${session_id === null ? 'term' : 'session'}`, {
    name,
    day: date === null ? '' : formatDay(date),
    time: formatWallTime(start_time),
  });
}
