import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { clientApi } from '@studio/core';
import { countBy } from 'lodash-es';
import { expect, onTestFinished, test } from 'vitest';

import { inProject } from '../../../../scripts/setup/shell.mjs';
import { signUp } from '../../../../testing/console-sign-in';
import { type ServerProcess, startServerProcess } from '../../../../testing/server-process';
import { apiCaller, newDatabaseUrl, onPostgres } from '../../testing';
import {
  addWillingClients,
  buyCredits,
  sendTo,
  settled,
  useWebhookReceiver,
  WEBHOOK_SECRET,
} from '../../testing/messaging';

const relay = await useWebhookReceiver();

/** Starts real server processes that share one new database. */
async function serverStarter(): Promise<() => Promise<ServerProcess>> {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'courier-'));
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }));
  const DATABASE_URL = await newDatabaseUrl();
  const env = {
    DATA_DIR,
    DATABASE_URL,
    LOCAL_BILLING: 'on',
    WEBHOOK_SECRET,
    SMS_WEBHOOK_URL: relay.url,
  };
  return async () => {
    const server = await startServerProcess(inProject('dist/cli.js'), { env });
    onTestFinished(() => server.stop());
    return server;
  };
}

test('killing the server in the middle of a 500-recipient batch leaves nobody out', async () => {
  const start = await serverStarter();
  const first = await start();
  const { api, token } = await signUp(first, 'owner@example.com');
  await buyCredits(api);
  const clients = await addWillingClients(api, 500);
  const taken: string[] = [];
  const take: typeof relay.answer = ({ message }) => {
    taken.push(message.to);
    return 200;
  };
  // From the 201st on, the relay neither takes a message nor answers.
  relay.answer = (post) => (taken.length < 200 ? take(post) : new Promise(() => undefined));
  const batch = await sendTo(api, clients, 'sms');
  await expect.poll(() => relay.posted.length, { timeout: 60_000 }).toBeGreaterThan(200);

  await first.stop('SIGKILL');
  relay.answer = take;
  const { counts } = await settled(apiCaller((await start()).url, token), batch);

  expect(counts.sent).toBe(500);
  expect(new Set(taken)).toEqual(new Set(clients.map(({ phone }) => phone)));
  expect(new Set(relay.posted.map(({ message }) => message.id)).size).toBe(500);
});

test.runIf(onPostgres)('two processes share a batch, and send each message once', async () => {
  const start = await serverStarter();
  const [first] = await Promise.all([start(), start()]);
  const { api } = await signUp(first, 'owner@example.com');
  await buyCredits(api);

  await settled(api, await sendTo(api, await addWillingClients(api, 500), 'sms'));

  expect(relay.posted).toHaveLength(500);
  expect(new Set(relay.posted.map(({ message }) => message.to)).size).toBe(500);
  const senders = countBy(relay.posted, ({ message }) => message.callback_url);
  expect(Object.keys(senders)).toHaveLength(2);

  const family = await addWillingClients(api, 20);
  for (const { id } of family)
    await api(clientApi.update, { id, body: { phone: '07700 900999', sms_opt_in: true } });
  expect((await settled(api, await sendTo(api, family, 'sms', 'Hello'))).counts.sent).toBe(20);
  expect(relay.posted).toHaveLength(501);
});
