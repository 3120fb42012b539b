import { addDays, makeUpExpiry, type Session, spacesLeft, type Term } from '@studio/core';

import type { Read } from '../cache';
import type { RegisterLine } from '../queue/overlay';
import { useSessionsBetween } from '../sessions';
import { useNow, useToday } from '../sign-in';
import { useTerms } from '../terms';
import { KEPT_DAYS_AHEAD } from './reads';
import { placesNow } from './view';

/**
 * The sessions that a client could swap into, by time. They are those whose registers the phone
 * keeps, so the list is there with no signal and knows where the client has a seat already.
 */
export function useSwapChoices(missed: Session, clientId: string): Read<Session[]> {
  const today = useToday();
  const now = useNow();
  const terms = useTerms().data ?? [];
  const sessions = useSessionsBetween(today, addDays(today, KEPT_DAYS_AHEAD));
  const termOf = (id: string): Term | undefined => terms.find((term) => term.id === id);
  const lastDay = makeUpExpiry(missed.date, termOf(missed.term_id)?.end_date ?? missed.date);

  const fits = (session: Session): boolean =>
    session.status === 'scheduled' &&
    session.starts_at > now &&
    session.date <= lastDay &&
    termOf(session.term_id)?.status === 'active' &&
    spacesLeft(session) > 0 &&
    session.id !== missed.id &&
    !placesNow(session.id)?.has(clientId);
  return { ...sessions, data: sessions.data?.filter(fits) };
}

/** The session that a line's make-up is booked in, if the phone keeps it and it is yet to be taken. */
export function useSwappedTo({ client, spent_on }: RegisterLine): Session | undefined {
  const today = useToday();
  const sessions = useSessionsBetween(today, addDays(today, KEPT_DAYS_AHEAD)).data;
  if (!spent_on) return undefined;
  return sessions?.find(({ id }) => {
    const place = placesNow(id)?.get(client.id);
    return place?.booking.id === spent_on && place.present !== true;
  });
}
