import { z } from 'zod';

import type { Endpoints } from './endpoint';
import * as field from './fields';
import * as shape from './shapes';

/** A field whose confidence is below this is highlighted for review. */
export const LOW_CONFIDENCE = 0.8;

export const MAX_SCAN_BYTES = 10 * 1024 * 1024;
export const MAX_SCAN_PIXELS = 50_000_000;

/** The longer side, in pixels, that a photo is read at. Uploading more gains nothing. */
export const SCAN_SIDE = 2000;

/**
 * What was read, as text ready for an input: a phone number in E.164, a date as YYYY-MM-DD, a
 * yes/no as `yes` or `no`. What fails its check comes as written, with low confidence. What was
 * blank or not found is `''`, with confidence 0.
 */
const scannedField = z.object({ value: z.string(), confidence: z.number().min(0).max(1) });
export type ScannedField = z.output<typeof scannedField>;

export const scanDraft = z.object({
  /** The client's details, and one entry under the key of each of the form's questions. */
  fields: z
    .object({
      first_name: scannedField,
      last_name: scannedField,
      phone: scannedField,
      email: scannedField,
    })
    .catchall(scannedField),
  /** The form whose questions were looked for. Null when the studio has no intake form. */
  form_id: shape.id.nullable(),
});
export type ScanDraft = z.output<typeof scanDraft>;

export const scanApi = {
  read: {
    method: 'POST',
    path: '/scan',
    summary: 'Read a photo of a paper form (multipart `image`) into a draft, saving nothing',
    query: z.object({ form_id: field.id.optional() }),
    reply: scanDraft,
  },
} as const satisfies Endpoints;
