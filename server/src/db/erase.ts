import { type RawBuilder, sql } from 'kysely';
import { difference } from 'lodash-es';

import type { Db, Tables } from './tables';

const ROWS_PER_STEP = 200;

/** What lets anyone in, or sends anything out. */
const FIRST: (keyof Tables)[] = ['sign_in_tokens', 'mcp_tokens', 'message_deliveries'];
/** These go once the rows that hang on them have, or one step would cascade to thousands. */
const LAST: (keyof Tables)[] = ['bookings', 'sessions', 'classes', 'terms', 'clients'];
/** A slug outlives its studio. */
const KEPT: (keyof Tables)[] = ['public_slugs'];

async function tablesInOrder(db: Db): Promise<string[]> {
  const ofStudios = (await db.introspection.getTables())
    .filter(({ columns }) => columns.some(({ name }) => name === 'studio_id'))
    .map(({ name }) => name);
  return [...FIRST, ...difference(ofStudios, FIRST, LAST, KEPT), ...LAST];
}

/** Deletes a studio in steps that are short enough for nobody else to notice. Safe to repeat. */
export async function eraseStudio(db: Db, rowId: RawBuilder<unknown>, id: string): Promise<void> {
  for (const name of await tablesInOrder(db)) {
    const table = sql.table(name);
    const step = sql`
      delete from ${table} where ${rowId} in (
        select ${rowId} from ${table} where studio_id = ${id} limit ${sql.lit(ROWS_PER_STEP)})`;
    while ((await step.execute(db)).numAffectedRows);
  }
  await db.deleteFrom('studios').where('id', '=', id).execute();
}
