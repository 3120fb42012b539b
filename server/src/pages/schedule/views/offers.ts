import type { ListedClass, ListedSession, Listing } from '../../../features/listing/listing';
import { waysSold } from '../../../features/listing/ways-sold';
import type { Formats } from '../../../formats';

/** Undefined once the class has no session left to run. */
export function classOf(listing: Listing, session: ListedSession): ListedClass | undefined {
  return listing.classes.find(({ id }) => id === session.class_id);
}

/** The class, if a place for the rest of its term is on sale. */
export function termOffer(listed: ListedClass | undefined): ListedClass | undefined {
  return listed?.date === null && waysSold(listed).byTerm ? listed : undefined;
}

/** How many could still sign up. Where only term places are sold, one needs room in every session. */
export function placesFor(listing: Listing, session: ListedSession): number {
  if (waysSold(session).bySession) return session.spaces_left;
  return classOf(listing, session)?.term_places_left ?? 0;
}

export function termLabel({ begun }: ListedClass): string {
  return begun ? 'Rest of term' : 'Whole term';
}

/** What `join_price` buys. */
export function termCover({ sessions_left, begun }: ListedClass): string {
  if (sessions_left === 1) return begun ? 'for the last class' : 'for one class';
  return begun ? `for the ${sessions_left} classes left` : `for all ${sessions_left} classes`;
}

/** `Mondays`, or a one-off's day. */
export function classDay(formats: Formats, { date, weekday }: ListedClass): string {
  return date === null ? `${formats.weekday(weekday)}s` : formats.day(date);
}
