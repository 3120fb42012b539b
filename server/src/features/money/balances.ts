import { type Expression, expressionBuilder, type SqlBool } from 'kysely';

import type { Scope } from '../../db/store';
import type { Tables } from '../../db/tables';

export interface Balance {
  /** Due now: a draft term's debts are left out. */
  owed: number;
  on_account: number;
}

/** A purchase that is owed, and not in a draft term. A pack has no term. */
export function isDue(): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'purchases'>();
  const drafts = eb.selectFrom('terms').select('terms.id').where('terms.status', '=', 'draft');
  return eb('purchases.state', '=', 'owed').and(
    eb('purchases.term_id', 'is', null).or('purchases.term_id', 'not in', drafts),
  );
}

/** One query, for these clients or all. A client who owes nothing and has nothing on account is left out. */
export async function balancesOf(
  scope: Scope,
  clientIds?: readonly string[],
): Promise<Map<string, Balance>> {
  const sums = await scope.db
    .selectFrom('purchases')
    .select((eb) => ['client_id', 'state', eb.fn.sum<number>('amount').as('sum')])
    .where('state', 'in', ['owed', 'on_account'])
    .$if(clientIds !== undefined, (rows) => rows.where('client_id', 'in', clientIds ?? []))
    .where((eb) => eb('state', '=', 'on_account').or(isDue()))
    .groupBy(['state', 'client_id'])
    .execute();
  const balances = new Map<string, Balance>();
  for (const { client_id, state, sum } of sums) {
    balances.set(client_id, { owed: 0, on_account: 0, ...balances.get(client_id), [state]: sum });
  }
  return balances;
}
