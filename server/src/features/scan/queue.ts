import { LRUCache } from 'lru-cache';

import { rateLimited } from '../../refusal';

/** Counting the one being read. More could not be answered before the app stops waiting. */
export const MAX_SCANS_WAITING = 5;

const RETRY_AFTER_MS = 5000;

/** Long enough for the slowest reader and a retry. */
const KEPT_MS = 120_000;
const MOST_KEPT = 100;

type Enqueue<Result> = (photoKey: string, read: () => Promise<Result>) => Promise<Result>;

/**
 * One scan at a time, so that scanning takes one core and leaves the rest to other requests. The
 * app stops waiting before a slow reader ends, so the same photo sent again joins the first reading.
 */
export function createScanQueue<Result>(): Enqueue<Result> {
  const readings = new LRUCache<string, Promise<Result>>({
    max: MOST_KEPT,
    ttl: KEPT_MS,
    ttlAutopurge: true,
  });
  let last: Promise<unknown> = Promise.resolve();
  let waiting = 0;

  return (photoKey, read) => {
    const earlier = readings.get(photoKey);
    if (earlier) return earlier;
    if (waiting >= MAX_SCANS_WAITING) {
      const message = 'The server is busy with other scans. Try again in a few seconds.';
      throw rateLimited(message, MAX_SCANS_WAITING, RETRY_AFTER_MS);
    }
    waiting++;
    const result = last.then(read).finally(() => waiting--);
    readings.set(photoKey, result);
    last = result.then(
      () => undefined,
      () => readings.delete(photoKey),
    );
    return result;
  };
}
