import { type ClientChange, clientPageApi, type Notice } from '@studio/core';

import { type Read, useReadAll } from './cache/reads';
import { writeHook } from './cache/use-write';

export const useClientLink = writeHook(clientPageApi.link);
export const useResetClientLink = writeHook(clientPageApi.resetLink);

export function useUntold(): Read<Notice[]> {
  return useReadAll(clientPageApi.listNotices, { query: {} });
}

export const useDraftNotice = writeHook(clientPageApi.draftNotice);
export const useMarkTold = writeHook(clientPageApi.markTold);

export function useClientChanges(): Read<ClientChange[]> {
  return useReadAll(clientPageApi.listChanges, { query: {} });
}

export const useMarkChangesSeen = writeHook(clientPageApi.markChangesSeen);
