import { createHash } from 'node:crypto';

import { type AccentName, accents, palettes } from '@studio/core';
import { memoize } from 'lodash-es';
import type { JSX } from 'preact';

import { assetPath, browserAsset, fonts } from './assets';
import { markup } from './markup';
import { themeCss } from './theme';

export interface PageOptions {
  title: string;
  accent?: AccentName;
  /** A built stylesheet to add to the shared one, such as `schedule.css`. */
  style?: string;
  /** A built script, such as `schedule.js`. It runs once the body is there. */
  script?: string;
  /** Lets other sites show the page in a frame. */
  frameable?: boolean;
  /** Where a form's reply may redirect, besides this site. */
  formTargets?: string[];
  /** Lets search engines list the page. */
  indexed?: boolean;
  head?: JSX.Element;
}

export interface RenderedPage {
  body: Buffer;
  headers: Record<string, string>;
}

interface Inlined {
  /** Encoded once, as it is a third of a page. */
  element: Buffer;
  /** How a content security policy names it. */
  source: string;
}

const CLOSING = Buffer.from('</body></html>');

function inlined(tag: 'style' | 'script', text: string): Inlined {
  return {
    element: Buffer.from(`<${tag}>${text}</${tag}>`),
    source: `'sha256-${createHash('sha256').update(text).digest('base64')}'`,
  };
}

const styleWith = memoize((own: string | undefined) =>
  inlined(
    'style',
    themeCss + browserAsset('pages.css') + (own === undefined ? '' : browserAsset(own)),
  ),
);

const scriptNamed = memoize((file: string) => inlined('script', browserAsset(file)));

function policy(style: Inlined, script: Inlined | null, options: PageOptions): string {
  const { frameable = false, formTargets = [] } = options;
  return [
    "default-src 'none'",
    `style-src ${style.source}`,
    ...(script ? [`script-src ${script.source}`, "connect-src 'self'"] : []),
    "font-src 'self'",
    "img-src 'self' data:",
    "base-uri 'none'",
    ["form-action 'self'", ...formTargets].join(' '),
    ...(frameable ? [] : ["frame-ancestors 'none'"]),
  ].join('; ');
}

function tabIcon(accent: AccentName): string {
  const fill = encodeURIComponent(accents[accent].fill);
  return `data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'%3E%3Crect width='16' height='16' rx='5' fill='${fill}'/%3E%3Cpath d='M4.5 8.5 7 11l4.5-5.5' fill='none' stroke='white' stroke-width='2' stroke-linecap='round' stroke-linejoin='round'/%3E%3C/svg%3E`;
}

/** The browser's colours, the tab's icon and the fonts. */
const chromeIn = memoize((accent: AccentName) => {
  const colours = Object.entries(palettes).map(
    ([scheme, { background }]) =>
      markup`<meta name="theme-color" media="(prefers-color-scheme:${scheme})" content="${background}"/>`,
  );
  const preloads = fonts.map(
    ({ file }) =>
      markup`<link rel="preload" as="font" href="${assetPath(file)}" crossorigin="anonymous"/>`,
  );
  return markup`${colours}<link rel="icon" href="${tabIcon(accent)}"/>${preloads}`;
});

/** A whole page in one response. Its policy allows only its own style and script: no `style=`. */
export function renderPage(options: PageOptions, content: JSX.Element): RenderedPage {
  const { title, accent = 'violet', indexed = false, head } = options;
  const style = styleWith(options.style);
  const script = options.script === undefined ? null : scriptNamed(options.script);
  const opening = markup`
    <!doctype html>
    <html lang="en" data-accent="${accent}">
    <head>
      <meta charset="utf-8"/>
      <meta name="viewport" content="width=device-width,initial-scale=1"/>
      <title>${title}</title>
      ${!indexed && markup`<meta name="robots" content="noindex"/>`}
      ${head}
      ${chromeIn(accent)}`;
  const body = markup`</head><body>${content}`;
  return {
    body: Buffer.concat([
      Buffer.from(opening.html),
      style.element,
      Buffer.from(body.html),
      ...(script ? [script.element] : []),
      CLOSING,
    ]),
    headers: {
      'content-type': 'text/html; charset=utf-8',
      'content-security-policy': policy(style, script, options),
      'x-content-type-options': 'nosniff',
      // Some addresses hold a personal token.
      'referrer-policy': 'same-origin',
    },
  };
}
