import { type Day, daysMeant } from '@studio/core';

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
  return daysMeant(written, writesMonthFirst(country));
}
