import type { OutgoingHttpHeaders } from 'node:http';
import { brotliDecompressSync, gzipSync } from 'node:zlib';

import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

import type { Packed } from './packing';

const MAX_DOCUMENT_BYTES = 16_000_000;

const fromBrotli = {
  br: (brotli: Uint8Array) => brotli,
  gzip: (brotli: Uint8Array) => gzipSync(brotliDecompressSync(brotli)),
  identity: (brotli: Uint8Array) => brotliDecompressSync(brotli),
};
type Encoding = keyof typeof fromBrotli;

function encodingFor(accepted = ''): Encoding {
  if (/\bbr\b(?!;\s*q=0(?![.\d]*[1-9]))/.test(accepted)) return 'br';
  return /\bgzip\b(?!;\s*q=0(?![.\d]*[1-9]))/.test(accepted) ? 'gzip' : 'identity';
}

interface Encoded {
  body: Uint8Array;
  headers: OutgoingHttpHeaders;
}

/** A response that is rendered once, compressed once per encoding and sent many times. */
export class PreparedDocument {
  private readonly tag: string;
  private readonly headers: OutgoingHttpHeaders;
  private readonly encoded: Partial<Record<Encoding, Encoded>> = {};

  constructor(readonly packed: Packed) {
    this.tag = `"${packed.hash}"`;
    this.headers = {
      ...packed.headers,
      etag: `W/${this.tag}`,
      'cache-control': 'no-cache',
      vary: 'accept-encoding',
    };
  }

  /** Writes straight to the socket: this is the server's busiest path. */
  send(reply: FastifyReply): void {
    const { headers: asked } = reply.request;
    if (asked['if-none-match']?.includes(this.tag)) {
      reply.hijack().raw.writeHead(304, this.headers).end();
      return;
    }
    const encoding = encodingFor(asked['accept-encoding']);
    const { body, headers } = (this.encoded[encoding] ??= this.encode(encoding));
    reply.hijack().raw.writeHead(200, headers).end(body);
  }

  private encode(encoding: Encoding): Encoded {
    const body = fromBrotli[encoding](this.packed.brotli);
    const headers = {
      ...this.headers,
      ...(encoding !== 'identity' && { 'content-encoding': encoding }),
      'content-length': body.length,
    };
    return { body, headers };
  }
}

export type Make = () => Packed | Promise<Packed>;

/** Keeps documents by version, so a write that changes nothing public costs no render. */
export class Documents {
  private readonly kept = new LRUCache<string, PreparedDocument, Make>({
    maxSize: MAX_DOCUMENT_BYTES,
    sizeCalculation: ({ packed }) => packed.length,
    fetchMethod: async (_key, _stale, { context: make }) => new PreparedDocument(await make()),
    // One that is dropped while it is being made still reaches those who are waiting.
    ignoreFetchAbort: true,
  });

  /** Everyone who asks while it is being made shares that one render. */
  get(name: string, version: string, make: Make): Promise<PreparedDocument> {
    return this.kept.forceFetch(`${name} ${version}`, { context: make });
  }
}
