import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { accountApi, attendanceApi, clientApi, revenueApi } from '@studio/core';
import Database from 'better-sqlite3';
import { expect, it, onTestFinished } from 'vitest';

import { SAMPLE_OWNER } from '../../stand-in/sample-studio';
import { apiCaller, install } from '../../testing';
import { sqliteEngine } from '../sqlite';
import { openStore } from '../store';

function rowsByTable(file: string): Record<string, unknown[]> {
  const db = new Database(file);
  onTestFinished(() => void db.close());
  const tables = db
    .prepare<[], string>(
      "select name from sqlite_schema where type = 'table' and name not like 'kysely%'",
    )
    .pluck()
    .all();
  return Object.fromEntries(
    tables.map((name) => [name, db.prepare(`select * from ${name} order by rowid`).all()]),
  );
}

it('opens the sample studio as release 0.1.0 wrote it, whole', async () => {
  const { folder, run, start } = install();
  const backup = join(folder, 'released.db');
  writeFileSync(backup, gunzipSync(readFileSync(new URL('0.1.0.db.gz', import.meta.url))));
  await run(['restore', backup]);

  const file = join(folder, 'studio.db');
  await (await openStore(sqliteEngine(file), () => new Date().toISOString())).close();
  expect(rowsByTable(file)).toMatchObject(rowsByTable(backup));

  const { url } = await start();
  const { token, studio } = await apiCaller(url)(accountApi.verify, { body: SAMPLE_OWNER });
  const api = apiCaller(url, token);
  expect(studio).toMatchObject({ name: 'Willow Pilates', credit_balance: 85 });
  expect((await api(clientApi.list, { query: {} })).items).toHaveLength(40);
  expect((await api(attendanceApi.list, { query: { limit: 500 } })).items).toHaveLength(145);
  expect(await api(revenueApi.report, { query: {} })).toMatchObject({ total: '3867.00' });
  await run(['audit']);
});
