import { type StudioPhoto, studioPhotoApi } from '@studio/core';

import { type Read, useRead } from './cache/reads';
import { writeHook } from './cache/use-write';

export function useStudioPhoto(): Read<StudioPhoto> {
  return useRead(studioPhotoApi.get, {});
}

export const useSetStudioPhoto = writeHook(studioPhotoApi.set);
export const useRemoveStudioPhoto = writeHook(studioPhotoApi.remove);
