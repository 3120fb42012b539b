import { revenueApi } from '@studio/core';

import type { Routes } from '../http/api';
import { paymentsCsv } from '../features/revenue/csv';
import { listPayments } from '../features/revenue/lists';
import { glanceAtRevenue, reportRevenue } from '../features/revenue/report';

export const revenueRoutes: Routes = (api) => {
  api.serve(revenueApi.report, (scope, { query }) => reportRevenue(scope, query));
  api.serve(revenueApi.glance, (scope, { query }) => glanceAtRevenue(scope, query));
  api.serve(revenueApi.payments, (scope, { query }) => listPayments(scope, query));
  api.serve(revenueApi.paymentsCsv, async (scope, { query }, { reply }) => {
    const csv = await paymentsCsv(scope, query);
    reply.type('text/csv; charset=utf-8');
    reply.header('content-disposition', 'attachment; filename="payments.csv"');
    return csv;
  });
};
