import { ambiguousFigure, closedUp, splitFigure } from './figures';

/** Money is held as an integer in the currency's minor unit and travels as a decimal string. */
export const MAX_AMOUNT = 1_000_000_000;

type MoneyReading = { minor: number } | { problem: string };

/** A studio keeps the digits that its amounts were written with. A bare code has the table's. */
export type Currency = string | { currency: string; currency_digits?: number };

/** ISO 4217's minor units, where they are not 2. Intl's differ from one runtime to the next. */
const CODES_BY_DIGITS = [
  [0, 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF'],
  [3, 'BHD IQD JOD KWD LYD OMR TND'],
  [4, 'CLF UYW'],
] as const;

const DIGITS = new Map(
  CODES_BY_DIGITS.flatMap(([digits, codes]) => codes.split(' ').map((code) => [code, digits])),
);

const codeOf = (unit: Currency): string => (typeof unit === 'string' ? unit : unit.currency);

export function currencyDigits(unit: Currency): number {
  const stored = typeof unit === 'string' ? undefined : unit.currency_digits;
  return stored ?? DIGITS.get(codeOf(unit)) ?? 2;
}

/** `850` in GBP is `"8.50"`. */
export function toDecimal(minor: number, unit: Currency): string {
  const digits = currencyDigits(unit);
  return (minor / 10 ** digits).toFixed(digits);
}

/** Reads a decimal string that the API gave. For typed text use `readMoney`. */
export function fromDecimal(decimal: string, unit: Currency): number {
  return Math.round(Number(decimal) * 10 ** currencyDigits(unit));
}

/** Each is made once, as making a format costs far more than using it. */
const formats = new Map<string, Intl.NumberFormat>();

export function formatMoney(decimal: string, unit: Currency, locale?: string): string {
  const currency = codeOf(unit);
  const digits = currencyDigits(unit);
  const key = [currency, locale, digits].join();
  const places = { minimumFractionDigits: digits, maximumFractionDigits: digits };
  const format =
    formats.get(key) ?? new Intl.NumberFormat(locale, { style: 'currency', currency, ...places });
  formats.set(key, format);
  return format.format(Number(decimal));
}

const UNIT = String.raw`[a-z]{0,3}\p{Sc}|\p{L}{1,3}[./]?`;
const PRICED = new RegExp(String.raw`^(${UNIT})?([\d.,]+)(?:[-–])?(${UNIT})?$`, 'iu');

/** What people write at home, where it is neither the code nor the international symbol. */
const HOME_UNITS: Record<string, string> = {
  CHF: 'fr',
  CNY: '元',
  INR: 'rs',
  JPY: '円',
  KES: 'ksh',
  PEN: 's',
};

/** `£` for GBP. A currency with no symbol of its own gives its code. */
export function currencySymbol(currency: string): string {
  const style = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' } as const;
  return new Intl.NumberFormat('en', style)
    .format(0)
    .normalize('NFKC')
    .replace(/[\d\s.]/g, '');
}

function belongsTo(unit: string, currency: string): boolean {
  const symbol = currencySymbol(currency);
  const sign = /\p{Sc}/u.exec(unit)?.[0];
  if (sign !== undefined) return symbol.includes(sign);
  const letters = unit.replace(/[./]$/, '').toLowerCase();
  return [currency, symbol, HOME_UNITS[currency]].some((name) => name?.toLowerCase() === letters);
}

/** Reads an amount as people type it: `8.5`, `8,50`, `£8.50`, `1 200,00 €`. */
export function readMoney(typed: string | number, kept: Currency): MoneyReading {
  const currency = codeOf(kept);
  const digits = currencyDigits(kept);
  const text = closedUp(String(typed));
  const unreadable = {
    problem: `Enter an amount such as ${digits > 0 ? toDecimal(8.5 * 10 ** digits, kept) : '800'}.`,
  };
  if (text === null) return unreadable;
  if (/^\D*[-−]/.test(text)) return { problem: 'The amount cannot be negative.' };

  const [, before, figure, after] = PRICED.exec(text) ?? [];
  if (figure === undefined || !/\d/.test(figure)) return unreadable;
  if ([before, after].some((unit) => unit !== undefined && !belongsTo(unit, currency))) {
    return { problem: `Enter the amount in ${currency}.` };
  }

  const parts = splitFigure(figure, digits);
  if (parts === null) return unreadable;
  if (parts === 'ambiguous') return { problem: ambiguousFigure(figure) };
  const fraction = parts[1].replace(/0+$/, '');
  if (fraction.length > digits) {
    return { problem: `${currency} has ${digits === 0 ? 'no' : digits} decimal places.` };
  }
  const minor = Number(parts[0] + fraction.padEnd(digits, '0'));
  if (minor > MAX_AMOUNT * 10 ** digits) {
    return { problem: `The amount is at most ${MAX_AMOUNT}.` };
  }
  return { minor };
}
