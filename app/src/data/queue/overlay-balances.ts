import type { DueBalance } from '@studio/core';

import { isRefused, type QueueItem } from './items';

/** All that is due from each client, by id. One who is missing owes nothing. */
export type Balances = ReadonlyMap<string, string>;

export function layOverBalances(
  listed: readonly DueBalance[],
  items: readonly QueueItem[],
): Balances {
  const balances = new Map(listed.map(({ client_id, owed }) => [client_id, owed]));
  for (const item of items) {
    if (isRefused(item)) continue;
    // Release 0.1.0 recorded only what a payment left on its own booking.
    const left = item.client_owes ?? (item.kind === 'payment' ? item.still_owed : undefined);
    if (left !== undefined) balances.set(item.client.id, left);
  }
  return balances;
}
