import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

import type { Log } from '../log';
import { Refusal } from '../refusal';

/** Inside the 15 seconds that the app waits. */
const QUERY_TIMEOUT_MS = 10_000;

const UNAVAILABLE = new Refusal(
  503,
  { code: 'unavailable', message: 'The database is not answering. Try again in a moment.' },
  { 'retry-after': '5' },
);

/** A pool that gives up on a database which is down or hangs, once `isServing`. */
export function withTimeouts(pool: pg.Pool, isServing: () => boolean, log: Log): PostgresPool {
  function giveUp(error: unknown): never {
    if (!isServing()) throw error;
    log('the database is not answering', error);
    throw UNAVAILABLE;
  }

  function timed(client: pg.PoolClient): PostgresPoolClient {
    async function query(text: string, values: unknown[]): Promise<pg.QueryResult> {
      // The driver's own timeout would lend the connection out again in mid-transaction.
      const hangUp = isServing()
        ? setTimeout(() => void client.end(), QUERY_TIMEOUT_MS)
        : undefined;
      try {
        return await client.query(text, values);
      } catch (error) {
        if (error instanceof pg.DatabaseError) throw error;
        return giveUp(error);
      } finally {
        clearTimeout(hangUp);
      }
    }
    // The other form of `query` takes a cursor, and the dialect is given none.
    return {
      query: query as unknown as PostgresPoolClient['query'],
      release: () => client.release(),
    };
  }

  // Kysely tells a new connection from one it has set up by the client's identity.
  const lent = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      const client = await pool.connect().catch(giveUp);
      const wrapped = lent.get(client) ?? timed(client);
      lent.set(client, wrapped);
      return wrapped;
    },
    end: () => pool.end(),
  };
}
