import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';

import pLimit from 'p-limit';

import { packageRoot } from '../../package-root';
import { invalid, rateLimited, tooLarge } from '../../refusal';
import { type Job, MAX_UNPACKED_BYTES, type Outcome, type Sheet } from './protocol';

const WORKER = join(packageRoot, 'dist/spreadsheet-worker.js');
const MEMORY_MB = 160;
const PATIENCE_MS = 10_000;
const MOST_WAITING = 8;

const twoAtOnce = pLimit(2);

const OUT_OF_ROOM = new Set(['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR']);

/** In a thread of its own: one stray cell in a far corner makes a sheet of billions of cells. */
async function inWorker(job: Job): Promise<Outcome> {
  const worker = new Worker(WORKER, {
    workerData: job,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: MEMORY_MB },
  });
  try {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    const [outcome] = (await once(worker, 'message', { signal })) as [Outcome];
    return outcome;
  } catch (error) {
    if (OUT_OF_ROOM.has((error as NodeJS.ErrnoException).code ?? '')) return { fault: 'too_large' };
    throw error;
  } finally {
    void worker.terminate();
  }
}

/** The text of a file's sheets. A CSV has one. */
export async function readSheets(job: Job): Promise<Sheet[]> {
  if (twoAtOnce.pendingCount >= MOST_WAITING) {
    const message = 'The server is busy with other files. Try again in a few seconds.';
    throw rateLimited(message, MOST_WAITING, 5000);
  }
  const outcome = await twoAtOnce(inWorker, job);
  if ('sheets' in outcome) return outcome.sheets;
  switch (outcome.fault) {
    case 'too_large':
      throw tooLarge(
        'This file is too large once unpacked. Copy the clients into a new one, and try that.',
        MAX_UNPACKED_BYTES,
      );
    case 'quotes':
      throw invalid({
        file: `Row ${outcome.row} has a quotation mark that is not closed. Remove it, and try again.`,
      });
    case 'unreadable':
      throw invalid({
        file: 'This file could not be read as a spreadsheet. Save the sheet of clients as CSV UTF-8, and try that.',
      });
  }
}
