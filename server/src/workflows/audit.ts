import { planCharges } from '@studio/core';

import { rehearse } from '../db/rehearse';
import type { Scope, Store } from '../db/store';
import { ledgerMismatches } from '../features/credits/audit';
import { accountMismatches } from '../features/money/audit';
import { activeTermIds } from '../features/schedule/term-lists';
import { seatMismatches } from '../features/seats/audit';
import { termStandings } from './credit-quotes';

async function unsettledCharges(scope: Scope): Promise<string[]> {
  const found: string[] = [];
  for (const termId of await activeTermIds(scope)) {
    const { charge, refund } = planCharges(await termStandings(scope, termId), scope.now);
    for (const id of charge)
      found.push(`Client ${id} counts in term ${termId} but is not charged.`);
    for (const id of refund) found.push(`Client ${id} left term ${termId} but is not refunded.`);
  }
  return found;
}

const CHECKS = [ledgerMismatches, unsettledCharges, seatMismatches, accountMismatches];

/** Says what is wrong with a studio's kept figures. It holds the lock, so the server may be running. */
export function auditStudio(store: Store, studioId: string): Promise<string[]> {
  return rehearse(store, studioId, async (scope) => {
    const found: string[] = [];
    for (const check of CHECKS) found.push(...(await check(scope)));
    return found;
  });
}
