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
  sessionApi,
} from '@studio/core';
import { expect, test } from 'vitest';

import type { Mark } from '../../app/src/data/queue/items';
import {
  asDropIn,
  overCapacity,
  planMark,
  planPayment,
  planRemoval,
} from '../../app/src/data/queue/plans';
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
  const context = await phone();
  context.walkIn(session, { client: dee, way: 'pack' });
  const shown = context.view(session);
  context.faults = ['lose_reply'];
  await context.queue.send();
  await context.read([session]);
  expect(context.unsent).toHaveLength(1);
  expect(context.view(session).lines[dee.id]?.pack_left).toBe(1);
  expect(context.view(session).session.booked_count).toBe(shown.session.booked_count);
});

test('a refused walk-in holds back its payment and nothing else, and both go on override', async () => {
  const { api, session, amy, dee, phone, markOf } = await hall(2);
  const context = await phone();
  const [, walkIn] = context.walkIn(session, { ...newcomer(), way: 'drop_in', paidBy: 'cash' });
  context.mark(session, amy, true);
  await api(bookingApi.create, {
    body: { client_id: dee.id, type: 'pack', session_id: session.id },
  });

  await context.queue.send();
  expect(await markOf(amy)).toBe(true);
  expect(context.unsent).toMatchObject([
    { refusal: { code: 'class_full' } },
    { kind: 'payment', state: 'waiting' },
  ]);

  context.queue.replace(String(walkIn?.id), overCapacity(walkIn as Mark));
  await context.queue.send();
  const paid = await api(paymentApi.listPurchases, { query: { paid: 'true' } });
  expect(paid.items).toMatchObject([{ amount: '8.50', ref_id: (walkIn as Mark).booking_id }]);
});

test('discarding a refused client takes their walk-in and payment with it', async () => {
  const { session, amy, phone } = await hall();
  const context = await phone();
  const [client] = context.walkIn(session, {
    ...newcomer(),
    contact: { phone: '1' },
    way: 'drop_in',
    paidBy: 'card',
  });
  await context.queue.send();
  expect(context.unsent.map(({ state }) => state)).toEqual(['refused', 'waiting', 'waiting']);
  context.mark(session, amy, true);
  context.queue.discard(String(client?.id));
  expect(context.unsent).toMatchObject([{ client: { id: amy } }]);
});

test('a walk-in who was booked meanwhile pays on that booking, and it is never removed', async () => {
  const { api, template, session, dee, phone } = await hall();
  const context = await phone();
  context.walkIn(session, { client: dee, way: 'drop_in', paidBy: 'cash' });
  const line = context.view(session).lines[dee.id];
  context.queue.add(line ? planRemoval(context.context(session), line) : []);
  const { id } = await api(bookingApi.create, {
    body: { client_id: dee.id, type: 'term', class_id: template.id },
  });

  await context.queue.send();
  expect(context.unsent).toEqual([]);
  expect(await api(bookingApi.get, { id })).toMatchObject({ status: 'booked', owed: '75.50' });
});

test('cash taken on a booking cancelled elsewhere goes on the drop-in charged in its place', async () => {
  const { api, session, dee, phone, markOf } = await hall();
  const { id } = await api(bookingApi.create, {
    body: { client_id: dee.id, type: 'drop_in', session_id: session.id },
  });
  const offline = await phone();
  const [mark] = offline.mark(session, dee.id, true);
  const cash = { amount: '8.50', method: 'cash' } as const;
  offline.queue.add([
    planPayment(
      offline.context(session),
      dee,
      { ref_id: id, owed: '8.50', owed_on_ref: '8.50' },
      cash,
    ),
  ]);
  await api(bookingApi.cancel, { id });

  await offline.queue.send();
  expect(offline.unsent).toMatchObject([{ refusal: { code: 'not_booked' } }, { state: 'waiting' }]);
  const dropIn = asDropIn(mark as Mark, randomUUID);
  offline.queue.replace(String(mark?.id), dropIn);
  await offline.queue.send();
  expect(offline.unsent).toEqual([]);
  expect(await markOf(dee.id)).toBe(true);
  expect(await api(bookingApi.get, { id: dropIn.booking_id })).toMatchObject({ paid: true });
});

