import type { Dialect, RawBuilder } from 'kysely';

import type { ChangeFeed } from './change-feed';
import type { UntypedDb } from './migration';
import type { Db } from './tables';

/** Runs the work all or nothing, and settles once it is durable. */
export type Transact = <Result>(work: (transaction: Db) => Promise<Result>) => Promise<Result>;

/** What migrating needs of an engine. */
export interface Upgrades {
  inDialect: (statement: string) => string;
  dropTable: (table: string) => string;
  /** The statements that put back what goes when the table is dropped. */
  attachmentsOf: (db: UntypedDb, table: string) => Promise<string[]>;
  /** Throws if a row refers to one that is not there. */
  checkReferences: (db: UntypedDb) => Promise<void>;
  /** Tells the query planner about the tables as they now are. */
  declareStatistics: (db: UntypedDb) => Promise<void>;
  /** Runs around the migrations' transaction. An upgrade changes a database that holds data. */
  guard: (isUpgrade: boolean, migrate: () => Promise<void>) => Promise<void>;
}

/** Everything that differs between SQLite and PostgreSQL. */
export interface Engine {
  name: 'sqlite' | 'postgres';
  dialect: Dialect;
  upgrades: Upgrades;
  /** Picks out one row of any table. */
  rowId: RawBuilder<unknown>;
  transactions: (db: Db) => Transact;
  /** Starts passing other processes' changes to the feed, and returns how to stop. */
  follow: (feed: ChangeFeed) => Promise<() => Promise<void> | void>;
  /** Evaluated on a studio's row, tells other processes of a change once the transaction commits. */
  announcement: RawBuilder<unknown>;
}

/** Both engines hold lists and objects as JSON text. */
export function asJsonIfNested(value: unknown): unknown {
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}
