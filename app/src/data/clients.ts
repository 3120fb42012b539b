import { type Client, clientApi, filterBySearch } from '@studio/core';
import { useCallback } from 'react';

import { type Read, useEntity, useReadAll } from './cache/reads';

/** Every client, by name. The search runs on the phone, so it works with no connection. */
export function useClients(search = ''): Read<Client[]> {
  const select = useCallback((clients: Client[]) => filterBySearch(clients, search), [search]);
  return useReadAll(clientApi.list, { query: {} }, { select });
}

export function useClient(clientId: string | undefined): Read<Client> {
  return useEntity(clientApi, clientId);
}
