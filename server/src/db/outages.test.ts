import { once } from 'node:events';
import { type AddressInfo, connect, createServer } from 'node:net';

import { accountApi, clientApi } from '@studio/core';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import { startPostgres } from '../../../testing/postgres';
import { versionOf, watch } from '../pages/schedule/testing/visitor';
import {
  addClient,
  apiCaller,
  install,
  newDatabaseUrl,
  onPostgres,
  publish,
  signUp,
  useTestServer,
} from '../testing';

describe.skipIf(onPostgres)('a full disk', async () => {
  const logged: string[] = [];
  const server = await useTestServer({
    adjust: (env) => ({ ...env, log: (event, error) => logged.push(`${event} ${String(error)}`) }),
  });
  const limitPages = (pages: number) =>
    sql`pragma max_page_count = ${sql.lit(pages)}`.execute(server.services.store.shared);

  it('gives an error, logs nothing personal, and loses nothing acknowledged', async () => {
    const { api } = await server.signUp();
    await limitPages(1);
    const saved: string[] = [];
    const fill = async (): Promise<never> => {
      for (;;)
        saved.push((await addClient(api, { first_name: 'Secret', notes: 'x'.repeat(5000) })).id);
    };
    await expect(fill()).rejects.toMatchObject({ status: 500, code: 'server_error' });
    expect(logged).toEqual([expect.stringMatching(/^POST \/clients failed(?!.*Secret)/)]);

    await limitPages(1_000_000);
    saved.push((await addClient(api)).id);
    expect((await api(clientApi.list, { query: {} })).items.map(({ id }) => id).sort()).toEqual(
      saved.sort(),
    );
  });

  it('is named as the cause when it ends the whole transaction', async () => {
    const { studio } = await server.signUp();
    const write = server.services.store.write(studio.id, async ({ shared }) => {
      await sql`rollback`.execute(shared);
      throw new Error('database or disk is full');
    });
    await expect(write).rejects.toThrow('database or disk is full');
  });
});

describe.runIf(onPostgres)('a PostgreSQL that hangs', () => {
  it('is given up on with a 503, keeps nothing of that write, and serves again', async () => {
    const database = new URL(String(await newDatabaseUrl()));
    const { port, hostname } = database;
    let hangsOn: string | null = null;
    const relay = createServer((near) => {
      const far = connect(Number(port), hostname);
      near.on('data', (bytes) => (hangsOn !== null && bytes.includes(hangsOn)) || far.write(bytes));
      far.pipe(near);
      for (const event of ['close', 'error']) {
        near.on(event, () => far.destroy());
        far.on(event, () => near.destroy());
      }
    }).listen(0, '127.0.0.1');
    await once(relay, 'listening');
    onTestFinished(() => void relay.close());
    database.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
    const { api } = await signUp(
      await install({ DATABASE_URL: database.href }).start(),
      'jo@example.com',
    );

    hangsOn = 'commit';
    await expect(addClient(api)).rejects.toMatchObject({ status: 503, code: 'unavailable' });
    hangsOn = null;

    const later = await addClient(api, { first_name: 'Later' });
    expect((await api(clientApi.list, { query: {} })).items).toEqual([later]);
  });
});

describe.runIf(onPostgres)('two processes on one PostgreSQL', () => {
  it('migrate together, share sign-ins, and still push changes after it restarts', async () => {
    const postgres = await startPostgres();
    onTestFinished(postgres.remove);
    const { start } = install({ DATABASE_URL: postgres.url });
    const [one, other] = await Promise.all([start(), start()]);
    const { api, token, studio } = await signUp(one, 'jo@example.com');
    const elsewhere = apiCaller(other.url, token);
    const before = await addClient(elsewhere, { first_name: 'Before' });
    await publish(api);
    const pageUrl = `${other.url}/public/${studio.public_slug}`;
    const publicPage = async (): Promise<string> => (await fetch(pageUrl)).text();
    expect(await publicPage()).toContain(studio.name);
    const { events } = await watch(`${pageUrl}/events`);

    await postgres.stop();
    await expect(addClient(api)).rejects.toMatchObject({ status: 503 });
    expect((await fetch(`${other.url}/health`)).status).toBe(503);
    await postgres.start();

    const after = await addClient(api, { first_name: 'Later' });
    expect((await elsewhere(clientApi.list, { query: {} })).items).toEqual([before, after]);
    for (const name of ['Renamed at once', 'Renamed again']) {
      await api(accountApi.updateStudio, { body: { name } });
      await expect.poll(publicPage).toContain(name);
      await expect.poll(() => events).toContain(versionOf(await publicPage()));
    }
  });
});
