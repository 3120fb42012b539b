import {
  attendanceApi,
  bookingApi,
  classApi,
  packApi,
  paymentApi,
  type Session,
  sessionApi,
  termApi,
} from '@studio/core';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  addClassToday,
  addClient,
  type Api,
  type ClassToday,
  sellPack,
  TODAY,
  useTestServer,
} from '../testing';

const server = await useTestServer();
const NEXT_WEEK = '2027-02-17';

let api: Api;
let pilates: ClassToday;
let nextWeek: Session;

beforeEach(async () => {
  ({ api } = await server.signUp());
  pilates = await addClassToday(api);
  nextWeek = await sessionOn(NEXT_WEEK);
});

async function sessions(): Promise<Session[]> {
  return (await api(sessionApi.list, { query: { class_id: pilates.template.id } })).items;
}

async function sessionOn(date: string): Promise<Session> {
  const found = (await sessions()).find((session) => session.date === date);
  if (!found) throw new Error(`No session on ${date}.`);
  return found;
}

function exclude(...exclusion_dates: string[]): Promise<unknown> {
  return api(termApi.update, { id: pilates.term.id, body: { exclusion_dates } });
}

describe('editing a class', () => {
  it('updates sessions to come in place, and leaves the past', async () => {
    await api(classApi.update, {
      id: pilates.template.id,
      body: { weekday: 5, start_time: '19:15', location: 'Barn', capacity: 5 },
    });
    const after = await sessions();
    expect(after.map(({ id }) => id)).toEqual(pilates.sessions.map(({ id }) => id));
    expect(after[1]).toMatchObject({ date: '2027-02-03', location: 'Village Hall', capacity: 12 });
    expect(after[2]).toMatchObject({
      date: '2027-02-12',
      start_time: '19:15',
      location: 'Barn',
      capacity: 5,
      booked_count: 3,
    });
  });

  it("does not move this week's session into the past", async () => {
    await api(classApi.update, { id: pilates.template.id, body: { weekday: 1 } });
    expect((await sessions()).slice(2, 4).map(({ date }) => date)).toEqual([TODAY, '2027-02-15']);
  });

  it('leaves alone what was set on one session', async () => {
    await api(sessionApi.update, {
      id: nextWeek.id,
      body: { date: '2027-02-22', start_time: '07:00' },
    });
    await api(sessionApi.update, { id: pilates.session.id, body: { location: 'Garden' } });
    await api(classApi.update, {
      id: pilates.template.id,
      body: { start_time: '20:00', location: 'Barn' },
    });
    expect(await sessionOn('2027-02-22')).toMatchObject({
      id: nextWeek.id,
      start_time: '07:00',
      location: 'Barn',
      moved: true,
    });
    expect(await sessionOn(TODAY)).toMatchObject({
      start_time: '20:00',
      location: 'Garden',
      moved: false,
    });
    expect(await sessions()).toHaveLength(12);
  });
});

describe('exclusion dates', () => {
  it('delete an unused session, and bring it back with its term bookings', async () => {
    await exclude(NEXT_WEEK);
    await expect(api(sessionApi.get, { id: nextWeek.id })).rejects.toMatchObject({ status: 404 });
    await exclude();
    expect(await sessionOn(NEXT_WEEK)).toMatchObject({ status: 'scheduled', booked_count: 3 });
  });

  it('cancel a session that has its own booking, and revive it', async () => {
    const { id: client_id } = await addClient(api);
    await api(bookingApi.create, { body: { client_id, type: 'drop_in', session_id: nextWeek.id } });
    await exclude(NEXT_WEEK);
    expect(await sessionOn(NEXT_WEEK)).toMatchObject({ id: nextWeek.id, status: 'cancelled' });
    await exclude();
    expect(await sessionOn(NEXT_WEEK)).toMatchObject({
      id: nextWeek.id,
      status: 'scheduled',
      booked_count: 4,
    });
  });

  it('never revive what the instructor cancelled', async () => {
    await api(sessionApi.cancel, { id: nextWeek.id });
    await exclude(NEXT_WEEK);
    await exclude();
    expect(await sessionOn(NEXT_WEEK)).toMatchObject({ status: 'cancelled' });
  });

  it.each(['2027-02-18', '2027-05-01'])('keep a session from moving to %s', async (date) => {
    await exclude('2027-02-18');
    await expect(
      api(sessionApi.update, { id: nextWeek.id, body: { date } }),
    ).rejects.toHaveProperty('fields.date');
  });
});

