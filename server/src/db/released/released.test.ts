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
import { Kysely, sql, type TableMetadata, type UnknownRow } from 'kysely';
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

async function installReleased(version: string) {
  const DATABASE_URL = await newDatabaseUrl();
  const { folder, run, start } = install({ DATABASE_URL });
  if (DATABASE_URL === undefined) {
    writeFileSync(join(folder, 'released.db'), released(`${version}.db`));
    await run(['restore', 'released.db']);
  } else {
    await runOnPostgres(DATABASE_URL, released(`${version}.sql`).toString());
  }
  return { settings: { DATABASE_URL, DATA_DIR: folder }, run, start };
}

it.each([
  { version: '0.1.0', people: 40, marks: 145, total: '3867.00' },
  { version: '0.2.0', people: 39, marks: 141, total: '3887.00' },
])('opens the sample studio as $version wrote it, whole', async ({ version, ...sample }) => {
  const { settings, run, start } = await installReleased(version);
  const tables = await inspect(settings, (db) => db.introspection.getTables());
  const before = await inspect(settings, (db) => contents(db, tables));
  expect(before.clients).toHaveLength(sample.people);
  // It migrates the database, and does none of a server's housekeeping.
  expect(await run(['audit'])).toContain('Studios audited: 1. Mismatches: 0.');
  expect(await inspect(settings, (db) => contents(db, tables))).toEqual(before);

  const { url } = await start();
  const { token, studio } = await apiCaller(url)(accountApi.verify, { body: SAMPLE_OWNER });
  const api = apiCaller(url, token);
  expect(studio).toMatchObject({ name: 'Willow Pilates', credit_balance: 85 });
  const clients = (await api(clientApi.list, { query: {} })).items;
  expect(clients).toHaveLength(sample.people);
  const stored = await inspect(settings, (db) =>
    db.selectFrom('clients').select('search_text').orderBy('sort_name').orderBy('id').execute(),
  );
  expect(stored).toEqual(clients.map((client) => ({ search_text: searchText(client) })));
  expect((await api(attendanceApi.list, { query: { limit: 500 } })).items).toHaveLength(
    sample.marks,
  );
  expect((await api(alertApi.list, { query: {} })).items).toHaveLength(9);
  const questions = (await api(formApi.list, { query: {} })).items.flatMap(({ fields }) => fields);
  expect(questions.filter(({ flag }) => flag)).toHaveLength(3);
  expect(await api(revenueApi.report, { query: {} })).toMatchObject({ total: sample.total });
});

/** What the sample lacks: paid drop-ins that lost their session, beside debts and a waived pack. */
const CHANGED_PLANS = [
  `update bookings set status = 'cancelled', lost_session = true, cancelled_at = created_at
    where type = 'drop_in' and id in (select ref_id from purchases where paid_at is not null)`,
  `insert into packs select studio_id, 'pack' || id, client_id, 'Pack', 5, 5, null, 2000, created_at
    from bookings where lost_session`,
  `insert into purchases select studio_id, 'debt' || id, client_id, 'pack', id, null,
    case when id = (select max(id) from packs where name = 'Pack') then 1900 else 300 end, null, null, created_at
    from packs where name = 'Pack'`,
  `update terms set status = 'closed' where status = 'active'`,
  `update studios set currency = 'HUF'`,
];

it('keeps each month, and each debt net of what was to be refunded, as accounts', async () => {
  const { settings, run } = await installReleased('0.1.0');
  const rowsOf = async (query: string): Promise<unknown[]> =>
    (await inspect(settings, (db) => sql.raw(query).execute(db))).rows;
  const figures = async (held: string): Promise<unknown[][]> => [
    await rowsOf(`select substr(paid_at, 1, 7) as paid_in, sum(amount) as total from purchases
      where paid_at is not null group by 1 order by 1`),
    await rowsOf(`select client_id,
      sum(case when paid_at is null then amount when ${held} then -amount else 0 end) as net
      from purchases group by 1 order by 1`),
  ];
  for (const change of CHANGED_PLANS) await rowsOf(change);
  const before = await figures('ref_id in (select id from bookings where lost_session)');

  expect(await run(['audit'])).toContain('Mismatches: 0.');
  expect(await figures(`state = 'on_account'`)).toEqual(before);
  expect(await rowsOf(`select id from purchases where state = 'on_account'`)).not.toEqual([]);
  expect(
    await rowsOf('select price, waived from item_totals order by waived desc limit 1'),
  ).toEqual([{ price: 2000, waived: 1700 }]);
  const written = new Intl.NumberFormat('en', { style: 'currency', currency: 'HUF' });
  expect(await rowsOf('select currency_digits from studios')).toEqual([
    { currency_digits: written.resolvedOptions().maximumFractionDigits },
  ]);
});
