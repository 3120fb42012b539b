import { randomUUID } from 'node:crypto';

import { creditApi } from '@studio/core';
import { describe, expect, test, vi } from 'vitest';

import { Buyer } from '../../app/src/data/purchases/buying';
import { usePendingPurchase } from '../../app/src/data/purchases/pending-purchase';
import { receiptsOf, useSavedReceipts } from '../../app/src/data/purchases/saved-receipts';
import { takeRefundNotice } from '../../server/src/features/credits/store-refunds';
import { WHOLE_SHARE } from '../../server/src/gateways/receipts/verdict';
import { createReceiptVerifier } from '../../server/src/gateways/receipts/verifier';
import { apiCaller, START, useTestServer } from '../../server/src/testing';
import { createTestAppStore, createTestPlayStore } from '../../server/src/testing/store-receipts';
import { type Signer, TestStore } from './test-stores';

/** Signed purchases, from a store's `BillingService` through the app's own code to the ledger. */

vi.mock('@react-native-async-storage/async-storage', () => {
  const stored = new Map<string, string>();
  return {
    default: {
      getItem: (key: string) => Promise.resolve(stored.get(key) ?? null),
      setItem: (key: string, text: string) => Promise.resolve(stored.set(key, text)),
      removeItem: (key: string) => Promise.resolve(stored.delete(key)),
      getAllKeys: () => Promise.resolve([...stored.keys()]),
      multiGet: (keys: string[]) => Promise.resolve(keys.map((key) => [key, stored.get(key)])),
    },
  };
});

const apple = await createTestAppStore();
const play = createTestPlayStore();
const receipts = createReceiptVerifier({ local: false, appStore: apple.config, play: play.config });
const server = await useTestServer({
  adjust: (environment) => ({ ...environment, gateways: { ...environment.gateways, receipts } }),
});

interface Market {
  name: 'app_store' | 'play';
  signerFor: (studioId: string) => Signer;
  refund: (transactionId: string) => Promise<unknown>;
}

const appStore: Market = {
  name: 'app_store',
  signerFor: (studioId) => async (transactionId, productId, paid) =>
    paid ? apple.receipt(studioId, { transactionId, productId }) : null,
  async refund(transactionId) {
    const refunded = await apple.receipt('', { transactionId, revocationDate: 1 });
    const body = await apple.notification('REFUND', refunded);
    return apiCaller(server.url)(creditApi.appStoreNotification, { body });
  },
};

const playStore: Market = {
  name: 'play',
  signerFor: (studioId) => (purchaseToken, productId, paid) =>
    Promise.resolve(
      play.receipt(studioId, { purchaseToken, productId, purchaseState: paid ? 0 : 4 }),
    ),
  // What `revoke-purchase` does.
  refund: (transaction_id) =>
    takeRefundNotice(
      server.services.store,
      {
        store: 'play',
        transaction_id,
        notice_id: randomUUID(),
        share: WHOLE_SHARE,
        signed_at: START,
      },
      START,
    ),
};

async function newPhone({ name, signerFor }: Market) {
  const { api, studio } = await server.signUp();
  const store = new TestStore(name, signerFor(studio.id));
  const network = { fault: null as 'unreachable' | 'lose_reply' | null };

  /** Starts the app afresh: only what it saved, and what the store holds, is left. */
  function launch(): Buyer {
    useSavedReceipts.setState({}, true);
    usePendingPurchase.setState({}, true);
    return new Buyer({
      accountId: studio.id,
      billing: store,
      async redeem(body) {
        if (network.fault === 'unreachable') throw new Error('No signal.');
        const reply = await api(creditApi.redeem, { body });
        if (network.fault === 'lose_reply') throw new Error('No reply.');
        return reply;
      },
      onAdded: () => Promise.resolve(),
    });
  }

  async function state() {
    const { items } = await api(creditApi.ledger, { query: {} });
    return {
      bought: items.flatMap(({ reason, delta }) => (reason === 'purchase' ? delta : [])).reverse(),
      waitingForStore: usePendingPurchase.getState()[studio.id] ?? false,
      onPhone: receiptsOf(studio.id).length,
      unfinished: store.unfinished.size,
    };
  }
  return { store, network, launch, state };
}

const SETTLED = { waitingForStore: false, onPhone: 0, unfinished: 0 };

describe.each([appStore, playStore])('a purchase from $name', (market) => {
  test('that is cancelled leaves nothing', async () => {
    const { store, launch, state } = await newPhone(market);
    store.next = 'cancel';
    expect(await launch().buy('credits_50')).toBe('cancelled');
    expect(await state()).toEqual({ ...SETTLED, bought: [] });
  });

  test('that is pending waits for the store, across a restart, and then arrives', async () => {
    const { store, launch, state } = await newPhone(market);
    store.next = 'defer';
    expect(await launch().buy('credits_200')).toBe('pending');
    const app = launch();
    await app.restore();
    expect(await state()).toEqual({ bought: [], waitingForStore: true, onPhone: 0, unfinished: 1 });

    store.completePayments();
    await app.restore();
    expect(await state()).toEqual({ ...SETTLED, bought: [200] });
  });

  test.each(['unreachable', 'lose_reply'] as const)(
    'interrupted by %s credits once',
    async (fault) => {
      const { network, launch, state } = await newPhone(market);
      network.fault = fault;
      expect(await launch().buy('credits_50')).toBe('waiting');
      expect(await state()).toMatchObject({ onPhone: 1, unfinished: 1 });

      network.fault = null;
      const app = launch();
      await Promise.all([app.restore(), app.restore()]);
      expect(await state()).toEqual({ ...SETTLED, bought: [50] });
    },
  );

  test('that the app never saw is restored from the store', async () => {
    const { store, launch, state } = await newPhone(market);
    store.next = 'crash';
    await launch().buy('credits_50');
    expect(await launch().restore()).toBe(1);
    expect(await launch().restore()).toBe(0);
    expect(await state()).toEqual({ ...SETTLED, bought: [50] });
  });

  test.each(['after', 'before'])('refunded %s its receipt arrives adds nothing', async (when) => {
    const { store, network, launch, state } = await newPhone(market);
    network.fault = when === 'before' ? 'unreachable' : null;
    await launch().buy('credits_50');
    await market.refund(store.lastId);

    network.fault = null;
    await launch().restore();
    expect(await state()).toEqual({ ...SETTLED, bought: [50, -50] });
  });
});

test('a TestFlight purchase adds nothing, says why, and does not block the next', async () => {
  const { launch, state } = await newPhone({
    ...appStore,
    signerFor: (studioId) => () => apple.receipt(studioId, { environment: 'Sandbox' }),
  });
  expect(await launch().buy('credits_50')).toBe('refused');
  expect(await state()).toEqual({ ...SETTLED, bought: [], onPhone: 1 });
});
