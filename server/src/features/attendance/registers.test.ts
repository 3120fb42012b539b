import {
  addDays,
  attendanceApi,
  bookingApi,
  MAX_REGISTERS_A_PAGE,
  registerApi,
  sessionApi,
} from '@studio/core';
import { expect, test } from 'vitest';

import {
  addActiveTerm,
  addClass,
  addClassToday,
  addClient,
  TODAY,
  useTestServer,
} from '../../testing';

const server = await useTestServer();

test("the registers of some days are each session's own register, for this studio only", async () => {
  await addClassToday((await server.signUp()).api);
  const { api } = await server.signUp();
  const { sessions } = await addClassToday(api);
  const { items } = await api(registerApi.list, {
    query: { from: addDays(TODAY, -7), to: addDays(TODAY, 14) },
  });
  const singly = sessions.slice(1, 5).map(({ id }) => api(attendanceApi.register, { id }));
  expect(items).toEqual(await Promise.all(singly));
});

test('registers come a bounded page at a time, for a bounded run of days', async () => {
  const { api } = await server.signUp();
  const term = await addActiveTerm(api);
  for (let n = 0; n < 11; n++) await addClass(api, term);
  const query = { from: TODAY, to: addDays(TODAY, 30), limit: 500 };
  const first = await api(registerApi.list, { query });
  const rest = await api(registerApi.list, {
    query: { ...query, cursor: String(first.next_cursor) },
  });
  expect([first.items.length, rest.items.length, rest.next_cursor]).toEqual([
    MAX_REGISTERS_A_PAGE,
    5,
    null,
  ]);

  for (const to of [addDays(TODAY, 31), addDays(TODAY, -1)]) {
    await expect(api(registerApi.list, { query: { from: TODAY, to } })).rejects.toMatchObject({
      status: 422,
      fields: { to: expect.stringContaining('1 to 31 days') },
    });
  }
});

test('a studio that moves in mid-term has no past registers to take, and only newcomers are new', async () => {
  const { api } = await server.signUp();
  const { session, template, clients } = await addClassToday(api, {
    enrolled: 2,
    start_time: '08:30',
  });
  const { id } = await addClient(api, { first_name: 'Zoe', source: 'self' });
  await api(bookingApi.enrol, { id: template.id, body: { client_ids: [id] } });
  expect((await api(registerApi.unmarked)).items).toEqual([]);
  const body = { session_id: session.id, client_id: String(clients[0]?.id), present: true };
  await api(attendanceApi.mark, { body });
  const { entries } = await api(attendanceApi.register, { id: session.id });
  expect(entries.map(({ first_visit }) => first_visit)).toEqual([false, false, true]);
});

test('a session is unmarked once it has ended with bookings and no marks', async () => {
  const { api } = await server.signUp();
  const { term, sessions, clients } = await addClassToday(api);
  await addClass(api, term, { name: 'Nobody booked' });
  const unmarked = async (): Promise<string[]> =>
    (await api(registerApi.unmarked)).items.map(({ date }) => date);
  await server.travelTo('2027-02-24T09:00:00.000Z');
  expect(await unmarked()).toEqual(['2027-02-17', TODAY]);

  const mark = { session_id: String(sessions[2]?.id), client_id: String(clients[0]?.id) };
  await api(attendanceApi.mark, { body: { ...mark, present: false } });
  await api(sessionApi.cancel, { id: String(sessions[3]?.id) });
  await server.travelTo('2027-02-24T19:00:00.000Z');
  expect(await unmarked()).toEqual(['2027-02-24']);

  await api(attendanceApi.mark, { body: { ...mark, present: null } });
  expect(await unmarked()).toEqual(['2027-02-24', TODAY]);
});
