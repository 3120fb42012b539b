import type { AddressInfo } from 'node:net';

import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { channels, MINUTE_MS } from '@studio/core';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { sql } from 'kysely';

import { version } from '../../package.json';
import { advanceQueues } from './features/signups/waiting-list';
import { Api } from './http/api';
import { compressReplies } from './http/compression';
import { answerErrors } from './http/errors';
import { originOf } from './http/public-url';
import { Shortcuts } from './http/shortcuts';
import { serveWebApp } from './http/web-app';
import { answerErrorsWithPages, answerUnknownAddresses } from './pages/frame/send';
import { apiRoutes, pageRoutes } from './routes';
import type { Environment, Services } from './services';
import { drainOnClose } from './shutdown';
import { keepHouse } from './workflows/housekeeping';

const BODY_LIMIT = 1024 * 1024;

export interface RunningServer {
  app: FastifyInstance;
  services: Services;
  url: string;
}

/** An action with nothing to say may send no body at all. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parse(request, body === '' ? '{}' : body, done),
  );
}

async function serveApi(app: FastifyInstance, services: Services): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        'connect-src': ["'self'", 'https:', 'blob:', 'data:'],
        'img-src': ["'self'", 'blob:', 'data:'],
        // It would break the web app on a home network, which has no certificate.
        'upgrade-insecure-requests': null,
      },
    },
  });
  await compressReplies(app);
  const api = new Api(app, services);
  for (const routes of apiRoutes) await routes(api, services);
  await serveWebApp(app);
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  app.get('/health', { schema: { security: [] } }, async () => {
    await sql`select 1`.execute(services.store.shared);
    return { status: 'ok', version };
  });
}

function repeatHousekeeping(app: FastifyInstance, services: Services): void {
  let running = keepHouse(services);
  const timer = setInterval(() => {
    running = running.then(() => keepHouse(services));
  }, MINUTE_MS).unref();
  app.addHook('onClose', async () => {
    clearInterval(timer);
    await running;
  });
}

/** Listens until `app.close()`, which also closes the store. `extend` adds the stand-in's controls. */
export async function startServer(
  environment: Environment,
  extend?: (app: FastifyInstance, services: Services) => void,
): Promise<RunningServer> {
  const { settings, store, log } = environment;
  const app = Fastify({
    bodyLimit: BODY_LIMIT,
    trustProxy: settings.TRUST_PROXY,
    requestTimeout: MINUTE_MS,
  });
  let url = '';
  const publicUrl = (): string => settings.PUBLIC_URL ?? url;
  const services = { ...environment, publicUrl, shortcuts: new Shortcuts(app) };
  store.finishWrite = advanceQueues;
  store.sending = {
    channels: channels.filter((channel) => environment.gateways.messaging[channel]),
    dailyLimit: settings.DAILY_MESSAGE_LIMIT,
  };

  drainOnClose(app, store.close);
  app.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  acceptEmptyJson(app);
  answerErrors(app, log);
  answerUnknownAddresses(app);
  extend?.(app, services);
  await app.register(rateLimit, { global: false });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fitness Studio Admin', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
  });

  // In a context of its own, so that its hooks cost the public pages nothing.
  await app.register((context) => serveApi(context, services));
  for (const routes of pageRoutes) {
    await app.register(async (context) => {
      answerErrorsWithPages(context, log);
      await routes(context, services);
    });
  }
  repeatHousekeeping(app, services);

  await app.listen({ port: settings.PORT, host: settings.HOST });
  url = originOf(app.server.address() as AddressInfo);
  return { app, services, url };
}
