import formBody from '@fastify/formbody';
import { mcpScopes } from '@studio/core';

import { mcpUrl, OAUTH_PATHS } from '../features/assistants/addresses';
import { exchangeForTokens } from '../features/assistants/oauth';
import { clientDetails, newClientId } from '../features/assistants/oauth-clients';
import { GRANT_TYPES } from '../features/assistants/oauth-model';
import { rateGuard } from '../http/limits';
import { postedIn } from '../pages/form/posted';
import type { PageRoutes } from '../pages/frame/routes';

// An assistant's servers call for all of its users from a few addresses.
const OAUTH_RATE = { max: 600, minutes: 1 };
const UNLISTED = { schema: { hide: true }, bodyLimit: 16 * 1024 };

/** What an assistant's own program calls. These follow the OAuth standards, not our API's style. */
export const oauthRoutes: PageRoutes = async (app, services) => {
  await app.register(formBody);
  app.addHook('onRequest', rateGuard(app, services, OAUTH_RATE));
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  for (const path of [OAUTH_PATHS.resource, `${OAUTH_PATHS.resource}/mcp`]) {
    app.get(path, UNLISTED, () => ({
      resource: mcpUrl(services),
      resource_name: 'Fitness Studio Admin',
      authorization_servers: [services.publicUrl()],
      scopes_supported: mcpScopes,
      bearer_methods_supported: ['header'],
    }));
  }

  app.get(OAUTH_PATHS.server, UNLISTED, () => {
    const issuer = services.publicUrl();
    return {
      issuer,
      authorization_endpoint: issuer + OAUTH_PATHS.authorize,
      token_endpoint: issuer + OAUTH_PATHS.token,
      registration_endpoint: issuer + OAUTH_PATHS.register,
      scopes_supported: mcpScopes,
      response_types_supported: ['code'],
      grant_types_supported: GRANT_TYPES,
      token_endpoint_auth_methods_supported: ['none'],
      code_challenge_methods_supported: ['S256'],
    };
  });

  app.post(OAUTH_PATHS.register, UNLISTED, ({ body }, reply) => {
    const { data, error } = clientDetails.safeParse(body);
    if (error) {
      const [{ path, message } = { path: [], message: '' }] = error.issues;
      return reply.code(400).send({
        error: path[0] === 'redirect_uris' ? 'invalid_redirect_uri' : 'invalid_client_metadata',
        error_description: `${path.join('.')}: ${message}`,
      });
    }
    return reply.code(201).send({
      ...data,
      client_id: newClientId(data),
      grant_types: GRANT_TYPES,
      response_types: ['code'],
      token_endpoint_auth_method: 'none',
    });
  });

  app.post(OAUTH_PATHS.token, UNLISTED, async (request, reply) => {
    const form = postedIn(request.body);
    const { status, body } = await exchangeForTokens(services, request.headers, form);
    return reply.code(status).send(body);
  });
};
