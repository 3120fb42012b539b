import {
  accountApi,
  addDays,
  bookingApi,
  clientApi,
  creditApi,
  paymentApi,
  termApi,
} from '@studio/core';
import { expect, test } from 'vitest';

import {
  addClassToday,
  addClient,
  addDraftWithClients,
  sellPack,
  TODAY,
  useTestServer,
} from '../../testing';

const server = await useTestServer();

const onDay = (days: number): Promise<void> =>
  server.travelTo(`${addDays(TODAY, days)}T09:00:00.000Z`);

test('the last 12 months give a cost, a share of takings and, in time, a pace', async () => {
  const { api } = await server.signUp(24);
  const { term, clients } = await addDraftWithClients(api, 25);
  await api(termApi.activate, { id: term.id });
  await api(clientApi.remove, { id: String(clients[0]?.id) });
  const pack = await sellPack(api, String(clients[1]?.id), 10, { price: 360 });
  await api(paymentApi.record, { body: { ref_id: pack.id, amount: 360, method: 'cash' } });
  const year = { credits: 24, takings: '360.00', share_of_takings: 2 };
  expect(await api(creditApi.usage)).toEqual({ ...year, pace: null });

  await onDay(73);
  expect(await api(creditApi.usage)).toEqual({
    ...year,
    pace: {
      credits_per_month: expect.closeTo(10) as number,
      months_left: expect.closeTo(2) as number,
    },
  });

  await onDay(365);
  expect(await api(creditApi.usage)).toEqual({
    credits: 0,
    takings: '0.00',
    share_of_takings: null,
    pace: null,
  });
});

test('takings in another currency give no share', async () => {
  const { api } = await server.signUp();
  await api(accountApi.updateStudio, { body: { currency: 'EUR' } });
  const { clients } = await addClassToday(api);
  const pack = await sellPack(api, String(clients[0]?.id), 10, { price: 50 });
  await api(paymentApi.record, { body: { ref_id: pack.id, amount: 50, method: 'cash' } });
  expect(await api(creditApi.usage)).toMatchObject({ takings: '50.00', share_of_takings: null });
});

test('the next session is at risk once two credits are left', async () => {
  const { api } = await server.signUp();
  const { template, session } = await addClassToday(api, { enrolled: 17, capacity: 20 });
  expect((await api(creditApi.billing)).session_at_risk).toBeNull();
  const client_ids = [(await addClient(api)).id];
  await api(bookingApi.enrol, { id: template.id, body: { client_ids } });
  expect((await api(creditApi.billing)).session_at_risk).toBe(session.starts_at);
});

test("a term's statement names each charge and refund, and exports as text only", async () => {
  const { api, token } = await server.signUp();
  const { term, template } = await addClassToday(api, { enrolled: 1 });
  const { id } = await addClient(api, { first_name: '=Zara' });
  await api(bookingApi.enrol, { id: template.id, body: { client_ids: [id] } });
  await api(clientApi.remove, { id });

  expect(await api(creditApi.statement, { id: term.id })).toMatchObject({
    charged: 2,
    refunded: 1,
    net: 1,
    lines: [{ name: 'Amy Adams' }, { name: '=Zara', delta: -1 }, { name: '=Zara', delta: 1 }],
  });
  const headers = { authorization: `Bearer ${token}` };
  const csv = await server.app.inject({ url: `/terms/${term.id}/statement.csv`, headers });
  expect(csv.body.trim().split('\r\n').slice(1)).toEqual([
    `${TODAY},Spring,Amy Adams,1,0,0.30,GBP`,
    `${TODAY},Spring,'=Zara,1,0,0.30,GBP`,
    `${TODAY},Spring,'=Zara,0,1,0.30,GBP`,
  ]);
});
