import {
  type ActionClient,
  addDays,
  addMs,
  bookingApi,
  clientApi,
  creditApi,
  DAY_MS,
  refundDeadline,
  termApi,
  type TermStatement,
} from '@studio/core';
import { map } from 'lodash-es';
import { beforeEach, expect, test } from 'vitest';

import {
  addClient,
  addDraftWithClients,
  type Api,
  START,
  TODAY,
  useTestServer,
} from '../../testing';

const server = await useTestServer();
const ACTIVATION = { seq: 2 };

let api: Api;
let termId: string;

/** Amy, Ben and Cara are charged on activation; Zara joins; Ben is deleted and refunded. */
beforeEach(async () => {
  ({ api } = await server.signUp());
  const { term, template, clients } = await addDraftWithClients(api, 3);
  termId = term.id;
  await api(termApi.activate, { id: termId });
  await api(bookingApi.enrol, {
    id: template.id,
    body: { client_ids: [(await addClient(api)).id] },
  });
  await api(clientApi.remove, { id: String(clients[1]?.id) });
});

async function activated(): Promise<ActionClient[]> {
  return (await api(creditApi.actionClients, { query: ACTIVATION })).items;
}

test('the ledger has a row per client, newest first, in pages', async () => {
  const first = await api(creditApi.ledger, { query: { limit: 4 } });
  const rest = await api(creditApi.ledger, { query: { cursor: first.next_cursor ?? '' } });
  expect([...first.items, ...rest.items].map((row) => [row.reason, row.balance_after])).toEqual([
    ['refund', 17],
    ['term_charge', 16],
    ['term_charge', 17],
    ['term_charge', 18],
    ['term_charge', 19],
    ['signup', 20],
  ]);
  expect(rest.next_cursor).toBeNull();
});

test('actions group the rows written together, with a running balance', async () => {
  expect((await api(creditApi.actions, { query: {} })).items).toMatchObject([
    { cause: 'removal', delta: 1, balance_after: 17, client_name: 'Ben Brook' },
    { cause: 'booking', delta: -1, balance_after: 16, client_name: 'Zara', term_name: 'Spring' },
    { cause: 'activation', delta: -3, balance_after: 17, client_count: 3, client_name: null },
    { cause: 'signup', delta: 20, balance_after: 20, client_count: 0, term_name: null },
  ]);
});

test('an action opens to its clients, each with the time left for a refund', async () => {
  const { items } = await api(creditApi.actions, { query: {} });
  const deadline = refundDeadline(String(items[2]?.created_at));
  expect(await activated()).toMatchObject([
    { name: 'Amy Adams', refundable_until: deadline, refunded_at: null },
    { name: 'Ben Brook', refundable_until: null, refunded_at: items[0]?.created_at, deleted: true },
    { name: 'Cara Clark', refundable_until: deadline },
  ]);

  const { next_cursor } = await api(creditApi.actionClients, {
    query: { ...ACTIVATION, limit: 2 },
  });
  const query = { ...ACTIVATION, cursor: next_cursor ?? '' };
  expect(map((await api(creditApi.actionClients, { query })).items, 'name')).toEqual([
    'Cara Clark',
  ]);

  await server.travelTo(addMs(deadline, 1));
  expect(map(await activated(), 'refundable_until')).toEqual([null, null, null]);
});

test('the time for a refund ends with the term', async () => {
  await api(termApi.update, { id: termId, body: { end_date: addDays(TODAY, 1) } });
  expect((await activated())[0]?.refundable_until).toBe('2027-02-11T23:59:59.999Z');
  await api(termApi.close, { id: termId });
  expect((await activated())[0]?.refundable_until).toBeNull();
});

test('a blanked client leaves the ledger whole and nameless', async () => {
  await server.travelTo(addMs(START, 31 * DAY_MS));
  const { items } = await api(creditApi.actions, { query: {} });
  expect(items[0]).toMatchObject({ cause: 'removal', client_name: '' });
  expect(map(await activated(), 'name')).toEqual(['', 'Amy Adams', 'Cara Clark']);
});

test("a term's statement gives charged, refunded and net", async () => {
  const expected: Partial<TermStatement> = { term_id: termId, charged: 4, refunded: 1, net: 3 };
  expect((await api(creditApi.statements, { query: {} })).items).toMatchObject([expected]);
});
