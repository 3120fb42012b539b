import { randomUUID } from 'node:crypto';

import { accountApi, addMs, DAY_MS, formApi, MINUTE_MS, type Reply } from '@studio/core';
import { range } from 'lodash-es';
import { describe, expect, it } from 'vitest';

import { apiCaller, START, useTestServer } from '../../testing';

const server = await useTestServer({ adjust: (env) => ({ ...env, rateLimits: true }) });
const stranger = apiCaller(server.url);
const unauthorized = { status: 401, code: 'unauthorized' };

const newEmail = (): string => `${randomUUID()}@example.com`;

async function codeFor(email: string): Promise<string> {
  expect(await stranger(accountApi.requestCode, { body: { email } })).toEqual({});
  return /\d{6}/.exec(server.outbox.messages.at(-1)?.body ?? '')?.[0] ?? '';
}

async function signIn(email: string): Promise<Reply<typeof accountApi.verify>> {
  return stranger(accountApi.verify, { body: { email, code: await codeFor(email) } });
}

describe('by code', () => {
  it('opens a studio with 20 credits and a sign-up form, once per email', async () => {
    const first = await signIn(' Jo.Smith@Example.com ');
    expect(first.studio).toMatchObject({
      credit_balance: 20,
      onboarded: false,
      public_enabled: false,
    });
    expect((await signIn('jo.smith@example.com')).studio).toEqual(first.studio);
    const forms = await apiCaller(server.url, first.token)(formApi.list, { query: {} });
    expect(forms.items).toMatchObject([{ kind: 'signup', fields: [] }]);
  });

  it('takes a code once, however it is spaced', async () => {
    const email = newEmail();
    const code = (await codeFor(email)).replace(/^.../, '$& ');
    const tries = await Promise.allSettled(
      range(4).map(() => stranger(accountApi.verify, { body: { email, code } })),
    );
    expect(tries.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
  });

  it.each([
    [4, 'fulfilled'],
    [5, 'rejected'],
  ])('after %i wrong tries the right code is %s', async (wrongTries, outcome) => {
    const email = newEmail();
    const code = await codeFor(email);
    for (const attempt of range(wrongTries)) {
      await expect(
        stranger(accountApi.verify, { body: { email, code: `x${attempt}` } }),
      ).rejects.toMatchObject(unauthorized);
    }
    const [last] = await Promise.allSettled([
      stranger(accountApi.verify, { body: { email, code } }),
    ]);
    expect(last.status).toBe(outcome);
  });

  it('lets a code expire after 10 minutes', async () => {
    const email = newEmail();
    const code = await codeFor(email);
    await server.travelTo(addMs(START, 11 * MINUTE_MS));
    await expect(stranger(accountApi.verify, { body: { email, code } })).rejects.toMatchObject(
      unauthorized,
    );
  });

  it('sends 8 codes to one address in 15 minutes, and more later', async () => {
    const email = newEmail();
    for (let sent = 0; sent < 8; sent++) await codeFor(email);
    await expect(codeFor(email)).rejects.toMatchObject({
      status: 429,
      code: 'rate_limited',
      limit: 8,
    });
    await server.travelTo(addMs(START, 17 * MINUTE_MS));
    expect((await signIn(email)).studio.owner_email).toBe(email);
  });
});

describe('by password', () => {
  it('works once set, and answers alike for a wrong password and an unknown email', async () => {
    const { api, studio } = await server.signUp();
    await api(accountApi.setPassword, { body: { password: 'caf\u00e9 au lait' } });
    const email = studio.owner_email;
    const signedIn = await stranger(accountApi.verify, {
      body: { email, password: 'cafe\u0301 au lait' },
    });
    expect(signedIn.studio).toMatchObject({ id: studio.id, has_password: true });
    expect(signedIn.studio).not.toHaveProperty('password_hash');

    const refusal = (address: string): Promise<unknown> =>
      stranger(accountApi.verify, { body: { email: address, password: 'wrong' } }).catch(String);
    expect(await refusal(email)).toBe(await refusal(newEmail()));
  });

  it('stops guessing after 10 tries, even in a burst', async () => {
    const body = { email: newEmail(), password: 'a guess' };
    const statuses = await Promise.all(
      range(20).map(() => stranger(accountApi.verify, { body }).catch((error: unknown) => error)),
    );
    const checked = statuses.filter((error) => String(error).includes('gave 401'));
    expect(checked.length).toBeLessThanOrEqual(10);
    expect(statuses.filter((error) => String(error).includes('gave 429'))).toHaveLength(
      20 - checked.length,
    );
  });
});

describe('a token', () => {
  it('ends at sign-out, leaving other phones signed in', async () => {
    const email = newEmail();
    const [one, other] = [await signIn(email), await signIn(email)];
    await apiCaller(server.url, one.token)(accountApi.signOut);
    await expect(apiCaller(server.url, one.token)(accountApi.getStudio)).rejects.toMatchObject(
      unauthorized,
    );
    expect(await apiCaller(server.url, other.token)(accountApi.getStudio)).toEqual(other.studio);
  });

  it('lasts 90 days from its last use', async () => {
    const { api, studio } = await server.signUp();
    for (const days of [89, 178]) {
      await server.setClock(addMs(START, days * DAY_MS));
      expect(await api(accountApi.getStudio)).toEqual(studio);
    }
    await server.setClock(addMs(START, 269 * DAY_MS));
    await expect(api(accountApi.getStudio)).rejects.toMatchObject(unauthorized);
  });

  it('is stored only as a hash, like codes', async () => {
    const email = newEmail();
    const { token } = await signIn(email);
    const code = await codeFor(email);
    const db = server.services.store.shared;
    const stored = JSON.stringify([
      await db.selectFrom('sign_in_tokens').selectAll().execute(),
      await db.selectFrom('sign_in_codes').selectAll().execute(),
    ]);
    expect(stored).not.toContain(token);
    expect(stored).not.toContain(`"${code}"`);
  });
});
