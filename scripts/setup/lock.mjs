import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { inProject } from './shell.mjs';

/**
 * @param {number} pid
 * @returns {boolean}
 */
function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

/**
 * Does `work` unless it is done, in one process at a time. A process files its claim and goes
 * ahead only if no other living process has one, so a killed set-up blocks nobody.
 *
 * @param {string} name
 * @param {() => boolean} isDone
 * @param {() => void | Promise<void>} work
 * @returns {Promise<void>}
 */
export async function doOnce(name, isDone, work) {
  if (isDone()) return;
  const claims = inProject('.cache/locks', name);
  const claim = join(claims, String(process.pid));
  mkdirSync(claims, { recursive: true });
  for (;;) {
    writeFileSync(claim, '');
    const claimants = readdirSync(claims).map(Number);
    if (!claimants.some((pid) => pid !== process.pid && isRunning(pid))) break;
    rmSync(claim);
    await sleep(100 + Math.random() * 400);
  }
  try {
    if (!isDone()) await work();
  } finally {
    rmSync(claim, { force: true });
  }
}
