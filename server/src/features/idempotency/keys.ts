import { addMs, DAY_MS, type Instant } from '@studio/core';
import type { FastifyRequest } from 'fastify';

import type { Scope } from '../../db/store';
import type { Db } from '../../db/tables';
import { invalid } from '../../refusal';
import { sha256 } from '../../secrets';

const KEPT_MS = 30 * DAY_MS;
const MAX_KEY_LENGTH = 255;

/** Runs inside the write's transaction, so the key is kept exactly when the work is. */
export async function oncePerKey(
  scope: Scope,
  request: FastifyRequest,
  work: () => Promise<unknown>,
): Promise<unknown> {
  const key = request.headers['idempotency-key'];
  if (typeof key !== 'string' || key === '') return work();
  if (key.length > MAX_KEY_LENGTH) {
    throw invalid({ 'Idempotency-Key': `Use at most ${MAX_KEY_LENGTH} characters.` });
  }
  const fingerprint = sha256(JSON.stringify([request.method, request.url, request.body]));
  const first = await scope.db
    .selectFrom('idempotency_keys')
    .select(['fingerprint', 'reply'])
    .where('key', '=', key)
    .executeTakeFirst();
  if (first) {
    if (first.fingerprint === fingerprint) return JSON.parse(first.reply);
    throw invalid({ 'Idempotency-Key': 'This key was used for a different request.' });
  }
  const reply = await work();
  await scope.db
    .insertInto('idempotency_keys')
    .values({ key, fingerprint, reply: JSON.stringify(reply), created_at: scope.now })
    .execute();
  return reply;
}

export async function forgetOldKeys(db: Db, now: Instant): Promise<void> {
  await db.deleteFrom('idempotency_keys').where('created_at', '<', addMs(now, -KEPT_MS)).execute();
}
