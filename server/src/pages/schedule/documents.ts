import { createHash } from 'node:crypto';
import type { OutgoingHttpHeaders } from 'node:http';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

import type { RenderedPage } from '../frame/document';

const MAX_DOCUMENT_BYTES = 32_000_000;

/** Higher qualities take many times as long for a few bytes less. */
const BROTLI = {
  params: { [constants.BROTLI_PARAM_QUALITY]: 6, [constants.BROTLI_PARAM_LGWIN]: 18 },
};

type Encoding = 'br' | 'gzip' | 'identity';

function encodingFor(accepted = ''): Encoding {
  if (/\bbr\b(?!;\s*q=0(?![.\d]*[1-9]))/.test(accepted)) return 'br';
  return /\bgzip\b(?!;\s*q=0(?![.\d]*[1-9]))/.test(accepted) ? 'gzip' : 'identity';
}

/** A response that is rendered and compressed once, and sent many times. */
export interface PreparedDocument {
  tag: string;
  /** Those of a 304. */
  headers: OutgoingHttpHeaders;
  encoded: Record<Encoding, { body: Buffer; headers: OutgoingHttpHeaders }>;
}

/** Compresses off the main thread, so that a large document holds nobody up. */
export async function prepare(page: RenderedPage): Promise<PreparedDocument> {
  const tag = `"${createHash('sha256').update(page.body).digest('base64url').slice(0, 20)}"`;
  const headers = {
    ...page.headers,
    etag: `W/${tag}`,
    'cache-control': 'no-cache',
    vary: 'accept-encoding',
  };
  const as = (encoding: Encoding, body: Buffer): PreparedDocument['encoded'][Encoding] => ({
    body,
    headers: {
      ...headers,
      ...(encoding !== 'identity' && { 'content-encoding': encoding }),
      'content-length': body.length,
    },
  });
  const [brotli, gzipped] = await Promise.all([
    promisify(brotliCompress)(page.body, BROTLI),
    promisify(gzip)(page.body),
  ]);
  return {
    tag,
    headers,
    encoded: {
      br: as('br', brotli),
      gzip: as('gzip', gzipped),
      identity: as('identity', page.body),
    },
  };
}

/** Writes straight to the socket: this is the server's busiest path. */
export function sendDocument(reply: FastifyReply, document: PreparedDocument): void {
  const { headers: asked } = reply.request.raw;
  const response = reply.hijack().raw;
  if (asked['if-none-match']?.includes(document.tag)) {
    response.writeHead(304, document.headers).end();
    return;
  }
  const { body, headers } = document.encoded[encodingFor(asked['accept-encoding'])];
  response.writeHead(200, headers).end(body);
}

export type Render = () => RenderedPage | Promise<RenderedPage>;

/** Keeps documents under keys that hold their version, so a write that shows nowhere costs no render. */
export class Documents {
  private readonly kept = new LRUCache<string, PreparedDocument, Render>({
    maxSize: MAX_DOCUMENT_BYTES,
    sizeCalculation: ({ encoded }) =>
      Object.values(encoded).reduce((bytes, { body }) => bytes + body.length, 0),
    fetchMethod: async (_key, _stale, { context: render }) => prepare(await render()),
    // One that is dropped while it is being made still reaches those who are waiting.
    ignoreFetchAbort: true,
  });

  /** At once if it is kept. Everyone who asks while it is being made shares that one render. */
  get(key: string, render: Render): PreparedDocument | Promise<PreparedDocument> {
    return this.kept.get(key) ?? this.kept.forceFetch(key, { context: render });
  }
}
