import { type Day, formatMoney, type Instant, type WallTime, withOffset } from '@studio/core';
import { LRUCache } from 'lru-cache';

export interface Region {
  country: string;
  currency: string;
  currency_digits?: number;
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
  /** `£8.50` or `£0.00` */
  amount: (decimal: string) => string;
  /** `£8.50`, or `Free`. */
  price: (decimal: string) => string;
  /** `London time` */
  zone: string;
}

const MAX_REMEMBERED = 500;

/** `Intl` is slow, and every page asks for the same few days, times and prices. */
function remembering(write: (value: string) => string): (value: string) => string {
  const written = new Map<string, string>();
  return (value) => {
    let text = written.get(value);
    if (text === undefined) {
      if (written.size >= MAX_REMEMBERED) written.clear();
      written.set(value, (text = write(value)));
    }
    return text;
  };
}

function localesOf(country: string): { words: string; figures: string; hour12?: boolean } {
  const english = `en-${country}`;
  const hasEnglish = new Intl.DateTimeFormat(english).resolvedOptions().locale === english;
  const native = new Intl.Locale('und', { region: country, numberingSystem: 'latn' }).maximize();
  const figures = hasEnglish ? english : native.toString();
  const { hour12 } = new Intl.DateTimeFormat(figures, { hour: 'numeric' }).resolvedOptions();
  return { words: hasEnglish ? english : 'en-GB', figures, hour12 };
}

/** Making a formatter is slower still, so each country and currency in use keeps its own. */
const writers = new LRUCache<string, Omit<Formats, 'instant' | 'zone'>, Region>({
  max: 100,
  memoMethod(_key, _stale, { context: { country, currency, currency_digits } }) {
    const { words, figures, hour12 } = localesOf(country);
    const writer = (
      options: Intl.DateTimeFormatOptions,
      iso = (day: string): string => day,
    ): Formats['day'] => {
      // Days and wall times are read and written as UTC, so the server's zone never shifts them.
      const format = new Intl.DateTimeFormat(words, { ...options, timeZone: 'UTC' });
      return remembering((value) => format.format(new Date(iso(value))));
    };
    const weekday = writer({ weekday: 'long' });
    const amount = remembering((decimal) =>
      formatMoney(decimal, { currency, currency_digits }, figures),
    );
    return {
      time: writer(
        hour12
          ? { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' }
          : { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
        (time) => `2023-01-01T${time}Z`,
      ),
      day: writer({ weekday: 'short', day: 'numeric', month: 'short' }),
      longDay: writer({ weekday: 'long', day: 'numeric', month: 'long' }),
      date: writer({ day: 'numeric', month: 'short' }),
      // 1 January 2023 was a Sunday.
      weekday: (day) => weekday(typeof day === 'number' ? `2023-01-0${day + 1}` : day),
      amount,
      price: (decimal) => (Number(decimal) === 0 ? 'Free' : amount(decimal)),
    };
  },
});

export function formatsFor(region: Region): Formats {
  const { country, currency, currency_digits, timezone } = region;
  const write = writers.memo([country, currency, currency_digits].join(), { context: region });
  return {
    ...write,
    instant(instant) {
      const local = withOffset(instant, timezone);
      return `${write.day(local.slice(0, 10))}, ${write.time(local.slice(11, 16))}`;
    },
    zone: `${timezone.replace(/^.*\//, '').replaceAll('_', ' ')} time`,
  };
}
