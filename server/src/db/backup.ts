import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';

import Database from 'better-sqlite3';

import { migrations } from './migrations';

/** A database is these files together. */
const FILE_ENDINGS = ['', '-wal', '-shm'];

function using<Result>(file: string, use: (connection: Database.Database) => Result): Result {
  if (!existsSync(file)) throw new Error(`There is no database at ${file}.`);
  const connection = new Database(file);
  try {
    return use(connection);
  } finally {
    connection.close();
  }
}

/** One consistent copy, readable only by its owner. It appears whole or not at all. */
export function backUp(database: string, target: string): void {
  if (existsSync(target)) throw new Error(`${target} already exists. Choose another name.`);
  const partial = `${target}.partial`;
  try {
    writeFileSync(partial, '', { mode: 0o600 });
    using(database, (connection) => connection.prepare('vacuum into ?').run(partial));
    renameSync(partial, target);
  } finally {
    rmSync(partial, { force: true });
  }
}

function checkBackup(file: string): void {
  let applied: string[];
  try {
    applied = using(file, (connection) => {
      const verdict = connection.pragma('integrity_check', { simple: true });
      if (verdict !== 'ok') throw new Error(String(verdict));
      return connection.prepare<[], string>('select name from kysely_migration').pluck().all();
    });
  } catch (cause) {
    throw new Error(`${file} is not a usable backup: ${(cause as Error).message}`, { cause });
  }
  if (applied.some((name) => !(name in migrations))) {
    throw new Error(`${file} was written by a newer release. Upgrade the server to restore it.`);
  }
}

function requireStopped(database: string): void {
  try {
    // Leaving WAL mode needs the only connection.
    using(database, (connection) => connection.pragma('journal_mode = DELETE'));
  } catch (cause) {
    // Any other failure is a damaged database, which is what a restore is for.
    if (cause instanceof Database.SqliteError && cause.code.startsWith('SQLITE_BUSY')) {
      throw new Error('The database is in use. Stop the server, then restore.', { cause });
    }
  }
}

/** Replaces the database with a backup. Returns where the one it replaced was kept, if any. */
export function restore(backup: string, database: string): string | null {
  checkBackup(backup);
  const hadDatabase = existsSync(database);
  if (hadDatabase) requireStopped(database);

  const incoming = `${database}.incoming`;
  rmSync(incoming, { force: true });
  backUp(backup, incoming);
  const kept = `${database}.replaced-${Date.now()}`;
  for (const ending of FILE_ENDINGS) {
    if (existsSync(database + ending)) renameSync(database + ending, kept + ending);
  }
  renameSync(incoming, database);
  return hadDatabase ? kept : null;
}
