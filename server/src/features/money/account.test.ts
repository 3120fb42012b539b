import { randomUUID } from 'node:crypto';

import {
  attendanceApi,
  type Booking,
  bookingApi,
  type Cancellation,
  packApi,
  paymentApi,
  type Purchase,
  revenueApi,
  type Sent,
  type Session,
  sessionApi,
  termApi,
} from '@studio/core';
import { range } from 'lodash-es';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { ownPageOf } from '../../../../testing/own-page';
import {
  addActiveTerm,
  addClass,
  addClient,
  addDraftTerm,
  type Api,
  pendingRequests,
  publish,
  sellPack,
  useTestServer,
} from '../../testing';
import { auditStudio } from '../../workflows/audit';

const server = await useTestServer();

/** Ten Wednesdays, of which two have been. */
const TEN_WEEKS = { end_date: '2027-04-01' };

let api: Api;
let token: string;
let studioId: string;
let client_id: string;
let pilates: string;
let yoga: string;
let sessions: Session[];

beforeEach(async () => {
  const account = await server.signUp();
  ({ api, token } = account);
  studioId = account.studio.id;
  const term = await addActiveTerm(api, TEN_WEEKS);
  const first = await addClass(api, term, { term_price: 80 });
  ({ sessions } = first);
  pilates = first.template.id;
  yoga = (await addClass(api, term, { name: 'Yoga', term_price: 100 })).template.id;
  client_id = (await addClient(api)).id;
});

afterEach(async () => expect(await auditStudio(server.services.store, studioId)).toEqual([]));

type Body<E extends typeof paymentApi.record | typeof paymentApi.refund> = Partial<Sent<E>['body']>;

const week = (n: number): string => String(sessions[n]?.id);
const enrol = (class_id = pilates, more = {}): Promise<Booking> =>
  api(bookingApi.create, { body: { client_id, type: 'term', class_id, ...more } });
const dropIn = (n: number): Promise<Booking> =>
  api(bookingApi.create, { body: { client_id, type: 'drop_in', session_id: week(n) } });
const cancel = ({ id }: Booking, body: Cancellation = {}): Promise<Booking> =>
  api(bookingApi.cancel, { id, body });
const mark = (n: number, present: boolean | null, more = {}) =>
  api(attendanceApi.mark, { body: { client_id, session_id: week(n), present, ...more } });
const pay = (amount: number, more: Body<typeof paymentApi.record>): Promise<Purchase> =>
  api(paymentApi.record, { body: { amount, method: 'cash', ...more } });
const refund = (amount: number, more: Body<typeof paymentApi.refund> = {}): Promise<Purchase> =>
  api(paymentApi.refund, { body: { client_id, amount, method: 'transfer', ...more } });
const undo = ({ id }: { id: string }) => api(paymentApi.undo, { id });
const waive = (ref_id: string) => api(paymentApi.waive, { body: { ref_id } });
const revenue = () => api(revenueApi.report, { query: {} });

async function csv({ path }: { path: string }): Promise<string> {
  const headers = { authorization: `Bearer ${token}` };
  return (await fetch(new URL(path, server.url), { headers })).text();
}

/** Positive when owed, negative when on account. */
async function balance(): Promise<number> {
  const { owed, on_account } = await api(paymentApi.account, { id: client_id });
  expect(Math.min(Number(owed), Number(on_account))).toBe(0);
  return Number(owed) - Number(on_account);
}

async function paidPlace(): Promise<Booking> {
  const place = await enrol();
  await pay(80, { ref_id: place.id });
  return place;
}

