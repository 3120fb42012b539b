import AsyncStorage from '@react-native-async-storage/async-storage';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

/** In characters. Android gives an app 6 MB in all, and a browser about 5. */
export const CACHE_BUDGET = 3_000_000;
/** Android cannot read back a value near 2 MB. */
const LARGEST_ENTRY = 1_800_000;

export interface Entry {
  key: string;
  size: number;
  /** The highest is dropped first when room is needed. */
  spareness: number;
}

/** The reads that storage holds. They are copies, so they give way to anything else. */
const held = new Map<string, Entry>();

/** Drops at least `size` characters of what is no less spare than `from`, or else nothing. */
async function evict(size: number, from = -Infinity): Promise<boolean> {
  const keys: string[] = [];
  let freed = 0;
  for (const entry of sortBy([...held.values()], ({ spareness }) => -spareness)) {
    if (freed >= size || entry.spareness < from) break;
    keys.push(entry.key);
    freed += entry.size;
  }
  if (freed < size) return false;
  await dropReads(keys);
  return true;
}

function used(): number {
  return sumBy([...held.values()], 'size');
}

let turn: Promise<unknown> = Promise.resolve();

/** One at a time, so that two saves never count on the same room. */
function inTurn(work: () => Promise<unknown>): Promise<unknown> {
  turn = turn.then(work).catch(() => undefined);
  return turn;
}

async function dropReads(keys: string[]): Promise<void> {
  for (const key of keys) held.delete(key);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

/** Starts counting from what `find` says storage holds, and trims that to the budget. Saves wait. */
export function takeStock(find: () => Promise<Entry[]>): Promise<unknown> {
  return inTurn(async () => {
    held.clear();
    for (const entry of await find()) held.set(entry.key, entry);
    return evict(used() - CACHE_BUDGET);
  });
}

/** Saves a read if the budget and the phone have room for it, and otherwise keeps no older copy. */
export function saveRead(key: string, text: string, spareness: number): void {
  const size = key.length + text.length;
  void inTurn(async () => {
    held.delete(key);
    try {
      if (size <= LARGEST_ENTRY && (await evict(used() + size - CACHE_BUDGET, spareness))) {
        await AsyncStorage.setItem(key, text);
        held.set(key, { key, size, spareness });
      }
    } finally {
      if (!held.has(key)) await AsyncStorage.removeItem(key);
    }
  });
}

export function forgetRead(key: string): void {
  void inTurn(() => dropReads([key]));
}

/** Resolves once every save asked for so far has ended. */
export function readsSaved(): Promise<unknown> {
  return turn;
}

/** Saves something that exists nowhere else, dropping saved reads until the phone takes it. */
export async function saveOverCache(key: string, text: string): Promise<void> {
  for (let wanted = text.length; ; wanted *= 2) {
    try {
      await AsyncStorage.setItem(key, text);
      return;
    } catch (error) {
      // Just after the start, they are still being counted.
      if (held.size === 0) await readsSaved();
      if (held.size === 0) throw error;
      await evict(Math.min(wanted + 1, used()));
    }
  }
}
