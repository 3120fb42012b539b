import type { Day } from '@studio/core';
import { uniq } from 'lodash-es';
import moment from 'moment-timezone';

const DAY_FIRST = ['D M YYYY', 'D M YY'];
const MONTH_FIRST = ['M D YYYY', 'M D YY'];
const UNMISTAKABLE = [
  'YYYY M D',
  ...['D MMM', 'D MMMM', 'MMM D', 'MMMM D'].flatMap((start) => [`${start} YYYY`, `${start} YY`]),
];

/** The order of day and month in the country's main language. */
function writesMonthFirst(country: string): boolean {
  const { language } = new Intl.Locale('und', { region: country }).maximize();
  const order = new Intl.DateTimeFormat(`${language}-${country}`)
    .formatToParts(0)
    .map((part) => part.type);
  return order.indexOf('month') < order.indexOf('day');
}

/** Every date that the text could be. 03/04/1990 gives two, in the country's own order first. */
export function datesMeant(written: string, country: string): Day[] {
  const text = (written.replace(/(?<=\d)(st|nd|rd|th)\b|\bof\b/gi, '').match(/\d+|\p{L}+/gu) ?? [])
    // Day and month lose a leading zero; a two-digit year keeps it.
    .map((part, at, parts) =>
      at < 2 || parts[0]?.length === 4 ? part.replace(/^0(?=\d$)/, '') : part,
    )
    .join(' ')
    .replace(/\bsept\b/i, 'Sep');
  const orders = writesMonthFirst(country) ? [MONTH_FIRST, DAY_FIRST] : [DAY_FIRST, MONTH_FIRST];

  const days = [...UNMISTAKABLE, ...orders.flat()].flatMap((format) => {
    const date = moment.utc(text, format, 'en', true);
    if (!date.isValid() || date.year() < 1900 || date.year() > 2099) return [];
    if (format.includes('YYYY')) return date.format('YYYY-MM-DD');
    // Two digits do not say which century.
    const other = date.clone().add(date.year() < 2000 ? 100 : -100, 'years');
    const centuries = date.year() > 2035 ? [other, date] : [date, other];
    return centuries.map((day) => day.format('YYYY-MM-DD'));
  });
  return uniq(days);
}
