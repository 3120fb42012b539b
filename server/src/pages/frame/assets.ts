import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { memoize } from 'lodash-es';

import { packageRoot } from '../../package-root';

/** The built form of `NAME.css` or `NAME.browser.ts`, asked for as `NAME.css` or `NAME.js`. */
export const browserAsset = memoize((file: string): string =>
  readFileSync(join(packageRoot, 'dist/browser', file), 'utf8').trim(),
);

/** Latin subsets of the app's typefaces. Browsers keep them for good, so rename one to change it. */
export const fonts = [
  { family: 'Poppins', weight: 700, file: 'poppins-700.woff2' },
  { family: 'Montserrat', weight: 600, file: 'montserrat-600.woff2' },
  { family: 'Outfit', weight: 400, file: 'outfit-400.woff2' },
] as const;

export function assetPath(file: string): string {
  return `/assets/${file}`;
}
