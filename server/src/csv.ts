import { stringify } from 'csv-stringify/sync';

const NEGATIVE_AMOUNT = /^-\d+(\.\d+)?$/;

/** Rows as a file that spreadsheets open correctly, and that cannot hold a formula. */
export function spreadsheetCsv(rows: unknown[][], { continued = false } = {}): string {
  return stringify(rows, {
    // Without the mark, Excel misreads accented names.
    bom: !continued,
    escape_formulas: true,
    // A refund's minus sign must reach a spreadsheet as it is.
    cast: {
      string: (value) => (NEGATIVE_AMOUNT.test(value) ? { value, escape_formulas: false } : value),
    },
    // Some spreadsheets also split an unquoted cell at a semicolon.
    quoted_match: ';',
    record_delimiter: 'windows',
  });
}
