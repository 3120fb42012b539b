import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  currencyDigits,
  currencySymbol,
  formatMoney,
  fromDecimal,
  MAX_AMOUNT,
  readMoney,
  toDecimal,
} from './money';

const anyAmount = fc.oneof(fc.nat(20_000), fc.nat(MAX_AMOUNT));

test.each<[string | number, string, number]>([
  ['8.50', 'GBP', 850],
  ['8,50', 'GBP', 850],
  ['8.5', 'GBP', 850],
  [' £ 8.50 ', 'GBP', 850],
  ['8.50 gbp', 'GBP', 850],
  ['.5', 'GBP', 50],
  ['0', 'GBP', 0],
  [19.99, 'GBP', 1999],
  ['1,200.00', 'GBP', 120_000],
  ['1.200,00 €', 'EUR', 120_000],
  ['1 200', 'EUR', 120_000],
  ['8,-', 'EUR', 800],
  ["Fr. 1'200.–", 'CHF', 120_000],
  ['Rs. 1,20,000', 'INR', 12_000_000],
  ['1,200円', 'JPY', 1200],
  ['８００', 'JPY', 800],
  ['800.00', 'JPY', 800],
  ['1.500', 'KWD', 1500],
  ['١٬٢٠٠٫٥٠', 'EGP', 120_050],
  ['۸۵', 'AED', 8500],
])('%j in %s is %i minor units', (typed, currency, minor) => {
  expect(readMoney(typed, currency)).toEqual({ minor });
});

test.each([
  ['', 'GBP', 'such as 8.50'],
  ['free', 'JPY', 'such as 800'],
  ['8 50', 'GBP', 'such as'],
  ["8'50", 'EUR', 'such as'],
  ['8.5.0', 'GBP', 'such as'],
  ['1e3', 'GBP', 'such as'],
  ['-8.50', 'GBP', 'negative'],
  ['£−8', 'GBP', 'negative'],
  ['1,200', 'GBP', 'two ways'],
  ['1.200', 'EUR', 'two ways'],
  ['1,500', 'KWD', 'two ways'],
  ['0.505', 'GBP', '2 decimal places'],
  ['800.5', 'JPY', 'no decimal places'],
  ['$8.50', 'GBP', 'in GBP'],
  ['8.50 EUR', 'GBP', 'in GBP'],
  ['80 kr', 'GBP', 'in GBP'],
  ['50p', 'GBP', 'in GBP'],
  ['1000000000.01', 'GBP', 'at most'],
])('%j in %s is refused with "%s"', (typed, currency, reason) => {
  expect(readMoney(typed, currency)).toEqual({ problem: expect.stringContaining(reason) });
});

test.each(
  Object.entries({
    'en-GB': 'GBP',
    'en-US': 'USD',
    'en-IN': 'INR',
    'en-ZA': 'ZAR',
    'en-KE': 'KES',
    'de-DE': 'EUR',
    'de-CH': 'CHF',
    'fr-FR': 'EUR',
    'fr-CA': 'CAD',
    'sv-SE': 'SEK',
    'da-DK': 'DKK',
    'pl-PL': 'PLN',
    'cs-CZ': 'CZK',
    'hu-HU': 'HUF',
    'pt-BR': 'BRL',
    'es-CL': 'CLP',
    'es-PE': 'PEN',
    'ja-JP': 'JPY',
    'he-IL': 'ILS',
    'ms-MY': 'MYR',
  }),
)('an amount shown in %s as %s can be typed back', (locale, currency) => {
  fc.assert(
    fc.property(anyAmount, (minor) => {
      const shown = formatMoney(toDecimal(minor, currency), currency, locale);
      expect(readMoney(shown, currency)).toEqual({ minor });
    }),
  );
});

test("the API's decimals are exact in every currency", () => {
  const currencies = fc.constantFrom(...Intl.supportedValuesOf('currency'));
  fc.assert(
    fc.property(anyAmount, currencies, (minor, currency) => {
      const decimal = toDecimal(minor, currency);
      expect(decimal.split('.')[1] ?? '').toHaveLength(currencyDigits(currency));
      expect(fromDecimal(decimal, currency)).toBe(minor);
      expect(readMoney(decimal, currency)).toEqual({ minor });
    }),
    { numRuns: 1000 },
  );
});

test('any typing gives a whole, non-negative amount or a message', () => {
  const keys = fc.constantFrom('0', '1', '5', '000', '.', ',', ' ', '-', '£', 'e', "'");
  fc.assert(
    fc.property(fc.string({ unit: keys }), (typed) => {
      const reading = readMoney(typed, 'GBP');
      expect('minor' in reading ? String(reading.minor) : reading.problem).toMatch(/^\d+$|\D.*\.$/);
    }),
    { numRuns: 2000 },
  );
});

test('a currency is shown by its symbol, or else its code', () => {
  expect(['GBP', 'AUD', 'JPY', 'CHF'].map(currencySymbol)).toEqual(['£', '$', '¥', 'CHF']);
});

test.each(['HUF', 'IDR', 'COP', 'PKR'])(
  '%s has the digits of the table, or those stored',
  (currency) => {
    expect(toDecimal(2500, currency)).toBe('25.00');
    const kept = { currency, currency_digits: 0 };
    expect(toDecimal(2500, kept)).toBe('2500');
    expect(readMoney('2500', kept)).toEqual({ minor: 2500 });
    expect(formatMoney('2500', kept, 'en')).toMatch(/2,500$/);
  },
);
