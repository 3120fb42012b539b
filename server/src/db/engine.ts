import type { Dialect } from 'kysely';

import type { ChangeFeed } from './change-feed';
import type { Db } from './tables';

/** Everything that differs between SQLite and PostgreSQL. */
export interface Engine {
  name: 'sqlite' | 'postgres';
  dialect: Dialect;
  /** Starts passing other processes' changes to the feed, and returns how to stop. */
  follow: (feed: ChangeFeed) => Promise<() => Promise<void> | void>;
  /** Tells other processes of a change once the transaction commits. */
  announce?: (transaction: Db, studioId: string) => Promise<void>;
}

/** Both engines hold lists and objects as JSON text. */
export function asJsonIfNested(value: unknown): unknown {
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}
