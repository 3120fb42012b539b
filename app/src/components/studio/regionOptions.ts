import { countryCodes, zoneNames } from '@studio/core';

// Hermes has no Intl.DisplayNames, so the names ship with the app.
import countryNames from '../../locales/en/countries.json';
import currencyNames from '../../locales/en/currencies.json';
import type { Option } from '../common';

/** Leaves out aliases such as `GB` and `Etc/GMT+1`. */
const CITY_ZONE = /^(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//;

type Names = Partial<Record<string, string>>;

function optionsFor(codes: string[], labelOf: (code: string) => string): Option[] {
  return [...new Set(codes)]
    .map((value) => ({ value, label: labelOf(value) }))
    .sort((one, other) => one.label.localeCompare(other.label));
}

export function zoneOptions(current: string): Option[] {
  const cities = zoneNames().filter((zone) => CITY_ZONE.test(zone));
  return optionsFor([...cities, 'UTC', current], (zone) => zone.replaceAll('_', ' '));
}

export function currencyOptions(current: string): Option[] {
  return optionsFor([...Object.keys(currencyNames), current], (code) => {
    const name = (currencyNames as Names)[code];
    return name === undefined ? code : `${name} (${code})`;
  });
}

export function countryOptions(): Option[] {
  return optionsFor(countryCodes(), (code) => (countryNames as Names)[code] ?? code);
}
