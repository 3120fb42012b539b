import { randomUUID } from 'node:crypto';

import {
  accountApi,
  attendanceApi,
  bookingApi,
  classApi,
  paymentApi,
  sessionApi,
  termApi,
} from '@studio/core';
import { describe, expect, it } from 'vitest';

import { addClass, addClassToday, addClient, addDraftTerm, useTestServer } from '../testing';

const server = await useTestServer();

it('takes no marks in a draft, and activates once', async () => {
  const { api } = await server.signUp();
  const term = await addDraftTerm(api);
  const { template, sessions } = await addClass(api, term);
  const { id: client_id } = await addClient(api);
  await api(bookingApi.create, { body: { client_id, type: 'term', class_id: template.id } });
  const body = { session_id: sessions[0]?.id ?? '', client_id, present: true };
  await expect(api(attendanceApi.mark, { body })).rejects.toMatchObject({
    code: 'term_not_active',
  });

  await api(termApi.activate, { id: term.id });
  expect(await api(termApi.activate, { id: term.id })).toMatchObject({ status: 'active' });
  expect(await api(accountApi.getStudio)).toMatchObject({ credit_balance: 19 });
  expect(await api(attendanceApi.mark, { body })).toMatchObject({ present: true });
});

describe('closing', () => {
  it("happens by itself at the studio's midnight", async () => {
    const { api } = await server.signUp();
    const { term } = await addClassToday(api);
    await server.travelTo('2027-04-20T22:59:00.000Z');
    expect(await api(termApi.get, { id: term.id })).toMatchObject({ status: 'active' });
    await server.travelTo('2027-04-20T23:00:00.000Z');
    expect(await api(termApi.get, { id: term.id })).toMatchObject({ status: 'closed' });
    await expect(api(termApi.activate, { id: term.id })).rejects.toMatchObject({
      code: 'term_closed',
    });
  });

  it('early cancels what is to come, and still takes free walk-ins on the past', async () => {
    const { api } = await server.signUp();
    const { term, template, session, sessions } = await addClassToday(api);
    await api(termApi.close, { id: term.id });
    expect(await api(termApi.close, { id: term.id })).toMatchObject({ status: 'closed' });
    expect(await api(sessionApi.get, { id: session.id })).toMatchObject({ status: 'cancelled' });

    const { id: client_id } = await addClient(api);
    await api(attendanceApi.mark, {
      body: { session_id: sessions[0]?.id ?? '', client_id, present: true, book_as: 'drop_in' },
    });
    expect(await api(accountApi.getStudio)).toMatchObject({ credit_balance: 17 });
    await expect(
      api(bookingApi.create, { body: { client_id, type: 'term', class_id: template.id } }),
    ).rejects.toMatchObject({ code: 'term_closed' });
  });
});

it('copies the timetable and the chosen clients into an unpaid draft, once', async () => {
  const { api } = await server.signUp();
  const { term, clients } = await addClassToday(api);
  const client_ids = clients.slice(0, 2).map(({ id }) => id);
  const body = {
    id: randomUUID(),
    name: 'Summer',
    start_date: '2027-05-01',
    end_date: '2027-05-31',
    exclusion_dates: ['2027-05-12'],
    client_ids,
  };
  const copy = await api(termApi.copy, { id: term.id, body });
  expect(await api(termApi.copy, { id: term.id, body })).toEqual(copy);

  const query = { term_id: copy.id };
  expect(copy.status).toBe('draft');
  expect((await api(classApi.list, { query })).items).toMatchObject([
    { name: 'Pilates', enrolled_count: 2 },
  ]);
  expect(
    (await api(sessionApi.list, { query })).items.map(({ date, booked_count }) => [
      date,
      booked_count,
    ]),
  ).toEqual([
    ['2027-05-05', 2],
    ['2027-05-19', 2],
    ['2027-05-26', 2],
  ]);
  expect((await api(bookingApi.list, { query })).items).toMatchObject([
    { owed: '84.00' },
    { owed: '84.00' },
  ]);
  expect(await api(accountApi.getStudio)).toMatchObject({ credit_balance: 17 });
});

describe('deleting', () => {
  it('a draft removes its classes, bookings and what was owed', async () => {
    const { api } = await server.signUp();
    const term = await addDraftTerm(api);
    const { template } = await addClass(api, term);
    await api(bookingApi.enrol, {
      id: template.id,
      body: { client_ids: [(await addClient(api)).id] },
    });
    await api(termApi.remove, { id: term.id });
    for (const list of [termApi.list, sessionApi.list, bookingApi.list, paymentApi.listPurchases]) {
      expect((await api(list, { query: {} })).items).toEqual([]);
    }
  });

  it('a class refunds its credits, and a term with ledger rows stays', async () => {
    const { api } = await server.signUp();
    const { term, template } = await addClassToday(api);
    await api(classApi.remove, { id: template.id });
    expect(await api(accountApi.getStudio)).toMatchObject({ credit_balance: 20 });
    await expect(api(termApi.remove, { id: term.id })).rejects.toMatchObject({
      code: 'has_history',
    });
  });

  it.each(['a mark', 'a payment'])('a class with %s is refused', async (history) => {
    const { api } = await server.signUp();
    const { template, session } = await addClassToday(api, { enrolled: 1 });
    for (const { id, client_id } of (await api(bookingApi.list, { query: {} })).items) {
      if (history === 'a mark')
        await api(attendanceApi.mark, {
          body: { session_id: session.id, client_id, present: false },
        });
      else await api(paymentApi.record, { body: { ref_id: id, amount: 1, method: 'card' } });
    }
    await expect(api(classApi.remove, { id: template.id })).rejects.toMatchObject({
      status: 409,
      code: 'has_history',
    });
  });
});
