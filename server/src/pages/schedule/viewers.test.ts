import { once } from 'node:events';

import {
  accountApi,
  addDays,
  addMs,
  attendanceApi,
  bookingApi,
  clientApi,
  dayIn,
  sessionApi,
  weekdayOf,
} from '@studio/core';
import { describe, expect, onTestFinished, test } from 'vitest';

import { inProject } from '../../../../scripts/setup/shell.mjs';
import { startServerProcess } from '../../../../testing/server-process';
import { startStandIn } from '../../stand-in/stand-in';
import {
  addActiveTerm,
  addClass,
  addClassToday,
  addClient,
  addClients,
  onPostgres,
  publish,
  useTestServer,
} from '../../testing';
import { openStudio } from '../../workflows/studio';
import { publishStudio, versionOf, watch, wordsOf } from './testing/visitor';
import { MAX_VIEWERS_PER_ADDRESS } from './viewers';

const server = await useTestServer({ env: { TRUST_PROXY: '127.0.0.1' } });

test('a viewer hears of a change, and not of a mark or of another studio', async () => {
  const { api, url, read } = await publishStudio(server);
  const { session, clients } = await addClassToday(api);
  const { response, events } = await watch(`${url}/events`);
  expect(response.headers).toMatchObject({
    'content-type': 'text/event-stream',
    'x-accel-buffering': 'no',
  });

  await api(attendanceApi.mark, {
    body: { session_id: session.id, client_id: String(clients[0]?.id), present: true },
  });
  await addClassToday((await publishStudio(server)).api);
  await api(sessionApi.cancel, { id: session.id });

  const version = versionOf(await read());
  await expect.poll(() => events).toEqual([version]);
});

test('a viewer who asks for rows is sent those that a booking changed', async () => {
  const { api, url, read } = await publishStudio(server);
  const { session } = await addClassToday(api, { enrolled: 0 });
  const [client] = await addClients(api, 1);
  const from = versionOf(await read());
  const { events } = await watch(`${url}/events?rows=page`);
  const { events: versions } = await watch(`${url}/events`);

  await api(bookingApi.create, {
    body: { client_id: String(client?.id), type: 'drop_in', session_id: session.id },
  });

  const page = await read();
  const changed = new RegExp(
    `<li id="session-${session.id}".*?</li>|<div id="class-.*?</div></div>`,
    'g',
  );
  const html = page.match(changed)?.join('');
  expect(html).toContain('11 left');
  await expect.poll(() => events).toEqual([JSON.stringify({ from, to: versionOf(page), html })]);
  await expect.poll(() => versions).toEqual([versionOf(page)]);
});

test('more rows than a download weighs are not sent, and nor is any other change', async () => {
  const { api, url, read } = await publishStudio(server);
  const { term, session } = await addClassToday(api, { enrolled: 0 });
  const id = (await addClient(api)).id;
  for (const weekday of [0, 1, 2, 4, 5]) {
    const { template } = await addClass(api, term, { weekday });
    await api(bookingApi.enrol, { id: template.id, body: { client_ids: [id] } });
  }
  const { events } = await watch(`${url}/events?rows=page`);

  await api(clientApi.remove, { id });
  const freed = versionOf(await read());
  await api(sessionApi.cancel, { id: session.id });

  await expect.poll(() => events).toEqual([freed, versionOf(await read())]);
});

test('a viewer who comes back with an old version hears at once', async () => {
  const { api, url, read } = await publishStudio(server);
  const old = versionOf(await read());
  await addClassToday(api);
  const { events } = await watch(`${url}/events?since=${String(old)}`);
  await expect.poll(() => events).toEqual([versionOf(await read())]);
});

test('acceptance check 9: an open stream hears of the switch going off, and on again', async () => {
  const { api, url, read } = await publishStudio(server);
  const version = versionOf(await read());
  const { events } = await watch(`${url}/events`);

  await api(accountApi.updateStudio, { body: { public_enabled: false } });
  await expect.poll(() => events).toEqual(['off']);
  await publish(api);
  await expect.poll(() => events).toEqual(['off', version]);
});

test.each([
  ['a session starts', '2027-02-10T18:00:00.000Z', 3],
  ["the studio's day ends", '2027-02-11T00:00:00.000Z', 4],
])('a viewer hears when %s, with no write', async (_, instant, sessionsAfter) => {
  const { api, url, read, feed } = await publishStudio(server);
  await addClassToday(api);
  await server.travelTo(addMs(instant, -60_000));
  const { events } = await watch(`${url}/events`);

  await server.travelTo(addMs(instant, -300));
  await expect.poll(() => events).toHaveLength(1);
  expect(events).toEqual([versionOf(await read())]);
  expect((await feed()).sessions).toHaveLength(sessionsAfter);
});

test('one address gets a limited number of streams, and each closed one frees a place', async () => {
  const { url } = await publishStudio(server);
  const from = (address: string) => watch(`${url}/events`, { 'x-forwarded-for': address });
  const first = await from('203.0.113.1');
  for (let open = 1; open < MAX_VIEWERS_PER_ADDRESS; open++) await from('203.0.113.1');

  const { response: refused } = await from('203.0.113.1');
  expect(refused).toMatchObject({ statusCode: 429, headers: { 'retry-after': '20' } });
  expect((await from('203.0.113.2')).response.statusCode).toBe(200);
  first.response.destroy();
  await expect.poll(async () => (await from('203.0.113.1')).response.statusCode).toBe(200);
});

test('a server with viewers still shuts down', async () => {
  const { app, services, url } = await startStandIn();
  const studio = await openStudio(services, 'owner@example.com');
  await services.store.write(studio.id, ({ db }) =>
    db.updateTable('studios').set({ public_enabled: true }).execute(),
  );
  const { response } = await watch(`${url}/public/${studio.public_slug}/events`);
  const ended = once(response, 'end');

  await app.close();
  await ended;
  expect(response.complete).toBe(true);
});

describe.runIf(onPostgres)('two processes on PostgreSQL', () => {
  test('a booking in one reaches a viewer of the other', async () => {
    const { api, studio } = await publishStudio(server);
    // The other process runs on the real clock, so the class is dated from that.
    await server.travelTo(new Date().toISOString());
    const today = dayIn(server.services.clock(), studio.timezone);
    const term = await addActiveTerm(api, { start_date: today, end_date: addDays(today, 6) });
    const { sessions } = await addClass(api, term, { weekday: weekdayOf(addDays(today, 3)) });
    const [client] = await addClients(api, 1);
    const other = await startServerProcess(inProject('dist/cli.js'), {
      env: { DATABASE_URL: server.databaseUrl },
    });
    onTestFinished(() => other.stop());
    const url = `${other.url}/public/${studio.public_slug}`;
    const words = async () => wordsOf(await (await fetch(url)).text());
    expect(await words()).toContain('12 left');
    const { events } = await watch(`${url}/events`);

    await api(bookingApi.create, {
      body: { client_id: String(client?.id), type: 'drop_in', session_id: sessions[0]?.id },
    });

    await expect.poll(() => events).not.toEqual([]);
    expect(await words()).toContain('11 left');
  });
});
