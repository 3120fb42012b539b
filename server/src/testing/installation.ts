import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { onTestFinished } from 'vitest';

import { inProject } from '../../../scripts/setup/shell.mjs';
import { type ServerProcess, startServerProcess } from '../../../testing/server-process';

const COMMAND = inProject('dist/cli.js');

interface Installation {
  folder: string;
  start: () => Promise<ServerProcess>;
  /** Resolves to what the command printed, and rejects with its `code` and `stderr`. */
  run: (args: string[], more?: NodeJS.ProcessEnv) => Promise<string>;
}

/** The built command with a data folder of its own, removed with its servers after the test. */
export function install(settings: NodeJS.ProcessEnv = {}): Installation {
  const folder = mkdtempSync(join(tmpdir(), 'studio-'));
  const env = { DATA_DIR: folder, PORT: '0', ...settings };
  onTestFinished(() => {
    rmSync(folder, { recursive: true, force: true });
  });
  return {
    folder,
    async start() {
      const server = await startServerProcess(COMMAND, { env });
      onTestFinished(() => server.stop('SIGKILL'));
      return server;
    },
    async run(args, more) {
      const options = { env: { ...env, ...more }, cwd: folder };
      return (await promisify(execFile)(process.execPath, [COMMAND, ...args], options)).stdout;
    },
  };
}
