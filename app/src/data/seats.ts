import {
  type ClientAttendance,
  type ComingSeat,
  type MakeUp,
  type Seat,
  seatApi,
} from '@studio/core';

import { type Read, useRead, useReadAll } from './cache/reads';
import { writeHook } from './cache/use-write';

/** The make-ups that can still be spent: one client's, or everyone's. They share one read. */
export function useMakeUps(clientId?: string): Read<MakeUp[]> {
  return useReadAll(
    seatApi.makeUps,
    { query: { usable: 'true' } },
    { select: (all) => all.filter(({ client_id }) => client_id === (clientId ?? client_id)) },
  );
}

/** A client's booked and away seats from today on, by time, in sessions that will run. */
export function useComingSeats(clientId: string): Read<ComingSeat[]> {
  return useRead(
    seatApi.coming,
    { id: clientId },
    { select: ({ items }) => items.filter(({ session }) => session.status !== 'cancelled') },
  );
}

export function useClassSeats(classId: string): Read<Seat[]> {
  return useRead(seatApi.ofClass, { id: classId }, { select: ({ items }) => items });
}

export function useClientAttendance(clientId: string): Read<ClientAttendance> {
  return useRead(seatApi.attendance, { id: clientId });
}

export const useHoliday = writeHook(seatApi.holiday);
export const useComeBack = writeHook(seatApi.back);
export const usePackPlaces = writeHook(seatApi.holdPackPlaces);
