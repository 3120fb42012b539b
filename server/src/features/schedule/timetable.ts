import {
  type Day,
  instantAt,
  isTeachingDay,
  mondayOf,
  occurrences,
  plannedTiming,
  sameWeek,
  type Term,
  type Timing,
  type WallTime,
} from '@studio/core';
import { groupBy, memoize, pick } from 'lodash-es';

import { newId } from '../../db/ids';
import { insertRows } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { ClassRow, SessionRow } from '../../db/tables/schedule';
import { markGenerated } from './classes';
import { reviseSession, sessionsOfClasses } from './sessions';

const INHERITED = ['name', 'duration_min', 'capacity', 'drop_in_price'] as const;

interface Plan {
  scope: Scope;
  term: Term;
  /** Whether a correction of the term's dates has just made or unmade this a teaching day. */
  isCorrected: (day: Day) => boolean;
}

export interface Layout {
  /** The ids of new sessions. */
  added: string[];
  /** Sessions that no longer belong, to be cancelled or deleted. */
  strays: SessionRow[];
  /** Sessions that the term's dates had cancelled, and that run again. */
  revived: SessionRow[];
  /** The ids of those that run again only because the class moved to another day. */
  displaced: string[];
}

function missingDays({ term }: Plan, template: ClassRow, existing: SessionRow[]): Day[] {
  if (template.ended || term.closed_by === 'instructor') return [];
  if (template.date !== null) {
    return existing.length === 0 && isTeachingDay(term, template.date) ? [template.date] : [];
  }
  const filledWeeks = new Set(existing.map(({ week }) => week));
  return occurrences(term, template.weekday).filter((date) => !filledWeeks.has(mondayOf(date)));
}

async function addMissing(
  plan: Plan,
  templates: readonly ClassRow[],
  sessionsOf: Partial<Record<string, SessionRow[]>>,
): Promise<string[]> {
  const { scope, term, isCorrected } = plan;
  const timingAt = memoize(
    (date: Day, start_time: WallTime): Timing => ({
      date,
      start_time,
      starts_at: instantAt(date, start_time, scope.studio.timezone),
    }),
    (date, time) => date + time,
  );
  const isDue = ({ generated }: ClassRow, { date, starts_at }: Timing): boolean =>
    isCorrected(date) || (term.status !== 'closed' && (!generated || starts_at > scope.now));

  const sessions = templates.flatMap((template) =>
    missingDays(plan, template, sessionsOf[template.id] ?? [])
      .map((date) => timingAt(date, template.start_time))
      .filter((timing) => isDue(template, timing))
      .map((timing) => ({
        id: newId(),
        ...timing,
        ...pick(template, ...INHERITED, 'location', 'term_id'),
        class_id: template.id,
        week: mondayOf(timing.date),
        booked_count: 0,
        held_count: 0,
        cancelled_by: null,
        compensation: null,
        moved_from: null,
        relocated: false,
        sequence: 0,
        updated_at: scope.now,
      })),
  );
  await insertRows(scope, 'sessions', sessions);
  for (const { class_id } of sessions) scope.roomChanged.add(class_id);
  if (term.status !== 'closed') await markGenerated(scope, templates);
  return sessions.map(({ id }) => id);
}

/** A class edit leaves the past alone. A correction of the term's dates does not. */
async function align(
  { scope, term, isCorrected }: Plan,
  template: ClassRow,
  session: SessionRow,
  layout: Layout,
): Promise<void> {
  const started = session.starts_at <= scope.now;
  if (started && !isCorrected(session.date)) return;
  const location = session.relocated ? session.location : template.location;
  const details = started ? {} : { ...pick(template, INHERITED), location };
  if (session.cancelled_by === 'instructor') return reviseSession(scope, session, details);

  const moved = started || session.moved_from !== null || template.date !== null;
  const timing = plannedTiming({ ...session, moved }, template, scope.studio.timezone, scope.now);
  if (!isTeachingDay(term, timing.date)) {
    if (session.cancelled_by === null) layout.strays.push(session);
    return;
  }
  if (session.cancelled_by === 'term_dates') {
    const usualDay = moved ? session.date : sameWeek(session.date, template.weekday);
    if (!isCorrected(timing.date) && !isTeachingDay(term, usualDay)) return;
    layout.revived.push(session);
    if (timing.date !== session.date && !isCorrected(timing.date)) {
      layout.displaced.push(session.id);
    }
  }
  await reviseSession(scope, session, { ...timing, ...details, cancelled_by: null });
}

/**
 * Brings sessions in line with their classes and term, and adds the missing ones. Give `before`,
 * the term as it was, when its dates were corrected.
 */
export async function layOutSessions(
  scope: Scope,
  term: Term,
  templates: readonly ClassRow[],
  before: Term = term,
): Promise<Layout> {
  const isCorrected = (day: Day): boolean =>
    isTeachingDay(before, day) !== isTeachingDay(term, day);
  const plan = { scope, term, isCorrected };
  const ids = templates.map(({ id }) => id);
  const sessionsOf = groupBy(await sessionsOfClasses(scope, ids), 'class_id');
  const added = await addMissing(plan, templates, sessionsOf);
  const layout: Layout = { added, strays: [], revived: [], displaced: [] };
  for (const template of templates) {
    for (const session of sessionsOf[template.id] ?? [])
      await align(plan, template, session, layout);
  }
  return layout;
}

/** If its class has moved since, it counts as moved by hand, and so keeps its day. */
export async function reinstate(
  scope: Scope,
  template: ClassRow,
  session: SessionRow,
): Promise<void> {
  const moved = session.moved_from !== null || template.date !== null;
  const usual = plannedTiming({ ...session, moved }, template, scope.studio.timezone, scope.now);
  const keepsItsDay = usual.starts_at !== session.starts_at && session.starts_at > scope.now;
  await reviseSession(scope, session, {
    cancelled_by: null,
    compensation: null,
    moved_from: keepsItsDay ? usual.starts_at : session.moved_from,
  });
}
