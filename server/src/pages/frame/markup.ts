import { memoize } from 'lodash-es';
import type { JSX } from 'preact';
import { jsxEscape, jsxTemplate } from 'preact/jsx-runtime';
import { renderToString } from 'preact-render-to-string';

/** Finished HTML, which can stand in JSX or in other markup. */
export type Markup = JSX.Element & { html: string };

type Value = string | number | JSX.Element | Markup | false | undefined | Value[];

const unindented = memoize((parts: TemplateStringsArray) =>
  parts.map((part) => part.replace(/\n\s*/g, '')),
);

function written(value: Value): string {
  if (typeof value === 'string') return jsxEscape(value) as string;
  if (typeof value === 'number') return String(value);
  if (!value) return '';
  if (Array.isArray(value)) return value.reduce<string>((html, each) => html + written(each), '');
  return 'html' in value ? value.html : renderToString(value);
}

/**
 * HTML that a page repeats many times, which renders several times faster than the same in JSX.
 * Values are escaped as in JSX, so put attributes in double quotes. Line breaks are dropped.
 */
export function markup(parts: TemplateStringsArray, ...values: Value[]): Markup {
  const fixed = unindented(parts);
  let html = '';
  for (let at = 0; at < fixed.length; at++) html += (fixed[at] ?? '') + written(values[at]);
  const element = jsxTemplate([html]) as Markup;
  element.html = html;
  return element;
}
