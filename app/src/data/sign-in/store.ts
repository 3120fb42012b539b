import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Studio, studio as studioShape } from '@studio/core';
import { create } from 'zustand';

import { forgetToken } from '../../services/token-storage';
import { readReply } from '../api/read-reply';
import { saveOverCache } from '../cache/saved-reads';

interface SessionState {
  /** What the phone holds has been read. */
  restored: boolean;
  token: string | null;
  /** Outlives the token in memory, so that closing screens can still draw. */
  studio: Studio | null;
  /** The server ended the session; the instructor did not sign out. */
  expired: boolean;
  /** It did so because the account was deleted. */
  deleted: boolean;
}

export const useSignInStore = create<SessionState>(() => ({
  restored: false,
  token: null,
  studio: null,
  expired: false,
  deleted: false,
}));

const STUDIO_KEY = 'signed-in-studio';

export async function readSavedStudio(): Promise<Studio | null> {
  const saved = await AsyncStorage.getItem(STUDIO_KEY);
  return saved === null ? null : (readReply(studioShape, JSON.parse(saved)) ?? null);
}

export function saveStudio(studio: Studio): Promise<void> {
  return saveOverCache(STUDIO_KEY, JSON.stringify(studio));
}

export function forgetStudio(): Promise<void> {
  return AsyncStorage.removeItem(STUDIO_KEY);
}

function accountIdOf({ token, studio }: SessionState): string | null {
  return token === null ? null : (studio?.id ?? null);
}

/** The signed-in studio's id, or null. */
export function currentAccountId(): string | null {
  return accountIdOf(useSignInStore.getState());
}

export function useAccountId(): string | null {
  return useSignInStore(accountIdOf);
}

/** For signed-in screens. It is there at once, also on a cold start with no connection. */
export function useStudio(): Studio {
  const studio = useSignInStore((state) => state.studio);
  if (studio === null) throw new Error('useStudio needs a signed-in studio.');
  return studio;
}

/** Takes in the server's latest word on the signed-in studio. */
export function rememberStudio(studio: Studio): void {
  if (studio.id !== currentAccountId()) return;
  useSignInStore.setState({ studio });
  void saveStudio(studio);
}

/** Returns to Sign-in after a 401. */
export function endSession(refusedToken: string, deleted: boolean): void {
  if (useSignInStore.getState().token !== refusedToken) return;
  useSignInStore.setState({ token: null, expired: true, deleted });
  void forgetToken();
}
