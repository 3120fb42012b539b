import { type Endpoint, field, type Page, type Reply, type Sent } from '@studio/core';
import { isAxiosError, isCancel } from 'axios';
import type { z } from 'zod';

import { newId } from '../../services/ids';
import { checkConnection, noteServerAnswered } from '../connection';
import { endSession, useSignInStore } from '../sign-in/store';
import { ApiError, toApiError } from './api-error';
import { http } from './http';
import { readReply } from './read-reply';
import { noteRead } from './read-sources';

const DOWNLOAD_TIMEOUT_MS = 120_000;

interface CallOptions {
  /** Pass the same key again to repeat a write safely. A write without one gets a new key. */
  idempotencyKey?: string;
  /** Sent in place of a JSON body. */
  multipart?: FormData;
  /** The reply is a file, which comes as an `ArrayBuffer` and may take long. */
  download?: boolean;
  /** Aborting rejects with something other than an `ApiError`. */
  signal?: AbortSignal;
}

/** Holds nothing about a client: `route` is the pattern, such as `/clients/:id`. */
export interface FailedCall {
  method: string;
  route: string;
  status: number;
}

const failureListeners = new Set<(failed: FailedCall) => void>();

export function onCallFailed(listener: (failed: FailedCall) => void): () => void {
  failureListeners.add(listener);
  return () => failureListeners.delete(listener);
}

interface RequestParts {
  id?: string;
  slug?: string;
  query?: object;
  body?: object;
}

/** Calls the server. Rejects with an `ApiError`. A reply that is not JSON comes back as text. */
export async function call<E extends Endpoint>(
  endpoint: E,
  sent: Sent<E>,
  { idempotencyKey, multipart, download, signal }: CallOptions = {},
): Promise<Reply<E>> {
  const { id, slug, query, body } = sent as RequestParts;
  const { method, path } = endpoint;
  const { token } = useSignInStore.getState();
  try {
    const response = await http.request<unknown>({
      method,
      url: path.replace(/:(id|slug)/, encodeURIComponent(id ?? slug ?? '')),
      params: query,
      signal,
      ...(download && { responseType: 'arraybuffer', timeout: DOWNLOAD_TIMEOUT_MS }),
      data: method === 'GET' ? undefined : (multipart ?? body ?? {}),
      headers: {
        ...(token !== null && { Authorization: `Bearer ${token}` }),
        ...(method !== 'GET' && { 'Idempotency-Key': idempotencyKey ?? newId() }),
        ...(multipart && { 'Content-Type': 'multipart/form-data' }),
      },
    });
    const isPage = String(response.headers['content-type']).includes('html');
    const reply = isPage ? undefined : readReply(endpoint.reply, response.data);
    if (reply === undefined) throw new ApiError('unreachable', 0);
    noteServerAnswered();
    if (method === 'GET' && token === useSignInStore.getState().token) noteRead(path, response);
    return reply as Reply<E>;
  } catch (cause) {
    if (isCancel(cause)) throw cause;
    const error = isAxiosError(cause) ? toApiError(cause) : cause;
    if (!(error instanceof ApiError)) throw error;
    if (error.kind === 'refused') noteServerAnswered();
    else void checkConnection();
    if (error.status === 401 && token !== null) endSession(token, error.accountDeleted);
    for (const listener of failureListeners)
      listener({ method, route: path, status: error.status });
    throw error;
  }
}

export type ListEndpoint = Endpoint & { reply: z.ZodType<Page<unknown>> };
export type ItemOf<E extends ListEndpoint> = Reply<E> extends Page<infer Item> ? Item : never;

export async function callPage<E extends ListEndpoint>(
  endpoint: E,
  sent: Sent<E>,
  paging: { cursor: string | undefined; limit?: number },
): Promise<Page<ItemOf<E>>> {
  const parts = sent as RequestParts;
  const paged = { ...parts, query: { ...parts.query, ...paging } } as Sent<E>;
  return (await call(endpoint, paged)) as Page<ItemOf<E>>;
}

/** Fetches every page of a list. */
export async function callAll<E extends ListEndpoint>(
  endpoint: E,
  sent: Sent<E>,
): Promise<ItemOf<E>[]> {
  const items: ItemOf<E>[] = [];
  let cursor: string | undefined;
  do {
    const page = await callPage(endpoint, sent, { cursor, limit: field.MAX_PAGE });
    items.push(...page.items);
    cursor = page.next_cursor ?? undefined;
  } while (cursor !== undefined);
  return items;
}
