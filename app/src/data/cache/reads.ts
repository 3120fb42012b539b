import type { Endpoint, Page, Reply, Sent } from '@studio/core';
import { keepPreviousData, type QueryKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import maxBy from 'lodash/maxBy';

import { call, callAll, callPage, type ItemOf, type ListEndpoint } from '../api/call';
import { keyFor, queryClient } from './query-client';

/** What a screen needs of a read. `data` stays in place when a later refresh fails. */
export interface Read<Data> {
  data: Data | undefined;
  error: Error | null;
  /** When the server gave `data`, in milliseconds since 1970. */
  dataUpdatedAt: number;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface ReadOptions<Fetched, Data = Fetched> {
  enabled?: boolean;
  select?: (fetched: Fetched) => Data;
  /** Read again this often, in milliseconds, for a reply that time alone changes. */
  pollMs?: number;
  /** Keep showing the last answer while new arguments load. */
  keepPrevious?: boolean;
}

export function useCached<Fetched, Data = Fetched>(
  queryKey: QueryKey,
  queryFn: () => Promise<Fetched>,
  { enabled = true, select, pollMs, keepPrevious = false }: ReadOptions<Fetched, Data> = {},
): Read<Data> {
  return useQuery({
    queryKey,
    queryFn,
    enabled,
    select,
    refetchInterval: pollMs,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
  });
}

export function useRead<E extends Endpoint, Data = Reply<E>>(
  endpoint: E,
  sent: Sent<E>,
  options?: ReadOptions<Reply<E>, Data>,
): Read<Data> {
  return useCached(keyFor(endpoint, 'one', sent), () => call(endpoint, sent), options);
}

/** Every page of a list, as one array. */
export function useReadAll<E extends ListEndpoint, Data = ItemOf<E>[]>(
  endpoint: E,
  sent: Sent<E>,
  options?: ReadOptions<ItemOf<E>[], Data>,
): Read<Data> {
  return useCached(keyFor(endpoint, 'all', sent), () => callAll(endpoint, sent), options);
}

export interface PagedRead<Item> extends Read<Item[]> {
  hasMore: boolean;
  loadingMore: boolean;
  loadMore: () => void;
}

function itemsOf<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap((page) => page.items);
}

export function usePagedRead<E extends ListEndpoint>(
  endpoint: E,
  sent: Sent<E>,
): PagedRead<ItemOf<E>> {
  const query = useInfiniteQuery({
    queryKey: keyFor(endpoint, 'paged', sent),
    queryFn: ({ pageParam }) => callPage(endpoint, sent, { cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_cursor,
    select: itemsOf<ItemOf<E>>,
  });
  const { data, error, dataUpdatedAt, isFetching, refetch } = query;
  return {
    data,
    error,
    dataUpdatedAt,
    isFetching,
    refetch,
    hasMore: query.hasNextPage,
    loadingMore: query.isFetchingNextPage,
    loadMore: () => {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}

function findListed(list: Endpoint, id: string): { item: unknown; at: number } | undefined {
  const lists = queryClient.getQueryCache().findAll({ queryKey: [list.path, 'all'] });
  const found = lists.flatMap(({ state }) => {
    const item = (state.data as { id: string }[] | undefined)?.find((each) => each.id === id);
    return item === undefined ? [] : [{ item, at: state.dataUpdatedAt }];
  });
  return maxBy(found, 'at');
}

/** One entity, shown at once (and offline) from any list that holds it. Idle without an id. */
export function useEntity<E extends Endpoint & { path: `${string}:id` }>(
  api: { get: E; list: ListEndpoint },
  id: string | undefined,
): Read<Reply<E>> {
  const sent = { id } as Sent<E>;
  return useQuery<Reply<E>>({
    queryKey: keyFor(api.get, 'one', sent),
    queryFn: () => call(api.get, sent),
    enabled: id !== undefined,
    staleTime: 0,
    // The list is the lasting copy. Starting from it each time avoids showing an older one.
    gcTime: 0,
    initialData: () => findListed(api.list, id ?? '')?.item as Reply<E>,
    initialDataUpdatedAt: () => findListed(api.list, id ?? '')?.at,
  });
}

/** Stores a reply as if `useRead` had fetched it, saving it on the phone if it is a kept read. */
export function seedRead<E extends Endpoint>(endpoint: E, sent: Sent<E>, reply: Reply<E>): void {
  queryClient.setQueryData(keyFor(endpoint, 'one', sent), reply as unknown);
}

/** What `useRead` would show now. */
export function peekRead<E extends Endpoint>(endpoint: E, sent: Sent<E>): Reply<E> | undefined {
  return queryClient.getQueryData(keyFor(endpoint, 'one', sent));
}

/** Several reads as one, which has data once they all do. */
export function allOf<Data extends Record<string, unknown>>(reads: {
  [Name in keyof Data]: Read<Data[Name]>;
}): Read<Data> {
  const entries = Object.entries<Read<unknown>>(reads);
  const each = entries.map(([, read]) => read);
  const complete = each.every((read) => read.data !== undefined);
  return {
    data: complete
      ? (Object.fromEntries(entries.map(([name, read]) => [name, read.data])) as Data)
      : undefined,
    error: each.find((read) => read.error !== null)?.error ?? null,
    dataUpdatedAt: Math.min(...each.map((read) => read.dataUpdatedAt)),
    isFetching: each.some((read) => read.isFetching),
    refetch: () => Promise.all(each.map((read) => read.refetch())),
  };
}
