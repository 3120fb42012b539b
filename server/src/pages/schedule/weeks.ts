import { addDays, type Day, mondayOf, SCHEDULE_DAYS } from '@studio/core';
import { chunk, groupBy, range, uniqBy } from 'lodash-es';
import { LRUCache } from 'lru-cache';

import type { ListedSession, Listing } from '../../features/listing/listing';

export interface ClassDay {
  day: Day;
  sessions: ListedSession[];
}

/** Days off for a term break, with no session between them. */
export interface Break {
  from: Day;
  to: Day;
}

export interface Week {
  monday: Day;
  /** Monday to Sunday. */
  whole: Day[];
  /** Its listed days: the first and last weeks may be short. */
  days: Day[];
  entries: (ClassDay | Break)[];
  /** The first day after this week with a session that runs, if one is known. */
  resumes: Day | null;
}

/** The weeks that the listed days can touch, from a Monday. They are the same for every studio. */
const weeksFrom = new LRUCache<Day, Day[][]>({
  max: 4,
  memoMethod: (monday) =>
    chunk(
      range(SCHEDULE_DAYS + 7).map((ahead) => addDays(monday, ahead)),
      7,
    ),
});

export function runs(session: ListedSession): boolean {
  return session.status === 'scheduled';
}

/** Visitors think of Monday's and Thursday's Pilates as one class, so the filter goes by name. */
export function classNames({ sessions }: Listing): string[] {
  const names = sessions.map(({ name }) => name);
  return uniqBy(names, (name) => name.toLowerCase()).sort();
}

export function isNamed({ name }: { name: string }, wanted: string): boolean {
  return name.toLowerCase() === wanted.toLowerCase();
}

/** The listed class that `?class=` asks for. A link to one that has since gone shows them all. */
export function classNamed({ sessions }: Listing, asked: unknown): string | undefined {
  if (typeof asked !== 'string') return undefined;
  return sessions.find((session) => isNamed(session, asked.trim()))?.name;
}

/** The listing by Monday-to-Sunday week, for every class or `only` one. */
export function weeksOf(listing: Listing, only?: string): Week[] {
  const { today, last_day, next_start } = listing;
  const sessions = listing.sessions.filter((session) => !only || isNamed(session, only));
  const byDay: Partial<Record<Day, ListedSession[]>> = groupBy(sessions, 'date');
  // Terms may overlap, and one term's break is no day off while another runs.
  const daysOff = listing.break_days.filter(
    (day) => !listing.sessions.some((session) => session.date === day && runs(session)),
  );

  function entriesOn(days: Day[]): Week['entries'] {
    const entries: Week['entries'] = [];
    for (const day of days) {
      const [onDay, last] = [byDay[day], entries.at(-1)];
      if (onDay) entries.push({ day, sessions: onDay });
      else if (!daysOff.includes(day)) continue;
      else if (last && 'to' in last) last.to = day;
      else entries.push({ from: day, to: day });
    }
    return entries;
  }

  const weeks: Week[] = [];
  for (const whole of weeksFrom.memo(mondayOf(today))) {
    const [monday = today, sunday = today] = [whole[0], whole[6]];
    const days = whole.filter((day) => day >= today && day <= last_day);

    const entries = entriesOn(days);
    // The rest of the last week is not listed yet, so it cannot be called empty.
    if (sunday > last_day && entries.length === 0) break;
    const next = sessions.find((session) => session.date > sunday && runs(session));
    weeks.push({ monday, whole, days, entries, resumes: next?.date ?? (only ? null : next_start) });
  }
  return weeks;
}
