import type { Compilable, CompiledQuery, DialectAdapter } from 'kysely';

import { inlineConstants } from './inline-constants';
import { keepPrepared } from './postgres-statements';
import { studioFilter } from './studio-filter';
import type { Db } from './tables';

export type Plain<Values> = Record<keyof Values, string | boolean | null>;

/** The parts of a `Scope` that say where to run and for whom. */
interface InStudio {
  shared: Db;
  studio: { id: string };
}

/** SQLite takes no booleans, and both engines take these for them. */
function asParameter(value: unknown): unknown {
  return typeof value === 'boolean' ? Number(value) : value;
}

/**
 * For the busiest paths: a query that is built and planned once, as each costs more than a run.
 * `build` is given a placeholder for each value, so it can pass values on but not read them.
 */
export function compiledQuery<Values extends Plain<Values>, Row>(
  build: (shared: Db, values: Values) => Compilable<Row>,
): (shared: Db, values: Values) => Promise<Row[]> {
  const built = new WeakMap<DialectAdapter, CompiledQuery<Row>>();
  return async (shared, values) => {
    const byPlaceholder = new Map<unknown, unknown>(
      Object.entries(values).map(([name, value]) => [`:${name}`, value]),
    );
    const { adapter } = shared.getExecutor();
    let query = built.get(adapter);
    if (!query) {
      const placeholders = Object.fromEntries(
        Object.keys(values).map((name) => [name, `:${name}`]),
      );
      const builder = shared.withPlugin(inlineConstants(Object.values(placeholders)));
      built.set(adapter, (query = build(builder, placeholders as Values).compile()));
      keepPrepared(query.sql);
    }
    const parameters = query.parameters.map((fixed) =>
      byPlaceholder.has(fixed) ? asParameter(byPlaceholder.get(fixed)) : fixed,
    );
    const { rows } = await shared.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}

/** A compiled query that, like `scope.db`, sees and writes only the scope's studio. */
export function studioQuery<Values extends Plain<Values>, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (scope: InStudio, values: Values) => Promise<Row[]> {
  const run = compiledQuery<Values & { studioId: string }, Row>((shared, { studioId, ...values }) =>
    build(shared.withPlugin(studioFilter(studioId)), values as unknown as Values),
  );
  return ({ shared, studio }, values) => run(shared, { ...values, studioId: studio.id });
}
