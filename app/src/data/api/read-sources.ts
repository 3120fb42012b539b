import { READ_FROM_HEADER, REVISION_HEADER } from '@studio/core';
import type { AxiosResponse } from 'axios';

/** The tables that each route's replies have been read from, or null where one did not say. */
const sources = new Map<unknown, Set<string> | null>();
const revisionListeners = new Set<(revision: number) => void>();

export function noteRead(path: string, { headers }: AxiosResponse): void {
  const tables: unknown = headers[READ_FROM_HEADER];
  const known = sources.get(path);
  const isKnown = typeof tables === 'string' && known !== null;
  sources.set(path, isKnown ? new Set([...(known ?? []), ...tables.split(',')]) : null);

  const revision = Number(headers[REVISION_HEADER]);
  if (Number.isInteger(revision)) for (const listener of revisionListeners) listener(revision);
}

/** A route that has not said what it reads may read anything. */
export function mayReadFrom(path: unknown, tables: readonly string[]): boolean {
  const known = sources.get(path);
  return tables.some((table) => known?.has(table) ?? true);
}

/** Hears the studio's revision as of each read. */
export function onRevisionRead(listener: (revision: number) => void): () => void {
  revisionListeners.add(listener);
  return () => revisionListeners.delete(listener);
}
