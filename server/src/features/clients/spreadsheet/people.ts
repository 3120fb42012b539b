import {
  type ColumnUse,
  fullName,
  isLandline,
  type Named,
  normaliseEmail,
  type SheetPerson,
} from '@studio/core';
import { compact, sortBy, truncate, uniq } from 'lodash-es';

import { fitted, tidy } from '../imported-text';
import { readPhone, splitName, splitTags, splitValues, withoutTextMark } from './cells';
import { type Column, countHeadings } from './columns';

const TOTALS = /^((grand |sub-? ?)?totals?|sum|count|summe|gesamt|totaal)( [\p{L} ]+)?[: ]*\d*$/iu;

/** Bounds the work on a cell that holds a whole list. */
const MOST_VALUES = 10;
const QUOTED = { length: 300 };

interface Detail {
  value: string | null;
  problems: string[];
  /** What has no field to go in. */
  notes: string[];
}

/** The first usable number, passing over a landline, which takes no messages. */
function phoneAmong(written: string[], country: string): Detail {
  const readings = written.map((each) => readPhone(each, country));
  const [best, ...others] =
    readings.length > 1
      ? sortBy(readings, [({ phone }) => !phone, ({ phone }) => phone && isLandline(phone)])
      : readings;
  const spare = others.filter(({ phone }) => !phone || phone !== best?.phone);
  return {
    value: best?.phone ?? null,
    problems: compact([best?.problem]),
    notes: compact([best?.phone === null && best, ...spare]).map((it) => `Phone: ${it.written}`),
  };
}

function emailAmong(written: string[]): Detail {
  const read = written.map((each) => normaliseEmail(/<(.+)>$|$/.exec(each)?.[1] ?? each));
  const value = read.find(Boolean) ?? null;
  const spare = written.filter((_, index) => value === null || read[index] !== value);
  return {
    value,
    problems: (value ? [] : spare).map(
      (each) => `"${each}" is not an email address. It is kept in the notes.`,
    ),
    notes: spare.map((each) => `Email: ${each}`),
  };
}

function nameFrom(first: string, last: string, whole: string): Named {
  if (first !== '') return { first_name: first, last_name: last };
  if (whole === '') return { first_name: last, last_name: '' };
  if (last === '') return splitName(whole);
  // Beside a surname, "Name" holds the first name or both.
  const first_name = whole.endsWith(` ${last}`) ? whole.slice(0, -last.length).trim() : whole;
  return { first_name, last_name: last };
}

/** One row as a person, or nothing for a row of totals, of repeated headings or of other things. */
export function personIn(
  row: readonly string[],
  columns: readonly Column[],
  country: string,
): SheetPerson | undefined {
  const filled = columns
    .map(({ heading, use }, index) => ({ heading, use, cell: withoutTextMark(row[index] ?? '') }))
    .filter(({ use, cell }) => use !== 'skip' && cell !== '');
  const under = (use: ColumnUse): typeof filled => filled.filter((each) => each.use === use);
  const cells = (use: ColumnUse): string[] => under(use).map(({ cell }) => cell);
  const line = (use: ColumnUse): string => tidy(cells(use).join(' '));
  const values = (use: ColumnUse): string[] =>
    uniq(cells(use).flatMap(splitValues))
      .filter((value) => !/^(-*|n\/?a|none)$/i.test(value))
      .slice(0, MOST_VALUES)
      .map((value) => truncate(tidy(value), QUOTED));

  const name = nameFrom(line('first_name'), line('last_name'), tidy(cells('name')[0]));
  const phone = phoneAmong(values('phone'), country);
  const email = emailAmong(values('email'));
  if (phone.value === null && email.value === null) {
    const label = tidy(row.find((cell) => cell.trim() !== '')).slice(0, 80);
    const nameless = !/\p{L}/u.test(fullName(name));
    if (nameless || TOTALS.test(label) || countHeadings(row) > 1) return undefined;
  }

  const written = under('notes').map(({ heading, cell }) =>
    heading === '' || /^(notes?|comments?)$/i.test(heading) ? cell : `${heading}: ${cell}`,
  );
  const { fields, cut } = fitted({
    ...name,
    tags: cells('tags').flatMap(splitTags),
    notes: [...written, ...phone.notes, ...email.notes].join('\n'),
  });
  return {
    ...fields,
    phone: phone.value,
    email: email.value,
    problems: [
      ...(fields.first_name === '' ? ['This row has no name.'] : []),
      ...phone.problems,
      ...email.problems,
      ...cut.map((part) => `Some of the ${part} did not fit, and was left out.`),
      ...(/\uFFFD/.test(fullName(name)) ? ['Some letters of the name were lost in saving.'] : []),
    ],
  };
}
