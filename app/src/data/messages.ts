import {
  type BatchSummary,
  type Message,
  messageApi,
  type MessageBatch,
  type MessagePreview,
} from '@studio/core';

import { type PagedRead, type Read, usePagedRead, useRead } from './cache/reads';
import { writeHook } from './cache/use-write';

const SENDING_POLL_MS = 1000;
/** A gateway may report on a sent message at any time. */
const SENT_POLL_MS = 15_000;

export function useBatches(): PagedRead<BatchSummary> {
  return usePagedRead(messageApi.list, { query: {} });
}

export function useBatch(id: string): Read<MessageBatch> {
  const pollMs = (batch: MessageBatch | undefined): number | false =>
    batch?.route === 'server' && (batch.counts.queued > 0 ? SENDING_POLL_MS : SENT_POLL_MS);
  return useRead(messageApi.get, { id }, { pollMs });
}

/** A read, so it is fetched again once an excluded client has been put right. */
export function useMessagePreview(message: Message): Read<MessagePreview> {
  return useRead(messageApi.preview, { body: message });
}

export const useSendMessage = writeHook(messageApi.send);
export const useConfirmDelivery = writeHook(messageApi.confirm);
