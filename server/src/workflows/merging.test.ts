import { randomUUID } from 'node:crypto';

import {
  addMs,
  attendanceApi,
  bookingApi,
  type Client,
  clientApi,
  clientPageApi,
  accountApi,
  DAY_MS,
  formApi,
  packApi,
  paymentApi,
  revenueApi,
  seatApi,
  sessionApi,
} from '@studio/core';
import fc from 'fast-check';
import { sortBy, sumBy, uniq } from 'lodash-es';
import { describe, expect, it } from 'vitest';

import {
  addClassToday,
  addClient,
  type Api,
  type ApiFailure,
  fillIn,
  pendingRequests,
  publishForm,
  sellPack,
  START,
  useTestServer,
} from '../testing';
import { auditStudio } from './audit';
import { MOVES } from './merging';

const server = await useTestServer();
const { store } = server.services;

type Details = Parameters<typeof addClient>[1];

function merge(api: Api, kept: Client, other: Client): Promise<Client> {
  return api(clientApi.merge, { id: kept.id, body: { other_id: other.id } });
}

async function balance(api: Api): Promise<number> {
  return (await api(accountApi.getStudio)).credit_balance;
}

async function tablesNamingClients(): Promise<string[]> {
  return (await store.shared.introspection.getTables())
    .filter(({ columns }) => columns.some(({ name }) => name === 'client_id'))
    .map(({ name }) => name);
}

/** The ledger is only ever added to. Charging follows `merged_into` instead. */
const LEFT_AS_WRITTEN = ['credit_ledger'];

it('handles every table that names a client', async () => {
  const handled = [...MOVES.flatMap(([tables]) => tables), ...LEFT_AS_WRITTEN];
  expect(handled.sort()).toEqual((await tablesNamingClients()).sort());
});

describe('details', async () => {
  const { api } = await server.signUp();
  const [one, two] = ['+447700900111', '+447700900222'];

  it.each<[string, Details, Details, object]>([
    [
      'blanks are filled, and tags and notes joined',
      { first_name: 'Amy', tags: ['Mat'], notes: 'Knee' },
      {
        first_name: 'Amy',
        last_name: 'Adams',
        email: 'a@x.uk',
        tags: ['mat', 'New'],
        notes: 'Hip',
      },
      { last_name: 'Adams', email: 'a@x.uk', tags: ['Mat', 'New'], notes: 'Knee\nHip' },
    ],
    [
      "a walk-in's whole name is not doubled",
      { first_name: 'Amy Adams' },
      { first_name: 'Amy', last_name: 'Adams' },
      { first_name: 'Amy', last_name: 'Adams', notes: '' },
    ],
    [
      'what differs goes into the notes, and its consent is left behind',
      { first_name: 'Amy', last_name: 'Adams', phone: one },
      { first_name: 'Amy', last_name: 'Brook', phone: two, sms_opt_in: true },
      { phone: one, sms_opt_in: false, notes: `Also known as: Amy Brook\nOther phone: ${two}` },
    ],
    [
      'consent comes with its detail, and only with it',
      { whatsapp_opt_in: true },
      { phone: two, sms_opt_in: true },
      { phone: two, sms_opt_in: true, whatsapp_opt_in: false },
    ],
  ])('%s', async (_name, keptDetails, otherDetails, expected) => {
    const [kept, other] = [await addClient(api, keptDetails), await addClient(api, otherDetails)];
    const preview = await api(clientApi.previewMerge, {
      id: kept.id,
      query: { other_id: other.id },
    });
    expect(preview.client).toMatchObject(expected);
    expect(await merge(api, kept, other)).toEqual(preview.client);
  });

  it('a withdrawal on either record stands, also against a later form', async () => {
    const zoe = { first_name: 'Zoë', last_name: 'Marsden', phone: one, sms_opt_in: true };
    const [kept, other] = [await addClient(api, zoe), await addClient(api, zoe)];
    await api(clientApi.update, { id: other.id, body: { sms_opt_in: false } });
    await merge(api, kept, other);
    await fillIn(api, await publishForm(api), zoe);
    expect(await api(clientApi.get, { id: kept.id })).toMatchObject({ sms_opt_in: false });
  });

  it('is refused with oneself, and harmless when repeated', async () => {
    const [kept, other] = [await addClient(api), await addClient(api, { notes: 'Once' })];
    await expect(merge(api, kept, kept)).rejects.toMatchObject({ status: 422 });
    const { url } = await api(clientPageApi.link, { id: other.id });
    expect(await merge(api, kept, other)).toEqual(await merge(api, kept, other));
    await expect(merge(api, other, kept)).rejects.toMatchObject({ status: 404 });
    expect((await fetch(url)).status).toBe(404);
  });
});

