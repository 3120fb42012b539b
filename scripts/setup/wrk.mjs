import { installOnDebian } from './apt.mjs';
import { doOnce } from './lock.mjs';
import { findOnPath } from './shell.mjs';

/**
 * The load generator for the public page. One written in Node is slower than the server.
 *
 * @returns {Promise<void>}
 */
export function ensureWrk() {
  return doOnce(
    'wrk',
    () => findOnPath('wrk') !== undefined,
    () => {
      if (!installOnDebian('wrk')) console.error('Install wrk to run public-throughput.');
    },
  );
}
