import moment from 'moment-timezone';

/** A calendar date, `2027-02-01`. Sorts and compares as text. */
export type Day = string;
/** A wall-clock time, `18:30`. */
export type WallTime = string;
/** An ISO 8601 instant in UTC with milliseconds. Sorts and compares as text. */
export type Instant = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function addMs(instant: Instant, ms: number): Instant {
  return new Date(Date.parse(instant) + ms).toISOString();
}

export function addDays(day: Day, days: number): Day {
  return addMs(day, days * DAY_MS).slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay();
}

/** Weeks run Monday to Sunday. */
export function daysFromMonday(weekday: number): number {
  return (weekday + 6) % 7;
}

export function mondayOf(day: Day): Day {
  return addDays(day, -daysFromMonday(weekdayOf(day)));
}

/** A time the clocks skip moves forward; a repeated time takes the first. */
export function instantAt(day: Day, time: WallTime, zone: string): Instant {
  const asIfUtc = `${day}T${time}Z`;
  const minutesBehind = moment.tz.zone(zone)?.parse(Date.parse(asIfUtc)) ?? 0;
  return addMs(asIfUtc, minutesBehind * MINUTE_MS);
}

export function dayIn(instant: Instant, zone: string): Day {
  const minutesBehind = moment.tz.zone(zone)?.utcOffset(Date.parse(instant)) ?? 0;
  return addMs(instant, -minutesBehind * MINUTE_MS).slice(0, 10);
}

/** The instant with the zone's offset, `2027-03-29T18:00:00+01:00`. */
export function withOffset(instant: Instant, zone: string): string {
  return moment.tz(Date.parse(instant), zone).format('YYYY-MM-DDTHH:mm:ssZ');
}

/** The zone's proper spelling, or null for an unknown one. */
export function zoneNamed(name: string): string | null {
  return moment.tz.zone(name.replaceAll(' ', '_'))?.name ?? null;
}

export function zoneNames(): string[] {
  return moment.tz.names();
}
