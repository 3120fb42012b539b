import {
  type Booking,
  bookingApi,
  fromDecimal,
  priceWithin,
  type Session,
  toDecimal,
  type Leaving,
  type PriceLimit,
  type Sent,
} from '@studio/core';

import { type Read, useRead, useReadAll } from './cache/reads';
import { writeHook } from './cache/use-write';
import { useStudio } from './sign-in';

/** The bookings that match, oldest first. */
export function useBookings(query: Sent<typeof bookingApi.list>['query']): Read<Booking[]> {
  return useReadAll(bookingApi.list, { query });
}

/** What price could stand if the booking ended now. */
export function useLeaving(id: string): Read<Leaving> {
  return useRead(bookingApi.leaving, { id });
}

/** The most that a class's places cost those who have had them before. */
export function usePriceLimits(classId: string): Read<PriceLimit[]> {
  const studio = useStudio();
  const read = useRead(bookingApi.priceLimits, { id: classId });
  const data = read.data?.items.map((each) => ({
    ...each,
    at_most: fromDecimal(each.at_most, studio),
  }));
  return { ...read, data };
}

/** The session's price, until the phone has read that this client booked it before and kept some. */
export function useDropInPrice(session: Session, client_id: string): string {
  const studio = useStudio();
  const limits = usePriceLimits(session.class_id).data ?? [];
  const place = { client_id, class_id: session.class_id, session_id: session.id };
  return toDecimal(priceWithin(limits, place, fromDecimal(session.drop_in_price, studio)), studio);
}

export const useCreateBooking = writeHook(bookingApi.create);
export const useEnrol = writeHook(bookingApi.enrol);
export const usePriceBooking = writeHook(bookingApi.update);
export const useMoveBooking = writeHook(bookingApi.move);
export const useBookingCancellation = writeHook(bookingApi.cancel);
