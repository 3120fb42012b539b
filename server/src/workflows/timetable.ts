import type { ClassChanges, ClassTemplate, Session, Term, TermChanges } from '@studio/core';

import type { Scope } from '../db/store';
import type { ClassRow } from '../db/tables/schedule';
import { repricePlaces } from '../features/bookings/reprice';
import { recountClass } from '../features/bookings/settle';
import {
  classesOfTerm,
  findClass,
  getClass,
  saveClass,
  storeClass,
} from '../features/schedule/classes';
import { sessionsWhere, sessionView } from '../features/schedule/sessions';
import { getTerm, saveTerm } from '../features/schedule/terms';
import { layOutSessions } from '../features/schedule/timetable';
import { cancelSessionsToCome, removeStrays } from './sessions';

export async function refreshSessions(
  scope: Scope,
  term: Term,
  classes: ClassRow[],
): Promise<void> {
  for (const template of classes) {
    await removeStrays(scope, await layOutSessions(scope, term, template));
    await recountClass(scope, template.id);
  }
}

export async function generateSessions(scope: Scope, termId: string): Promise<Session[]> {
  await refreshSessions(scope, await getTerm(scope, termId), await classesOfTerm(scope, termId));
  return (await sessionsWhere(scope, { term_id: termId })).map((session) =>
    sessionView(scope, session),
  );
}

export async function editTerm(scope: Scope, id: string, changes: TermChanges): Promise<Term> {
  const term = await saveTerm(scope, id, changes);
  await refreshSessions(
    scope,
    term,
    (await classesOfTerm(scope, id)).filter(({ generated }) => generated),
  );
  return term;
}

export async function editClass(
  scope: Scope,
  id: string,
  { reprice_draft_places, ...changes }: ClassChanges,
): Promise<ClassTemplate> {
  const before = await findClass(scope, id);
  const template = await saveClass(scope, id, changes);
  const term = await getTerm(scope, template.term_id);
  if (template.generated) await refreshSessions(scope, term, [template]);
  if (reprice_draft_places && term.status === 'draft') {
    await repricePlaces(scope, template, before.term_price);
  }
  return getClass(scope, id);
}

export async function endClass(scope: Scope, id: string): Promise<ClassTemplate> {
  await storeClass(scope, id, { ended: true });
  await cancelSessionsToCome(scope, { class_id: id });
  return getClass(scope, id);
}
