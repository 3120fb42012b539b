import { pack, type Packed } from './packing';
import { type ScheduleRequest, schedulePage } from './views/schedule-page';

/** Runs on either thread. The build makes this file the worker's entry point. */
export function packSchedule(request: ScheduleRequest): Packed {
  return pack(schedulePage(request));
}
