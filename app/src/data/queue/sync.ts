import random from 'lodash/random';

import { isOnline, onOnlineChange } from '../connection';
import type { Queue, SendResult } from './engine';
import { isRefused, type QueueItem } from './items';
import { sendable } from './order';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
/** The lull after which a run of taps is read back, once. */
const LULL_MS = 2000;

interface SyncParts {
  /** Reads again what these items touched. Resolves to whether it all arrived. */
  readBack: (sent: QueueItem[]) => Promise<boolean>;
  /** `wasHeldUp`: the items had been waiting for a connection or a working server. */
  report: (result: SendResult, wasHeldUp: boolean) => Promise<void>;
}

/** Sends whenever there is something to send and a server to take it. Returns how to stop. */
export function keepInSync(queue: Queue, { readBack, report }: SyncParts): () => void {
  let stopped = false;
  let sending = false;
  let reading = false;
  let heldUp = false;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let lull: ReturnType<typeof setTimeout> | undefined;

  async function catchUp(): Promise<void> {
    const sent = queue.items.filter(({ state }) => state === 'sent');
    if (reading || sending || sent.length === 0 || !isOnline()) return;
    reading = true;
    const arrived = await readBack(sent);
    reading = false;
    if (arrived) queue.drop(sent);
    else catchUpAfter(LONGEST_RETRY_MS);
  }

  function catchUpAfter(pause: number): void {
    clearTimeout(lull);
    if (!stopped) lull = setTimeout(() => void catchUp(), pause);
  }

  async function send(): Promise<void> {
    sending = true;
    const result = await queue.send();
    sending = false;
    if (stopped) return;
    void report(result, heldUp);
    // A refusal shows that the phone's copy is out of date.
    if (result.refused > 0) void readBack(queue.items.filter(isRefused));
    const { failures } = queue.store.getState();
    heldUp = failures > 0 && sendable(queue.items).length > 0;
    if (heldUp) {
      const pause = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);
      retry = setTimeout(wake, pause * random(0.8, 1.2));
    }
    review();
  }

  function review(): void {
    if (sending) return;
    if (queue.items.some(({ state }) => state === 'sent')) catchUpAfter(LULL_MS);
    if (sendable(queue.items).length === 0) return;
    if (!isOnline()) heldUp = true;
    else if (retry === undefined) void send();
  }

  function wake(): void {
    clearTimeout(retry);
    retry = undefined;
    review();
  }

  const stopWatchingQueue = queue.store.subscribe((state, before) => {
    if (state.items !== before.items) review();
  });
  const stopWatchingConnection = onOnlineChange(wake);
  review();

  return () => {
    stopped = true;
    clearTimeout(retry);
    clearTimeout(lull);
    stopWatchingQueue();
    stopWatchingConnection();
  };
}
