import moment from 'moment-timezone';

import type { Day } from './calendar';

const DAY_FIRST = ['D M YYYY', 'D M YY'];
const MONTH_FIRST = ['M D YYYY', 'M D YY'];
const UNMISTAKABLE = [
  'YYYY M D',
  ...['D MMM', 'D MMMM', 'MMM D', 'MMMM D'].flatMap((start) => [`${start} YYYY`, `${start} YY`]),
];

/** Every date that the text could be, likeliest first. 03/04/1990 gives two. */
export function daysMeant(written: string, monthFirst = false): Day[] {
  const text = (written.replace(/(?<=\d)(st|nd|rd|th)\b|\bof\b/gi, '').match(/\d+|\p{L}+/gu) ?? [])
    // Day and month lose a leading zero; a two-digit year keeps it.
    .map((part, at, parts) =>
      at < 2 || parts[0]?.length === 4 ? part.replace(/^0(?=\d$)/, '') : part,
    )
    .join(' ')
    .replace(/\bsept\b/i, 'Sep');
  const orders = monthFirst ? [MONTH_FIRST, DAY_FIRST] : [DAY_FIRST, MONTH_FIRST];

  const days = [...UNMISTAKABLE, ...orders.flat()].flatMap((format) => {
    const date = moment.utc(text, format, 'en', true);
    if (!date.isValid() || date.year() < 1900 || date.year() > 2099) return [];
    if (format.includes('YYYY')) return date.format('YYYY-MM-DD');
    // Two digits do not say which century.
    const other = date.clone().add(date.year() < 2000 ? 100 : -100, 'years');
    const centuries = date.year() > 2035 ? [other, date] : [date, other];
    return centuries.map((day) => day.format('YYYY-MM-DD'));
  });
  return [...new Set(days)];
}

/** `3 April 1990`, which `daysMeant` reads back as that day alone. */
export function spellOut(day: Day): string {
  return moment.utc(day).locale('en').format('D MMMM YYYY');
}
