import { setTimeout as sleep } from 'node:timers/promises';

import {
  accountApi,
  attendanceApi,
  changeApi,
  type Changes,
  clientApi,
  messageApi,
  READ_FROM_HEADER,
  REVISION_HEADER,
  termApi,
} from '@studio/core';
import { expect, it } from 'vitest';

import { issueToken } from '../features/accounts/tokens';
import { startStandIn } from '../stand-in/stand-in';
import {
  addActiveTerm,
  addClassToday,
  addClient,
  type Api,
  apiCaller,
  install,
  signUp,
  testEngine,
  useTestServer,
} from '../testing';
import { settled } from '../testing/messaging';

const server = await useTestServer();

async function revisionOf(api: Api): Promise<number> {
  return (await api(changeApi.since, { query: {} })).revision;
}

async function changesBy(api: Api, write: () => Promise<unknown>): Promise<Changes> {
  const since = await revisionOf(api);
  await write();
  return api(changeApi.since, { query: { since } });
}

/** A request that is still waiting when this resolves. */
async function waiting(api: Api): Promise<{ answer: Promise<Changes> }> {
  const answer = api(changeApi.since, { query: { since: await revisionOf(api) } });
  expect(await Promise.race([answer, sleep(100, 'waiting')])).toBe('waiting');
  return { answer };
}

async function secondPhone(studioId: string): Promise<Api> {
  return apiCaller(server.url, await server.services.store.write(studioId, issueToken));
}

it("waits for the studio's next write, and no other studio's", async () => {
  const [{ api }, neighbour] = [await server.signUp(), await server.signUp()];
  const { answer } = await waiting(api);
  await addClient(neighbour.api);
  const client = await addClient(api);
  expect(await answer).toMatchObject({ everything: false, tables: ['clients'], clients: [client] });
});

it('says that anything may have changed when it cannot say what', async () => {
  const { api, studio } = await server.signUp();
  const since = await revisionOf(api);
  for (const query of [{}, { since: since + 1 }, { since: -1 }]) {
    expect(await api(changeApi.since, { query })).toMatchObject({
      revision: since,
      everything: true,
    });
  }
  const renamed = () => api(accountApi.updateStudio, { body: { name: 'Hall' } });
  expect(await changesBy(api, renamed)).toMatchObject({ everything: true });

  const draft = await api(termApi.create, {
    body: { name: 'Draft', start_date: '2027-04-05', end_date: '2027-06-28' },
  });
  const cascading = () => api(termApi.remove, { id: draft.id });
  expect(await changesBy(api, cascading)).toMatchObject({ everything: true });

  const write = () => server.services.store.write(studio.id, () => Promise.resolve());
  const writes = (count: number) => () => Promise.all(Array.from({ length: count }, write));
  expect(await changesBy(api, writes(200))).toMatchObject({ everything: false, tables: [] });
  expect(await changesBy(api, writes(201))).toMatchObject({ everything: true });
});

it('names the tables that a write changed, as reads name theirs', async () => {
  const { api, token } = await server.signUp();
  const { session, clients } = await addClassToday(api, { enrolled: 1 });
  const { id: newcomer } = await addClient(api);
  const mark = (client_id: string) => () =>
    api(attendanceApi.mark, {
      body: { session_id: session.id, client_id, present: true, book_as: 'drop_in' },
    });
  async function outdates({ tables, everything }: Changes, path: string): Promise<boolean> {
    const headers = { authorization: `Bearer ${token}` };
    const reply = await fetch(server.url + path, { headers });
    expect(Number(reply.headers.get(REVISION_HEADER))).toBe(await revisionOf(api));
    const sources = reply.headers.get(READ_FROM_HEADER)?.split(',') ?? tables;
    return everything || sources.some((table) => tables.includes(table));
  }
  const paths = [`/sessions/${session.id}/register`, '/sessions', '/studio', '/clients', '/terms'];
  const outdatedBy = (changes: Changes) =>
    Promise.all(paths.map((path) => outdates(changes, path)));

  const marked = await changesBy(api, mark(String(clients[0]?.id)));
  expect(marked.about).toEqual({ session_ids: [session.id], client_ids: [] });
  expect(await outdatedBy(marked)).toEqual([true, false, false, false, false]);
  const walkedIn = await changesBy(api, mark(newcomer));
  expect((await outdatedBy(walkedIn)).slice(0, 4)).toEqual([true, true, true, false]);
});

it('tells of a delivery, which no request makes', async () => {
  const { api } = await server.signUp();
  const { id } = await addClient(api, { phone: '07700 900123', sms_opt_in: true });
  const since = await revisionOf(api);
  const batch = await api(messageApi.send, {
    body: { channel: 'sms', body: 'Hello', audience: { type: 'manual', client_ids: [id] } },
  });
  await settled(api, batch);
  expect(await api(changeApi.since, { query: { since: since + 1, wait: 'false' } })).toMatchObject({
    tables: ['message_deliveries'],
  });
});

it.each([
  ['signing out the others', (api: Api) => api(accountApi.signOutOthers)],
  [
    'a new password',
    (api: Api) => api(accountApi.setPassword, { body: { password: 'roll down' } }),
  ],
])('%s turns away a waiting phone, and not this one', async (_, act) => {
  const { api, studio } = await server.signUp();
  const lost = await secondPhone(studio.id);
  const refusal = (await waiting(lost)).answer.catch((error: unknown) => error);
  await act(api);
  expect(await refusal).toMatchObject({ status: 401 });
  expect(await api(clientApi.list, { query: {} })).toMatchObject({ items: [] });
});

it('tells only the tokens of a deleted account that it has gone', async () => {
  const { api, token } = await server.signUp();
  await api(accountApi.deleteStudio);
  const errorFor = async (bearer: string): Promise<unknown> =>
    (
      await fetch(`${server.url}/changes`, { headers: { authorization: `Bearer ${bearer}` } })
    ).json();
  expect(await errorFor(token)).toMatchObject({
    error: { code: 'unauthorized', account_deleted: true },
  });
  expect(await errorFor('other')).not.toHaveProperty('error.account_deleted');
});

it('hears of a write in another process, and answers when the server stops', async () => {
  const { databaseUrl } = server;
  async function twoServers() {
    if (databaseUrl !== undefined) {
      const second = await startStandIn({ engine: testEngine(databaseUrl) });
      await second.setClock(server.services.clock());
      const { api, token } = await server.signUp();
      return { api, far: apiCaller(second.url, token), stop: () => second.app.close() };
    }
    const { start } = install();
    const [first, second] = [await start(), await start()];
    const { api, token } = await signUp(first, 'jo@example.com');
    return { api, far: apiCaller(second.url, token), stop: () => second.stop() };
  }
  const { api, far, stop } = await twoServers();
  const { answer } = await waiting(far);
  await addActiveTerm(api);
  expect((await answer).tables).toContain('terms');

  const last = await waiting(far);
  await stop();
  expect(await last.answer).toMatchObject({ everything: false, tables: [] });
});
