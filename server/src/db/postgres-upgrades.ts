import { sql } from 'kysely';

import type { Upgrades } from './engine';

export const postgresUpgrades: Omit<Upgrades, 'guard'> = {
  // Text sorts by code point on both engines, so pages and ranges agree.
  inDialect: (statement) => statement.replace(/(?<! as) text\b/g, ' text collate "C"'),
  // Here that drops the foreign keys which point at it, and no rows.
  dropTable: (table) => `drop table ${table} cascade`,

  async attachmentsOf(db, table) {
    const { rows } = await sql<{ statement: string }>`
      select pg_get_indexdef(indexrelid) as statement from pg_index
      where indrelid = ${table}::regclass and not exists (
        select from pg_constraint where conindid = indexrelid and conrelid = indrelid)
      union all
      select format('alter table %s add %s', conrelid::regclass, pg_get_constraintdef(oid))
      from pg_constraint
      where confrelid = ${table}::regclass and conrelid <> confrelid`.execute(db);
    return rows.map(({ statement }) => statement);
  },

  // PostgreSQL checks foreign keys throughout.
  checkReferences: () => Promise.resolve(),
  // It gathers its own.
  declareStatistics: () => Promise.resolve(),
};
