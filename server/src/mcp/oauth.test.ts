import { UnauthorizedError } from '@modelcontextprotocol/sdk/client/auth.js';
import { accountApi, addMs, HOUR_MS, mcpTokenApi, MINUTE_MS } from '@studio/core';
import { expect, test } from 'vitest';

import { apiCaller, START, type TestAccount, useTestServer } from '../testing';
import { SigningInAssistant } from '../testing/signing-in-assistant';

const server = await useTestServer();

type Form = Record<string, string>;

function post(url: URL | string, form: Form): Promise<Response> {
  const body = new URLSearchParams(form);
  return fetch(url, { method: 'POST', body, redirect: 'manual' });
}

async function emailedCode(page: URL, email: string): Promise<string> {
  await post(page, { action: 'code', email });
  const mail = server.outbox.messages.findLast(({ to }) => to === email);
  return /\d{6}/.exec(mail?.body ?? '')?.[0] ?? '';
}

/** She has said yes, and her browser is on its way back to the assistant. */
async function consented(account?: TestAccount) {
  const { api, studio } = account ?? (await server.signUp());
  const assistant = new SigningInAssistant((await api(mcpTokenApi.address)).url);
  const page = await assistant.askToSignIn();
  const email = studio.owner_email;
  const code = await emailedCode(page, email);
  const reply = await post(page, { action: 'allow', email, code, read: 'yes' });
  const returnedTo = reply.headers.get('location') ?? '';
  const exchange = async (changes: Form = {}): Promise<unknown> => {
    const answer = await post(`${server.url}/oauth/token`, {
      grant_type: 'authorization_code',
      code: new URL(returnedTo).searchParams.get('code') ?? '',
      code_verifier: assistant.codeVerifier(),
      client_id: assistant.registration?.client_id ?? '',
      redirect_uri: assistant.redirectUrl,
      ...changes,
    });
    return answer.json();
  };
  return { api, studio, assistant, reply, returnedTo, exchange };
}

test('an assistant given one address connects with the scopes she chose, until revoked', async () => {
  const { api, studio, assistant, returnedTo } = await consented();
  expect(returnedTo).toMatch(/^https:\/\/assistant.example\/callback\?code=\w+&state=our-state$/);
  const client = await assistant.finishSignIn(returnedTo);
  const list = async (): Promise<string> =>
    JSON.stringify(await client.callTool({ name: 'list_classes', arguments: {} }));
  expect(await list()).toContain(studio.name);
  const preview = { channel: 'sms', body: 'Hi', audience: { type: 'tag', tag: 'a' } };
  expect(
    JSON.stringify(await client.callTool({ name: 'preview_message', arguments: preview })),
  ).toContain('lacks the messages:send scope');
  const first = assistant.held;
  await expect(
    apiCaller(server.url, first?.access_token)(accountApi.getStudio),
  ).rejects.toMatchObject({ status: 401 });

  await server.travelTo(addMs(START, 2 * HOUR_MS));
  expect(await list()).toContain(studio.name);
  expect(assistant.held?.access_token).not.toBe(first?.access_token);

  const { items } = await api(mcpTokenApi.list, { query: {} });
  expect(items).toMatchObject([{ label: 'Helpful <b>AI', scopes: ['read'], revoked: false }]);
  await api(mcpTokenApi.revoke, { id: String(items[0]?.id) });
  await expect(list()).rejects.toThrow(UnauthorizedError);
});

test('a code and a refresh token each work once', async () => {
  const { exchange } = await consented();
  const { refresh_token = '' } = (await exchange()) as Form;
  expect(await exchange()).toMatchObject({ error: 'invalid_grant' });

  const refresh = { grant_type: 'refresh_token', refresh_token, scope: 'read messages:send' };
  expect(await exchange(refresh)).toMatchObject({ scope: 'read', token_type: 'Bearer' });
  expect(await exchange(refresh)).toMatchObject({ error: 'invalid_grant' });
});

