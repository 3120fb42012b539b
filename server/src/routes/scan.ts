import { createHash } from 'node:crypto';

import { MAX_SCAN_BYTES, scanApi } from '@studio/core';

import type { Readings } from '../gateways/form-reader/reader';
import type { Routes } from '../http/api';
import { rateGuard } from '../http/limits';
import { acceptUploads, uploadedFile } from '../http/uploads';
import { Refusal } from '../refusal';
import { findForm, oldestForm } from '../features/forms/forms';
import { draftFields } from '../features/scan/draft';
import { requirePhoto, shrinkPhoto } from '../features/scan/photo';
import { createScanQueue } from '../features/scan/queue';

const SCAN_RATE = { max: 30, minutes: 1 };

const UNREAD = new Refusal(502, {
  code: 'scan_failed',
  message: 'The form could not be read. Try again, or enter the details by hand.',
});

const PHOTO = { field: 'image', noun: 'photo', maxBytes: MAX_SCAN_BYTES };

export const scanRoutes: Routes = async (api, services) => {
  const { formReader } = services.gateways;
  const enqueue = createScanQueue<Readings>();
  await acceptUploads(api.app);
  api.app.addHook('onClose', () => formReader.close());

  api.serveUnlocked(
    scanApi.read,
    async (scope, { query }, { request }) => {
      const form = await (query.form_id
        ? findForm(scope, query.form_id)
        : oldestForm(scope, 'intake'));
      const questions = form?.fields ?? [];
      const { bytes: upload } = await uploadedFile(request, PHOTO);
      await requirePhoto(upload);

      const photoKey = createHash('sha256')
        .update(JSON.stringify([scope.studio.id, questions]))
        .update(upload)
        .digest('hex');
      const readings = await enqueue(photoKey, async () =>
        formReader.read(await shrinkPhoto(upload), questions).catch((error: unknown) => {
          services.log('Reading a form failed', error);
          throw UNREAD;
        }),
      );
      return {
        fields: draftFields(readings, questions, scope.studio.country),
        form_id: form?.id ?? null,
      };
    },
    { guard: rateGuard(api.app, services, SCAN_RATE) },
  );
};
