import type { FastifyInstance } from 'fastify';

/** For a context whose addresses hold a token: nothing in it is indexed, kept or named as referrer. */
export function keepPrivate(app: FastifyInstance): void {
  app.addHook('onSend', (_request, reply, _payload, done) => {
    void reply.headers({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
    });
    done();
  });
}
