// Usage: node scripts/setup.mjs [--if-packing] [server] [web] [chromium] [firefox] [wrk]
// Installs the packages, then runs the named steps. Whatever is already done is skipped.
// This runs on a fresh clone, so it and its steps import nothing but Node at the top level.
import { parseArgs } from 'node:util';

import { ensureChromium } from './setup/chromium.mjs';
import { ensureFirefox } from './setup/firefox.mjs';
import { installPackages, refuseLinkedGitInstall } from './setup/packages.mjs';
import { buildServer } from './setup/server.mjs';
import { buildWebApp } from './setup/web-app.mjs';
import { ensureWrk } from './setup/wrk.mjs';

const STEPS = new Map([
  ['server', buildServer],
  ['web', buildWebApp],
  ['chromium', ensureChromium],
  ['firefox', ensureFirefox],
  ['wrk', ensureWrk],
]);

const { values, positionals } = parseArgs({
  options: { 'if-packing': { type: 'boolean' } },
  allowPositionals: true,
});

// npm runs `prepare` after each install in the checkout, and when it packs the checkout or a git
// clone. Only packing sets this variable.
if (values['if-packing'] && !process.env.npm_package_resolved) process.exit();

try {
  refuseLinkedGitInstall();
  await installPackages();
  for (const name of positionals) {
    const step = STEPS.get(name);
    if (!step) throw new Error(`"${name}" is not one of: ${[...STEPS.keys()].join(', ')}.`);
    await step();
  }
} catch (error) {
  console.error(`Set-up failed. ${error instanceof Error ? error.message : String(error)}`);
  process.exitCode = 1;
}
