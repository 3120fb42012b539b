import {
  addDays,
  addMs,
  attendanceApi,
  bookingApi,
  clientApi,
  creditApi,
  DAY_MS,
  type Removal,
  sessionApi,
  termApi,
} from '@studio/core';
import { map } from 'lodash-es';
import { describe, expect, test } from 'vitest';

import {
  addActiveTerm,
  addClass,
  addClassToday,
  addClient,
  addDraftWithClients,
  type Api,
  balanceOf,
  sellPack,
  START,
  TODAY,
  useTestServer,
} from '../../testing';

const server = await useTestServer();

async function bookingOf(api: Api, client_id: string | undefined): Promise<string> {
  const { items } = await api(bookingApi.list, { query: { client_id, status: 'booked' } });
  return String(items[0]?.id);
}

test('a new studio has 20 credits and one ledger row, for signup', async () => {
  const { api } = await server.signUp();
  expect(await api(creditApi.billing)).toEqual({
    credit_balance: 20,
    credits_owed: 0,
    session_at_risk: null,
    upcoming: [],
    stores: ['local'],
  });
  expect(await api(creditApi.ledger, { query: {} })).toMatchObject({
    items: [{ delta: 20, reason: 'signup', term_id: null, client_id: null }],
    next_cursor: null,
  });
});

describe('activation', () => {
  test('is quoted, then charges each distinct client once', async () => {
    const { api } = await server.signUp();
    const { term, clients } = await addDraftWithClients(api, 3);
    const { template } = await addClass(api, term, { name: 'Yoga', weekday: 5 });
    await api(bookingApi.enrol, { id: template.id, body: { client_ids: map(clients, 'id') } });

    expect(await api(creditApi.termCharge, { id: term.id })).toEqual({
      needed: 3,
      balance: 20,
      clients,
    });
    expect((await api(creditApi.billing)).upcoming).toMatchObject([
      { term_id: term.id, needed: 3 },
    ]);

    await api(termApi.activate, { id: term.id });
    await api(termApi.activate, { id: term.id });
    expect(await api(creditApi.billing)).toMatchObject({ credit_balance: 17, upcoming: [] });
    expect(await api(creditApi.termCharge, { id: term.id })).toMatchObject({ needed: 0 });
  });

  test('with 3 credits and 4 clients is refused with "Buy credits", changing nothing', async () => {
    const { api } = await server.signUp();
    await addClassToday(api, { enrolled: 17, capacity: 20 });
    const { term } = await addDraftWithClients(api, 4);
    await expect(api(termApi.activate, { id: term.id })).rejects.toMatchObject({
      status: 402,
      code: 'insufficient_credits',
      needed: 4,
      balance: 3,
      message: expect.stringContaining('Buy credits') as string,
    });
    expect((await api(termApi.get, { id: term.id })).status).toBe('draft');
    expect(await balanceOf(api)).toBe(3);
  });
});

test('at balance 0 a new walk-in leaves no trace, and a charged client is never blocked', async () => {
  const { api } = await server.signUp();
  const { term, session, clients } = await addClassToday(api, { enrolled: 20, capacity: 30 });
  const client_id = (await addClient(api)).id;
  const walkIn = { session_id: session.id, client_id, present: true, book_as: 'drop_in' } as const;
  await expect(api(attendanceApi.mark, { body: walkIn })).rejects.toMatchObject({ status: 402 });
  expect((await api(bookingApi.list, { query: { client_id } })).items).toEqual([]);

  const { template } = await addClass(api, term, { name: 'Yoga', capacity: 30 });
  await api(bookingApi.enrol, { id: template.id, body: { client_ids: map(clients, 'id') } });
  await sellPack(api, client_id, 5, { price: '35' });
  expect(await balanceOf(api)).toBe(0);
});

test('the database itself refuses a negative balance', async () => {
  const { studio } = await server.signUp();
  const overdraw = server.services.store.write(studio.id, ({ db }) =>
    db.updateTable('studios').set({ credit_balance: -1 }).execute(),
  );
  await expect(overdraw).rejects.toThrow(/check constraint/i);
});

describe('a refund quote', () => {
  test('keeps nothing and announces nothing', async () => {
    const { api, studio } = await server.signUp();
    const client_id = String((await addClassToday(api)).clients[0]?.id);
    const announced: string[] = [];
    server.services.store.changes.on('changed', (id) => announced.push(id));

    expect(await api(creditApi.refundQuote, { body: { client_id } })).toEqual({
      refunded: 1,
      still_booked: 0,
      too_late: 0,
      balance_after: 18,
    });
    expect(announced).not.toContain(studio.id);
    expect(await balanceOf(api)).toBe(17);
    expect((await api(clientApi.get, { id: client_id })).deleted_at).toBeNull();
  });

  test('says why no credit comes back', async () => {
    const { api } = await server.signUp();
    const { term, clients } = await addClassToday(api, { enrolled: 2 });
    const [amy, ben] = map(clients, 'id');
    const { template } = await addClass(api, term, { name: 'Yoga' });
    await api(bookingApi.enrol, { id: template.id, body: { client_ids: [String(amy)] } });
    expect(
      await api(creditApi.refundQuote, { body: { booking_id: await bookingOf(api, amy) } }),
    ).toMatchObject({ refunded: 0, still_booked: 1, too_late: 0 });

    await server.travelTo(addMs(START, 8 * DAY_MS));
    expect(
      await api(creditApi.refundQuote, { body: { booking_id: await bookingOf(api, ben) } }),
    ).toMatchObject({ refunded: 0, still_booked: 0, too_late: 1 });
  });

  test('covers every way of cancelling a drop-in', async () => {
    const { api } = await server.signUp();
    const term = await addActiveTerm(api);
    const { template, sessions } = await addClass(api, term);
    const date = addDays(TODAY, 7);
    const session_id = String(sessions.find((session) => session.date === date)?.id);
    const client_id = (await addClient(api)).id;
    await api(bookingApi.create, { body: { client_id, session_id, type: 'drop_in' } });

    const removals: Removal[] = [
      { session_id },
      { date },
      { class_id: template.id, action: 'end' },
      { class_id: template.id, action: 'delete' },
      { term_id: term.id },
      { term_id: term.id, changes: { exclusion_dates: [date] } },
    ];
    for (const body of removals) {
      expect(await api(creditApi.refundQuote, { body })).toMatchObject({ refunded: 1 });
    }
    await api(sessionApi.cancelDay, { body: { date } });
    expect(await balanceOf(api)).toBe(20);
  });

  test('refuses a request that names two things', async () => {
    const { api, studio } = await server.signUp();
    const body = { client_id: studio.id, booking_id: studio.id };
    await expect(api(creditApi.refundQuote, { body })).rejects.toMatchObject({ status: 422 });
  });
});

test("another studio's term and client are not found", async () => {
  const { term, clients } = await addClassToday((await server.signUp()).api);
  const { api } = await server.signUp();
  for (const ask of [
    () => api(creditApi.termCharge, { id: term.id }),
    () => api(creditApi.standings, { id: term.id }),
    () => api(creditApi.refundQuote, { body: { client_id: String(clients[0]?.id) } }),
    () => api(creditApi.actionClients, { query: { seq: 2 } }),
  ]) {
    await expect(ask()).rejects.toMatchObject({ status: 404 });
  }
});
