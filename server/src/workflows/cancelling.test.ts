import {
  addDays,
  type Booking,
  bookingApi,
  classApi,
  clientApi,
  type Compensation,
  paymentApi,
  seatApi,
  sessionApi,
  termApi,
  timetableApi,
} from '@studio/core';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  addActiveTerm,
  addClass,
  addClassToday,
  addClient,
  addClients,
  type Api,
  balanceOf,
  type ClassToday,
  sellPack,
  TODAY,
  useTestServer,
} from '../testing';

const server = await useTestServer();

let api: Api;
let pilates: ClassToday;
let id: string;

beforeEach(async () => {
  ({ api } = await server.signUp());
  pilates = await addClassToday(api, { capacity: 6 });
  id = String(pilates.sessions[3]?.id);
});

async function bookings(type?: 'term'): Promise<Booking[]> {
  return (await api(bookingApi.list, { query: { type } })).items;
}

async function termPrices(): Promise<string[]> {
  const places = await bookings('term');
  return pilates.clients.map((client) =>
    String(places.find((b) => b.client_id === client.id)?.price),
  );
}

async function unspent(): Promise<number> {
  return (await api(seatApi.makeUps, { query: { usable: 'true' } })).items.length;
}

async function single(type: 'drop_in' | 'pack' = 'drop_in', session_id = id): Promise<Booking> {
  const { id: client_id } = await addClient(api);
  if (type === 'pack') await sellPack(api, client_id, 1);
  return api(bookingApi.create, { body: { client_id, session_id, type } });
}

function cancel(compensate?: Compensation): Promise<unknown> {
  return api(sessionApi.cancel, { id, body: { compensate } });
}

/** Amy is away with a make-up, and Ben has spent his. */
async function amyAndBenAway(): Promise<void> {
  const [amy, ben] = pilates.clients.map((client) => client.id) as [string, string];
  const { sessions } = await addClass(api, pilates.term, { weekday: 5 });
  await api(seatApi.away, { id, body: { client_id: amy } });
  await api(seatApi.away, { id, body: { client_id: ben, instead: sessions[5]?.id } });
}

describe('compensation', () => {
  it('is nothing unless asked for, and a repeat adds none', async () => {
    await cancel();
    await cancel('money');
    expect([await termPrices(), await unspent()]).toEqual([['84.00', '84.00', '84.00'], 0]);
  });

  it('gives nobody a second make-up, and does not count towards the limit', async () => {
    await amyAndBenAway();
    await cancel('make_up');
    expect(await unspent()).toBe(2);
    const session_ids = pilates.sessions.slice(4, 7).map((session) => session.id);
    await api(seatApi.holiday, { id: String(pilates.clients[2]?.id), body: { session_ids } });
    expect(await unspent()).toBe(4);
  });

  it('gives money only in exchange for an unspent make-up, as the sums said', async () => {
    await amyAndBenAway();
    await single();
    expect(await api(timetableApi.sums, { body: { session_id: id } })).toMatchObject({
      term_clients: 3,
      make_ups: 1,
      earlier_make_ups: 2,
      money: '14.00',
      money_each: null,
      single_bookings: 1,
    });
    await cancel('money');
    expect([await termPrices(), await unspent()]).toEqual([['77.00', '84.00', '77.00'], 0]);
    await api(sessionApi.restore, { id });
    expect([await termPrices(), await unspent()]).toEqual([['84.00', '84.00', '84.00'], 1]);
  });

  it('for an ended class leaves the price of the sessions that ran', async () => {
    await api(classApi.end, { id: pilates.template.id, body: { compensate: 'money' } });
    expect(await termPrices()).toEqual(['14.00', '14.00', '14.00']);
    await expect(api(sessionApi.restore, { id })).rejects.toMatchObject({ code: 'class_ended' });
  });
});

