import OAuth2Server from '@node-oauth/oauth2-server';
import type { McpScope } from '@studio/core';
import { omit } from 'lodash-es';
import { z } from 'zod';

import { Refusal } from '../../refusal';
import type { Services } from '../../services';
import { mcpUrl } from './addresses';
import { clientWithId, destinationOf, mayReturnTo } from './oauth-clients';
import { ACCESS_TOKEN_MS, oauthModel, type Owner } from './oauth-model';

/** Tokens are good at `/mcp` alone, so none is issued for anywhere else. */
function isOurs(services: Services, resource: string | undefined): boolean {
  const ours = [mcpUrl(services), services.publicUrl()];
  return resource === undefined || ours.includes(resource.replace(/\/$/, ''));
}

function oauthServer(services: Services): OAuth2Server {
  return new OAuth2Server({
    model: oauthModel(services),
    requirePKCE: true,
    allowEmptyState: true,
    accessTokenLifetime: ACCESS_TOKEN_MS / 1000,
    requireClientAuthentication: { authorization_code: false, refresh_token: false },
  });
}

const authorizeQuery = z.object({
  response_type: z.literal('code'),
  client_id: z.string(),
  redirect_uri: z.string().optional(),
  code_challenge: z.string().regex(/^[\w-]{43}$/),
  code_challenge_method: z.literal('S256'),
  state: z.string().optional(),
  scope: z.string().optional(),
  resource: z.string().optional(),
});

/** An assistant's request to be let in. */
export interface AccessRequest {
  query: z.output<typeof authorizeQuery> & { redirect_uri: string };
  /** As it calls itself. */
  name: string;
  destination: string;
}

function unusable(problem: string): Refusal {
  const message = `The assistant's link cannot be used: ${problem}. Remove the connection there and add it again.`;
  return new Refusal(400, { code: 'invalid', message });
}

/** Refused before she signs in, and never by a redirect to an address that nobody has vouched for. */
export function readAccessRequest(services: Services, given: unknown): AccessRequest {
  const { data, error } = authorizeQuery.safeParse(given);
  if (error) throw unusable(`its ${String(error.issues[0]?.path[0])} is missing or wrong`);
  const client = clientWithId(data.client_id);
  if (!client) throw unusable('it is not registered');
  const { redirect_uri = client.redirect_uris[0] ?? '' } = data;
  if (!mayReturnTo(client, redirect_uri)) throw unusable('it would return to another address');
  if (!isOurs(services, data.resource)) throw unusable(`it is not for ${mcpUrl(services)}`);
  return {
    query: { ...data, redirect_uri },
    name: client.client_name || 'An assistant',
    destination: destinationOf(redirect_uri),
  };
}

/** Gives the address that carries her answer back to the assistant. Null is a no. */
export async function answerAccessRequest(
  services: Services,
  { query }: AccessRequest,
  consent: { studioId: string; scopes: McpScope[] } | null,
): Promise<string> {
  const answer = { ...query, scope: consent?.scopes.join(' '), allowed: String(consent !== null) };
  const owner: Owner = { studioId: consent?.studioId ?? '' };
  const response = new OAuth2Server.Response();
  await oauthServer(services)
    .authorize(new OAuth2Server.Request({ method: 'GET', headers: {}, query: answer }), response, {
      authenticateHandler: { handle: () => owner },
    })
    .catch((error: unknown) => {
      // The library has put these in the address, for the assistant.
      if (!(error instanceof OAuth2Server.OAuthError) || error.code >= 500) throw error;
    });
  return String(response.get('location'));
}

export interface TokenReply {
  status: number;
  body: unknown;
}

function declined(error: string, error_description: string, status = 400): TokenReply {
  return { status, body: { error, error_description } };
}

/** Exchanges a code or a refresh token. The scopes are always those that she chose. */
export async function exchangeForTokens(
  services: Services,
  headers: object,
  form: Partial<Record<string, string>>,
): Promise<TokenReply> {
  if (!isOurs(services, form.resource)) return declined('invalid_target', 'Unknown resource.');
  const body = omit(form, 'scope');
  const request = new OAuth2Server.Request({ method: 'POST', headers, query: {}, body });
  const response = new OAuth2Server.Response();
  try {
    await oauthServer(services).token(request, response);
    return { status: 200, body: response.body };
  } catch (error) {
    if (!(error instanceof OAuth2Server.OAuthError)) throw error;
    if (error.code < 500) return declined(error.name, error.message, error.code);
    const { inner = error } = error;
    if (inner instanceof Refusal && inner.status < 500)
      return declined('invalid_grant', inner.message);
    throw inner;
  }
}
