import { clientApi, type Endpoint, HOUR_MS, registerApi } from '@studio/core';
import { QueryClient, type QueryKey } from '@tanstack/react-query';

/** Holds one account's data at a time. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // Writes are heard of in `data/live`. Replies also age with the clock, as when a session ends.
    // A failed read makes the app check the connection, and reconnecting reads again.
    queries: { staleTime: 30_000, retry: false },
  },
});

// These are large, and time alone hardly changes them.
for (const { path } of [clientApi.list, registerApi.list]) {
  queryClient.setQueryDefaults([path, 'all'], { staleTime: HOUR_MS });
}

/** One reply, all the items of a list, or the pages loaded so far. */
type Extent = 'one' | 'all' | 'paged';

export function keyFor(endpoint: Endpoint, extent: Extent, sent: unknown): QueryKey {
  return [endpoint.path, extent, sent];
}

/** Reads again whatever is on screen, and marks the rest to be read when it is next shown. */
export function refreshReads(): Promise<void> {
  return queryClient.invalidateQueries();
}
