import { accountApi, clientApi, type Endpoint, revenueApi, termApi } from '@studio/core';
import { z } from 'zod';

import { failure, fakeServer } from '../../testing/fake-server';
import { signIn, TOKEN } from '../../testing/render';
import { aClient } from '../../testing/samples';
import { checkConnection, isOnline } from '../connection';
import { call, callAll, onCallFailed } from '.';

beforeEach(() => signIn());

test('sends the token, and a new idempotency key with each write but not with a read', async () => {
  const server = fakeServer();
  const reads = server.on(clientApi.get, () => aClient());
  const writes = server.on(clientApi.remove, () => ({}));
  await call(clientApi.get, { id: 'a/b' });
  await call(clientApi.remove, { id: 'a' });
  await call(clientApi.remove, { id: 'a' });

  expect(reads).toMatchObject([
    { id: 'a%2Fb', authorization: `Bearer ${TOKEN}`, idempotencyKey: undefined },
  ]);
  expect(writes[0]?.idempotencyKey).toEqual(expect.any(String));
  expect(writes[1]?.idempotencyKey).not.toBe(writes[0]?.idempotencyKey);
});

test('fetches every page of a list, keeping the filter', async () => {
  const [first, second] = [aClient(), aClient()];
  const pages = fakeServer().on(clientApi.list, ({ query }) =>
    query.cursor === 'next'
      ? { items: [second], next_cursor: null }
      : { items: [first], next_cursor: 'next' },
  );
  expect(await callAll(clientApi.list, { query: { tag: 'yoga' } })).toEqual([first, second]);
  expect(pages.map(({ query }) => query.tag)).toEqual(['yoga', 'yoga']);
});

test('gives a reply that is not JSON as text', async () => {
  const csv = {
    method: 'GET',
    path: '/export.csv',
    summary: '',
    reply: z.string(),
  } satisfies Endpoint;
  fakeServer().on(csv, () => 'name,total\nZoë,8.50\n');
  expect(await call(csv, {})).toBe('name,total\nZoë,8.50\n');
});

test.each([
  [failure.timeout(), { kind: 'timeout', status: 0 }],
  [failure.dropped(), { kind: 'unreachable', status: 0 }],
  [failure.refusal(500, { code: 'internal', message: 'Oh.' }), { kind: 'server', status: 500 }],
  [
    failure.refusal(402, {
      code: 'insufficient_credits',
      message: 'Buy credits',
      needed: 4,
      balance: 3,
    }),
    {
      kind: 'refused',
      code: 'insufficient_credits',
      message: 'Buy credits',
      needed: 4,
      balance: 3,
    },
  ],
])('names the kind of failure (%#)', async (thrown, expected) => {
  fakeServer().on(termApi.activate, () => Promise.reject(thrown));
  await expect(call(termApi.activate, { id: 'spring' })).rejects.toMatchObject(expected);
});

test('a web page is no answer, whatever the route expects', async () => {
  const server = fakeServer();
  server.headers = { 'content-type': 'text/html' };
  server.on(revenueApi.paymentsCsv, () => '<h1>Village Hall Wi-Fi</h1>');
  await expect(call(revenueApi.paymentsCsv, { query: {} })).rejects.toMatchObject({
    kind: 'unreachable',
  });
});

test('tells crash reporting only the method, the route pattern and the status', async () => {
  fakeServer();
  const listener = jest.fn();
  const stop = onCallFailed(listener);
  await expect(
    call(clientApi.update, { id: 'zoe', body: { first_name: 'Zoë' } }),
  ).rejects.toThrow();
  stop();
  expect(listener.mock.calls).toEqual([[{ method: 'PATCH', route: '/clients/:id', status: 404 }]]);
});

test('is offline while the server does not answer, and online with any answer from it', async () => {
  const server = fakeServer();
  server.reachable = false;
  await checkConnection();
  expect(isOnline()).toBe(false);

  server.reachable = true;
  await expect(call(accountApi.getStudio, {})).rejects.toMatchObject({ status: 404 });
  expect(isOnline()).toBe(true);
});
