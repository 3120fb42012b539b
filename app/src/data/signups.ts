import { MINUTE_MS, signupApi, type SignupRequest } from '@studio/core';

import { type Read, useReadAll } from './cache/reads';

/** Oldest first. Visitors add to it at any time, so it is read again every minute. */
export function usePendingRequests(): Read<SignupRequest[]> {
  return useReadAll(signupApi.list, { query: { status: 'pending' } }, { pollMs: MINUTE_MS });
}
