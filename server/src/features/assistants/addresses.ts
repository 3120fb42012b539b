import type { Services } from '../../services';

export const OAUTH_PATHS = {
  authorize: '/oauth/authorize',
  token: '/oauth/token',
  register: '/oauth/register',
  resource: '/.well-known/oauth-protected-resource',
  server: '/.well-known/oauth-authorization-server',
};

export function mcpUrl({ publicUrl }: Services): string {
  return `${publicUrl()}/mcp`;
}
