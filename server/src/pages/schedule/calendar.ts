import ical, { escape, foldLines, type ICalEventData, ICalEventStatus } from 'ical-generator';
import { chunk } from 'lodash-es';

import type { CalendarSession } from '../../features/listing/calendar-sessions';
import { placeLine } from '../../features/listing/wording';
import { endOf } from '../../features/schedule/sessions';
import type { RenderedPage } from '../frame/document';
import { othersFirst } from '../../steps';

const REFRESH_SECONDS = 3600;
const EVENTS_PER_TURN = 25;
const CLOSING = 'END:VCALENDAR';

export interface Calendar {
  studioName: string;
  /** Each event links here. */
  scheduleUrl: string;
  /** Paragraphs that end each event's description. */
  advice: string[];
  entries: CalendarSession[];
  /** A feed is named and refreshed. A file is added to a calendar that the visitor already has. */
  kind: 'feed' | 'file';
}

function eventOf(entry: CalendarSession, calendar: Calendar): ICalEventData {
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
    description: [calendar.studioName, entry.description, ...calendar.advice]
      .filter(Boolean)
      .join('\n\n'),
    location: placeLine(entry) || null,
    url: calendar.scheduleUrl,
  };
}

/** Written a few events at a time, so that a long feed keeps no other request waiting. */
export async function calendarDocument(calendar: Calendar): Promise<RenderedPage> {
  const { studioName, entries, kind } = calendar;
  const writer = ical({
    prodId: { company: 'Fitness Studio Admin', product: 'Schedule' },
    // The library escapes the text of events, but not the calendar's name.
    ...(kind === 'feed' && { name: escape(studioName, false), ttl: REFRESH_SECONDS }),
  });
  const parts = [Buffer.from(writer.toString().slice(0, -CLOSING.length))];
  for (const some of chunk(entries, EVENTS_PER_TURN)) {
    const events = some.map((entry) => writer.createEvent(eventOf(entry, calendar)).toString());
    parts.push(Buffer.from(foldLines(events.join(''))));
    await othersFirst();
  }
  return {
    body: Buffer.concat([...parts, Buffer.from(`${CLOSING}\r\n`)]),
    headers: {
      'content-type': 'text/calendar; charset=utf-8',
      'x-content-type-options': 'nosniff',
      ...(kind === 'file' && { 'content-disposition': 'inline; filename="class.ics"' }),
    },
  };
}
