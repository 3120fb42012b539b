import uniqBy from 'lodash/uniqBy';
import { z } from 'zod';

import { type QueueItem, queueItem } from './items';

/** One account's corner of the phone's storage. */
export interface QueueStorage {
  keys: () => Promise<readonly string[]>;
  read: (key: string) => Promise<string | null>;
  write: (key: string, text: string) => Promise<void>;
  remove: (keys: readonly string[]) => Promise<void>;
}

const FORMAT = 1;

const storedQueue = z.object({
  format: z.literal(FORMAT),
  // Release 0.1.0 stored null here after reading the time from a Wi-Fi sign-in page.
  clock_offset_ms: z.number().catch(0),
  items: z.array(queueItem),
});

export interface Saved {
  items: QueueItem[];
  /** The server's clock less the phone's. */
  clockOffsetMs: number;
}

export interface SavedQueue {
  /** Also gives the keys that could not be read. They stay as they are for the next launch. */
  load: () => Promise<Saved & { unreadable: string[] }>;
  save: (saved: Saved) => Promise<void>;
}

/** Each launch writes under a key of its own, so nothing it has not read can be overwritten. */
export function openSavedQueue(storage: QueueStorage, ownKey: string): SavedQueue {
  let absorbed: string[] = [];
  return {
    async load() {
      const queues: z.output<typeof storedQueue>[] = [];
      const unreadable: string[] = [];
      for (const key of await storage.keys()) {
        try {
          queues.push(storedQueue.parse(JSON.parse((await storage.read(key)) ?? '')));
          absorbed.push(key);
        } catch {
          unreadable.push(key);
        }
      }
      const items = queues.flatMap((queue) => queue.items);
      const clockOffsetMs = queues.at(-1)?.clock_offset_ms ?? 0;
      return { items: uniqBy(items, 'id'), clockOffsetMs, unreadable };
    },

    async save({ items, clockOffsetMs }) {
      const saved = { format: FORMAT, clock_offset_ms: clockOffsetMs, items };
      await storage.write(ownKey, JSON.stringify(saved));
      if (absorbed.length > 0) await storage.remove(absorbed);
      absorbed = [];
    },
  };
}
