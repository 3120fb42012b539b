import type { Compensation, Instant, Term, TermCopy } from '@studio/core';

import { rowById } from '../db/rows';
import type { Scope, Store } from '../db/store';
import { carryPlacesOver } from '../features/bookings/carry-over';
import { headcountOf } from '../features/bookings/settle';
import { requireClients } from '../features/clients/clients';
import { settleCharges } from '../features/credits/charging';
import { makeTermDue } from '../features/money/prices';
import { classesOfTerm, copyClasses } from '../features/schedule/classes';
import { closedTooSoon, finishedTerms } from '../features/schedule/term-lists';
import {
  createTerm,
  getTerm,
  requireFirstCopy,
  requireOpen,
  setTermStatus,
} from '../features/schedule/terms';
import { carryQueuesOver } from '../features/signups/invitations';
import { reopenRequests } from '../features/signups/outcomes';
import { conflict, Refusal } from '../refusal';
import { cancelSessionsToCome } from './sessions';
import { refreshSessions } from './timetable';

export async function activateTerm(scope: Scope, id: string): Promise<Term> {
  const draft = await getTerm(scope, id);
  requireOpen(draft);
  if (draft.status === 'active') return draft;
  const classes = await classesOfTerm(scope, id);
  await refreshSessions(
    scope,
    draft,
    classes.filter(({ generated }) => !generated),
  );
  await settleCharges(scope, await headcountOf(scope, id));
  await makeTermDue(scope, id);
  for (const template of classes) scope.roomChanged.add(template.id);
  return setTermStatus(scope, id, 'active');
}

export async function closeTerm(
  scope: Scope,
  id: string,
  compensation: Compensation = 'none',
): Promise<Term> {
  const term = await getTerm(scope, id);
  if (term.status === 'draft') {
    throw conflict('term_not_active', `${term.name} is a draft. Delete it instead of closing it.`);
  }
  if (term.status === 'active') await cancelSessionsToCome(scope, { term_id: id }, compensation);
  return setTermStatus(scope, id, 'closed', 'instructor');
}

/** A draft with the same weekly classes, their sessions, and chosen clients in their old places. */
export async function copyTerm(scope: Scope, sourceId: string, copy: TermCopy): Promise<Term> {
  await getTerm(scope, sourceId);
  const isRepeat = copy.id !== undefined && (await rowById(scope, 'terms', copy.id)) !== undefined;
  const term = await createTerm(scope, copy, sourceId);
  if (isRepeat) return term;

  await requireClients(scope, copy.client_ids);
  await requireFirstCopy(scope, sourceId, term);
  const copies = await copyClasses(scope, sourceId, term.id);
  await refreshSessions(scope, term, [...copies.values()]);
  await carryPlacesOver(scope, copies, copy.client_ids);
  await carryQueuesOver(scope, copies, copy);
  return term;
}

/** Makes lasting what `termStatusOn` already reports. */
export async function closeFinishedTerms(store: Store, now: Instant): Promise<void> {
  for (const { id, studio_id } of await finishedTerms(store.shared, now)) {
    await store.write(studio_id, async (scope) => {
      const { status, closed_by } = await getTerm(scope, id);
      await setTermStatus(scope, id, status, closed_by);
    });
  }
}

export async function reopenTermsClosedTooSoon(store: Store, now: Instant): Promise<void> {
  for (const { id, studio_id } of await closedTooSoon(store.shared, now)) {
    await store.write(studio_id, async (scope) => {
      const { closed_by, end_date } = await getTerm(scope, id);
      if (closed_by !== 'last_day' || end_date < scope.today) return;
      await setTermStatus(scope, id, 'active');
      // Anyone let in meanwhile is charged, if the balance allows. The term opens either way.
      await settleCharges(scope, await headcountOf(scope, id)).catch((error: unknown) => {
        if (!(error instanceof Refusal)) throw error;
      });
      await reopenRequests(scope, id);
    });
  }
}
