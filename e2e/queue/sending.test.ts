import { randomUUID } from 'node:crypto';

import {
  addMs,
  attendanceApi,
  bookingApi,
  clientApi,
  HOUR_MS,
  MINUTE_MS,
  packApi,
  paymentApi,
} from '@studio/core';
import { expect, test } from 'vitest';

import type { Mark } from '../../app/src/data/queue/items';
import { asDropIn, overCapacity, planRemoval } from '../../app/src/data/queue/plans';
import { addClassToday, sellPack, START, useTestServer } from '../../server/src/testing';
import { Phone } from './phone';

const server = await useTestServer();

/** Amy is on the term, and Dee holds a pack of two. */
async function hall(capacity = 12) {
  const { api, token } = await server.signUp();
  const { template, session, sessions, clients } = await addClassToday(api, {
    enrolled: 1,
    capacity,
  });
  const dee = await api(clientApi.create, { body: { first_name: 'Dee' } });
  const pack = await sellPack(api, dee.id, 2);
  const [first = session, second = session] = sessions;
  async function phone(skewMs = 0): Promise<Phone> {
    const opened = new Phone(server.url, token, () => Date.parse(server.services.clock()) + skewMs);
    await opened.read([first, second, session]);
    return opened;
  }
  const markOf = async (client_id: string) =>
    (await api(attendanceApi.list, { query: { client_id, session_id: session.id } })).items[0]
      ?.present;
  const packLeft = async () => (await api(packApi.get, { id: pack.id })).sessions_left;
  return {
    api,
    template,
    session,
    first,
    second,
    amy: String(clients[0]?.id),
    dee,
    phone,
    markOf,
    packLeft,
  };
}

const newcomer = () => ({
  client: { id: randomUUID(), first_name: 'Zoë', last_name: '' },
  contact: { phone: null },
});

test('two offline marks on a pack spent elsewhere stay visible until resolved', async () => {
  const { api, session, first, second, dee, phone, packLeft } = await hall();
  const offline = await phone();
  for (const each of [first, second]) offline.walkIn(each, { client: dee, way: 'pack' });
  expect(offline.walkIn(session, { client: dee, way: 'pack' })).toEqual([]);
  await api(attendanceApi.mark, {
    body: { session_id: session.id, client_id: dee.id, present: true, book_as: 'pack' },
  });

  expect(await offline.queue.send()).toMatchObject({ sent: 1, refused: 1 });
  await offline.catchUp([first, second]);
  await offline.restart();
  expect(offline.view(first).lines[dee.id]).toMatchObject({ present: true, pack_left: 0 });
  expect(offline.view(second).lines[dee.id]).toMatchObject({ present: true, refused: true });
  expect(await packLeft()).toBe(0);

  const [refused] = offline.unsent;
  offline.queue.replace(String(refused?.id), asDropIn(refused as Mark, randomUUID));
  await offline.queue.send();
  await offline.catchUp([second]);
  expect(offline.view(second).lines[dee.id]).toMatchObject({
    present: true,
    refused: false,
    debt: { owed: '8.50' },
  });
  expect(await packLeft()).toBe(0);
});

test('data that already includes an unacknowledged item does not count it twice', async () => {
  const { session, dee, phone } = await hall();
  const door = await phone();
  door.walkIn(session, { client: dee, way: 'pack' });
  const shown = door.view(session);
  door.faults = ['lose_reply'];
  await door.queue.send();
  await door.read([session]);
  expect(door.unsent).toHaveLength(1);
  expect(door.view(session).lines[dee.id]?.pack_left).toBe(1);
  expect(door.view(session).session.booked_count).toBe(shown.session.booked_count);
});

test('a refused walk-in holds back its payment and nothing else, and both go on override', async () => {
  const { api, session, amy, dee, phone, markOf } = await hall(2);
  const door = await phone();
  const [, walkIn] = door.walkIn(session, { ...newcomer(), way: 'drop_in', paidBy: 'cash' });
  door.mark(session, amy, true);
  await api(bookingApi.create, {
    body: { client_id: dee.id, type: 'pack', session_id: session.id },
  });

  await door.queue.send();
  expect(await markOf(amy)).toBe(true);
  expect(door.unsent).toMatchObject([
    { refusal: { code: 'class_full' } },
    { kind: 'payment', state: 'waiting' },
  ]);

  door.queue.replace(String(walkIn?.id), overCapacity(walkIn as Mark));
  await door.queue.send();
  const paid = await api(paymentApi.listPurchases, { query: { paid: 'true' } });
  expect(paid.items).toMatchObject([{ amount: '8.50', ref_id: (walkIn as Mark).booking_id }]);
});

test('discarding a refused client takes their walk-in and payment with it', async () => {
  const { session, amy, phone } = await hall();
  const door = await phone();
  const [client] = door.walkIn(session, {
    ...newcomer(),
    contact: { phone: '1' },
    way: 'drop_in',
    paidBy: 'card',
  });
  await door.queue.send();
  expect(door.unsent.map(({ state }) => state)).toEqual(['refused', 'waiting', 'waiting']);
  door.mark(session, amy, true);
  door.queue.discard(String(client?.id));
  expect(door.unsent).toMatchObject([{ client: { id: amy } }]);
});

test('a walk-in who was booked meanwhile pays on that booking, and it is never removed', async () => {
  const { api, template, session, dee, phone } = await hall();
  const door = await phone();
  door.walkIn(session, { client: dee, way: 'drop_in', paidBy: 'cash' });
  const line = door.view(session).lines[dee.id];
  door.queue.add(line ? planRemoval(door.door(session), line) : []);
  const { id } = await api(bookingApi.create, {
    body: { client_id: dee.id, type: 'term', class_id: template.id },
  });

  await door.queue.send();
  expect(door.unsent).toEqual([]);
  expect(await api(bookingApi.get, { id })).toMatchObject({ status: 'booked', owed: '75.50' });
});

test("a phone's later mark wins though its clock is set back, or is behind the mark it saw", async () => {
  const { session, amy, phone, markOf } = await hall();
  const door = await phone();
  door.mark(session, amy, true);
  door.now = () => Date.parse(START) - HOUR_MS;
  await door.restart();
  door.mark(session, amy, false);
  await door.queue.send();
  expect(await markOf(amy)).toBe(false);

  await server.travelTo(addMs(START, MINUTE_MS));
  const slow = await phone(-HOUR_MS);
  slow.mark(session, amy, true);
  await slow.queue.send();
  expect(await markOf(amy)).toBe(true);
});

test("a fast phone's old mark loses to a later one, and the phone shows and reports that", async () => {
  const { session, amy, phone, markOf } = await hall();
  const [fast, other] = [await phone(HOUR_MS), await phone()];
  fast.queue.noteServerTime(server.services.clock());
  await fast.restart();
  fast.mark(session, amy, false);
  await server.travelTo(addMs(START, 10 * MINUTE_MS));
  other.mark(session, amy, true);
  await other.queue.send();

  expect((await fast.queue.send()).overruled).toMatchObject([{ client: { id: amy } }]);
  expect(await markOf(amy)).toBe(true);
  expect(fast.view(session).lines[amy]?.present).toBe(true);
});
