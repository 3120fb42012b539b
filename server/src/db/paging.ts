import type { Page, PageQuery } from '@studio/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import { z } from 'zod';

import { invalid } from '../refusal';

interface Order {
  /** Selected, non-null columns that together are unique, such as `clients.sort_name`. */
  by: readonly string[];
  descending?: boolean;
  /** The columns hold integers rather than text. */
  numeric?: boolean;
}

function readCursor(cursor: string, { by, numeric }: Order): unknown[] {
  const value = numeric ? z.int32() : z.string().refine((text) => !text.includes('\0'));
  try {
    const decoded: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    return z.array(value).length(by.length).parse(decoded);
  } catch {
    throw invalid({ cursor: 'Use the next_cursor of the page before.' });
  }
}

function writeCursor(row: object, { by }: Order): string {
  const values = by.map((column): unknown => Reflect.get(row, column.replace(/^.*\./, '')));
  return Buffer.from(JSON.stringify(values)).toString('base64url');
}

/** One page, found by its sort key, so that a late page costs what the first does. */
export async function pageOf<Db, From extends keyof Db, Row extends object, Item>(
  query: SelectQueryBuilder<Db, From, Row>,
  { limit, cursor }: PageQuery,
  order: Order,
  view: (row: Row) => Item,
): Promise<Page<Item>> {
  const columns = order.by.map((column) => sql.ref(column));
  if (cursor) {
    const beyond = sql.raw(order.descending ? '<' : '>');
    const position = sql.join(readCursor(cursor, order));
    query = query.where(sql<boolean>`(${sql.join(columns)}) ${beyond} (${position})`);
  }
  for (const column of columns) query = query.orderBy(column, order.descending ? 'desc' : 'asc');
  const rows = (await query.limit(limit + 1).execute()) as Row[];
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map((row) => view(row)),
    next_cursor: last ? writeCursor(last, order) : null,
  };
}
