import { type JoiningTerms, joiningTerms, spacesLeft, termPlacesLeft } from '@studio/core';
import { countBy, groupBy, sortBy, uniq } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { ClassRow, SessionRow, TermRow } from '../../db/tables/schedule';
import { conflict, type Refusal } from '../../refusal';
import { isYetToStart, sessionLabel, sessionsOfClasses, statusOf } from '../schedule/sessions';
import { seatsIn } from './seats';

/** A class as it stands now, and what joining it for the rest of its term would mean. */
export interface TermPlace extends JoiningTerms {
  template: ClassRow;
  term: TermRow;
  sessions: SessionRow[];
  /** Its sessions yet to start, by time. */
  ahead: SessionRow[];
  /** As the public sees it, so less the seats that are held. */
  room: number;
}

function termPlace(
  scope: Scope,
  template: ClassRow,
  term: TermRow,
  sessions: SessionRow[],
): TermPlace {
  const ahead = sessions.filter((session) => isYetToStart(session, scope.now));
  const meetings = sessions.map((session) => ({
    date: session.date,
    starts_at: session.starts_at,
    status: statusOf(session, scope.now),
    moved: session.moved_from !== null,
  }));
  const { weekday, term_price: termPrice } = template;
  return {
    template,
    term,
    sessions,
    ahead,
    ...joiningTerms({ term, weekday, termPrice, sessions: meetings }, scope),
    room: termPlacesLeft(ahead),
  };
}

/** The one source of the price and room that pages show and that accepting a request goes by. */
export async function termPlacesIn(
  scope: Scope,
  terms: readonly TermRow[],
  classes: readonly ClassRow[],
): Promise<TermPlace[]> {
  const ids = classes.map(({ id }) => id);
  const byClass = groupBy(sortBy(await sessionsOfClasses(scope, ids), 'starts_at'), 'class_id');
  return terms.flatMap((term) =>
    classes
      .filter(({ term_id }) => term_id === term.id)
      .map((template) => termPlace(scope, template, term, byClass[template.id] ?? [])),
  );
}

export async function termPlaces(scope: Scope, classIds: readonly string[]): Promise<TermPlace[]> {
  if (classIds.length === 0) return [];
  const { db } = scope;
  const classes = await db.selectFrom('classes').selectAll().where('id', 'in', classIds).execute();
  const termIds = uniq(classes.map(({ term_id }) => term_id));
  const terms = await db.selectFrom('terms').selectAll().where('id', 'in', termIds).execute();
  return termPlacesIn(scope, terms, classes);
}

export function classFull(what: string, taken: number, capacity: number, joining: number): Refusal {
  const group = joining > 1 ? ` This would make it ${taken + joining}.` : '';
  return conflict('class_full', `${what} has ${taken} of ${capacity} places taken.${group}`);
}

/**
 * Refuses unless all these clients fit in each session. For a client, held seats are taken, but
 * for their own. A client overrides only by taking up an offer that she overfilled.
 */
export async function requireSeats(
  scope: Scope,
  sessions: readonly SessionRow[],
  clientIds: readonly string[],
  { override_capacity = false }: { override_capacity?: boolean },
): Promise<void> {
  if (override_capacity) return;
  const asker = scope.byClient ? 'public' : 'instructor';
  const tight = sessions.filter((session) => spacesLeft(session, asker) < clientIds.length);
  const tightIds = tight.map(({ id }) => id);
  const theirs = (await seatsIn(scope, tightIds, clientIds)).filter(
    ({ state }) => state === 'booked' || (state === 'held' && asker === 'public'),
  );
  const seatedIn = countBy(theirs, 'session_id');
  for (const session of tight) {
    const joining = clientIds.length - (seatedIn[session.id] ?? 0);
    if (joining <= spacesLeft(session, asker)) continue;
    const taken = session.booked_count + (asker === 'public' ? session.held_count : 0);
    throw classFull(sessionLabel(scope, session), taken, session.capacity, joining);
  }
}
