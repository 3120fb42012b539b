import { join } from 'node:path';

import serveFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { packageRoot } from '../package-root';

/** Expo names scripts, fonts and images by their content. */
const CONTENT_NAMED = /[.-][0-9a-f]{32}[.@]/;

/** Serves the phone app's web build at `/app/`. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(serveFiles, {
    root: join(packageRoot, 'dist/web'),
    prefix: '/app/',
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const lasting = CONTENT_NAMED.test(path);
      response.setHeader(
        'cache-control',
        lasting ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  for (const path of ['/', '/app']) {
    app.get(path, { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
  }
}
