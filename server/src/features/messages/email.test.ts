import { inspect } from 'node:util';

import { accountApi, addMs, clientApi, messageApi, MINUTE_MS } from '@studio/core';
import { expect, test } from 'vitest';

import { apiCaller, START, useTestServer } from '../../testing';
import {
  addWillingClients,
  sendTo,
  settled,
  useSmtpServer,
  withRealGateways,
} from '../../testing/messaging';

const { url: SMTP_URL, inbox, refusals } = await useSmtpServer();
const logged: unknown[] = [];

const server = await useTestServer({
  env: {
    SMTP_URL,
    MAIL_FROM: 'classes@example.com',
  },
  adjust: (environment) => ({
    ...withRealGateways(environment),
    log: (_event, error) => logged.push(error),
  }),
});

function mailTo(address: string): string {
  return inbox.find(({ to }) => to.includes(address))?.raw ?? '';
}

function unsubscribeLink(address: string): string {
  return /^List-Unsubscribe: <(.+)>/m.exec(mailTo(address))?.[1] ?? '';
}

test('a sign-in code arrives by email, and works', async () => {
  const api = apiCaller(server.url);
  const email = 'owner@example.com';
  await api(accountApi.requestCode, { body: { email } });

  const code = /code is (\d{6})/.exec(mailTo(email))?.[1];

  expect((await api(accountApi.verify, { body: { email, code } })).token).not.toBe('');
  expect(mailTo(email)).not.toContain('List-Unsubscribe');
});

test('each recipient gets one email of their own, with one-click unsubscribe', async () => {
  const { api } = await server.signUp();
  await api(accountApi.updateStudio, { body: { name: 'Flow\r\nBcc: <spy@example.com>' } });

  const batch = await settled(api, await sendTo(api, await addWillingClients(api, 2), 'email'));

  expect(inbox.map(({ to }) => to).sort()).toEqual([
    ['client0@example.com'],
    ['client1@example.com'],
  ]);
  const mail = mailTo('client0@example.com');
  expect(mail).toContain('\r\n\r\nHi Amy');
  expect(mail).toContain('To stop these emails');
  expect(mail).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
  expect(mail).toContain(String(batch.deliveries[0]?.provider_id));
  expect(mail).toMatch(/^From: .*<classes@example.com>/m);
  expect(mail).not.toMatch(/^Bcc|client1@/m);
  expect(batch.counts).toMatchObject({ sent: 2, delivered: 0 });
});

const multipart = new FormData();
multipart.set('List-Unsubscribe', 'One-Click');

test.each([
  ['URL-encoded', new URLSearchParams('List-Unsubscribe=One-Click')],
  ['multipart', multipart],
])('a %s POST unsubscribes the mailbox, and a GET does not', async (_kind, body) => {
  const { api } = await server.signUp();
  const clients = await addWillingClients(api, 3);
  await api(clientApi.update, { id: clients[2]?.id ?? '', body: { email: 'client0@example.com' } });
  await settled(api, await sendTo(api, clients, 'email'));
  const link = unsubscribeLink('client0@example.com');
  const consents = async (): Promise<boolean[]> =>
    (await api(clientApi.list, { query: {} })).items.map((client) => client.email_opt_in);

  expect(await (await fetch(link)).text()).toContain('<form method="post">');
  expect(await consents()).toEqual([true, true, true]);
  expect((await fetch(`${link}x`, { method: 'POST', body })).status).toBe(404);

  expect((await fetch(link, { method: 'POST', body, redirect: 'manual' })).status).toBe(200);
  expect(await consents()).toEqual([false, true, false]);
});

test('a permanent refusal fails, a passing one is tried again, and neither logs an address', async () => {
  const { api } = await server.signUp();
  refusals.set('client0@example.com', 550).set('client1@example.com', 451);
  const { id } = await sendTo(api, await addWillingClients(api, 2), 'email');
  await expect
    .poll(async () => (await api(messageApi.get, { id })).deliveries)
    .toMatchObject([
      {
        status: 'failed',
        error: 'The mail server refused it (550). Check their address, or tell them another way.',
      },
      { status: 'queued', error: 'The mail server refused it (451). It will be tried again.' },
    ]);

  refusals.clear();
  await server.travelTo(addMs(START, 5 * MINUTE_MS));

  expect((await settled(api, { id })).deliveries).toMatchObject([
    { status: 'failed' },
    { status: 'sent', error: null },
  ]);
  expect(inspect(logged)).toContain('451');
  expect(inspect(logged)).not.toContain('@example.com');
});
