import {
  type ActionClient,
  type ActionQuery,
  addDays,
  addMs,
  type CreditAction,
  fullName,
  type Instant,
  instantAt,
  type LedgerRow,
  type Page,
  type PageQuery,
  refundDeadline,
  type TermStatement,
  termStatusOn,
} from '@studio/core';
import { sumBy } from 'lodash-es';

import { pageOf } from '../../db/paging';
import { rowById } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { Row } from '../../db/tables';
import { notFound } from '../../refusal';

/** Every read here finds its rows by key, so a long ledger costs what a short one does. */

const NEWEST_FIRST = { descending: true, numeric: true };

export function listLedger(scope: Scope, query: PageQuery): Promise<Page<LedgerRow>> {
  const rows = scope.db.selectFrom('credit_ledger').selectAll();
  return pageOf(rows, query, { by: ['seq'], ...NEWEST_FIRST }, (row) => row);
}

export function listActions(scope: Scope, query: PageQuery): Promise<Page<CreditAction>> {
  const actions = scope.db
    .selectFrom('credit_actions')
    .selectAll('credit_actions')
    .select((eb) => {
      const firstClient = eb
        .selectFrom('credit_ledger')
        .innerJoin('clients', 'clients.id', 'credit_ledger.client_id')
        .whereRef('credit_ledger.seq', '=', 'credit_actions.first_seq');
      return [
        firstClient.select('first_name').as('first_name'),
        firstClient.select('last_name').as('last_name'),
        eb
          .selectFrom('terms')
          .select('name')
          .whereRef('terms.id', '=', 'credit_actions.term_id')
          .as('term_name'),
      ];
    });
  return pageOf(actions, query, { by: ['first_seq'], ...NEWEST_FIRST }, (action) => {
    const { first_seq, last_seq, first_name, last_name, term_id } = action;
    const client_count = term_id === null ? 0 : last_seq - first_seq + 1;
    const name = fullName({ first_name: first_name ?? '', last_name: last_name ?? '' });
    return {
      ...action,
      seq: first_seq,
      client_count,
      client_name: client_count === 1 ? name : null,
    };
  });
}

/** Does `work`, and counts the clients whom it charged and refunded. */
export async function chargesMadeBy(
  scope: Scope,
  work: (scope: Scope) => Promise<unknown>,
): Promise<{ charged: number; refunded: number }> {
  const { last } = await scope.db
    .selectFrom('credit_actions')
    .select((eb) => eb.fn.max('first_seq').as('last'))
    .executeTakeFirstOrThrow();
  await work(scope);
  const actions = await scope.db
    .selectFrom('credit_actions')
    .select('delta')
    .where('first_seq', '>', last)
    .execute();
  return {
    charged: sumBy(actions, ({ delta }) => Math.max(0, -delta)),
    refunded: sumBy(actions, ({ delta }) => Math.max(0, delta)),
  };
}

/** A closed term refunds nothing, so the time for a refund also ends with the term. */
async function refundableUntil(
  scope: Scope,
  { term_id, created_at }: Row<'credit_actions'>,
): Promise<Instant | null> {
  const term = term_id === null ? undefined : await rowById(scope, 'terms', term_id);
  if (term?.status !== 'active') return null;
  const lastMoment = addMs(
    instantAt(addDays(term.end_date, 1), '00:00', scope.studio.timezone),
    -1,
  );
  const deadline = refundDeadline(created_at);
  const until = deadline < lastMoment ? deadline : lastMoment;
  return scope.now <= until ? until : null;
}

export async function listActionClients(
  scope: Scope,
  query: ActionQuery,
): Promise<Page<ActionClient>> {
  const action = await scope.db
    .selectFrom('credit_actions')
    .selectAll()
    .where('first_seq', '=', query.seq)
    .executeTakeFirstOrThrow(() => notFound('action'));
  const until = await refundableUntil(scope, action);
  const rows = scope.db
    .selectFrom('credit_ledger as entry')
    .innerJoin('clients', 'clients.id', 'entry.client_id')
    .select(['clients.id', 'sort_name', 'first_name', 'last_name', 'deleted_at'])
    .select((eb) =>
      eb
        .selectFrom('credit_ledger as refund')
        .select('refund.created_at')
        .whereRef('refund.term_id', '=', 'entry.term_id')
        .whereRef('refund.client_id', '=', 'entry.client_id')
        .whereRef('refund.seq', '>=', 'entry.seq')
        .where('refund.reason', '=', 'refund')
        .orderBy('refund.seq')
        .limit(1)
        .as('refunded_at'),
    )
    .where((eb) => eb.between('entry.seq', action.first_seq, action.last_seq));
  return pageOf(rows, query, { by: ['clients.sort_name', 'clients.id'] }, (row) => ({
    client_id: row.id,
    name: fullName(row),
    deleted: row.deleted_at !== null,
    refunded_at: row.refunded_at,
    refundable_until: row.refunded_at === null ? until : null,
  }));
}

export function listStatements(scope: Scope, query: PageQuery): Promise<Page<TermStatement>> {
  const totals = scope.db
    .selectFrom('credit_term_totals')
    .innerJoin('terms', 'terms.id', 'credit_term_totals.term_id')
    .select(['term_id', 'name', 'start_date', 'end_date', 'status', 'charged', 'refunded']);
  return pageOf(totals, query, { by: ['start_date', 'term_id'], descending: true }, (term) => ({
    ...term,
    status: termStatusOn(term, scope.today),
    net: term.charged - term.refunded,
  }));
}
