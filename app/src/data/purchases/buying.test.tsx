import AsyncStorage from '@react-native-async-storage/async-storage';
import { creditApi } from '@studio/core';
import { focusManager } from '@tanstack/react-query';
import { act, render, waitFor } from '@testing-library/react-native';

import { billingFor, setLocalOutcome } from '../../services/billing';
import { failure, fakeServer, type FakeServer } from '../../testing/fake-server';
import { signIn } from '../../testing/render';
import { keysStartingWith } from '../account-storage';
import { forgetAccount } from '../sign-in';
import { buyerFor } from './account-buyer';
import { usePendingPurchase } from './pending-purchase';
import { ReceiptResender } from './ReceiptResender';
import { receiptsOf, useSavedReceipts } from './saved-receipts';

const CREDITED = { credited: 50, credit_balance: 70 };
const onPhone = (): Promise<string[]> => keysStartingWith('receipts/');

let server: FakeServer;

function timeOut(): { body: unknown }[] {
  return server.on(creditApi.redeem, () => {
    throw failure.timeout();
  });
}

beforeEach(() => {
  server = fakeServer();
  setLocalOutcome('succeed');
  useSavedReceipts.setState({}, true);
});

test('a receipt is on the phone before it is sent, and is finished once credited', async () => {
  const { id } = await signIn();
  let savedFirst: string[] = [];
  server.on(creditApi.redeem, async () => {
    savedFirst = await onPhone();
    return CREDITED;
  });
  expect(await buyerFor(id).buy('credits_50')).toBe('added');
  expect(savedFirst).toHaveLength(1);
  expect(await onPhone()).toEqual([]);
  expect(await billingFor(id).restore()).toEqual([]);
});

test.each([
  ['cancel', 'cancelled'],
  ['fail', 'failed'],
] as const)('a store set to %s sends and saves nothing', async (outcome, result) => {
  const { id } = await signIn();
  const sent = server.on(creditApi.redeem, () => CREDITED);
  setLocalOutcome(outcome);
  expect(await buyerFor(id).buy('credits_50')).toBe(result);
  expect([...sent, ...(await onPhone())]).toEqual([]);
});

test('after a time-out the same receipt is resent until the server answers', async () => {
  const { id } = await signIn();
  const failed = timeOut();
  expect(await buyerFor(id).buy('credits_50')).toBe('waiting');

  jest.useFakeTimers();
  render(<ReceiptResender />);
  await act(() => jest.advanceTimersByTimeAsync(30_000));
  expect(failed.length).toBeGreaterThan(2);
  const sent = server.on(creditApi.redeem, () => CREDITED);
  await act(() => jest.advanceTimersByTimeAsync(300_000));
  jest.useRealTimers();

  expect(sent.map(({ body }) => body)).toEqual([failed[0]?.body]);
  expect(await onPhone()).toEqual([]);
});

test('a receipt outlives signing out and a crash, and goes only to its own studio', async () => {
  const studio = await signIn();
  timeOut();
  await buyerFor(studio.id).buy('credits_50');
  await billingFor(studio.id).finish(String(receiptsOf(studio.id)[0]?.id));
  await forgetAccount();
  useSavedReceipts.setState({}, true);

  const sent = server.on(creditApi.redeem, () => CREDITED);
  expect(await buyerFor((await signIn()).id).restore()).toBe(0);
  await buyerFor(studio.id).sendWaiting();
  expect(sent).toEqual([]);

  await signIn(studio);
  render(<ReceiptResender />);
  await waitFor(async () => expect(await onPhone()).toEqual([]));
  expect(sent).toHaveLength(1);
});

test('a purchase that the app never got to save is restored from the store', async () => {
  const { id } = await signIn();
  await billingFor(id).purchase('credits_200');
  const sent = server.on(creditApi.redeem, () => CREDITED);
  expect(await buyerFor(id).restore()).toBe(1);
  expect(sent).toMatchObject([{ body: { product_id: 'credits_200' } }]);
});

test('a pending purchase arrives on the return to the foreground', async () => {
  const { id } = await signIn();
  const sent = server.on(creditApi.redeem, () => CREDITED);
  render(<ReceiptResender />);
  await act(() => buyerFor(id).restore());
  setLocalOutcome('pending');
  await act(async () => expect(await buyerFor(id).buy('credits_50')).toBe('pending'));
  expect([usePendingPurchase.getState()[id], sent]).toEqual([true, []]);

  act(() => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
  await waitFor(async () => expect(await billingFor(id).restore()).toEqual([]));
  expect([usePendingPurchase.getState()[id], sent.length]).toEqual([false, 1]);
});

test('a refused receipt is kept with its reason until it is restored', async () => {
  const { id } = await signIn();
  server.on(creditApi.redeem, () => {
    throw failure.refusal(422, { code: 'invalid', message: '', fields: { receipt: 'Not ours.' } });
  });
  expect(await buyerFor(id).buy('credits_50')).toBe('refused');
  expect(receiptsOf(id)).toMatchObject([{ refusal: 'Not ours.' }]);

  const sent = server.on(creditApi.redeem, () => CREDITED);
  await buyerFor(id).sendWaiting();
  expect(sent).toEqual([]);
  await buyerFor(id).restore();
  expect(receiptsOf(id)).toEqual([]);
});

test('full storage does not stop a paid receipt from being sent', async () => {
  const { id } = await signIn();
  jest.mocked(AsyncStorage).setItem.mockRejectedValueOnce(new Error('The disk is full.'));
  server.on(creditApi.redeem, () => CREDITED);
  expect(await buyerFor(id).buy('credits_50')).toBe('added');
});
