import {
  alertApi,
  attendanceApi,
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
  clientApi.list,
  packApi.list,
  creditApi.standings,
  creditApi.billing,
  creditApi.actions,
  revenueApi.glance,
];