describe('leaving and coming back', () => {
  it('is paid after cancelling and enrolling again, even at the usual price typed out', async () => {
    expect(await cancel(await paidPlace())).toMatchObject({ price: '16.00', paid: true });
    expect(await balance()).toBe(-64);
    expect(await enrol(pilates, { amount: 80 })).toMatchObject({ price: '64.00', paid: true });
    expect(await balance()).toBe(0);
  });

  it('is quoted the rest of the price, in the app and on her own page', async () => {
    await cancel(await paidPlace());
    await cancel(await dropIn(3), { keep: 6 });
    expect((await api(bookingApi.priceLimits, { id: pilates })).items).toEqual(
      expect.arrayContaining([
        { client_id, class_id: pilates, session_id: null, at_most: '64.00' },
        { client_id, class_id: pilates, session_id: week(3), at_most: '2.50' },
      ]),
    );
    await publish(api, { self_booking: 'ask' });
    const own = await ownPageOf(api, { id: client_id });
    expect(await own.html()).toContain('18:00 · £2.50');
    await own.book({ session_id: week(3) });
    expect(await pendingRequests(api)).toMatchObject([{ price: '2.50' }]);
  });

  it('owes at most the price after attending once, leaving and rejoining', async () => {
    const place = await enrol();
    await mark(0, true);
    await cancel(place);
    await enrol(pilates, { starts_on: '2027-02-17' });
    expect(await balance()).toBe(80);
  });

  it('keeps the price that the instructor says, up to the whole of it', async () => {
    const place = await paidPlace();
    await expect(cancel(place, { keep: '80.01' })).rejects.toHaveProperty('fields.keep');
    await cancel(place, { keep: '£30' });
    await cancel(place, { keep: 0 });
    expect(await balance()).toBe(-50);
  });

  it('has a paid walk-in paid once after removing her and adding her again', async () => {
    const walkIn = { book_as: 'drop_in', amount: '8.50' };
    const { booking_id } = await mark(1, true, walkIn);
    await pay(8.5, { ref_id: booking_id });
    await mark(1, null);
    await api(bookingApi.cancel, { id: booking_id });
    await mark(1, true, walkIn);
    expect(await balance()).toBe(0);
  });

  it('owes nothing for a walk-in removed after her booking was cancelled elsewhere', async () => {
    const { booking_id } = await mark(1, true, { book_as: 'drop_in' });
    await api(bookingApi.cancel, { id: booking_id });
    expect(await balance()).toBe(8.5);
    await mark(1, null);
    expect(await balance()).toBe(0);
  });
});

describe('moving', () => {
  const toYoga = (id: string, more = {}) =>
    api(bookingApi.move, { id, body: { class_id: yoga, ...more } });

  it('carries a paid term place to another class, ahead of an older debt', async () => {
    const older = await sellPack(api, client_id, 5, { price: 30 });
    const moved = await toYoga((await paidPlace()).id);
    expect(moved).toMatchObject({ class_id: yoga, price: '64.00', paid: true });
    expect(await api(packApi.get, { id: older.id })).toMatchObject({ owed: '30.00' });
    const register = await api(attendanceApi.register, { id: week(3) });
    expect(register.entries).toEqual([]);
  });

  it('takes another amount, and carries a waiver, which can still be undone', async () => {
    const { id } = await enrol();
    await waive(id);
    expect(await toYoga(id, { amount: 70 })).toMatchObject({ waived: '64.00', owed: '6.00' });
    const { entries } = await api(paymentApi.account, { id: client_id });
    await undo({ id: String(entries.find(({ kind }) => kind === 'waived')?.id) });
    expect(await balance()).toBe(86);
  });

  it('keeps what is owed on a part-paid drop-in whose session was cancelled', async () => {
    const { id } = await dropIn(3);
    await pay(5, { ref_id: id });
    await api(sessionApi.cancel, { id: week(3) });
    expect((await revenue()).to_refund).toMatchObject([{ amount: '5.00', movable: true }]);
    await api(bookingApi.move, { id, body: { session_id: week(4) } });
    expect(await balance()).toBe(3.5);
  });

  it('refuses a drop-in that was attended', async () => {
    const { booking_id: id } = await mark(1, true, { book_as: 'drop_in' });
    const moving = api(bookingApi.move, { id, body: { session_id: week(4) } });
    await expect(moving).rejects.toMatchObject({ status: 409, code: 'attended' });
  });
});

