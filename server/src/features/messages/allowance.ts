import { addMs, DAY_MS } from '@studio/core';
import { sumBy } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { BatchRow } from '../../db/tables/messages';
import { rateLimited } from '../../refusal';
import { hasAddedCredits } from '../credits/ledger';

/** Anyone can open a studio, and it sends on the operator's account. */
const NEW_STUDIO_LIMIT = 100;

async function dailyLimitOf(scope: Scope): Promise<number> {
  const { dailyLimit } = scope.sending;
  return (await hasAddedCredits(scope)) ? dailyLimit : Math.min(dailyLimit, NEW_STUDIO_LIMIT);
}

function sentInLastDay(scope: Scope): Promise<Pick<BatchRow, 'recipient_count' | 'created_at'>[]> {
  return scope.db
    .selectFrom('message_batches')
    .select(['recipient_count', 'created_at'])
    .where('route', '=', 'server')
    .where('created_at', '>', addMs(scope.now, -DAY_MS))
    .orderBy('created_at')
    .execute();
}

export async function allowanceLeft(scope: Scope): Promise<number> {
  return (await dailyLimitOf(scope)) - sumBy(await sentInLastDay(scope), 'recipient_count');
}

export async function requireAllowance(scope: Scope, adding: number): Promise<void> {
  const limit = await dailyLimitOf(scope);
  const recent = await sentInLastDay(scope);
  const left = limit - sumBy(recent, 'recipient_count');
  if (adding <= left) return;

  const full = scope.sending.dailyLimit;
  const raise = limit < full ? ` Buying credits raises the limit to ${full}.` : '';
  let room = left;
  const freeing = recent.find(({ recipient_count }) => (room += recipient_count) >= adding);
  throw rateLimited(
    `Your studio can send ${limit} messages in 24 hours, and ${Math.max(0, left)} are left. Choose a smaller group, or send it later.${raise}`,
    limit,
    Date.parse(freeing?.created_at ?? scope.now) + DAY_MS - Date.parse(scope.now),
  );
}
