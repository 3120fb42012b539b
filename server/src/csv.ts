import { stringify } from 'csv-stringify/sync';

/** Rows as a file that spreadsheets open correctly, and that cannot hold a formula. */
export function spreadsheetCsv(rows: unknown[][]): string {
  return stringify(rows, {
    // Without the mark, Excel misreads accented names.
    bom: true,
    escape_formulas: true,
    // Some spreadsheets also split an unquoted cell at a semicolon.
    quoted_match: ';',
    record_delimiter: 'windows',
  });
}
