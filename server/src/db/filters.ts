import type { SelectQueryBuilder } from 'kysely';
import { sql } from 'kysely';

import { requireRow } from './rows';
import type { Scope } from './store';

const REFERENCES = {
  term_id: ['terms', 'term'],
  class_id: ['classes', 'class'],
  session_id: ['sessions', 'session'],
  client_id: ['clients', 'client'],
} as const;

type IdFilters = Partial<Record<keyof typeof REFERENCES, string>>;

/** A filter by an id that is not this studio's is a 404, never an empty list. */
export async function requireReferences(scope: Scope, filters: IdFilters): Promise<void> {
  for (const [name, [table, noun]] of Object.entries(REFERENCES)) {
    const id = filters[name as keyof IdFilters];
    if (id !== undefined) await requireRow(scope, table, id, noun);
  }
}

/** Narrows a query by each column whose value was given. */
export function matching<Db, From extends keyof Db, Row>(
  query: SelectQueryBuilder<Db, From, Row>,
  values: Record<string, string | undefined>,
): SelectQueryBuilder<Db, From, Row> {
  return Object.entries(values).reduce(
    (narrowed, [column, value]) =>
      value === undefined ? narrowed : narrowed.where(sql<boolean>`${sql.ref(column)} = ${value}`),
    query,
  );
}
