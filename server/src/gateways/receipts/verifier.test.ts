import type { Receipt } from '@studio/core';
import fc from 'fast-check';
import { decodeJwt, decodeProtectedHeader } from 'jose';
import { describe, expect, it } from 'vitest';

import {
  type ChainFlaws,
  createTestAppStore,
  createTestPlayStore,
} from '../../testing/store-receipts';
import { createReceiptVerifier, type ReceiptConfig } from './verifier';

const STUDIO = '5b0c1f0e-8a3d-4c57-9d0b-2f6a7e1c9ab4';
const BUYER = { studioId: STUDIO, email: 'owner@example.com', direct: false };
const OTHER_STUDIO = '00000000-0000-4000-8000-000000000000';

const apple = await createTestAppStore();
const google = createTestPlayStore();
const local: Receipt = { store: 'local', product_id: 'credits_200', transaction_id: 't1' };
const allStores = { local: true, appStore: apple.config, play: google.config };
const verifier = createReceiptVerifier(allStores);

async function outcome(receipt: Receipt, config: Partial<ReceiptConfig> = {}): Promise<string> {
  const verdict = await createReceiptVerifier({ ...allStores, ...config }).verify(receipt, BUYER);
  return verdict.ok ? 'accepted' : verdict.problem;
}

function signedAs(...parts: (string | undefined)[]): Receipt {
  return { store: 'app_store', signed_transaction: parts.join('.') };
}

function encoded(part: unknown): string {
  return Buffer.from(JSON.stringify(part)).toString('base64url');
}

describe('configuration', () => {
  it('takes a local receipt at its word when allowed', async () => {
    expect(verifier.storesFor(BUYER)).toEqual(['local', 'app_store', 'play']);
    expect(await verifier.verify(local, BUYER)).toEqual({
      ok: true,
      purchase: { ...local, quantity: 1 },
    });
  });

  it('refuses every store that is not configured', async () => {
    const closed = createReceiptVerifier({ local: false });
    expect(closed.storesFor(BUYER)).toEqual([]);
    for (const receipt of [local, await apple.receipt(STUDIO), google.receipt(STUDIO)]) {
      expect(await closed.verify(receipt, BUYER)).toEqual({
        ok: false,
        problem: 'store_off',
        message: 'This server does not take purchases from that store.',
      });
    }
  });

  it('stops at once on a licence key that is not one', () => {
    const play = { ...google.config, licenceKey: 'paste key here' };
    expect(() => createReceiptVerifier({ local: false, play })).toThrow(/PLAY_LICENCE_KEY/);
  });
});

