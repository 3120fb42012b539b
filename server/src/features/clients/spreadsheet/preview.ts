import {
  field,
  fullName,
  MatchIndex,
  type Searchable,
  type SheetPreview,
  type SheetQuery,
} from '@studio/core';
import { compact } from 'lodash-es';

import type { Scope } from '../../../db/store';
import type { Job, Sheet } from '../../../gateways/spreadsheets/protocol';
import { readSheets } from '../../../gateways/spreadsheets/read';
import { invalid, tooLarge } from '../../../refusal';
import { mapInSteps } from '../../../steps';
import { knownPeople } from '../search';
import { columnsOf, HEADINGS_WITHIN, tableIn, withoutSpills } from './columns';
import { personIn } from './people';

const MAX_ROWS = field.MAX_CLIENTS_AT_ONCE;

/** With room for a title above the people and totals below. */
const MAX_SHEET_ROWS = MAX_ROWS + 2 * HEADINGS_WITHIN;

const TOO_MANY = tooLarge(
  `A spreadsheet has at most ${MAX_ROWS} rows. Split it, and import each part.`,
  MAX_ROWS,
);

interface File {
  bytes: Uint8Array;
  filename: string;
  mimetype: string;
}

function formatOf({ filename, mimetype }: File): Job['format'] {
  const [other] = /\.(xls|ods|numbers|pdf|docx?|vcf)$/i.exec(filename) ?? [];
  if (other) throw invalid({ file: `A ${other} file cannot be read. Save it as .xlsx or CSV.` });
  return /\.xls[xm]$/i.test(filename) || mimetype.includes('spreadsheetml') ? 'xlsx' : 'csv';
}

/** The one asked for, or else the first with headings: a workbook may open on a cover sheet. */
function chooseSheet(sheets: Sheet[], asked: string | undefined): Sheet {
  const [first] = sheets;
  if (!first) throw invalid({ file: 'This file is empty.' });
  if (asked === undefined) return sheets.find(({ rows }) => tableIn(rows).headings.length) ?? first;
  const sheet = sheets.find(({ name }) => name === asked);
  if (!sheet) throw invalid({ sheet: 'The file has no sheet of this name.' });
  return sheet;
}

/** What importing a file would add. It saves nothing. */
export async function previewSpreadsheet(
  scope: Scope,
  file: File,
  query: SheetQuery,
): Promise<SheetPreview> {
  const { country } = scope.studio;
  const job = { format: formatOf(file), bytes: file.bytes, maxRows: MAX_SHEET_ROWS + 1 };
  const [workbook, onFile] = await Promise.all([readSheets(job), knownPeople(scope)]);
  const sheets = workbook.filter(({ rows }) => rows.length > 0);
  const sheet = chooseSheet(sheets, query.sheet);
  if (sheet.rows.length > MAX_SHEET_ROWS) throw TOO_MANY;

  const table = withoutSpills(tableIn(sheet.rows), country);
  const columns = columnsOf(table, country, query.columns);
  const named = columns.some(({ use }) => use.endsWith('name'));
  if (!named && !query.unnamed) {
    throw invalid({
      file: 'No column of names was found. Put "Name", or "First name" and "Last name", above them.',
    });
  }
  const people = compact(await mapInSteps(table.rows, (row) => personIn(row, columns, country)));
  if (people.length > MAX_ROWS) throw TOO_MANY;

  const seen = new MatchIndex<Searchable>();
  await mapInSteps(onFile, (client) => seen.add(client));
  const rows = await mapInSteps(people, (person) => {
    const details = { phones: compact([person.phone]), emails: compact([person.email]) };
    const repeated = seen.repeatedBy({ ...person, ...details });
    seen.add(person);
    const matches = repeated ? fullName(repeated) : null;
    return { ...person, duplicate: matches !== null, matches };
  });
  return { rows, columns, sheet: sheet.name, sheets: sheets.map(({ name }) => name) };
}
