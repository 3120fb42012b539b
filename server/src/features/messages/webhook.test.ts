import { createHmac, randomUUID } from 'node:crypto';

import { addMs, clientApi, DAY_MS, messageApi, MINUTE_MS } from '@studio/core';
import { expect, test } from 'vitest';

import { readSettings } from '../../settings';
import { type Api, sendJson, START, useTestServer } from '../../testing';
import {
  addFamily,
  addWillingClients,
  sendTo,
  settled,
  useWebhookReceiver,
  WEBHOOK_SECRET,
  withRealGateways,
} from '../../testing/messaging';

const relay = await useWebhookReceiver();
const server = await useTestServer({
  env: { WEBHOOK_SECRET, SMS_WEBHOOK_URL: relay.url, WHATSAPP_WEBHOOK_URL: relay.url },
  adjust: (environment) => ({ ...withRealGateways(environment), log: () => undefined }),
});

/** Written from the standard, not with the library that the server signs with. */
function signature(content: string, key = 'a'.repeat(24)): string {
  return `v1,${createHmac('sha256', key).update(content).digest('base64')}`;
}

function report(body: object, { key = 'a'.repeat(24), ageMs = 0 } = {}): Promise<unknown> {
  const seconds = Math.floor((Date.now() - ageMs) / 1000);
  const headers = {
    'webhook-id': 'r1',
    'webhook-timestamp': String(seconds),
    'webhook-signature': signature(`r1.${seconds}.${JSON.stringify(body)}`, key),
  };
  return sendJson('POST', relay.posted[0]?.message.callback_url ?? '', { body, headers });
}

async function untilRefusedWith(api: Api, id: string, status: number): Promise<void> {
  await expect
    .poll(async () => (await api(messageApi.get, { id })).deliveries[0]?.error)
    .toContain(`The gateway refused it (${status}).`);
}

test.each(['sms', 'whatsapp'] as const)('%s is posted as a Standard Webhook', async (channel) => {
  const { api } = await server.signUp();

  const batch = await settled(api, await sendTo(api, await addWillingClients(api, 1), channel));

  const id = batch.deliveries[0]?.id;
  const { headers = {}, raw, message } = relay.posted[0] ?? {};
  expect(message).toMatchObject({ id, channel, to: '+447700900000', body: 'Hi Amy' });
  expect(signature('m1.1700000000.{}')).toBe('v1,evxVDleG/PF6IyjJulz5PH80fq+B8YWnh1PzLonfGlU=');
  expect(headers).toMatchObject({
    'webhook-id': id,
    'webhook-signature': signature([id, headers['webhook-timestamp'], raw].join('.')),
  });
  expect(batch.deliveries).toMatchObject([{ status: 'sent', provider_id: 'relay-1' }]);
});

test('only a fresh, signed callback marks a delivery delivered or failed', async () => {
  const { api } = await server.signUp();
  const batch = await settled(api, await sendTo(api, await addWillingClients(api, 2), 'sms'));
  const [amy, ben] = batch.deliveries.map(({ id }) => id);

  for (const wrong of [{ key: 'b'.repeat(24) }, { ageMs: 6 * MINUTE_MS }]) {
    await expect(report({ id: amy, status: 'failed' }, wrong)).rejects.toMatchObject({
      status: 401,
    });
  }
  await expect(report({ id: amy, status: 'read' })).rejects.toMatchObject({ status: 422 });
  await expect(report({ id: randomUUID(), status: 'failed' })).rejects.toMatchObject({
    status: 404,
  });
  await report({ id: amy, status: 'delivered' });
  await report({ id: amy, status: 'failed' });
  await report({ id: ben, status: 'failed', error: 'Unknown number' });

  expect((await api(messageApi.get, { id: batch.id })).deliveries).toMatchObject([
    { status: 'delivered', error: null },
    { status: 'failed', error: 'Unknown number' },
  ]);
});

