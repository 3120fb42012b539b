import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';
import { range } from 'lodash-es';
import { expect, it } from 'vitest';

import { SETTING_HELP } from '../settings';
import { install, sendJson } from '../testing';

it('lists its commands and every setting in --help', async () => {
  const help = await install().run(['--help']);
  for (const word of ['backup', 'restore', ...Object.keys(SETTING_HELP)])
    expect(help).toContain(word);
});

it('suggests the command that was meant', async () => {
  await expect(install().run(['bakup', 'monday.db'])).rejects.toThrow('Did you mean backup?');
});

it('does not pass an audit of a folder that holds no database', async () => {
  await expect(install().run(['audit'])).rejects.toThrow('Check DATA_DIR: there is no database');
});

it.each([
  { PORT: 'eighty' },
  { DATA_DIR: '/dev/null/data' },
  { DATABASE_URL: 'mysql://db' },
  { PUBLIC_URL: 'example.com' },
  { SMTP_URL: 'mail.example.com' },
  { TRUST_PROXY: 'yes' },
  { LOCAL_BILLING: 'maybe' },
  { PLAY_LICENCE_KEY: 'abcd', PLAY_PACKAGE_NAME: 'app.example' },
])('stops and names the setting for %j', async (setting) => {
  const [name = ''] = Object.keys(setting);
  await expect(install().run([], setting)).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(name),
  });
});

it('names the port when it is taken', async () => {
  const { start, run } = install();
  const PORT = new URL((await start()).url).port;
  await expect(run([], { PORT })).rejects.toThrow(/Check HOST and PORT: .*in use/);
});

it('refuses a newer database and leaves it untouched', async () => {
  const { start, run, folder } = install();
  await (await start()).stop();
  const file = join(folder, 'studio.db');
  new Database(file)
    .exec("insert into kysely_migration values ('999-future', '2099-01-01')")
    .close();
  const before = readFileSync(file);
  await expect(run([])).rejects.toThrow('newer release');
  expect(readFileSync(file).equals(before)).toBe(true);
});

it.each([
  [undefined, 429],
  ['loopback', 422],
])(
  'with TRUST_PROXY=%s, answers %i to another visitor once one is limited',
  async (TRUST_PROXY, status) => {
    const { url } = await install({ TRUST_PROXY }).start();
    const knock = (from: string) =>
      sendJson('POST', `${url}/auth/code`, { headers: { 'x-forwarded-for': from } });
    await Promise.allSettled(range(120).map(() => knock('192.0.2.1')));
    await expect(knock('192.0.2.1')).rejects.toMatchObject({
      status: 429,
      code: 'rate_limited',
      limit: 120,
    });
    await expect(knock('192.0.2.2')).rejects.toMatchObject({ status });
  },
);
