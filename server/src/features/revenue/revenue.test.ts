import {
  accountApi,
  type Booking,
  bookingApi,
  type Client,
  clientApi,
  paymentApi,
  type Period,
  type Purchase,
  type Revenue,
  revenueApi,
  sessionApi,
  termApi,
} from '@studio/core';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  addActiveTerm,
  addClassToday,
  addClient,
  addDraftTerm,
  type Api,
  type ClassToday,
  sellPack,
  useTestServer,
} from '../../testing';
import { blankDeletedClients } from '../../workflows/blanking';

const server = await useTestServer();

let api: Api;
let token: string;
let pilates: ClassToday;
let zara: Client;

beforeEach(async () => {
  ({ api, token } = await server.signUp());
  pilates = await addClassToday(api, { enrolled: 0 });
  zara = await addClient(api, { last_name: 'Young' });
});

function enrol(client = zara): Promise<Booking> {
  return api(bookingApi.create, {
    body: { client_id: client.id, type: 'term', class_id: pilates.template.id },
  });
}

function dropIn(client = zara): Promise<Booking> {
  return api(bookingApi.create, {
    body: { client_id: client.id, type: 'drop_in', session_id: pilates.session.id },
  });
}

function pay({ id }: { id: string }, amount: string, paid_at?: string): Promise<Purchase> {
  return api(paymentApi.record, { body: { ref_id: id, amount, method: 'cash', paid_at } });
}

function report(query: Period = {}): Promise<Revenue> {
  return api(revenueApi.report, { query });
}

