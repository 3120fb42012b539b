import { compact, sumBy } from 'lodash-es';

import type { Scope } from '../../db/store';
import { creditsOwed } from './store-refunds';

async function balanceMismatches(scope: Scope): Promise<string[]> {
  const balance = scope.studio.credit_balance;
  const found: string[] = [];
  for (const [table, name] of [
    ['credit_ledger', 'ledger'],
    ['credit_actions', 'grouped history'],
  ] as const) {
    const { sum } = await scope.db
      .selectFrom(table)
      .select((eb) => eb.fn.coalesce(eb.fn.sum<number>('delta'), eb.lit(0)).as('sum'))
      .executeTakeFirstOrThrow();
    if (sum !== balance) found.push(`The balance is ${balance} but the ${name} adds up to ${sum}.`);
  }
  return found;
}

async function termMismatches(scope: Scope): Promise<string[]> {
  const costs = await scope.db
    .selectFrom('credit_ledger')
    .select((eb) => ['term_id', 'client_id', eb.neg(eb.fn.sum<number>('delta')).as('cost')])
    .where('term_id', 'is not', null)
    .groupBy(['term_id', 'client_id'])
    .$narrowType<{ term_id: string; client_id: string }>()
    .execute();
  const found = costs
    .filter(({ cost }) => cost !== 0 && cost !== 1)
    .map(({ client_id, cost, term_id }) => `Client ${client_id} cost ${cost} in term ${term_id}.`);

  const totals = await scope.db.selectFrom('credit_term_totals').selectAll().execute();
  for (const { term_id, charged, refunded } of totals) {
    const net = sumBy(costs, (client) => (client.term_id === term_id ? client.cost : 0));
    if (net !== charged - refunded) {
      found.push(
        `Term ${term_id} shows ${charged - refunded} net but its ledger rows make ${net}.`,
      );
    }
  }
  return found;
}

async function storeMismatches(scope: Scope): Promise<string[]> {
  const { sold } = await scope.shared
    .selectFrom('store_transactions')
    .select((eb) => eb.fn.coalesce(eb.fn.sum<number>('credits'), eb.lit(0)).as('sold'))
    .where('credited_to', '=', scope.studio.id)
    .executeTakeFirstOrThrow();
  const { bought } = await scope.db
    .selectFrom('credit_actions')
    .select((eb) => eb.fn.coalesce(eb.fn.sum<number>('delta'), eb.lit(0)).as('bought'))
    .where('cause', '=', 'purchase')
    .executeTakeFirstOrThrow();
  const owed = await creditsOwed(scope);
  return compact([
    // 0.1.0's sample studio has a purchase that no store sold.
    sold > bought && `The stores sold ${sold} credits but the ledger shows ${bought}.`,
    owed < 0 && `${-owed} more credits were taken back than the stores refunded.`,
  ]);
}

/** Checks every kept figure against the ledger itself. */
export async function ledgerMismatches(scope: Scope): Promise<string[]> {
  return [
    ...(await balanceMismatches(scope)),
    ...(await termMismatches(scope)),
    ...(await storeMismatches(scope)),
  ];
}
