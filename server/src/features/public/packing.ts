import { createHash } from 'node:crypto';
import { isMainThread } from 'node:worker_threads';
import { brotliCompressSync, constants } from 'node:zlib';

import type { RenderedPage } from '../../pages/document';

/**
 * Quality 2 is a fifth of the work of 5, for a sixth more bytes. The worker runs only in a rush,
 * where 1 halves the work again for a twelfth more.
 */
const QUALITY = isMainThread ? 2 : 1;
const QUICK_BROTLI = {
  params: { [constants.BROTLI_PARAM_QUALITY]: QUALITY, [constants.BROTLI_PARAM_LGWIN]: 17 },
};

/** A response in the form that nearly every browser asks for. It can pass between threads. */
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
