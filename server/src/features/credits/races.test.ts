import { bookingApi, creditApi, termApi } from '@studio/core';
import { range, sumBy } from 'lodash-es';
import { expect, test } from 'vitest';

import {
  addClassToday,
  addClients,
  addDraftWithClients,
  apiCaller,
  balanceOf,
  localReceipt,
  useTestServer,
} from '../../testing';
import { RACERS, useRaces } from '../../testing/races';

const server = await useTestServer();
const race = await useRaces(server);

test('racing activations of one term charge once', async () => {
  const account = await server.signUp();
  const { term } = await addDraftWithClients(account.api, 5);
  expect(await race(account, (api) => api(termApi.activate, { id: term.id }))).toEqual({
    ok: RACERS,
  });
  expect(await balanceOf(account.api)).toBe(15);
});

test('of two terms that the balance covers only singly, one is activated', async () => {
  const account = await server.signUp();
  const one = await addDraftWithClients(account.api, 12);
  const other = await addDraftWithClients(account.api, 12);
  const answers = await race(account, (api, racer) =>
    api(termApi.activate, { id: (racer < RACERS / 2 ? one : other).term.id }),
  );
  expect(answers).toEqual({ ok: RACERS / 2, insufficient_credits: RACERS / 2 });
  expect(await balanceOf(account.api)).toBe(8);
});

test('one of many enrolments gets the last credit', async () => {
  const account = await server.signUp();
  const { template } = await addClassToday(account.api, { enrolled: 19, capacity: 100 });
  const clients = await addClients(account.api, RACERS);
  const answers = await race(account, (api, racer) =>
    api(bookingApi.enrol, { id: template.id, body: { client_ids: [String(clients[racer]?.id)] } }),
  );
  expect(answers).toEqual({ ok: 1, insufficient_credits: RACERS - 1 });
  expect(await balanceOf(account.api)).toBe(0);
});

test('racing removals refund once, and quotes among them refund nothing', async () => {
  const account = await server.signUp();
  await addClassToday(account.api, { enrolled: 2 });
  const { items } = await account.api(bookingApi.list, { query: {} });
  const answers = await race(account, (api, racer) =>
    racer % 4 < 2
      ? api(bookingApi.cancel, { id: String(items[0]?.id) })
      : api(creditApi.refundQuote, { body: { booking_id: String(items[1]?.id) } }),
  );
  expect(answers).toEqual({ ok: RACERS });
  expect(await balanceOf(account.api)).toBe(19);
});

test('a replayed receipt credits once', async () => {
  const account = await server.signUp();
  const body = localReceipt();
  expect(await race(account, (api) => api(creditApi.redeem, { body }))).toEqual({ ok: RACERS });
  expect(await balanceOf(account.api)).toBe(70);
});

test('a receipt sent by many studios at once credits one of them', async () => {
  const accounts = await Promise.all(range(RACERS).map(() => server.signUp()));
  const body = localReceipt();
  const answers = await race(await server.signUp(), (_, racer, url) =>
    apiCaller(url, accounts[racer]?.token)(creditApi.redeem, { body }),
  );
  expect(answers).toEqual({ ok: 1, receipt_used: RACERS - 1 });
  const balances = await Promise.all(accounts.map(({ api }) => balanceOf(api)));
  expect(sumBy(balances)).toBe(RACERS * 20 + 50);
});
