import { type Migration, Migrator, sql } from 'kysely';

import type { Engine } from './engine';
import { migrations } from './migrations';
import type { Db } from './tables';

/** Text sorts by code point on both engines, so pages and ranges agree. */
function inDialect(statement: string, engine: Engine['name']): string {
  return engine === 'postgres' ? statement.replace(/ text\b/g, ' text collate "C"') : statement;
}

export async function migrate(db: Db, engine: Engine['name']): Promise<void> {
  const steps = Object.entries(migrations).map(([name, script]): [string, Migration] => [
    name,
    {
      async up(transaction) {
        for (const statement of script.split(';').filter((text) => text.trim() !== '')) {
          await sql.raw(inDialect(statement, engine)).execute(transaction);
        }
      },
    },
  ]);
  const provider = { getMigrations: () => Promise.resolve(Object.fromEntries(steps)) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!(error instanceof Error)) return;
  if (!error.message.startsWith('corrupted migrations')) throw error;
  throw new Error('This database was written by a newer release. Upgrade the server to open it.');
}
