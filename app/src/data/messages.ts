import {
  type BatchSummary,
  type Message,
  messageApi,
  type MessageBatch,
  type MessagePreview,
} from '@studio/core';
import { useCallback } from 'react';

import { type PagedRead, type Read, usePagedRead, useRead } from './cache/reads';
import { writeHook } from './cache/use-write';
import { useConfirmations, withConfirmations } from './phone-sending/confirmations';

export function useBatches(): PagedRead<BatchSummary> {
  return usePagedRead(messageApi.list, { query: {} });
}

/** With what this phone has sent or skipped, whether or not the server has heard yet. */
export function useBatch(id: string): Read<MessageBatch> {
  const confirmations = useConfirmations();
  const select = useCallback(
    (batch: MessageBatch) => withConfirmations(batch, confirmations),
    [confirmations],
  );
  return useRead(messageApi.get, { id }, { select });
}

/** A read, so it is fetched again once an excluded client has been put right. */
export function useMessagePreview(message: Message): Read<MessagePreview> {
  return useRead(messageApi.preview, { body: message });
}

export const useSendMessage = writeHook(messageApi.send);
