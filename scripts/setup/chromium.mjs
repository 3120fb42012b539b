import { existsSync } from 'node:fs';

import { installOnDebian } from './apt.mjs';
import { doOnce } from './lock.mjs';
import { findOnPath, run } from './shell.mjs';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/**
 * The browser named by CHROMIUM_PATH or found on PATH. Without one, Playwright uses its own.
 *
 * @returns {string | undefined}
 */
export function findChromium() {
  const chosen = process.env.CHROMIUM_PATH;
  if (!chosen) return NAMES.map(findOnPath).find((path) => path !== undefined);
  if (!existsSync(chosen)) throw new Error(`CHROMIUM_PATH is ${chosen}, which does not exist.`);
  return chosen;
}

/** @returns {Promise<void>} */
export function ensureChromium() {
  return doOnce(
    'chromium',
    () => findChromium() !== undefined,
    () => {
      if (!installOnDebian('chromium')) run('npx', ['playwright', 'install', 'chromium']);
    },
  );
}
