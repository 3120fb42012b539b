import { chunk, groupBy, isMatch, keyBy } from 'lodash-es';

import type { Scope } from '../../db/store';
import { accountsFrom, entriesOf, storedPurchases } from './account';
import { balancesOf } from './balances';
import { notAmong, purchasesOf, totalsOf } from './derived';
import { dueOn, totalOf, workOut } from './work-out';

const CLIENTS_AT_ONCE = 200;

async function mismatchesOf(scope: Scope, clientIds: string[]): Promise<string[]> {
  const accounts = new Map(accountsFrom(await entriesOf(scope, clientIds)));
  const storedFor = groupBy(await storedPurchases(scope, clientIds), 'client_id');
  const balances = await balancesOf(scope, clientIds);
  const refIds = [...accounts.values()].flatMap(({ items }) => [...items.keys()]);
  const totals = keyBy(
    await scope.db.selectFrom('item_totals').selectAll().where('ref_id', 'in', refIds).execute(),
    'ref_id',
  );
  return clientIds.flatMap((id) => {
    const account = accounts.get(id) ?? workOut([]);
    const stored = storedFor[id] ?? [];
    const found = [...account.items]
      .filter(([refId, item]) => !isMatch(totals[refId] ?? {}, totalsOf(item)))
      .map(([refId]) => `The totals of ${refId} do not follow from client ${id}'s account.`);
    const wanted = purchasesOf(account, stored);
    if (notAmong(wanted, stored).length + notAmong(stored, wanted).length > 0) {
      found.push(`Client ${id}'s purchases do not follow from their account.`);
    }
    const { owed = 0, on_account = 0 } = balances.get(id) ?? {};
    if (owed !== dueOn(account) || on_account !== totalOf(account.onAccount)) {
      found.push(`Client ${id}'s balance does not follow from their account.`);
    }
    return found;
  });
}

async function unpriced(scope: Scope, table: 'bookings' | 'packs'): Promise<string[]> {
  const rows = await scope.db
    .selectFrom(table)
    .select('id')
    .where('id', 'not in', (eb) => eb.selectFrom('item_totals').select('ref_id'))
    .execute();
  return rows.map(({ id }) => `${id} is among the ${table} but on nobody's account.`);
}

/** Works every account out afresh, and checks each kept figure against it. */
export async function accountMismatches(scope: Scope): Promise<string[]> {
  const clients = await scope.db.selectFrom('clients').select('id').execute();
  const found = [...(await unpriced(scope, 'bookings')), ...(await unpriced(scope, 'packs'))];
  for (const batch of chunk(clients, CLIENTS_AT_ONCE)) {
    const clientIds = batch.map(({ id }) => id);
    found.push(...(await mismatchesOf(scope, clientIds)));
  }
  return found;
}
