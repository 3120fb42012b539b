import {
  type BookingType,
  type ClientPurchase,
  fromDecimal,
  type GlanceQuery,
  type Instant,
  type Period,
  type Revenue,
  type RevenueGlance,
} from '@studio/core';
import { type ExpressionOrFactory, sql, type SqlBool } from 'kysely';
import { groupBy, keyBy, partition, sumBy } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { Tables } from '../../db/tables';
import type { PurchaseRow } from '../../db/tables/money';
import { decimal } from '../../amounts';
import { isDue } from '../money/balances';
import { dayReader, paidWithin } from './days';
import { listOnAccount, listUnpaid } from './lists';
import { type DatedTerm, termsOfSales } from './pack-terms';

export const NO_TERM = 'No term';

type Payment = Pick<PurchaseRow, 'type' | 'term_id' | 'amount' | 'created_at'> & {
  paid_at: Instant;
};

type Condition = ExpressionOrFactory<Tables, 'purchases', SqlBool>;

const unpaid: Condition = (eb) => eb('state', '=', 'owed');

function sumOf(scope: Scope, purchases: ClientPurchase[]): string {
  const minor = sumBy(purchases, ({ amount }) => fromDecimal(amount, scope.studio));
  return decimal(scope, minor);
}

async function sumWhere(scope: Scope, condition: Condition): Promise<number> {
  const { sum } = await scope.db
    .selectFrom('purchases')
    .select((eb) => eb.fn.sum<number | null>('amount').as('sum'))
    .where(condition)
    .executeTakeFirstOrThrow();
  return sum ?? 0;
}

function totalOf(scope: Scope, payments: readonly Payment[] = []): string {
  return decimal(scope, sumBy(payments, 'amount'));
}

/** The studio's terms, oldest first, and the one that each of these payments counts towards. */
export async function placeInTerms(
  scope: Scope,
  payments: readonly Payment[],
): Promise<{ terms: DatedTerm[]; termOf: (payment: Payment) => DatedTerm | undefined }> {
  const terms = await scope.db
    .selectFrom('terms')
    .select(['id', 'name', 'status', 'start_date', 'end_date'])
    .orderBy('start_date')
    .orderBy('id')
    .execute();
  const byId = keyBy(terms, 'id');
  const packSales = payments.filter(({ type }) => type === 'pack').map((p) => p.created_at);
  const bySale = termsOfSales(packSales, terms, scope.studio.timezone);
  return {
    terms,
    termOf: ({ type, term_id, created_at }) =>
      term_id === null && type === 'pack' ? bySale.get(created_at) : byId[term_id ?? ''],
  };
}

async function totalsByTerm(scope: Scope, payments: Payment[]): Promise<Revenue['by_term']> {
  const { terms, termOf } = await placeInTerms(scope, payments);
  const inTerm = groupBy(payments, (payment) => termOf(payment)?.id ?? NO_TERM);
  return [...terms, { id: null, name: NO_TERM }].flatMap(({ id, name }) => {
    const paid = inTerm[id ?? NO_TERM];
    return paid ? [{ term_id: id, name, total: totalOf(scope, paid) }] : [];
  });
}

function totalsByMonth(scope: Scope, oldestFirst: Payment[]): Revenue['by_month'] {
  const dayOf = dayReader(scope.studio.timezone);
  const inMonth = groupBy(oldestFirst, ({ paid_at }) => dayOf(paid_at).slice(0, 7));
  return Object.entries(inMonth).map(([month, paid]) => ({ month, total: totalOf(scope, paid) }));
}

/** Oldest first, and added together wherever the report could not tell them apart. */
function paymentsWithin(scope: Scope, period: Period): Promise<Payment[]> {
  // From the 2nd to the 27th, a day in UTC is in the same month in every zone.
  const paidAround = sql<Instant>`case when substr(paid_at, 9, 2) between '02' and '27'
    then substr(paid_at, 1, 8) || '15T00:00:00.000Z' else paid_at end`;
  const packSoldAt = sql<Instant>`case when type = 'pack' then created_at else '' end`;
  const payments = scope.db
    .selectFrom('purchases')
    .select(['type', 'term_id', 'amount', paidAround.as('paid_at'), packSoldAt.as('created_at')])
    .where(paidWithin(scope, period));
  const alike = ['paid_at', 'type', 'term_id', 'created_at'] as const;
  return scope.db
    .selectFrom(payments.as('payments'))
    .select((eb) => [...alike, eb.fn.sum<number>('amount').as('amount')])
    .groupBy(alike)
    .orderBy('paid_at')
    .execute();
}

export async function reportRevenue(scope: Scope, period: Period): Promise<Revenue> {
  const payments = await paymentsWithin(scope, period);
  const ofType: Partial<Record<BookingType, Payment[]>> = groupBy(payments, 'type');
  const debts = await listUnpaid(scope);
  const held = await listOnAccount(scope);
  const [inDraft, dueNow] = partition(debts, 'in_draft');
  return {
    total: totalOf(scope, payments),
    by_type: {
      drop_in: totalOf(scope, ofType.drop_in),
      term: totalOf(scope, ofType.term),
      pack: totalOf(scope, ofType.pack),
    },
    by_month: totalsByMonth(scope, payments),
    by_term: await totalsByTerm(scope, payments),
    unpaid: debts,
    unpaid_total: sumOf(scope, debts),
    due_total: sumOf(scope, dueNow),
    draft_total: sumOf(scope, inDraft),
    on_account: sumOf(scope, held),
    to_refund: held,
  };
}

export function takenWithin(scope: Scope, period: Period): Promise<number> {
  return sumWhere(scope, paidWithin(scope, period));
}

export async function glanceAtRevenue(
  scope: Scope,
  { drafts = true }: GlanceQuery,
): Promise<RevenueGlance> {
  const month = scope.today.slice(0, 7);
  const paid = await takenWithin(scope, { from: `${month}-01`, to: scope.today });
  const owed = await sumWhere(scope, drafts ? unpaid : isDue());
  return { month, paid: decimal(scope, paid), owed: decimal(scope, owed) };
}
