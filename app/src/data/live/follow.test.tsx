import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { changeApi, type Changes, clientApi, termApi } from '@studio/core';
import { focusManager } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { failure, fakeServer, onePage } from '../../testing/fake-server';
import { Providers, signIn } from '../../testing/render';
import { aClient, aTerm } from '../../testing/samples';
import { useClients } from '../clients';
import { isOnline, watchConnection } from '../connection';
import { useTerms } from '../terms';
import { LiveUpdates } from './LiveUpdates';

const QUIET = { everything: false, tables: [], about: null, clients: [] };
const amy = aClient({ first_name: 'Amy' });
let stopWatching: () => void;

afterEach(() => {
  stopWatching();
  focusManager.setFocused(undefined);
});

/** An app that shows the terms and clients, as read at revision 7. */
async function openApp() {
  const server = fakeServer();
  const studio = { terms: [aTerm()] };
  server.headers = { revision: '7' };
  const readFrom = <Answer,>(tables: string, answer: Answer): Answer => {
    server.headers = { ...server.headers, 'read-from': tables };
    return answer;
  };
  const termReads = server.on(termApi.list, () => readFrom('terms', onePage(studio.terms)));
  const clientReads = server.on(clientApi.list, async () => {
    await new Promise((resolve) => setTimeout(resolve));
    return readFrom('clients', onePage([amy]));
  });
  let answer: (changes: Changes) => void;
  const polls = server.on(changeApi.since, () => new Promise((resolve) => (answer = resolve)));

  const appState = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  stopWatching = watchConnection();
  const onAppState = appState.mock.lastCall?.[1];
  const onNetwork = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  await signIn();
  const { result } = renderHook(
    () => ({ host: LiveUpdates(), terms: useTerms().data, clients: useClients().data }),
    { wrapper: Providers },
  );
  await waitFor(() => expect(result.current.clients).toEqual([amy]));
  await waitFor(() => expect(polls).toMatchObject([{ query: { since: 7 } }]));

  return {
    server,
    studio,
    shown: result,
    polls,
    reads: () => ({ terms: termReads.length, clients: clientReads.length }),
    announce: (changes: Partial<Changes>) => answer({ revision: 8, ...QUIET, ...changes }),
    become: (state: AppStateStatus) => act(() => onAppState?.(state)),
    changeNetwork: () => act(() => onNetwork?.({} as NetInfoState)),
  };
}

test('reads again only what was read from a changed table, and takes clients as sent', async () => {
  const app = await openApp();
  const edited = { ...amy, notes: 'Sore knee' };
  const abe = aClient({ first_name: 'Abe' });
  app.studio.terms = [];
  app.announce({ tables: ['terms', 'clients', 'a_new_table'], clients: [edited, abe] });
  await waitFor(() =>
    expect(app.shown.current).toMatchObject({ terms: [], clients: [abe, edited] }),
  );
  expect(app.reads()).toEqual({ terms: 2, clients: 1 });

  await waitFor(() => expect(app.polls.at(-1)?.query.since).toBe(8), { timeout: 5000 });
  app.announce({ revision: 9, everything: true });
  await waitFor(() => expect(app.reads()).toEqual({ terms: 3, clients: 2 }));
});

test('asks nothing in the background, and catches up from where it was on coming back', async () => {
  const app = await openApp();
  app.become('background');
  app.changeNetwork();
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
  expect(app.polls).toHaveLength(1);

  app.studio.terms = [];
  app.become('active');
  await waitFor(() => expect(app.polls.length).toBeGreaterThan(1));
  expect(app.polls.at(-1)?.query.since).toBe(7);
  app.announce({ tables: ['terms'] });
  await waitFor(() => expect(app.shown.current.terms).toEqual([]));
  expect(app.reads().clients).toBe(1);
});

test('a change of network replaces the open request, and a lost one is made up for', async () => {
  const app = await openApp();
  app.changeNetwork();
  await waitFor(() => expect(app.polls).toHaveLength(2));

  // The change is heard of just as the signal goes.
  const refused = app.server.on(termApi.list, () => Promise.reject(failure.dropped()));
  app.announce({ tables: ['terms'] });
  await waitFor(() => expect(refused).toHaveLength(1));
  app.server.reachable = false;
  app.changeNetwork();
  await waitFor(() => expect(isOnline()).toBe(false));

  app.server.on(termApi.list, () => onePage([]));
  app.server.reachable = true;
  app.changeNetwork();
  await waitFor(() => expect(app.shown.current.terms).toEqual([]));
  await waitFor(() => expect(app.polls.at(-1)?.query.since).toBe(8), { timeout: 5000 });
});
