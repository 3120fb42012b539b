import { randomUUID } from 'node:crypto';

import { dayIn, type Instant, type Term, type TermCopy, termStatusOn } from '@studio/core';
import { sql } from 'kysely';
import { omit } from 'lodash-es';

import { insertRows, rowById } from '../db/rows';
import type { Scope, Store } from '../db/store';
import { bookingsWhere } from '../features/bookings/bookings';
import { enrol } from '../features/bookings/enrol';
import { headcountOf } from '../features/bookings/settle';
import { requireClients } from '../features/clients/clients';
import { settleCharges } from '../features/credits/charging';
import { classesOfTerm } from '../features/schedule/classes';
import { createTerm, getTerm, requireOpen, setTermStatus } from '../features/schedule/terms';
import { conflict } from '../refusal';
import { cancelSessionsToCome } from './sessions';
import { refreshSessions } from './timetable';

export async function activateTerm(scope: Scope, id: string): Promise<Term> {
  const term = await getTerm(scope, id);
  requireOpen(term);
  if (term.status === 'active') return term;
  await settleCharges(scope, await headcountOf(scope, id));
  return setTermStatus(scope, id, 'active');
}

export async function closeTerm(scope: Scope, id: string): Promise<Term> {
  const term = await getTerm(scope, id);
  if (term.status === 'draft') {
    throw conflict('term_not_active', `${term.name} is a draft. Delete it instead of closing it.`);
  }
  await cancelSessionsToCome(scope, { term_id: id });
  return setTermStatus(scope, id, 'closed');
}

/** A draft with the same classes, their sessions, and the chosen clients in their old places. */
export async function copyTerm(scope: Scope, sourceId: string, copy: TermCopy): Promise<Term> {
  await getTerm(scope, sourceId);
  const isRepeat = copy.id !== undefined && (await rowById(scope, 'terms', copy.id)) !== undefined;
  const term = await createTerm(scope, copy);
  if (isRepeat) return term;

  await requireClients(scope, copy.client_ids);
  const chosen = new Set(copy.client_ids);
  for (const source of (await classesOfTerm(scope, sourceId)).filter(({ ended }) => !ended)) {
    const template = { ...source, id: randomUUID(), term_id: term.id, generated: false };
    await insertRows(scope, 'classes', [omit(template, 'studio_id')]);
    await refreshSessions(scope, term, [template]);
    const client_ids = (await bookingsWhere(scope, { class_id: source.id, status: 'booked' }))
      .filter(({ type, client_id }) => type === 'term' && chosen.has(client_id))
      .map(({ client_id }) => client_id);
    // They all had a place last term, even if that took an override.
    await enrol(scope, template.id, { client_ids, override_capacity: true });
  }
  return term;
}

/** Makes lasting what `termStatusOn` already reports. */
export async function closeFinishedTerms(store: Store, now: Instant): Promise<void> {
  const candidates = await store.shared
    .selectFrom('terms')
    .innerJoin('studios', 'studios.id', 'terms.studio_id')
    .select(['terms.id', 'studio_id', 'status', 'end_date', 'timezone'])
    .where('status', '=', sql.lit('active' as const))
    .where('end_date', '<=', now.slice(0, 10))
    .execute();
  for (const term of candidates) {
    if (termStatusOn(term, dayIn(now, term.timezone)) !== 'closed') continue;
    await store.write(term.studio_id, async (scope) =>
      setTermStatus(scope, term.id, (await getTerm(scope, term.id)).status),
    );
  }
}
