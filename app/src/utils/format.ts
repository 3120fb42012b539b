import { dayIn, daysBetween, withOffset } from '@studio/core';
import type { Day, Instant, WallTime } from '@studio/core';
import { getCalendars, getLocales } from 'expo-localization';
import { t } from 'i18next';
import once from 'lodash/once';

import type { DayRun } from './day-runs';

/**
 * Days and wall times are read and written as UTC, so the phone's zone never shifts them.
 * Each formatter is made once, on first use, as making one is slow on Hermes.
 */
function formatter(options: Intl.DateTimeFormatOptions): (iso: string) => string {
  const made = once(
    () => new Intl.DateTimeFormat(getLocales()[0].languageTag, { ...options, timeZone: 'UTC' }),
  );
  return (iso) => made().format(new Date(iso));
}

/** `Mon 1 Feb` */
export const formatDay = formatter({ weekday: 'short', day: 'numeric', month: 'short' });
/** `Monday 1 February` */
export const formatLongDay = formatter({ weekday: 'long', day: 'numeric', month: 'long' });
/** `1 Feb` */
export const formatShortDate = formatter({ day: 'numeric', month: 'short' });
/** `1 Feb 2027` */
export const formatDate = formatter({ day: 'numeric', month: 'short', year: 'numeric' });

const monthNames = {
  long: formatter({ month: 'long', year: 'numeric' }),
  short: formatter({ month: 'short' }),
};
const weekdayNames = {
  long: formatter({ weekday: 'long' }),
  short: formatter({ weekday: 'short' }),
};
const clocks = {
  full: formatter({ hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }),
  local: formatter({ hour: 'numeric', minute: '2-digit' }),
};
const uses24Hours = once(() => getCalendars()[0].uses24hourClock === true);

/** `February 2027` or `Feb`, from a day or from `2027-02`. */
export function formatMonth(month: string, length: 'long' | 'short' = 'long'): string {
  return monthNames[length](`${month.slice(0, 7)}-01`);
}

/** `4 Jan – 31 Mar 2027` */
export function formatDateRange(from: Day, to: Day): string {
  const sameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${sameYear ? formatShortDate(from) : formatDate(from)} – ${formatDate(to)}`;
}

/** `Mon 1 Feb`, or `15 Feb – 21 Feb` for days that follow one another. */
export function formatRun({ from, to }: DayRun): string {
  return from === to ? formatDay(from) : `${formatShortDate(from)} – ${formatShortDate(to)}`;
}

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const;

/** 0 is Sunday. */
export function weekdayName(weekday: number, length: 'long' | 'short' = 'long'): string {
  // 1 January 2023 was a Sunday.
  return weekdayNames[length](`2023-01-0${weekday + 1}`);
}

/** `18:30` or `6:30 PM` */
export function formatWallTime(time: WallTime): string {
  return clocks[uses24Hours() ? 'full' : 'local'](`2023-01-01T${time}:00Z`);
}

export function wallTimeIn(instant: Instant, zone: string): WallTime {
  return withOffset(instant, zone).slice(11, 16);
}

function formatTimeIn(instant: Instant, zone: string): string {
  return formatWallTime(wallTimeIn(instant, zone));
}

export function formatDateIn(instant: Instant, zone: string): string {
  return formatDate(dayIn(instant, zone));
}

/** `Mon 1 Feb, 18:30` */
export function formatInstant(instant: Instant, zone: string): string {
  return `${formatDay(dayIn(instant, zone))}, ${formatTimeIn(instant, zone)}`;
}

/** `Today`, `Tomorrow`, `Yesterday`, or else the day. */
export function dayHeading(day: Day, today: Day): string {
  const ahead = daysBetween(today, day);
  if (ahead === 0) return t('common.today');
  if (ahead === 1) return t('common.tomorrow');
  return ahead === -1 ? t('common.yesterday') : formatDay(day);
}

export function formatMinutes(count: number): string {
  return t('common.minutes', { count });
}

/** Lets an email address wrap at its @ and its dots, with a mark that must not reach the clipboard. */
export function breakable(text: string): string {
  return text.replace(/\S+@\S+/g, (address) => address.replace(/[@.]/g, '\u200B$&'));
}

/** A row's detail line. Missing parts are left out. */
export function dotted(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
