import { mkdirSync, readdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';

import { inProject } from './shell.mjs';
import { buildIfChanged, sourceFiles } from './stamp.mjs';

const INPUTS = ['server', 'package.json', 'tsconfig.json'];
const BROWSER_SOURCE = /\.browser\.ts$|\.css$/;

/**
 * Replaces a folder's scripts and styles file by file, so no reader meets half of one.
 *
 * @param {string} folder
 * @param {import('esbuild').BuildOptions} options
 * @returns {Promise<void>}
 */
async function bundleInto(folder, options) {
  const { build } = await import('esbuild');
  const outdir = inProject(folder);
  const { outputFiles } = await build({
    ...options,
    absWorkingDir: inProject(),
    bundle: true,
    outdir,
    write: false,
  });
  mkdirSync(outdir, { recursive: true });
  for (const { path, contents, text } of outputFiles) {
    writeFileSync(`${path}.new`, contents, { mode: text.startsWith('#!') ? 0o755 : 0o644 });
    renameSync(`${path}.new`, path);
  }
  const written = new Set(outputFiles.map(({ path }) => basename(path)));
  for (const name of readdirSync(outdir)) {
    if (/\.(js|css)$/.test(name) && !written.has(name)) rmSync(join(outdir, name));
  }
}

/**
 * Builds the public pages' `NAME.browser.ts` and `NAME.css` into `dist/browser/NAME.js|css`.
 *
 * @returns {Promise<void>}
 */
export function buildBrowserAssets() {
  return buildIfChanged({ name: 'browser', inputs: INPUTS, output: 'dist/browser' }, () =>
    bundleInto('dist/browser', {
      entryPoints: sourceFiles('server/src')
        .filter((file) => BROWSER_SOURCE.test(file))
        .map((file) => ({ in: file, out: basename(file).replace(BROWSER_SOURCE, '') })),
      format: 'iife',
      target: ['chrome100', 'firefox100', 'safari15'],
      minify: true,
    }),
  );
}

/**
 * The root package's dependencies are installed with it. Everything else goes into the bundle.
 *
 * @returns {Promise<void>}
 */
export async function buildServer() {
  /** @type {unknown} */
  const manifest = createRequire(import.meta.url)('../../package.json');
  const external = Object.keys(/** @type {{ dependencies: object }} */ (manifest).dependencies);

  await buildBrowserAssets();
  await buildIfChanged({ name: 'server', inputs: INPUTS, output: 'dist/cli.js' }, () =>
    bundleInto('dist', {
      entryPoints: {
        cli: 'server/src/cli.ts',
        'stand-in': 'server/src/stand-in/main.ts',
        'spreadsheet-worker': 'server/src/gateways/spreadsheets/worker.ts',
      },
      platform: 'node',
      format: 'esm',
      target: 'node20',
      // Without this, what the server imports on first use would be loaded at every start.
      splitting: true,
      external,
    }),
  );
}
