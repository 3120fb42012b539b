import multipart from '@fastify/multipart';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { invalid, tooLarge } from '../refusal';

/** Room for what multipart wraps around the file. */
const ENVELOPE_BYTES = 16 * 1024;

interface Expected {
  field: string;
  /** What to call the file in a refusal. */
  noun: string;
  maxBytes: number;
}

export interface Upload {
  bytes: Buffer;
  filename: string;
  mimetype: string;
}

export async function acceptUploads(app: FastifyInstance): Promise<void> {
  if (!app.hasPlugin('@fastify/multipart')) await app.register(multipart);
}

/** The one file of a multipart request, held in memory only. */
export async function uploadedFile(
  request: FastifyRequest,
  { field, noun, maxBytes }: Expected,
): Promise<Upload> {
  const oversized = tooLarge(`A ${noun} is at most ${maxBytes / 2 ** 20} MB.`, maxBytes);
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw oversized;
  const limits = { fileSize: maxBytes, files: 1, fields: 10, fieldSize: 1000 };
  const part = await request.file({ limits }).catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  // Asked directly, because `toBuffer` does not always notice that the file was cut short.
  if (part?.file.truncated) throw oversized;
  if (!bytes || part?.fieldname !== field)
    throw invalid({ [field]: `Send the ${noun} as a multipart file named ${field}.` });
  return { bytes, filename: part.filename, mimetype: part.mimetype };
}
