import { mcpTokenApi } from '@studio/core';
import type { FastifyRequest } from 'fastify';

import { bearerToken, type Routes } from '../http/api';
import { rateGuard } from '../http/limits';
import { Refusal } from '../refusal';
import { mcpUrl } from '../features/assistants/addresses';
import {
  createMcpToken,
  type Grant,
  grantFor,
  listMcpTokens,
  revokeMcpToken,
} from '../features/assistants/tokens';

const MCP_RATE = { max: 1200, minutes: 1 };

export const assistantRoutes: Routes = (api, services) => {
  api.serve(mcpTokenApi.address, () => Promise.resolve({ url: mcpUrl(services) }));
  api.serve(mcpTokenApi.list, (scope, { query }) => listMcpTokens(scope, query));
  api.serve(
    mcpTokenApi.create,
    async (scope, { body }) => ({ ...(await createMcpToken(scope, body)), url: mcpUrl(services) }),
    { unrecorded: true },
  );
  api.serve(mcpTokenApi.revoke, (scope, { id }) => revokeMcpToken(scope, id));

  async function admit(request: FastifyRequest): Promise<void> {
    const { origin } = request.headers;
    if (origin !== undefined && origin !== new URL(mcpUrl(services)).origin) {
      throw new Refusal(403, { code: 'forbidden', message: 'Other sites may not call this.' });
    }
    request.setDecorator('grant', await grantFor(services, bearerToken(request)));
    if (request.method !== 'POST') {
      const message = 'This MCP server is stateless, so it takes only POST.';
      throw new Refusal(405, { code: 'method_not_allowed', message }, { allow: 'POST' });
    }
  }

  api.app.decorateRequest('grant', null);
  api.app.route({
    method: ['POST', 'GET', 'DELETE'],
    url: '/mcp',
    schema: { hide: true },
    onRequest: [rateGuard(api.app, services, MCP_RATE), admit],
    handler: async (request) => {
      // Loaded on first use: most servers never meet an assistant, and the SDK is large.
      const { answerMcp } = await import('../mcp/mcp-server');
      const headers = request.headers as Record<string, string>;
      const asked = new Request(mcpUrl(services), { method: 'POST', headers });
      return answerMcp(services, request.getDecorator<Grant>('grant'), asked, request.body ?? {});
    },
  });
};
