import { bookingApi, packApi } from '@studio/core';

import { decimal } from '../amounts';
import type { Routes } from '../http/api';
import { createBooking } from '../features/bookings/book';
import { getBooking, listBookings } from '../features/bookings/bookings';
import { cancelBooking } from '../features/bookings/cancel';
import { enrol } from '../features/bookings/enrol';
import { quoteLeaving } from '../features/bookings/leaving';
import { moveBooking } from '../features/bookings/move';
import { deletePack, getPack, listPacks, sellPack, updatePack } from '../features/bookings/packs';
import { priceLimits } from '../features/bookings/places';
import { priceBooking } from '../features/bookings/reprice';
import { findClass } from '../features/schedule/classes';

export const bookingRoutes: Routes = (api) => {
  api.serve(bookingApi.list, (scope, { query }) => listBookings(scope, query));
  api.serve(bookingApi.create, (scope, { body }) => createBooking(scope, body));
  api.serve(bookingApi.get, (scope, { id }) => getBooking(scope, id));
  api.serve(bookingApi.update, (scope, { id, body }) => priceBooking(scope, id, body));
  api.serve(bookingApi.leaving, (scope, { id }) => quoteLeaving(scope, id));
  api.serve(bookingApi.cancel, (scope, { id, body }) => cancelBooking(scope, id, body));
  api.serve(bookingApi.move, (scope, { id, body }) => moveBooking(scope, id, body));
  api.serve(bookingApi.priceLimits, async (scope, { id }) => {
    const limits = await priceLimits(scope, [{ class_id: (await findClass(scope, id)).id }]);
    return { items: limits.map((each) => ({ ...each, at_most: decimal(scope, each.at_most) })) };
  });
  api.serve(bookingApi.enrol, async (scope, { id, body }) => ({
    items: await enrol(scope, id, body),
  }));

  api.serve(packApi.list, (scope, { query }) => listPacks(scope, query));
  api.serve(packApi.create, (scope, { body }) => sellPack(scope, body));
  api.serve(packApi.get, (scope, { id }) => getPack(scope, id));
  api.serve(packApi.update, (scope, { id, body }) => updatePack(scope, id, body));
  api.serveAction(packApi.remove, (scope, { id }) => deletePack(scope, id));
};
