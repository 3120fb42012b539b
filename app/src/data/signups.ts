import { signupApi, type SignupRequest } from '@studio/core';

import { type Read, useReadAll } from './cache/reads';
import { writeHook } from './cache/use-write';

/** Oldest first. */
export function usePendingRequests(): Read<SignupRequest[]> {
  return useReadAll(signupApi.list, { query: { status: 'pending' } });
}

export const useAcceptRequest = writeHook(signupApi.accept);
export const useDeclineRequest = writeHook(signupApi.decline);
