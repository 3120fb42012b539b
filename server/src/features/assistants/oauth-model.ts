import type OAuth2Server from '@node-oauth/oauth2-server';
import { addMs, HOUR_MS, type McpScope, MINUTE_MS } from '@studio/core';

import { newToken, sha256 } from '../../secrets';
import type { Services } from '../../services';
import { clientWithId, destinationOf, mayReturnTo } from './oauth-clients';
import { createMcpToken } from './tokens';

export const GRANT_TYPES = ['authorization_code', 'refresh_token'];
export const ACCESS_TOKEN_MS = HOUR_MS;
const CODE_MS = 5 * MINUTE_MS;

/** The library's "user": the studio, and its grant once there is one. */
export interface Owner {
  studioId: string;
  label?: string;
  grantId?: string;
}

type Model = OAuth2Server.AuthorizationCodeModel & OAuth2Server.RefreshTokenModel;

/** Storage for the OAuth library. Only hashes are kept, and expiry follows the server's clock. */
export function oauthModel({ store, clock }: Services): Model {
  const db = store.shared;
  return {
    getClient(id) {
      const details = clientWithId(id);
      return Promise.resolve(
        details && { id, grants: GRANT_TYPES, redirectUris: details.redirect_uris },
      );
    },

    validateRedirectUri(uri, { id }) {
      const details = clientWithId(id);
      return Promise.resolve(details !== undefined && mayReturnTo(details, uri));
    },

    generateAccessToken: () => Promise.resolve(`mcp_${newToken()}`),

    async saveAuthorizationCode(code, client, user) {
      await db.deleteFrom('oauth_codes').where('expires_at', '<', clock()).execute();
      await store.write((user as Owner).studioId, (scope) =>
        scope.db
          .insertInto('oauth_codes')
          .values({
            code_hash: sha256(code.authorizationCode),
            oauth_client: client.id,
            redirect_uri: code.redirectUri,
            code_challenge: code.codeChallenge ?? '',
            scopes: code.scope as McpScope[],
            expires_at: addMs(scope.now, CODE_MS),
          })
          .execute(),
      );
      return { ...code, client, user };
    },

    async getAuthorizationCode(authorizationCode) {
      const row = await db
        .selectFrom('oauth_codes')
        .selectAll()
        .where('code_hash', '=', sha256(authorizationCode))
        .executeTakeFirst();
      if (!row) return undefined;
      const name = clientWithId(row.oauth_client)?.client_name ?? '';
      const label = name || destinationOf(row.redirect_uri);
      return {
        authorizationCode,
        expiresAt: new Date(Date.now() + Date.parse(row.expires_at) - Date.parse(clock())),
        redirectUri: row.redirect_uri,
        scope: row.scopes,
        codeChallenge: row.code_challenge,
        codeChallengeMethod: 'S256',
        client: { id: row.oauth_client, grants: GRANT_TYPES },
        user: { studioId: row.studio_id, label } satisfies Owner,
      };
    },

    async revokeAuthorizationCode({ authorizationCode }) {
      const { numDeletedRows } = await db
        .deleteFrom('oauth_codes')
        .where('code_hash', '=', sha256(authorizationCode))
        .executeTakeFirstOrThrow();
      return numDeletedRows > 0;
    },

    async getRefreshToken(refreshToken) {
      const grant = await db
        .selectFrom('mcp_tokens')
        .selectAll()
        .where((eb) => eb.and({ refresh_hash: sha256(refreshToken), revoked: false }))
        .executeTakeFirst();
      return (
        grant && {
          refreshToken,
          scope: grant.scopes,
          client: { id: grant.oauth_client ?? '', grants: GRANT_TYPES },
          user: { studioId: grant.studio_id, grantId: grant.id } satisfies Owner,
        }
      );
    },

    async revokeToken({ refreshToken }) {
      const { numUpdatedRows } = await db
        .updateTable('mcp_tokens')
        .set({ refresh_hash: null })
        .where('refresh_hash', '=', sha256(refreshToken))
        .executeTakeFirstOrThrow();
      return numUpdatedRows > 0;
    },

    async saveToken(token, client, user) {
      const { studioId, grantId, label = '' } = user as Owner;
      const { accessToken, refreshToken = '', scope: scopes } = token as OAuth2Server.Token;
      await store.write(studioId, async (scope) => {
        const id =
          grantId ?? (await createMcpToken(scope, { label, scopes: scopes as McpScope[] })).id;
        await scope.db
          .updateTable('mcp_tokens')
          .set({
            oauth_client: client.id,
            token_hash: sha256(accessToken),
            refresh_hash: sha256(refreshToken),
            expires_at: addMs(scope.now, ACCESS_TOKEN_MS),
          })
          .where('id', '=', id)
          .execute();
      });
      return { ...token, accessToken, client, user };
    },

    // `grantFor` checks access tokens, as it does pasted ones.
    getAccessToken: () => Promise.resolve(undefined),
  };
}
