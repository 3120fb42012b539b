import { bookingApi, packApi } from '@studio/core';

import type { Routes } from '../http/api';
import { createBooking, moveDropIn } from '../features/bookings/book';
import { getBooking, listBookings } from '../features/bookings/bookings';
import { cancelBooking } from '../features/bookings/cancel';
import { enrol } from '../features/bookings/enrol';
import { deletePack, getPack, listPacks, sellPack, updatePack } from '../features/bookings/packs';

export const bookingRoutes: Routes = (api) => {
  api.serve(bookingApi.list, (scope, { query }) => listBookings(scope, query));
  api.serve(bookingApi.create, (scope, { body }) => createBooking(scope, body));
  api.serve(bookingApi.get, (scope, { id }) => getBooking(scope, id));
  api.serve(bookingApi.cancel, (scope, { id }) => cancelBooking(scope, id));
  api.serve(bookingApi.move, (scope, { id, body }) => moveDropIn(scope, id, body));
  api.serve(bookingApi.enrol, async (scope, { id, body }) => ({
    items: await enrol(scope, id, body),
  }));

  api.serve(packApi.list, (scope, { query }) => listPacks(scope, query));
  api.serve(packApi.create, (scope, { body }) => sellPack(scope, body));
  api.serve(packApi.get, (scope, { id }) => getPack(scope, id));
  api.serve(packApi.update, (scope, { id, body }) => updatePack(scope, id, body));
  api.serveAction(packApi.remove, (scope, { id }) => deletePack(scope, id));
};
