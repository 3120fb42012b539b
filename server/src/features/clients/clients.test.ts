import {
  accountApi,
  addMs,
  attendanceApi,
  bookingApi,
  clientApi,
  type ClientQuery,
  DAY_MS,
  paymentApi,
  sessionApi,
} from '@studio/core';
import { describe, expect, it } from 'vitest';

import { addClassToday, addClient, type Api, START, useTestServer } from '../../testing';

const server = await useTestServer();

async function found(api: Api, query: Partial<ClientQuery>): Promise<string[]> {
  return (await api(clientApi.list, { query })).items.map(({ first_name }) => first_name);
}

it('needs only a first name, starts with no consent, and lets families share details', async () => {
  const { api } = await server.signUp();
  expect(await addClient(api, { first_name: ' Jo ' })).toMatchObject({
    first_name: 'Jo',
    last_name: '',
    phone: null,
    email: null,
    sms_opt_in: false,
    email_opt_in: false,
    whatsapp_opt_in: false,
    source: 'manual',
  });
  for (const phone of ['07700 900123', '\u202a+44 (0)7700 900123\u202c']) {
    expect(await addClient(api, { phone, email: ' Family@Example.COM' })).toMatchObject({
      phone: '+447700900123',
      email: 'family@example.com',
    });
  }
});

it.each([{ phone: '123' }, { email: 'jo@' }, { first_name: '' }, { notes: 'a\0b' }])(
  'refuses %j by name',
  async (fields) => {
    const { api } = await server.signUp();
    await expect(addClient(api, fields)).rejects.toHaveProperty(['fields', ...Object.keys(fields)]);
  },
);

it('changes only what is sent, and clears a blank', async () => {
  const { api } = await server.signUp();
  const client = await addClient(api, {
    phone: '07700900123',
    email: 'jo@example.com',
    tags: ['Back', 'back ', 'New'],
    sms_opt_in: true,
  });
  expect(client.tags).toEqual(['Back', 'New']);
  expect(
    await api(clientApi.update, { id: client.id, body: { email: '', last_name: 'Ng' } }),
  ).toEqual({ ...client, email: null, last_name: 'Ng' });
  await api(clientApi.recordConsent, { body: { client_ids: [client.id], whatsapp_opt_in: true } });
  expect(await api(clientApi.get, { id: client.id })).toMatchObject({
    sms_opt_in: true,
    whatsapp_opt_in: true,
  });
});

describe('search', async () => {
  const { api } = await server.signUp();
  await addClient(api, {
    first_name: 'Zoë',
    last_name: 'O’Neill',
    phone: '07700 900123',
    tags: ['Back care'],
  });
  await addClient(api, { first_name: 'émile', last_name: '100%', tags: ['Back'] });
  await addClient(api, { first_name: 'Fay', email: 'fay@example.com' });

  it.each([
    [{}, ['émile', 'Fay', 'Zoë']],
    [{ q: "  ZOE o'neill" }, ['Zoë']],
    [{ q: 'oneill 900123' }, ['Zoë']],
    [{ q: 'Émile' }, ['émile']],
    [{ q: '07700 900123' }, ['Zoë']],
    [{ q: '+44 (0)7700-900' }, ['Zoë']],
    [{ q: '%' }, ['émile']],
    [{ q: '_' }, []],
    [{ q: "'; drop table clients; --" }, []],
    [{ tag: 'BACK' }, ['émile']],
  ])('%j finds %j', async (query, names) => {
    expect(await found(api, query)).toEqual(names);
  });
});

it('filters by term and class through live bookings', async () => {
  const { api } = await server.signUp();
  const { term, template } = await addClassToday(api, { enrolled: 2 });
  await addClient(api);
  const { items } = await api(bookingApi.list, { query: {} });
  await api(bookingApi.cancel, { id: items[0]?.id ?? '' });
  for (const query of [{ term_id: term.id }, { class_id: template.id }]) {
    expect((await api(clientApi.list, { query })).items).toMatchObject([
      { id: items[1]?.client_id },
    ]);
  }
});

it('frees a deleted client’s places, and blanks them after 30 days, keeping purchases', async () => {
  const { api } = await server.signUp();
  const { template, session, sessions } = await addClassToday(api, { enrolled: 0 });
  const { id } = await addClient(api, {
    last_name: 'Secret',
    phone: '07700900999',
    notes: 'Knee',
    tags: ['VIP'],
  });
  const booking = await api(bookingApi.create, {
    body: { client_id: id, type: 'term', class_id: template.id },
  });
  await api(paymentApi.record, { body: { ref_id: booking.id, amount: '84', method: 'card' } });
  await api(clientApi.remove, { id });

  await expect(api(clientApi.get, { id })).rejects.toMatchObject({ status: 404 });
  expect(await found(api, {})).toEqual([]);
  expect(await api(sessionApi.get, { id: session.id })).toMatchObject({ booked_count: 0 });
  expect(await api(accountApi.getStudio)).toMatchObject({ credit_balance: 20 });

  const pastRegister = async () =>
    (await api(attendanceApi.register, { id: sessions[0]?.id ?? '' })).entries;
  await server.travelTo(addMs(START, 29 * DAY_MS));
  expect(await pastRegister()).toMatchObject([{ client: { last_name: 'Secret' } }]);
  await server.travelTo(addMs(START, 31 * DAY_MS));
  expect(await pastRegister()).toMatchObject([
    { client: { first_name: '', last_name: '', phone: null, notes: '', tags: [] } },
  ]);
  const stored = await server.services.store.shared
    .selectFrom('clients')
    .selectAll()
    .where('id', '=', id)
    .execute();
  expect(JSON.stringify(stored)).not.toMatch(/secret|7700900999|knee|vip/i);
  const { items } = await api(paymentApi.listPurchases, { query: { client_id: id } });
  expect(items.map(({ amount }) => amount).sort()).toEqual(['14.00', '70.00']);
});
