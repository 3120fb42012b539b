import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

/** For replies that are made for one request. */
export async function compressReplies(app: FastifyInstance): Promise<void> {
  // Below about a packet's worth, compressing saves no time.
  await app.register(compress, {
    threshold: 1400,
    encodings: ['br', 'gzip'],
    globalDecompression: false,
  });
}
