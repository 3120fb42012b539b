import type { Page } from '@studio/core';

import { decimal } from '../../amounts';
import { pageOf } from '../../db/paging';
import type { Row } from '../../db/tables';
import { formatsFor } from '../../formats';
import { statusOf } from '../schedule/sessions';
import { termView } from '../schedule/terms';
import { localTime, type Lookups, sheet } from './sheet';

const LEDGER_ROWS_PER_STEP = 500;

const terms = sheet(
  'terms',
  async function* ({ scope }) {
    yield await scope.db.selectFrom('terms').selectAll().orderBy('start_date').execute();
  },
  {
    Term: (row) => row.name,
    'First day': (row) => row.start_date,
    'Last day': (row) => row.end_date,
    'Days off': (row) => row.exclusion_dates.join(' '),
    Status: (row, { scope }) => termView(scope, row).status,
    'Term id': (row) => row.id,
  },
);

async function* classesByTerm({ scope, termNames }: Lookups): AsyncIterable<Row<'classes'>[]> {
  for (const id of termNames.keys()) {
    const ofTerm = scope.db.selectFrom('classes').selectAll().where('term_id', '=', id);
    yield await ofTerm.orderBy('weekday').orderBy('start_time').execute();
  }
}

const classes = sheet('classes', classesByTerm, {
  Term: (row, { termNames }) => termNames.get(row.term_id),
  Class: (row) => row.name,
  Day: (row, { scope }) => row.date ?? formatsFor(scope.studio).weekday(row.weekday),
  Time: (row) => row.start_time,
  Minutes: (row) => row.duration_min,
  Capacity: (row) => row.capacity,
  'Drop-in price': (row, { scope }) => decimal(scope, row.drop_in_price),
  'Term price': (row, { scope }) => decimal(scope, row.term_price),
  Location: (row) => row.location,
  Address: (row) => row.address,
  Description: (row) => row.description,
  Public: (row) => row.listed,
  Ended: (row) => row.ended,
  'Class id': (row) => row.id,
});

const sessions = sheet(
  'sessions',
  async function* (lookups) {
    for await (const ofTerm of classesByTerm(lookups)) {
      for (const { id } of ofTerm) {
        const all = lookups.scope.db.selectFrom('sessions').selectAll();
        yield await all.where('class_id', '=', id).orderBy('starts_at').execute();
      }
    }
  },
  {
    Term: (row, { termNames }) => termNames.get(row.term_id),
    Class: (row) => row.name,
    Date: (row) => row.date,
    Time: (row) => row.start_time,
    Minutes: (row) => row.duration_min,
    Location: (row) => row.location,
    Status: (row, { scope }) => statusOf(row, scope.now),
    Booked: (row) => row.booked_count,
    Capacity: (row) => row.capacity,
    'Session id': (row) => row.id,
    'Class id': (row) => row.class_id,
  },
);

const creditLedger = sheet(
  'credit-ledger',
  async function* ({ scope }) {
    const ledger = scope.db.selectFrom('credit_ledger').selectAll();
    for (let cursor: string | null | undefined; cursor !== null;) {
      const asked = { limit: LEDGER_ROWS_PER_STEP, cursor };
      const page: Page<Row<'credit_ledger'>> = await pageOf(
        ledger,
        asked,
        { by: ['seq'], numeric: true },
        (row) => row,
      );
      yield page.items;
      cursor = page.next_cursor;
    }
  },
  {
    When: (row, lookups) => localTime(row.created_at, lookups),
    Reason: (row) => row.reason,
    Credits: (row) => row.delta,
    Balance: (row) => row.balance_after,
    Term: (row, { termNames }) => termNames.get(row.term_id ?? ''),
    Client: (row, { clientNames }) => clientNames.get(row.client_id ?? ''),
    'Store transaction': (row) => row.store_txn_id,
  },
);

export const studioSheets = [terms, classes, sessions, creditLedger];
