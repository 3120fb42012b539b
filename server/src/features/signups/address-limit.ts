import { addMs, DAY_MS, type Instant } from '@studio/core';

import type { Scope } from '../../db/store';
import type { Db } from '../../db/tables';
import { rateLimited } from '../../refusal';
import { sha256 } from '../../secrets';

export const MAX_ADDED_PER_ADDRESS = 100;

function hashOf(scope: Scope, address: string): string {
  return sha256(`${scope.studio.id} ${address}`);
}

/** Refuses known people too, so that the refusal tells nothing about who is a client. */
export async function requireRoomFor(scope: Scope, address: string): Promise<void> {
  const oldest = await scope.db
    .selectFrom('form_additions')
    .select('created_at')
    .where('address_hash', '=', hashOf(scope, address))
    .where('created_at', '>', addMs(scope.now, -DAY_MS))
    .orderBy('created_at', 'desc')
    .offset(MAX_ADDED_PER_ADDRESS - 1)
    .limit(1)
    .executeTakeFirst();
  if (!oldest) return;
  throw rateLimited(
    'Too many people have signed up from this connection today. Try again tomorrow, or from another one.',
    MAX_ADDED_PER_ADDRESS,
    Date.parse(oldest.created_at) + DAY_MS - Date.parse(scope.now),
  );
}

/** Kept apart from the client, so that deleting what a script added does not let it start again. */
export async function countAddition(scope: Scope, address: string): Promise<void> {
  await scope.db
    .insertInto('form_additions')
    .values({ address_hash: hashOf(scope, address), created_at: scope.now })
    .execute();
}

export async function forgetOldAdditions(db: Db, now: Instant): Promise<void> {
  await db.deleteFrom('form_additions').where('created_at', '<=', addMs(now, -DAY_MS)).execute();
}
