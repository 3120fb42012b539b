import { createHash } from 'node:crypto';
import { brotliCompressSync, constants } from 'node:zlib';

import type { RenderedPage } from '../frame/document';

/** Quality 2 is a fifth of the work of 5, for a sixth more bytes. */
const QUICK_BROTLI = {
  params: { [constants.BROTLI_PARAM_QUALITY]: 2, [constants.BROTLI_PARAM_LGWIN]: 17 },
};

/** A response in the form that nearly every browser asks for. */
export interface Packed {
  brotli: Uint8Array;
  /** Before compression. */
  length: number;
  hash: string;
  headers: RenderedPage['headers'];
}

export function pack({ body, headers }: RenderedPage): Packed {
  return {
    brotli: brotliCompressSync(body, QUICK_BROTLI),
    length: body.length,
    hash: createHash('sha256').update(body).digest('base64url').slice(0, 20),
    headers,
  };
}
