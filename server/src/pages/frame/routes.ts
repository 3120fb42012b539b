import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { FastifyInstance } from 'fastify';

import { packageRoot } from '../../package-root';
import type { Services } from '../../services';
import { assetPath, fonts } from './assets';

/** Routes that bring their own headers: each gets a Fastify context with no hooks in it. */
export type PageRoutes = (app: FastifyInstance, services: Services) => void | Promise<void>;

export const fontRoutes: PageRoutes = (app) => {
  for (const { file } of fonts) {
    const font = readFileSync(join(packageRoot, 'server/assets', file));
    app.get(assetPath(file), { schema: { hide: true } }, (_request, reply) =>
      reply
        .type('font/woff2')
        .header('cache-control', 'public, max-age=31536000, immutable')
        // A sandboxed frame, as site builders use, counts as another origin.
        .header('access-control-allow-origin', '*')
        .send(font),
    );
  }
};
