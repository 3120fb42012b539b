import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import {
  accountApi,
  alertApi,
  attendanceApi,
  clientApi,
  formApi,
  revenueApi,
  searchText,
} from '@studio/core';
import { Kysely, type TableMetadata, type UnknownRow } from 'kysely';
import { expect, it } from 'vitest';

import { logToConsole } from '../../log';
import { readSettings } from '../../settings';
import { SAMPLE_OWNER } from '../../stand-in/sample-studio';
import { apiCaller, install, newDatabaseUrl, runOnPostgres } from '../../testing';
import { engineFrom } from '../store';

type AnyDb = Kysely<Record<string, UnknownRow>>;

/** What the upgrade adds to a health question, inside a form's stored JSON. */
const ADDED_FLAG = String.raw`,\"flag\":true`;

/** Each release spells search text its own way, and a pack's price is now on its client's account. */
const REWRITTEN = new Set(['search_text', 'price']);

function released(name: string): Buffer {
  return gunzipSync(readFileSync(new URL(`${name}.gz`, import.meta.url)));
}

/** Opens the database as it is, without migrating it. */
function inspect<Result>(
  settings: NodeJS.ProcessEnv,
  read: (db: AnyDb) => Promise<Result>,
): Promise<Result> {
  const db: AnyDb = new Kysely(engineFrom(readSettings(settings), logToConsole));
  return read(db).finally(() => db.destroy());
}

async function contents(db: AnyDb, tables: TableMetadata[]): Promise<Record<string, string[]>> {
  const found: Record<string, string[]> = {};
  for (const table of tables) {
    const columns = table.columns.map(({ name }) => name).filter((name) => !REWRITTEN.has(name));
    const rows = await db.selectFrom(table.name).select(columns).execute();
    found[table.name] = rows.map((row) => JSON.stringify(row).replaceAll(ADDED_FLAG, '')).sort();
  }
  return found;
}

it('opens the sample studio as release 0.1.0 wrote it, whole', async () => {
  const DATABASE_URL = await newDatabaseUrl();
  const { folder, run, start } = install({ DATABASE_URL });
  if (DATABASE_URL === undefined) {
    writeFileSync(join(folder, 'released.db'), released('0.1.0.db'));
    await run(['restore', 'released.db']);
  } else {
    await runOnPostgres(DATABASE_URL, released('0.1.0.sql').toString());
  }

  const settings = { DATABASE_URL, DATA_DIR: folder };
  const tables = await inspect(settings, (db) => db.introspection.getTables());
  const before = await inspect(settings, (db) => contents(db, tables));
  expect(before.clients).toHaveLength(40);
  // It migrates the database, and does none of a server's housekeeping.
  expect(await run(['audit'])).toContain('Studios audited: 1. Mismatches: 0.');
  expect(await inspect(settings, (db) => contents(db, tables))).toEqual(before);

  const { url } = await start();
  const { token, studio } = await apiCaller(url)(accountApi.verify, { body: SAMPLE_OWNER });
  const api = apiCaller(url, token);
  expect(studio).toMatchObject({ name: 'Willow Pilates', credit_balance: 85 });
  const clients = (await api(clientApi.list, { query: {} })).items;
  expect(clients).toHaveLength(40);
  const stored = await inspect(settings, (db) =>
    db.selectFrom('clients').select('search_text').orderBy('sort_name').orderBy('id').execute(),
  );
  expect(stored).toEqual(clients.map((client) => ({ search_text: searchText(client) })));
  expect((await api(attendanceApi.list, { query: { limit: 500 } })).items).toHaveLength(145);
  expect((await api(alertApi.list, { query: {} })).items).toHaveLength(9);
  const questions = (await api(formApi.list, { query: {} })).items.flatMap(({ fields }) => fields);
  expect(questions.filter(({ flag }) => flag)).toHaveLength(3);
  expect(await api(revenueApi.report, { query: {} })).toMatchObject({ total: '3867.00' });
});
