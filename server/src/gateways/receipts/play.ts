import { createPublicKey, type KeyObject, verify } from 'node:crypto';

import { attempt, isError } from 'lodash-es';
import { z } from 'zod';

import { accepted, isForStudio, refused, type Verdict } from './verdict';

export interface PlayConfig {
  packageName: string;
  /** The app's licence key as Play Console shows it: an RSA public key in base64. */
  licenceKey: string;
}

type PlayCheck = (signedData: string, signature: string, studioId: string) => Verdict;

// As in the signed data. The Billing Library reports the same two states as 1 and 2.
const PURCHASED = 0;
const PENDING = 4;

const purchase = z.object({
  purchaseToken: z.string().min(1),
  orderId: z.string().optional(),
  packageName: z.string(),
  productId: z.string(),
  purchaseState: z.number(),
  quantity: z.int().positive().default(1),
  obfuscatedAccountId: z.string().optional(),
});

function readLicenceKey(licenceKey: string): KeyObject {
  const key = attempt(() =>
    createPublicKey({ key: Buffer.from(licenceKey, 'base64'), format: 'der', type: 'spki' }),
  );
  if (isError(key) || key.asymmetricKeyType !== 'rsa') {
    throw new Error('PLAY_LICENCE_KEY must be the base64 RSA public key from Play Console.');
  }
  return key;
}

/** Throws on an unusable key, so a wrong setting stops the server and not a paid purchase. */
export function createPlayCheck({ packageName, licenceKey }: PlayConfig): PlayCheck {
  const key = readLicenceKey(licenceKey);

  return (signedData, signature, studioId) => {
    if (!verify('sha1', Buffer.from(signedData), key, Buffer.from(signature, 'base64'))) {
      return refused('untrusted');
    }
    const bought = attempt(() => purchase.parse(JSON.parse(signedData)));
    if (isError(bought)) return refused('malformed');
    if (bought.packageName !== packageName) return refused('wrong_app');
    if (!isForStudio(bought.obfuscatedAccountId, studioId)) return refused('wrong_studio');
    if (bought.purchaseState === PENDING) return refused('pending');
    if (bought.purchaseState !== PURCHASED) return refused('revoked');

    return accepted({
      store: 'play',
      // Unlike the order id, every purchase has one.
      transaction_id: bought.purchaseToken,
      order_id: bought.orderId,
      product_id: bought.productId,
      quantity: bought.quantity,
    });
  };
}
