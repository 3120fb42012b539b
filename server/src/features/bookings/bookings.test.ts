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

import {
  addClassToday,
  addClient,
  addClients,
  addDraftTerm,
  type Api,
  TODAY,
  useTestServer,
} from '../../testing';

const server = await useTestServer();

async function counts(api: Api): Promise<string> {
  return (await api(sessionApi.list, { query: {} })).items
    .map(({ booked_count }) => booked_count)
    .join('');
}

describe('capacity', () => {
  it.each(['drop_in', 'term'] as const)(
    'gives the last place to one of 20 %s requests at once',
    async (type) => {
      const { api } = await server.signUp();
      const { template, session } = await addClassToday(api, { enrolled: 0, capacity: 1 });
      const target = type === 'term' ? { class_id: template.id } : { session_id: session.id };
      const outcomes = await Promise.allSettled(
        (await addClients(api, 20)).map(({ id }) =>
          api(bookingApi.create, { body: { client_id: id, type, ...target } }),
        ),
      );
      const refusals = outcomes.filter((outcome) => outcome.status === 'rejected');
      expect(refusals).toMatchObject(Array(19).fill({ reason: { code: 'class_full' } }));
      expect(await api(sessionApi.get, { id: session.id })).toMatchObject({ booked_count: 1 });
      expect(await api(accountApi.getStudio)).toMatchObject({ credit_balance: 19 });
    },
  );

  it('blocks a term place on one full session, until overridden or started after it', async () => {
    const { api } = await server.signUp();
    const { template, session } = await addClassToday(api, { enrolled: 1, capacity: 2 });
    await api(bookingApi.create, {
      body: { client_id: (await addClient(api)).id, type: 'drop_in', session_id: session.id },
    });
    const place = {
      type: 'term',
      class_id: template.id,
      client_id: (await addClient(api)).id,
    } as const;
    await expect(api(bookingApi.create, { body: place })).rejects.toMatchObject({
      code: 'class_full',
      message: expect.stringMatching(
        /Pilates on Wed,? 10 Feb has 2 of 2 places taken\.$/,
      ) as string,
    });
    await api(bookingApi.create, { body: { ...place, starts_on: '2027-02-11' } });
    await api(bookingApi.create, {
      body: { ...place, client_id: (await addClient(api)).id, override_capacity: true },
    });
    expect(await counts(api)).toBe('223333333333');
  });

  it('counts the class itself before any session is generated, all or nothing', async () => {
    const { api } = await server.signUp();
    const fields = {
      name: 'Yoga',
      weekday: 1,
      start_time: '10:00',
      duration_min: 60,
      capacity: 2,
      drop_in_price: 0,
      term_price: 0,
    };
    const { id } = await api(classApi.create, {
      body: { ...fields, term_id: (await addDraftTerm(api)).id },
    });
    const client_ids = (await addClients(api, 3)).map((client) => client.id);
    await expect(api(bookingApi.enrol, { id, body: { client_ids } })).rejects.toMatchObject({
      code: 'class_full',
      message: expect.stringContaining(
        'Yoga has 0 of 2 places taken. This would make it 3.',
      ) as string,
    });
    await api(bookingApi.enrol, { id, body: { client_ids: client_ids.slice(0, 1) } });
    const { items } = await api(bookingApi.enrol, {
      id,
      body: { client_ids: client_ids.slice(0, 2) },
    });
    expect(items).toMatchObject([{ client_id: client_ids[1], paid: true }]);
  });
});

