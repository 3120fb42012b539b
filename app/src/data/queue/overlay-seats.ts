import { type MakeUp, makeUpExpiry, type Session } from '@studio/core';

import { isRefused, type QueueItem } from './items';

/** What the queue does to counts of seats and to make-ups, across all registers. */

export type UsableMakeUp = Pick<MakeUp, 'client_id' | 'session_id' | 'expires_on' | 'booking_id'>;

/** The sessions whose count an item changes, each with the count that it leaves. */
export function placesTakenBy(item: QueueItem): [sessionId: string, taken: number][] {
  if (isRefused(item) || item.kind === 'client' || item.kind === 'payment') return [];
  const taken = item.places_taken ?? (item.kind === 'mark' && item.walk_in?.places_taken);
  const here: [string, number][] = typeof taken === 'number' ? [[item.session.id, taken]] : [];
  const swap = item.kind === 'away' && item.instead;
  return swap ? [...here, [swap.session.id, swap.places_taken]] : here;
}

export function layOverSessions(sessions: Session[], items: readonly QueueItem[]): Session[] {
  const taken = new Map(items.flatMap(placesTakenBy));
  return sessions.map((each) => ({
    ...each,
    booked_count: taken.get(each.id) ?? each.booked_count,
  }));
}

/** One client's make-ups that can still be spent. */
export function layOverMakeUps(
  usable: readonly UsableMakeUp[],
  items: readonly QueueItem[],
  clientId: string,
): UsableMakeUp[] {
  const own = usable.filter(({ client_id }) => client_id === clientId);
  const forSession = new Map(own.map((makeUp) => [makeUp.session_id, makeUp]));
  const spendOn = (missedId: string, booking_id: string | null): void => {
    const makeUp = forSession.get(missedId);
    if (makeUp) forSession.set(missedId, { ...makeUp, booking_id });
  };

  for (const item of items) {
    if (item.client.id !== clientId || isRefused(item)) continue;
    const { id: session_id, date } = item.session;
    if (item.kind === 'away' && item.make_up) {
      // The term may run on for longer, which the server will say.
      const expires_on = forSession.get(session_id)?.expires_on ?? makeUpExpiry(date, date);
      const booking_id = item.instead?.booking_id ?? null;
      forSession.set(session_id, { client_id: clientId, session_id, expires_on, booking_id });
    } else if (item.kind === 'removal') {
      const spent = [...forSession.values()].find((each) => each.booking_id === item.booking_id);
      if (spent) spendOn(spent.session_id, null);
    } else if (item.kind === 'mark' && item.walk_in?.make_up_for) {
      spendOn(item.walk_in.make_up_for, item.booking_id);
    } else if (item.kind === 'back' || (item.kind === 'mark' && item.present && !item.bulk)) {
      forSession.delete(session_id);
    }
  }
  return [...forSession.values()].filter(({ booking_id }) => booking_id === null);
}

/** How many make-ups the unsent absences will earn a client in a term's other sessions. */
export function earningElsewhere(
  items: readonly QueueItem[],
  session: Pick<Session, 'id' | 'term_id'>,
  clientId: string,
): number {
  const earning = new Set<string>();
  for (const item of items) {
    if (item.client.id !== clientId || item.session.term_id !== session.term_id) continue;
    if (item.kind === 'back') earning.delete(item.session.id);
    if (item.kind === 'away' && item.make_up && item.state === 'waiting') {
      earning.add(item.session.id);
    }
  }
  earning.delete(session.id);
  return earning.size;
}
