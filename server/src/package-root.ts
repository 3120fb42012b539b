import { basename, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const here = fileURLToPath(new URL('.', import.meta.url));

/** This module runs from `server/src` in tests and from the bundle in `dist` otherwise. */
export const packageRoot = join(here, basename(here) === 'src' ? '../..' : '..');
