import { once } from 'node:events';

import type { Engine } from './ocr/engine';
import { type FormReader, READ_TIMEOUT_MS } from './reader';

/** The engine's memory is given back after this long without a scan. */
const IDLE_MS = 60_000;

async function timeLimit(): Promise<never> {
  await once(AbortSignal.timeout(READ_TIMEOUT_MS), 'abort');
  throw new Error('Tesseract took too long.');
}

/** Reads on this machine, with no network. Nothing is loaded until the first photo. */
export function createTesseractReader(): FormReader {
  let running: Promise<Engine> | undefined;
  let idleTimer: NodeJS.Timeout | undefined;

  async function close(): Promise<void> {
    clearTimeout(idleTimer);
    const ending = running;
    running = undefined;
    await ending?.then((engine) => engine.terminate()).catch(() => undefined);
  }

  return {
    close,
    async read(photo, questions) {
      clearTimeout(idleTimer);
      const [{ startEngine }, { readPage }, { findAnswers }] = await Promise.all([
        import('./ocr/engine'),
        import('./ocr/read-page'),
        import('./ocr/answers'),
      ]);
      running ??= startEngine();
      try {
        const reading = running.then((engine) => readPage(engine, photo));
        const page = await Promise.race([reading, timeLimit()]);
        idleTimer = setTimeout(() => void close(), IDLE_MS).unref();
        return findAnswers(page, questions);
      } catch (error) {
        // A stuck or crashed engine must not take the next scan with it.
        void close();
        throw error;
      }
    },
  };
}
