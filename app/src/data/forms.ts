import { type Form, formApi, type FormResponse } from '@studio/core';

import { type Read, useEntity, useReadAll } from './cache/reads';
import { writeHook } from './cache/use-write';

/** Every form, oldest first. */
export function useForms(): Read<Form[]> {
  return useReadAll(formApi.list, { query: {} });
}

const intakeOnly = (forms: Form[]): Form[] => forms.filter(({ kind }) => kind === 'intake');

export function useIntakeForms(): Read<Form[]> {
  return useReadAll(formApi.list, { query: {} }, { select: intakeOnly });
}

export function useSavedForm(formId: string | undefined): Read<Form> {
  return useEntity(formApi, formId);
}

/** Newest first. */
export function useFormResponses(clientId: string): Read<FormResponse[]> {
  return useReadAll(formApi.listResponses, { query: { client_id: clientId } });
}

export const useCreateForm = writeHook(formApi.create);
export const useUpdateForm = writeHook(formApi.update);
export const useDeleteForm = writeHook(formApi.remove);
export const usePersonalFormLink = writeHook(formApi.personalLink);
export const useSaveResponse = writeHook(formApi.saveResponse);
export const useMoveResponse = writeHook(formApi.moveResponse);
export const useDeleteResponse = writeHook(formApi.removeResponse);
export const useAddClientWithAnswers = writeHook(formApi.addClientWithAnswers);
