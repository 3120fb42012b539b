import { type Pack, packApi } from '@studio/core';
import { useCallback } from 'react';

import { type Read, useReadAll } from './cache/reads';
import { writeHook } from './cache/use-write';
import { useQueue } from './queue/account-queue';
import { layOverPacks } from './queue/overlay';

/** The class packs of one client, or of all, oldest first, with the queue's marks counted. */
export function usePacks(clientId?: string): Read<Pack[]> {
  const queued = useQueue(({ items }) =>
    items.filter((item) => item.kind === 'payment' || (item.kind === 'mark' && item.pack)),
  );
  const select = useCallback(
    (packs: Pack[]) =>
      layOverPacks(packs, queued).filter(
        (pack) => clientId === undefined || pack.client_id === clientId,
      ),
    [queued, clientId],
  );
  return useReadAll(packApi.list, { query: {} }, { select });
}

export const useSellPack = writeHook(packApi.create);
export const useUpdatePack = writeHook(packApi.update);
export const useDeletePack = writeHook(packApi.remove);
