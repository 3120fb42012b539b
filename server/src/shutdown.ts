import type { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyInstance } from 'fastify';

/** Inside the ten seconds that Docker allows before it kills. */
const GRACE_MS = 8000;
const SWEEP_EVERY_MS = 50;

/** A handler outlives its connection when the caller hangs up. */
function trackHandlers(app: FastifyInstance): Set<Promise<unknown>> {
  const running = new Set<Promise<unknown>>();
  app.addHook('onRoute', (route) => {
    const { handler } = route;
    route.handler = function (request, reply) {
      const answer = handler.call(this, request, reply);
      if (answer instanceof Promise) {
        const forget = (): boolean => running.delete(answer);
        running.add(answer);
        answer.then(forget, forget);
      }
      return answer;
    };
  });
  return running;
}

function trackSockets(app: FastifyInstance): Set<Socket> {
  const open = new Set<Socket>();
  app.server.on('connection', (socket) => {
    open.add(socket.once('close', () => open.delete(socket)));
  });
  return open;
}

/**
 * Makes `app.close()` finish the requests in flight, for a limited time, and then call `release`.
 * Left alone, Node would wait for every kept-alive, unused or stalled connection to hang up.
 */
export function drainOnClose(app: FastifyInstance, release: () => Promise<void>): void {
  const handlers = trackHandlers(app);
  const sockets = trackSockets(app);
  let sweeping: NodeJS.Timeout | undefined;
  let graceOver = Promise.resolve();

  function sweep(): void {
    app.server.closeIdleConnections();
    // Browsers connect ahead of need, and Node does not count that as idle.
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
  }

  app.addHook('preClose', (done) => {
    sweeping = setInterval(sweep, SWEEP_EVERY_MS);
    graceOver = sleep(GRACE_MS, null, { ref: false }).then(() => app.server.closeAllConnections());
    done();
  });
  app.addHook('onClose', async () => {
    clearInterval(sweeping);
    await Promise.race([Promise.allSettled(handlers), graceOver]);
    await release();
  });
}
