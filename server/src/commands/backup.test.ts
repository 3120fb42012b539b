import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { clientApi } from '@studio/core';
import { expect, it } from 'vitest';

import { addClient, apiCaller, install, signUp } from '../testing';

it('backs up while the server runs, and restores only once it has stopped', async () => {
  const { start, run, folder } = install();
  const server = await start();
  const { api, token } = await signUp(server, 'jo@example.com');
  const saved = await addClient(api);
  await run(['backup', 'monday.db']);
  await addClient(api, { first_name: 'Later' });

  await expect(run(['backup', 'monday.db'])).rejects.toThrow('already exists');
  await expect(run(['restore', 'monday.db'])).rejects.toThrow('Stop the server');
  await addClient(api, { first_name: 'Later still' });
  await server.stop('SIGKILL');

  const [kept = ''] = /studio\.db\.replaced-\d+/.exec(await run(['restore', 'monday.db'])) ?? [];
  const clients = async (): Promise<unknown[]> => {
    const restarted = await start();
    const { items } = await apiCaller(restarted.url, token)(clientApi.list, { query: {} });
    await restarted.stop();
    return items;
  };
  expect(await clients()).toEqual([saved]);
  await run(['restore', join(folder, kept)]);
  expect(await clients()).toHaveLength(3);
});

it('restores over a damaged database, and never from a file that is no backup', async () => {
  const { start, run, folder } = install();
  await (await start()).stop();
  await run(['backup', 'good.db']);
  writeFileSync(join(folder, 'studio.db'), 'not a database, though it once was one');
  writeFileSync(join(folder, 'notes.txt'), 'not a backup either');
  const before = readdirSync(folder);

  await expect(run(['restore', 'notes.txt'])).rejects.toThrow('notes.txt is not a usable backup');
  await expect(run(['restore', 'missing.db'])).rejects.toThrow('no database at missing.db');
  expect(readdirSync(folder)).toEqual(before);
  await run(['restore', 'good.db']);
  expect((await fetch(`${(await start()).url}/health`)).status).toBe(200);
});
