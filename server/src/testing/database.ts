import { randomUUID } from 'node:crypto';

import pg from 'pg';

import type { Engine } from '../db/engine';
import { postgresEngine } from '../db/postgres';
import { sqliteEngine } from '../db/sqlite';
import { logToConsole } from '../log';

const adminUrl = process.env.TEST_DATABASE_URL;

/** `npm run test:postgres` runs the same tests with this set. */
export const onPostgres = adminUrl !== undefined;

export async function runOnPostgres(url: string, script: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(script).finally(() => client.end());
}

/** The address of a new, empty PostgreSQL database, or undefined when testing on SQLite. */
export async function newDatabaseUrl(): Promise<string | undefined> {
  if (adminUrl === undefined) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(adminUrl, `create database ${name}`);
  return new URL(`/${name}`, adminUrl).href;
}

/** Two engines on one `databaseUrl` behave as two processes do. */
export function testEngine(databaseUrl: string | undefined): Engine {
  return databaseUrl === undefined
    ? sqliteEngine(':memory:')
    : postgresEngine(databaseUrl, logToConsole);
}
