import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { addDays, bookingApi, creditApi } from '@studio/core';
import { afterAll, expect, test } from 'vitest';

import { inProject } from '../../../scripts/setup/shell.mjs';
import { engineFrom } from '../db/store';
import { issueToken } from '../features/accounts/tokens';
import { appendToLedger } from '../features/credits/ledger';
import { logToConsole } from '../log';
import { readSettings } from '../settings';
import { startStandIn } from '../stand-in/stand-in';
import { addActiveTerm, addClass, addClient, apiCaller, newDatabaseUrl } from '../testing';
import { openStudio } from '../workflows/studio';

const OWNER = 'owner@example.com';

// The commands run beside a live server, on the real clock, so the term is dated from today.
const env = {
  DATA_DIR: mkdtempSync(join(tmpdir(), 'credits-')),
  DATABASE_URL: await newDatabaseUrl(),
};
const server = await startStandIn({ engine: engineFrom(readSettings(env), logToConsole) });
afterAll(async () => {
  await server.app.close();
  rmSync(env.DATA_DIR, { recursive: true });
});

const { store, clock } = server.services;
const studio = await openStudio(server.services, OWNER);
const api = apiCaller(server.url, await store.write(studio.id, issueToken));
const start_date = clock().slice(0, 10);
const term = await addActiveTerm(api, { start_date, end_date: addDays(start_date, 30) });
const { template } = await addClass(api, term);
const [amy, ben] = [await addClient(api), await addClient(api)];
await api(bookingApi.enrol, { id: template.id, body: { client_ids: [amy.id, ben.id] } });

function run(...args: string[]): { status: number | null; output: string } {
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    [inProject('dist/cli.js'), ...args],
    {
      env,
      encoding: 'utf8',
    },
  );
  return { status, output: stdout + stderr };
}

test('grant adds credits through the ledger, however the email is typed', async () => {
  expect(run('grant', ' Owner@Example.com ', '30')).toEqual({
    status: 0,
    output: `Granted 30 to ${OWNER}. The balance is now 48.\n`,
  });
  const { items } = await api(creditApi.actions, { query: { limit: 1 } });
  expect(items).toMatchObject([{ cause: 'grant', delta: 30, balance_after: 48 }]);
});

test.each([
  ['nobody@example.com', '5', 'No studio belongs to nobody@example.com.'],
  [OWNER, '0', 'from 1 to 100000'],
  [OWNER, '1.5', 'from 1 to 100000'],
  [OWNER, '100001', 'from 1 to 100000'],
])('grant %s %s is refused', (email, credits, reason) => {
  expect(run('grant', email, credits)).toEqual({
    status: 1,
    output: expect.stringContaining(reason) as string,
  });
});

test('revoke-purchase takes a purchase back once, and can be undone', async () => {
  const body = { store: 'local', product_id: 'credits_50', transaction_id: 'paid' } as const;
  await api(creditApi.redeem, { body });
  const revoked = { status: 0, output: `The balance of ${OWNER} is now 48.\n` };
  expect(run('revoke-purchase', 'local', 'paid')).toEqual(revoked);
  expect(run('revoke-purchase', 'local', 'paid')).toEqual(revoked);
  expect(run('revoke-purchase', 'local', 'paid', '--undo').output).toContain('is now 98');
  expect(run('revoke-purchase', 'play', 'paid')).toEqual({
    status: 1,
    output: expect.stringContaining('No studio holds the play purchase paid') as string,
  });
});

test('audit passes a sound studio, then names each mismatch and exits non-zero', async () => {
  expect(run('audit')).toEqual({ status: 0, output: 'Studios audited: 1. Mismatches: 0.\n' });

  await store.write(studio.id, async (scope) => {
    await appendToLedger(scope, 'booking', [{ client_id: amy.id, delta: -1 }], term.id);
    await appendToLedger(scope, 'removal', [{ client_id: ben.id, delta: 1 }], term.id);
    await scope.db.updateTable('credit_term_totals').set({ charged: 9 }).execute();
    await scope.db.updateTable('studios').set({ credit_balance: 999 }).execute();
  });
  const { status, output } = run('audit');
  expect(status).toBe(1);
  expect(output).toContain(`${OWNER}: The balance is 999 but the ledger adds up to`);
  expect(output).toContain(`Client ${amy.id} cost 2 in term ${term.id}.`);
  expect(output).toContain(`Client ${ben.id} counts in term ${term.id} but is not charged.`);
  expect(output).toContain(`Term ${term.id} shows 8 net but its ledger rows make 2.`);
});
