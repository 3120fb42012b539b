import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteDialect, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';

import type { ChangeFeed } from './change-feed';
import { asJsonIfNested, type Engine } from './engine';
import { groupCommits } from './group-commit';

const WATCH_EVERY_MS = 500;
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

/** SQLite says only that another process has written, not for which studio. */
function watchOtherProcesses(connection: Database.Database, feed: ChangeFeed): () => void {
  const version = connection.prepare('pragma data_version').pluck();
  let seen = version.get();
  const timer = setInterval(() => {
    const latest = version.get();
    if (latest !== seen) feed.emit('gap');
    seen = latest;
  }, WATCH_EVERY_MS).unref();
  return () => {
    clearInterval(timer);
  };
}

export function sqliteEngine(file: string): Engine {
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Otherwise a deleted client's details would stay readable in the file.
  connection.pragma('secure_delete = ON');
  const statements = new LRUCache<string, Database.Statement>({
    maxSize: CACHED_SQL_CHARACTERS,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: (sql) => connection.prepare(sql),
  });
  const database = {
    prepare: (sql: string): Database.Statement => statements.memo(sql),
    close: (): void => void connection.close(),
  };
  return {
    name: 'sqlite',
    dialect: new Dialect({ database }),
    transactions: groupCommits,
    follow: (feed) => Promise.resolve(watchOtherProcesses(connection, feed)),
  };
}