describe('totals', () => {
  it('add up what was paid, by type, month and term, and list the rest as unpaid', async () => {
    const place = await enrol();
    await pay(place, '30.10', '2027-01-28T12:00:00Z');
    await pay(await dropIn(await addClient(api)), '8.50');
    const pack = await sellPack(api, zara.id, 10, { name: 'Ten classes', price: '70' });
    await pay(pack, '0.20');

    const { unpaid, ...totals } = await report();
    expect(totals).toEqual({
      total: '38.80',
      by_type: { term: '30.10', drop_in: '8.50', pack: '0.20' },
      by_month: [
        { month: '2027-01', total: '30.10' },
        { month: '2027-02', total: '8.70' },
      ],
      by_term: [{ term_id: pilates.term.id, name: 'Spring', total: '38.80' }],
      unpaid_total: '123.70',
      due_total: '123.70',
      draft_total: '0.00',
      on_account: '0.00',
      to_refund: [],
    });
    const owing = { client_id: zara.id, client_name: 'Zara Young' };
    expect(unpaid.toSorted((a, b) => a.name.localeCompare(b.name))).toMatchObject([
      {
        ...owing,
        ref_id: place.id,
        name: 'Pilates',
        weekday: 3,
        term_name: 'Spring',
        amount: '53.90',
      },
      { ...owing, ref_id: pack.id, name: 'Ten classes', weekday: null, amount: '69.80' },
    ]);
    expect(await api(revenueApi.glance, { query: {} })).toEqual({
      month: '2027-02',
      paid: '8.70',
      owed: '123.70',
    });
    expect(await report({ to: '2026-12-31' })).toMatchObject({ total: '0.00', unpaid });
  });

  it('keep a draft term’s places unpaid, but not due until it is activated', async () => {
    await pay(await enrol(), '80');
    await sellPack(api, zara.id, 10, { price: '70' });
    const summer = await api(termApi.copy, {
      id: pilates.term.id,
      body: {
        name: 'Summer',
        start_date: '2027-04-21',
        end_date: '2027-07-13',
        client_ids: [zara.id],
      },
    });

    const { unpaid, ...totals } = await report();
    expect(totals).toMatchObject({
      unpaid_total: '158.00',
      due_total: '74.00',
      draft_total: '84.00',
    });
    expect(unpaid).toHaveLength(3);
    expect(unpaid.filter(({ in_draft }) => in_draft)).toMatchObject([{ term_name: 'Summer' }]);
    expect((await api(revenueApi.glance, { query: {} })).owed).toBe('158.00');
    expect((await api(revenueApi.glance, { query: { drafts: 'false' } })).owed).toBe('74.00');

    await api(termApi.activate, { id: summer.id });
    expect(await report()).toMatchObject({ due_total: '158.00', draft_total: '0.00' });
  });

  it('count months and both ends of the period in the studio’s zone', async () => {
    await api(accountApi.updateStudio, { body: { timezone: 'Pacific/Auckland' } });
    const place = await enrol();
    await pay(place, '1', '2027-01-31T10:59:59.999Z');
    await pay(place, '2', '2027-01-31T11:00:00.000Z');
    await pay(place, '4', '2027-02-01T10:59:59.999Z');
    await pay(place, '8', '2027-02-01T11:00:00.000Z');

    expect((await report()).by_month).toEqual([
      { month: '2027-01', total: '1.00' },
      { month: '2027-02', total: '14.00' },
    ]);
    expect((await report({ from: '2027-02-01', to: '2027-02-01' })).total).toBe('6.00');
    expect((await report({ from: '2027-02-02' })).total).toBe('8.00');
    expect((await api(revenueApi.glance, { query: {} })).paid).toBe('14.00');
  });

  it('put a pack in the term running when it was sold, whenever it is paid', async () => {
    await addActiveTerm(api, { name: 'Late', start_date: '2027-02-08', end_date: '2027-02-20' });
    await addDraftTerm(api, { name: 'Draft', start_date: '2027-02-09', end_date: '2027-06-30' });
    const duringBoth = await sellPack(api, zara.id, 10, { price: '10' });
    await server.travelTo('2027-02-21T00:00:00.000Z');
    const duringSpring = await sellPack(api, zara.id, 10, { price: '20' });
    await server.travelTo('2027-04-20T23:00:00.000Z');
    const afterSpring = await sellPack(api, zara.id, 10, { price: '40' });
    for (const pack of [duringBoth, duringSpring, afterSpring]) await pay(pack, pack.price);

    expect((await report()).by_term).toMatchObject([
      { name: 'Spring', total: '20.00' },
      { name: 'Late', total: '10.00' },
      { term_id: null, name: 'No term', total: '40.00' },
    ]);
  });

  it('keep a deleted client’s payments after the name is erased', async () => {
    await pay(await sellPack(api, zara.id, 10, { price: '70' }), '70');
    await api(clientApi.remove, { id: zara.id });
    await blankDeletedClients(server.services.store, '2027-03-20T09:00:00.000Z');

    expect((await report()).total).toBe('70.00');
    expect((await api(revenueApi.payments, { query: {} })).items).toMatchObject([
      { client_name: '', client_deleted: true, amount: '70.00' },
    ]);
  });

  it('leave out other studios', async () => {
    await pay(await enrol(), '10');
    const other = await server.signUp();
    expect(await other.api(revenueApi.report, { query: {} })).toMatchObject({
      total: '0.00',
      by_month: [],
      by_term: [],
      unpaid: [],
      unpaid_total: '0.00',
    });
  });

  it.each([revenueApi.report, revenueApi.payments, revenueApi.paymentsCsv])(
    'refuse a backward or unreal period at $path',
    async (endpoint) => {
      const backward = api(endpoint, { query: { from: '2027-02-02', to: '2027-02-01' } });
      await expect(backward).rejects.toHaveProperty('fields.to');
      const unreal = api(endpoint, { query: { from: '2027-02-30' } });
      await expect(unreal).rejects.toHaveProperty('fields.from');
    },
  );
});

