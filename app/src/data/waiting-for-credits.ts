import {
  type Billing,
  type CostlyRequest,
  creditApi,
  type Day,
  fullName,
  type Instant,
  signupApi,
  termApi,
} from '@studio/core';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';
import without from 'lodash/without';

import { draftsDue, dueFrom } from '../utils/credit-outlook';
import { ApiError, call } from './api';
import { refreshReads } from './cache';
import { useBilling, useCostlyRequests } from './credits';
import { currentQueue, useQueue } from './queue/account-queue';
import type { QueueItem } from './queue/items';
import { useToday } from './sign-in';

/** Something that only the balance has stopped. */
export interface Waiting {
  kind: 'activation' | 'walk_in' | 'request' | 'offer';
  /** Equal for two things that one credit covers. */
  key: string;
  /** The client, or the term to activate. */
  who: string;
  /** The class. */
  place?: string;
  date: Day | null;
  since: Instant;
  needed: number;
  finish: () => Promise<unknown>;
}

const SHORT = 'insufficient_credits';

function walkIns(items: readonly QueueItem[]): Waiting[] {
  return items
    .filter(({ refusal }) => refusal?.code === SHORT)
    .map(({ client, session, at }) => ({
      kind: 'walk_in',
      key: `${client.id} ${session.term_id}`,
      who: fullName(client),
      place: session.name,
      date: session.date,
      since: at,
      needed: 1,
      finish() {
        currentQueue().retry(SHORT);
        return currentQueue().send();
      },
    }));
}

function requests(costly: readonly CostlyRequest[]): Waiting[] {
  return costly.map(({ id, client_id, term_id, date, ...request }) => ({
    kind: request.needs_credit ? 'offer' : 'request',
    key: `${client_id} ${term_id}`,
    who: request.client_name,
    place: request.name,
    date,
    since: request.requested_at,
    needed: 1,
    finish: () => call(signupApi.accept, { id, body: { notify: true } }),
  }));
}

function activations(billing: Billing, today: Day): Waiting[] {
  return draftsDue(billing, today)
    .filter(({ needed }) => needed > 0)
    .map((draft) => ({
      kind: 'activation',
      key: draft.term_id,
      who: draft.name,
      date: draft.start_date,
      since: dueFrom(draft),
      needed: draft.needed,
      finish: () => call(termApi.activate, { id: draft.term_id }),
    }));
}

export function creditsFor(waiting: readonly Waiting[]): number {
  return sumBy(uniqBy(waiting, 'key'), 'needed');
}

/** She has not said yes to these yet, so no purchase finishes them unless she asks it to. */
function isHersToDecide({ kind }: Waiting): boolean {
  return kind === 'activation' || kind === 'request';
}

/** Oldest first. What is hers to decide waits only while the balance cannot cover everything. */
export function useWaitingForCredits(): Waiting[] {
  const today = useToday();
  const billing = useBilling().data;
  const all = [
    ...walkIns(useQueue(({ items }) => items)),
    ...requests(useCostlyRequests()),
    ...(billing ? activations(billing, today) : []),
  ];
  const isShort = billing !== undefined && creditsFor(all) > billing.credit_balance;
  return sortBy(isShort ? all : all.filter((each) => !isHersToDecide(each)), 'since');
}

/** Outlives Billing's list, which a new balance can empty before its purchase has been finished. */
let asked: readonly Waiting[] = [];

/** Says which of the things that are hers to decide the next purchase is for. */
export function finishOnPurchase(waiting: readonly Waiting[]): void {
  asked = waiting.filter(isHersToDecide);
}

function apiErrorOf(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  throw error;
}

/** Says whether anything was finished. Whatever cannot be stays in Billing's list. */
export async function finishWaiting(): Promise<boolean> {
  const costly = await call(creditApi.costlyRequests, {}).catch(apiErrorOf);
  const offers = 'items' in costly ? costly.items.filter((each) => each.needs_credit) : [];
  const waiting = [...asked, ...requests(offers), ...walkIns(currentQueue().items)];
  let finished = false;
  for (const each of sortBy(waiting, 'since')) {
    const failure = await each.finish().then(() => null, apiErrorOf);
    finished ||= failure === null;
    // The next pack of the same basket may cover it.
    if (failure?.code !== SHORT) asked = without(asked, each);
  }
  await refreshReads();
  return finished;
}
