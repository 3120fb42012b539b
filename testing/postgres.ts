import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  realpathSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import { findOnPath } from '../scripts/setup/shell.mjs';

const DEBIAN_HOME = '/usr/lib/postgresql';

interface Postgres {
  /** The superuser's connection to the `postgres` database. */
  url: string;
  /** Drops every connection and stops, keeping the data. */
  stop: () => Promise<void>;
  /** Starts again on the same port. */
  start: () => Promise<void>;
  /** The `postgres` database as SQL that any client can run. */
  dump: () => Promise<string>;
  /** Stops and deletes the cluster. */
  remove: () => Promise<void>;
}

function programFolder(): string {
  const onPath = findOnPath('initdb');
  if (onPath) return dirname(realpathSync(onPath));
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).map(Number) : [];
  const folder = join(DEBIAN_HOME, String(Math.max(...versions)), 'bin');
  if (existsSync(join(folder, 'initdb'))) return folder;
  throw new Error('Install PostgreSQL 15 or later, and put its initdb on PATH.');
}

/** PostgreSQL refuses to run as root. */
function clusterOwner(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Starts a throwaway cluster on loopback. Only a `durable` one waits for the disk. */
export async function startPostgres({ durable = false } = {}): Promise<Postgres> {
  const programs = programFolder();
  const owner = clusterOwner();
  const password = randomUUID();
  const folder = mkdtempSync(join(tmpdir(), 'studio-postgres-'));
  if (owner) chownSync(folder, owner.uid, owner.gid);
  writeFileSync(join(folder, 'password'), password);

  async function call(program: string, ...args: string[]): Promise<void> {
    const options = { cwd: folder, ...owner };
    await promisify(execFile)(join(programs, program), ['--pgdata=data', ...args], options);
  }

  await call(
    'initdb',
    ...['--username=postgres', '--pwfile=password', '--auth=scram-sha-256', '--no-sync'],
    // Hosted databases sort by language, unlike SQLite, so the tests must meet that too.
    ...['--encoding=UTF8', '--locale=C', '--locale-provider=icu', '--icu-locale=en'],
  );
  const port = await freePort();
  const settings = `-h 127.0.0.1 -p ${port} -k '' -N 300 -c fsync=${String(durable)}`;

  const start = (): Promise<void> => call('pg_ctl', 'start', '--log=log', '-o', settings);
  async function stop(): Promise<void> {
    if (existsSync(join(folder, 'data/postmaster.pid'))) await call('pg_ctl', 'stop');
  }
  async function remove(): Promise<void> {
    await stop();
    rmSync(folder, { recursive: true, force: true });
  }

  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
  async function dump(): Promise<string> {
    const args = ['--no-owner', '--no-privileges', '--rows-per-insert=500', url];
    const { stdout } = await promisify(execFile)(join(programs, 'pg_dump'), args, {
      maxBuffer: Infinity,
    });
    // Only psql understands these lines.
    return stdout.replace(/^\\(un)?restrict .*$/gm, '');
  }

  await start();
  return { url, start, stop, dump, remove };
}
