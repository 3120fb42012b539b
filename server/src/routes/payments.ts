import { paymentApi } from '@studio/core';

import type { Routes } from '../http/api';
import { undoPayment } from '../features/bookings/cancel';
import { recordPayment, waiveDebt } from '../features/money/payments';
import { listPurchases } from '../features/money/purchases';

export const paymentRoutes: Routes = (api) => {
  api.serve(paymentApi.listPurchases, (scope, { query }) => listPurchases(scope, query));
  api.serve(paymentApi.record, (scope, { body }) => recordPayment(scope, body));
  api.serveAction(paymentApi.undo, (scope, { id }) => undoPayment(scope, id));
  api.serveAction(paymentApi.waive, (scope, { body }) => waiveDebt(scope, body.ref_id));
};
