import type { Receipt, ReceiptStore } from '@studio/core';

import type { AppStoreConfig } from './app-store';
import { createPlayCheck, type PlayConfig } from './play';
import { accepted, refused, type Verdict } from './verdict';

export interface ReceiptConfig {
  /** Local receipts prove nothing, so taking them gives credits away. */
  local: boolean;
  appStore?: AppStoreConfig | undefined;
  play?: PlayConfig | undefined;
}

export interface ReceiptVerifier {
  /** The stores whose receipts are taken. */
  stores: readonly ReceiptStore[];
  /** Never throws. The caller still checks the product, and that it is credited only once. */
  verify(receipt: Receipt, studioId: string): Promise<Verdict>;
}

export function createReceiptVerifier({ local, appStore, play }: ReceiptConfig): ReceiptVerifier {
  const checkPlay = play && createPlayCheck(play);
  const configured = { local, app_store: appStore, play };

  return {
    stores: (['local', 'app_store', 'play'] as const).filter((store) => configured[store]),

    async verify(receipt, studioId) {
      if (receipt.store === 'local' && local) return accepted({ ...receipt, quantity: 1 });
      if (receipt.store === 'play' && checkPlay) {
        return checkPlay(receipt.signed_data, receipt.signature, studioId);
      }
      if (receipt.store === 'app_store' && appStore) {
        // Loaded on first use: the X.509 library would slow every start.
        const { verifyAppStore } = await import('./app-store');
        return verifyAppStore(receipt.signed_transaction, studioId, appStore);
      }
      return refused('store_off');
    },
  };
}
