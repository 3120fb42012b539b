import { rmSync } from 'node:fs';
import { resolve } from 'node:path';

import type Database from 'better-sqlite3';
import { sql } from 'kysely';

import { backUp } from './backup';
import type { Upgrades } from './engine';
import { declareStatistics } from './sqlite-statistics';

function keepCopy(connection: Database.Database): string {
  const copy = resolve(`${connection.name}.before-upgrade-${Date.now()}`);
  backUp(connection.name, copy);
  return copy;
}

export function sqliteUpgrades(connection: Database.Database): Upgrades {
  return {
    inDialect: (statement) => statement,
    dropTable: (table) => `drop table ${table}`,
    declareStatistics,

    async attachmentsOf(db, table) {
      const { rows } = await sql<{ sql: string }>`
        select sql from sqlite_schema
        where tbl_name = ${table} and type = 'index' and sql is not null`.execute(db);
      return rows.map((index) => index.sql);
    },

    async checkReferences(db) {
      const { rows } = await sql<{ table: string; parent: string }>`
        select "table", parent from pragma_foreign_key_check limit 1`.execute(db);
      const [orphan] = rows;
      if (orphan)
        throw new Error(`a row of ${orphan.table} would lose its row in ${orphan.parent}.`);
    },

    async guard(isUpgrade, migrate) {
      const copy = isUpgrade && !connection.memory ? keepCopy(connection) : null;
      // Left on, dropping a table would delete every row that refers to it. It cannot be
      // changed inside a transaction.
      connection.pragma('foreign_keys = OFF');
      try {
        await migrate();
      } catch (error) {
        // Nothing changed, and a server that restarts in a loop must not fill the disk.
        if (copy) rmSync(copy);
        throw error;
      } finally {
        connection.pragma('foreign_keys = ON');
      }
      if (copy) console.log(`Upgraded the database. A copy from before is kept at ${copy}`);
    },
  };
}
