import { withOffset } from '@studio/core';

import type { Scope } from '../../db/store';

export type Cell = string | number | boolean | null | undefined;

/** One CSV of the export. */
export interface ExportSheet {
  name: string;
  headings: string[];
  /** A few rows at a time. */
  steps: (lookups: Lookups) => AsyncIterable<Cell[][]>;
}

export interface Lookups {
  scope: Scope;
  /** In order of name, deleted clients included. */
  clientNames: Map<string, string>;
  termNames: Map<string, string>;
}

/** `heading: cell`, so that the two cannot drift apart. */
export type Columns<Row> = Record<string, (row: Row, lookups: Lookups) => Cell>;

export function sheet<Row>(
  name: string,
  read: (lookups: Lookups) => AsyncIterable<readonly Row[]>,
  columns: Columns<Row>,
): ExportSheet {
  const cells = Object.values(columns);
  return {
    name,
    headings: Object.keys(columns),
    async *steps(lookups) {
      for await (const rows of read(lookups)) {
        yield rows.map((row) => cells.map((cell) => cell(row, lookups)));
      }
    },
  };
}

/** `2027-02-10 18:05`, on the studio's clock. */
export function localTime(instant: string | null, { scope }: Lookups): string | null {
  return instant && withOffset(instant, scope.studio.timezone).slice(0, 16).replace('T', ' ');
}
