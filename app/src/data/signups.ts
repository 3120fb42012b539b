import { MINUTE_MS, signupApi, type SignupRequest } from '@studio/core';

import { type Read, useReadAll } from './cache/reads';
import { writeHook } from './cache/use-write';

/** Oldest first. Visitors add to it at any time, so it is read again every minute. */
export function usePendingRequests(): Read<SignupRequest[]> {
  return useReadAll(signupApi.list, { query: { status: 'pending' } }, { pollMs: MINUTE_MS });
}

export const useAcceptRequest = writeHook(signupApi.accept);
export const useDeclineRequest = writeHook(signupApi.decline);
