import { randomUUID } from 'node:crypto';

import type { Instant, Page, Purchase, PurchaseQuery, TermStatus } from '@studio/core';
import { type AliasableExpression, expressionBuilder, type SelectQueryBuilder, sql } from 'kysely';

import { matching, requireReferences } from '../../db/filters';
import { pageOf } from '../../db/paging';
import { insertRows } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { Tables } from '../../db/tables';
import type { PurchaseRow } from '../../db/tables/bookings';
import { notFound } from '../../refusal';
import { decimal } from '../../amounts';

type Sale = Pick<PurchaseRow, 'client_id' | 'type' | 'ref_id' | 'term_id' | 'amount'>;

export type NamedPurchase = PurchaseRow &
  Pick<Purchase, 'name' | 'weekday' | 'term_name' | 'session_date'> & {
    term_status: TermStatus | null;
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
      'classes.weekday',
      'terms.name as term_name',
      'terms.status as term_status',
      'sessions.date as session_date',
    ]);
}

export function purchaseView(scope: Scope, row: NamedPurchase): Purchase {
  return { ...row, amount: decimal(scope, row.amount), in_draft: row.term_status === 'draft' };
}

export async function getPurchase(scope: Scope, id: string): Promise<Purchase> {
  const query = namedPurchases(scope).where('purchases.id', '=', id);
  return purchaseView(scope, await query.executeTakeFirstOrThrow(() => notFound('purchase')));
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

/** What is owed on the outer query's booking or pack, or null once it is paid. */
export function owedOn(ref: 'bookings.id' | 'packs.id'): AliasableExpression<number | null> {
  return expressionBuilder<Tables>()
    .selectFrom('purchases')
    .select((eb) => eb.fn.sum<number | null>('amount').as('owed'))
    .where('ref_id', '=', sql.ref<string>(ref))
    .where('paid_at', 'is', null)
    .$asScalar();
}

/** Records what is owed for each sale. A free one owes nothing and leaves no row. */
export async function recordSales(
  scope: Scope,
  sales: readonly Sale[],
  soldAt: Instant = scope.now,
): Promise<void> {
  const priced = sales.filter(({ amount }) => amount > 0);
  await insertRows(
    scope,
    'purchases',
    priced.map((sale) => ({
      ...sale,
      id: randomUUID(),
      method: null,
      paid_at: null,
      created_at: soldAt,
    })),
  );
}

export async function dropDebts(scope: Scope, refIds: readonly string[]): Promise<void> {
  await scope.db
    .deleteFrom('purchases')
    .where('ref_id', 'in', refIds)
    .where('paid_at', 'is', null)
    .execute();
}

/** What has been paid on each of these bookings or packs that has any payment. */
export async function paidByRef(
  scope: Scope,
  refIds: readonly string[],
): Promise<Map<string, number>> {
  const rows = await scope.db
    .selectFrom('purchases')
    .select((eb) => ['ref_id', eb.fn.sum<number>('amount').as('paid')])
    .where('ref_id', 'in', refIds)
    .where('paid_at', 'is not', null)
    .groupBy('ref_id')
    .execute();
  return new Map(rows.map(({ ref_id, paid }) => [ref_id, paid]));
}
