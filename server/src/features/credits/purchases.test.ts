import { accountApi, creditApi, type Receipt } from '@studio/core';
import { describe, expect, test } from 'vitest';

import { receiptConfigFrom } from '../../gateways/receipts/config';
import { createReceiptVerifier } from '../../gateways/receipts/verifier';
import { readSettings } from '../../settings';
import { apiCaller, balanceOf, localReceipt, type TestAccount, useTestServer } from '../../testing';
import { createTestAppStore, createTestPlayStore } from '../../testing/store-receipts';

const apple = await createTestAppStore();
const play = createTestPlayStore();
const sandboxBuyers: string[] = [];
const receipts = createReceiptVerifier({
  local: true,
  appStore: { ...apple.config, sandboxBuyers },
  play: play.config,
});
const server = await useTestServer({
  adjust: (environment) => ({ ...environment, gateways: { ...environment.gateways, receipts } }),
});
const shut = await useTestServer({ env: { LOCAL_BILLING: 'off' } });
const byDefault = await useTestServer({ env: { LOCAL_BILLING: undefined } });

type Maker = (studioId: string) => Receipt | Promise<Receipt>;
const STRANGER = '00000000-0000-4000-8000-000000000000';

test('the packs are credits_50 and credits_200', async () => {
  const { api } = await server.signUp();
  expect((await api(creditApi.packs, { query: {} })).items).toMatchObject([
    { id: 'credits_50', credits: 50 },
    { id: 'credits_200', credits: 200 },
  ]);
});

test.each<[string, Maker, number]>([
  ['local', () => localReceipt('credits_200'), 200],
  ['App Store', (id) => apple.receipt(id), 50],
  ['Play', (id) => play.receipt(id, { quantity: 3 }), 150],
])('a %s receipt credits once, by the catalogue', async (_, make, credited) => {
  const { api, studio } = await server.signUp();
  const body = { ...(await make(studio.id)), credits: 9999 };
  const credit_balance = 20 + credited;
  expect(await api(creditApi.redeem, { body })).toEqual({ credited, credit_balance });
  expect(await api(creditApi.redeem, { body })).toEqual({ credited: 0, credit_balance });
  expect((await api(creditApi.ledger, { query: {} })).items).toMatchObject([
    { reason: 'purchase', delta: credited, store_txn_id: expect.any(String) as string },
    { reason: 'signup' },
  ]);
});

test('a repeat under the same Idempotency-Key gives the first answer', async () => {
  const { token } = await server.signUp();
  const api = apiCaller(server.url, token, { 'idempotency-key': 'once' });
  const body = localReceipt();
  await api(creditApi.redeem, { body });
  expect(await api(creditApi.redeem, { body })).toEqual({ credited: 50, credit_balance: 70 });
});

test('a transaction stays used for other studios, even after its account is deleted', async () => {
  const [first, second] = [await server.signUp(), await server.signUp()];
  const body = localReceipt();
  await first.api(creditApi.redeem, { body });
  await first.api(accountApi.deleteStudio);
  await expect(second.api(creditApi.redeem, { body })).rejects.toMatchObject({
    status: 409,
    code: 'receipt_used',
  });
  expect(await balanceOf(second.api)).toBe(20);
});

const alteredApple: Maker = async (id) => {
  const [header, , signature] = (await apple.receipt(id)).signed_transaction.split('.');
  const dearer = await apple.receipt(id, { productId: 'credits_200' });
  const payload = dearer.signed_transaction.split('.')[1];
  return { ...dearer, signed_transaction: [header, payload, signature].join('.') };
};

const alteredPlay: Maker = (id) => {
  const paid = play.receipt(id);
  return { ...paid, signed_data: paid.signed_data.replace('credits_50', 'credits_200') };
};

test.each<[string, Maker, string]>([
  ['an altered App Store', alteredApple, 'changed afterwards'],
  ['an altered Play', alteredPlay, 'changed afterwards'],
  ['a wrong-app App Store', (id) => apple.receipt(id, { bundleId: 'other' }), 'another app'],
  ['a wrong-app Play', (id) => play.receipt(id, { packageName: 'other' }), 'another app'],
  ['a wrong-studio App Store', () => apple.receipt(STRANGER), 'not made for this studio'],
  ['a wrong-studio Play', () => play.receipt(STRANGER), 'not made for this studio'],
  ['a pending Play', (id) => play.receipt(id, { purchaseState: 4 }), 'waiting for the payment'],
  ['a revoked App Store', (id) => apple.receipt(id, { revocationDate: 1 }), 'refunded'],
  ['a cancelled Play', (id) => play.receipt(id, { purchaseState: 1 }), 'cancelled'],
  ['an unknown product', (id) => apple.receipt(id, { productId: 'hat' }), 'not one of the packs'],
])('%s receipt credits nothing and says why', async (_, make, reason) => {
  const { api, studio } = await server.signUp();
  await expect(api(creditApi.redeem, { body: await make(studio.id) })).rejects.toMatchObject({
    status: 422,
    code: 'invalid',
    message: expect.stringContaining(reason) as string,
  });
  expect(await balanceOf(api)).toBe(20);
});

