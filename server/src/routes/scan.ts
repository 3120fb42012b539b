import multipart from '@fastify/multipart';
import { MAX_SCAN_BYTES, scanApi } from '@studio/core';
import type { FastifyRequest } from 'fastify';

import type { Routes } from '../http/api';
import { rateGuard } from '../http/limits';
import { invalid, Refusal, tooLarge } from '../refusal';
import { findForm, oldestForm } from '../features/forms/forms';
import { draftFields } from '../features/scan/draft';
import { requirePhoto, shrinkPhoto } from '../features/scan/photo';
import { createScanQueue } from '../features/scan/queue';

const SCAN_RATE = { max: 30, minutes: 1 };

const UNREAD = new Refusal(502, {
  code: 'scan_failed',
  message: 'The form could not be read. Try again, or enter the details by hand.',
});

const TOO_LARGE = tooLarge(`A photo is at most ${MAX_SCAN_BYTES / 2 ** 20} MB.`, MAX_SCAN_BYTES);

/** Room for what multipart wraps around the file. */
const ENVELOPE_BYTES = 16 * 1024;

/** Held in memory only. */
async function uploadedImage(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > MAX_SCAN_BYTES + ENVELOPE_BYTES) throw TOO_LARGE;
  const part = await request.file().catch(() => undefined);
  const image = await part?.toBuffer().catch(() => undefined);
  // Asked directly, because `toBuffer` does not always notice that the file was cut short.
  if (part?.file.truncated) throw TOO_LARGE;
  if (image && part?.fieldname === 'image') return image;
  throw invalid({ image: 'Send the photo as a multipart file named image.' });
}

export const scanRoutes: Routes = async (api, services) => {
  const { formReader } = services.gateways;
  const enqueue = createScanQueue();
  await api.app.register(multipart, {
    limits: { fileSize: MAX_SCAN_BYTES, files: 1, fields: 10, fieldSize: 1000 },
  });
  api.app.addHook('onClose', () => formReader.close());

  api.serveUnlocked(
    scanApi.read,
    async (scope, { query }, { request }) => {
      const form = await (query.form_id
        ? findForm(scope, query.form_id)
        : oldestForm(scope, 'intake'));
      const questions = form?.fields ?? [];
      const upload = await uploadedImage(request);
      await requirePhoto(upload);

      const readings = await enqueue(async () =>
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
