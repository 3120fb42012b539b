import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { inProject } from '../scripts/setup/shell.mjs';

export interface ServerProcess {
  /** `http://127.0.0.1:PORT` */
  url: string;
  pid: number;
  /** Waits for the process to print a match, which it may already have done. */
  printed: (pattern: RegExp) => Promise<RegExpExecArray>;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

const PRINT_TIMEOUT_MS = 120_000;

/**
 * Starts a built entry point on a free port. It gets only the settings given, so that a
 * developer's own database and mail server are never touched.
 */
export async function startServerProcess(
  script: string,
  { args = [], env }: { args?: string[]; env?: NodeJS.ProcessEnv } = {},
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [script, ...args], {
    env: { PATH: process.env.PATH, PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const closed = once(child, 'close');
  const ended = new AbortController();
  child.once('close', () => ended.abort());
  process.once('exit', kill);
  let output = '';
  child.stdout.setEncoding('utf8').on('data', (text: string) => (output += text));

  function kill(): void {
    child.kill('SIGKILL');
  }

  async function printed(pattern: RegExp): Promise<RegExpExecArray> {
    const signal = AbortSignal.any([ended.signal, AbortSignal.timeout(PRINT_TIMEOUT_MS)]);
    for (;;) {
      const match = pattern.exec(output);
      if (match) return match;
      await once(child.stdout, 'data', { signal }).catch(() => {
        throw new Error(`${script} never printed ${String(pattern)}. It printed:\n${output}`);
      });
    }
  }

  async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    child.kill(signal);
    await closed;
    process.off('exit', kill);
  }

  const [url] = await printed(/(?<=Listening on )http:\/\/[\d.]+:\d+/);
  return { url, pid: Number(child.pid), printed, stop };
}

export function startStandIn(): Promise<ServerProcess> {
  return startServerProcess(inProject('dist/stand-in.js'));
}
