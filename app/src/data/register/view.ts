import { attendanceApi, type Pack, packApi } from '@studio/core';
import { hashKey, replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { peekRead, queryClient } from '../cache';
import { keyFor } from '../cache/query-client';
import { currentQueue } from '../queue/account-queue';
import { layOverPacks, layOverRegister, type RegisterView } from '../queue/overlay';
import { registerKey } from './reads';

/** Empty until the phone holds both the register and its queue. */
export type RegisterStore = StoreApi<Partial<RegisterView>>;

const PACKS_KEY = keyFor(packApi.list, 'all', { query: {} });

export function packsNow(): Pack[] {
  const packs = queryClient.getQueryData<Pack[]>(PACKS_KEY);
  return layOverPacks(packs ?? [], currentQueue().items);
}

function viewNow(sessionId: string): Partial<RegisterView> {
  const register = peekRead(attendanceApi.register, { id: sessionId });
  const { opened, items } = currentQueue().store.getState();
  return register && opened ? layOverRegister(register, packsNow(), items) : {};
}

/** Parts that have not changed keep their identity, so each row redraws only for its own line. */
export function useRegisterStore(sessionId: string): RegisterStore {
  const store = useMemo(() => createStore(() => viewNow(sessionId)), [sessionId]);
  useEffect(() => {
    const update = (): void =>
      store.setState((shown) => replaceEqualDeep(shown, viewNow(sessionId)), true);
    update();
    const stopQueue = currentQueue().store.subscribe((state, before) => {
      if (state.items !== before.items) update();
    });
    const sources = [PACKS_KEY, registerKey(sessionId)].map(hashKey);
    const stopCache = queryClient.getQueryCache().subscribe((event) => {
      if (event.type !== 'updated' || event.action.type !== 'success') return;
      if (sources.includes(event.query.queryHash)) update();
    });
    return () => {
      stopQueue();
      stopCache();
    };
  }, [store, sessionId]);
  return store;
}
