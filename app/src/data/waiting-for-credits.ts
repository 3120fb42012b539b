import { type Billing, type Day, fullName, type Instant, termApi } from '@studio/core';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import { draftsDue, dueFrom } from '../utils/credit-outlook';
import { ApiError, call } from './api';
import { refreshReads } from './cache';
import { useBilling } from './credits';
import { currentQueue, useQueue } from './queue/account-queue';
import type { QueueItem } from './queue/items';
import { useToday } from './sign-in';

/** Something that only the balance has stopped. */
export interface Waiting {
  kind: 'activation' | 'walk_in';
  /** Equal for two things that one credit covers. */
  key: string;
  /** The client, or the term to activate. */
  who: string;
  /** The class, and the day where it is one session. */
  place?: string;
  date: Day | null;
  since: Instant | Day;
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

/** Oldest first. A draft that is due waits only while the balance cannot cover everything. */
export function useWaitingForCredits(): Waiting[] {
  const today = useToday();
  const billing = useBilling().data;
  const stopped = walkIns(useQueue(({ items }) => items));
  const all = [...stopped, ...(billing ? activations(billing, today) : [])];
  return sortBy(creditsFor(all) > (billing?.credit_balance ?? 0) ? all : stopped, 'since');
}

/** A term is never activated unasked, so a purchase finishes only those in this list. */
let asked: readonly Waiting[] = [];

export function activateOnPurchase(waiting: readonly Waiting[]): void {
  asked = waiting.filter(({ kind }) => kind === 'activation');
}

/** Whatever still cannot be done stays in the list. Says whether anything was waiting. */
export async function finishWaiting(): Promise<boolean> {
  const waiting = sortBy([...asked, ...walkIns(currentQueue().items)], 'since');
  for (const { finish } of waiting) {
    await finish().catch((error: unknown) => {
      if (!(error instanceof ApiError)) throw error;
    });
  }
  await refreshReads();
  return waiting.length > 0;
}
