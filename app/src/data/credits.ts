import {
  type ActionClient,
  type Billing,
  type CostlyRequest,
  type CreditAction,
  creditApi,
  type CreditQuote,
  type CreditUsage,
  type Endpoint,
  type FullStatement,
  type RefundQuote,
  type Removal,
  type Sent,
  type Standing,
  type TermCharge,
  type TermStatement,
} from '@studio/core';
import noop from 'lodash/noop';

import { call } from './api';
import { type PagedRead, queryClient, type Read, usePagedRead, useRead } from './cache';
import { keyFor } from './cache/query-client';

const PAGE_SIZE = 50;

export function useBilling(): Read<Billing> {
  return useRead(creditApi.billing, {});
}

/** The ledger, grouped by action, newest first. */
export function useCreditActions(): PagedRead<CreditAction> {
  return usePagedRead(creditApi.actions, { query: { limit: PAGE_SIZE } });
}

export function useActionClients(seq: number): PagedRead<ActionClient> {
  return usePagedRead(creditApi.actionClients, { query: { seq, limit: PAGE_SIZE } });
}

export function useStatements(): PagedRead<TermStatement> {
  return usePagedRead(creditApi.statements, { query: { limit: PAGE_SIZE } });
}

export function useStatement(termId: string): Read<FullStatement> {
  return useRead(creditApi.statement, { id: termId });
}

export function fetchStatementCsv(termId: string): Promise<string> {
  return call(creditApi.statementCsv, { id: termId });
}

export function useCreditUsage(): Read<CreditUsage> {
  return useRead(creditApi.usage, {});
}

export function useCostlyRequests(): CostlyRequest[] {
  return useRead(creditApi.costlyRequests, {}).data?.items ?? [];
}

export function useTermCharge(termId: string): Read<TermCharge> {
  return useRead(creditApi.termCharge, { id: termId });
}

/** Who has been charged for a term. Kept on the phone. Idle without an id. */
export function useStandings(termId: string | undefined): Read<Standing[]> {
  return useRead(
    creditApi.standings,
    { id: termId ?? '' },
    { enabled: termId !== undefined, select: ({ items }) => items },
  );
}

/** Saves a term's standings ahead of need, so that a walk-in can be quoted with no connection. */
export async function prefetchStandings(termId: string): Promise<void> {
  const sent = { id: termId };
  await queryClient
    .query({
      queryKey: keyFor(creditApi.standings, 'one', sent),
      queryFn: () => call(creditApi.standings, sent),
    })
    .catch(noop);
}

export function quoteRefund(removal: Removal): Promise<RefundQuote> {
  return call(creditApi.refundQuote, { body: removal });
}

/** A write as it would be sent, for a quote. */
export type Planned = Sent<typeof creditApi.quote>['body'];

/** A full class is asked about when the write is sent, so the quote assumes a yes. */
export function planned<E extends Endpoint & { method: Planned['method'] }>(
  { method, path }: E,
  sent: Sent<E>,
): Planned {
  const { id = '', body } = sent as { id?: string; body?: object };
  return { method, path: path.replace(':id', id), body: { ...body, override_capacity: true } };
}

export function quoteWrite(write: Planned): Promise<CreditQuote> {
  return call(creditApi.quote, { body: write });
}

/** Idle without a write. */
export function useQuote(write: Planned | undefined): Read<CreditQuote> {
  return useRead(
    creditApi.quote,
    { body: write ?? { method: 'POST', path: '' } },
    { enabled: write !== undefined },
  );
}
