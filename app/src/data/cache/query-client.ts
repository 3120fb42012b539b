import type { Endpoint } from '@studio/core';
import { QueryClient, type QueryKey } from '@tanstack/react-query';

/** Holds one account's data at a time. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // A failed read makes the app check the connection, and reconnecting reads again.
    queries: { staleTime: 30_000, retry: false, refetchOnReconnect: 'always' },
  },
});

/** One reply, all the items of a list, or the pages loaded so far. */
type Extent = 'one' | 'all' | 'paged';

export function keyFor(endpoint: Endpoint, extent: Extent, sent: unknown): QueryKey {
  return [endpoint.path, extent, sent];
}

/** Reads again whatever is on screen, and marks the rest to be read when it is next shown. */
export function refreshReads(): Promise<void> {
  return queryClient.invalidateQueries();
}
