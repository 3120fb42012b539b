import { createHash } from 'node:crypto';
import type { IncomingMessage, OutgoingHttpHeader, ServerResponse } from 'node:http';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import type { FastifyReply } from 'fastify';
import { LRUCache } from 'lru-cache';

import type { Shortcut, Shortcuts } from '../../http/shortcuts';
import { othersFirst } from '../../steps';
import type { RenderedPage } from '../frame/document';

const MAX_DOCUMENT_BYTES = 16_000_000;
/** Roughly what a document's headers take in memory. */
const HEADER_BYTES = 1000;

/** Higher qualities take many times as long for a few bytes less. */
const BROTLI = {
  params: { [constants.BROTLI_PARAM_QUALITY]: 5, [constants.BROTLI_PARAM_LGWIN]: 17 },
};

/** These run off the main thread, so that a large document holds nobody up. */
const encoders = {
  br: (body: Buffer) => promisify(brotliCompress)(body, BROTLI),
  gzip: (body: Buffer) => promisify(gzip)(body),
  identity: (body: Buffer) => Promise.resolve(body),
};
type Encoding = keyof typeof encoders;

function encodingFor({ headers }: IncomingMessage): Encoding {
  const accepted = headers['accept-encoding'] ?? '';
  if (/\bbr\b(?!;\s*q=0(?![.\d]*[1-9]))/.test(accepted)) return 'br';
  return /\bgzip\b(?!;\s*q=0(?![.\d]*[1-9]))/.test(accepted) ? 'gzip' : 'identity';
}

/** A response that is rendered and compressed once, and sent many times. */
interface Prepared {
  tag: string;
  body: Buffer;
  /** Names and values in turn, which Node reads faster than an object. */
  headers: OutgoingHttpHeader[];
  /** The headers of a 304. */
  unchanged: Record<string, string>;
}

export type Render = () => RenderedPage | Promise<RenderedPage>;

async function prepare(render: Render, encoding: Encoding): Promise<Prepared> {
  // Reading a large studio's listing has just taken this turn, so others go first.
  await othersFirst();
  const page = await render();
  const tag = `"${createHash('sha256').update(page.body).digest('base64url').slice(0, 20)}"`;
  const unchanged = {
    ...page.headers,
    etag: `W/${tag}`,
    'cache-control': 'no-cache',
    vary: 'accept-encoding',
  };
  const body = await encoders[encoding](page.body);
  const headers = {
    ...unchanged,
    ...(encoding !== 'identity' && { 'content-encoding': encoding }),
    'content-length': body.length,
  };
  return { tag, body, headers: Object.entries(headers).flat(), unchanged };
}

/** Straight to the socket: this is the server's busiest path. */
function write(request: IncomingMessage, response: ServerResponse, document: Prepared): void {
  const { tag, body, headers, unchanged } = document;
  if (request.headers['if-none-match']?.includes(tag)) response.writeHead(304, unchanged).end();
  else response.writeHead(200, headers).end(body);
}

function sizeOf({ body }: Prepared): number {
  return body.length + HEADER_BYTES;
}

function shortcutTo(document: Prepared, encoding: Encoding, stands: () => boolean): Shortcut {
  return {
    bytes: sizeOf(document),
    answer(request, response) {
      const fits = stands() && encodingFor(request) === encoding;
      if (fits) write(request, response, document);
      return fits;
    },
  };
}

/** Keeps documents under keys that hold their version, so a write that shows nowhere costs no render. */
export class Documents {
  private readonly kept = new LRUCache<string, Prepared, () => Promise<Prepared>>({
    maxSize: MAX_DOCUMENT_BYTES,
    sizeCalculation: sizeOf,
    fetchMethod: (_key, _stale, { context: make }) => make(),
    // One that is dropped while it is being made still reaches those who are waiting.
    ignoreFetchAbort: true,
  });

  constructor(private readonly shortcuts: Shortcuts) {}

  /** At once if it is kept. Everyone who asks while it is being made shares that one render. */
  get(name: string, encoding: Encoding, render: Render): Prepared | Promise<Prepared> {
    const key = encoding + name;
    return (
      this.kept.get(key) ?? this.kept.forceFetch(key, { context: () => prepare(render, encoding) })
    );
  }

  /** For as long as `stands` says so, a repeat of the address gets the same document unrouted. */
  send(reply: FastifyReply, name: string, render: Render, stands?: () => boolean): unknown {
    const { raw: request, url } = reply.request;
    const encoding = encodingFor(request);
    return whenReady(this.get(name, encoding, render), (document) => {
      if (stands) this.shortcuts.add(url, shortcutTo(document, encoding, stands));
      write(request, reply.hijack().raw, document);
    });
  }
}

/** Goes on at once with a value that is at hand, as promises would slow a cached page. */
export function whenReady<Value>(
  value: Value | Promise<Value>,
  use: (value: Value) => unknown,
): unknown {
  return value instanceof Promise ? value.then(use) : use(value);
}
