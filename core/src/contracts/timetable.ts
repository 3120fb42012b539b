import { z } from 'zod';

import { termStatuses } from '../rules/occurrences';
import { classChanges } from './classes';
import type { Endpoints } from './endpoint';
import * as field from './fields';
import { leftOut, sessionChanges } from './sessions';
import * as shape from './shapes';
import { termChanges } from './terms';

const cancellationTarget = z.union(
  [
    z.object({ session_id: field.id }),
    z.object({ date: field.day }),
    z.object({ class_id: field.id }),
    z.object({ term_id: field.id }),
  ],
  { error: 'Give a session_id, date, class_id or term_id.' },
);
export type CancellationTarget = z.output<typeof cancellationTarget>;

const cancellationSums = z.object({
  sessions: z.number(),
  /** The marks that would be cleared. */
  marks: z.number(),
  /** Those who keep their term place, and so can be compensated. */
  term_clients: z.number(),
  /** How many `make_up` would give. */
  make_ups: z.number(),
  /** How many were given before, for being away. Nobody gets a second. */
  earlier_make_ups: z.number().default(0),
  /** What `money` would take off their prices: in all, and for each if that is the same. */
  money: shape.money,
  money_each: shape.money.nullable(),
  /** Drop-ins, pack places and make-ups, which are cancelled at no cost. */
  single_bookings: z.number(),
  /** Term places with no session that ran, which end, and the sum of their prices. */
  places_ended: z.number(),
  price_dropped: shape.money,
  /** Everyone who would need to be told. */
  client_ids: z.array(shape.id),
});
export type CancellationSums = z.output<typeof cancellationSums>;

const timetableEdit = z.union(
  [
    z.object({ term_id: field.id, changes: termChanges }),
    z.object({ class_id: field.id, changes: classChanges }),
    z.object({ session_id: field.id, changes: sessionChanges }),
    z.object({ session_id: field.id, restore: z.literal(true) }),
  ],
  { error: 'Give a term_id, class_id or session_id with changes, or a session_id with restore.' },
);
export type TimetableEdit = z.output<typeof timetableEdit>;

const timetableEffects = z.object({
  term_status: z.enum(termStatuses),
  /** A day for each session with bookings that would start or stop running. */
  added: z.array(shape.day),
  removed: z.array(shape.day),
  bookings_lost: z.number(),
  left_out: z.array(leftOut),
  /** For a class: its first session at the new day or time, and the coming ones before that. */
  first_moved: shape.day.nullable(),
  unmoved: z.array(shape.day),
  into_past: z.boolean(),
  /** A session that moves has marks, which move with it. */
  marks_move: z.boolean(),
  /** The names of other sessions that a moved one would overlap. */
  clashes: z.array(z.string()),
  /** Clients whose pack or make-up would run out before their moved session. */
  lapsing: z.array(z.object({ name: z.string(), kind: z.enum(['pack', 'make_up']) })),
  /** The most booked in any session that the new capacity is too small for. */
  over_capacity: z.number().nullable(),
  /** Everyone booked on a session to come that is added, removed, moved or held elsewhere. */
  client_ids: z.array(shape.id),
});
export type TimetableEffects = z.output<typeof timetableEffects>;

/** These save nothing. */
export const timetableApi = {
  sums: {
    method: 'POST',
    path: '/timetable/cancellation-sums',
    summary: 'Say what cancelling a session or day, ending a class or closing a term would come to',
    body: cancellationTarget,
    reply: cancellationSums,
  },
  effects: {
    method: 'POST',
    path: '/timetable/effects',
    summary: 'Say what changing a term, class or session, or restoring a session, would do',
    body: timetableEdit,
    reply: timetableEffects,
  },
} as const satisfies Endpoints;
