import { accountRoutes } from './features/accounts/routes';
import { assistantRoutes } from './features/assistant/routes';
import { attendanceRoutes } from './features/attendance/routes';
import { bookingRoutes } from './features/bookings/routes';
import { clientRoutes } from './features/clients/routes';
import { creditRoutes } from './features/credits/routes';
import { formPageRoutes } from './features/forms/page/routes';
import { formRoutes } from './features/forms/routes';
import { messageRoutes } from './features/messages/routes';
import { unsubscribeRoutes } from './features/messages/unsubscribe-routes';
import { paymentRoutes } from './features/payments/routes';
import { publicRoutes } from './features/public/routes';
import { revenueRoutes } from './features/revenue/routes';
import { scanRoutes } from './features/scan/routes';
import { scheduleRoutes } from './features/schedule/routes';
import { signupRoutes } from './features/signups/routes';
import type { Routes } from './http/api';
import { fontRoutes, type PageRoutes } from './pages/routes';

export const apiRoutes: Routes[] = [
  accountRoutes,
  scheduleRoutes,
  clientRoutes,
  bookingRoutes,
  attendanceRoutes,
  messageRoutes,
  assistantRoutes,
  paymentRoutes,
  revenueRoutes,
  creditRoutes,
  formRoutes,
  signupRoutes,
  scanRoutes,
];

export const pageRoutes: PageRoutes[] = [
  // The pages and feeds that people open without signing in.
  fontRoutes,
  formPageRoutes,
  publicRoutes,
  unsubscribeRoutes,
];
