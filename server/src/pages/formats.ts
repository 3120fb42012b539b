import { type Day, formatMoney, type Instant, type WallTime, withOffset } from '@studio/core';
import { memoize } from 'lodash-es';
import { LRUCache } from 'lru-cache';

export interface Region {
  country: string;
  currency: string;
  timezone: string;
}

/** English words, in the order, clock and figures of the studio's country. */
export interface Formats {
  /** `18:30` or `6:30 pm` */
  time: (time: WallTime) => string;
  /** `Mon 1 Feb` */
  day: (day: Day) => string;
  /** `Monday 1 February` */
  longDay: (day: Day) => string;
  /** `1 Feb` */
  date: (day: Day) => string;
  /** `Monday`, from a day or from 0 (Sunday) to 6. */
  weekday: (day: Day | number) => string;
  /** `Mon 1 Feb, 18:30`, in the studio's zone. */
  instant: (instant: Instant) => string;
  /** `£8.50`, or `Free`. */
  price: (decimal: string) => string;
  /** `London time` */
  zone: string;
}

/** `Intl` is slow, and every page asks for the same few days, times and prices. */
const written = new LRUCache<string, string, () => string>({
  max: 20_000,
  memoMethod: (_key, _stale, { context: write }) => write(),
});

const localesOf = memoize((country: string) => {
  const english = `en-${country}`;
  const hasEnglish = new Intl.DateTimeFormat(english).resolvedOptions().locale === english;
  const native = new Intl.Locale('und', { region: country, numberingSystem: 'latn' }).maximize();
  const figures = hasEnglish ? english : native.toString();
  const { hour12 } = new Intl.DateTimeFormat(figures, { hour: 'numeric' }).resolvedOptions();
  return { words: hasEnglish ? english : 'en-GB', figures, hour12 };
});

const calendarOf = memoize((country: string) => {
  const { words, hour12 } = localesOf(country);
  const writer = (name: string, options: Intl.DateTimeFormatOptions): ((iso: string) => string) => {
    // Days and wall times are read and written as UTC, so the server's zone never shifts them.
    const format = new Intl.DateTimeFormat(words, { ...options, timeZone: 'UTC' });
    return (iso) =>
      written.memo(`${name} ${country} ${iso}`, { context: () => format.format(new Date(iso)) });
  };
  const clock = writer('time', {
    minute: '2-digit',
    ...(hour12 ? { hour: 'numeric', hourCycle: 'h12' } : { hour: '2-digit', hourCycle: 'h23' }),
  });
  const weekday = writer('weekday', { weekday: 'long' });
  return {
    time: (time: WallTime) => clock(`2023-01-01T${time}Z`),
    day: writer('day', { weekday: 'short', day: 'numeric', month: 'short' }),
    longDay: writer('longDay', { weekday: 'long', day: 'numeric', month: 'long' }),
    date: writer('date', { day: 'numeric', month: 'short' }),
    // 1 January 2023 was a Sunday.
    weekday: (day: Day | number) => weekday(typeof day === 'number' ? `2023-01-0${day + 1}` : day),
  };
});

export function formatsFor({ country, currency, timezone }: Region): Formats {
  const calendar = calendarOf(country);
  return {
    ...calendar,
    instant(instant) {
      const local = withOffset(instant, timezone);
      return `${calendar.day(local.slice(0, 10))}, ${calendar.time(local.slice(11, 16))}`;
    },
    price: (decimal) =>
      written.memo(`${currency} ${country} ${decimal}`, {
        context: () =>
          Number(decimal) === 0
            ? 'Free'
            : formatMoney(decimal, currency, localesOf(country).figures),
      }),
    zone: `${timezone.replace(/^.*\//, '').replaceAll('_', ' ')} time`,
  };
}
