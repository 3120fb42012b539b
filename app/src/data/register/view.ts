import {
  alertApi,
  attendanceApi,
  type ClientAlert,
  type Pack,
  packApi,
  registerApi,
} from '@studio/core';
import { hashKey, replaceEqualDeep } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { createStore, type StoreApi } from 'zustand';

import { peekRead, queryClient } from '../cache';
import { keyFor } from '../cache/query-client';
import { currentQueue } from '../queue/account-queue';
import { layOverPacks, layOverRegister, type RegisterView } from '../queue/overlay';
import { type Balances, layOverBalances } from '../queue/overlay-balances';
import { layOverPlaces, type Place } from '../queue/overlay-places';
import { registerKey } from './reads';

/** Empty until the phone holds both the register and its queue. */
export type RegisterStore = StoreApi<Partial<RegisterView>>;

const PACKS_KEY = keyFor(packApi.list, 'all', { query: {} });
const ALERTS_KEY = keyFor(alertApi.list, 'all', { query: {} });
const BALANCES_KEY = keyFor(registerApi.balances, 'one', {});

export function packsNow(): Pack[] {
  const packs = queryClient.getQueryData<Pack[]>(PACKS_KEY);
  return layOverPacks(packs ?? [], currentQueue().items);
}

export function balancesNow(): Balances | undefined {
  const listed = peekRead(registerApi.balances, {});
  return listed && layOverBalances(listed.items, currentQueue().items);
}

/** Who is in a session, by client id, if the phone keeps its register. */
export function placesNow(sessionId: string): Map<string, Place> | undefined {
  const register = peekRead(attendanceApi.register, { id: sessionId });
  return register && layOverPlaces(register, currentQueue().items);
}

function viewNow(sessionId: string): Partial<RegisterView> {
  const register = peekRead(attendanceApi.register, { id: sessionId });
  const { opened, items } = currentQueue().store.getState();
  if (!register || !opened) return {};
  const alerts = queryClient.getQueryData<ClientAlert[]>(ALERTS_KEY);
  return layOverRegister(register, { packs: packsNow(), balances: balancesNow(), alerts }, items);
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
    const sources = [PACKS_KEY, ALERTS_KEY, BALANCES_KEY, registerKey(sessionId)].map(hashKey);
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
