import {
  dayIn,
  fullName,
  type FullStatement,
  LIST_CURRENCY,
  listPriceOf,
  type Term,
  toDecimal,
} from '@studio/core';

import { spreadsheetCsv } from '../../csv';
import type { Scope } from '../../db/store';

const HEADINGS = ['Date', 'Term', 'Client', 'Charged', 'Refunded', 'List price', 'Currency'];

export async function statementOf(scope: Scope, term: Term): Promise<FullStatement> {
  const rows = await scope.db
    .selectFrom('credit_ledger')
    .innerJoin('clients', 'clients.id', 'credit_ledger.client_id')
    .select(['credit_ledger.created_at', 'clients.id as client_id', 'delta'])
    .select(['first_name', 'last_name'])
    .where('term_id', '=', term.id)
    .orderBy('credit_ledger.created_at')
    .orderBy('sort_name')
    .orderBy('seq')
    .execute();
  const refunded = rows.filter(({ delta }) => delta > 0).length;
  const charged = rows.length - refunded;
  const lines = rows.map((row) => ({ ...row, name: fullName(row) }));
  return { ...term, term_id: term.id, charged, refunded, net: charged - refunded, lines };
}

export function statementCsv({ studio }: Scope, statement: FullStatement): string {
  const price = toDecimal(listPriceOf(1), LIST_CURRENCY);
  const rows = statement.lines.map(({ created_at, name, delta }) => [
    dayIn(created_at, studio.timezone),
    statement.name,
    name || 'Deleted client',
    delta < 0 ? 1 : 0,
    delta > 0 ? 1 : 0,
    price,
    LIST_CURRENCY,
  ]);
  return spreadsheetCsv([HEADINGS, ...rows]);
}
