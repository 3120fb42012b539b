import { createHash, generateKeyPairSync, randomUUID, sign } from 'node:crypto';

import {
  BasicConstraintsExtension,
  Extension,
  type X509Certificate,
  X509CertificateGenerator,
} from '@peculiar/x509';
import type { Receipt } from '@studio/core';
import { CompactSign } from 'jose';

import type { AppStoreConfig } from '../gateways/receipts/app-store';
import type { PlayConfig } from '../gateways/receipts/play';

/** Stores with keys of their own, which sign receipts in the real stores' formats. */

type Claims = Record<string, unknown>;
type ReceiptFrom<Store> = Extract<Receipt, { store: Store }>;

const APP_ID = 'com.example.studio';
const P256 = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const ASN1_NULL = new Uint8Array([5, 0]);

interface Link {
  certificate: X509Certificate;
  keys: CryptoKeyPair;
}

interface LinkTraits {
  authority?: boolean;
  /** The OID of the extension that says what the certificate is for. */
  purpose?: string | null;
  notBefore?: Date;
  notAfter?: Date;
  /** Names its issuer, but is signed with its own key. */
  forged?: boolean;
}

export type ChainFlaws = Partial<Record<'leaf' | 'intermediate' | 'root', LinkTraits>>;

async function issue(name: string, issuer: Link | null, traits: LinkTraits): Promise<Link> {
  const keys = await crypto.subtle.generateKey(P256, false, ['sign', 'verify']);
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: traits.notBefore ?? new Date('2020-01-01'),
    notAfter: traits.notAfter ?? new Date('2025-01-01'),
    publicKey: keys.publicKey,
    signingKey: (issuer && !traits.forged ? issuer.keys : keys).privateKey,
    signingAlgorithm: P256,
    extensions: [
      new BasicConstraintsExtension(traits.authority ?? false, undefined, true),
      ...(traits.purpose ? [new Extension(traits.purpose, false, ASN1_NULL)] : []),
    ],
  });
  return { certificate, keys };
}

interface TestAppStore {
  config: AppStoreConfig & { rootFingerprint: string };
  /** A new purchase of `credits_50`. `claims` and `header` replace parts of what is signed. */
  receipt(studioId: string, claims?: Claims, header?: Claims): Promise<ReceiptFrom<'app_store'>>;
  /** A server notification about a transaction. `claims` replace parts of what is signed. */
  notification(
    type: string,
    about: ReceiptFrom<'app_store'>,
    claims?: Claims,
  ): Promise<{ signedPayload: string }>;
}

/** Its certificates ran from 2020 to 2025, and it signs as of June 2024. */
export async function createTestAppStore(flaws: ChainFlaws = {}): Promise<TestAppStore> {
  const root = await issue('Test root', null, { authority: true, ...flaws.root });
  const intermediate = await issue('Test intermediate', root, {
    authority: true,
    purpose: '1.2.840.113635.100.6.2.1',
    ...flaws.intermediate,
  });
  const leaf = await issue('Test signer', intermediate, {
    purpose: '1.2.840.113635.100.6.11.1',
    ...flaws.leaf,
  });
  const x5c = [leaf, intermediate, root].map((link) => link.certificate.toString('base64'));

  function signAsStore(claims: Claims, header?: Claims): Promise<string> {
    const payload = JSON.stringify({ signedDate: Date.parse('2024-06-01'), ...claims });
    return new CompactSign(Buffer.from(payload))
      .setProtectedHeader({ alg: 'ES256', x5c, ...header })
      .sign(leaf.keys.privateKey);
  }

  return {
    config: {
      bundleId: APP_ID,
      rootFingerprint: createHash('sha256')
        .update(Buffer.from(root.certificate.rawData))
        .digest('hex'),
    },
    async receipt(studioId, claims, header) {
      const bought = {
        transactionId: randomUUID(),
        bundleId: APP_ID,
        productId: 'credits_50',
        type: 'Consumable',
        quantity: 1,
        environment: 'Production',
        appAccountToken: studioId,
        ...claims,
      };
      return { store: 'app_store', signed_transaction: await signAsStore(bought, header) };
    },
    async notification(notificationType, { signed_transaction }, claims) {
      const data = { bundleId: APP_ID, signedTransactionInfo: signed_transaction };
      const notice = { notificationType, notificationUUID: randomUUID(), data, ...claims };
      return { signedPayload: await signAsStore(notice) };
    },
  };
}

interface TestPlayStore {
  config: PlayConfig;
  /** A new purchase of `credits_50`. `claims` replace parts of what is signed. */
  receipt(studioId: string, claims?: Claims): ReceiptFrom<'play'>;
}

export function createTestPlayStore(): TestPlayStore {
  const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return {
    config: {
      packageName: APP_ID,
      licenceKey: publicKey.export({ type: 'spki', format: 'der' }).toString('base64'),
    },
    receipt(studioId, claims) {
      const data = JSON.stringify({
        purchaseToken: randomUUID(),
        packageName: APP_ID,
        productId: 'credits_50',
        purchaseState: 0,
        obfuscatedAccountId: studioId,
        ...claims,
      });
      const signature = sign('sha1', Buffer.from(data), privateKey).toString('base64');
      return { store: 'play', signed_data: data, signature };
    },
  };
}
