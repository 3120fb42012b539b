import { memoize } from 'lodash-es';
import type { ComponentChildren, JSX } from 'preact';
import { jsxEscape, jsxTemplate } from 'preact/jsx-runtime';

const unindented = memoize((parts: TemplateStringsArray) =>
  parts.map((part) => part.replace(/\n\s*/g, '')),
);

/**
 * HTML that a page repeats many times, which renders several times faster than the same in JSX.
 * Values are escaped as in JSX, so put attributes in double quotes. Line breaks are dropped.
 */
export function markup(parts: TemplateStringsArray, ...values: ComponentChildren[]): JSX.Element {
  return jsxTemplate(unindented(parts), ...values.map(jsxEscape));
}
