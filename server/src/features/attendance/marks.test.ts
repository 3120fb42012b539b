import { randomUUID } from 'node:crypto';

import {
  accountApi,
  addMs,
  attendanceApi,
  bookingApi,
  HOUR_MS,
  type NewMark,
  type Pack,
  packApi,
  type Session,
} from '@studio/core';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  addActiveTerm,
  addClass,
  addClassToday,
  addClient,
  type Api,
  type ClassToday,
  sellPack,
  START,
  useTestServer,
} from '../../testing';

const server = await useTestServer();

let api: Api;
let pilates: ClassToday;
let client_id: string;

beforeEach(async () => {
  ({ api } = await server.signUp());
  pilates = await addClassToday(api, { enrolled: 2, capacity: 3 });
  client_id = (await addClient(api)).id;
});

function mark(
  present: boolean | null,
  more: Partial<NewMark> = {},
  session: Session | undefined = pilates.session,
) {
  return api(attendanceApi.mark, { body: { session_id: session.id, client_id, present, ...more } });
}

async function left(...packs: Pack[]): Promise<number[]> {
  return Promise.all(packs.map(async ({ id }) => (await api(packApi.get, { id })).sessions_left));
}

describe('marks', () => {
  it('show on the register, with first visits', async () => {
    const [amy, ben] = pilates.clients.map(({ id }) => id);
    await mark(true, { client_id: amy }, pilates.sessions[0]);
    await mark(false, { client_id: ben }, pilates.sessions[0]);
    await mark(true, { client_id: ben });
    expect((await api(attendanceApi.register, { id: pilates.session.id })).entries).toMatchObject([
      {
        client: { id: amy },
        present: null,
        first_visit: false,
        booking: { type: 'term', owed: '84.00' },
      },
      { client: { id: ben }, present: true, first_visit: true },
    ]);
  });

  it('end at the latest intent, in whatever order they arrive', async () => {
    const pack = await sellPack(api, client_id, 5);
    await api(bookingApi.create, {
      body: { client_id, type: 'pack', session_id: pilates.session.id },
    });
    let base = addMs(START, -HOUR_MS);
    const intent = fc.record({ present: fc.constantFrom(true, false, null), second: fc.nat(5) });
    await fc.assert(
      fc.asyncProperty(fc.array(intent, { minLength: 1, maxLength: 5 }), async (intents) => {
        base = addMs(base, 10_000);
        let standing;
        for (const { present, second } of intents)
          standing = await mark(present, { marked_at: addMs(base, second * 1000) });
        const latest = intents.reduce((best, next) => (next.second >= best.second ? next : best));
        expect(standing?.present).toBe(latest.present);
        expect(await left(pack)).toEqual([latest.present ? 4 : 5]);
      }),
      { seed: 2027, numRuns: 30 },
    );
  });

  it('from a phone whose clock is fast do not block later ones', async () => {
    await mark(true, { book_as: 'drop_in', marked_at: '2030-01-01T00:00:00Z' });
    expect(await mark(false)).toMatchObject({ present: false });
  });

  it('need a booking', async () => {
    await expect(mark(true)).rejects.toMatchObject({ status: 409, code: 'not_booked' });
  });
});

describe('walk-ins', () => {
  it("book under the caller's id, owe the drop-in price and cost a credit, once", async () => {
    const booking_id = randomUUID();
    await mark(true, { book_as: 'drop_in', booking_id });
    expect(await mark(true, { book_as: 'drop_in', booking_id: randomUUID() })).toMatchObject({
      booking_id,
    });
    expect((await api(bookingApi.list, { query: { client_id } })).items).toMatchObject([
      { id: booking_id, owed: '8.50' },
    ]);
    expect(await api(accountApi.getStudio)).toMatchObject({ credit_balance: 17 });
  });

  it('respect capacity unless overridden', async () => {
    await mark(true, { book_as: 'drop_in', client_id: (await addClient(api)).id });
    await expect(mark(true, { book_as: 'drop_in' })).rejects.toMatchObject({ code: 'class_full' });
    await mark(true, { book_as: 'drop_in', override_capacity: true });
    expect(
      (await api(attendanceApi.register, { id: pilates.session.id })).session.booked_count,
    ).toBe(4);
  });
});

