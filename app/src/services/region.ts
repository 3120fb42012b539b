import { isCountry, zoneNamed } from '@studio/core';
import { getCalendars, getLocales } from 'expo-localization';
import moment from 'moment-timezone';

export interface Region {
  timezone: string;
  country: string;
  currency: string;
}

const EURO_AREA = 'AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MT NL PT SI SK'.split(' ');

/** Browsers do not tell the currency. These are first guesses, which the instructor can change. */
const CURRENCY_OF: Record<string, string> = {
  ...Object.fromEntries(EURO_AREA.map((country) => [country, 'EUR'])),
  AE: 'AED',
  AU: 'AUD',
  BR: 'BRL',
  CA: 'CAD',
  CH: 'CHF',
  CZ: 'CZK',
  DK: 'DKK',
  GB: 'GBP',
  HK: 'HKD',
  IN: 'INR',
  JP: 'JPY',
  MX: 'MXN',
  NO: 'NOK',
  NZ: 'NZD',
  PL: 'PLN',
  SE: 'SEK',
  SG: 'SGD',
  US: 'USD',
  ZA: 'ZAR',
};

/** Where the phone is set to be, as first values for a new studio. */
export function phoneRegion(): Region {
  const [{ regionCode, currencyCode }] = getLocales();
  const timezone = zoneNamed(getCalendars()[0].timeZone ?? '') ?? 'UTC';
  // A browser's region is only its language's (often en-US), so there the zone says more.
  const inZone = currencyCode === null ? (moment.tz.zone(timezone)?.countries() ?? []) : [];
  const candidates = inZone.includes(regionCode ?? '')
    ? [regionCode]
    : [...inZone.filter((code) => code in CURRENCY_OF), ...inZone, regionCode];
  const country = candidates.find((code) => code !== null && isCountry(code)) ?? 'GB';
  return { timezone, country, currency: currencyCode ?? CURRENCY_OF[country] ?? 'USD' };
}
