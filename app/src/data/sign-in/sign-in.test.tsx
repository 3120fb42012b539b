import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  accountApi,
  attendanceApi,
  clientApi,
  DAY_MS,
  registerApi,
  sessionApi,
} from '@studio/core';
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';

import { QueryView } from '../../components/data';
import { Txt } from '../../components/common';
import { readToken } from '../../services/token-storage';
import { failure, fakeServer, onePage } from '../../testing/fake-server';
import { Providers, renderScreen, signIn } from '../../testing/render';
import { aClient, aSession, aStudio } from '../../testing/samples';
import { accountKey } from '../account-storage';
import { call } from '../api';
import { peekRead, seedRead } from '../cache';
import { closeCache } from '../cache/persistence';
import { CACHE_BUDGET, readsSaved, saveOverCache } from '../cache/saved-reads';
import { useClient, useClients } from '../clients';
import { checkConnection } from '../connection';
import { useSessionsBetween } from '../sessions';
import {
  currentAccountId,
  registerUnsentWork,
  restoreSignIn,
  signOut,
  useSignInStore,
  useToday,
} from '.';

const register = { session: aSession(), term_status: 'active' as const, entries: [], away: [] };
const sent = { id: register.session.id };

/** Loses everything in memory, as when the app is closed, and starts with no server. */
async function beginColdStart(): Promise<void> {
  closeCache();
  useSignInStore.setState(useSignInStore.getInitialState());
  fakeServer().reachable = false;
  await checkConnection();
  await restoreSignIn();
}

/** Also waits for the registers, which are loaded last. */
async function coldStartOffline(): Promise<void> {
  await beginColdStart();
  await readsSaved();
}

let clock: jest.SpyInstance<number, []> | undefined;

function setClock(now: number): void {
  clock = jest.spyOn(Date, 'now').mockReturnValue(now);
}

afterEach(() => {
  clock?.mockRestore();
});

test('a cold start with no server has the studio, the clients and seeded registers', async () => {
  const zoe = aClient();
  fakeServer().on(clientApi.list, () => onePage([zoe]));
  const studio = await signIn();
  const before = renderHook(() => useClients(), { wrapper: Providers });
  await waitFor(() => expect(before.result.current.data).toEqual([zoe]));
  const { dataUpdatedAt } = before.result.current;
  seedRead(attendanceApi.register, sent, register);
  before.unmount();

  await coldStartOffline();
  const { result } = renderHook(() => ({ found: useClients('zoe'), one: useClient(zoe.id) }), {
    wrapper: Providers,
  });
  expect(useSignInStore.getState().studio).toEqual(studio);
  expect(result.current.found).toMatchObject({ data: [zoe], dataUpdatedAt });
  expect(result.current.one.data).toEqual(zoe);
  expect(peekRead(attendanceApi.register, sent)).toEqual(register);
});

test("Today turns over at the studio's midnight, and finds its sessions with no server", async () => {
  setClock(Date.parse('2027-02-08T10:58:30Z'));
  const tomorrow = aSession({ date: '2027-02-09' });
  fakeServer().on(sessionApi.list, () => onePage([tomorrow]));
  await signIn(aStudio({ timezone: 'Pacific/Auckland' }));
  const useDay = () => {
    const today = useToday();
    return { today, sessions: useSessionsBetween(today, today).data };
  };
  const before = renderHook(useDay, { wrapper: Providers });
  await waitFor(() => expect(before.result.current).toEqual({ today: '2027-02-08', sessions: [] }));
  before.unmount();

  await coldStartOffline();
  const { result } = renderHook(useDay, { wrapper: Providers });
  setClock(Date.parse('2027-02-08T11:00:00Z'));
  act(() => focusManager.setFocused(true));
  expect(result.current).toEqual({ today: '2027-02-09', sessions: [tomorrow] });
});

test('says that it is offline when it holds nothing', async () => {
  function Clients() {
    return <QueryView read={useClients()}>{(clients) => <Txt>{clients.length}</Txt>}</QueryView>;
  }
  fakeServer().reachable = false;
  await renderScreen(<Clients />);
  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});

test('old entries are pruned, and the instructor stays signed in', async () => {
  const studio = await signIn();
  seedRead(attendanceApi.register, sent, register);
  setClock(Date.now() + 31 * DAY_MS);
  await coldStartOffline();
  expect(currentAccountId()).toBe(studio.id);
  expect(await AsyncStorage.getAllKeys()).toEqual(['signed-in-studio']);
});

