import type { Receipt, ReceiptStore } from '@studio/core';

import type { AppStoreConfig } from './app-store';
import { createPlayCheck, type PlayConfig } from './play';
import { accepted, type Buyer, type NotificationVerdict, refused, type Verdict } from './verdict';

export interface ReceiptConfig {
  /** Local receipts prove nothing, so taking them gives credits away. `direct`: not via a proxy. */
  local: boolean | 'direct';
  appStore?: AppStoreConfig | undefined;
  play?: PlayConfig | undefined;
}

export interface ReceiptVerifier {
  /** The stores whose receipts are taken from this buyer. */
  storesFor(buyer: Buyer): ReceiptStore[];
  /** Never throws. The caller still checks the product, and that it is credited only once. */
  verify(receipt: Receipt, buyer: Buyer): Promise<Verdict>;
  /** Never throws. */
  readAppStoreNotification(signedPayload: string): Promise<NotificationVerdict>;
}

export function createReceiptVerifier({ local, appStore, play }: ReceiptConfig): ReceiptVerifier {
  const checkPlay = play && createPlayCheck(play);
  const takesLocal = ({ direct }: Buyer): boolean => (local === 'direct' ? direct : local);

  return {
    storesFor(buyer) {
      const taken = { local: takesLocal(buyer), app_store: appStore, play };
      return (['local', 'app_store', 'play'] as const).filter((store) => taken[store]);
    },

    async verify(receipt, buyer) {
      if (receipt.store === 'local' && takesLocal(buyer)) {
        return accepted({ ...receipt, quantity: 1 });
      }
      if (receipt.store === 'play' && checkPlay) {
        return checkPlay(receipt.signed_data, receipt.signature, buyer.studioId);
      }
      if (receipt.store === 'app_store' && appStore) {
        // Loaded on first use: the X.509 library would slow every start.
        const { verifyAppStore } = await import('./app-store');
        return verifyAppStore(receipt.signed_transaction, buyer, appStore);
      }
      return refused('store_off');
    },

    async readAppStoreNotification(signedPayload) {
      if (!appStore) return refused('store_off');
      const { readNotification } = await import('./app-store');
      return readNotification(signedPayload, appStore);
    },
  };
}
