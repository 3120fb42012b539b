import { bookingApi, creditApi, type PlannedWrite, sessionApi, signupApi } from '@studio/core';
import { expect, test } from 'vitest';

import {
  addClass,
  addClassToday,
  addClient,
  addClients,
  addDraftWithClients,
  balanceOf,
  useTestServer,
} from '../../testing';

const server = await useTestServer();

test('any write is quoted without being made', async () => {
  const { api } = await server.signUp();
  const { session, clients } = await addClassToday(api, { enrolled: 2 });
  const client_id = (await addClient(api)).id;
  const dropIn = { client_id, session_id: session.id, type: 'drop_in' };

  expect(
    await api(creditApi.quote, { body: { method: 'POST', path: '/bookings', body: dropIn } }),
  ).toMatchObject({ charged: 1, refunded: 0, balance: 18, balance_after: 17 });
  const path = `/clients/${String(clients[0]?.id)}`;
  expect(await api(creditApi.quote, { body: { method: 'DELETE', path } })).toMatchObject({
    charged: 0,
    refunded: 1,
    too_late: 0,
    balance_after: 19,
  });
  expect(await balanceOf(api)).toBe(18);
  expect((await api(bookingApi.list, { query: {} })).items).toHaveLength(2);
});

test('a write that the balance would stop still shows its whole cost', async () => {
  const { api } = await server.signUp();
  const { term } = await addDraftWithClients(api, 22);
  const path = `/terms/${term.id}/activate`;
  expect(await api(creditApi.quote, { body: { method: 'POST', path } })).toMatchObject({
    charged: 22,
    balance: 20,
    balance_after: -2,
  });
});

test('a restore that runs out part-way is refused with its whole cost', async () => {
  const { api } = await server.signUp();
  const { template, session } = await addClassToday(api, { enrolled: 0, capacity: 30 });
  const client_ids = (await addClients(api, 23)).map(({ id }) => id);
  for (const client_id of client_ids.splice(0, 5)) {
    await api(bookingApi.create, { body: { client_id, type: 'drop_in', session_id: session.id } });
  }
  await api(sessionApi.cancel, { id: session.id, body: {} });
  await api(bookingApi.enrol, { id: template.id, body: { client_ids } });
  await expect(api(sessionApi.restore, { id: session.id, body: {} })).rejects.toMatchObject({
    status: 402,
    needed: 5,
    balance: 2,
  });
});

test('Billing lists the requests that have room and would use a credit', async () => {
  const { api } = await server.signUp();
  const { term, session, clients } = await addClassToday(api, { enrolled: 1, capacity: 1 });
  const { template: yoga } = await addClass(api, term, { name: 'Yoga' });
  const client_id = (await addClient(api)).id;
  await api(signupApi.create, { body: { client_id, session_id: session.id } });
  await api(signupApi.create, { body: { client_id: String(clients[0]?.id), class_id: yoga.id } });
  await api(signupApi.create, { body: { client_id, class_id: yoga.id } });
  expect((await api(creditApi.costlyRequests)).items).toMatchObject([
    { client_name: 'Zara', name: 'Yoga', date: null, needs_credit: false },
  ]);
});

test.each<[PlannedWrite['method'], string, object]>([
  ['POST', '/nowhere', { status: 422, fields: { path: expect.any(String) as string } }],
  ['POST', '/terms/:id/activate', { status: 422 }],
  ['DELETE', '/studio', { status: 422 }],
  ['POST', '/bookings', { status: 422 }],
  ['POST', '/terms/00000000-0000-4000-8000-000000000000/activate', { status: 404 }],
])('%s %s is refused', async (method, path, refusal) => {
  const { api } = await server.signUp();
  await expect(api(creditApi.quote, { body: { method, path } })).rejects.toMatchObject(refusal);
});
