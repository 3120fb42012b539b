import { paymentApi } from '@studio/core';

import type { Routes } from '../http/api';
import {
  recordPayment,
  recordPayments,
  recordRefund,
  undoEntry,
  waiveDebt,
} from '../features/money/payments';
import { listPurchases } from '../features/money/purchases';
import { clientAccount } from '../features/money/statement';

export const paymentRoutes: Routes = (api) => {
  api.serve(paymentApi.listPurchases, (scope, { query }) => listPurchases(scope, query));
  api.serve(paymentApi.account, (scope, { id }) => clientAccount(scope, id));
  api.serve(paymentApi.record, (scope, { body }) => recordPayment(scope, body));
  api.serve(paymentApi.recordMany, async (scope, { body }) => ({
    items: await recordPayments(scope, body),
  }));
  api.serve(paymentApi.refund, (scope, { body }) => recordRefund(scope, body));
  api.serveAction(paymentApi.undo, (scope, { id }) => undoEntry(scope, id));
  api.serveAction(paymentApi.waive, (scope, { body }) => waiveDebt(scope, body.ref_id));
};