describe('packs', () => {
  const unavailable = { status: 409, code: 'pack_unavailable' };

  it('acceptance check 5: the last session is used, and a second is blocked', async () => {
    const pack = await sellPack(api, client_id, 1);
    await mark(true, { book_as: 'pack' });
    expect(await left(pack)).toEqual([0]);
    await expect(mark(true, { book_as: 'pack' }, pilates.sessions[3])).rejects.toMatchObject(
      unavailable,
    );
    expect((await api(bookingApi.list, { query: { client_id } })).items).toHaveLength(1);
  });

  it('get a session back once, however often the mark is cleared', async () => {
    const pack = await sellPack(api, client_id, 5);
    const seen = [];
    for (const present of [true, true, null, null, false]) {
      await mark(present, { book_as: 'pack' });
      seen.push(...(await left(pack)));
    }
    expect(seen).toEqual([4, 4, 5, 5, 5]);
  });

  it('are used soonest-expiring first, and refilled where they were taken', async () => {
    const packs = [
      await sellPack(api, client_id, 2),
      await sellPack(api, client_id, 2, { expires_on: '2027-04-01' }),
    ];
    await mark(true, { book_as: 'pack' });
    packs.push(await sellPack(api, client_id, 2, { expires_on: '2027-03-01' }));
    expect(await left(...packs)).toEqual([2, 1, 2]);
    const { booking_id } = await mark(true);
    await api(bookingApi.cancel, { id: booking_id });
    expect(await left(...packs)).toEqual([2, 2, 2]);
    expect((await api(attendanceApi.list, { query: { client_id } })).items).toEqual([]);
  });

  it('work for a 23:00 class on their last day, marked late, and not the day after', async () => {
    const term = await addActiveTerm(api, { start_date: '2027-06-30', end_date: '2027-07-31' });
    const lastDay = (await addClass(api, term, { weekday: 3, start_time: '23:00' })).sessions[0];
    const dayAfter = (await addClass(api, term, { weekday: 4, start_time: '00:30' })).sessions[0];
    const pack = await sellPack(api, client_id, 5, { expires_on: '2027-06-30' });
    await server.travelTo('2027-07-02T12:00:00.000Z');
    await mark(true, { book_as: 'pack' }, lastDay);
    await expect(mark(true, { book_as: 'pack' }, dayAfter)).rejects.toMatchObject(unavailable);
    expect(await left(pack)).toEqual([4]);
  });

  it('cannot be booked ahead past what is left, and become a drop-in only when asked', async () => {
    await sellPack(api, client_id, 1);
    const book = (session?: Session) =>
      api(bookingApi.create, { body: { client_id, type: 'pack', session_id: session?.id } });
    await book(pilates.session);
    await expect(book(pilates.sessions[3])).rejects.toMatchObject(unavailable);

    await mark(true, { book_as: 'pack' }, pilates.sessions[1]);
    await expect(mark(true)).rejects.toMatchObject(unavailable);
    const { booking_id } = await mark(true, { book_as: 'drop_in' });
    expect(await api(bookingApi.get, { id: booking_id })).toMatchObject({
      type: 'drop_in',
      owed: '8.50',
    });
    expect(
      (await api(attendanceApi.register, { id: pilates.session.id })).session.booked_count,
    ).toBe(3);
  });

  it('can be resized and repriced, but not below what is used, nor deleted then', async () => {
    const { id } = await sellPack(api, client_id, 5);
    await mark(true, { book_as: 'pack' });
    await mark(true, { book_as: 'pack' }, pilates.sessions[1]);
    expect(
      await api(packApi.update, { id, body: { sessions_total: 10, price: '75' } }),
    ).toMatchObject({ sessions_left: 8, owed: '75.00' });
    await expect(api(packApi.update, { id, body: { sessions_total: 1 } })).rejects.toHaveProperty(
      'fields.sessions_total',
    );
    await expect(api(packApi.remove, { id })).rejects.toMatchObject({ code: 'has_history' });
  });
});