test.each<[Form, string]>([
  [{ code_verifier: 'a'.repeat(43) }, 'invalid_grant'],
  [{ code_verifier: '' }, 'invalid_grant'],
  [{ redirect_uri: 'https://assistant.example/other' }, 'invalid_request'],
  [{ resource: 'https://other.example/mcp' }, 'invalid_target'],
  [{ client_id: 'unknown' }, 'invalid_client'],
  [{ grant_type: 'password' }, 'invalid_client'],
])('a code sent with %o is refused, and leaves no connection', async (changes, error) => {
  const { api, exchange } = await consented();
  expect(await exchange(changes)).toMatchObject({ error });
  expect((await api(mcpTokenApi.list, { query: {} })).items).toEqual([]);
});

test('a code lasts five minutes', async () => {
  const { exchange } = await consented();
  await server.travelTo(addMs(START, 10 * MINUTE_MS));
  expect(await exchange()).toMatchObject({ error: 'invalid_grant' });
});

test('the page says who is asking, and gives nothing without her proof and a scope', async () => {
  const { api, studio } = await server.signUp();
  await api(accountApi.setPassword, { body: { password: 'long enough' } });
  const page = await new SigningInAssistant(`${server.url}/mcp`).askToSignIn();
  expect(await (await fetch(page)).text()).toMatch(/Helpful &lt;b>AI wants.*<b>assistant.example</);

  const allow = { action: 'allow', email: studio.owner_email, read: 'yes' };
  const stranger = 'nobody@example.com';
  for (const [form, problem] of [
    [allow, 'Enter the emailed code'],
    [{ ...allow, code: '000000' }, 'wrong or has expired'],
    [{ ...allow, password: 'not this one' }, 'do not match'],
    [{ ...allow, password: 'long enough', read: '' }, 'at least one thing'],
    [{ ...allow, email: stranger, code: await emailedCode(page, stranger) }, 'No studio belongs'],
  ] as const) {
    const reply = await post(page, form);
    expect([reply.status, await reply.text()]).toEqual([422, expect.stringContaining(problem)]);
  }
  const location = async (form: Form): Promise<unknown> =>
    (await post(page, form)).headers.get('location');
  expect(await location({ action: 'deny' })).toMatch(/error=access_denied.*state=our-state/);
  expect(await location({ ...allow, password: 'long enough' })).toContain('code=');
});

test('a studio with every connection in use is told on the page', async () => {
  const account = await server.signUp();
  for (let made = 0; made < 20; made++) {
    await account.api(mcpTokenApi.create, { body: { label: 'Desk', scopes: ['read'] } });
  }
  expect(await (await consented(account)).reply.text()).toContain('The limit is 20 connections');
});

test.each([
  ['redirect_uri', 'https://other.example/callback'],
  ['client_id', 'unknown'],
  ['code_challenge_method', 'plain'],
  ['code_challenge', ''],
  ['resource', 'https://other.example/mcp'],
])('a link with %s=%s is refused without a redirect', async (name, value) => {
  const page = await new SigningInAssistant(`${server.url}/mcp`).askToSignIn();
  page.searchParams.set(name, value);
  expect((await post(page, { action: 'deny' })).status).toBe(400);
});

test('a program on her computer may come back on any port', async () => {
  const assistant = new SigningInAssistant(`${server.url}/mcp`, 'http://127.0.0.1:1000/done');
  const page = await assistant.askToSignIn();
  page.searchParams.set('redirect_uri', 'http://127.0.0.1:2000/done');
  expect((await post(page, { action: 'deny' })).headers.get('location')).toContain(':2000/done?');
});

test.each(['javascript:alert(1)', 'http://assistant.example/', 'https://a.example/#b', 'text'])(
  '%s cannot be registered as a place to return to',
  async (uri) => {
    const body = { redirect_uris: [uri] };
    const reply = await server.app.inject({ method: 'POST', url: '/oauth/register', body });
    expect([reply.statusCode, reply.json()]).toMatchObject([
      400,
      { error: 'invalid_redirect_uri' },
    ]);
  },
);
