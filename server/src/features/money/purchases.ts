import type { Page, Purchase, PurchaseQuery, TermStatus } from '@studio/core';
import type { SelectQueryBuilder } from 'kysely';

import { matching, requireReferences } from '../../db/filters';
import { pageOf } from '../../db/paging';
import { hasRows } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { Tables } from '../../db/tables';
import type { PurchaseRow } from '../../db/tables/money';
import { decimal } from '../../amounts';

export type NamedPurchase = PurchaseRow &
  Pick<Purchase, 'name' | 'weekday' | 'term_name' | 'session_date'> & {
    term_status: TermStatus | null;
    lost_session: boolean | null;
  };

/** Purchases with what each was for. */
export function namedPurchases(
  scope: Scope,
): SelectQueryBuilder<Tables, 'purchases', NamedPurchase> {
  return scope.db
    .selectFrom('purchases')
    .leftJoin('bookings', 'bookings.id', 'purchases.ref_id')
    .leftJoin('classes', 'classes.id', 'bookings.class_id')
    .leftJoin('sessions', 'sessions.id', 'bookings.session_id')
    .leftJoin('terms', 'terms.id', 'purchases.term_id')
    .leftJoin('packs', 'packs.id', 'purchases.ref_id')
    .selectAll('purchases')
    .select((eb) => [
      eb.fn.coalesce('classes.name', 'packs.name', eb.val('')).as('name'),
      'bookings.lost_session',
      'classes.weekday',
      'terms.name as term_name',
      'terms.status as term_status',
      'sessions.date as session_date',
    ]);
}

export function purchaseView(scope: Scope, row: NamedPurchase): Purchase {
  return {
    in_draft: row.term_status === 'draft',
    on_account: row.state === 'on_account',
    movable: row.type === 'drop_in' && row.lost_session === true,
    ...row,
    amount: decimal(scope, row.amount),
  };
}

/** Narrows purchases to one for each real payment or refund, with the `whole` of its amount. */
export function transfersAmong<Row>(
  purchases: SelectQueryBuilder<Tables, 'purchases', Row>,
): SelectQueryBuilder<Tables, 'purchases', Row & { whole: number }> {
  return purchases
    .whereRef('purchases.id', '=', 'purchases.entry_id')
    .select((eb) =>
      eb
        .selectFrom('account_entries')
        .select('account_entries.amount')
        .whereRef('account_entries.id', '=', 'purchases.id')
        .$asScalar()
        .$notNull()
        .as('whole'),
    );
}

export function asWhole<Row extends { amount: number; whole: number }>(row: Row): Row {
  return { ...row, amount: Math.sign(row.amount) * row.whole };
}

/** These payments or refunds, in order. One that was undone is left out. */
export async function getTransfers(scope: Scope, ids: readonly string[]): Promise<Purchase[]> {
  const rows = await transfersAmong(namedPurchases(scope))
    .where('purchases.id', 'in', ids)
    .execute();
  const byId = new Map(rows.map((row) => [row.id, purchaseView(scope, asWhole(row))]));
  return ids.flatMap((id) => byId.get(id) ?? []);
}

export async function listPurchases(scope: Scope, query: PurchaseQuery): Promise<Page<Purchase>> {
  await requireReferences(scope, query);
  const purchases = matching(namedPurchases(scope), { 'purchases.client_id': query.client_id }).$if(
    query.paid !== undefined,
    (rows) => rows.where('purchases.paid_at', query.paid ? 'is not' : 'is', null),
  );
  const order = { by: ['purchases.created_at', 'purchases.id'], descending: true };
  return pageOf(purchases, query, order, (row) => purchaseView(scope, row));
}

/** Those of these bookings and packs that money stands on, or was last paid for. */
export async function withPayments(scope: Scope, refIds: readonly string[]): Promise<Set<string>> {
  const rows = await scope.db
    .selectFrom('purchases')
    .select('ref_id')
    .where('ref_id', 'in', refIds)
    .where('paid_at', 'is not', null)
    .execute();
  return new Set(rows.map(({ ref_id }) => ref_id));
}

export function hasTakenMoney(scope: Scope): Promise<boolean> {
  return hasRows(scope.db.selectFrom('purchases').where('paid_at', 'is not', null));
}
