import { readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

import { inProject, run } from './shell.mjs';
import { buildIfChanged } from './stamp.mjs';

const COMPRESSIBLE = /\.(js|css|ttf)$/;

/**
 * @param {string} file
 * @returns {Promise<void>}
 */
async function writeCompressedCopies(file) {
  const plain = readFileSync(file);
  const [brotli, gzipped] = await Promise.all([
    // The top quality takes twice as long again to save under 2%.
    promisify(brotliCompress)(plain, { params: { [constants.BROTLI_PARAM_QUALITY]: 10 } }),
    promisify(gzip)(plain, { level: 9 }),
  ]);
  writeFileSync(`${file}.br`, brotli);
  writeFileSync(`${file}.gz`, gzipped);
}

/**
 * The worker holds one whole version of the app's files, and never touches the API.
 *
 * @param {string} folder
 * @returns {Promise<void>}
 */
async function writeServiceWorker(folder) {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,ttf,png,ico}', 'manifest.json'],
    // Expo puts the fonts under assets/, in a folder named after node_modules.
    globIgnores: [],
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    ignoreURLParametersMatching: [/./],
    maximumFileSizeToCacheInBytes: 20 * 1024 * 1024,
    swDest: join(folder, 'service-worker.js'),
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join(' '));
}

/**
 * Exports beside the app and moves the result in whole, so a running server never serves a part.
 *
 * @returns {Promise<void>}
 */
async function exportWebApp() {
  const draft = inProject('app/dist/web');
  // By its path, because during a global install from git, npx looks only among global packages.
  run(inProject('node_modules/.bin/expo'), ['export', '--platform', 'web', '--output-dir', draft], {
    cwd: inProject('app'),
    env: { NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  await writeServiceWorker(draft);
  await Promise.all(
    readdirSync(draft, { recursive: true, encoding: 'utf8' })
      .filter((file) => COMPRESSIBLE.test(file))
      .map((file) => writeCompressedCopies(join(draft, file))),
  );
  rmSync(inProject('dist/web'), { recursive: true, force: true });
  renameSync(draft, inProject('dist/web'));
}

/** @returns {Promise<void>} */
export function buildWebApp() {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return buildIfChanged(
    { name: 'web', inputs: ['app'], output: 'dist/web', settings },
    exportWebApp,
  );
}