test('a saved read that holds a Wi-Fi sign-in page is dropped, and the rest are kept', async () => {
  const studio = await signIn();
  seedRead(attendanceApi.register, sent, register);
  const spoilt = { format: 1, queryKey: ['/registers/unmarked', 'one', {}], updatedAt: Date.now() };
  const key = accountKey(studio.id, 'reads/spoilt');
  await AsyncStorage.setItem(key, JSON.stringify({ ...spoilt, data: '<h1>Wi-Fi</h1>' }));
  await coldStartOffline();
  expect(peekRead(registerApi.unmarked, {})).toBeUndefined();
  expect(await AsyncStorage.getItem(key)).toBeNull();
  expect(peekRead(attendanceApi.register, sent)).toMatchObject(register);
});

test('past its budget the cache keeps the registers nearest today', async () => {
  await signIn();
  const location = 'x'.repeat(CACHE_BUDGET / 3.5);
  const sessions = [9, -5, 0, 1, 12, 2].map((days) =>
    aSession({ location, starts_at: new Date(Date.now() + days * DAY_MS).toISOString() }),
  );
  for (const session of sessions) {
    seedRead(attendanceApi.register, { id: session.id }, { ...register, session });
  }
  await coldStartOffline();
  const kept = sessions.map(({ id }) => peekRead(attendanceApi.register, { id }) !== undefined);
  expect(kept).toEqual([false, false, true, true, false, true]);
});

describe('while the saved registers are still loading', () => {
  beforeEach(async () => {
    await signIn();
    seedRead(attendanceApi.register, sent, register);
    await beginColdStart();
    expect(peekRead(attendanceApi.register, sent)).toBeUndefined();
  });

  test("the server's newer copy is kept, and saved", async () => {
    const newer = { ...register, term_status: 'closed' as const };
    seedRead(attendanceApi.register, sent, newer);
    await readsSaved();
    expect(peekRead(attendanceApi.register, sent)).toEqual(newer);
    await coldStartOffline();
    expect(peekRead(attendanceApi.register, sent)).toEqual(newer);
  });

  test('signing out leaves none of them', async () => {
    await signOut();
    expect(peekRead(attendanceApi.register, sent)).toBeUndefined();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('they give way to the queue on a full phone', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Full'));
    await saveOverCache('queue', 'marks');
    expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual(['queue', 'signed-in-studio']);
  });
});

test.each([
  ['keeps only unsent work', false, [expect.stringContaining('queue/'), 'signed-in-studio']],
  ['for a deleted account keeps nothing', true, []],
])('a 401 signs out and %s', async (_, account_deleted, left) => {
  const studio = await signIn();
  seedRead(attendanceApi.register, sent, register);
  await AsyncStorage.setItem(accountKey(studio.id, 'queue/earlier'), '{}');
  const refusal = { code: 'unauthorized', message: 'Sign in.', account_deleted };
  fakeServer().on(accountApi.getStudio, () => Promise.reject(failure.refusal(401, refusal)));
  await expect(call(accountApi.getStudio, {})).rejects.toThrow();
  expect(currentAccountId()).toBeNull();
  expect(await readToken()).toBeNull();
  await waitFor(async () => expect([...(await AsyncStorage.getAllKeys())].sort()).toEqual(left));
  expect(peekRead(attendanceApi.register, sent)).toBeUndefined();
});

test('signing out warns of unsent items, then ends the token and clears the phone', async () => {
  const ended = fakeServer().on(accountApi.signOut, () => ({}));
  await renderScreen(<Txt>Settings</Txt>);
  seedRead(attendanceApi.register, sent, register);
  const forget = jest.fn();
  const unregister = registerUnsentWork({ count: () => 3, forget });

  act(() => void signOut());
  expect(await screen.findByText('3 changes have not been sent')).toBeOnTheScreen();
  fireEvent.press(screen.getByText('Cancel'));
  expect(forget).not.toHaveBeenCalled();

  act(() => void signOut());
  fireEvent.press(await screen.findByText('Sign out anyway'));
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
  unregister();
  expect(forget).toHaveBeenCalled();
  expect(ended).toMatchObject([{ authorization: 'Bearer test-token' }]);
  expect(await readToken()).toBeNull();
});
