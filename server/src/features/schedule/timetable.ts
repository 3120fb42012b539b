import { randomUUID } from 'node:crypto';

import {
  type Day,
  instantAt,
  isTeachingDay,
  mondayOf,
  occurrences,
  plannedTiming,
  type Term,
  type Timing,
} from '@studio/core';
import { pick } from 'lodash-es';

import { insertRows } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { ClassRow, SessionRow } from '../../db/tables/schedule';
import { storeClass } from './classes';
import { reviseSession, sessionsWhere } from './sessions';

const INHERITED = ['name', 'duration_min', 'capacity', 'drop_in_price'] as const;

function timingOn(scope: Scope, template: ClassRow, date: Day): Timing {
  const { start_time } = template;
  return { date, start_time, starts_at: instantAt(date, start_time, scope.studio.timezone) };
}

async function addMissing(
  scope: Scope,
  term: Term,
  template: ClassRow,
  existing: SessionRow[],
): Promise<void> {
  const filledWeeks = new Set(existing.map(({ week }) => week));
  const missing = occurrences(term, template.weekday)
    .filter((date) => template.date === null || date === template.date)
    .filter((date) => !filledWeeks.has(mondayOf(date)))
    .map((date) => timingOn(scope, template, date))
    .filter(({ starts_at }) => !template.generated || starts_at > scope.now);
  await insertRows(
    scope,
    'sessions',
    missing.map((timing) => ({
      ...timing,
      ...pick(template, ...INHERITED, 'location', 'term_id'),
      id: randomUUID(),
      class_id: template.id,
      week: mondayOf(timing.date),
      booked_count: 0,
      cancelled_by: null,
      moved_from: null,
      relocated: false,
      sequence: 0,
      updated_at: scope.now,
    })),
  );
  if (!template.generated) await storeClass(scope, template.id, { generated: true });
}

/**
 * Brings a class's sessions that have not started in line with the class and its term, and adds
 * the missing ones. Returns those that no longer belong, for the caller to cancel or delete.
 */
export async function layOutSessions(
  scope: Scope,
  term: Term,
  template: ClassRow,
): Promise<SessionRow[]> {
  const existing = await sessionsWhere(scope, { class_id: template.id });
  const strays: SessionRow[] = [];
  for (const session of existing.filter(({ starts_at }) => starts_at > scope.now)) {
    const moved = session.moved_from !== null;
    const timing = plannedTiming({ ...session, moved }, template, scope.studio.timezone, scope.now);
    if (isTeachingDay(term, timing.date)) {
      await reviseSession(scope, session, {
        ...timing,
        ...pick(template, INHERITED),
        location: session.relocated ? session.location : template.location,
        cancelled_by: session.cancelled_by === 'instructor' ? 'instructor' : null,
      });
    } else if (session.cancelled_by === null) {
      strays.push(session);
    }
  }
  if (!template.ended && term.status !== 'closed')
    await addMissing(scope, term, template, existing);
  return strays;
}
