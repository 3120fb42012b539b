import { countBy, range } from 'lodash-es';
import { afterAll, expect } from 'vitest';

import { inProject } from '../../../scripts/setup/shell.mjs';
import { type Api, apiCaller, type ApiFailure } from '../../../testing/api-caller';
import { startServerProcess } from '../../../testing/server-process';
import { auditStudio } from '../workflows/audit';
import type { TestAccount, TestServer } from './test-server';

export const RACERS = 16;

/** Sends every request at once, and counts the answers by error code, or `ok`. */
type Race = (
  account: TestAccount,
  send: (api: Api, racer: number, url: string) => Promise<unknown>,
) => Promise<Record<string, number>>;

/** On PostgreSQL, half of every race goes to a second process on the same database. */
async function secondServerUrl({ url, databaseUrl }: TestServer): Promise<string> {
  if (databaseUrl === undefined) return url;
  const child = await startServerProcess(inProject('server/src/testing/second-process.ts'), {
    args: [databaseUrl],
    env: { NODE_OPTIONS: '--import tsx' },
  });
  afterAll(() => child.stop());
  return child.url;
}

export async function useRaces(server: TestServer): Promise<Race> {
  const urls = [server.url, await secondServerUrl(server)];
  return async ({ token, studio }, send) => {
    const answers = await Promise.all(
      range(RACERS).map((racer) => {
        const url = String(urls[racer % 2]);
        return send(apiCaller(url, token), racer, url).then(
          () => 'ok',
          (failure: unknown) => (failure as ApiFailure).code,
        );
      }),
    );
    expect(await auditStudio(server.services.store, studio.id)).toEqual([]);
    return countBy(answers);
  };
}
