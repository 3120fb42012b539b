import { sql } from 'kysely';

import type { UntypedDb } from './migration';

const ROWS_IN_A_TABLE = 1_000_000;
const ROWS_IN_A_STUDIO = 10_000;
const ROWS_IN_A_STATE = 1000;
const ROWS_FOR_A_KEY = 10;
/** These have a handful of values, so each picks out much of a studio. */
const STATES = new Set(['state', 'status', 'cause']);

interface Index {
  table: string;
  name: string;
  is_unique: number;
  /** Joined by commas. */
  columns: string;
}

/** The rows in the table, and then those left as each column is fixed in turn. */
function statisticsOf({ columns, is_unique }: Index): string {
  const keys = columns.split(',').slice(1);
  const left = keys.map((key, at) => {
    if (is_unique && at === keys.length - 1) return 1;
    return at === 0 && STATES.has(key) ? ROWS_IN_A_STATE : ROWS_FOR_A_KEY - at;
  });
  return [ROWS_IN_A_TABLE, ROWS_IN_A_STUDIO, ...left].join(' ');
}

/**
 * Left to guess, SQLite takes a studio's share of a table for ten rows, and will read it all to
 * find one client's. Fixed figures give the same plans on a new server as on a full one.
 */
export async function declareStatistics(db: UntypedDb): Promise<void> {
  const { rows } = await sql<Index>`
    select tables.name as "table", list.name, list."unique" as is_unique,
      (select group_concat(coalesce(name, '') order by seqno) from pragma_index_info(list.name))
        as columns
    from sqlite_schema as tables, pragma_index_list(tables.name) as list
    where tables.type = 'table' and columns like 'studio_id,%'`.execute(db);
  // This makes the table of statistics, and afterwards reloads it. It gathers nothing.
  const load = sql`analyze sqlite_schema`;
  await load.execute(db);
  await db.deleteFrom('sqlite_stat1').execute();
  for (const index of rows) {
    const row = { tbl: index.table, idx: index.name, stat: statisticsOf(index) };
    await db.insertInto('sqlite_stat1').values(row).execute();
  }
  await load.execute(db);
}
