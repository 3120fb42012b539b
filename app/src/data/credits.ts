import {
  type ActionClient,
  type Billing,
  type CreditAction,
  creditApi,
  type RefundQuote,
  type Removal,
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
