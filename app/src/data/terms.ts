import { type Term, termApi } from '@studio/core';

import { type Read, useEntity, useReadAll } from './cache/reads';
import { writeHook } from './cache/use-write';

/** Every term, by start date. */
export function useTerms(): Read<Term[]> {
  return useReadAll(termApi.list, { query: {} });
}

export function useTerm(termId: string | undefined): Read<Term> {
  return useEntity(termApi, termId);
}

export const useCreateTerm = writeHook(termApi.create);
export const useUpdateTerm = writeHook(termApi.update);
export const useActivateTerm = writeHook(termApi.activate);
export const useCopyTerm = writeHook(termApi.copy);
export const useCloseTerm = writeHook(termApi.close);
export const useDeleteTerm = writeHook(termApi.remove);
