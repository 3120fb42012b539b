import {
  type BatchSummary,
  type Message,
  messageApi,
  type MessageBatch,
  type MessagePreview,
} from '@studio/core';

import { type PagedRead, type Read, usePagedRead, useRead } from './cache/reads';
import { writeHook } from './cache/use-write';

export function useBatches(): PagedRead<BatchSummary> {
  return usePagedRead(messageApi.list, { query: {} });
}

export function useBatch(id: string): Read<MessageBatch> {
  return useRead(messageApi.get, { id });
}

/** A read, so it is fetched again once an excluded client has been put right. */
export function useMessagePreview(message: Message): Read<MessagePreview> {
  return useRead(messageApi.preview, { body: message });
}

export const useSendMessage = writeHook(messageApi.send);
export const useConfirmDelivery = writeHook(messageApi.confirm);
