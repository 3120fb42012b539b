import type { Compilable, CompiledQuery } from 'kysely';

import type { Db } from '../../db/tables';

/**
 * A query that is built once for each connection, since building one costs about as much as running
 * it. `build` is given a placeholder for each value, so it can pass values on but not read them.
 */
export function compiledQuery<Values extends Record<keyof Values, string>, Row>(
  build: (shared: Db, values: Values) => Compilable<Row>,
): (shared: Db, values: Values) => Promise<Row[]> {
  const built = new WeakMap<Db, CompiledQuery<Row>>();
  return async (shared, values) => {
    const byPlaceholder = new Map<unknown, string>(
      Object.entries<string>(values).map(([name, value]) => [`:${name}`, value]),
    );
    let query = built.get(shared);
    if (!query) {
      const placeholders = Object.fromEntries(
        Object.keys(values).map((name) => [name, `:${name}`]),
      );
      built.set(shared, (query = build(shared, placeholders as Values).compile()));
    }
    const parameters = query.parameters.map((fixed) => byPlaceholder.get(fixed) ?? fixed);
    const { rows } = await shared.executeQuery<Row>({ ...query, parameters });
    return rows;
  };
}
