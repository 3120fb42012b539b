import { type Term, termApi } from '@studio/core';

import { type Read, useEntity, useReadAll } from './cache/reads';

/** Every term, by start date. */
export function useTerms(): Read<Term[]> {
  return useReadAll(termApi.list, { query: {} });
}

export function useTerm(termId: string | undefined): Read<Term> {
  return useEntity(termApi, termId);
}
