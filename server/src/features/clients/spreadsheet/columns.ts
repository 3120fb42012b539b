import { type ColumnUse, fold, normaliseEmail, normalisePhone } from '@studio/core';
import { compact, max, maxBy, times } from 'lodash-es';

/** How far down a title and its notes may push the headings. */
export const HEADINGS_WITHIN = 20;

const SAMPLED_ROWS = 30;

/** Whole headings only, so that "Emergency contact phone" is not taken for the client's. */
const HEADINGS: [ColumnUse, RegExp][] = [
  ['first_name', /^((first|given|christian|fore|f)names?|first|vorname|prenom|voornaam)$/],
  ['last_name', /^((last|family|second|sur|l)name|last|nachname|nom|apellidos?|achternaam)$/],
  ['name', /^((full|display)?names?|nombre|naam)$/],
  ['email', /^((home|work|primary|contact)?e?mail\d?(address|value)?|correo|courriel)$/],
  [
    'phone',
    /^((home|work|business|primary|contact|mobile|cell)?(phone|telephone|tel)|mobile|mob|cell|whatsapp|telefono?|handy|portable|movil)\d?(number|num|no|value)?$|^(contact)(number|no)$/,
  ],
  ['tags', /^(tags?|labels?|groups?|groupmembership|class(es)?|categor(y|ies))$/],
  ['notes', /^(notes?|comments?|remarks?|notizen|notas)$/],
];

const WHOSE = /^(client|customer|member|student|participant|attendee)s?(?=(.*))/;

export function useOfHeading(heading: string): ColumnUse | undefined {
  const letters = fold(heading.slice(0, 80))
    .replace(/\(.*\)|[^\p{L}\p{N}]/gu, '')
    // "Client" alone heads a column of names.
    .replace(WHOSE, (_match, _who, rest: string) => (rest === '' ? 'name' : ''));
  return HEADINGS.find(([, pattern]) => pattern.test(letters))?.[0];
}

export function countHeadings(row: readonly string[]): number {
  return row.filter(useOfHeading).length;
}

export interface Table {
  /** Empty when the sheet has none that are known. Every row is then taken for a person. */
  headings: string[];
  rows: string[][];
}

/** Splits a sheet at the row that looks most like headings, and drops any title above it. */
export function tableIn(rows: string[][]): Table {
  const headings = maxBy(rows.slice(0, HEADINGS_WITHIN), countHeadings) ?? [];
  if (countHeadings(headings) === 0) return { headings: [], rows };
  return { headings, rows: rows.slice(rows.indexOf(headings) + 1) };
}

function useOfValues(values: string[], country: string): ColumnUse | undefined {
  const mostly = (test: (value: string) => unknown): boolean =>
    values.filter(test).length > values.length / 2;
  if (mostly(normaliseEmail)) return 'email';
  // A date or a member's number can pass for a phone number, but is not written like one.
  if (mostly((value) => /^'?[+0(][\d ()-]{9,}$/.test(value) && normalisePhone(value, country)))
    return 'phone';
  return undefined;
}

const FREE_TEXT: (ColumnUse | undefined)[] = ['name', 'tags', 'notes'];

/** A typed file has "Smith, Jane" with no quotes. What spills past the last heading is put back. */
export function withoutSpills({ headings, rows }: Table, country: string): Table {
  const last = headings.length - 1;
  const spilt = compact(rows.flatMap((row) => row.slice(last + 1)).map((cell) => cell.trim()));
  const isText = FREE_TEXT.includes(useOfHeading(headings[last] ?? ''));
  const isDetail = (cell: string): boolean => useOfValues([cell], country) !== undefined;
  if (!isText || spilt.slice(0, SAMPLED_ROWS).some(isDetail)) return { headings, rows };
  const rejoined = (row: string[]): string =>
    compact(row.slice(last).map((cell) => cell.trim())).join(', ');
  return {
    headings,
    rows: rows.map((row) =>
      row.length > headings.length ? [...row.slice(0, last), rejoined(row)] : row,
    ),
  };
}

export interface Column {
  heading: string;
  example: string;
  use: ColumnUse;
}

/** Each column's use: as chosen, or else by its heading, or in a sheet with none by what it holds. */
export function columnsOf(
  { headings, rows }: Table,
  country: string,
  chosen?: readonly ColumnUse[],
): Column[] {
  const width = max([headings, ...rows].map((row) => row.length)) ?? 0;
  return times(width, (index) => {
    const heading = headings[index]?.trim() ?? '';
    const values = rows
      .map((row) => row[index]?.trim() ?? '')
      .filter((value) => value !== '')
      .slice(0, SAMPLED_ROWS);
    const recognised = (): ColumnUse | undefined =>
      heading === '' ? useOfValues(values, country) : useOfHeading(heading);
    return {
      heading: heading.slice(0, 80),
      example: values[0]?.slice(0, 80) ?? '',
      use: (chosen ? chosen[index] : recognised()) ?? 'skip',
    };
  });
}
