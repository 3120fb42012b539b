import {
  type ClassChanges,
  type ClassTemplate,
  type Compensation,
  isTeachingDay,
  type LeftOut,
  type NewClass,
  type Session,
  type Term,
  type TermChanges,
  weekdayOf,
} from '@studio/core';
import { difference, partition } from 'lodash-es';

import type { Scope } from '../db/store';
import type { ClassRow, SessionRow } from '../db/tables/schedule';
import { forgetLostBookings, reviveBookings } from '../features/bookings/lost';
import { repricePlaces } from '../features/bookings/reprice';
import { headcountOf } from '../features/bookings/settle';
import { settleCharges } from '../features/credits/charging';
import {
  classesOfTerm,
  createClass,
  findClass,
  getClass,
  saveClass,
  storeClass,
} from '../features/schedule/classes';
import {
  deleteSessions,
  moveSession,
  reissueEvents,
  sessionsWhere,
  sessionView,
} from '../features/schedule/sessions';
import { getTerm, saveTerm } from '../features/schedule/terms';
import { layOutSessions } from '../features/schedule/timetable';
import { sessionsInUse } from '../features/seats/lists';
import { marked } from '../features/seats/marks';
import { reseat } from '../features/seats/seating';
import { cancelSessions, cancelSessionsToCome } from './sessions';

const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);

/** A stray is deleted if laying it out again would make the same session, and else cancelled. */
async function removeStrays(
  scope: Scope,
  term: Term,
  classes: ClassRow[],
  strays: SessionRow[],
): Promise<void> {
  const withMarks = await marked(scope, 'session_id', idsOf(strays));
  const inUse = await sessionsInUse(scope, idsOf(strays));
  const isUnusual = ({ class_id, date, moved_from, relocated }: SessionRow): boolean => {
    const usualDay = classes.find(({ id }) => id === class_id)?.weekday === weekdayOf(date);
    return moved_from !== null || relocated || (!usualDay && !isTeachingDay(term, date));
  };
  const [kept, unused] = partition(
    strays.filter(({ id, starts_at }) => starts_at > scope.now || !withMarks.has(id)),
    (session) => withMarks.has(session.id) || inUse.has(session.id) || isUnusual(session),
  );
  await deleteSessions(scope, unused);
  await cancelSessions(scope, kept, 'term_dates');
}

/** Give `before` when the term's dates were corrected. Returns the lost bookings that stay out. */
export async function refreshSessions(
  scope: Scope,
  term: Term,
  classes: ClassRow[],
  before?: Term,
): Promise<LeftOut[]> {
  const layout = await layOutSessions(scope, term, classes, before);
  await reseat(scope, { classIds: idsOf(classes), sessionIds: layout.added, areNew: true });
  await forgetLostBookings(scope, layout.displaced);
  await removeStrays(scope, term, classes, layout.strays);
  return reviveBookings(scope, difference(idsOf(layout.revived), layout.displaced));
}

export async function generateSessions(scope: Scope, termId: string): Promise<Session[]> {
  await refreshSessions(scope, await getTerm(scope, termId), await classesOfTerm(scope, termId));
  return (await sessionsWhere(scope, { term_id: termId })).map((session) =>
    sessionView(scope, session),
  );
}

export async function editTerm(
  scope: Scope,
  id: string,
  changes: TermChanges,
): Promise<Term & { left_out: LeftOut[] }> {
  const before = await getTerm(scope, id);
  const term = await saveTerm(scope, id, changes);
  const classes = (await classesOfTerm(scope, id)).filter(({ generated }) => generated);
  const left_out = await refreshSessions(scope, term, classes, before);
  if (before.status === 'closed' && term.status === 'active') {
    await settleCharges(scope, await headcountOf(scope, id));
  }
  return { ...term, left_out };
}

/** A one-off has its session at once. */
export async function addClass(scope: Scope, input: NewClass): Promise<ClassTemplate> {
  const template = await createClass(scope, input);
  if (template.date !== null && !template.generated) {
    await refreshSessions(scope, await getTerm(scope, template.term_id), [template]);
  }
  return getClass(scope, template.id);
}

export async function editClass(
  scope: Scope,
  id: string,
  { reprice_draft_places, ...changes }: ClassChanges,
): Promise<ClassTemplate> {
  const before = await findClass(scope, id);
  const template = await saveClass(scope, before, changes);
  const { date, start_time } = template;
  if (date !== null && (date !== before.date || start_time !== before.start_time)) {
    const [session] = await sessionsWhere(scope, { class_id: id });
    if (session) await moveSession(scope, session, { date, start_time });
  }
  const term = await getTerm(scope, template.term_id);
  if (template.generated) await refreshSessions(scope, term, [template]);
  if (template.address !== before.address || template.description !== before.description) {
    await reissueEvents(scope, id);
  }
  if (reprice_draft_places && term.status === 'draft') {
    await repricePlaces(scope, template, before.term_price);
  }
  return getClass(scope, id);
}

export async function endClass(
  scope: Scope,
  id: string,
  compensation: Compensation = 'none',
): Promise<ClassTemplate> {
  await storeClass(scope, id, { ended: true });
  await cancelSessionsToCome(scope, { class_id: id }, compensation);
  return getClass(scope, id);
}
