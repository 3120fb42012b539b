import Database from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteDialect,
  SqliteQueryCompiler,
  type SqliteStatement,
  type UnknownRow,
} from 'kysely';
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

/** Building rows here takes about half the time that the native driver needs for them. */
function prepare(connection: Database.Database, sql: string): SqliteStatement {
  const statement = connection.prepare<[readonly unknown[]], unknown[]>(sql);
  const names = statement.reader
    ? statement
        .raw()
        .columns()
        .map(({ name }) => name)
    : [];
  const toRow = (values: unknown[]): UnknownRow => {
    const row: UnknownRow = {};
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  };
  const all = (parameters: readonly unknown[]): UnknownRow[] =>
    statement.all(parameters).map(toRow);
  return {
    reader: statement.reader,
    all,
    iterate: (parameters) => all(parameters).values(),
    run: (parameters) => statement.run(parameters),
  };
}

export function sqliteEngine(file: string): Engine {
  const connection = new Database(file);
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('foreign_keys = ON');
  // Otherwise a deleted client's details would stay readable in the file.
  connection.pragma('secure_delete = ON');
  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: CACHED_SQL_CHARACTERS,
    sizeCalculation: (_, sql) => sql.length,
    memoMethod: (sql) => prepare(connection, sql),
  });
  const database = {
    prepare: (sql: string): SqliteStatement => statements.memo(sql),
    close: (): void => void connection.close(),
  };
  return {
    name: 'sqlite',
    dialect: new Dialect({ database }),
    transactions: groupCommits,
    follow: (feed) => Promise.resolve(watchOtherProcesses(connection, feed)),
  };
}
