import {
  accountApi,
  attendanceApi,
  bookingApi,
  classApi,
  clientApi,
  type MakeUp,
  seatApi,
  type Session,
  sessionApi,
} from '@studio/core';
import { beforeEach, describe, expect, it } from 'vitest';

import {
  addActiveTerm,
  addClass,
  addClassToday,
  addClient,
  type Api,
  balanceOf,
  type ClassToday,
  sellPack,
  useTestServer,
} from '../../testing';
import { createBooking } from '../bookings/book';
import { holdSeats, releaseSeats } from '../seats/holds';
import { absentees } from './figures';

const server = await useTestServer();

let api: Api;
let studioId: string;
let pilates: ClassToday;
let fridays: Session[];
let amy: string;

/** Pilates meets this evening in week 2, and is full. */
const week = (n: number): string => String(pilates.sessions[n]?.id);
const friday = (n: number): string => String(fridays[n]?.id);

beforeEach(async () => {
  const account = await server.signUp();
  [api, studioId] = [account.api, account.studio.id];
  pilates = await addClassToday(api, { capacity: 3 });
  fridays = (await addClass(api, pilates.term, { name: 'Barre', weekday: 5, capacity: 1 }))
    .sessions;
  amy = String(pilates.clients[0]?.id);
});

async function makeUps(): Promise<MakeUp[]> {
  return (await api(seatApi.makeUps, { query: { client_id: amy } })).items;
}

function away(id: string, more: object = {}): ReturnType<typeof api<typeof seatApi.away>> {
  return api(seatApi.away, { id, body: { client_id: amy, ...more } });
}

function back(id: string, more: object = {}): Promise<unknown> {
  return api(seatApi.back, { id, body: { client_id: amy, ...more } });
}

async function dropIn(session_id: string): Promise<unknown> {
  const { id: client_id } = await addClient(api);
  return api(bookingApi.create, { body: { client_id, session_id, type: 'drop_in' } });
}

function spendMakeUp(session_id: string): ReturnType<typeof api<typeof bookingApi.create>> {
  return api(bookingApi.create, {
    body: { client_id: amy, session_id, type: 'drop_in', make_up: true },
  });
}

describe('being away', () => {
  it('frees the seat, keeps the booking, and changes nothing when repeated', async () => {
    const first = await away(week(3));
    expect(await away(week(3))).toEqual(first);
    expect(await makeUps()).toMatchObject([
      { session_id: week(3), expires_on: pilates.term.end_date, booking_id: null },
    ]);
    const register = await api(attendanceApi.register, { id: week(3) });
    expect(register).toMatchObject({
      session: { booked_count: 2 },
      entries: [{}, {}],
      away: [{ client: { id: amy }, booking: { owed: '84.00' }, make_ups_earned: 1 }],
    });

    await dropIn(week(3));
    await expect(back(week(3))).rejects.toMatchObject({ code: 'class_full' });
    await back(week(3), { override_capacity: true });
    expect(await makeUps()).toEqual([]);
    await expect(away(friday(3))).rejects.toMatchObject({ code: 'not_booked' });
  });

  it('earns a make-up with notice and within the limit, unless she says otherwise', async () => {
    expect((await away(week(2))).make_up).toBeNull();
    expect((await away(week(3), { make_up: false })).make_up).toBeNull();
    const session_ids = [week(6), week(5), week(4)];
    const { items } = await api(seatApi.holiday, { id: amy, body: { session_ids } });
    expect(items.map(({ make_up }) => make_up?.session_id)).toEqual([week(4), week(5), undefined]);
    expect((await away(week(11), { make_up: true })).make_up).toMatchObject({
      expires_on: '2027-05-12',
    });
  });

  it('counts notice from when it was said, and gives way to a later present mark', async () => {
    await api(accountApi.updateStudio, { body: { notice_hours: 12 } });
    const said_at = '2027-02-10T06:00:00.000Z';
    expect((await away(week(2), { said_at })).make_up).not.toBeNull();
    await api(attendanceApi.mark, { body: { session_id: week(2), client_id: amy, present: true } });
    expect(await away(week(2), { said_at })).toMatchObject({ state: 'booked', make_up: null });
  });

  it('ends only with a present mark by name, which is never refused', async () => {
    await away(week(2), { instead: friday(2) });
    await dropIn(week(2));
    const mark = { session_id: week(2), client_id: amy };
    for (const body of [{ present: true, if_unmarked: true }, { present: false }]) {
      const reply = await api(attendanceApi.mark, { body: { ...mark, ...body } });
      expect(reply.present).toBeNull();
    }
    expect(await api(sessionApi.get, { id: week(2) })).toMatchObject({ booked_count: 3 });
    await api(attendanceApi.mark, { body: { ...mark, present: true } });
    expect(await api(sessionApi.get, { id: week(2) })).toMatchObject({ booked_count: 4 });
    expect((await makeUps())[0]?.booking_id).not.toBeNull();
  });
});

