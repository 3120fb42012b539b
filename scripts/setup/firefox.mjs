import { installOnDebian } from './apt.mjs';
import { doOnce } from './lock.mjs';
import { findOnPath } from './shell.mjs';

export const NO_FIREFOX = 'Firefox was not found. Install it, or set FIREFOX_PATH.';

/**
 * The browser named by FIREFOX_PATH or found on PATH.
 *
 * @returns {string | undefined}
 */
export function findFirefox() {
  return process.env.FIREFOX_PATH ?? findOnPath('firefox-esr') ?? findOnPath('firefox');
}

/**
 * Few tests need it, so the rest may run where it cannot be installed.
 *
 * @returns {Promise<void>}
 */
export function ensureFirefox() {
  return doOnce(
    'firefox',
    () => findFirefox() !== undefined,
    () => {
      if (!installOnDebian('firefox-esr')) console.error(NO_FIREFOX);
    },
  );
}
