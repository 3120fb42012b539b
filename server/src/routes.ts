import { accountRoutes } from './features/accounts/routes';
import { attendanceRoutes } from './features/attendance/routes';
import { bookingRoutes } from './features/bookings/routes';
import { clientRoutes } from './features/clients/routes';
import { formRoutes } from './features/forms/routes';
import { paymentRoutes } from './features/payments/routes';
import { scanRoutes } from './features/scan/routes';
import { scheduleRoutes } from './features/schedule/routes';
import type { Routes } from './http/api';

export const apiRoutes: Routes[] = [
  accountRoutes,
  scheduleRoutes,
  clientRoutes,
  bookingRoutes,
  attendanceRoutes,
  paymentRoutes,
  formRoutes,
  scanRoutes,
];
