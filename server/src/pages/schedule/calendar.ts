import ical, { escape, ICalEventStatus } from 'ical-generator';

import type { Scope } from '../../db/store';
import type { SessionRow } from '../../db/tables/schedule';
import type { RenderedPage } from '../frame/document';
import { endOf } from '../../features/schedule/sessions';

const MAX_EVENTS = 2000;
const REFRESH_SECONDS = 3600;

const COLUMNS = [
  'id',
  'name',
  'starts_at',
  'duration_min',
  'location',
  'cancelled_by',
  'sequence',
  'updated_at',
] as const;

type CalendarEntry = Pick<SessionRow, (typeof COLUMNS)[number]>;

export interface Calendar {
  studioName: string;
  scheduleUrl: string;
  entries: CalendarEntry[];
  /** A feed is named and refreshed. A file is added to a calendar that the visitor already has. */
  kind: 'feed' | 'file';
}

/** The active terms' sessions, or one of them. Past the limit, those to come are kept first. */
export function calendarEntries({ db, today }: Scope, id?: string): Promise<CalendarEntry[]> {
  const sessions = db
    .selectFrom('sessions')
    .select(COLUMNS)
    .where('term_id', 'in', (eb) =>
      eb.selectFrom('terms').select('terms.id').where('status', '=', 'active'),
    );
  return (id === undefined ? sessions : sessions.where('id', '=', id))
    .orderBy((eb) => eb('date', '<', today))
    .orderBy('starts_at')
    .orderBy('id')
    .limit(MAX_EVENTS)
    .execute();
}

export function calendarDocument({
  studioName,
  scheduleUrl,
  entries,
  kind,
}: Calendar): RenderedPage {
  const calendar = ical({
    prodId: { company: 'Fitness Studio Admin', product: 'Schedule' },
    // The library escapes the text of events, but not the calendar's name.
    ...(kind === 'feed' && { name: escape(studioName, false), ttl: REFRESH_SECONDS }),
    events: entries.map((entry) => {
      const cancelled = entry.cancelled_by !== null;
      return {
        id: `${entry.id}@fitness-studio-admin`,
        sequence: entry.sequence,
        stamp: new Date(entry.updated_at),
        start: new Date(entry.starts_at),
        end: new Date(endOf(entry)),
        // Some calendars ignore the status.
        summary: cancelled ? `Cancelled: ${entry.name}` : entry.name,
        status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
        description: studioName,
        location: entry.location || null,
        url: scheduleUrl,
      };
    }),
  });
  return {
    body: Buffer.from(`${calendar.toString()}\r\n`),
    headers: {
      'content-type': 'text/calendar; charset=utf-8',
      'x-content-type-options': 'nosniff',
      ...(kind === 'file' && { 'content-disposition': 'inline; filename="class.ics"' }),
    },
  };
}
