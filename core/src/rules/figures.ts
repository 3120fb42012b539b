const GROUPED = /^[1-9]\d{0,2}(?:([.,])\d{2,3})*?([.,])\d{3}$/;
/** A gap that sets off no thousands: `8 50` could be 8.50 or 850. */
const STRAY_GAP = /\d[\s'’]+(?!\d{3}(?!\d))\d/;

/** Arabic and Persian keypads type their own digits and marks. */
function inLatinDigits(text: string): string {
  return text
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('٫', '.')
    .replaceAll('٬', ' ');
}

/** Splits `1,234.50`, `1.234,50` or `8,5` into whole and fractional digits. */
export function splitFigure(figure: string, digits: number): [string, string] | 'ambiguous' | null {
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

/** A typed figure in plain digits with no gaps, or null when a gap could be a decimal mark. */
export function closedUp(typed: string): string | null {
  const spaced = inLatinDigits(typed.normalize('NFKC')).replace(/\p{Cf}/gu, '');
  return STRAY_GAP.test(spaced) ? null : spaced.replace(/[\s'’]/g, '');
}

export function ambiguousFigure(figure: string): string {
  return `${figure} can be read two ways. Leave out the thousands separator.`;
}
