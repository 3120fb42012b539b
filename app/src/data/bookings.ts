import { type Booking, bookingApi, type Leaving, type Sent } from '@studio/core';

import { type Read, useRead, useReadAll } from './cache/reads';
import { writeHook } from './cache/use-write';

/** The bookings that match, oldest first. */
export function useBookings(query: Sent<typeof bookingApi.list>['query']): Read<Booking[]> {
  return useReadAll(bookingApi.list, { query });
}

/** What price could stand if the booking ended now. */
export function useLeaving(id: string): Read<Leaving> {
  return useRead(bookingApi.leaving, { id });
}

export const useCreateBooking = writeHook(bookingApi.create);
export const useEnrol = writeHook(bookingApi.enrol);
export const usePriceBooking = writeHook(bookingApi.update);
export const useMoveBooking = writeHook(bookingApi.move);
export const useBookingCancellation = writeHook(bookingApi.cancel);
