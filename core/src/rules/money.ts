import { ambiguousFigure, closedUp, splitFigure } from './figures';

/** Money is held as an integer in the currency's minor unit and travels as a decimal string. */
export const MAX_AMOUNT = 1_000_000_000;

type MoneyReading = { minor: number } | { problem: string };

const formats = new Map<string, Intl.NumberFormat>();

/** Made once, as making a format costs far more than using it. */
function formatOf(currency: string, locale?: string): Intl.NumberFormat {
  const key = [currency, locale].join();
  const format = formats.get(key) ?? new Intl.NumberFormat(locale, { style: 'currency', currency });
  formats.set(key, format);
  return format;
}

const digitsByCurrency = new Map<string, number>();

export function currencyDigits(currency: string): number {
  let digits = digitsByCurrency.get(currency);
  if (digits === undefined) {
    digits = formatOf(currency, 'en').resolvedOptions().maximumFractionDigits ?? 2;
    digitsByCurrency.set(currency, digits);
  }
  return digits;
}

/** `850` in GBP is `"8.50"`. */
export function toDecimal(minor: number, currency: string): string {
  const digits = currencyDigits(currency);
  return (minor / 10 ** digits).toFixed(digits);
}

/** Reads a decimal string that the API gave. For typed text use `readMoney`. */
export function fromDecimal(decimal: string, currency: string): number {
  return Math.round(Number(decimal) * 10 ** currencyDigits(currency));
}

export function formatMoney(decimal: string, currency: string, locale?: string): string {
  return formatOf(currency, locale).format(Number(decimal));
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
export function readMoney(typed: string | number, currency: string): MoneyReading {
  const digits = currencyDigits(currency);
  const text = closedUp(String(typed));
  const unreadable = {
    problem: `Enter an amount such as ${digits > 0 ? toDecimal(8.5 * 10 ** digits, currency) : '800'}.`,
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
