import { randomUUID } from 'node:crypto';

import { type Booking, bookingApi, type NewPayment, paymentApi, type Purchase } from '@studio/core';
import { beforeEach, expect, it } from 'vitest';

import { addClassToday, addClient, type Api, useTestServer } from '../../testing';

const server = await useTestServer();

let api: Api;
let booking: Booking;

beforeEach(async () => {
  ({ api } = await server.signUp());
  const { template } = await addClassToday(api, { enrolled: 0 });
  booking = await api(bookingApi.create, {
    body: { client_id: (await addClient(api)).id, type: 'term', class_id: template.id },
  });
});

function pay(amount: string, more: Partial<NewPayment> = {}): Promise<Purchase> {
  return api(paymentApi.record, { body: { ref_id: booking.id, amount, method: 'cash', ...more } });
}

async function purchases(): Promise<string[]> {
  const { items } = await api(paymentApi.listPurchases, { query: {} });
  return items.map(({ amount, method }) => `${amount} ${method ?? 'owed'}`).sort();
}

it('splits on a part payment, and is paid when nothing is left', async () => {
  expect(await pay('£30')).toMatchObject({
    amount: '30.00',
    name: 'Pilates',
    term_name: 'Spring',
    type: 'term',
  });
  expect(await purchases()).toEqual(['30.00 cash', '54.00 owed']);
  expect((await api(bookingApi.list, { query: { paid: 'false' } })).items).toMatchObject([
    { id: booking.id, owed: '54.00' },
  ]);
  await pay('54,00', { method: 'card' });
  expect(await purchases()).toEqual(['30.00 cash', '54.00 card']);
  expect((await api(bookingApi.list, { query: { paid: 'true' } })).items).toMatchObject([
    { id: booking.id, paid: true },
  ]);
});

it.each(['84.01', '0', '-5', 'lots', '€10'])('refuses %s and changes nothing', async (amount) => {
  await expect(pay(amount)).rejects.toHaveProperty('fields.amount');
  expect(await purchases()).toEqual(['84.00 owed']);
});

it('takes the whole amount from only one of several payments at once', async () => {
  await Promise.allSettled([pay('84'), pay('84'), pay('84')]);
  expect(await purchases()).toEqual(['84.00 cash']);
});

it('records a payment with its own id once, at the time it was taken', async () => {
  const taken = { id: randomUUID(), paid_at: '2027-01-31T20:00:00.000Z' };
  await pay('10', taken);
  expect(await pay('10', taken)).toMatchObject(taken);
  expect(await purchases()).toEqual(['10.00 cash', '74.00 owed']);
});

it('owes again after an undo, but no more than the price that stands', async () => {
  const [first, second] = [await pay('30'), await pay('20')];
  await api(paymentApi.undo, { id: first.id });
  await api(paymentApi.undo, { id: first.id });
  expect(await purchases()).toEqual(['20.00 cash', '64.00 owed']);
  await api(bookingApi.cancel, { id: booking.id });
  expect(await purchases()).toEqual(['14.00 cash', '6.00 cash']);
  await api(paymentApi.undo, { id: second.id });
  expect(await purchases()).toEqual(['14.00 owed']);
});

it('waives only what is unpaid', async () => {
  await pay('30');
  await api(paymentApi.waive, { body: { ref_id: booking.id } });
  expect(await purchases()).toEqual(['30.00 cash']);
});
