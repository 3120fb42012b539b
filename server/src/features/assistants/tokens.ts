import { randomUUID } from 'node:crypto';

import {
  addMs,
  type McpScope,
  type McpToken,
  MINUTE_MS,
  type NewMcpToken,
  type Page,
  type PageQuery,
} from '@studio/core';

import { pageOf } from '../../db/paging';
import { requireRoom, rowById } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { StudioRow } from '../../db/tables/accounts';
import { conflict, notFound, Refusal, unauthorized } from '../../refusal';
import { newToken, sha256 } from '../../secrets';
import type { Services } from '../../services';
import { OAUTH_PATHS } from './addresses';

const MAX_LIVE_TOKENS = 20;

/** What a token lets an assistant do, and where. */
export interface Grant {
  studio: StudioRow;
  scopes: McpScope[];
}

export function requireRoomToConnect(scope: Scope): Promise<void> {
  const live = scope.db.selectFrom('mcp_tokens').where('revoked', '=', false);
  return requireRoom(live, { limit: MAX_LIVE_TOKENS, of: 'connections' });
}

export async function createMcpToken(
  scope: Scope,
  { id = randomUUID(), ...input }: NewMcpToken,
): Promise<McpToken & { token: string }> {
  if (await rowById(scope, 'mcp_tokens', id)) {
    throw conflict(
      'already_issued',
      'This connection was created, but its token cannot be sent again. Revoke it and create another.',
    );
  }
  await requireRoomToConnect(scope);
  const token = `mcp_${newToken()}`;
  const saved = await scope.db
    .insertInto('mcp_tokens')
    .values({
      ...input,
      id,
      token_hash: sha256(token),
      revoked: false,
      created_at: scope.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return { ...saved, token };
}

export function listMcpTokens(scope: Scope, query: PageQuery): Promise<Page<McpToken>> {
  const order = { by: ['created_at', 'id'], descending: true };
  return pageOf(scope.db.selectFrom('mcp_tokens').selectAll(), query, order, (token) => token);
}

export function revokeMcpToken(scope: Scope, id: string): Promise<McpToken> {
  return scope.db
    .updateTable('mcp_tokens')
    .set({ revoked: true })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('connection'));
}

/** Its header is how an assistant that has only our address finds where to sign in. */
function notLetIn({ publicUrl }: Services): Refusal {
  const { status, detail } = unauthorized(
    'This token is unknown, expired or revoked. Sign in again, or create another under Connections.',
  );
  const challenge = `Bearer resource_metadata="${publicUrl()}${OAUTH_PATHS.resource}"`;
  return new Refusal(status, detail, { 'www-authenticate': challenge });
}

/** Checks the token and notes its use, to the minute. */
export async function grantFor(services: Services, token: string): Promise<Grant> {
  const { store, clock, log } = services;
  const now = clock();
  const token_hash = sha256(token);
  const { scopes, last_used_at, ...studio } = await store.shared
    .selectFrom('mcp_tokens')
    .innerJoin('studios', 'studios.id', 'mcp_tokens.studio_id')
    .selectAll('studios')
    .select(['scopes', 'last_used_at'])
    .where((eb) => eb.and({ token_hash, revoked: false }))
    .where((eb) => eb('expires_at', 'is', null).or('expires_at', '>', now))
    .executeTakeFirstOrThrow(() => notLetIn(services));
  if (last_used_at === null || last_used_at < addMs(now, -MINUTE_MS)) {
    await store
      .write(studio.id, ({ db }) =>
        db
          .updateTable('mcp_tokens')
          .set({ last_used_at: now })
          .where('token_hash', '=', token_hash)
          .execute(),
      )
      .catch((error: unknown) => {
        log('recording an assistant token use failed', error);
      });
  }
  return { studio, scopes };
}