describe('credits', () => {
  it.each([
    ['refunds one within 7 days', 6, 19],
    ['refunds nothing later', 8, 18],
  ])('a term that charged both %s', async (_name, days, expected) => {
    const { api } = await server.signUp();
    const [kept, other] = (await addClassToday(api, { enrolled: 2 })).clients as [Client, Client];
    await server.travelTo(addMs(START, days * DAY_MS));
    await merge(api, kept, other);
    expect(await balance(api)).toBe(expected);
  });

  it('a term that charged the other never charges again, through any number of merges', async () => {
    const { api, studio } = await server.signUp();
    const { clients, template } = await addClassToday(api, { enrolled: 1 });
    const [second, third] = [await addClient(api), await addClient(api)];
    await merge(api, second, clients[0] as Client);
    await merge(api, third, second);
    expect(await balance(api)).toBe(19);

    const [booking] = (await api(bookingApi.list, { query: {} })).items;
    await api(bookingApi.cancel, { id: String(booking?.id), body: {} });
    expect(await balance(api)).toBe(20);
    await api(bookingApi.enrol, { id: template.id, body: { client_ids: [third.id] } });
    expect(await balance(api)).toBe(19);
    expect(await auditStudio(store, studio.id)).toEqual([]);
  });
});

it('a walk-in who had a term place all along pays for it once, and her queue still lands', async () => {
  const { api } = await server.signUp();
  const { clients, session, sessions } = await addClassToday(api, { enrolled: 1 });
  const amy = clients[0] as Client;
  const typed = { id: randomUUID(), first_name: 'Amy' };
  const walkIn = await addClient(api, typed);
  const visit = { session_id: session.id, client_id: walkIn.id, present: true };
  const { booking_id } = await api(attendanceApi.mark, { body: { ...visit, book_as: 'drop_in' } });
  await api(paymentApi.record, { body: { ref_id: booking_id, amount: '8.50', method: 'cash' } });

  expect(
    await api(clientApi.previewMerge, { id: amy.id, query: { other_id: walkIn.id } }),
  ).toMatchObject({
    moves: { bookings: 1, marks: 1, payments: 1, packs: 0 },
    doubles: 1,
  });
  await merge(api, amy, walkIn);
  expect((await api(bookingApi.list, { query: { status: 'booked' } })).items).toMatchObject([
    { type: 'term', owed: '75.50' },
  ]);
  expect(await api(sessionApi.get, { id: session.id })).toMatchObject({ booked_count: 1 });

  expect(await addClient(api, typed)).toMatchObject({ id: amy.id });
  const earlier = { ...visit, session_id: String(sessions[0]?.id) };
  expect(await api(attendanceApi.mark, { body: earlier })).toMatchObject({ client_id: amy.id });
  await api(paymentApi.record, { body: { client_id: walkIn.id, amount: '5.50', method: 'cash' } });
  expect((await api(bookingApi.list, { query: { status: 'booked' } })).items[0]?.owed).toBe(
    '70.00',
  );
});

it('two requests for one place become one', async () => {
  const { api } = await server.signUp();
  const { template } = await addClassToday(api, { enrolled: 0 });
  const form = await publishForm(api);
  for (const first_name of ['Zoë', 'Zo'])
    await fillIn(api, form, { first_name, class_id: template.id });
  const [first, second] = await pendingRequests(api);
  await api(clientApi.merge, {
    id: String(second?.client_id),
    body: { other_id: String(first?.client_id) },
  });
  expect(await pendingRequests(api)).toMatchObject([
    { id: first?.id, client_id: second?.client_id },
  ]);
});

const ACTIONS = [
  ...(['enrol', 'drop_in', 'pack', 'present', 'present', 'absent', 'pay'] as const),
  ...(['away', 'make_up', 'cancel', 'answer'] as const),
];

