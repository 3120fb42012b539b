import { type Instant, untoldDeadline } from '@studio/core';
import { compact, groupBy, min, uniq } from 'lodash-es';

import type { Scope, Store } from '../../db/store';
import type { SignupRow } from '../../db/tables/signups';
import { giveWay } from './giving-way';
import { listAsUntold } from './notices';
import { changeRequests, endRequest, NO_OFFER } from './outcomes';
import { holdsSeats, pendingIn, type Queue, queuesOf } from './queue';
import { asItStands, goesByItself, tellOffer } from './telling';

/** When time alone ends its hold. With no credit for their yes, the clock has stopped. */
function holdEnds(queue: Queue, request: SignupRow): Instant | null {
  const { stage, offered_at, expires_at } = request;
  if (stage !== 'offered' || offered_at === null) return null;
  return expires_at ?? untoldDeadline(offered_at, queue.sessionOf(request)?.starts_at ?? null);
}

async function endAsCancelled(scope: Scope, request: SignupRow, queue?: Queue): Promise<void> {
  await endRequest(scope, request, { status: 'declined', reason: 'cancelled' });
  await listAsUntold(scope, asItStands(request, queue), 'cancelled');
}

/** Nothing that it asks for is yet to start. If something was still to come, it was cancelled. */
function endAsGone(scope: Scope, queue: Queue, request: SignupRow): Promise<void> {
  const last = request.session_id === null ? queue.place.sessions.at(-1) : queue.sessionOf(request);
  return last === undefined || last.starts_at > scope.now
    ? endAsCancelled(scope, request, queue)
    : endRequest(
        scope,
        request,
        { status: 'declined', reason: 'started' },
        queue.hasPlace(request),
      );
}

/** Ends what cannot be had or is had already, and frees the seats of offers whose time is up. */
async function expire(scope: Scope, queue: Queue, request: SignupRow): Promise<void> {
  const wanted = queue.wantedBy(request);
  // One who never waited may have had the place all along, which a stranger must not learn.
  const isBooked = request.was_full && queue.hasPlace(request);
  const deadline = holdEnds(queue, request);
  const isOver = deadline !== null && deadline <= scope.now;
  if (holdsSeats(request)) {
    const kept = new Set(isBooked || isOver ? [] : wanted.map(({ id }) => id));
    await queue.release(
      scope,
      queue.heldFor(request).filter(({ session_id }) => !kept.has(session_id)),
    );
  }
  if (isBooked) {
    await endRequest(scope, request, { status: 'accepted' });
  } else if (isOver && request.told_at !== null) {
    await endRequest(scope, request, { status: 'declined', reason: 'no_answer' });
  } else if (wanted.length === 0) {
    await endAsGone(scope, queue, request);
  } else if (isOver) {
    await changeRequests(scope, [request], { ...NO_OFFER, stage: 'untold' });
  }
}

async function makeOffer(scope: Scope, queue: Queue, request: SignupRow): Promise<void> {
  const goes = await goesByItself(scope, queue, request);
  const startsAt = queue.sessionOf(request)?.starts_at ?? null;
  if (!goes && untoldDeadline(scope.now, startsAt) <= scope.now) {
    await changeRequests(scope, [request], { stage: 'untold' });
    return;
  }
  await queue.hold(scope, request);
  if (goes) await tellOffer(scope, queue, request);
  else await changeRequests(scope, [request], { stage: 'offered', offered_at: scope.now });
}

/** Notes for each request when the clock alone next changes it. */
async function setAlarms(scope: Scope, queue: Queue, requests: SignupRow[]): Promise<void> {
  const alarmOf = (request: SignupRow): Instant | undefined => {
    const session = queue.wantedBy(request).at(holdsSeats(request) ? 0 : -1);
    return min(compact([session?.starts_at, holdEnds(queue, request)]));
  };
  const stale = requests.filter((request) => request.due_at !== alarmOf(request));
  for (const [due_at, alike] of Object.entries(groupBy(stale, alarmOf))) {
    await changeRequests(scope, alike, { due_at });
  }
}

/** One pass, oldest first, that hands out whatever is free. */
async function advance(scope: Scope, queue: Queue, keepTermOffers: boolean): Promise<void> {
  for (const request of queue.requests) await expire(scope, queue, request);
  await giveWay(scope, queue, keepTermOffers);

  const pending = queue.requests.filter(({ status }) => status === 'pending');
  const unseated = pending.filter((request) => !queue.hasPlace(request));
  // A standing offer takes in any session that was added, restored or has room again.
  for (const request of unseated.filter(holdsSeats)) await queue.hold(scope, request);
  for (const request of queue.termStatus === 'active' ? unseated : []) {
    const isWaiting = request.was_full && request.stage === null;
    if (isWaiting && queue.fits(request)) await makeOffer(scope, queue, request);
  }
  const turnedAway = unseated.filter((request) => !request.was_full && !queue.fits(request));
  await changeRequests(scope, turnedAway, { was_full: true });
  await setAlarms(scope, queue, pending);
}

/**
 * Brings the queues of the classes in `scope.roomChanged` up to date. Every write ends with this.
 * `keepTermOffers` is for a write that has only made offers, or turned one into its booking.
 */
export async function advanceQueues(scope: Scope, { keepTermOffers = false } = {}): Promise<void> {
  if (scope.roomChanged.size === 0) return;
  const pending = await pendingIn(scope, [...scope.roomChanged]);
  const queues = await queuesOf(scope, uniq(pending.map(({ class_id }) => class_id)), pending);
  for (const request of pending.filter(({ class_id }) => !queues.has(class_id))) {
    await endAsCancelled(scope, request);
  }
  for (const queue of queues.values()) await advance(scope, queue, keepTermOffers);
  scope.roomChanged.clear();
}

/** Deadlines are rows, so they survive a restart; the studio's lock makes each fire once. */
export async function passDeadlines(store: Store, now: Instant): Promise<void> {
  const due = await store.shared
    .selectFrom('signup_requests')
    .innerJoin('studios', 'studios.id', 'signup_requests.studio_id')
    .select(['studio_id', 'class_id'])
    .where('erasing_since', 'is', null)
    .where('due_at', '<=', now)
    .execute();
  for (const [studioId, requests] of Object.entries(groupBy(due, 'studio_id'))) {
    await store.write(studioId, (scope) => {
      for (const { class_id } of requests) scope.roomChanged.add(class_id);
      return advanceQueues(scope);
    });
  }
}
