import type { Footprint } from './footprint';
import type { Db } from './tables';
import type { StudioRow } from './tables/accounts';

/** Each studio's writes go round this many slots, so the table needs no clearing out. */
const SLOTS = 200;
/** Past this many, a list of ids saves a phone nothing. */
export const MOST_IDS = 50;

/** The last statement of a write. */
export async function recordWrite(
  transaction: Db,
  { id, revision }: StudioRow,
  { tables, clients, sessions, people }: Footprint,
): Promise<void> {
  const isWide = sessions.length + people.length > MOST_IDS;
  const footprint: Footprint = {
    tables,
    clients: clients && clients.length <= MOST_IDS ? clients : null,
    sessions: isWide ? [] : sessions,
    people: isWide ? [] : people,
  };
  const write = { revision, footprint: JSON.stringify(footprint) };
  await transaction
    .insertInto('recent_writes')
    .values({ studio_id: id, slot: revision % SLOTS, ...write })
    .onConflict((clash) => clash.columns(['studio_id', 'slot']).doUpdateSet(write))
    .execute();
}

/** Every write after `since`, up to the studio's revision, or undefined if any is not on record. */
export async function writesSince(
  db: Db,
  { revision }: StudioRow,
  since: number,
): Promise<Footprint[] | undefined> {
  if (since === revision) return [];
  const writes = await db
    .selectFrom('recent_writes')
    .select('footprint')
    .where('revision', '>', since)
    .where('revision', '<=', revision)
    .execute();
  if (writes.length !== revision - since) return undefined;
  return writes.map(({ footprint }) => JSON.parse(footprint) as Footprint);
}
