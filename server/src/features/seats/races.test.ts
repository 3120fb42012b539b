import { bookingApi, seatApi } from '@studio/core';
import { expect, test } from 'vitest';

import { addClass, addClassToday, addClients, useTestServer } from '../../testing';
import { RACERS, useRaces } from '../../testing/races';
import { auditStudio } from '../../workflows/audit';

const server = await useTestServer();
const race = await useRaces(server);

test('a freed seat goes to one of those who race for it, its owner among them', async () => {
  const account = await server.signUp();
  const { session, clients } = await addClassToday(account.api, { enrolled: 1, capacity: 1 });
  const owner = { id: session.id, body: { client_id: String(clients[0]?.id) } };
  await account.api(seatApi.away, owner);
  const others = await addClients(account.api, RACERS);
  const answers = await race(account, (api, racer) => {
    const body = { client_id: String(others[racer]?.id), session_id: session.id };
    return racer === 1
      ? api(seatApi.back, owner)
      : api(bookingApi.create, { body: { ...body, type: 'drop_in' } });
  });
  expect(answers).toEqual({ ok: 1, class_full: RACERS - 1 });
});

test('a make-up pays for one of the bookings that race for it', async () => {
  const account = await server.signUp();
  const { term, session, clients } = await addClassToday(account.api, { enrolled: 1 });
  const client_id = String(clients[0]?.id);
  await account.api(seatApi.away, { id: session.id, body: { client_id, make_up: true } });
  const sessions = [
    ...(await addClass(account.api, term, { weekday: 4 })).sessions,
    ...(await addClass(account.api, term, { weekday: 5 })).sessions,
  ];
  const answers = await race(account, (api, racer) =>
    api(bookingApi.create, {
      body: { client_id, session_id: sessions[racer]?.id, type: 'drop_in', make_up: true },
    }),
  );
  expect(answers).toEqual({ ok: 1, no_make_up: RACERS - 1 });
});

test('the audit finds a seat that was lost, and the count that it leaves wrong', async () => {
  const { api, studio } = await server.signUp();
  const { session } = await addClassToday(api, { enrolled: 1 });
  const { store } = server.services;
  await store.shared.deleteFrom('seats').where('session_id', '=', session.id).execute();
  expect(await auditStudio(store, studio.id)).toEqual([
    expect.stringContaining('counts 1 booked and 0 held, but its seats are 0 and 0'),
    expect.stringContaining(`lacks its seat in session ${session.id}`),
  ]);
});
