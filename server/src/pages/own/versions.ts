import { setTimeout as pause } from 'node:timers/promises';

import { type Instant, MINUTE_MS } from '@studio/core';

import type { StudioRow } from '../../db/tables/accounts';
import { sha256 } from '../../secrets';
import type { Services } from '../../services';
import type { Watched } from '../schedule/viewers';

/** Notice runs out and classes start by the clock alone, so an open page is redrawn this often. */
const SPAN_MS = 5 * MINUTE_MS;
/** A register is marked in a burst, which should cost each open page a few downloads at most. */
const GATHER_MS = 250;

/** Almost any write can change a client's page, so each one makes a new version of them all. */
export function versionOf(
  { id, revision }: Pick<StudioRow, 'id' | 'revision'>,
  now: Instant,
): Watched {
  const until = new Date((Math.floor(Date.parse(now) / SPAN_MS) + 1) * SPAN_MS).toISOString();
  return { until, version: sha256(`${id} ${revision} ${until}`).slice(0, 16) };
}

export async function currentVersion(
  { store, clock }: Services,
  studioId: string,
): Promise<Watched | null> {
  await pause(GATHER_MS);
  const studio = await store.shared
    .selectFrom('studios')
    .select(['id', 'revision'])
    .where('id', '=', studioId)
    .executeTakeFirst();
  return studio ? versionOf(studio, clock()) : null;
}
