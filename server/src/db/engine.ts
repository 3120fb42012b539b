import type { Dialect, RawBuilder } from 'kysely';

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
  /** Evaluated on a studio's row, tells other processes of a change once the transaction commits. */
  announcement: RawBuilder<unknown>;
}

/** Both engines hold lists and objects as JSON text. */
export function asJsonIfNested(value: unknown): unknown {
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}
