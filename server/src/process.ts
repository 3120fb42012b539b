import type { RunningServer } from './server';

/** Says where the server listens, and lets requests in flight finish on a signal. */
export function runUntilSignalled({ app, url }: RunningServer): void {
  console.log(`Listening on ${url}`);
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void app.close());
}

export function exitWith(error: unknown): never {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
