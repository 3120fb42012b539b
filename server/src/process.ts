import { executionAsyncResource } from 'node:async_hooks';

import type { RunningServer } from './server';

/** Says where the server listens, and lets requests in flight finish on a signal. */
export function runUntilSignalled({ app, url }: RunningServer): void {
  console.log(`Listening on ${url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void app.close());
}

/** Runs a start-up step, and names the settings to check if it fails. */
export async function blaming<Result>(
  settings: string,
  step: () => Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    // A refused connection to a name with several addresses has a code and no message.
    const { message, code } = error as NodeJS.ErrnoException;
    throw new Error(`Check ${settings}: ${message || String(code)}`, { cause: error });
  }
}

export function exitWith(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}

const keptTicks: object[] = [];

/**
 * If a full collection finds none of `nextTick`'s records alive, V8 forgets their shape, and from
 * then on makes each one the slow way. That costs a cached page a sixth of its speed.
 */
export function keepTicksQuick(): void {
  process.nextTick(() => keptTicks.push(executionAsyncResource()));
}
