import { randomUUID } from 'node:crypto';

import { accountApi, addMs, DAY_MS, HOUR_MS, messageApi, type MessageBatch } from '@studio/core';
import { noop, range } from 'lodash-es';
import { expect, test } from 'vitest';

import { smtpGateway } from '../../gateways/messaging/smtp';
import { type Api, apiCaller, START, useTestServer } from '../../testing';
import {
  addWillingClients,
  buyCredits,
  sendTo,
  settled,
  useSmtpServer,
  withRealGateways,
} from '../../testing/messaging';

const mail = await useSmtpServer();
const server = await useTestServer({
  env: { SMTP_URL: mail.url },
  adjust: (environment) => ({ ...withRealGateways(environment), log: noop, rateLimits: true }),
});
const stranger = apiCaller(server.url);

const newEmail = (): string => `${randomUUID()}@example.com`;
const askForCode = (email: string): Promise<unknown> =>
  stranger(accountApi.requestCode, { body: { email } });

function signInWithLastCode(email: string): Promise<unknown> {
  const code = /code is (\d{6})/.exec(
    mail.inbox.findLast(({ to }) => to.includes(email))?.raw ?? '',
  );
  return stranger(accountApi.verify, { body: { email, code: code?.[1] } });
}

/** The mail server answers for no message that `holds` picks, until the returned function is called. */
function holdReplies(holds: (to: string[]) => boolean = () => true): () => void {
  let release = noop;
  const released = new Promise((resolve) => (release = resolve));
  mail.accept = (to) => holds(to) && released;
  return release;
}

function refuseForQuota(): never {
  throw Object.assign(new Error('5.4.5 Daily user sending limit exceeded.'), { responseCode: 550 });
}

async function emailClients(
  count: number,
  body?: string,
): Promise<{ api: Api; batch: MessageBatch }> {
  const { api } = await server.signUp();
  return { api, batch: await sendTo(api, await addWillingClients(api, count), 'email', body) };
}

/** Any write makes the courier look, as its own timer would. */
async function skipAhead(api: Api, ms: number): Promise<void> {
  await server.travelTo(addMs(START, ms));
  await api(accountApi.updateStudio, { body: { name: `After ${ms}` } });
}

test('a server that takes over 10 seconds gets a message once, and its codes work', async () => {
  const [slow, lost] = [newEmail(), newEmail()];
  const release = holdReplies();
  const hold = mail.accept;
  mail.accept = async (to) => {
    await hold(to);
    if (to.includes(lost)) refuseForQuota();
  };
  const { api, batch } = await emailClients(1);
  await expect.poll(() => mail.inbox, { timeout: 30_000 }).toHaveLength(1);

  // These reply only once they have waited those 10 seconds.
  await Promise.all([askForCode(slow), askForCode(lost)]);
  release();

  expect((await settled(api, batch)).counts.sent).toBe(1);
  expect(mail.inbox).toHaveLength(3);
  await expect(signInWithLastCode(slow)).resolves.toHaveProperty('token');
  const counted = server.services.store.shared
    .selectFrom('sign_in_attempts')
    .select('id')
    .where('email', '=', lost);
  await expect.poll(() => counted.execute(), { timeout: 30_000 }).toEqual([]);
  await expect(signInWithLastCode(lost)).rejects.toMatchObject({ status: 401 });
});

test('studios take turns on at most 3 connections, and a sign-in code passes them all', async () => {
  const owner = newEmail();
  const release = holdReplies((to) => !to.includes(owner));
  const big = await emailClients(40, 'Big');
  await expect.poll(() => mail.inbox, { timeout: 30_000 }).toHaveLength(2);
  const small = await emailClients(2, 'Small');

  await askForCode(owner);
  expect(mail.inbox.map(({ to }) => to.includes(owner))).toEqual([false, false, true]);
  release();

  await settled(big.api, big.batch);
  await settled(small.api, small.batch);
  expect(mail.inbox).toHaveLength(43);
  expect(mail.inbox.findLastIndex(({ raw }) => raw.includes('\r\n\r\nSmall'))).toBeLessThan(20);
  expect(mail.connections).toBeLessThanOrEqual(3);
});

test("messages wait out a provider's daily quota, for longer than other refusals", async () => {
  mail.accept = refuseForQuota;
  const { api, batch } = await emailClients(10);
  const waiting = server.services.store.shared
    .selectFrom('message_deliveries')
    .select('id')
    .where('batch_id', '=', batch.id);

  for (const hours of range(0, 24, 3)) {
    await skipAhead(api, hours * HOUR_MS);
    const putOff = waiting.where('due_at', '>', addMs(START, (hours + 0.4) * HOUR_MS));
    await expect.poll(() => putOff.execute(), { timeout: 30_000 }).toHaveLength(10);
  }
  const { counts, deliveries } = await api(messageApi.get, { id: batch.id });
  expect(counts.queued).toBe(10);
  for (const { error } of deliveries)
    expect(error).toContain('daily limit. This will go by itself');
  expect(mail.inbox.length).toBeLessThan(8 * 5);

  mail.accept = noop;
  await skipAhead(api, DAY_MS);
  expect((await settled(api, batch)).counts.sent).toBe(10);
});

test('a message that the quota has held for two days is given up', async () => {
  mail.accept = refuseForQuota;
  const { api, batch } = await emailClients(1);
  const error = async (): Promise<unknown> =>
    (await api(messageApi.get, { id: batch.id })).deliveries[0]?.error;
  await expect.poll(error, { timeout: 30_000 }).toContain('daily limit');

  await skipAhead(api, 2.1 * DAY_MS);

  expect((await settled(api, batch)).not_reached).toMatchObject([{ reason: 'failed' }]);
  expect(await error()).toContain('Send it again later');
});

test('codes that were never sent do not count, cannot be guessed, and spare the last one', async () => {
  const email = newEmail();
  await askForCode(email);
  mail.accept = refuseForQuota;
  for (let tries = 0; tries < 10; tries++) {
    await expect(askForCode(email)).rejects.toMatchObject({
      status: 503,
      code: 'mail_unavailable',
    });
  }

  await expect(signInWithLastCode(email)).rejects.toMatchObject({ status: 401 });
  mail.inbox.length = 1;
  await expect(signInWithLastCode(email)).resolves.toHaveProperty('token');
});

test('a studio sends 100 a day until it has bought or been granted credits', async () => {
  const { api } = await server.signUp();
  const clients = await addWillingClients(api, 101);
  await expect(sendTo(api, clients, 'email')).rejects.toMatchObject({
    status: 429,
    limit: 100,
    message: expect.stringContaining('Buying credits raises the limit to 1000') as string,
  });

  await buyCredits(api);
  expect((await settled(api, await sendTo(api, clients, 'email'))).counts.sent).toBe(101);
  const granted = (await server.signUp(1)).api;
  const batch = await sendTo(granted, await addWillingClients(granted, 101), 'email');
  expect((await settled(granted, batch)).counts.sent).toBe(101);
});

test('hanging up, as a shutdown does, fails a send that the server is sitting on', async () => {
  const release = holdReplies();
  const gateway = smtpGateway(mail.url, 'classes@example.com');
  const message = { id: randomUUID(), to: newEmail(), sender: 'Flow', subject: 'Hi', body: 'Hi' };
  const sending = gateway.send({ ...message, channel: 'email' });
  await expect.poll(() => mail.inbox, { timeout: 30_000 }).toHaveLength(1);

  gateway.close?.();

  await expect(sending).rejects.toMatchObject({ kind: 'passing' });
  release();
});
