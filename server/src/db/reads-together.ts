import { type Compilable, type InferResult, PostgresAdapter, sql, type UnknownRow } from 'kysely';
import { jsonArrayFrom as postgresJson } from 'kysely/helpers/postgres';
import { jsonArrayFrom as sqliteJson } from 'kysely/helpers/sqlite';
import { mapValues } from 'lodash-es';

import { type Plain, studioQuery } from './compiled-query';
import { decoded } from './decode-rows';
import type { Scope } from './store';
import type { Db } from './tables';

type Selects = Record<string, Compilable & Parameters<typeof sqliteJson>[0]>;
type RowsOf<Reads extends Selects> = { [Name in keyof Reads]: InferResult<Reads[Name]> };

/**
 * Runs several of a studio's selects as one compiled statement, so they see the same moment and
 * cost one round trip. Each must name its columns.
 */
export function readsTogether<Values extends Plain<Values>, Reads extends Selects>(
  build: (db: Db, values: Values) => Reads,
): (scope: Scope, values: Values) => Promise<RowsOf<Reads>> {
  const run = studioQuery<Values, Record<string, string>>((db, values) => {
    const asJson = db.getExecutor().adapter instanceof PostgresAdapter ? postgresJson : sqliteJson;
    return db.selectNoFrom(
      Object.entries(build(db, values)).map(([name, select]) =>
        sql<string>`cast(${asJson(select)} as text)`.as(name),
      ),
    );
  });
  return async (scope, values) => {
    const [lists] = await run(scope, values);
    return mapValues(lists, (json) => decoded(JSON.parse(json) as UnknownRow[])) as RowsOf<Reads>;
  };
}
