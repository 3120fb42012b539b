import { type Booking, bookingApi, type Sent } from '@studio/core';

import { type Read, useReadAll } from './cache/reads';

/** The bookings that match, oldest first. */
export function useBookings(query: Sent<typeof bookingApi.list>['query']): Read<Booking[]> {
  return useReadAll(bookingApi.list, { query });
}
