import { z } from 'zod';

import { termStatuses } from '../rules/occurrences';
import { alert } from './alerts';
import { booking, placeOptions, singleTypes } from './bookings';
import { client } from './clients';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import { makeUp } from './seats';
import { session } from './sessions';
import * as shape from './shapes';

export const attendance = z.object({
  id: shape.id,
  session_id: shape.id,
  client_id: shape.id,
  booking_id: shape.id,
  present: z.boolean().nullable(),
  /** The pack this mark took a session from. */
  pack_id: shape.id.nullable(),
  marked_at: shape.instant,
});
export type Attendance = z.output<typeof attendance>;

const attendanceRecord = attendance.extend({
  name: z.string(),
  date: shape.day,
  starts_at: shape.instant,
});
export type AttendanceRecord = z.output<typeof attendanceRecord>;

const newMark = placeOptions.extend({
  session_id: field.id,
  client_id: field.id,
  present: z.boolean({ error: 'Give true, false, or null to clear the mark.' }).nullable(),
  marked_at: field.instant.optional(),
  /** Leaves a standing mark alone, and returns it. */
  if_unmarked: field.flag.optional(),
  book_as: field.choice(singleTypes).nullish(),
  booking_id: field.id.nullish(),
  /** With `book_as: drop_in`: spends the make-up that expires first. */
  make_up: field.flag.optional(),
});
export type NewMark = z.output<typeof newMark>;

const registerEntry = z.object({
  client,
  booking,
  present: z.boolean().nullable(),
  marked_at: shape.instant.nullable(),
  pack_id: shape.id.nullable(),
  /** Not marked present before, nor a regular from before the class's registers were kept here. */
  first_visit: z.boolean(),
  alerts: z.array(alert).default([]),
  /** The client's make-up for this session, if they have one. */
  make_up: makeUp.nullable().default(null),
  /** How many they have had for being away in this term, which `make_ups_per_term` limits. */
  make_ups_earned: z.number().default(0),
});
export type RegisterEntry = z.output<typeof registerEntry>;

export const register = z.object({
  session,
  term_status: z.enum(termStatuses),
  entries: z.array(registerEntry),
  away: z.array(registerEntry).default([]),
});
export type Register = z.output<typeof register>;

const attendanceQuery = field.pageQuery.extend({
  session_id: field.id.optional(),
  client_id: field.id.optional(),
  class_id: field.id.optional(),
});
export type AttendanceQuery = z.output<typeof attendanceQuery>;

export const attendanceApi = {
  mark: {
    method: 'POST',
    path: '/attendance',
    summary: 'Set or clear a mark, booking a walk-in if asked',
    body: newMark,
    reply: attendance,
  },
  list: {
    method: 'GET',
    path: '/attendance',
    summary: 'List marks, latest session first',
    query: attendanceQuery,
    reply: shape.pageOf(attendanceRecord),
  },
  register: {
    method: 'GET',
    path: '/sessions/:id/register',
    summary: "Read a session's register",
    reply: register,
  },
} as const satisfies Endpoints;
