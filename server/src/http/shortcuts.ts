import type { IncomingMessage, ServerResponse } from 'node:http';

import type { FastifyInstance } from 'fastify';
import { LRUCache } from 'lru-cache';

const MAX_BYTES = 8_000_000;

export interface Shortcut {
  /** Answers from memory and says so, or leaves the request to its route. */
  answer: (request: IncomingMessage, response: ServerResponse) => boolean;
  /** Roughly what it keeps in memory. */
  bytes: number;
}

/**
 * Lets a route answer a repeat of a GET ahead of routing, which is an eighth of what a cached page
 * costs. No hook runs, so it suits only replies that are the same for everyone.
 */
export class Shortcuts {
  /** While false, every request takes its route. */
  open = true;
  private readonly byAddress = new LRUCache<string, Shortcut>({
    maxSize: MAX_BYTES,
    sizeCalculation: ({ bytes }, address) => bytes + address.length,
  });

  constructor(app: FastifyInstance) {
    app.server.removeAllListeners('request').on('request', (request, response) => {
      const { method, url = '' } = request;
      const shortcut = this.open && method === 'GET' ? this.byAddress.get(url) : undefined;
      if (!shortcut?.answer(request, response)) app.routing(request, response);
    });
    app.addHook('preClose', (done) => {
      this.open = false;
      done();
    });
  }

  add(address: string, shortcut: Shortcut): void {
    this.byAddress.set(address, shortcut);
  }
}
