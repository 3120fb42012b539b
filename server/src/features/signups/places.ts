import { addDays, type Day, meetingDays, proRataPrice, spacesLeft } from '@studio/core';
import { groupBy, min, sortBy } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { ClassRow, SessionRow, TermRow } from '../../db/tables/schedule';
import { isYetToStart, sessionView } from '../schedule/sessions';

/** A class as it stands now, and what joining it for the rest of its term would mean. */
export interface TermPlace {
  template: ClassRow;
  sessions: SessionRow[];
  /** Its sessions yet to start, by time. */
  ahead: SessionRow[];
  starts_on: Day | null;
  /** Pro rata, in minor units. */
  price: number;
  /** A term place needs room in every session ahead. */
  room: number;
}

/** Today in a running term, or tomorrow once today's session has begun. */
function joiningDay(scope: Scope, term: TermRow, sessions: SessionRow[]): Day | null {
  const { today, now } = scope;
  if (today < term.start_date) return null;
  const missed = sessions.some(({ date, starts_at }) => date === today && starts_at <= now);
  return missed ? addDays(today, 1) : today;
}

function termPlace(
  scope: Scope,
  template: ClassRow,
  term: TermRow,
  sessions: SessionRow[],
): TermPlace {
  const ahead = sessions.filter((session) => isYetToStart(session, scope.now));
  const starts_on = joiningDay(scope, term, sessions);
  const days = meetingDays(
    term,
    template.weekday,
    sessions.map((session) => sessionView(scope, session)),
  );
  return {
    template,
    sessions,
    ahead,
    starts_on,
    price: proRataPrice(template.term_price, days, starts_on),
    room: min(ahead.map(spacesLeft)) ?? 0,
  };
}

/** The one source of the price that the form page shows and that accepting charges. */
export async function termPlaces(scope: Scope, classIds: readonly string[]): Promise<TermPlace[]> {
  if (classIds.length === 0) return [];
  const { db } = scope;
  const classes = await db.selectFrom('classes').selectAll().where('id', 'in', classIds).execute();
  const terms = await db
    .selectFrom('terms')
    .selectAll()
    .where('id', 'in', db.selectFrom('classes').select('term_id').where('id', 'in', classIds))
    .execute();
  const sessions = await db
    .selectFrom('sessions')
    .selectAll()
    .where('class_id', 'in', classIds)
    .execute();
  const byClass = groupBy(sortBy(sessions, 'starts_at'), 'class_id');
  return terms.flatMap((term) =>
    classes
      .filter(({ term_id }) => term_id === term.id)
      .map((template) => termPlace(scope, template, term, byClass[template.id] ?? [])),
  );
}
