import { Migrator, sql } from 'kysely';
import { intersection, mapValues } from 'lodash-es';

import type { Engine } from './engine';
import type { MigrationTools, UntypedDb } from './migration';
import { migrations } from './migrations';

async function columnsOf(db: UntypedDb, table: string): Promise<string[]> {
  const found = (await db.introspection.getTables()).find(({ name }) => name === table);
  return found?.columns.map(({ name }) => name) ?? [];
}

function toolsFor(db: UntypedDb, { name: engine, upgrades }: Engine): MigrationTools {
  async function run(script: string): Promise<void> {
    for (const statement of script.split(';').filter((text) => text.trim() !== '')) {
      await sql.raw(upgrades.inDialect(statement)).execute(db);
    }
  }

  async function rebuild(table: string, definition: string): Promise<void> {
    const draft = `${table}_rebuilt`;
    const attachments = await upgrades.attachmentsOf(db, table);
    await run(`create table ${draft} (${definition})`);
    const kept = intersection(await columnsOf(db, table), await columnsOf(db, draft));
    const columns = kept.map((column) => `"${column}"`).join();
    await run(`
      insert into ${draft} (${columns}) select ${columns} from ${table};
      ${upgrades.dropTable(table)};
      alter table ${draft} rename to ${table}`);
    for (const statement of attachments) await sql.raw(statement).execute(db);
  }

  return { db, engine, run, rebuild };
}

/** Runs the steps that the database has not had, all or none. */
export async function migrate(db: UntypedDb, engine: Engine, steps = migrations): Promise<void> {
  const last = Object.keys(steps).at(-1);
  const runnable = mapValues(steps, (step, name) => ({
    async up(transaction: UntypedDb): Promise<void> {
      const tools = toolsFor(transaction, engine);
      await (typeof step === 'string' ? tools.run(step) : step(tools));
      await engine.upgrades.checkReferences(transaction);
      if (name === last) await engine.upgrades.declareStatistics(transaction);
    },
  }));
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(runnable) },
  });
  const applied = (await migrator.getMigrations()).map(({ executedAt }) => Boolean(executedAt));
  const isUpgrade = applied.includes(true) && applied.includes(false);

  await engine.upgrades.guard(isUpgrade, async () => {
    const { error } = await migrator.migrateToLatest();
    if (error === undefined) return;
    if (error instanceof Error && error.message.startsWith('corrupted migrations')) {
      throw new Error(
        'This database was written by a newer release. Upgrade the server to open it.',
      );
    }
    const reason = error instanceof Error ? error.message : 'unknown';
    throw new Error(`The database could not be upgraded, and is as it was: ${reason}`, {
      cause: error,
    });
  });
}
