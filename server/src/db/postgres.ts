import { randomUUID } from 'node:crypto';

import {
  CompiledQuery,
  PostgresDialect,
  PostgresQueryCompiler,
  type PrimitiveValueListNode,
  sql,
} from 'kysely';
import pg from 'pg';

import type { Log } from '../log';
import { asJsonIfNested, type Engine } from './engine';
import { listen } from './postgres-listener';
import { withTimeouts } from './postgres-timeouts';
import { postgresUpgrades } from './postgres-upgrades';

const CHANNEL = 'studio_changed';
const CONNECT_TIMEOUT_MS = 5000;

class Compiler extends PostgresQueryCompiler {
  protected override addParameter(value: unknown): void {
    super.addParameter(asJsonIfNested(value));
  }

  /** `in ()` is a syntax error here; `in (null)` matches nothing, as SQLite does. */
  protected override visitPrimitiveValueList(node: PrimitiveValueListNode): void {
    super.visitPrimitiveValueList(node.values.length > 0 ? node : { ...node, values: [null] });
  }
}

class Dialect extends PostgresDialect {
  override createQueryCompiler(): Compiler {
    return new Compiler();
  }
}

export function postgresEngine(connectionString: string, log: Log): Engine {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const config = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, keepAlive: true };
  const pool = new pg.Pool({ ...config, types });
  const lost = (error: Error): void => {
    log('database connection lost', error);
  };
  // Without both listeners, a database restart would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', lost));

  let serving = false;
  const processId = randomUUID();
  return {
    name: 'postgres',
    upgrades: {
      ...postgresUpgrades,
      // Until then a query may take any time, and a failure must show its own cause.
      async guard(_isUpgrade, migrate) {
        await migrate();
        serving = true;
      },
    },
    dialect: new Dialect({
      pool: withTimeouts(pool, () => serving, log),
      // Compiling a query takes far longer than running any of ours.
      onCreateConnection: async (connection) => {
        await connection.executeQuery(CompiledQuery.raw('set jit = off'));
      },
    }),
    rowId: sql`ctid`,
    transactions: (db) => (work) => db.transaction().execute(work),
    announcement: sql`pg_notify(${CHANNEL}, ${processId} || ' ' || studios.id)`,
    follow: (feed) =>
      listen(config, CHANNEL, {
        onLive: (live) => {
          feed.setLive(live);
        },
        onMessage: (payload) => {
          const [sender, studioId] = payload.split(' ');
          if (sender !== processId && studioId) feed.emit('changed', studioId);
        },
      }),
  };
}
