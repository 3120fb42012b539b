import { type Form, formApi, type FormResponse } from '@studio/core';

import { type Read, useEntity, useReadAll } from './cache/reads';

/** Every form, oldest first. */
export function useForms(): Read<Form[]> {
  return useReadAll(formApi.list, { query: {} });
}

export function useSavedForm(formId: string | undefined): Read<Form> {
  return useEntity(formApi, formId);
}

/** Newest first. */
export function useFormResponses(clientId: string): Read<FormResponse[]> {
  return useReadAll(formApi.listResponses, { query: { client_id: clientId } });
}
