import {
  addDays,
  type Day,
  type Instant,
  type PublicSchedule,
  type PublicSession,
  SCHEDULE_DAYS,
  spacesLeft,
  type WallTime,
  weekdayOf,
} from '@studio/core';
import { compact, keyBy, memoize, min, pick, uniq } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { SessionRow } from '../../db/tables/schedule';
import { decimal } from '../../amounts';
import { oldestForm } from '../forms/forms';
import { addressOf } from './calendar-sessions';
import { classesToCome, sessionsToCome, type Timetabled } from './listing-facts';
import type { Policy } from './wording';

export interface ListedSession extends PublicSession {
  date: Day;
  start_time: WallTime;
  /** When it was to start before it was moved. */
  moved_from: Instant | null;
  /** It is not in the class's usual place. */
  relocated: boolean;
  address: string;
}

/** A class of an active term that still has sessions to run. */
export interface ListedClass {
  id: string;
  name: string;
  description: string;
  weekday: number;
  /** Of a one-off. */
  date: Day | null;
  start_time: WallTime;
  duration_min: number;
  location: string;
  address: string;
  drop_in_price: string;
  term_price: string;
  term: { name: string; start_date: Day; end_date: Day };
  sessions_left: number;
  /** A term place needs room in every session yet to start. */
  full: boolean;
}

/** All that the public may know about a studio. Each field is named here, and none is a client's. */
export interface Listing {
  studio: PublicSchedule['studio'] & Policy & { country: string; public_slug: string };
  signup_form_slug: string;
  today: Day;
  last_day: Day;
  /** By time. */
  sessions: ListedSession[];
  classes: ListedClass[];
  /** Listed days on which a class would run but for its term's exclusion dates. */
  break_days: Day[];
  /** The first day with a session after the listed ones. */
  next_start: Day | null;
}

function listedSessions(scope: Scope, classes: Timetabled[], rows: SessionRow[]): ListedSession[] {
  const classById: Partial<Record<string, Timetabled>> = keyBy(classes, 'id');
  const price = memoize((minor: number) => decimal(scope, minor));
  const sessions = rows.map((row): ListedSession | undefined => {
    const template = classById[row.class_id];
    if (!template) return undefined;
    return {
      id: row.id,
      class_id: row.class_id,
      name: row.name,
      starts_at: row.starts_at,
      duration_min: row.duration_min,
      location: row.location,
      status: row.cancelled_by === null ? 'scheduled' : 'cancelled',
      spaces_left: spacesLeft(row),
      drop_in_price: price(row.drop_in_price),
      term_price: price(template.term_price),
      date: row.date,
      start_time: row.start_time,
      moved_from: row.moved_from,
      relocated: row.relocated && row.location !== template.location,
      address: addressOf(row, template),
    };
  });
  return compact(sessions);
}

function listedClass(scope: Scope, row: Timetabled): ListedClass {
  return {
    ...pick(row, 'id', 'name', 'description', 'location', 'address'),
    ...pick(row, 'weekday', 'date', 'start_time', 'duration_min', 'sessions_left'),
    drop_in_price: decimal(scope, row.drop_in_price),
    term_price: decimal(scope, row.term_price),
    term: { name: row.term_name, start_date: row.start_date, end_date: row.end_date },
    full: (row.least_room ?? 0) <= 0,
  };
}

function breakDays(classes: Timetabled[], from: Day, to: Day): Day[] {
  const weekly = classes.filter(({ date }) => date === null);
  const days = weekly.flatMap(({ exclusion_dates, weekday, start_date, end_date }) =>
    exclusion_dates.filter(
      (day) =>
        day >= from &&
        day <= to &&
        day >= start_date &&
        day <= end_date &&
        weekdayOf(day) === weekday,
    ),
  );
  return uniq(days).sort();
}

/** Null while the schedule is switched off. */
export async function publicListing(scope: Scope): Promise<Listing | null> {
  const { studio, today } = scope;
  if (!studio.public_enabled) return null;
  const last_day = addDays(today, SCHEDULE_DAYS - 1);
  const form = await oldestForm(scope, 'signup');
  if (!form) return null;
  const classes = await classesToCome(scope, last_day);
  const sessions = await sessionsToCome(scope, last_day);
  return {
    studio: pick(
      studio,
      'name',
      'about',
      'contact',
      'good_to_know',
      'notice_hours',
      'make_ups_per_term',
      'accent',
      'timezone',
      'currency',
      'country',
      'public_slug',
    ),
    signup_form_slug: form.slug,
    today,
    last_day,
    sessions: listedSessions(scope, classes, sessions),
    classes: classes.filter((row) => row.sessions_left > 0).map((row) => listedClass(scope, row)),
    break_days: breakDays(classes, today, last_day),
    next_start: min(classes.map((row) => row.later_start)) ?? null,
  };
}
