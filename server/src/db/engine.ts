import type { Dialect } from 'kysely';

import type { ChangeFeed } from './change-feed';
import type { Db } from './tables';

/** Runs the work all or nothing, and settles once it is durable. */
export type Transact = <Result>(work: (transaction: Db) => Promise<Result>) => Promise<Result>;

/** Everything that differs between SQLite and PostgreSQL. */
export interface Engine {
  name: 'sqlite' | 'postgres';
  dialect: Dialect;
  transactions: (db: Db) => Transact;
  /** Starts passing other processes' changes to the feed, and returns how to stop. */
  follow: (feed: ChangeFeed) => Promise<() => Promise<void> | void>;
  /** Tells other processes of a change once the transaction commits. */
  announce?: (transaction: Db, studioId: string) => Promise<void>;
}

/** Both engines hold lists and objects as JSON text. */
export function asJsonIfNested(value: unknown): unknown {
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}
