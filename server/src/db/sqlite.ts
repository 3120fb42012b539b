import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';

import { asJsonIfNested, type Engine } from './engine';

const CACHED_SQL_CHARACTERS = 250_000;

class Compiler extends SqliteQueryCompiler {
  protected override addParameter(value: unknown): void {
    super.addParameter(typeof value === 'boolean' ? Number(value) : asJsonIfNested(value));
  }
}

/** SQLite can roll back schema changes, so an interrupted migration leaves nothing behind. */
class Adapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class Dialect extends SqliteDialect {
  override createQueryCompiler(): Compiler {
    return new Compiler();
  }

  override createAdapter(): Adapter {
    return new Adapter();
  }
}

export function sqliteEngine(file: string): Engine {
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  const statements = new LRUCache<string, Database.Statement>({
    maxSize: CACHED_SQL_CHARACTERS,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: (sql) => connection.prepare(sql),
  });
  const database = {
    prepare: (sql: string): Database.Statement => statements.memo(sql),
    close: (): void => void connection.close(),
  };
  return { name: 'sqlite', dialect: new Dialect({ database }) };
}
