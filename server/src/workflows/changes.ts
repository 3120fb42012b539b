import type { Changes } from '@studio/core';
import { uniq } from 'lodash-es';

import type { Footprint } from '../db/footprint';
import { MOST_IDS, writesSince } from '../db/recent-writes';
import type { Scope } from '../db/store';
import { clientsWithIds } from '../features/clients/clients';

function aboutWhom(writes: readonly Footprint[]): Changes['about'] {
  if (writes.some(({ sessions, people }) => sessions.length + people.length === 0)) return null;
  const session_ids = uniq(writes.flatMap(({ sessions }) => sessions));
  const client_ids = uniq(writes.flatMap(({ people }) => people));
  return session_ids.length + client_ids.length > MOST_IDS ? null : { session_ids, client_ids };
}

async function changedClients(
  scope: Scope,
  writes: readonly Footprint[],
): Promise<Changes['clients']> {
  const ids = uniq(writes.flatMap(({ clients }) => clients ?? []));
  if (ids.length > MOST_IDS || writes.some(({ clients }) => clients === null)) return null;
  return clientsWithIds(scope, ids);
}

/** What the writes after a revision add up to. */
export async function changesSince(scope: Scope, since: number | undefined): Promise<Changes> {
  const { revision } = scope.studio;
  const all = since === undefined ? undefined : await writesSince(scope.db, scope.studio, since);
  if (all === undefined || all.some(({ tables }) => tables === null)) {
    return { revision, everything: true, tables: [], about: null, clients: null };
  }
  const writes = all.filter(({ tables }) => tables?.length);
  return {
    revision,
    everything: false,
    tables: uniq(writes.flatMap(({ tables }) => tables ?? [])),
    about: aboutWhom(writes),
    clients: await changedClients(scope, writes),
  };
}
