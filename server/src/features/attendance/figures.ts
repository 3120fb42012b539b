import {
  type ClientAttendance,
  type Day,
  fullName,
  type Outcome,
  outcomeOf,
  wasTaught,
} from '@studio/core';
import { groupBy, keyBy, mapValues, uniqBy } from 'lodash-es';

import { matching, requireReferences } from '../../db/filters';
import type { Scope } from '../../db/store';
import type { SessionRow } from '../../db/tables/schedule';
import { statusOf } from '../schedule/sessions';
import { seatKey, seatsIn } from '../seats/seats';

interface SessionFilter {
  term_id?: string;
  class_id?: string;
  client_id?: string;
  from?: Day;
  to?: Day;
}

interface Turnout {
  session_id: string;
  client_id: string;
  outcome: Outcome;
}

/**
 * Sessions that have ended and whose register was taken, by time. One with no marks says nothing
 * about who came. With no filter at all, those of the active terms.
 */
async function taughtSessions(scope: Scope, filter: SessionFilter): Promise<SessionRow[]> {
  await requireReferences(scope, filter);
  const { term_id, class_id, client_id, from, to } = filter;
  let sessions = matching(scope.db.selectFrom('sessions').selectAll(), {
    term_id,
    class_id,
  }).select((eb) =>
    eb
      .selectFrom('attendance')
      .select((marks) => marks.fn.count<number>('present').as('count'))
      .whereRef('attendance.session_id', '=', 'sessions.id')
      .$asScalar()
      .$notNull()
      .as('marked'),
  );
  if (from) sessions = sessions.where('date', '>=', from);
  if (client_id) {
    const classes = scope.db.selectFrom('bookings').where('client_id', '=', client_id);
    sessions = sessions.where('class_id', 'in', classes.select('class_id'));
  } else {
    // Only here: for one client, SQLite would go by this and read every past session.
    sessions = sessions.where(
      'date',
      '<=',
      to !== undefined && to < scope.today ? to : scope.today,
    );
  }
  if (!(term_id ?? class_id ?? client_id ?? from ?? to)) {
    const active = scope.db.selectFrom('terms').select('id').where('status', '=', 'active');
    sessions = sessions.where('term_id', 'in', active);
  }
  return (await sessions.orderBy('starts_at').execute()).filter((session) =>
    wasTaught({ status: statusOf(session, scope.now) }, session.marked),
  );
}

/** What each of these taught sessions was for each client. Every figure is counted from this. */
async function turnouts(
  scope: Scope,
  sessions: readonly SessionRow[],
  client_id?: string,
): Promise<Turnout[]> {
  if (sessions.length === 0) return [];
  const ids = sessions.map(({ id }) => id);
  const seats = await seatsIn(scope, ids, client_id === undefined ? undefined : [client_id]);
  const visits = await matching(scope.db.selectFrom('attendance'), { client_id })
    .select(['session_id', 'client_id'])
    .where('session_id', 'in', ids)
    .where('present', '=', true)
    .execute();
  const stateOf = new Map(seats.map((seat) => [seatKey(seat), seat.state]));
  const came = new Set(visits.map(seatKey));
  return uniqBy([...seats, ...visits], seatKey).flatMap((at) => {
    const outcome = outcomeOf(stateOf.get(seatKey(at)), came.has(seatKey(at)));
    return outcome ? { session_id: at.session_id, client_id: at.client_id, outcome } : [];
  });
}

function tally(counted: readonly { outcome: Outcome }[]): Record<'attended' | 'missed', number> {
  const { attended = [], missed = [] } = groupBy(counted, 'outcome');
  return { attended: attended.length, missed: missed.length };
}

export async function clientAttendance(scope: Scope, client_id: string): Promise<ClientAttendance> {
  const sessions = (await taughtSessions(scope, { client_id })).reverse();
  const turnoutAt = keyBy(await turnouts(scope, sessions, client_id), 'session_id');
  const items = sessions.flatMap(({ id, name, date }) => {
    const turnout = turnoutAt[id];
    return turnout ? { ...turnout, name, date } : [];
  });
  return { ...tally(items), items };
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
  const bySession = groupBy(await turnouts(scope, latestFirst), 'session_id');
  return uniqBy(latestFirst, 'class_id').map(({ class_id, name, start_time, date }) => {
    const sessions = byClass[class_id] ?? [];
    const { attended, missed } = tally(sessions.flatMap(({ id }) => bySession[id] ?? []));
    const booked = attended + missed;
    return {
      class_id,
      class: name,
      start_time,
      first_date: sessions.at(-1)?.date ?? date,
      last_date: date,
      sessions: sessions.length,
      booked,
      attended,
      percent: booked === 0 ? 0 : Math.round((100 * attended) / booked),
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
  const recent = await turnouts(scope, Object.values(recentOf).flat());
  const misses = new Set(recent.filter(({ outcome }) => outcome === 'missed').map(seatKey));
  if (misses.size === 0) return [];

  const enrolled = await scope.db
    .selectFrom('bookings')
    .selectAll()
    .where('class_id', 'in', Object.keys(recentOf))
    .where('session_id', 'is', null)
    .where('status', '=', 'booked')
    .execute();
  const runs = enrolled.flatMap((booking) => {
    const missed = (recentOf[booking.class_id] ?? []).filter(({ id }) =>
      misses.has(seatKey({ session_id: id, client_id: booking.client_id })),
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
