import { randomUUID } from 'node:crypto';

import { addMs, type Instant, type NewRequest, type SignupRequest } from '@studio/core';

import { insertRows, isRepeat } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { ClassRow } from '../../db/tables/schedule';
import type { SignupRow } from '../../db/tables/signups';
import { conflict, invalid } from '../../refusal';
import { findClient } from '../clients/clients';
import { findClass } from '../schedule/classes';
import { findSession, requireRunning } from '../schedule/sessions';
import { getTerm, requireOpen } from '../schedule/terms';
import type { Target } from './open-places';
import { NO_OFFER } from './outcomes';
import { getRequest } from './request-list';
import { advanceQueues } from './waiting-list';

export type NewRow = Omit<SignupRow, 'studio_id' | 'requested_at'>;

export function termRequest(template: Omit<ClassRow, 'studio_id'>, client_id: string): NewRow {
  const { id: class_id, term_id, name, start_time } = template;
  return {
    ...NO_OFFER,
    id: randomUUID(),
    client_id,
    term_id,
    class_id,
    session_id: null,
    name,
    date: null,
    start_time,
    status: 'pending',
    was_full: false,
    pays_with: null,
    reply_by: null,
    reason: null,
    due_at: null,
  };
}

/** In the order given. No two share a moment, so the order of asking is never in doubt. */
export async function joinQueues(scope: Scope, rows: readonly NewRow[]): Promise<void> {
  const { latest } = await scope.db
    .selectFrom('signup_requests')
    .select((eb) => eb.fn.max<Instant | null>('requested_at').as('latest'))
    .where('status', '=', 'pending')
    .executeTakeFirstOrThrow();
  const first = latest === null || latest < scope.now ? scope.now : addMs(latest, 1);
  const requests = rows.map((row, index) => ({ ...row, requested_at: addMs(first, index) }));
  await insertRows(scope, 'signup_requests', requests);
  for (const { class_id } of rows) scope.roomChanged.add(class_id);
}

/** The client's latest request for the place, a pending one before any other. */
export function requestFor(
  scope: Scope,
  client_id: string,
  { class_id, session_id }: Target,
): Promise<SignupRow | undefined> {
  return scope.db
    .selectFrom('signup_requests')
    .selectAll()
    .where((eb) => eb.and({ client_id, class_id, session_id }))
    .orderBy((eb) => eb('status', '=', 'pending'), 'desc')
    .orderBy('requested_at', 'desc')
    .executeTakeFirst();
}

/** Gives the request's id. Asking again keeps a place in the queue; after an outcome, it joins the back. */
export async function askForPlace(
  scope: Scope,
  clientId: string,
  target: Target,
  details: Partial<Pick<SignupRow, 'id' | 'pays_with'>> = {},
): Promise<string> {
  const earlier = await requestFor(scope, clientId, target);
  if (earlier?.status === 'pending') return earlier.id;
  const request = { ...termRequest(await findClass(scope, target.class_id), clientId), ...details };
  if (target.session_id !== null) {
    const { id: session_id, name, date, start_time } = await findSession(scope, target.session_id);
    Object.assign(request, { session_id, name, date, start_time });
  }
  await joinQueues(scope, [request]);
  await advanceQueues(scope);
  return request.id;
}

async function targetOf(scope: Scope, { session_id, class_id }: NewRequest): Promise<Target> {
  const template = class_id ? await findClass(scope, class_id) : undefined;
  if (session_id) {
    const session = await findSession(scope, session_id);
    requireRunning(scope, session);
    return { session_id, class_id: session.class_id };
  }
  if (!template) throw invalid({ class_id: 'Choose a class, or one of its sessions.' });
  if (template.date !== null) throw invalid({ session_id: 'Choose the session of this one-off.' });
  requireOpen(await getTerm(scope, template.term_id));
  return { session_id: null, class_id: template.id };
}

/** For someone who asked the instructor in person. */
export async function addRequest(scope: Scope, input: NewRequest): Promise<SignupRequest> {
  const { id = randomUUID(), client_id } = input;
  await findClient(scope, client_id);
  const target = await targetOf(scope, input);
  if (await isRepeat(scope, 'signup_requests', input.id, { client_id, ...target })) {
    return getRequest(scope, id);
  }
  const request = await getRequest(scope, await askForPlace(scope, client_id, target, { id }));
  if (request.booked)
    throw conflict('already_booked', `${request.client_name} has that place already.`);
  if (request.status === 'pending') return request;
  throw input.session_id
    ? conflict('session_started', 'That session has started.')
    : conflict('class_ended', `${request.name} has no sessions left.`);
}
