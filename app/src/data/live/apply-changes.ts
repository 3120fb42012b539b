import { attendanceApi, type Changes, registerApi } from '@studio/core';
import type { Query } from '@tanstack/react-query';

import { mayReadFrom } from '../api/read-sources';
import { queryClient } from '../cache/query-client';
import { clientPatcher } from './client-changes';
import { outdateKeptRegisters } from './kept-registers';
import { outdate } from './refresh';

/** Outdates each read that was made from a table which has been written. */
export function applyChanges({ everything, tables, about, clients }: Changes): void {
  const patchClients = tables.includes('clients') && clients && clientPatcher(clients);
  const otherTables = tables.filter((table) => table !== 'clients');

  function isOutdated(query: Query): boolean {
    const [path] = query.queryKey;
    // Registers are fetched together and stored singly.
    const source = path === attendanceApi.register.path ? registerApi.list.path : path;
    const isPatched = patchClients && patchClients(query);
    return everything || mayReadFrom(source, isPatched ? otherTables : tables);
  }

  const reads = queryClient.getQueryCache().getAll();
  for (const query of reads) {
    if (query.queryKey[0] !== registerApi.list.path && isOutdated(query)) outdate(query);
  }

  const isPatchable = clients?.every(({ deleted_at }) => deleted_at === null) ?? false;
  const isBroad = tables.some((table) => ['terms', 'classes', 'forms'].includes(table));
  if (everything || mayReadFrom(registerApi.list.path, isPatchable ? otherTables : tables)) {
    outdateKeptRegisters(isBroad ? null : about);
  } else if (patchClients) {
    for (const query of reads.filter(isFetchingRegisters)) outdate(query, true);
  }
}

function isFetchingRegisters({ queryKey, state }: Query): boolean {
  return queryKey[0] === registerApi.list.path && state.fetchStatus === 'fetching';
}