test.each([
  ['whose session was cancelled', 'session', '8.50'],
  ['that was cancelled', 'booking', '8.50'],
  ['that was part paid elsewhere', 'payment', '5.00'],
] as const)('cash taken offline on a booking %s is kept on account', async (_, meanwhile, kept) => {
  const { api, session, dee, phone } = await hall();
  const { id } = await api(bookingApi.create, {
    body: { client_id: dee.id, type: 'drop_in', session_id: session.id },
  });
  const offline = await phone();
  const cash = { amount: '8.50', method: 'cash' } as const;
  offline.queue.add([
    planPayment(
      offline.context(session),
      dee,
      { ref_id: id, owed: '8.50', owed_on_ref: '8.50' },
      cash,
    ),
  ]);
  if (meanwhile === 'session') await api(sessionApi.cancel, { id: session.id });
  if (meanwhile === 'booking') await api(bookingApi.cancel, { id });
  if (meanwhile === 'payment') {
    await api(paymentApi.record, { body: { ...cash, ref_id: id, amount: 5 } });
  }

  await offline.queue.send();
  expect(offline.unsent).toEqual([]);
  expect(await api(paymentApi.account, { id: dee.id })).toMatchObject({ on_account: kept });
});

test('a walk-in who is never booked keeps her cash on account', async () => {
  const { api, session, second, dee, phone } = await hall(2);
  const offline = await phone();
  offline.walkIn(second, { client: dee, way: 'drop_in', paidBy: 'cash' });
  const [noRoom] = offline.walkIn(session, { client: dee, way: 'drop_in', paidBy: 'cash' });
  await api(sessionApi.cancel, { id: second.id });
  const { id: client_id } = await api(clientApi.create, { body: { first_name: 'Eve' } });
  await api(bookingApi.create, { body: { client_id, type: 'drop_in', session_id: session.id } });
  const onAccount = async () => (await api(paymentApi.account, { id: dee.id })).on_account;

  await offline.queue.send();
  expect(await onAccount()).toBe('8.50');
  offline.queue.discard(String(noRoom?.id));
  await offline.queue.send();
  expect(await onAccount()).toBe('17.00');
});

test('"Mark the rest", and its undo, leave the mark of another phone standing', async () => {
  const { session, amy, phone, markOf } = await hall();
  const [behind, other] = [await phone(MINUTE_MS), await phone()];
  other.mark(session, amy, true);
  await other.queue.send();
  await server.travelTo(addMs(server.services.clock(), 40_000));
  const line = behind.view(session).lines[amy];
  const absent = (line && planMark(behind.context(session), line, false)) as Mark;
  behind.queue.add([{ ...absent, bulk: 'fill' }]);
  await behind.read([session]);
  expect(behind.view(session).lines[amy]?.present).toBe(true);

  behind.queue.add([{ ...absent, present: null, bulk: 'undo' }]);
  expect(await behind.queue.send()).toEqual({ sent: 1, refused: 0, overruled: [] });
  expect(await markOf(amy)).toBe(true);
  expect(behind.view(session).lines[amy]?.present).toBe(true);
});

test.each([
  ["leaves another phone's like mark", true],
  ['clears its own, though the server moved its stamp back', false],
])('undoing "Mark the rest" with no signal %s', async (_, markedElsewhere) => {
  const { session, amy, phone, markOf } = await hall();
  const [offline, other] = [await phone(300), await phone()];
  if (markedElsewhere) other.mark(session, amy, true);
  await other.queue.send();
  await server.travelTo(addMs(server.services.clock(), 40_000));
  const line = offline.view(session).lines[amy];
  const present = (line && planMark(offline.context(session), line, true)) as Mark;
  offline.queue.add([{ ...present, bulk: 'fill' }]);
  offline.queue.add([{ ...present, present: null, bulk: 'undo' }]);
  await offline.queue.send();
  expect(await markOf(amy)).toBe(markedElsewhere ? true : undefined);
  expect(offline.view(session).lines[amy]?.present).toBe(markedElsewhere ? true : null);
});

test("a phone's later mark wins though its clock is set back, or is behind the mark it saw", async () => {
  const { session, amy, phone, markOf } = await hall();
  const context = await phone();
  context.mark(session, amy, true);
  context.now = () => Date.parse(START) - HOUR_MS;
  await context.restart();
  context.mark(session, amy, false);
  await context.queue.send();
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
