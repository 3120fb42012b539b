import type { PostgresPool, PostgresPoolClient } from 'kysely';
import type pg from 'pg';

const namesByText = new Map<string, string>();

/** Has each PostgreSQL connection keep this statement's plan. Only for a fixed set of texts. */
export function keepPrepared(text: string): void {
  if (!namesByText.has(text)) namesByText.set(text, `compiled_${namesByText.size}`);
}

function preparingClient(client: pg.PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
    client.query({ text, values, name: namesByText.get(text) });
  return {
    // Its other form takes a cursor, and the dialect is given none.
    query: query as unknown as PostgresPoolClient['query'],
    release: (destroy) => {
      client.release(destroy);
    },
  };
}

/** Kysely sends every statement unnamed, which PostgreSQL parses and plans each time. */
export function preparingPool(pool: pg.Pool): PostgresPool {
  // Kysely tells a new connection from one it has set up by the client's identity.
  const lent = new WeakMap<pg.PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      const client = await pool.connect();
      const preparing = lent.get(client) ?? preparingClient(client);
      lent.set(client, preparing);
      return preparing;
    },
    end: () => pool.end(),
  };
}
