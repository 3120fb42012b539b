import { z } from 'zod';

import * as field from './fields';

const SIGNED_PROBLEM = 'Give the text that the store signed, unchanged.';

/** Never trimmed or tidied: a signature covers these exact characters. */
const signedText = z
  .string({ error: SIGNED_PROBLEM })
  .min(1, SIGNED_PROBLEM)
  .max(20_000, 'This is too long to be a store receipt.');

export const receiptStores = ['local', 'app_store', 'play'] as const;

/** Proof of a purchase of credits, as each store hands it to the app. */
export const receipt = z.discriminatedUnion(
  'store',
  [
    z.object({
      store: z.literal('local'),
      product_id: field.requiredLine(100),
      transaction_id: field.requiredLine(200),
    }),
    z.object({ store: z.literal('app_store'), signed_transaction: signedText }),
    z.object({ store: z.literal('play'), signed_data: signedText, signature: signedText }),
  ],
  { error: 'Choose one of: local, app_store, play.' },
);
export type Receipt = z.output<typeof receipt>;
export type ReceiptStore = Receipt['store'];

/** As Apple sends it. It holds a signed transaction, and each has its chain of certificates. */
export const appStoreNotification = z.object({
  signedPayload: z
    .string({ error: SIGNED_PROBLEM })
    .min(1, SIGNED_PROBLEM)
    .max(60_000, 'This is too long to be a notification.'),
});
