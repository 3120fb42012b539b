/** Money is held as an integer in the currency's minor unit and travels as a decimal string. */
export const MAX_AMOUNT = 1_000_000_000;

export type MoneyReading = { minor: number } | { problem: string };

const digitsByCurrency = new Map<string, number>();

export function currencyDigits(currency: string): number {
  let digits = digitsByCurrency.get(currency);
  if (digits === undefined) {
    const format = new Intl.NumberFormat('en', { style: 'currency', currency });
    digits = format.resolvedOptions().maximumFractionDigits ?? 2;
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
  return new Intl.NumberFormat(locale, { style: 'currency', currency }).format(Number(decimal));
}

const UNIT = String.raw`[a-z]{0,3}\p{Sc}|\p{L}{1,3}[./]?`;
const PRICED = new RegExp(String.raw`^(${UNIT})?([\d.,]+)(?:[-–])?(${UNIT})?$`, 'iu');
const GROUPED = /^[1-9]\d{0,2}(?:([.,])\d{2,3})*?([.,])\d{3}$/;
/** A gap that sets off no thousands: `8 50` could be 8.50 or 850. */
const STRAY_GAP = /\d[\s'’]+(?!\d{3}(?!\d))\d/;

/** What people write at home, where it is neither the code nor the international symbol. */
const HOME_UNITS: Record<string, string> = {
  CHF: 'fr',
  CNY: '元',
  INR: 'rs',
  JPY: '円',
  KES: 'ksh',
  PEN: 's',
};

function belongsTo(unit: string, currency: string): boolean {
  const style = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' } as const;
  const symbol = new Intl.NumberFormat('en', style)
    .format(0)
    .normalize('NFKC')
    .replace(/[\d\s.]/g, '');
  const sign = /\p{Sc}/u.exec(unit)?.[0];
  if (sign !== undefined) return symbol.includes(sign);
  const letters = unit.replace(/[./]$/, '').toLowerCase();
  return [currency, symbol, HOME_UNITS[currency]].some((name) => name?.toLowerCase() === letters);
}

/** Arabic and Persian keypads type their own digits and marks. */
function inLatinDigits(text: string): string {
  return text
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('٫', '.')
    .replaceAll('٬', ' ');
}

/** Splits `1,234.50`, `1.234,50` or `8,5` into whole and fractional digits. */
function splitFigure(figure: string, digits: number): [string, string] | 'ambiguous' | null {
  const marks = figure.match(/[.,]/g) ?? [];
  const last = marks.at(-1);
  if (last === undefined) return [figure, ''];
  if (GROUPED.test(figure) && marks.every((mark) => mark === last)) {
    if (marks.length > 1 || digits === 0) return [figure.replaceAll(last, ''), ''];
    if (last === ',' || digits < 3) return 'ambiguous';
  }
  const at = figure.lastIndexOf(last);
  const whole = figure.slice(0, at);
  if (marks.length > 1 && (whole.includes(last) || !GROUPED.test(whole))) return null;
  return [whole.replace(/[.,]/g, ''), figure.slice(at + 1)];
}

/** Reads an amount as people type it: `8.5`, `8,50`, `£8.50`, `1 200,00 €`. */
export function readMoney(typed: string | number, currency: string): MoneyReading {
  const digits = currencyDigits(currency);
  const spaced = inLatinDigits(String(typed).normalize('NFKC')).replace(/\p{Cf}/gu, '');
  const text = spaced.replace(/[\s'’]/g, '');
  const unreadable = {
    problem: `Enter an amount such as ${digits > 0 ? toDecimal(8.5 * 10 ** digits, currency) : '800'}.`,
  };
  if (/^\D*[-−]/.test(text)) return { problem: 'The amount cannot be negative.' };

  const [, before, figure, after] = PRICED.exec(text) ?? [];
  if (figure === undefined || !/\d/.test(figure) || STRAY_GAP.test(spaced)) return unreadable;
  if ([before, after].some((unit) => unit !== undefined && !belongsTo(unit, currency))) {
    return { problem: `Enter the amount in ${currency}.` };
  }

  const parts = splitFigure(figure, digits);
  if (parts === null) return unreadable;
  if (parts === 'ambiguous') {
    return { problem: `${figure} can be read two ways. Leave out the thousands separator.` };
  }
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
