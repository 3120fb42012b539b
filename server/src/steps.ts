import { setImmediate } from 'node:timers/promises';

import { chunk } from 'lodash-es';

const ITEMS_PER_STEP = 200;

/** Lets waiting requests through. */
export async function othersFirst(): Promise<void> {
  // The first wait may end this turn of the loop without any socket having been read.
  await setImmediate();
  await setImmediate();
}

/** Maps a long list, letting other requests through between steps. Never use it inside a write. */
export async function mapInSteps<Item, Result>(
  items: readonly Item[],
  map: (item: Item, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const step of chunk(items, ITEMS_PER_STEP)) {
    for (const item of step) results.push(map(item, results.length));
    await othersFirst();
  }
  return results;
}