const history = fc.array(
  fc.record({
    action: fc.constantFrom(...ACTIONS),
    who: fc.nat(1),
    at: fc.integer({ min: 1, max: 4 }),
  }),
  { minLength: 10, maxLength: 24 },
);

it('keeps every mark, payment, pack, make-up and answer, and the revenue', async () => {
  await fc.assert(
    fc.asyncProperty(history, async (steps) => {
      const { api, studio } = await server.signUp();
      const { template, sessions } = await addClassToday(api, { enrolled: 0 });
      const form = await publishForm(api);
      const pair = [await addClient(api), await addClient(api)] as const;
      for (const { id } of pair) await sellPack(api, id, 5, { price: 30 });

      for (const { action, who, at } of steps) {
        const client_id = String(pair[who]?.id);
        const place = { client_id, session_id: String(sessions[at]?.id) };
        const actions: Record<typeof action, () => Promise<unknown>> = {
          enrol: () =>
            api(bookingApi.enrol, { id: template.id, body: { client_ids: [client_id] } }),
          drop_in: () => api(bookingApi.create, { body: { ...place, type: 'drop_in' } }),
          make_up: () =>
            api(bookingApi.create, { body: { ...place, type: 'drop_in', make_up: true } }),
          pack: () =>
            api(attendanceApi.mark, { body: { ...place, present: true, book_as: 'pack' } }),
          present: () =>
            api(attendanceApi.mark, { body: { ...place, present: true, book_as: 'drop_in' } }),
          absent: () => api(attendanceApi.mark, { body: { ...place, present: false } }),
          away: () =>
            api(seatApi.away, { id: place.session_id, body: { client_id, make_up: true } }),
          pay: () =>
            api(paymentApi.record, {
              body: { client_id, amount: 9 * at, method: 'cash', keep_excess: true },
            }),
          answer: () =>
            api(formApi.saveResponse, { body: { client_id, form_id: form.id, answers: {} } }),
          async cancel() {
            const { items } = await api(bookingApi.list, { query: { client_id } });
            const booking = items[at % items.length];
            return booking && api(bookingApi.cancel, { id: booking.id, body: {} });
          },
        };
        await actions[action]().catch((error: unknown) => {
          if ((error as ApiFailure).status !== 409) throw error;
        });
      }

      const ids = ({ items }: { items: { id: string }[] }): string[] =>
        items.map(({ id }) => id).sort();
      async function holdings(query: { client_id?: string }): Promise<object> {
        const marks = (await api(attendanceApi.list, { query })).items;
        const packs = await api(packApi.list, { query });
        const onPacks = marks.filter(({ pack_id }) => pack_id !== null).length;
        const sessionsOf = (some: typeof marks): string[] =>
          sortBy(uniq(some.map((mark) => mark.session_id)));
        return {
          marked: sessionsOf(marks),
          present: sessionsOf(marks.filter(({ present }) => present)),
          packs: ids(packs),
          packSessions: sumBy(packs.items, 'sessions_left') + onPacks,
          makeUps: ids(await api(seatApi.makeUps, { query })),
          answers: ids(await api(formApi.listResponses, { query })),
          payments: ids(await api(revenueApi.payments, { query: {} })),
          revenue: (await api(revenueApi.report, { query: {} })).total,
        };
      }

      const before = await holdings({});
      await merge(api, ...pair);
      expect(await holdings({ client_id: pair[0].id })).toEqual(before);
      expect(await auditStudio(store, studio.id)).toEqual([]);

      const live = (await api(bookingApi.list, { query: { status: 'booked' } })).items;
      expect(uniq(live.map(({ session_id }) => session_id))).toHaveLength(live.length);
      expect(await balance(api)).toBe(live.length > 0 ? 19 : 20);
      for (const table of await tablesNamingClients()) {
        if (LEFT_AS_WRITTEN.includes(table)) continue;
        const left = store.shared.selectFrom(table as 'packs').select('client_id');
        expect(await left.where('client_id', '=', pair[1].id).execute()).toEqual([]);
      }
    }),
    { numRuns: 20, endOnFailure: true },
  );
}, 120_000);
