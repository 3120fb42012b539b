import { bookingApi, classApi, paymentApi, type Term, termApi } from '@studio/core';
import { beforeEach, expect, test } from 'vitest';

import { addClass, addClient, addDraftTerm, type Api, useTestServer } from '../../testing';

const server = await useTestServer();

let api: Api;
let term: Term;
let class_id: string;

beforeEach(async () => {
  ({ api } = await server.signUp());
  term = await addDraftTerm(api);
  class_id = (await addClass(api, term, { term_price: '110' })).template.id;
});

async function enrol(amount?: string): Promise<string> {
  const { id: client_id } = await addClient(api);
  return (await api(bookingApi.create, { body: { client_id, type: 'term', class_id, amount } })).id;
}

async function reprice(term_price: string): Promise<void> {
  await api(classApi.update, { id: class_id, body: { term_price, reprice_draft_places: true } });
}

async function owed(id: string): Promise<string> {
  return (await api(bookingApi.get, { id })).owed;
}

test('only places at the old price with no payment follow a draft’s new price', async () => {
  const [listed, agreed, waived] = [await enrol(), await enrol('100'), await enrol()];
  await api(paymentApi.waive, { body: { ref_id: waived } });
  const partPaid = await enrol('120');
  await api(paymentApi.record, { body: { ref_id: partPaid, amount: '10', method: 'cash' } });

  await reprice('90');
  const debts = await Promise.all([listed, agreed, waived, partPaid].map(owed));
  expect(debts).toEqual(['90.00', '100.00', '0.00', '110.00']);
});

test('a price is followed up from nothing, and back down', async () => {
  await reprice('0');
  const id = await enrol();
  await reprice('90');
  expect(await owed(id)).toBe('90.00');
  await reprice('0');
  expect(await api(bookingApi.get, { id })).toMatchObject({ paid: true });
});

test('places keep their price unless asked, and always in an active term', async () => {
  const id = await enrol();
  await api(classApi.update, { id: class_id, body: { term_price: '90' } });
  expect(await owed(id)).toBe('110.00');

  const atNinety = await enrol();
  await api(termApi.activate, { id: term.id });
  await reprice('80');
  expect(await owed(atNinety)).toBe('90.00');
});
