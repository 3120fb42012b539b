import { rateLimited } from '../../refusal';

/** Counting the one being read. More could not be answered before the app stops waiting. */
export const MAX_SCANS_WAITING = 5;

const RETRY_AFTER_MS = 5000;

type Enqueue = <Result>(work: () => Promise<Result>) => Promise<Result>;

/** One scan at a time, so that scanning takes one core and leaves the rest to other requests. */
export function createScanQueue(): Enqueue {
  let last: Promise<unknown> = Promise.resolve();
  let waiting = 0;

  return (work) => {
    if (waiting >= MAX_SCANS_WAITING) {
      const message = 'The server is busy with other scans. Try again in a few seconds.';
      throw rateLimited(message, MAX_SCANS_WAITING, RETRY_AFTER_MS);
    }
    waiting++;
    const result = last.then(work).finally(() => waiting--);
    last = Promise.allSettled([result]).then(() => undefined);
    return result;
  };
}
