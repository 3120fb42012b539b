import { revenueApi } from '@studio/core';
import type { FastifyReply } from 'fastify';

import type { Routes } from '../http/api';
import { paymentsCsv, unpaidCsv } from '../features/revenue/csv';
import { listPayments } from '../features/revenue/lists';
import { glanceAtRevenue, reportRevenue } from '../features/revenue/report';

function asDownload(reply: FastifyReply, name: string, csv: string): string {
  reply.type('text/csv; charset=utf-8');
  reply.header('content-disposition', `attachment; filename="${name}"`);
  return csv;
}

export const revenueRoutes: Routes = (api) => {
  api.serve(revenueApi.report, (scope, { query }) => reportRevenue(scope, query));
  api.serve(revenueApi.glance, (scope, { query }) => glanceAtRevenue(scope, query));
  api.serve(revenueApi.payments, (scope, { query }) => listPayments(scope, query));
  api.serve(revenueApi.paymentsCsv, async (scope, { query }, { reply }) =>
    asDownload(reply, 'payments.csv', await paymentsCsv(scope, query)),
  );
  api.serve(revenueApi.unpaidCsv, async (scope, _request, { reply }) =>
    asDownload(reply, 'unpaid.csv', await unpaidCsv(scope)),
  );
};
