import { type Instant, planCharges, type Standing } from '@studio/core';
import { groupBy, keyBy, map, minBy } from 'lodash-es';

import type { Scope } from '../../db/store';
import { Refusal } from '../../refusal';
import { appendToLedger } from './ledger';

/** Who counts in a term, among `considered`, or among everyone when that is left out. */
export interface Headcount {
  termId: string;
  counting: ReadonlySet<string>;
  considered?: readonly string[];
}

export function insufficientCredits(needed: number, balance: number): Refusal {
  const credits = needed === 1 ? '1 credit' : `${needed} credits`;
  const message = `This needs ${credits} and you have ${balance}. Buy credits to continue.`;
  return new Refusal(402, { code: 'insufficient_credits', message, needed, balance });
}

/** A standing, and the client under whom the ledger has its charge. They differ after a merge. */
type LedgerStanding = Standing & { charged_as: string };

/** The records that were merged into each of these clients. */
async function formerIds(scope: Scope, among?: readonly string[]): Promise<[string, string[]][]> {
  const merged = await scope.db
    .selectFrom('clients')
    .select(['id', 'merged_into'])
    .where('merged_into', 'is not', null)
    .$if(among !== undefined, (rows) => rows.where('merged_into', 'in', among ?? []))
    .execute();
  return Object.entries(groupBy(merged, 'merged_into')).map(([id, rows]) => [id, map(rows, 'id')]);
}

export async function standingsOf(scope: Scope, headcount: Headcount): Promise<LedgerStanding[]> {
  const { termId, counting, considered } = headcount;
  const merges = await formerIds(scope, considered);
  const everyId = [...(considered ?? []), ...merges.flatMap(([, former]) => former)];
  const history = await scope.db
    .selectFrom('credit_ledger')
    .select(['client_id', 'delta', 'created_at'])
    .where('term_id', '=', termId)
    .$if(considered !== undefined, (rows) => rows.where('client_id', 'in', everyId))
    .orderBy('client_id')
    .orderBy('seq')
    .$narrowType<{ client_id: string }>()
    .execute();
  const chargedAt = new Map<string, Instant | null>([...counting].map((id) => [id, null]));
  for (const { client_id, delta, created_at } of history) {
    chargedAt.set(client_id, delta < 0 ? created_at : null);
  }

  // A merged client stands on the oldest of their records' charges. Any other counts for nobody.
  const swapped = new Map<string, string>();
  for (const [id, former] of merges) {
    const oldest = minBy([id, ...former], (each) => chargedAt.get(each));
    if (oldest !== undefined) swapped.set(id, oldest).set(oldest, id);
  }
  return [...new Set([...chargedAt.keys(), ...swapped.keys()])].map((client_id) => {
    const charged_as = swapped.get(client_id) ?? client_id;
    const charged_at = chargedAt.get(charged_as) ?? null;
    return { client_id, charged_as, charged_at, counts: counting.has(client_id) };
  });
}

/** Brings an active term's charges in line with who counts. Nothing else charges or refunds. */
export async function settleCharges(scope: Scope, headcount: Headcount): Promise<void> {
  const standings = await standingsOf(scope, headcount);
  const { charge, refund } = planCharges(standings, scope.now);
  const balance = scope.studio.credit_balance;
  if (charge.length > balance + refund.length) throw insufficientCredits(charge.length, balance);

  const { termId, considered } = headcount;
  const standingOf = keyBy(standings, 'client_id');
  await appendToLedger(
    scope,
    'removal',
    refund.map((id) => ({ client_id: standingOf[id]?.charged_as, delta: 1 })),
    termId,
  );
  await appendToLedger(
    scope,
    considered ? 'booking' : 'activation',
    charge.map((client_id) => ({ client_id, delta: -1 })),
    termId,
  );
}
