import { createHash } from 'node:crypto';
import type { OutgoingHttpHeaders } from 'node:http';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

import type { RenderedPage } from '../../pages/document';

const MAX_DOCUMENT_BYTES = 16_000_000;

/** A fifth of the work of quality 5 for a sixth more bytes. */
const QUICK_BROTLI = {
  params: { [constants.BROTLI_PARAM_QUALITY]: 2, [constants.BROTLI_PARAM_LGWIN]: 17 },
};

const [brotli, gzipped] = [promisify(brotliCompress), promisify(gzip)];

const encoders = {
  br: (body: Buffer) => brotli(body, QUICK_BROTLI),
  gzip: (body: Buffer) => gzipped(body, { level: 4 }),
  identity: (body: Buffer) => Promise.resolve(body),
};
type Encoding = keyof typeof encoders;

function encodingFor(accepted = ''): Encoding {
  if (/\bbr\b(?!;\s*q=0(?![.\d]*[1-9]))/.test(accepted)) return 'br';
  return /\bgzip\b(?!;\s*q=0(?![.\d]*[1-9]))/.test(accepted) ? 'gzip' : 'identity';
}

interface Encoded {
  body: Buffer;
  headers: OutgoingHttpHeaders;
}

/** A response that is rendered once, compressed once per encoding and sent many times. */
export class PreparedDocument {
  readonly body: Buffer;
  private readonly contentHeaders: RenderedPage['headers'];
  private readonly tag: string;
  private readonly cacheHeaders: OutgoingHttpHeaders;
  private readonly encoded: Partial<Record<Encoding, Promise<Encoded>>> = {};

  constructor({ body, headers }: RenderedPage) {
    this.body = body;
    this.contentHeaders = headers;
    this.tag = `"${createHash('sha256').update(this.body).digest('base64url').slice(0, 20)}"`;
    this.cacheHeaders = {
      etag: `W/${this.tag}`,
      'cache-control': 'no-cache',
      vary: 'accept-encoding',
    };
  }

  /** Writes straight to the socket: this is the server's busiest path. */
  async send(reply: FastifyReply): Promise<void> {
    const { headers: asked } = reply.request;
    if (asked['if-none-match']?.includes(this.tag)) {
      reply
        .hijack()
        .raw.writeHead(304, { ...this.contentHeaders, ...this.cacheHeaders })
        .end();
      return;
    }
    const encoding = encodingFor(asked['accept-encoding']);
    const { body, headers } = await (this.encoded[encoding] ??= this.encode(encoding));
    reply.hijack().raw.writeHead(200, headers).end(body);
  }

  private async encode(encoding: Encoding): Promise<Encoded> {
    const body = await encoders[encoding](this.body);
    const headers = {
      ...this.contentHeaders,
      ...this.cacheHeaders,
      ...(encoding !== 'identity' && { 'content-encoding': encoding }),
      'content-length': body.length,
    };
    return { body, headers };
  }
}

/** Keeps the latest version of each document, so a write that changes nothing public costs no render. */
export class Documents {
  private readonly kept = new LRUCache<string, { version: string; document: PreparedDocument }>({
    maxSize: MAX_DOCUMENT_BYTES,
    sizeCalculation: ({ document }) => document.body.length,
  });

  get(name: string, version: string, render: () => RenderedPage): PreparedDocument {
    const kept = this.kept.get(name);
    if (kept?.version === version) return kept.document;
    const document = new PreparedDocument(render());
    this.kept.set(name, { version, document });
    return document;
  }
}
