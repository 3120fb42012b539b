import {
  accountApi,
  addDays,
  addMs,
  attendanceApi,
  bookingApi,
  clientApi,
  DAY_MS,
  type FollowUpReason,
  packApi,
  paymentApi,
} from '@studio/core';
import { expect, it } from 'vitest';

import {
  addClass,
  addClassToday,
  addClient,
  addDraftTerm,
  type Api,
  fillIn,
  pendingRequests,
  publishForm,
  sellPack,
  START,
  TODAY,
  useTestServer,
} from '../../testing';

const server = await useTestServer();

async function needing(api: Api, reason: FollowUpReason): Promise<string[]> {
  const { client_ids } = await api(clientApi.followUps, { query: { reason } });
  const { items } = await api(clientApi.list, { query: {} });
  expect(items.filter(({ id }) => client_ids.includes(id))).toHaveLength(client_ids.length);
  return items.filter(({ id }) => client_ids.includes(id)).map(({ first_name }) => first_name);
}

it('finds who owes, who has stopped coming, and who has not rebooked', async () => {
  const { api } = await server.signUp();
  const { clients, sessions, term } = await addClassToday(api, { enrolled: 3 });
  const [amy, ben] = clients.map(({ id }) => id) as [string, string];
  await api(paymentApi.record, { body: { client_id: amy, amount: 84, method: 'cash' } });
  await server.travelTo(addMs(START, DAY_MS));
  for (const [n, { id: session_id }] of sessions.slice(0, 3).entries()) {
    await api(attendanceApi.mark, {
      body: { session_id, client_id: n === 0 ? ben : amy, present: true },
    });
  }
  expect(await needing(api, 'not_rebooked')).toEqual([]);

  const dates = { start_date: addDays(term.end_date, 7), end_date: addDays(term.end_date, 70) };
  const { template } = await addClass(api, await addDraftTerm(api, dates));
  await api(bookingApi.enrol, { id: template.id, body: { client_ids: [amy] } });
  expect(await needing(api, 'owes')).toEqual(['Ben', 'Cara']);
  expect(await needing(api, 'missed')).toEqual(['Cara']);
  expect(await needing(api, 'not_rebooked')).toEqual(['Ben', 'Cara']);

  await server.travelTo(`${addDays(term.end_date, 2)}T09:00:00.000Z`);
  await api(clientApi.remove, { id: ben });
  expect(await needing(api, 'not_rebooked')).toEqual(['Cara']);
});

it('finds packs that are nearly out or have just run out, part-used ones too', async () => {
  const { api } = await server.signUp();
  const { session } = await addClassToday(api, { enrolled: 0 });
  const holding = async (
    first_name: string,
    sessions_left: number,
    expires_on?: string,
  ): Promise<string> => {
    const { id } = await addClient(api, { first_name });
    await sellPack(api, id, 10, { sessions_left, expires_on });
    return id;
  };
  await holding('Low', 2);
  await holding('Plenty', 3);
  await holding('Expired', 1, addDays(TODAY, -1));
  await sellPack(api, await holding('Renewed', 1), 10);
  const client_id = await holding('Just out', 1);
  await api(attendanceApi.mark, {
    body: { client_id, session_id: session.id, present: true, book_as: 'pack' },
  });
  expect(await needing(api, 'pack_low')).toEqual(['Just out', 'Low']);

  const id = String((await api(packApi.list, { query: { client_id } })).items[0]?.id);
  await expect(api(packApi.update, { id, body: { sessions_left: 10 } })).rejects.toMatchObject({
    fields: { sessions_left: 'At most 9 can be left.' },
  });
  await api(packApi.remove, { id: (await sellPack(api, client_id, 10, { sessions_left: 5 })).id });
});

it('finds those who only filled in a form, and deletes many at once or none', async () => {
  const { api } = await server.signUp();
  const { clients, template } = await addClassToday(api, { enrolled: 2 });
  const form = await publishForm(api);
  for (const first_name of ['Bot 1', 'Bot 2'])
    await fillIn(api, form, { first_name, class_id: template.id });
  expect(await needing(api, 'never_booked')).toEqual(['Bot 1', 'Bot 2']);

  const bots = await api(clientApi.followUps, { query: { reason: 'never_booked' } });
  const client_ids = [...bots.client_ids, String(clients[0]?.id)];
  await expect(
    api(clientApi.removeMany, { body: { client_ids: [...client_ids, template.id] } }),
  ).rejects.toMatchObject({ status: 404 });
  expect(await pendingRequests(api)).toHaveLength(2);

  await api(clientApi.removeMany, { body: { client_ids } });
  await api(clientApi.removeMany, { body: { client_ids } });
  expect((await api(clientApi.list, { query: {} })).items).toMatchObject([{ first_name: 'Ben' }]);
  expect(await pendingRequests(api)).toEqual([]);
  expect(await api(accountApi.getStudio)).toMatchObject({ credit_balance: 19 });
});