describe('waiving', () => {
  it('is on record, and stays through a change of price without becoming money', async () => {
    const { id } = await sellPack(api, client_id, 10, { price: 60 });
    await pay(40, { ref_id: id });
    await waive(id);
    const lowered = await api(packApi.update, { id, body: { price: 55 } });
    expect(lowered).toMatchObject({ waived: '15.00', owed: '0.00' });
    expect(await balance()).toBe(0);
    await api(packApi.update, { id, body: { price: 65 } });
    expect(await balance()).toBe(5);
    const { entries } = await api(paymentApi.account, { id: client_id });
    expect(entries.map(({ kind, amount }) => `${kind} ${amount}`)).toEqual([
      'priced 65.00',
      'priced 55.00',
      'waived 20.00',
      'payment 40.00',
      'sold 60.00',
    ]);
  });
});

describe('refunding', () => {
  it('leaves January as it was and shows in February, as one line', async () => {
    const place = await enrol();
    await pay(80, { ref_id: place.id, paid_at: '2027-01-28T10:00:00Z' });
    await cancel(place);
    await expect(refund(64.01)).rejects.toHaveProperty('fields.amount');
    expect(await refund(60)).toMatchObject({ amount: '-60.00', type: 'term', ref_id: place.id });

    expect(await revenue()).toMatchObject({
      by_month: [{ total: '80.00' }, { month: '2027-02', total: '-60.00' }],
      by_type: { term: '20.00' },
      on_account: '4.00',
    });
    const { items } = await api(revenueApi.payments, { query: {} });
    expect(items.map(({ amount }) => amount)).toEqual(['-60.00', '80.00']);
    expect((await csv(revenueApi.paymentsCsv)).split('\r\n').slice(1)).toEqual([
      '2027-01-28,Zara,Term place,Pilates,,Spring,Cash,80.00,GBP',
      '2027-02-10,Zara,Term place,Pilates,,Spring,Transfer,-60.00,GBP',
      '',
    ]);
  });

  it('gives back part of a live booking before another debt can take it', async () => {
    const { id } = await paidPlace();
    await sellPack(api, client_id, 5, { price: 30 });
    await refund(20, { ref_id: id, price: 60 });
    expect(await api(bookingApi.get, { id })).toMatchObject({ price: '60.00', paid: true });
    expect(await balance()).toBe(30);
  });

  it('is undone with the price that it lowered, and pays for its own booking again', async () => {
    await sellPack(api, client_id, 5, { price: 30 });
    const { id } = await paidPlace();
    const given = await refund(20, { ref_id: id, price: 60 });
    const { entries } = await api(paymentApi.account, { id: client_id });
    expect(entries.find(({ kind }) => kind === 'refund')).toMatchObject({ undo_price: '80.00' });
    await undo(given);
    await undo(given);
    expect(await api(bookingApi.get, { id })).toMatchObject({ price: '80.00', paid: true });
    expect(await balance()).toBe(30);
  });

  it('leaves a price that has changed again since', async () => {
    const { id } = await paidPlace();
    const given = await refund(20, { ref_id: id, price: 60 });
    await api(bookingApi.update, { id, body: { price: 50 } });
    await undo(given);
    expect(await balance()).toBe(-30);
  });

  it('must be undone before the payment that it gave back', async () => {
    const payment = await pay(50, { client_id, keep_excess: true });
    const given = await refund(20);
    await expect(undo(payment)).rejects.toMatchObject({ status: 409, code: 'refunded' });
    await undo(given);
    await undo(payment);
    expect(await revenue()).toMatchObject({ total: '0.00', by_month: [] });
  });

  it('is stored once under its own id', async () => {
    await pay(50, { client_id, keep_excess: true });
    const id = randomUUID();
    expect(await refund(50, { id })).toEqual(await refund(50, { id }));
    expect(await balance()).toBe(0);
  });
});

