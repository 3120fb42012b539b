import { checkPhone, type Named, normalisePhone } from '@studio/core';

/** A spreadsheet's own way of keeping `=1` or `+44` as text, which our export uses too. */
export function withoutTextMark(cell: string): string {
  return cell.trim().replace(/^'(?=[-=+@\t\r＝＋－＠])/, '');
}

/** "Smith, Jane" or "Mrs Jane van der Berg", from a single column. */
export function splitName(whole: string): Named {
  const [, surname, given] = /^([^,]+),([^,]+)$/.exec(whole) ?? [];
  if (surname && given) return { first_name: given.trim(), last_name: surname.trim() };
  const [first_name = '', ...rest] = whole
    .replace(/^(mrs?|ms|miss|mx|dr)\.? (?=\S+ )/i, '')
    .split(' ');
  return { first_name, last_name: rest.join(' ') };
}

/** Google joins a cell's values with ` ::: `, and people with a slash or a semicolon. */
export function splitValues(cell: string): string[] {
  return cell.split(/:::|[;\n]| \/ | or |, |(?<=\d{6})\/(?=[+\d]{7})/).map((part) => part.trim());
}

const TAG = /\s*"((?:[^"]|"")*)"|(?:(?!:::)[^,;|\n])+|:::/g;
const NOT_A_TAG = /^(:::|\* (myContacts|My Contacts|starred)|)$/i;

export function splitTags(cell: string): string[] {
  return [...cell.matchAll(TAG)]
    .map(([whole, quoted]) => (quoted?.replaceAll('""', '"') ?? whole).trim())
    .filter((tag) => !NOT_A_TAG.test(tag));
}

/** The inverse of `splitTags`. */
export function joinTags(tags: readonly string[]): string {
  return tags
    .map((tag) => (/[,;|"]|:::/.test(tag) ? `"${tag.replaceAll('"', '""')}"` : tag))
    .join(', ');
}

export interface PhoneReading {
  written: string;
  phone: string | null;
  problem?: string;
}

/** Undoes what Excel does to a phone number that it takes for a number, where that can be undone. */
export function readPhone(written: string, country: string): PhoneReading {
  const [, kept, power] = /^(\d[.,]?\d*)e\+?(\d\d?)$/i.exec(written) ?? [];
  const digits = kept?.replace(/\D/, '');
  if (digits && digits.length <= Number(power)) {
    const problem = `The spreadsheet shortened the phone number to ${written}, and its digits are lost. Format that column as text, and type it again.`;
    return { written, phone: null, problem };
  }
  const plain =
    digits ??
    written
      .replace(/^(\d{7,})[.,]0+$/, '$1')
      .replace(/^\d{1,3}(,\d{3}){2,}$/, (grouped) => grouped.replaceAll(',', ''));

  const checked = checkPhone(plain, country);
  if (checked) {
    const problem = `The phone number ${written} looks too short.`;
    return { written, phone: checked.number, ...(checked.short && { problem }) };
  }
  const abroad = /^\d{11,}$/.test(plain) ? normalisePhone(`+${plain}`, country) : null;
  const problem = abroad
    ? `The phone number ${written} has no +, and was read as ${abroad}.`
    : `"${written}" is not a phone number. It is kept in the notes.`;
  return { written, phone: abroad, problem };
}
