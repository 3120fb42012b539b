import { randomUUID } from 'node:crypto';

import pg from 'pg';

import type { Engine } from '../db/engine';
import { postgresEngine } from '../db/postgres';
import { sqliteEngine } from '../db/sqlite';
import { logToConsole } from '../log';

const adminUrl = process.env.TEST_DATABASE_URL;

/** `npm run test:postgres` runs the same tests with this set. */
export const onPostgres = adminUrl !== undefined;

/** The address of a new, empty PostgreSQL database, or undefined when testing on SQLite. */
export async function newDatabaseUrl(): Promise<string | undefined> {
  if (adminUrl === undefined) return undefined;
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(adminUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return new URL(`/${name}`, adminUrl).href;
}

/** Two engines on one `databaseUrl` behave as two processes do. */
export function testEngine(databaseUrl: string | undefined): Engine {
  return databaseUrl === undefined
    ? sqliteEngine(':memory:')
    : postgresEngine(databaseUrl, logToConsole);
}
