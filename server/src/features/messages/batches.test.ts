import { randomUUID } from 'node:crypto';

import { addMs, clientApi, DAY_MS, messageApi, type MessageBatch } from '@studio/core';
import { describe, expect, test } from 'vitest';

import { addClients, START, useTestServer } from '../../testing';
import { addFamily, addWillingClients, chosen, sendTo, settled } from '../../testing/messaging';

const server = await useTestServer({
  env: { DAILY_MESSAGE_LIMIT: '5' },
  adjust: ({ gateways, ...environment }) => ({
    ...environment,
    gateways: { ...gateways, messaging: { sms: gateways.messaging.sms } },
  }),
});

test('each recipient gets their own text, and the history shows it', async () => {
  const { api } = await server.signUp();
  const clients = await addWillingClients(api, 3);
  await api(clientApi.update, { id: clients[2]?.id ?? '', body: { sms_opt_in: false } });

  const batch = await settled(api, await sendTo(api, clients, 'sms'));

  const expected = [
    { to: '+447700900000', body: 'Hi Amy' },
    { to: '+447700900001', body: 'Hi Ben' },
  ];
  expect(batch.deliveries).toMatchObject(expected.map((each) => ({ ...each, status: 'sent' })));
  expect(
    batch.deliveries.map(({ id }) => server.outbox.messages.find((sent) => sent.id === id)),
  ).toMatchObject(expected);
  expect((await api(messageApi.list, { query: {} })).items).toMatchObject([
    {
      id: batch.id,
      recipient_count: 2,
      counts: { queued: 0, sent: 2, delivered: 0, failed: 0 },
      sample_body: expect.stringMatching(/^Hi (Amy|Ben)$/) as string,
    },
  ]);
  const stranger = await server.signUp();
  await expect(stranger.api(messageApi.get, { id: batch.id })).rejects.toMatchObject({
    status: 404,
  });
});

test('a repeat with the same id makes no second batch', async () => {
  const { api } = await server.signUp();
  const audience = chosen(await addWillingClients(api, 2));
  const body = { id: randomUUID(), channel: 'sms', audience, body: 'Hello' } as const;

  await Promise.all([api(messageApi.send, { body }), api(messageApi.send, { body })]);

  expect((await api(messageApi.list, { query: {} })).items).toMatchObject([{ recipient_count: 2 }]);
});

test('nothing is sent to nobody, or when the confirmed count no longer holds', async () => {
  const { api } = await server.signUp();
  await expect(sendTo(api, await addClients(api, 1), 'sms')).rejects.toMatchObject({ status: 422 });
  const audience = chosen(await addWillingClients(api, 2));
  await expect(
    api(messageApi.send, { body: { channel: 'sms', audience, body: 'Hi', recipient_count: 1 } }),
  ).rejects.toMatchObject({ status: 409, code: 'count_changed' });

  expect((await api(messageApi.list, { query: {} })).items).toEqual([]);
});

test('501 recipients are refused, naming the limit; excluded clients do not count', async () => {
  const { api } = await server.signUp();
  const clients = await addWillingClients(api, 501);
  const body = { channel: 'email', audience: chosen(clients), body: 'Hello' } as const;
  const refusal = { status: 422, message: expect.stringContaining('limit is 500') as string };

  await expect(api(messageApi.preview, { body })).rejects.toMatchObject(refusal);
  await expect(api(messageApi.send, { body })).rejects.toMatchObject(refusal);
  await api(clientApi.update, { id: clients[0]?.id ?? '', body: { email_opt_in: false } });
  expect((await api(messageApi.send, { body })).deliveries).toHaveLength(500);
});

test("the daily limit covers only the server's gateways, and lifts after a day", async () => {
  const { api } = await server.signUp();
  const clients = await addWillingClients(api, 3);
  await sendTo(api, clients, 'email');
  await sendTo(api, clients, 'sms');

  await expect(sendTo(api, clients, 'sms')).rejects.toMatchObject({ status: 429, limit: 5 });
  await sendTo(api, clients.slice(1), 'sms');
  await sendTo(api, clients, 'email');
  await server.travelTo(addMs(START, 1.1 * DAY_MS));
  expect((await sendTo(api, clients, 'sms')).recipient_count).toBe(3);
});

test("a deleted client's messages are erased after 30 days, and the counts stay", async () => {
  const { api } = await server.signUp();
  const clients = await addWillingClients(api, 2);
  const shared = await settled(api, await sendTo(api, clients, 'sms'));
  const personal = await settled(api, await sendTo(api, clients.slice(0, 1), 'sms'));
  await api(clientApi.remove, { id: clients[0]?.id ?? '' });

  await server.travelTo(addMs(START, 31 * DAY_MS));

  expect(await api(messageApi.get, { id: shared.id })).toMatchObject({
    body: 'Hi {first_name}',
    counts: { sent: 2 },
    deliveries: [{ name: '', to: null, body: '' }, { body: 'Hi Ben' }],
  });
  expect(await api(messageApi.get, { id: personal.id })).toMatchObject({
    body: '',
    reusable_body: '',
    sample_body: '',
  });
});

