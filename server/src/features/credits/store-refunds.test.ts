import { randomUUID } from 'node:crypto';

import { accountApi, bookingApi, creditApi, termApi } from '@studio/core';
import { expect, test } from 'vitest';

import { createReceiptVerifier } from '../../gateways/receipts/verifier';
import {
  addDraftWithClients,
  apiCaller,
  balanceOf,
  localReceipt,
  useTestServer,
} from '../../testing';
import { createTestAppStore, createTestPlayStore } from '../../testing/store-receipts';
import { transactionNamed } from './store-refunds';

const [apple, impostor] = [await createTestAppStore(), await createTestAppStore()];
const play = createTestPlayStore();
const receipts = createReceiptVerifier({ local: true, appStore: apple.config, play: play.config });
const server = await useTestServer({
  adjust: (environment) => ({ ...environment, gateways: { ...environment.gateways, receipts } }),
});

const post = (body: { signedPayload: string }): Promise<unknown> =>
  apiCaller(server.url)(creditApi.appStoreNotification, { body });
const onDay = (day: number): { signedDate: number } => ({ signedDate: Date.UTC(2024, 5, day) });

/** A studio, and an App Store purchase of 50 credits that it has not presented yet. */
async function buyer() {
  const account = await server.signUp();
  const transactionId = randomUUID();
  const receipt = await apple.receipt(account.studio.id, { transactionId });
  return {
    ...account,
    transactionId,
    receipt,
    redeem: () => account.api(creditApi.redeem, { body: receipt }),
    refund: await apple.notification('REFUND', receipt, onDay(2)),
    reversal: await apple.notification('REFUND_REVERSED', receipt, onDay(3)),
  };
}

test('a refund takes the credits back once, as a negative purchase', async () => {
  const { api, redeem, refund, transactionId } = await buyer();
  await redeem();
  await Promise.all([post(refund), post(refund)]);
  expect(await redeem()).toEqual({ credited: 0, credit_balance: 20 });
  expect((await api(creditApi.ledger, { query: {} })).items).toMatchObject([
    { reason: 'purchase', delta: -50, store_txn_id: transactionId },
    { reason: 'purchase', delta: 50 },
    { reason: 'signup' },
  ]);
});

test('credits already spent come out of the next purchase, and bookings stay', async () => {
  const { api, redeem, refund, reversal } = await buyer();
  await redeem();
  const { term } = await addDraftWithClients(api, 30);
  await api(termApi.activate, { id: term.id });

  await post(refund);
  expect(await api(creditApi.billing)).toMatchObject({ credit_balance: 0, credits_owed: 10 });
  const { items } = await api(bookingApi.list, { query: {} });
  expect(items.filter(({ status }) => status === 'booked')).toHaveLength(30);

  await api(creditApi.redeem, { body: localReceipt() });
  expect(await api(creditApi.billing)).toMatchObject({ credit_balance: 40, credits_owed: 0 });
  await post(reversal);
  expect(await api(creditApi.billing)).toMatchObject({ credit_balance: 90, credits_owed: 0 });
});

test.each([
  ['refund receipt', 20],
  ['refund receipt reversal', 70],
  ['reversal refund receipt', 70],
  ['receipt reversal refund', 70],
  ['receipt refund reversal refund', 70],
])('%s leaves %i', async (order, balance) => {
  const { api, redeem, refund, reversal } = await buyer();
  for (const step of order.split(' ')) {
    await (step === 'receipt' ? redeem() : post(step === 'refund' ? refund : reversal));
  }
  expect(await api(creditApi.billing)).toMatchObject({ credit_balance: balance, credits_owed: 0 });
});

test('a refund that races its receipt is never lost', async () => {
  for (let round = 0; round < 8; round++) {
    const { api, redeem, refund } = await buyer();
    await Promise.all([redeem(), post(refund)]);
    expect(await balanceOf(api)).toBe(20);
  }
});

test("a partial refund takes its share, rounded in the instructor's favour", async () => {
  const { api, studio, redeem, transactionId } = await buyer();
  await redeem();
  const part = { transactionId, revocationType: 'REFUND_PRORATED', revocationPercentage: 33_333 };
  await post(await apple.notification('REFUND', await apple.receipt(studio.id, part)));
  expect(await balanceOf(api)).toBe(70 - 16);
});

test('a notification that does not verify changes nothing', async () => {
  const { api, studio, redeem, receipt, refund, transactionId } = await buyer();
  await redeem();
  const forged = [
    { signedPayload: 'text' },
    { signedPayload: `${refund.signedPayload.slice(0, -8)}AAAAAAAA` },
    await impostor.notification('REFUND', receipt),
    await apple.notification('REFUND', await impostor.receipt(studio.id, { transactionId })),
    await apple.notification('REFUND', await apple.receipt('', { transactionId, bundleId: 'x' })),
    await apple.notification('REFUND', receipt, { data: undefined }),
  ];
  for (const body of forged) await expect(post(body)).rejects.toMatchObject({ status: 422 });
  expect(await balanceOf(api)).toBe(70);
});

test('other notifications, and refunds for a deleted account, are acknowledged', async () => {
  const { api, redeem, receipt, refund } = await buyer();
  await redeem();
  expect(await post(await apple.notification('CONSUMPTION_REQUEST', receipt))).toEqual({});
  expect(await balanceOf(api)).toBe(70);
  await api(accountApi.deleteStudio);
  expect(await post(refund)).toEqual({});
});

test("a Play purchase is found by its order's id", async () => {
  const { api, studio } = await server.signUp();
  const body = play.receipt(studio.id, { purchaseToken: 'token', orderId: 'GPA.1' });
  await api(creditApi.redeem, { body });
  expect(await transactionNamed(server.services.store.shared, 'play', 'GPA.1')).toBe('token');
});
