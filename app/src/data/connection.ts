import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import random from 'lodash/random';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';

import { apiUrl } from '../services/app-config';
import { http } from './api/http';

/** "Online" means that our server answers, whatever the phone says about its network. */

const HEALTH_PATH = '/health';
const health = z.object({ status: z.literal('ok') });
const PROBE_TIMEOUT_MS = 5000;
const ONLINE_PAUSE_MS = 30_000;
const FIRST_OFFLINE_PAUSE_MS = 1000;
const LONGEST_OFFLINE_PAUSE_MS = 10_000;

let watching = false;
let misses = 0;
let nextProbe: ReturnType<typeof setTimeout> | undefined;
/** Counts evidence, so that a slow probe's failure never overrules something newer. */
let latest = 0;

export function isOnline(): boolean {
  return onlineManager.isOnline();
}

export function onOnlineChange(listener: (online: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useOnline(): boolean {
  return useSyncExternalStore(onOnlineChange, isOnline);
}

function settle(online: boolean): void {
  const backOff = Math.min(FIRST_OFFLINE_PAUSE_MS * 2 ** misses, LONGEST_OFFLINE_PAUSE_MS);
  misses = online ? 0 : misses + 1;
  clearTimeout(nextProbe);
  if (watching && focusManager.isFocused()) {
    const pause = online ? ONLINE_PAUSE_MS : backOff * random(0.8, 1.2);
    nextProbe = setTimeout(() => void checkConnection(), pause);
  }
  onlineManager.setOnline(online);
}

export function noteServerAnswered(): void {
  latest += 1;
  settle(true);
}

/** Asks the server now whether it is there. */
export async function checkConnection(): Promise<void> {
  const mine = ++latest;
  const reply = await http.get(HEALTH_PATH, { timeout: PROBE_TIMEOUT_MS }).catch(() => undefined);
  // A Wi-Fi sign-in page answers 200 as well.
  if (health.safeParse(reply?.data).success) noteServerAnswered();
  else if (mine === latest) settle(false);
}

const freshStartListeners = new Set<() => void>();

/** The network changed or the app came back, so a request that is still open may be dead. */
export function onFreshStart(listener: () => void): () => void {
  freshStartListeners.add(listener);
  return () => freshStartListeners.delete(listener);
}

function startAfresh(): void {
  misses = 0;
  for (const listener of freshStartListeners) listener();
  void checkConnection();
}

/** Follows the network and the app's visibility until the returned function is called. */
export function watchConnection(): () => void {
  watching = true;
  // NetInfo only tells us of changes. Its own probe has no back-off and defaults to a third party.
  NetInfo.configure({ reachabilityUrl: apiUrl + HEALTH_PATH, reachabilityShouldRun: () => false });
  onlineManager.setEventListener(() => undefined);
  const stopNetwork = NetInfo.addEventListener(startAfresh);
  const visibility = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') startAfresh();
  });
  return () => {
    watching = false;
    clearTimeout(nextProbe);
    stopNetwork();
    visibility.remove();
  };
}
