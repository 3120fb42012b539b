import {
  addDays,
  type Day,
  type Instant,
  type PublicClass,
  type PublicSchedule,
  type PublicSession,
  SCHEDULE_DAYS,
  spacesLeft,
  type WallTime,
  weekdayOf,
} from '@studio/core';
import { min, pick, sortBy, uniq } from 'lodash-es';

import { matching } from '../../db/filters';
import type { Scope } from '../../db/store';
import type { ClassRow, SessionRow } from '../../db/tables/schedule';
import { decimal } from '../../amounts';
import { oldestForm } from '../forms/forms';
import { type TermPlace, termPlacesIn } from '../seats/availability';
import { addressOf } from './calendar-sessions';
import { photoId } from './photo';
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
export interface ListedClass extends PublicClass {
  weekday: number;
  /** Of a one-off. */
  date: Day | null;
  start_time: WallTime;
  duration_min: number;
  location: string;
  drop_in_price: string;
  term_price: string;
  term: { name: string; start_date: Day; end_date: Day };
  sessions_left: number;
  /** A session has taken place, so a term place no longer covers them all. */
  begun: boolean;
}

/** All that the public may know about a studio. Each field is named here, and none is a client's. */
export interface Listing {
  studio: Omit<PublicSchedule['studio'], 'photo_url'> &
    Policy & { country: string; public_slug: string };
  photo_id: string | null;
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

/** The public classes of active terms, by id. */
async function timetabled(scope: Scope, classId?: string): Promise<TermPlace[]> {
  const { db } = scope;
  const terms = await db.selectFrom('terms').selectAll().where('status', '=', 'active').execute();
  if (terms.length === 0) return [];
  const listed = await matching(db.selectFrom('classes').selectAll(), { id: classId })
    .where(
      'term_id',
      'in',
      terms.map(({ id }) => id),
    )
    .where('listed', '=', true)
    .execute();
  return sortBy(await termPlacesIn(scope, terms, listed), 'template.id');
}

function listedSession(scope: Scope, row: SessionRow, template: ClassRow): ListedSession {
  return {
    id: row.id,
    class_id: row.class_id,
    name: row.name,
    starts_at: row.starts_at,
    duration_min: row.duration_min,
    location: row.location,
    status: row.cancelled_by === null ? 'scheduled' : 'cancelled',
    spaces_left: spacesLeft(row),
    drop_in_price: decimal(scope, row.drop_in_price),
    term_price: decimal(scope, template.term_price),
    date: row.date,
    start_time: row.start_time,
    moved_from: row.moved_from,
    relocated: row.relocated && row.location !== template.location,
    address: addressOf(row, template),
  };
}

function listedClass(scope: Scope, place: TermPlace): ListedClass {
  const { template, term, sessions, ahead, price, room } = place;
  // A one-off is its session, wherever that has been moved.
  const oneOff = template.date === null ? undefined : ahead[0];
  const held = oneOff ?? template;
  return {
    address: addressOf(held, template),
    ...pick(template, 'id', 'name', 'description', 'weekday'),
    ...pick(held, 'date', 'start_time', 'duration_min', 'location'),
    drop_in_price: decimal(scope, template.drop_in_price),
    term_price: decimal(scope, template.term_price),
    term: pick(term, 'name', 'start_date', 'end_date'),
    sessions_left: ahead.length,
    begun: sessions.some(({ starts_at }) => starts_at <= scope.now),
    term_places_left: oneOff ? 0 : room,
    join_price: decimal(scope, price),
  };
}

function breakDays(classes: TermPlace[], from: Day, to: Day): Day[] {
  const weekly = classes.filter(({ template }) => template.date === null && !template.ended);
  const days = weekly.flatMap(({ template, term }) =>
    term.exclusion_dates.filter(
      (day) =>
        day >= from &&
        day <= to &&
        day >= term.start_date &&
        day <= term.end_date &&
        weekdayOf(day) === template.weekday,
    ),
  );
  return uniq(days).sort();
}

/** Null while the schedule is switched off. Given a class, it lists no other. */
export async function publicListing(scope: Scope, classId?: string): Promise<Listing | null> {
  const { studio, today, now } = scope;
  if (!studio.public_enabled) return null;
  const last_day = addDays(today, SCHEDULE_DAYS - 1);
  const form = await oldestForm(scope, 'signup');
  if (!form) return null;
  const classes = await timetabled(scope, classId);
  const running = classes.filter(({ ahead }) => ahead.length > 0);
  const sessions = classes.flatMap(({ template, sessions: rows }) =>
    rows
      .filter(({ starts_at, date }) => starts_at > now && date <= last_day)
      .map((row) => listedSession(scope, row, template)),
  );
  const days = running.flatMap(({ ahead }) => ahead.map(({ date }) => date));
  return {
    studio: {
      ...pick(studio, 'name', 'about', 'accent', 'contact', 'good_to_know', 'public_slug'),
      ...pick(studio, 'timezone', 'currency', 'country', 'notice_hours', 'make_ups_per_term'),
    },
    photo_id: await photoId(scope),
    signup_form_slug: form.slug,
    today,
    last_day,
    sessions: sortBy(sessions, 'date', 'start_time', 'id'),
    classes: running.map((place) => listedClass(scope, place)),
    break_days: breakDays(running, today, last_day),
    next_start: min(days.filter((day) => day > last_day)) ?? null,
  };
}
