import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

/** For replies that are made for one request. */
export async function compressReplies(app: FastifyInstance): Promise<void> {
  await app.register(compress, {
    // Below about a packet's worth, compressing saves no time.
    threshold: 1400,
    // Up to here it takes under a millisecond, less than handing it to another thread does.
    syncThreshold: 65_536,
    encodings: ['br', 'gzip'],
    // The default of 4 takes twice as long, to save one byte in a hundred.
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 3 } },
    globalDecompression: false,
  });
}
