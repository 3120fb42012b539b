import { signupApi, type SignupRequest } from '@studio/core';

import { type Read, useReadAll } from './cache/reads';
import { writeHook } from './cache/use-write';

/** Oldest first. */
export function usePendingRequests(): Read<SignupRequest[]> {
  return useReadAll(signupApi.list, { query: { status: 'pending' } });
}

/** Answered or not. */
export function useRequestsIn(term_id: string): Read<SignupRequest[]> {
  return useReadAll(signupApi.list, { query: { term_id } });
}

export const useAddRequest = writeHook(signupApi.create);
export const useOfferPlace = writeHook(signupApi.offer);
export const useAcceptRequest = writeHook(signupApi.accept);
export const useDeclineRequest = writeHook(signupApi.decline);
