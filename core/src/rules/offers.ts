import { addDays, addMs, dayIn, HOUR_MS, type Instant, instantAt } from './calendar';

const TERM_OFFER_MS = 48 * HOUR_MS;
const SESSION_OFFER_MS = 6 * HOUR_MS;
const UNTOLD_MS = 24 * HOUR_MS;
const LAST_CALL_MS = 3 * HOUR_MS;

/** Nobody should lose a place in their sleep, unless the class is first thing. */
function outOfTheNight(deadline: Instant, startsAt: Instant | null, zone: string): Instant {
  const day = dayIn(deadline, zone);
  const morning = deadline >= instantAt(day, '21:00', zone) ? addDays(day, 1) : day;
  const nine = instantAt(morning, '09:00', zone);
  const startsEarly = startsAt !== null && startsAt < instantAt(morning, '10:00', zone);
  return deadline < nine && !startsEarly ? nine : deadline;
}

/** When an offer lapses. `startsAt` is its session's start, or null for a term place. */
export function offerDeadline(toldAt: Instant, startsAt: Instant | null, zone: string): Instant {
  const allowed =
    startsAt === null
      ? TERM_OFFER_MS
      : Math.min(SESSION_OFFER_MS, (Date.parse(startsAt) - Date.parse(toldAt)) / 2);
  return outOfTheNight(addMs(toldAt, allowed), startsAt, zone);
}

/** When an offer that the client has not been told of stops holding its seats. */
export function untoldDeadline(offeredAt: Instant, startsAt: Instant | null): Instant {
  const dayLater = addMs(offeredAt, UNTOLD_MS);
  const lastCall = startsAt === null ? dayLater : addMs(startsAt, -LAST_CALL_MS);
  return lastCall < dayLater ? lastCall : dayLater;
}
