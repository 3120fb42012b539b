import type { Compensation, Day, Instant, TermStatus, WallTime } from '@studio/core';
import type { Selectable } from 'kysely';

import type { Entity } from './columns';

export interface ScheduleTables {
  terms: Entity & {
    name: string;
    start_date: Day;
    end_date: Day;
    exclusion_dates: Day[];
    status: TermStatus;
    /** The first day on which it is both active and started. Null in a draft. */
    runs_from: Day | null;
    closed_by: 'instructor' | 'last_day' | null;
    copied_from: string | null;
  };
  classes: Entity & {
    term_id: string;
    name: string;
    weekday: number;
    start_time: WallTime;
    duration_min: number;
    capacity: number;
    drop_in_price: number;
    term_price: number;
    location: string;
    /** Set for a one-off, whose `weekday` is this day's and whose `term_price` is 0. */
    date: Day | null;
    /** False for a private class, which no public response may mention. */
    listed: boolean;
    description: string;
    address: string;
    generated: boolean;
    ended: boolean;
  };
  /** Holds its own copy of the class's details, so that edits leave past sessions as they were. */
  sessions: Entity & {
    class_id: string;
    term_id: string;
    /** The Monday of the week it was generated for, wherever it has moved since. */
    week: Day;
    date: Day;
    start_time: WallTime;
    starts_at: Instant;
    duration_min: number;
    name: string;
    location: string;
    capacity: number;
    drop_in_price: number;
    booked_count: number;
    held_count: number;
    /** One cancelled by the term's dates comes back with them; the instructor restores her own. */
    cancelled_by: 'instructor' | 'term_dates' | null;
    /** What its term clients got when it was cancelled. */
    compensation: Compensation | null;
    /** Where it started before it was moved by hand. */
    moved_from: Instant | null;
    relocated: boolean;
    /** Rises with each change that a calendar would show. */
    sequence: number;
    updated_at: Instant;
  };
}

export type TermRow = Selectable<ScheduleTables['terms']>;
export type ClassRow = Selectable<ScheduleTables['classes']>;
export type SessionRow = Selectable<ScheduleTables['sessions']>;
