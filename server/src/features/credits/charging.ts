import { type Instant, planCharges, type Standing } from '@studio/core';

import type { Scope } from '../../db/store';
import { Refusal } from '../../refusal';
import { appendToLedger } from './ledger';

/** Who counts in a term, among `considered`, or among everyone when that is left out. */
export interface Headcount {
  termId: string;
  counting: ReadonlySet<string>;
  considered?: readonly string[];
}

function insufficientCredits(needed: number, balance: number): Refusal {
  const credits = needed === 1 ? '1 credit' : `${needed} credits`;
  const message = `This needs ${credits} and you have ${balance}. Buy credits to continue.`;
  return new Refusal(402, { code: 'insufficient_credits', message, needed, balance });
}

export async function standingsOf(scope: Scope, headcount: Headcount): Promise<Standing[]> {
  const { termId, counting, considered } = headcount;
  const history = await scope.db
    .selectFrom('credit_ledger')
    .select(['client_id', 'delta', 'created_at'])
    .where('term_id', '=', termId)
    .$if(considered !== undefined, (rows) => rows.where('client_id', 'in', considered ?? []))
    .orderBy('client_id')
    .orderBy('seq')
    .$narrowType<{ client_id: string }>()
    .execute();
  const chargedAt = new Map<string, Instant | null>([...counting].map((id) => [id, null]));
  for (const { client_id, delta, created_at } of history) {
    chargedAt.set(client_id, delta < 0 ? created_at : null);
  }
  return [...chargedAt].map(([client_id, charged_at]) => ({
    client_id,
    charged_at,
    counts: counting.has(client_id),
  }));
}

/** Brings an active term's charges in line with who counts. Nothing else charges or refunds. */
export async function settleCharges(scope: Scope, headcount: Headcount): Promise<void> {
  const { charge, refund } = planCharges(await standingsOf(scope, headcount), scope.now);
  const balance = scope.studio.credit_balance;
  if (charge.length > balance + refund.length) throw insufficientCredits(charge.length, balance);

  const { termId, considered } = headcount;
  await appendToLedger(
    scope,
    'removal',
    refund.map((client_id) => ({ client_id, delta: 1 })),
    termId,
  );
  await appendToLedger(
    scope,
    considered ? 'booking' : 'activation',
    charge.map((client_id) => ({ client_id, delta: -1 })),
    termId,
  );
}
