import { seatApi } from '@studio/core';

import { comeBack, goAway, goOnHoliday } from '../features/attendance/absences';
import { clientAttendance } from '../features/attendance/figures';
import { holdPackPlaces } from '../features/bookings/pack-places';
import { comingSeats, seatsOfClass } from '../features/seats/lists';
import { listMakeUps } from '../features/seats/make-ups';
import type { Routes } from '../http/api';

export const seatRoutes: Routes = (api) => {
  api.serve(seatApi.away, (scope, { id, body }) => goAway(scope, id, body));
  api.serve(seatApi.back, (scope, { id, body }) => comeBack(scope, id, body));
  api.serve(seatApi.holiday, async (scope, { id, body }) => ({
    items: await goOnHoliday(scope, id, body),
  }));
  api.serve(seatApi.holdPackPlaces, async (scope, { id, body }) => ({
    items: await holdPackPlaces(scope, id, body),
  }));
  api.serve(seatApi.makeUps, (scope, { query }) => listMakeUps(scope, query));
  api.serve(seatApi.ofClass, async (scope, { id }) => ({ items: await seatsOfClass(scope, id) }));
  api.serve(seatApi.coming, async (scope, { id }) => ({ items: await comingSeats(scope, id) }));
  api.serve(seatApi.attendance, (scope, { id }) => clientAttendance(scope, id));
};
