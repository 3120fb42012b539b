import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Kysely } from 'kysely';
import { expect, it, onTestFinished, vi } from 'vitest';

import { logToConsole } from '../log';
import { readSettings } from '../settings';
import { newDatabaseUrl, onPostgres } from '../testing';
import { migrate } from './migrate';
import type { Migration, UntypedDb } from './migration';
import { sqliteEngine } from './sqlite';
import { engineFrom } from './store';

const FIRST = `
create table classes (id text primary key, name text not null, old text);
create unique index classes_by_name on classes (name);
create table marks (id text primary key, class_id text not null references classes on delete cascade);
insert into classes values ('a', 'Pilates', 'x'), ('b', 'Yoga', 'y');
insert into marks values ('1', 'a'), ('2', 'a'), ('3', 'b')`;

const REBUILD: Migration = ({ rebuild }) =>
  rebuild('classes', `id text primary key, name text, level integer not null default 1`);

async function firstRelease() {
  const folder = mkdtempSync(join(tmpdir(), 'migrate-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const settings = readSettings({ DATA_DIR: folder, DATABASE_URL: await newDatabaseUrl() });
  async function open<Result>(
    later: Record<string, Migration>,
    use: (db: UntypedDb) => Promise<Result>,
  ) {
    const engine = engineFrom(settings, logToConsole);
    const db: UntypedDb = new Kysely(engine);
    try {
      await migrate(db, engine, { '1': FIRST, ...later });
      return await use(db);
    } finally {
      await db.destroy();
    }
  }
  return { folder, open, before: await open({}, contents) };
}

async function contents(db: UntypedDb) {
  const rowsOf = (table: string) => db.selectFrom(table).selectAll().orderBy('id').execute();
  return { classes: await rowsOf('classes'), marks: await rowsOf('marks') };
}

it('rebuilds a table with every row, index and reference to it, twice over', async () => {
  const { open, before } = await firstRelease();
  await open({ '2': REBUILD, '3': REBUILD }, async (db) => {
    expect(await contents(db)).toEqual({
      classes: [
        { id: 'a', name: 'Pilates', level: 1 },
        { id: 'b', name: 'Yoga', level: 1 },
      ],
      marks: before.marks,
    });
    const twin = db.insertInto('classes').values({ id: 'c', name: 'Yoga' });
    await expect(twin.execute()).rejects.toThrow(/unique/i);
    await db.deleteFrom('classes').where('id', '=', 'a').execute();
    expect((await contents(db)).marks).toEqual([{ id: '3', class_id: 'b' }]);
  });
});

it.each<[string, Migration]>([
  ['throws', () => Promise.reject(new Error('No room'))],
  ['is not SQL', 'drop everything'],
  ['leaves a row pointing nowhere', `update classes set id = 'z' where id = 'a'`],
])('leaves the database as it was when a later step %s', async (_, failing) => {
  const { folder, open, before } = await firstRelease();
  const files = () => readdirSync(folder).map((name) => [name, readFileSync(join(folder, name))]);
  const filesBefore = files();

  await expect(open({ '2': REBUILD, '3': failing }, contents)).rejects.toThrow('is as it was');

  expect(files()).toEqual(filesBefore);
  expect(await open({}, contents)).toEqual(before);
});

it.skipIf(onPostgres)('keeps one copy from before an upgrade, and says where', async () => {
  const { folder, open, before } = await firstRelease();
  const said = vi.spyOn(console, 'log').mockClear().mockReturnValue();
  onTestFinished(() => said.mockRestore());

  await open({ '2': REBUILD }, contents);
  await open({ '2': REBUILD }, contents);

  const copies = readdirSync(folder).filter((name) => name !== 'studio.db');
  expect(copies).toHaveLength(1);
  const copy = join(folder, String(copies[0]));
  expect(said.mock.calls).toEqual([[expect.stringContaining(copy)]]);
  const db: UntypedDb = new Kysely(sqliteEngine(copy));
  expect(await contents(db).finally(() => db.destroy())).toEqual(before);
});
