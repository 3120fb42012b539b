import type { Query } from '@tanstack/react-query';
import noop from 'lodash/noop';

import { ApiError } from '../api/api-error';
import { queryClient } from '../cache/query-client';

const underWay = new Set<Promise<unknown>>();
const awaitingAnswer = new WeakSet<Query>();

export function track(work: Promise<unknown>): void {
  const ended = work.catch(noop).finally(() => underWay.delete(ended));
  underWay.add(ended);
}

/** Resolves once every refresh asked for so far has ended, well or not. */
export function refreshesEnded(): Promise<unknown> {
  return Promise.all([...underWay]);
}

/**
 * Reads again if it is on screen (unless `later`), and else when it is next shown. An answer that
 * is on its way may be older than the change. It is let finish, so a slow read is never starved.
 */
export function outdate(query: Query, later = false): void {
  const invalidate = (): Promise<void> =>
    queryClient.invalidateQueries({
      predicate: (each) => each === query,
      refetchType: later ? 'none' : 'active',
    });
  if (query.state.fetchStatus !== 'fetching') {
    if (query.isActive() && !later) track(invalidate());
    else query.invalidate();
  } else if (later) {
    void query.promise?.then(invalidate, noop);
  } else if (!awaitingAnswer.has(query)) {
    awaitingAnswer.add(query);
    const answered = Promise.resolve(query.promise).catch(noop);
    track(answered.then(() => awaitingAnswer.delete(query)).then(invalidate));
  }
}

/** Changes cached data without making it any newer. */
export function patch<Data>(query: Query, change: (data: Data) => Data): void {
  const { data, dataUpdatedAt: updatedAt, isInvalidated, fetchStatus } = query.state;
  const changed = data === undefined ? data : change(data as Data);
  if (changed !== data) queryClient.setQueryData(query.queryKey, changed, { updatedAt });
  if (fetchStatus === 'fetching') outdate(query);
  else if (isInvalidated) query.invalidate();
}

/** It should have been read again and has not been, for a reason that may pass. */
export function isOwed({ state }: Query): boolean {
  const isRefused = state.error instanceof ApiError && state.error.kind === 'refused';
  return !isRefused && (state.status === 'error' || state.fetchStatus === 'paused');
}
