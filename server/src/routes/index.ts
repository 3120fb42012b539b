import { accountRoutes } from './accounts';
import { assistantRoutes } from './assistants';
import { attendanceRoutes } from './attendance';
import { bookingRoutes } from './bookings';
import { clientPageRoutes } from './client-pages';
import { changeRoutes } from './changes';
import { clientRoutes } from './clients';
import { creditRoutes } from './credits';
import { formPageRoutes } from '../pages/form/routes';
import { formRoutes } from './forms';
import { messageRoutes } from './messages';
import { emailLinkRoutes } from '../pages/own/email-link';
import { ownPageRoutes } from '../pages/own/routes';
import { privacyRoutes } from '../pages/privacy/routes';
import { statusRoutes } from '../pages/status/routes';
import { unsubscribeRoutes } from '../pages/unsubscribe/routes';
import { oauthRoutes } from './oauth';
import { connectRoutes } from '../pages/connect/routes';
import { paymentRoutes } from './payments';
import { publicRoutes } from '../pages/schedule/routes';
import { revenueRoutes } from './revenue';
import { scanRoutes } from './scan';
import { scheduleRoutes } from './schedule';
import { seatRoutes } from './seats';
import { signupRoutes } from './signups';
import { studioPhotoRoutes } from './studio-photo';
import type { Routes } from '../http/api';
import { fontRoutes, type PageRoutes } from '../pages/frame/routes';

export const apiRoutes: Routes[] = [
  accountRoutes,
  changeRoutes,
  scheduleRoutes,
  clientRoutes,
  clientPageRoutes,
  bookingRoutes,
  attendanceRoutes,
  seatRoutes,
  messageRoutes,
  assistantRoutes,
  paymentRoutes,
  revenueRoutes,
  creditRoutes,
  formRoutes,
  signupRoutes,
  scanRoutes,
  studioPhotoRoutes,
];

export const pageRoutes: PageRoutes[] = [
  // The pages and feeds that people open without signing in.
  connectRoutes,
  oauthRoutes,
  fontRoutes,
  formPageRoutes,
  publicRoutes,
  emailLinkRoutes,
  ownPageRoutes,
  privacyRoutes,
  statusRoutes,
  unsubscribeRoutes,
];