describe('App Store', () => {
  it('reads a purchase whose certificates were valid when it was signed', async () => {
    const receipt = await apple.receipt(STUDIO, { transactionId: '2000000123', quantity: 3 });
    expect(await verifier.verify(receipt, BUYER)).toEqual({
      ok: true,
      purchase: {
        store: 'app_store',
        transaction_id: '2000000123',
        product_id: 'credits_50',
        quantity: 3,
      },
    });
  });

  it.each([
    [{ environment: 'Sandbox' }, 'sandbox'],
    [{ appAccountToken: STUDIO.toUpperCase() }, 'accepted'],
    [{ environment: 'Xcode' }, 'wrong_environment'],
    [{ bundleId: 'com.example.other' }, 'wrong_app'],
    [{ type: 'Auto-Renewable Subscription' }, 'wrong_type'],
    [{ appAccountToken: OTHER_STUDIO }, 'wrong_studio'],
    [{ appAccountToken: undefined }, 'accepted'],
    [{ revocationDate: 0 }, 'revoked'],
    [{ signedDate: Date.parse('2019-12-31') }, 'untrusted'],
    [{ signedDate: Date.parse('2025-01-02') }, 'untrusted'],
    [{ signedDate: undefined }, 'malformed'],
    [{ transactionId: '' }, 'malformed'],
    [{ quantity: -1 }, 'malformed'],
  ])('judges %o as %s', async (claims, expected) => {
    expect(await outcome(await apple.receipt(STUDIO, claims))).toBe(expected);
  });

  it.each<ChainFlaws>([
    { leaf: { purpose: null } },
    { leaf: { forged: true } },
    { leaf: { notAfter: new Date('2024-01-01') } },
    { intermediate: { purpose: null } },
    { intermediate: { forged: true } },
    { intermediate: { authority: false } },
    { intermediate: { notBefore: new Date('2024-07-01') } },
    { root: { notAfter: new Date('2024-01-01') } },
  ])('distrusts a chain with %j', async (flaws) => {
    const flawed = await createTestAppStore(flaws);
    expect(await outcome(await flawed.receipt(STUDIO), { appStore: flawed.config })).toBe(
      'untrusted',
    );
  });

  it("trusts only the pinned root, which is Apple's by default", async () => {
    const receipt = await apple.receipt(STUDIO);
    const { bundleId, rootFingerprint } = apple.config;
    const asOpensslPrints = rootFingerprint.toUpperCase().replace(/..(?!$)/g, '$&:');
    expect(await outcome(receipt, { appStore: { bundleId } })).toBe('untrusted');
    expect(
      await outcome(receipt, { appStore: { bundleId, rootFingerprint: asOpensslPrints } }),
    ).toBe('accepted');
  });

  it('refuses an altered, unsigned or re-signed transaction', async () => {
    const signed = (await apple.receipt(STUDIO)).signed_transaction;
    const [header, payload, signature] = signed.split('.');
    const { x5c = [] } = decodeProtectedHeader(signed);
    const raised = encoded({ ...decodeJwt(signed), quantity: 10 });
    const stranger = await createTestAppStore();

    expect(await outcome(signedAs(header, raised, signature))).toBe('untrusted');
    expect(await outcome(signedAs(encoded({ alg: 'none', x5c }), payload, ''))).toBe('untrusted');
    expect(await outcome(await stranger.receipt(STUDIO))).toBe('untrusted');
    expect(await outcome(await stranger.receipt(STUDIO, {}, { x5c }))).toBe('untrusted');
  });

  it.each([[undefined], [[]], [['AAAA', 'AAAA', 'AAAA']], ['text']])(
    'refuses %j as a chain',
    async (x5c) => {
      expect(await outcome(await apple.receipt(STUDIO, {}, { x5c }))).toBe('malformed');
    },
  );
});

describe('Google Play', () => {
  it('reads a purchase', async () => {
    const receipt = google.receipt(STUDIO, { purchaseToken: 'token', orderId: 'GPA.1' });
    expect(await verifier.verify(receipt, BUYER)).toEqual({
      ok: true,
      purchase: {
        store: 'play',
        transaction_id: 'token',
        order_id: 'GPA.1',
        product_id: 'credits_50',
        quantity: 1,
      },
    });
  });

  it.each([
    [{ purchaseState: 4 }, 'pending'],
    [{ purchaseState: 1 }, 'revoked'],
    [{ purchaseState: undefined }, 'malformed'],
    [{ packageName: 'com.example.other' }, 'wrong_app'],
    [{ obfuscatedAccountId: OTHER_STUDIO }, 'wrong_studio'],
    [{ obfuscatedAccountId: undefined }, 'accepted'],
    [{ quantity: 1.5 }, 'malformed'],
  ])('judges %o as %s', async (claims, expected) => {
    expect(await outcome(google.receipt(STUDIO, claims))).toBe(expected);
  });

  it("refuses altered data and another app's key", async () => {
    const receipt = google.receipt(STUDIO);
    const signed_data = receipt.signed_data.replace('credits_50', 'credits_200');
    expect(await outcome({ ...receipt, signed_data })).toBe('untrusted');
    expect(await outcome(createTestPlayStore().receipt(STUDIO))).toBe('untrusted');
  });
});

it('refuses any damaged receipt without throwing', async () => {
  const signed = (await apple.receipt(STUDIO)).signed_transaction;
  const fromPlay = google.receipt(STUDIO);
  const inserted = (text: string, at: number, noise: string): string =>
    text.slice(0, at % text.length) + noise + text.slice(at % text.length);
  const noises = fc.string({ unit: 'binary' }).map((noise) => `A${noise}`);

  await fc.assert(
    fc.asyncProperty(fc.nat(), noises, async (at, noise) => {
      const damaged: Receipt[] = [
        signedAs(noise),
        signedAs(inserted(signed, at, noise)),
        { ...fromPlay, signed_data: inserted(fromPlay.signed_data, at, noise) },
        { ...fromPlay, signature: noise },
      ];
      for (const receipt of damaged) expect(await outcome(receipt)).not.toBe('accepted');
    }),
    { seed: 4, numRuns: 200 },
  );
});
