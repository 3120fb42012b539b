import { classApi, type ClassTemplate } from '@studio/core';

import { type Read, useEntity, useReadAll } from './cache/reads';
import { writeHook } from './cache/use-write';

/** The classes of one term, or of all, Monday first. */
export function useClasses(termId?: string): Read<ClassTemplate[]> {
  return useReadAll(
    classApi.list,
    { query: {} },
    {
      select: (classes) =>
        termId === undefined ? classes : classes.filter((each) => each.term_id === termId),
    },
  );
}

export function useClass(classId: string | undefined): Read<ClassTemplate> {
  return useEntity(classApi, classId);
}

export const useCreateClass = writeHook(classApi.create);
export const useUpdateClass = writeHook(classApi.update);
export const useEndClass = writeHook(classApi.end);
export const useDeleteClass = writeHook(classApi.remove);
