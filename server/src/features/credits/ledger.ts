import { newId } from '../../db/ids';
import { insertRows } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { CreditCause, LedgerReason } from '../../db/tables/credits';
import { storeStudio } from '../accounts/studio';

const REASONS: Record<CreditCause, LedgerReason> = {
  signup: 'signup',
  purchase: 'purchase',
  grant: 'purchase',
  store_refund: 'purchase',
  refund_reversed: 'purchase',
  activation: 'term_charge',
  booking: 'term_charge',
  removal: 'refund',
};

interface Entry {
  delta: number;
  client_id?: string;
  store_txn_id?: string;
}

async function addToTermTotals(scope: Scope, termId: string, delta: number): Promise<void> {
  const charged = Math.max(0, -delta);
  const refunded = Math.max(0, delta);
  await scope.db
    .insertInto('credit_term_totals')
    .values({ term_id: termId, charged, refunded })
    .onConflict((clash) =>
      clash.columns(['studio_id', 'term_id']).doUpdateSet((eb) => ({
        charged: eb('credit_term_totals.charged', '+', charged),
        refunded: eb('credit_term_totals.refunded', '+', refunded),
      })),
    )
    .execute();
}

/** The only code that changes a balance. The entries appear in Billing as one action. */
export async function appendToLedger(
  scope: Scope,
  cause: CreditCause,
  entries: readonly Entry[],
  termId: string | null = null,
): Promise<void> {
  if (entries.length === 0) return;
  const last = await scope.db
    .selectFrom('credit_ledger')
    .select('seq')
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  const firstSeq = (last?.seq ?? 0) + 1;
  const opening = scope.studio.credit_balance;
  const common = { term_id: termId, by_client: scope.byClient ?? false, created_at: scope.now };

  let balance = opening;
  const rows = entries.map(({ delta, client_id = null, store_txn_id = null }, index) => {
    balance += delta;
    const reason = REASONS[cause];
    return {
      id: newId(),
      ...common,
      seq: firstSeq + index,
      delta,
      reason,
      client_id,
      store_txn_id,
      balance_after: balance,
    };
  });
  const delta = balance - opening;
  await insertRows(scope, 'credit_ledger', rows);
  await insertRows(scope, 'credit_actions', [
    {
      ...common,
      cause,
      delta,
      first_seq: firstSeq,
      last_seq: firstSeq + rows.length - 1,
      balance_after: balance,
    },
  ]);
  if (termId !== null) await addToTermTotals(scope, termId, delta);
  await storeStudio(scope, { credit_balance: balance });
}

/** Bought or granted, beyond the free ones. A purchase that its store took back does not count. */
export async function hasAddedCredits(scope: Scope): Promise<boolean> {
  const { added } = await scope.db
    .selectFrom('credit_actions')
    .select((eb) => eb.fn.sum<number | null>('delta').as('added'))
    .where('cause', 'in', ['purchase', 'grant', 'store_refund', 'refund_reversed'])
    .executeTakeFirstOrThrow();
  return (added ?? 0) > 0;
}