test('a Sandbox purchase credits only a listed account', async () => {
  const [tester, reviewer] = [await server.signUp(), await server.signUp()];
  const listed = readSettings({
    SANDBOX_BUYERS: `a@b.co, ${reviewer.studio.owner_email.toUpperCase()}`,
  });
  sandboxBuyers.push(...(listed.SANDBOX_BUYERS ?? []));
  const buy = async ({ api, studio }: TestAccount): Promise<unknown> =>
    api(creditApi.redeem, { body: await apple.receipt(studio.id, { environment: 'Sandbox' }) });
  await expect(buy(tester)).rejects.toMatchObject({ status: 422, reason: 'sandbox' });
  expect(await buy(reviewer)).toEqual({ credited: 50, credit_balance: 70 });
});

test.each<[string, Maker]>([
  ['App Store', (id) => apple.receipt(id, { appAccountToken: undefined })],
  ['Play', (id) => play.receipt(id, { obfuscatedAccountId: undefined })],
])('a %s code, which names no account, credits the first studio to post it', async (_, make) => {
  const [first, second] = [await server.signUp(), await server.signUp()];
  const body = await make(STRANGER);
  expect(await first.api(creditApi.redeem, { body })).toMatchObject({ credited: 50 });
  await expect(second.api(creditApi.redeem, { body })).rejects.toMatchObject({ status: 409 });
});

test('a pending purchase credits once it is paid', async () => {
  const { api, studio } = await server.signUp();
  const purchase = { purchaseToken: `slow ${studio.id}` };
  const pending = play.receipt(studio.id, { ...purchase, purchaseState: 4 });
  await expect(api(creditApi.redeem, { body: pending })).rejects.toMatchObject({ status: 422 });
  await api(creditApi.redeem, { body: play.receipt(studio.id, purchase) });
  expect(await balanceOf(api)).toBe(70);
});

test('a server with no store says so, and refuses every receipt', async () => {
  const { api, studio } = await shut.signUp();
  expect((await api(creditApi.billing)).stores).toEqual([]);
  for (const body of [localReceipt(), await apple.receipt(studio.id), play.receipt(studio.id)]) {
    await expect(api(creditApi.redeem, { body })).rejects.toThrow('does not take purchases');
  }
});

describe('local receipts', () => {
  test.each<[Record<string, string>, boolean | 'direct']>([
    [{}, 'direct'],
    [{ HOST: 'localhost' }, 'direct'],
    [{ HOST: '::1' }, 'direct'],
    [{ HOST: '0.0.0.0' }, false],
    [{ HOST: '127.example.com' }, false],
    [{ PUBLIC_URL: 'https://example.com' }, false],
    [{ TRUST_PROXY: 'loopback' }, false],
    [{ LOCAL_BILLING: 'off' }, false],
    [{ HOST: '0.0.0.0', PUBLIC_URL: 'https://example.com', LOCAL_BILLING: 'on' }, true],
  ])('with %o are taken: %s', (env, taken) => {
    expect(receiptConfigFrom(readSettings(env)).local).toBe(taken);
  });

  test.each<[Record<string, string>, boolean]>([
    [{}, true],
    [{ host: '[::1]:3000', origin: 'http://localhost:8081' }, true],
    [{ host: 'studio.example.com' }, false],
    [{ host: 'localhost.example.com' }, false],
    [{ origin: 'https://studio.example.com' }, false],
    [{ 'x-forwarded-for': '203.0.113.9' }, false],
    [{ 'x-forwarded-proto': 'https' }, false],
    [{ forwarded: 'for=203.0.113.9' }, false],
    [{ 'x-real-ip': '203.0.113.9' }, false],
    [{ via: '1.1 caddy' }, false],
  ])('by default, with the headers %o, are offered and taken: %s', async (given, taken) => {
    const { token } = await byDefault.signUp();
    const headers = { authorization: `Bearer ${token}`, ...given };
    const { app } = byDefault;
    const url = creditApi.redeem.path;
    const bought = await app.inject({ method: 'POST', url, headers, body: localReceipt() });
    expect(bought.statusCode).toBe(taken ? 200 : 422);
    expect((await app.inject({ url: '/billing', headers })).json()).toMatchObject({
      stores: taken ? ['local'] : [],
    });
  });
});
