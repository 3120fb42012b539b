import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { dirname, join } from 'node:path';

import { doOnce } from './lock.mjs';
import { inProject } from './shell.mjs';

const SHARED_INPUTS = ['core', 'package-lock.json', 'tsconfig.base.json', 'scripts/setup'];
const NOT_SOURCE = /^(node_modules|\.expo|dist|ios|android|testing|__\w+__)$|\.test\.tsx?$/;

/**
 * The files at or under a project path, without tests and build output.
 *
 * @param {string} path
 * @returns {string[]}
 */
export function sourceFiles(path) {
  if (!statSync(inProject(path)).isDirectory()) return [path];
  return readdirSync(inProject(path))
    .filter((name) => !NOT_SOURCE.test(name))
    .sort()
    .flatMap((name) => sourceFiles(join(path, name)));
}

/**
 * @typedef {object} Target
 * @property {string} name
 * @property {string[]} inputs Files and folders, besides those that every build reads.
 * @property {string} output A path that exists once it is built.
 * @property {unknown} [settings] Anything else that shapes the result.
 */

/**
 * Builds a target unless its inputs have the same content as at its last complete build.
 *
 * @param {Target} target
 * @param {() => Promise<void>} build
 * @returns {Promise<void>}
 */
export async function buildIfChanged({ name, inputs, output, settings = null }, build) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const file of [...SHARED_INPUTS, ...inputs].flatMap(sourceFiles)) {
    hash.update(`\0${file}\0`).update(readFileSync(inProject(file)));
  }
  const digest = hash.digest('hex');
  const stamp = inProject('dist/.stamps', name);

  await doOnce(
    name,
    () =>
      existsSync(inProject(output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest,
    async () => {
      console.error(`Building ${output}…`);
      mkdirSync(dirname(stamp), { recursive: true });
      rmSync(stamp, { force: true });
      await build();
      writeFileSync(stamp, digest);
    },
  );
}
