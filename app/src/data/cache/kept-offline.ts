import {
  alertApi,
  attendanceApi,
  bookingApi,
  classApi,
  clientApi,
  creditApi,
  type Endpoint,
  packApi,
  registerApi,
  revenueApi,
  seatApi,
  sessionApi,
  termApi,
} from '@studio/core';

/** The reads that are saved on the phone. The studio itself is saved with the session. */
export const keptOffline: Endpoint[] = [
  termApi.list,
  classApi.list,
  sessionApi.list,
  attendanceApi.register,
  registerApi.unmarked,
  registerApi.balances,
  alertApi.list,
  seatApi.makeUps,
  seatApi.ofClass,
  attendanceApi.list,
  bookingApi.list,
  clientApi.list,
  packApi.list,
  creditApi.standings,
  creditApi.billing,
  creditApi.actions,
  revenueApi.glance,
];

/** Most of what is saved. No first screen shows these, or fills in a form from them. */
export const loadedLast: Endpoint[] = [attendanceApi.register, clientApi.list, creditApi.standings];
