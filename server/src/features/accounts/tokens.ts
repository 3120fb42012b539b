import { addMs, DAY_MS, type Instant, MINUTE_MS } from '@studio/core';
import { chunk } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { Db } from '../../db/tables';
import { accountDeleted, type Refusal, unauthorized } from '../../refusal';
import { newToken, sha256 } from '../../secrets';
import type { Services } from '../../services';

const IDLE_LIFETIME_MS = 90 * DAY_MS;
const ORPHAN_LIFETIME_MS = 365 * DAY_MS;
const TOKENS_PER_INSERT = 1000;
/** Recording every use would turn each read into a write. */
const RECORD_USE_EVERY_MS = 10 * MINUTE_MS;

export async function issueToken(scope: Scope): Promise<string> {
  const token = newToken();
  await scope.db
    .insertInto('sign_in_tokens')
    .values({ token_hash: sha256(token), last_used_at: scope.now })
    .execute();
  return token;
}

async function whyRefused(db: Db, hash: string): Promise<Refusal> {
  const orphan = await db
    .selectFrom('orphaned_tokens')
    .select('token_hash')
    .where('token_hash', '=', hash)
    .executeTakeFirst();
  return orphan ? accountDeleted() : unauthorized('Sign in to continue.');
}

export async function studioForToken(
  { store, clock, log }: Services,
  token: string,
): Promise<Scope> {
  const now = clock();
  const hash = sha256(token);
  const found = await store.shared
    .selectFrom('sign_in_tokens')
    .innerJoin('studios', 'studios.id', 'sign_in_tokens.studio_id')
    .selectAll('studios')
    .select('last_used_at')
    .where('token_hash', '=', hash)
    .where('last_used_at', '>', addMs(now, -IDLE_LIFETIME_MS))
    .executeTakeFirst();
  if (!found) throw await whyRefused(store.shared, hash);
  const { last_used_at: lastUsed, ...studio } = found;
  if (lastUsed < addMs(now, -RECORD_USE_EVERY_MS)) {
    // On a full disk this fails, and reading should still work.
    await store.shared
      .updateTable('sign_in_tokens')
      .set({ last_used_at: now })
      .where('token_hash', '=', hash)
      .execute()
      .catch((error: unknown) => {
        log('recording a token use failed', error);
      });
  }
  return store.scope(studio);
}

export async function revokeToken(scope: Scope, token: string): Promise<void> {
  await scope.db.deleteFrom('sign_in_tokens').where('token_hash', '=', sha256(token)).execute();
}

export async function revokeOtherTokens(scope: Scope, kept: string): Promise<void> {
  await scope.db.deleteFrom('sign_in_tokens').where('token_hash', '!=', sha256(kept)).execute();
}

/** Ends every token, keeping only its hash, so that each phone learns that the account has gone. */
export async function orphanTokens({ db, shared, now }: Scope): Promise<void> {
  const tokens = await db.deleteFrom('sign_in_tokens').returning('token_hash').execute();
  for (const batch of chunk(tokens, TOKENS_PER_INSERT)) {
    const rows = batch.map((token) => ({ ...token, orphaned_at: now }));
    await shared.insertInto('orphaned_tokens').values(rows).execute();
  }
}

export async function forgetIdleTokens(db: Db, now: Instant): Promise<void> {
  await db
    .deleteFrom('orphaned_tokens')
    .where('orphaned_at', '<=', addMs(now, -ORPHAN_LIFETIME_MS))
    .execute();
  await db
    .deleteFrom('sign_in_tokens')
    .where('last_used_at', '<=', addMs(now, -IDLE_LIFETIME_MS))
    .execute();
}