describe('a term place', () => {
  it('is priced pro rata from its first day, unless an amount is given', async () => {
    const { api } = await server.signUp();
    const { template } = await addClassToday(api, { enrolled: 0 });
    const place = { type: 'term', class_id: template.id, starts_on: TODAY } as const;
    expect(
      await api(bookingApi.create, { body: { ...place, client_id: (await addClient(api)).id } }),
    ).toMatchObject({ owed: '70.00' });
    expect(
      await api(bookingApi.create, {
        body: { ...place, client_id: (await addClient(api)).id, amount: '65,5' },
      }),
    ).toMatchObject({ owed: '65.50' });
    expect(await counts(api)).toBe('002222222222');
  });

  it('costs no more for a past session that was cancelled, and less for one to come', async () => {
    const { api } = await server.signUp();
    const { term, template, sessions } = await addClassToday(api, { enrolled: 0, term_price: 200 });
    await api(termApi.update, { id: term.id, body: { exclusion_dates: ['2027-02-17'] } });
    const place = { type: 'term', class_id: template.id, starts_on: TODAY } as const;
    const priceWithout = async (index: number): Promise<string> => {
      await api(sessionApi.cancel, { id: String(sessions[index]?.id) });
      const { id: client_id } = await addClient(api);
      return (await api(bookingApi.create, { body: { ...place, client_id } })).owed;
    };
    // 9 of 11 sessions, then 8 of 11.
    expect(await priceWithout(1)).toBe('163.64');
    expect(await priceWithout(5)).toBe('145.45');
  });

  it('replaces unmarked, unpaid single bookings and overlaps the rest', async () => {
    const { api } = await server.signUp();
    const { template, sessions } = await addClassToday(api, { enrolled: 0, capacity: 1 });
    const { id: client_id } = await addClient(api);
    const singles = [];
    for (const { id } of sessions.slice(2, 5))
      singles.push(
        await api(bookingApi.create, { body: { client_id, type: 'drop_in', session_id: id } }),
      );
    await api(attendanceApi.mark, {
      body: { client_id, session_id: singles[0]?.session_id ?? '', present: true },
    });
    await api(paymentApi.record, {
      body: { ref_id: singles[1]?.id ?? '', amount: 1, method: 'cash' },
    });

    const body = { client_id, type: 'term', class_id: template.id } as const;
    const place = await api(bookingApi.create, { body });
    const after = await Promise.all(singles.map(({ id }) => api(bookingApi.get, { id })));
    expect(after.map(({ status, owed }) => [status, owed])).toEqual([
      ['booked', '8.50'],
      ['booked', '7.50'],
      ['cancelled', '0.00'],
    ]);
    expect(await counts(api)).toBe('111111111111');
    expect(await api(accountApi.getStudio)).toMatchObject({ credit_balance: 19 });

    const overlap = { client_id, session_id: singles[1]?.session_id ?? '' };
    expect(await api(attendanceApi.mark, { body: { ...overlap, present: true } })).toMatchObject({
      booking_id: place.id,
    });
    await expect(api(bookingApi.create, { body })).rejects.toMatchObject({
      code: 'already_booked',
    });
    await expect(
      api(bookingApi.create, { body: { ...overlap, type: 'drop_in' } }),
    ).rejects.toMatchObject({ code: 'already_booked' });
  });

  it.each([
    [true, '84.00'],
    [false, '0.00'],
  ])('cancelled after present=%s keeps past registers and owes %s', async (present, owed) => {
    const { api } = await server.signUp();
    const { sessions } = await addClassToday(api, { enrolled: 1 });
    const session_id = sessions[0]?.id ?? '';
    for (const { id, client_id } of (await api(bookingApi.list, { query: {} })).items) {
      await api(attendanceApi.mark, { body: { session_id, client_id, present } });
      expect(await api(bookingApi.cancel, { id })).toMatchObject({ status: 'cancelled', owed });
    }
    expect(await counts(api)).toBe('110000000000');
    expect((await api(attendanceApi.register, { id: session_id })).entries).toMatchObject([
      { present },
    ]);
  });
});

it('treats a repeated id as done, and the same id for something else as a conflict', async () => {
  const { api } = await server.signUp();
  const { session } = await addClassToday(api, { enrolled: 0 });
  const body = {
    id: randomUUID(),
    client_id: (await addClient(api)).id,
    type: 'drop_in',
    session_id: session.id,
  } as const;
  expect(await api(bookingApi.create, { body })).toEqual(await api(bookingApi.create, { body }));
  await expect(
    api(bookingApi.create, { body: { ...body, client_id: (await addClient(api)).id } }),
  ).rejects.toMatchObject({ code: 'id_in_use' });
  expect((await api(paymentApi.listPurchases, { query: {} })).items).toHaveLength(1);
});
