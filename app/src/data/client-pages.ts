import {
  type ClientChange,
  clientPageApi,
  messageApi,
  type MessageDelivery,
  MY_LINK_DUMMY,
  type Notice,
} from '@studio/core';
import { useRef } from 'react';

import { type Read, useReadAll } from './cache/reads';
import { useWrite, writeHook } from './cache/use-write';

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

/** Resolves to the text to send, or to undefined once the instructor has been told why not. */
export type OutgoingText = (delivery: MessageDelivery) => Promise<string | undefined>;

/** One call fills in a whole message's links. They stay in memory, out of the saved cache. */
export function useOutgoingText(): OutgoingText {
  const handOff = useWrite(messageApi.handOff);
  const filled = useRef(new Map<string, string>());
  return async ({ id, batch_id, body }) => {
    if (!body.includes(MY_LINK_DUMMY)) return body;
    if (!filled.current.has(id)) {
      const reply = await handOff.run({ id: batch_id });
      for (const item of reply?.items ?? []) filled.current.set(item.id, item.body);
    }
    return filled.current.get(id);
  };
}