describe('money on account', () => {
  it('is kept only when asked, and stands for itself until it pays for something', async () => {
    await expect(pay(10, { client_id })).rejects.toHaveProperty('fields.amount');
    const paid = await pay(10, { client_id, keep_excess: true });
    expect(paid).toMatchObject({ on_account: true, type: 'drop_in', ref_id: paid.id });
    expect(await dropIn(3)).toMatchObject({ paid: true });
    expect(await balance()).toBe(-1.5);
  });

  it('pays the oldest debt first, and any part of a payment undoes the whole', async () => {
    const [older, newer] = [await dropIn(3), await dropIn(4)];
    await pay(10, { client_id });
    const { items } = await api(paymentApi.listPurchases, { query: { paid: 'true' } });
    const part = items.find(({ ref_id }) => ref_id === newer.id);
    expect(items.find(({ ref_id }) => ref_id === older.id)?.amount).toBe('8.50');
    expect(part?.amount).toBe('1.50');
    await undo({ id: String(part?.id) });
    expect(await balance()).toBe(17);
  });

  it('waits for a draft term to be activated', async () => {
    const draft = await addDraftTerm(api, { start_date: '2027-05-01', end_date: '2027-07-01' });
    const { template } = await addClass(api, draft);
    await pay(50, { client_id, keep_excess: true });
    expect(await enrol(template.id)).toMatchObject({ owed: '84.00' });
    expect(await balance()).toBe(-50);
    await api(termApi.activate, { id: draft.id });
    expect(await balance()).toBe(34);
  });
});

it('records a batch whole or not at all, skipping what is paid', async () => {
  const ref_ids = [(await paidPlace()).id, (await enrol(yoga)).id];
  const batch = (ids: string[]) =>
    api(paymentApi.recordMany, { body: { ref_ids: ids, method: 'transfer' } });
  await expect(batch([...ref_ids, randomUUID()])).rejects.toMatchObject({ status: 404 });
  expect(await csv(revenueApi.unpaidCsv)).toContain('Zara,Term place,Yoga,,Spring,Yes,100.00,GBP');
  expect((await batch([...ref_ids, ...ref_ids])).items).toMatchObject([{ amount: '100.00' }]);
  expect((await batch(ref_ids)).items).toEqual([]);
});

it('refuses an id that means something else on an account', async () => {
  const [first, second] = [await dropIn(3), await dropIn(4)];
  const { id } = await pay(1, { ref_id: first.id });
  const [debt] = (await api(paymentApi.listPurchases, { query: { paid: 'false' } })).items;
  for (const attempt of [
    () => pay(1, { id, ref_id: second.id }),
    () => pay(1, { id: debt?.id, ref_id: second.id }),
    () => sellPack(api, client_id, 5, { id: first.id }),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ status: 409, code: 'id_in_use' });
  }
  expect(await balance()).toBe(16);
});

it('lets one of several racing payments, and one of several refunds, through', async () => {
  const succeeded = async (attempt: () => Promise<unknown>): Promise<number> =>
    (await Promise.allSettled(range(4).map(attempt))).filter(({ status }) => status === 'fulfilled')
      .length;
  const place = await enrol();
  expect(await succeeded(() => pay(80, { client_id }))).toBe(1);
  await cancel(place, { keep: 0 });
  expect(await succeeded(() => refund(80))).toBe(1);
  expect(await balance()).toBe(0);
});

it.each([
  ['purchases', 'amount'],
  ['item_totals', 'owed'],
] as const)('has the audit find %s that do not follow from it', async (table, column) => {
  await enrol();
  const { store } = server.services;
  const set = (value: number) =>
    store.write(studioId, ({ db }) =>
      db
        .updateTable(table)
        .set({ [column]: value })
        .execute(),
    );
  await set(1);
  expect((await auditStudio(store, studioId)).join()).toContain(client_id);
  await set(8000);
});