it.each(['class', 'term'])(
  'ending a %s before any session leaves no debt or charge',
  async (kind) => {
    const start_date = addDays(TODAY, 100);
    const term = await addActiveTerm(api, { start_date, end_date: addDays(start_date, 27) });
    const { template } = await addClass(api, term);
    const client_ids = pilates.clients.map((client) => client.id);
    await api(bookingApi.enrol, { id: template.id, body: { client_ids } });
    const target = kind === 'class' ? { class_id: template.id } : { term_id: term.id };
    const sums = await api(timetableApi.sums, { body: target });
    expect(sums).toMatchObject({ term_clients: 0, places_ended: 3, price_dropped: '252.00' });
    expect(sums.client_ids.sort()).toEqual(client_ids.sort());

    const body = { compensate: 'make_up' } as const;
    if (kind === 'class') await api(classApi.end, { id: template.id, body });
    else await api(termApi.close, { id: term.id, body });
    const { items } = await api(bookingApi.list, { query: { term_id: term.id } });
    expect(items).toMatchObject(Array(3).fill({ status: 'cancelled', owed: '0.00' }));
    expect([await balanceOf(api), await unspent()]).toEqual([17, 0]);
  },
);

describe('restoring', () => {
  const exclude = (...exclusion_dates: string[]): Promise<unknown> =>
    api(termApi.update, { id: pilates.term.id, body: { exclusion_dates } });

  it.each([
    ['a cancellation', (): unknown => cancel(), (): unknown => api(sessionApi.restore, { id })],
    ['a day off', (): unknown => exclude('2027-02-17'), (): unknown => exclude()],
  ])('after %s brings back paid, unpaid and pack places', async (_, callOff, undo) => {
    const paid = await single();
    await api(paymentApi.record, { body: { ref_id: paid.id, amount: '8.50', method: 'cash' } });
    await single();
    await single('pack');
    const before = [await bookings(), await balanceOf(api)];
    await callOff();
    expect(await balanceOf(api)).toBe(17);
    await undo();
    expect([await bookings(), await balanceOf(api)]).toEqual(before);
    expect(await api(sessionApi.get, { id })).toMatchObject({ booked_count: 6 });
  });

  it('names those it leaves out', async () => {
    const [moved, deleted, crowded] = [await single(), await single(), await single()];
    await cancel();
    const session_id = String(pilates.sessions[4]?.id);
    await api(bookingApi.move, { id: moved.id, body: { session_id } });
    await api(clientApi.remove, { id: deleted.client_id });
    await api(classApi.update, { id: pilates.template.id, body: { capacity: 3 } });
    const foreseen = await api(timetableApi.effects, { body: { session_id: id, restore: true } });
    const { left_out, booked_count } = await api(sessionApi.restore, { id });
    expect([left_out, booked_count]).toEqual([foreseen.left_out, 3]);
    expect(Object.fromEntries(left_out.map((out) => [out.booking_id, out.reason]))).toEqual({
      [moved.id]: 'moved',
      [deleted.id]: 'client_deleted',
      [crowded.id]: 'full',
    });
  });

  it('changes nothing without the credits', async () => {
    await single();
    await cancel('money');
    const client_ids = (await addClients(api, 17)).map((client) => client.id);
    const { template } = await addClass(api, pilates.term, { capacity: 20 });
    await api(bookingApi.enrol, { id: template.id, body: { client_ids } });
    await expect(api(sessionApi.restore, { id })).rejects.toMatchObject({ status: 402 });
    expect(await api(sessionApi.get, { id })).toMatchObject({ status: 'cancelled' });
    expect(await termPrices()).toEqual(['77.00', '77.00', '77.00']);
  });

  it('brings back a price that stood of a drop-in cancelled earlier', async () => {
    const late = await single();
    await api(bookingApi.cancel, { id: late.id, body: { keep: '8.50' } });
    await cancel();
    expect(await api(bookingApi.get, { id: late.id })).toMatchObject({ owed: '0.00' });
    await api(sessionApi.restore, { id });
    expect(await api(bookingApi.get, { id: late.id })).toMatchObject({
      status: 'cancelled',
      owed: '8.50',
    });
  });

  it('keeps the day of the cancellation, though the class has moved', async () => {
    await cancel();
    await api(classApi.update, { id: pilates.template.id, body: { weekday: 6 } });
    expect(await api(sessionApi.get, { id })).toMatchObject({ date: '2027-02-17' });
    await api(sessionApi.restore, { id });
    await api(sessionApi.generate, { body: { term_id: pilates.term.id } });
    expect(await api(sessionApi.get, { id })).toMatchObject({
      date: '2027-02-17',
      status: 'scheduled',
    });
  });
});
