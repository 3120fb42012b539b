import Database from 'better-sqlite3';
import {
  type DatabaseConnection,
  sql,
  SqliteAdapter,
  SqliteDialect,
  type SqliteDialectConfig,
  SqliteDriver,
  SqliteQueryCompiler,
  type SqliteStatement,
  type UnknownRow,
} from 'kysely';
import { LRUCache } from 'lru-cache';

import { othersFirst } from '../steps';
import type { ChangeFeed } from './change-feed';
import { asJsonIfNested, type Engine } from './engine';
import { groupCommits } from './group-commit';
import { sqliteUpgrades } from './sqlite-upgrades';

const WATCH_EVERY_MS = 500;
const LONGEST_TURN_MS = 10;
const CHECKPOINT_AFTER_MS = 100;
/** About 40 MB. Past it, a commit does the checkpoint itself. */
const MOST_LOG_PAGES = 10_000;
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

type Config = SqliteDialectConfig & { inTransaction: () => boolean; onRelease: () => void };

class Driver extends SqliteDriver {
  private turnBegan: number | null = null;

  constructor(private readonly config: Config) {
    super(config);
  }

  /** Queries here never wait, so a long run of them would keep every other request unread. */
  override async acquireConnection(): Promise<DatabaseConnection> {
    if (performance.now() - (this.turnBegan ?? Infinity) > LONGEST_TURN_MS) {
      await othersFirst();
    }
    if (this.turnBegan === null) {
      this.turnBegan = performance.now();
      setImmediate(() => (this.turnBegan = null));
    }
    return super.acquireConnection();
  }

  override releaseConnection(): Promise<void> {
    this.config.onRelease();
    return super.releaseConnection();
  }

  /** A full disk ends the transaction itself, and a failed rollback would hide that cause. */
  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.config.inTransaction()) await super.rollbackTransaction(connection);
  }
}

class Dialect extends SqliteDialect {
  constructor(private readonly config: Config) {
    super(config);
  }

  override createDriver(): Driver {
    return new Driver(this.config);
  }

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

/** Returns how to have the log copied into the file soon. That is half the cost of a large commit. */
function checkpointsOf(connection: Database.Database): () => void {
  connection.pragma(`wal_autocheckpoint = ${MOST_LOG_PAGES}`);
  let planned: NodeJS.Timeout | undefined;
  function plan(): void {
    planned ??= setTimeout(checkpoint, CHECKPOINT_AFTER_MS, performance.now()).unref();
  }
  function checkpoint(plannedAt: number): void {
    planned = undefined;
    try {
      // If it comes late, something long has just run, and those who waited go first.
      if (performance.now() - plannedAt > CHECKPOINT_AFTER_MS * 1.5) plan();
      else connection.pragma('wal_checkpoint(PASSIVE)');
    } catch {
      // It is busy, closed or out of room. The log holds everything until the next try.
    }
  }
  return plan;
}

/** Building rows here takes about half the time that the native driver needs for them. */
function prepare(connection: Database.Database, text: string): SqliteStatement {
  const statement = connection.prepare<[readonly unknown[]], unknown[]>(text);
  const names = statement.reader
    ? statement
        .raw()
        .columns()
        .map(({ name }) => name)
    : [];
  // A wide row that grew a key at a time would be a hash table, slow to read and to copy.
  const blank = { ...Object.fromEntries(names.map((name) => [name, null])) };
  const toRow = (values: unknown[]): UnknownRow => {
    const row: UnknownRow = { ...blank };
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
  // Each write runs under a savepoint, whose copies of the pages it changes would go to a file.
  connection.pragma('temp_store = MEMORY');
  // Otherwise a deleted client's details would stay readable in the file.
  connection.pragma('secure_delete = ON');
  const statements = new LRUCache<string, SqliteStatement>({
    maxSize: CACHED_SQL_CHARACTERS,
    sizeCalculation: (_, text) => text.length,
    memoMethod: (text) => prepare(connection, text),
  });
  const database = {
    prepare: (text: string): SqliteStatement => statements.memo(text),
    close: (): void => void connection.close(),
  };
  return {
    name: 'sqlite',
    upgrades: sqliteUpgrades(connection),
    dialect: new Dialect({
      database,
      inTransaction: () => connection.inTransaction,
      onRelease: checkpointsOf(connection),
    }),
    rowId: sql`rowid`,
    transactions: groupCommits,
    // Other processes notice the commit by themselves.
    announcement: sql`null`,
    follow: (feed) => Promise.resolve(watchOtherProcesses(connection, feed)),
  };
}
