import { type Pack, packApi } from '@studio/core';
import { useCallback } from 'react';

import { type Read, useReadAll } from './cache/reads';

/** The class packs of one client, or of all, oldest first. */
export function usePacks(clientId?: string): Read<Pack[]> {
  const select = useCallback(
    (packs: Pack[]) =>
      clientId === undefined ? packs : packs.filter((pack) => pack.client_id === clientId),
    [clientId],
  );
  return useReadAll(packApi.list, { query: {} }, { select });
}