describe('cancelling', () => {
  it('returns pack sessions, drops unpaid drop-ins and keeps payments', async () => {
    const [packed, owing, paying] = [
      await addClient(api),
      await addClient(api),
      await addClient(api),
    ];
    const session_id = pilates.session.id;
    const pack = await sellPack(api, packed.id, 5);
    await api(attendanceApi.mark, {
      body: { session_id, client_id: packed.id, present: true, book_as: 'pack' },
    });
    await api(attendanceApi.mark, {
      body: { session_id, client_id: owing.id, present: true, book_as: 'drop_in' },
    });
    const paid = await api(bookingApi.create, {
      body: { session_id, client_id: paying.id, type: 'drop_in' },
    });
    await api(paymentApi.record, { body: { ref_id: paid.id, amount: '8.50', method: 'cash' } });

    expect(await api(sessionApi.cancel, { id: session_id })).toMatchObject({
      status: 'cancelled',
      booked_count: 3,
    });
    expect(await api(packApi.get, { id: pack.id })).toMatchObject({ sessions_left: 5 });
    expect((await api(attendanceApi.list, { query: {} })).items).toEqual([]);
    expect((await api(paymentApi.listPurchases, { query: { client_id: owing.id } })).items).toEqual(
      [],
    );
    expect((await api(paymentApi.listPurchases, { query: { paid: 'true' } })).items).toMatchObject([
      { ref_id: paid.id },
    ]);
    await expect(
      api(attendanceApi.mark, { body: { session_id, client_id: owing.id, present: true } }),
    ).rejects.toMatchObject({ code: 'session_cancelled' });

    const moved = await api(bookingApi.move, { id: paid.id, body: { session_id: nextWeek.id } });
    expect(moved).toMatchObject({ session_date: NEXT_WEEK, paid: true });
    expect((await api(paymentApi.listPurchases, { query: { paid: 'true' } })).items).toMatchObject([
      { ref_id: moved.id, amount: '8.50' },
    ]);
    await expect(
      api(bookingApi.move, { id: paid.id, body: { session_id: pilates.sessions[5]?.id ?? '' } }),
    ).rejects.toMatchObject({ code: 'not_movable' });
  });

  it('a day spares a class that was already taught', async () => {
    await api(classApi.create, {
      body: { ...pilates.template, id: undefined, name: 'Early', start_time: '07:00' },
    });
    const { items } = await api(sessionApi.generate, { body: { term_id: pilates.term.id } });
    const early = items.find(({ date }) => date === TODAY);
    const walkIn = {
      client_id: (await addClient(api)).id,
      present: true,
      book_as: 'drop_in',
    } as const;
    await api(attendanceApi.mark, { body: { ...walkIn, session_id: early?.id ?? '' } });
    expect((await api(sessionApi.cancelDay, { body: { date: TODAY } })).items).toMatchObject([
      { id: pilates.session.id, status: 'cancelled' },
    ]);
  });

  it('ending a class cancels its sessions to come, for good', async () => {
    expect(await api(classApi.end, { id: pilates.template.id })).toMatchObject({ ended: true });
    await api(termApi.update, { id: pilates.term.id, body: { end_date: '2027-06-30' } });
    expect((await sessions()).map(({ status }) => status)).toEqual([
      'done',
      'done',
      ...Array<string>(10).fill('cancelled'),
    ]);
  });
});
