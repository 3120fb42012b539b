import type { KyselyPlugin, UnknownRow } from 'kysely';

import { encodedColumns } from './tables';

const encodings = new Map<string, 'flag' | 'json'>(Object.entries(encodedColumns));

/** Gives booleans and parsed JSON from either engine. It changes the rows in place. */
export function decoded(rows: UnknownRow[]): UnknownRow[] {
  for (const column of Object.keys(rows[0] ?? {})) {
    const encoding = encodings.get(column);
    if (encoding === undefined) continue;
    for (const row of rows) {
      const value = row[column];
      if (encoding === 'flag' && typeof value === 'number') row[column] = value === 1;
      if (encoding === 'json' && typeof value === 'string') row[column] = JSON.parse(value);
    }
  }
  return rows;
}

export const decodeRows: KyselyPlugin = {
  transformQuery: ({ node }) => node,
  transformResult: ({ result }) => Promise.resolve({ ...result, rows: decoded(result.rows) }),
};
