import { attendanceApi, type Booking, bookingApi, type Sent } from '@studio/core';

import { ApiError, callAll } from './api';
import { type Read, useReadAll } from './cache/reads';
import { writeHook } from './cache/use-write';
import { isOnline } from './connection';

/** The bookings that match, oldest first. */
export function useBookings(query: Sent<typeof bookingApi.list>['query']): Read<Booking[]> {
  return useReadAll(bookingApi.list, { query });
}

/** Whether the client was ever marked present on a booking, or undefined if the server cannot say. */
export async function hasAttended({
  id,
  client_id,
  class_id,
}: Booking): Promise<boolean | undefined> {
  if (!isOnline()) return undefined;
  try {
    const marks = await callAll(attendanceApi.list, { query: { client_id, class_id } });
    return marks.some(({ booking_id, present }) => booking_id === id && present);
  } catch (error) {
    if (error instanceof ApiError) return undefined;
    throw error;
  }
}

export const useCreateBooking = writeHook(bookingApi.create);
export const useEnrol = writeHook(bookingApi.enrol);
export const usePriceBooking = writeHook(bookingApi.update);
export const useMoveBooking = writeHook(bookingApi.move);
export const useBookingCancellation = writeHook(bookingApi.cancel);
