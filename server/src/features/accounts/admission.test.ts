import { accountApi } from '@studio/core';
import { expect, test } from 'vitest';

import { readSettings } from '../../settings';
import { apiCaller, useTestServer } from '../../testing';

const server = await useTestServer({
  env: { SIGNUP_ALLOWLIST: 'Jo@Example.net, example.org; @hall.example' },
});
const stranger = apiCaller(server.url);

async function signIn(email: string): Promise<string> {
  await stranger(accountApi.requestCode, { body: { email } });
  const code = /\d{6}/.exec(server.outbox.messages.at(-1)?.body ?? '')?.[0];
  return (await stranger(accountApi.verify, { body: { email, code } })).studio.owner_email;
}

test.each(['jo@example.net', 'sam@example.org', 'kim@hall.example'])(
  '%s opens a studio',
  async (email) => {
    expect(await signIn(email.toUpperCase())).toBe(email);
  },
);

test.each([
  'mojo@example.net',
  'sam@notexample.org',
  'sam@sub.example.org',
  'example.org@example.net',
])('%s is refused, and sent nothing', async (email) => {
  await expect(signIn(email)).rejects.toMatchObject({ status: 403, code: 'signup_closed' });
  expect(server.outbox.messages.map(({ to }) => to)).not.toContain(email);
});

test('an owner who is not listed still signs in', async () => {
  const { owner_email } = (await server.signUp()).studio;
  expect(await signIn(owner_email)).toBe(owner_email);
});

test('a list that holds something else stops the server starting', () => {
  expect(() => readSettings({ SIGNUP_ALLOWLIST: 'jo@' })).toThrow('SIGNUP_ALLOWLIST must list');
});
