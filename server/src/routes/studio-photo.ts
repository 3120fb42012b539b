import { MAX_PHOTO_BYTES, studioPhotoApi } from '@studio/core';

import { ownPhoto, photoCopies, removePhoto, savePhoto } from '../features/listing/photo';
import { requirePhoto } from '../features/scan/photo';
import type { Routes } from '../http/api';
import { rateGuard } from '../http/limits';
import { uploadedFile } from '../http/uploads';

const UPLOAD_RATE = { max: 10, minutes: 1 };
const UPLOAD = { field: 'image', noun: 'photo', maxBytes: MAX_PHOTO_BYTES };

export const studioPhotoRoutes: Routes = (api, services) => {
  api.serve(studioPhotoApi.get, ownPhoto);

  api.serveUnlocked(
    studioPhotoApi.set,
    async ({ studio }, _input, { request }) => {
      const { bytes } = await uploadedFile(request, UPLOAD);
      await requirePhoto(bytes);
      const copies = await photoCopies(bytes);
      return services.store.write(studio.id, async (scope) => {
        await savePhoto(scope, copies);
        return ownPhoto(scope);
      });
    },
    { guard: rateGuard(api.app, services, UPLOAD_RATE) },
  );

  api.serveAction(studioPhotoApi.remove, removePhoto);
};