it('pages through a period’s payments, latest first', async () => {
  const place = await enrol();
  for (const day of [3, 1, 4, 2]) await pay(place, String(day), `2027-02-0${day}T12:00:00Z`);
  const query = { to: '2027-02-03', limit: 2 };
  const first = await api(revenueApi.payments, { query });
  const rest = await api(revenueApi.payments, {
    query: { ...query, cursor: first.next_cursor ?? '' },
  });
  expect([...first.items, ...rest.items].map((p) => p.amount)).toEqual(['3.00', '2.00', '1.00']);
});

describe('a paid drop-in whose session is cancelled', () => {
  let payment: Purchase;

  beforeEach(async () => {
    payment = await pay(await dropIn(), '8.50');
    await dropIn(await addClient(api, { first_name: 'Unpaid' }));
    await api(sessionApi.cancel, { id: pilates.session.id });
  });

  it('is listed to refund or move', async () => {
    expect(await report({ to: '2026-12-31' })).toMatchObject({
      unpaid: [],
      to_refund: [{ id: payment.id, client_name: 'Zara Young', session_date: '2027-02-10' }],
    });
  });

  it('leaves the list and the total when refunded', async () => {
    await api(paymentApi.undo, { id: payment.id });
    expect(await report()).toMatchObject({ total: '0.00', unpaid: [], to_refund: [] });
  });

  it('leaves the list but not the total when moved', async () => {
    const session_id = String(pilates.sessions.at(-1)?.id);
    await api(bookingApi.move, { id: payment.ref_id, body: { session_id } });
    expect(await report()).toMatchObject({ total: '8.50', unpaid: [], to_refund: [] });
  });
});

it('exports a period’s payments for a spreadsheet, with names as text', async () => {
  await api(accountApi.updateStudio, { body: { timezone: 'Pacific/Auckland' } });
  const formula = await addClient(api, { first_name: '=1+1', last_name: '"Zoë", Jr' });
  const place = await enrol(formula);
  await pay(place, '1', '2027-01-31T10:00:00Z');
  await pay(place, '30', '2027-01-31T11:00:00Z');
  await pay(
    await sellPack(api, zara.id, 10, { price: '1200', name: '@home;-2' }),
    '1200',
    '2027-02-02T12:00:00Z',
  );
  await pay(await dropIn(), '8.50');

  const response = await fetch(`${server.url}/revenue/payments.csv?from=2027-02-01&to=2027-02-10`, {
    headers: { authorization: `Bearer ${token}` },
  });
  expect(response.headers.get('content-type')).toBe('text/csv; charset=utf-8');
  const text = Buffer.from(await response.arrayBuffer()).toString();
  expect(text.split('\r\n')).toEqual([
    '\uFEFFDate,Client,Type,For,Session,Term,Method,Amount,Currency',
    `2027-02-01,"'=1+1 ""Zoë"", Jr",Term place,Pilates,,Spring,Cash,30.00,GBP`,
    `2027-02-03,Zara Young,Class pack,"'@home;-2",,Spring,Cash,1200.00,GBP`,
    '2027-02-10,Zara Young,Drop-in,Pilates,2027-02-10,Spring,Cash,8.50,GBP',
    '',
  ]);
});

it('exports each of many payments once, across the steps that it is read in', async () => {
  const pay = (n: number) =>
    api(paymentApi.record, {
      body: {
        client_id: zara.id,
        amount: n + 1,
        method: 'cash',
        keep_excess: true,
        paid_at: `2027-01-0${1 + (n % 7)}T12:00:00Z`,
      },
    });
  for (let n = 0; n < 130; n++) await pay(n);
  const headers = { authorization: `Bearer ${token}` };
  const csv = await (await fetch(`${server.url}/revenue/payments.csv`, { headers })).text();
  const amounts = csv
    .trim()
    .split('\r\n')
    .slice(1)
    .map((line) => Number(line.split(',').at(-2)));
  expect(amounts.sort((a, b) => a - b)).toEqual(Array.from({ length: 130 }, (_, n) => n + 1));
});
