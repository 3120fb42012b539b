import { covers, type Day, fullName } from '@studio/core';
import { groupBy, mapValues, sumBy, uniqBy } from 'lodash-es';

import { matching, requireReferences } from '../../db/filters';
import type { Scope } from '../../db/store';
import type { SessionRow } from '../../db/tables/schedule';
import { statusOf } from '../schedule/sessions';

interface SessionFilter {
  term_id?: string;
  class_id?: string;
  from?: Day;
  to?: Day;
}

type TaughtSession = SessionRow & { attended: number; marked: number };

/**
 * Sessions that have ended and whose register was taken, by time. One with no marks says nothing
 * about who came. With no filter at all, those of the active terms.
 */
async function taughtSessions(scope: Scope, filter: SessionFilter): Promise<TaughtSession[]> {
  await requireReferences(scope, filter);
  const { term_id, class_id, from, to } = filter;
  let sessions = matching(scope.db.selectFrom('sessions').selectAll(), { term_id, class_id })
    .select((eb) => {
      const marks = eb
        .selectFrom('attendance')
        .select((marked) => marked.fn.count<number>('present').as('count'))
        .whereRef('attendance.session_id', '=', 'sessions.id');
      return [
        marks.$asScalar().$notNull().as('marked'),
        marks.where('present', '=', true).$asScalar().$notNull().as('attended'),
      ];
    })
    .where('date', '<=', to !== undefined && to < scope.today ? to : scope.today);
  if (from) sessions = sessions.where('date', '>=', from);
  if (!(term_id ?? class_id ?? from ?? to)) {
    const active = scope.db.selectFrom('terms').select('id').where('status', '=', 'active');
    sessions = sessions.where('term_id', 'in', active);
  }
  return (await sessions.orderBy('starts_at').execute()).filter(
    (session) => session.marked > 0 && statusOf(session, scope.now) === 'done',
  );
}

interface ClassRate {
  class_id: string;
  class: string;
  start_time: string;
  first_date: Day;
  last_date: Day;
  sessions: number;
  booked: number;
  attended: number;
  percent: number;
}

/** The most recently taught class first. */
export async function attendanceRates(scope: Scope, filter: SessionFilter): Promise<ClassRate[]> {
  const latestFirst = (await taughtSessions(scope, filter)).reverse();
  const byClass = groupBy(latestFirst, 'class_id');
  return uniqBy(latestFirst, 'class_id').map(({ class_id, name, start_time, date }) => {
    const sessions = byClass[class_id] ?? [];
    const booked = sumBy(sessions, ({ booked_count, marked }) => Math.max(booked_count, marked));
    const attended = sumBy(sessions, 'attended');
    return {
      class_id,
      class: name,
      start_time,
      first_date: sessions.at(-1)?.date ?? date,
      last_date: date,
      sessions: sessions.length,
      booked,
      attended,
      percent: Math.round((100 * attended) / booked),
    };
  });
}

interface Absentee {
  client_id: string;
  name: string;
  class_id: string;
  class: string;
  missed_dates: Day[];
}

/** Enrolled clients who were due at each of their class's last `count` sessions and came to none. */
export async function absentees(
  scope: Scope,
  { count, ...filter }: SessionFilter & { count: number },
): Promise<Absentee[]> {
  const byClass = groupBy(await taughtSessions(scope, filter), 'class_id');
  const recentOf = mapValues(byClass, (sessions) => sessions.slice(-count));
  const recentIds = Object.values(recentOf).flatMap((sessions) => sessions.map(({ id }) => id));
  if (recentIds.length === 0) return [];

  const visits = await scope.db
    .selectFrom('attendance')
    .select(['session_id', 'client_id'])
    .where('session_id', 'in', recentIds)
    .where('present', '=', true)
    .execute();
  const came = new Set(visits.map(({ session_id, client_id }) => session_id + client_id));
  const enrolled = await scope.db
    .selectFrom('bookings')
    .selectAll()
    .where('class_id', 'in', Object.keys(recentOf))
    .where('session_id', 'is', null)
    .where('status', '=', 'booked')
    .execute();
  const runs = enrolled.flatMap((booking) => {
    const missed = (recentOf[booking.class_id] ?? []).filter(
      (session) => covers(booking, session) && !came.has(session.id + booking.client_id),
    );
    return missed.length === count ? { ...booking, missed } : [];
  });
  if (runs.length === 0) return [];

  const runsOf = groupBy(runs, 'client_id');
  const clients = await scope.db
    .selectFrom('clients')
    .select(['id', 'first_name', 'last_name'])
    .where('id', 'in', Object.keys(runsOf))
    .where('deleted_at', 'is', null)
    .orderBy('sort_name')
    .execute();
  return clients.flatMap((client) =>
    (runsOf[client.id] ?? []).map(({ class_id, missed }) => ({
      client_id: client.id,
      name: fullName(client),
      class_id,
      class: missed.at(-1)?.name ?? '',
      missed_dates: missed.map(({ date }) => date),
    })),
  );
}
