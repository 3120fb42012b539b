import { searchTerms, squash } from '@studio/core';
import { useDeferredValue, useMemo } from 'react';

import type { GlyphName } from '../art/glyphs';

export interface Option<Value = string> {
  value: Value;
  label: string;
  /** A second line, which a search also looks in. */
  detail?: string;
  glyph?: GlyphName;
  disabled?: boolean;
}

export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** The options that match what was typed, whatever its case, accents or word order. */
export function useMatches<Item extends Option<unknown>>(
  options: readonly Item[],
  query: string,
): readonly Item[] {
  const settledQuery = useDeferredValue(query);
  const searching = settledQuery !== '';
  const texts = useMemo(
    () => (searching ? options.map(({ label, detail = '' }) => squash(`${label}|${detail}`)) : []),
    [options, searching],
  );
  return useMemo(() => {
    const terms = searchTerms(settledQuery);
    return options.filter((_, index) => terms.every((term) => texts[index]?.includes(term)));
  }, [options, settledQuery, texts]);
}
