import { type BookingType, dayIn, fullName, type Period } from '@studio/core';
import { type Expression, expressionBuilder, type NotNull, type SqlBool } from 'kysely';
import { capitalize, chunk, compact, groupBy, sumBy, uniq } from 'lodash-es';

import { spreadsheetCsv } from '../../csv';
import type { Scope } from '../../db/store';
import type { Tables } from '../../db/tables';
import { decimal } from '../../amounts';
import { dayReader, paidWithin } from './days';
import { clientPurchases, listUnpaid } from './lists';
import { NO_TERM, placeInTerms } from './report';

const ROWS_PER_STEP = 100;
const DELETED_CLIENT = 'Deleted client';

function headingsWith(own: string): string[] {
  return ['Date', 'Client', 'Type', 'For', 'Session', 'Term', own, 'Amount', 'Currency'];
}

const TYPE_NAMES: Record<BookingType, string> = {
  drop_in: 'Drop-in',
  term: 'Term place',
  pack: 'Class pack',
};

/** A cell for a payment that paid for several things names each once. */
function eachOnce<Part>(parts: Part[], read: (part: Part) => string | null | undefined): string {
  return uniq(compact(parts.map(read))).join(' + ');
}

async function paymentRows(scope: Scope, within: Expression<SqlBool>): Promise<string[][]> {
  const purchases = await clientPurchases(scope)
    .where(within)
    .orderBy('purchases.paid_at')
    .orderBy('purchases.entry_id')
    .orderBy('purchases.created_at')
    .$narrowType<{ paid_at: NotNull }>()
    .execute();
  const { termOf } = await placeInTerms(scope, purchases);
  const dayOf = dayReader(scope.studio.timezone);
  return Object.values(groupBy(purchases, 'entry_id')).map((parts) => [
    eachOnce(parts, ({ paid_at }) => dayOf(paid_at)),
    eachOnce(parts, (part) => fullName(part) || DELETED_CLIENT),
    eachOnce(parts, ({ name, type }) => (name === '' ? 'On account' : TYPE_NAMES[type])),
    eachOnce(parts, ({ name }) => name),
    eachOnce(parts, ({ session_date }) => session_date),
    eachOnce(parts, (part) => termOf(part)?.name ?? NO_TERM),
    eachOnce(parts, ({ method }) => capitalize(method ?? '')),
    decimal(scope, sumBy(parts, 'amount')),
    scope.studio.currency,
  ]);
}

/**
 * One line for each real payment or refund. It is read in steps, so that other studios get a turn,
 * and each step ends on a moment, so that no payment is split between two.
 */
export async function paymentsCsv(scope: Scope, period: Period): Promise<string> {
  const moments = await scope.db
    .selectFrom('purchases')
    .select('paid_at')
    .where(paidWithin(scope, period))
    .orderBy('paid_at')
    .$narrowType<{ paid_at: NotNull }>()
    .execute();
  const stepEnds = uniq(chunk(moments, ROWS_PER_STEP).map((step) => step.at(-1)?.paid_at));
  const eb = expressionBuilder<Tables, 'purchases'>();
  let csv = spreadsheetCsv([headingsWith('Method')]);
  for (const [index, end = ''] of stepEnds.entries()) {
    const after = stepEnds[index - 1];
    const since = after
      ? eb('purchases.paid_at', '>', after)
      : eb('purchases.paid_at', '>=', moments[0]?.paid_at ?? '');
    const rows = await paymentRows(scope, eb.and([since, eb('purchases.paid_at', '<=', end)]));
    csv += spreadsheetCsv(rows, { continued: true });
  }
  return csv;
}

export async function unpaidCsv(scope: Scope): Promise<string> {
  const rows = (await listUnpaid(scope)).map((debt) => [
    dayIn(debt.created_at, scope.studio.timezone),
    debt.client_name || DELETED_CLIENT,
    TYPE_NAMES[debt.type],
    debt.name,
    debt.session_date ?? '',
    debt.term_name ?? '',
    debt.in_draft ? 'Not yet' : 'Yes',
    debt.amount,
    scope.studio.currency,
  ]);
  return spreadsheetCsv([headingsWith('Due'), ...rows]);
}
