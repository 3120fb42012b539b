import type { Insertable, Kysely, SelectQueryBuilder } from 'kysely';
import { chunk, isMatch, isUndefined, omitBy } from 'lodash-es';

import { conflict, notFound, Refusal } from '../refusal';
import type { Scope } from './store';
import type { Row, Tables } from './tables';

type EntityTable = {
  [Table in keyof Tables]: Tables[Table] extends { id: string } ? Table : never;
}[keyof Tables];

/** Kysely cannot type a query on a table chosen by the caller; this is the part they all share. */
type AnyTable = Kysely<Record<string, { id: string }>>;

const ROWS_PER_INSERT = 500;

export async function rowById<Table extends EntityTable>(
  scope: Scope,
  table: Table,
  id: string,
): Promise<Row<Table> | undefined> {
  const row = await (scope.db as unknown as AnyTable)
    .selectFrom(table as string)
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row as Row<Table> | undefined;
}

export async function requireRow<Table extends EntityTable>(
  scope: Scope,
  table: Table,
  id: string,
  noun: string,
): Promise<Row<Table>> {
  const row = await rowById(scope, table, id);
  if (row === undefined) throw notFound(noun);
  return row;
}

/** A create that brings its own id may be a repeat, which succeeds and writes nothing. */
export async function isRepeat<Table extends EntityTable>(
  scope: Scope,
  table: Table,
  id: string | null | undefined,
  identity: Partial<Row<Table>>,
): Promise<boolean> {
  const existing = id == null ? undefined : await rowById(scope, table, id);
  if (existing === undefined) return false;
  if (isMatch(existing, omitBy(identity, isUndefined))) return true;
  throw conflict('id_in_use', 'Something with this id is already saved, with other details.');
}

export async function insertRows<Table extends keyof Tables>(
  scope: Scope,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  for (const batch of chunk(rows, ROWS_PER_INSERT)) {
    await scope.db.insertInto(table).values(batch).execute();
  }
}

export async function hasRows<Db, From extends keyof Db>(
  query: SelectQueryBuilder<Db, From, object>,
): Promise<boolean> {
  return (
    (
      await query
        .select((eb) => eb.lit(1).as('one'))
        .limit(1)
        .execute()
    ).length > 0
  );
}

/** Refuses when adding to the query's rows would pass the limit. */
export async function requireRoom<Db, From extends keyof Db>(
  query: SelectQueryBuilder<Db, From, object>,
  { limit, of, adding = 1 }: { limit: number; of: string; adding?: number },
): Promise<void> {
  const { count } = await query
    .select((eb) => eb.fn.countAll().as('count'))
    .$castTo<{ count: number }>()
    .executeTakeFirstOrThrow();
  if (count + adding > limit) {
    throw new Refusal(409, {
      code: 'limit_reached',
      message: `The limit is ${limit} ${of}.`,
      limit,
    });
  }
}
