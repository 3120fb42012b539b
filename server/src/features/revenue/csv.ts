import { type BookingType, fullName, type Period } from '@studio/core';
import { stringify } from 'csv-stringify/sync';
import type { NotNull } from 'kysely';
import { capitalize } from 'lodash-es';

import type { Scope } from '../../db/store';
import { decimal } from '../../amounts';
import { dayReader, paidWithin } from './days';
import { clientPurchases } from './lists';
import { NO_TERM, placeInTerms } from './report';

const HEADINGS = [
  'Date',
  'Client',
  'Type',
  'For',
  'Session',
  'Term',
  'Method',
  'Amount',
  'Currency',
];

const TYPE_NAMES: Record<BookingType, string> = {
  drop_in: 'Drop-in',
  term: 'Term place',
  pack: 'Class pack',
};

export async function paymentsCsv(scope: Scope, period: Period): Promise<string> {
  const payments = await clientPurchases(scope)
    .where(paidWithin(scope, period))
    .orderBy('purchases.paid_at')
    .orderBy('purchases.id')
    .$narrowType<{ paid_at: NotNull }>()
    .execute();
  const { termOf } = await placeInTerms(scope, payments);
  const dayOf = dayReader(scope.studio.timezone);
  const rows = payments.map((payment) => [
    dayOf(payment.paid_at),
    fullName(payment) || 'Deleted client',
    TYPE_NAMES[payment.type],
    payment.name,
    payment.session_date,
    termOf(payment)?.name ?? NO_TERM,
    capitalize(payment.method ?? ''),
    decimal(scope, payment.amount),
    scope.studio.currency,
  ]);
  return stringify([HEADINGS, ...rows], {
    // Without the mark, Excel misreads accented names.
    bom: true,
    escape_formulas: true,
    // Some spreadsheets also split an unquoted cell at a semicolon.
    quoted_match: ';',
    record_delimiter: 'windows',
  });
}