test('a callback that overtakes the answer to its post stands', async () => {
  const { api } = await server.signUp();
  const clients = await addWillingClients(api, 1);
  relay.answer = ({ message }) => report({ id: message.id, status: 'delivered' }).then(() => 200);
  const { id } = await settled(api, await sendTo(api, clients, 'sms'));

  // A channel finishes what it has in hand before it starts on more.
  await settled(api, await sendTo(api, clients, 'sms'));

  expect((await api(messageApi.get, { id })).deliveries).toMatchObject([{ status: 'delivered' }]);
});

test('a passing failure is tried six times under one id, then fails', async () => {
  const { api } = await server.signUp();
  relay.answer = () => 500 + relay.posted.length;
  const { id } = await sendTo(api, await addWillingClients(api, 1), 'sms');

  for (let tries = 1; tries < 6; tries++) {
    await untilRefusedWith(api, id, 500 + tries);
    await server.travelTo(addMs(START, tries * DAY_MS));
  }

  expect((await settled(api, { id })).counts.failed).toBe(1);
  expect(relay.posted).toHaveLength(6);
  expect(new Set(relay.posted.map(({ headers }) => headers['webhook-id'])).size).toBe(1);
});

test('a rejection is not tried again', async () => {
  const { api } = await server.signUp();
  relay.answer = () => 422;

  const batch = await settled(api, await sendTo(api, await addWillingClients(api, 1), 'sms'));

  expect(batch.counts.failed).toBe(1);
  expect(relay.posted).toHaveLength(1);
});

test('consent withdrawn while a delivery waits stops it', async () => {
  const { api } = await server.signUp();
  const clients = await addWillingClients(api, 1);
  relay.answer = () => 503;
  const { id } = await sendTo(api, clients, 'sms');
  await untilRefusedWith(api, id, 503);

  await api(clientApi.update, { id: clients[0]?.id ?? '', body: { sms_opt_in: false } });
  await server.travelTo(addMs(START, DAY_MS));

  expect((await settled(api, { id })).deliveries).toMatchObject([
    { status: 'failed', error: 'The client has withdrawn consent. Tell them another way.' },
  ]);
});

test('relatives on one number get one text, and its report is theirs too', async () => {
  const { api } = await server.signUp();
  const clients = await addFamily(api);

  const { id } = await settled(api, await sendTo(api, clients, 'sms', 'No class'));

  expect(relay.posted.map(({ message }) => message.to).sort()).toEqual([
    '+447700900000',
    '+447700900003',
  ]);
  const shared = relay.posted.find(({ message }) => message.to === '+447700900000');
  await report({ id: shared?.message.id, status: 'delivered' });
  expect((await api(messageApi.get, { id })).counts).toMatchObject({ delivered: 3, sent: 1 });
});

test.each(['Hi {first_name}', 'See {my_link}'])('"%s" is a text each', async (body) => {
  const { api } = await server.signUp();
  await settled(api, await sendTo(api, await addFamily(api), 'sms', body));
  expect(new Set(relay.posted.map(({ message }) => message.body)).size).toBe(4);
});

test('a shared text still goes when the client who carried it withdraws', async () => {
  const { api } = await server.signUp();
  relay.answer = () => 503;
  const batch = await sendTo(api, (await addFamily(api)).slice(0, 3), 'sms', 'No class');
  await untilRefusedWith(api, batch.id, 503);
  const carrier = batch.deliveries.find(({ id }) => id === relay.posted[0]?.message.id);
  await api(clientApi.update, { id: carrier?.client_id ?? '', body: { sms_opt_in: false } });

  const taken: string[] = [];
  relay.answer = ({ message }) => {
    taken.push(message.to);
    return 200;
  };
  await server.travelTo(addMs(START, DAY_MS));

  expect((await settled(api, batch)).counts).toMatchObject({ sent: 2, failed: 1 });
  expect(taken).toEqual(['+447700900000']);
});

test('a weak or malformed secret stops the server starting', () => {
  expect(() => readSettings({ WEBHOOK_SECRET: 'secret' })).toThrow('WEBHOOK_SECRET must be');
});
