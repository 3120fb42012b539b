import { accountApi, type Reply } from '@studio/core';
import i18next from 'i18next';
import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';

import { ask, toast } from '../../components/common';
import { forgetToken, readToken, saveToken } from '../../services/token-storage';
import { removeAccountData } from '../account-storage';
import { call } from '../api';
import { eraseCache, openCache } from '../cache/persistence';
import { forgetStudio, readSavedStudio, saveStudio, useSignInStore } from './store';

/** Picks up where the app left off, without the network. */
export async function restoreSignIn(): Promise<void> {
  // What cannot be read counts as signed out; signing in again finds the account's data.
  const [token, studio] = await Promise.all([
    readToken().catch(() => null),
    readSavedStudio().catch(() => null),
  ]);
  if (token === null || studio === null) {
    useSignInStore.setState({ restored: true, studio, expired: studio !== null });
    return;
  }
  await openCache(studio.id);
  useSignInStore.setState({ restored: true, token, studio });
}

export async function completeSignIn({
  token,
  studio,
}: Reply<typeof accountApi.verify>): Promise<void> {
  // The studio first: a crash in between must not pair this token with another account's data.
  await saveStudio(studio);
  await saveToken(token);
  await openCache(studio.id);
  useSignInStore.setState({ token, studio, expired: false });
}

interface UnsentWork {
  /** How many items signing out would lose. */
  count: () => number;
  /** Drops them from memory. Whatever is stored under `accountKey` is removed afterwards. */
  forget: () => void;
}

const unsentWork = new Set<UnsentWork>();

export function registerUnsentWork(work: UnsentWork): () => void {
  unsentWork.add(work);
  return () => unsentWork.delete(work);
}

/** Clears the account from this phone without asking, as after deleting it on the server. */
export async function forgetAccount(): Promise<void> {
  const accountId = useSignInStore.getState().studio?.id;
  for (const work of unsentWork) work.forget();
  useSignInStore.setState({ token: null, expired: false });
  if (accountId === undefined) return;
  await Promise.all([eraseCache(accountId), forgetToken(), forgetStudio()]);
  await removeAccountData(accountId);
}

// A phone that the server turns away may be lost, so it keeps only what exists nowhere else.
useSignInStore.subscribe(({ token, studio, expired, deleted }, before) => {
  if (token !== null || before.token === null || !expired || studio === null) return;
  if (!deleted) {
    eraseCache(studio.id).catch(noop);
    return;
  }
  forgetAccount().catch(noop);
  toast({ message: i18next.t('settings.deletion.done') });
});

/** Warns first if anything is unsent. Works with no connection. */
export async function signOut(): Promise<void> {
  const count = sumBy([...unsentWork], (work) => work.count());
  if (count > 0) {
    const agreed = await ask({
      title: i18next.t('shell.unsent.title', { count }),
      message: i18next.t('shell.unsent.message'),
      confirmLabel: i18next.t('shell.unsent.confirm'),
      danger: true,
    });
    if (!agreed) return;
  }
  call(accountApi.signOut, {}).catch(noop);
  await forgetAccount();
}
