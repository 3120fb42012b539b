import { scanApi, type ScanDraft } from '@studio/core';

import { photoUpload } from '../services/photo-upload';
import { call } from './api';

/** Has the server read a photo of a paper form. Nothing is saved. */
export async function readPaperForm(uri: string, formId: string | undefined): Promise<ScanDraft> {
  return call(scanApi.read, { query: { form_id: formId } }, { multipart: await photoUpload(uri) });
}
