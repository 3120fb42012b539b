import AsyncStorage from '@react-native-async-storage/async-storage';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { newId } from '../../services/ids';
import { accountKey, keysStartingWith } from '../account-storage';
import { call } from '../api';
import { saveOverCache } from '../cache/saved-reads';
import { currentAccountId, registerUnsentWork } from '../sign-in';
import { Queue, type QueueState } from './engine';
import { isUnsent } from './items';

let latest: Queue | undefined;
let owner: string | null = null;

function openQueue(accountId: string): Queue {
  const prefix = accountKey(accountId, 'queue/');
  return new Queue({
    newId,
    now: () => Date.now(),
    storage: {
      keys: async () => (await keysStartingWith(prefix)).map((key) => key.slice(prefix.length)),
      read: (key) => AsyncStorage.getItem(prefix + key),
      write: (key, text) => saveOverCache(prefix + key, text),
      remove: (keys) => AsyncStorage.multiRemove(keys.map((key) => prefix + key)),
    },
    call: (endpoint, sent, idempotencyKey) =>
      currentAccountId() === accountId
        ? call(endpoint, sent, { idempotencyKey })
        : Promise.reject(new Error('The account that owns this queue is not signed in.')),
  });
}

/** The signed-in account's queue. It outlives the session, so that closing screens can draw. */
export function currentQueue(): Queue {
  const accountId = currentAccountId();
  if (accountId !== null && accountId !== owner) {
    latest?.close();
    latest = openQueue(accountId);
    owner = accountId;
  }
  if (latest === undefined) throw new Error('The queue needs a signed-in studio.');
  return latest;
}

/** Redraws only when the selection, or one of its own entries, changes. */
export function useQueue<Selected>(select: (state: QueueState) => Selected): Selected {
  return useStore(currentQueue().store, useShallow(select));
}

registerUnsentWork({
  count: () => currentQueue().items.filter(isUnsent).length,
  forget: () => {
    latest?.close();
    owner = null;
  },
});