describe('a make-up', () => {
  it('pays for one drop-in, and returns when that is cancelled', async () => {
    await expect(spendMakeUp(friday(3))).rejects.toMatchObject({ code: 'no_make_up' });
    await away(week(3));
    const booking = await spendMakeUp(friday(3));
    expect(booking).toMatchObject({ make_up: true, price: '0.00' });
    await expect(spendMakeUp(friday(4))).rejects.toMatchObject({ code: 'no_make_up' });
    await expect(back(week(3))).rejects.toMatchObject({ code: 'make_up_used' });
    await api(bookingApi.cancel, { id: booking.id });
    expect(await makeUps()).toMatchObject([{ booking_id: null }]);
  });

  it('costs a credit in another term, up to the day that it expires', async () => {
    const term = await addActiveTerm(api, { start_date: '2027-04-21', end_date: '2027-06-30' });
    const { sessions } = await addClass(api, term);
    const on = (day: string): string => String(sessions.find(({ date }) => date === day)?.id);
    await away(week(11));
    await expect(spendMakeUp(on('2027-05-19'))).rejects.toMatchObject({ code: 'no_make_up' });
    await spendMakeUp(on('2027-05-12'));
    expect(await balanceOf(api)).toBe(16);
  });

  it('goes with the term place, unless its session had started', async () => {
    await away(week(1), { make_up: true });
    const { booking_id } = (await api(seatApi.coming, { id: amy })).items[0] ?? {};
    await away(week(3));
    await api(bookingApi.cancel, { id: String(booking_id) });
    expect(await makeUps()).toMatchObject([{ session_id: week(1) }]);
  });
});

it('a swap is all or nothing, and needs no notice', async () => {
  await dropIn(friday(2));
  await expect(away(week(2), { instead: friday(2) })).rejects.toMatchObject({ code: 'class_full' });
  expect(await api(sessionApi.get, { id: week(2) })).toMatchObject({ booked_count: 3 });
  expect(await makeUps()).toEqual([]);

  const swapped = await away(week(2), { instead: friday(3) });
  expect(swapped).toMatchObject({
    state: 'away',
    booking: { session_id: friday(3), owed: '0.00' },
  });
  expect(await away(week(2), { instead: friday(3) })).toEqual(swapped);
});

it('a pack place is held in several sessions, all or none', async () => {
  const { id } = await addClient(api);
  await sellPack(api, id, 2);
  const hold = (...session_ids: string[]): Promise<unknown> =>
    api(seatApi.holdPackPlaces, { id, body: { session_ids } });
  await expect(hold(friday(3), friday(4), friday(5))).rejects.toMatchObject({
    code: 'pack_unavailable',
  });
  await hold(friday(3), friday(4));
  expect((await api(seatApi.coming, { id })).items).toHaveLength(2);
});

it('a held seat stops other clients, but not its own or the instructor', async () => {
  const { store } = server.services;
  const [holder, other] = [(await addClient(api)).id, (await addClient(api)).id];
  const sessions = [3, 4, 5].map((n) => ({ id: friday(n) }));
  const changed = await store.write(studioId, async (scope) => {
    await holdSeats(scope, [{ request_id: 'offer', client_id: holder, sessions }]);
    return [...scope.roomChanged];
  });
  const class_id = String(fridays[0]?.class_id);
  expect(changed).toEqual([class_id]);
  expect(await api(classApi.get, { id: class_id })).toMatchObject({ term_places_left: 0 });

  const bookSelf = (client_id: string): Promise<unknown> =>
    store.write(studioId, (scope) =>
      createBooking(
        { ...scope, byClient: true },
        { client_id, type: 'drop_in', session_id: friday(3) },
      ),
    );
  await expect(bookSelf(other)).rejects.toMatchObject({ detail: { code: 'class_full' } });
  await bookSelf(holder);
  await dropIn(friday(4));
  await store.write(studioId, (scope) => releaseSeats(scope, ['offer']));
  const { items } = await api(sessionApi.list, { query: { class_id } });
  expect(items.slice(3, 6).map((each) => each.booked_count + each.held_count)).toEqual([1, 1, 0]);
});

describe('attendance figures', () => {
  it('count an unticked seat as missed and an away one not at all, for app and assistant', async () => {
    const ben = String(pilates.clients[1]?.id);
    await away(week(1));
    await server.travelTo('2027-03-05T09:00:00.000Z');
    for (const n of [0, 1, 2, 3, 4, 5]) {
      const body = { session_id: week(n), client_id: n === 0 ? amy : ben, present: true };
      await api(attendanceApi.mark, { body });
    }
    expect(await api(seatApi.attendance, { id: amy })).toMatchObject({ attended: 1, missed: 4 });
    const missing = (count: number): Promise<string[]> =>
      server.services.store.write(studioId, async (scope) =>
        (await absentees(scope, { count })).map(({ name }) => name),
      );
    expect(await missing(4)).toEqual(['Amy Adams', 'Cara Clark']);
    expect(await missing(5)).toEqual(['Cara Clark']);
  });

  it.each([true, false])('stand when a drop-in marked %s is deleted', async (present) => {
    const { id: client_id } = await addClient(api);
    const body = { session_id: friday(0), client_id, present, book_as: 'drop_in' } as const;
    await api(attendanceApi.mark, { body });
    await api(bookingApi.create, { body: { client_id, session_id: friday(5), type: 'drop_in' } });
    await api(clientApi.remove, { id: client_id });
    expect(await api(sessionApi.get, { id: friday(0) })).toMatchObject({ booked_count: 1 });
    expect(await api(sessionApi.get, { id: friday(5) })).toMatchObject({ booked_count: 0 });
  });
});
