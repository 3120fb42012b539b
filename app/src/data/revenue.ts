import {
  type ClientPurchase,
  type Period,
  type Revenue,
  revenueApi,
  type RevenueGlance,
} from '@studio/core';

import { call } from './api';
import { type PagedRead, type Read, usePagedRead, useRead } from './cache/reads';

export function useRevenueGlance(): Read<RevenueGlance> {
  return useRead(revenueApi.glance, { query: { drafts: 'false' } });
}

export function useRevenue(period: Period): Read<Revenue> {
  return useRead(revenueApi.report, { query: period });
}

export function usePayments(period: Period): PagedRead<ClientPurchase> {
  return usePagedRead(revenueApi.payments, { query: period });
}

/** Reading a reply as text may drop the byte order mark, which Excel needs. */
const marked = (csv: string): string => csv.replace(/^\uFEFF?/, '\uFEFF');

export async function fetchPaymentsCsv(period: Period): Promise<string> {
  return marked(await call(revenueApi.paymentsCsv, { query: period }));
}

export async function fetchUnpaidCsv(): Promise<string> {
  return marked(await call(revenueApi.unpaidCsv, {}));
}
