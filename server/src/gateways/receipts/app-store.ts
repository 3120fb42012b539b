import { z } from 'zod';

import { readSigned } from './apple-signature';
import {
  accepted,
  type Buyer,
  isForStudio,
  type NotificationVerdict,
  type Refused,
  refused,
  type Verdict,
  WHOLE_SHARE,
} from './verdict';

export interface AppStoreConfig {
  bundleId: string;
  /** SHA-256 of the root certificate in hex, with or without colons. Apple's unless given. */
  rootFingerprint?: string | undefined;
  /** Sandbox purchases are free to every TestFlight user, but App Review's must be credited. */
  sandboxBuyers?: readonly string[] | undefined;
}

const ENVIRONMENTS = ['Production', 'Sandbox'];

const transaction = z.object({
  transactionId: z.string().min(1),
  bundleId: z.string(),
  productId: z.string(),
  type: z.string(),
  quantity: z.int().positive().default(1),
  environment: z.string(),
  signedDate: z.number(),
  appAccountToken: z.string().optional(),
  revocationDate: z.number().optional(),
  revocationType: z.string().optional(),
  revocationPercentage: z.int().min(0).max(WHOLE_SHARE).optional(),
});

type Transaction = z.output<typeof transaction>;

const notification = z.object({
  notificationType: z.string(),
  notificationUUID: z.string().min(1),
  signedDate: z.number(),
  data: z.object({ bundleId: z.string(), signedTransactionInfo: z.string().optional() }).optional(),
});

async function readTransaction(
  signed: string,
  { bundleId, rootFingerprint }: AppStoreConfig,
): Promise<{ ok: true; payload: Transaction } | Refused> {
  const read = await readSigned(signed, transaction, rootFingerprint);
  if (!read.ok) return read;
  if (read.payload.bundleId !== bundleId) return refused('wrong_app');
  return ENVIRONMENTS.includes(read.payload.environment) ? read : refused('wrong_environment');
}

export async function verifyAppStore(
  signed: string,
  { studioId, email }: Buyer,
  config: AppStoreConfig,
): Promise<Verdict> {
  const read = await readTransaction(signed, config);
  if (!read.ok) return read;
  const bought = read.payload;
  if (bought.type !== 'Consumable') return refused('wrong_type');
  if (!isForStudio(bought.appAccountToken, studioId)) return refused('wrong_studio');
  if (bought.revocationDate !== undefined) return refused('revoked');
  if (bought.environment === 'Sandbox' && !config.sandboxBuyers?.includes(email)) {
    return refused('sandbox');
  }

  return accepted({
    store: 'app_store',
    transaction_id: bought.transactionId,
    product_id: bought.productId,
    quantity: bought.quantity,
  });
}

function shareRefunded({ revocationType, revocationPercentage }: Transaction): number {
  return revocationType === 'REFUND_PRORATED' ? (revocationPercentage ?? WHOLE_SHARE) : WHOLE_SHARE;
}

export async function readNotification(
  signed: string,
  config: AppStoreConfig,
): Promise<NotificationVerdict> {
  const outer = await readSigned(signed, notification, config.rootFingerprint);
  if (!outer.ok) return outer;
  const { notificationType, notificationUUID, signedDate, data } = outer.payload;
  if (data && data.bundleId !== config.bundleId) return refused('wrong_app');
  const reversed = notificationType === 'REFUND_REVERSED';
  if (notificationType !== 'REFUND' && !reversed) return { ok: true, refund: null };

  const inner = await readTransaction(data?.signedTransactionInfo ?? '', config);
  if (!inner.ok) return inner;
  return {
    ok: true,
    refund: {
      store: 'app_store',
      notice_id: notificationUUID,
      transaction_id: inner.payload.transactionId,
      share: reversed ? 0 : shareRefunded(inner.payload),
      signed_at: new Date(signedDate).toISOString(),
    },
  };
}