describe('a channel with no gateway', () => {
  test('waits for the instructor, even once a gateway is added', async ({ onTestFinished }) => {
    const { api } = await server.signUp();
    const clients = await addWillingClients(api, 2);
    const waiting = await sendTo(api, clients, 'whatsapp');
    const { messaging } = server.services.gateways;
    messaging.whatsapp = server.outbox;
    onTestFinished(() => {
      messaging.whatsapp = undefined;
    });

    await settled(api, await sendTo(api, clients, 'whatsapp'));

    expect(await api(messageApi.get, { id: waiting.id })).toMatchObject({
      route: 'phone',
      counts: { queued: 2, sent: 0 },
    });
  });

  test('records what the instructor confirms, and withholds a withdrawn address', async () => {
    const { api } = await server.signUp();
    const clients = await addWillingClients(api, 3);
    const { id, deliveries } = await sendTo(api, clients, 'whatsapp');
    const [amy = '', ben = ''] = deliveries.map((delivery) => delivery.id);

    await api(messageApi.confirm, { id: amy, body: { sent: true } });
    await api(messageApi.confirm, { id: amy, body: { sent: false } });
    await api(messageApi.confirm, { id: ben, body: { sent: false } });
    await api(clientApi.update, { id: clients[2]?.id ?? '', body: { whatsapp_opt_in: false } });

    expect((await api(messageApi.get, { id })).deliveries).toMatchObject([
      { status: 'sent', to: '+447700900000' },
      { status: 'failed', error: 'You skipped them. Send it again when you are ready.' },
      {
        status: 'queued',
        to: null,
        error: 'The client has withdrawn consent. Tell them another way.',
      },
    ]);
  });

  test('takes one word for everyone who shares the copy', async () => {
    const { api } = await server.signUp();
    const { id, deliveries } = await sendTo(api, await addFamily(api), 'whatsapp', 'No class');

    await api(messageApi.confirm, { id: deliveries[1]?.id ?? '', body: { sent: true } });

    const statuses = (await api(messageApi.get, { id })).deliveries.map(({ status }) => status);
    expect(statuses).toEqual(['sent', 'sent', 'sent', 'queued']);
  });

  test('lists the skipped and the left out, until sending again reaches them', async () => {
    const { api } = await server.signUp();
    const clients = await addWillingClients(api, 4);
    const [, ben = '', cara = '', dev = ''] = clients.map(({ id }) => id);
    for (const id of [cara, dev]) await api(clientApi.update, { id, body: { phone: null } });
    const skipLast = ({ deliveries }: MessageBatch): Promise<unknown> =>
      api(messageApi.confirm, { id: deliveries.at(-1)?.id ?? '', body: { sent: false } });
    const notReached = async ({ id }: MessageBatch): Promise<string[][]> =>
      (await api(messageApi.get, { id })).not_reached.map((each) => [each.client_id, each.reason]);
    const sendAgain = (earlier: MessageBatch, client_ids: string[]): Promise<MessageBatch> =>
      api(messageApi.send, {
        body: {
          channel: 'email',
          audience: { type: 'manual', client_ids },
          body: earlier.reusable_body,
          resend_of: earlier.id,
        },
      });
    const first = await sendTo(api, clients, 'whatsapp');
    await skipLast(first);
    await api(clientApi.remove, { id: dev });
    expect(await notReached(first)).toEqual([
      [ben, 'failed'],
      [cara, 'no_phone'],
    ]);

    const second = await sendAgain(first, [ben, cara]);
    await skipLast(second);
    expect(await notReached(first)).toEqual([[cara, 'no_phone']]);
    expect(await notReached(second)).toEqual([[cara, 'failed']]);

    expect((await sendAgain(second, [cara])).deliveries).toMatchObject([{ body: 'Hi Cara' }]);
    expect([await notReached(first), await notReached(second)]).toEqual([[], []]);
  });

  test('is the only kind that can be confirmed by hand', async () => {
    const { api } = await server.signUp();
    const { deliveries } = await sendTo(api, await addWillingClients(api, 1), 'sms');
    await expect(
      api(messageApi.confirm, { id: deliveries[0]?.id ?? '', body: { sent: true } }),
    ).rejects.toMatchObject({ status: 409, code: 'sent_by_server' });
  });
});
