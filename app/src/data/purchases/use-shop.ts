import type { CreditPack } from '@studio/core';
import { useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ask, toast } from '../../components/common';
import { billingFor } from '../../services/billing';
import { type Read, refreshReads } from '../cache';
import { useOnline } from '../connection';
import { useBilling } from '../credits';
import { useStudio } from '../sign-in';
import { buyPack, restorePurchases } from './buying';
import { receiptsOf, type SavedReceipt, useSavedReceipts } from './saved-receipts';

export interface Shop {
  packs: Read<readonly CreditPack[]>;
  /** Purchases take no money. */
  local: boolean;
  /** Why nothing can be bought now. `waiting`: an earlier purchase is still to be credited. */
  closed: 'offline' | 'off' | 'waiting' | null;
  refused: SavedReceipt[];
  busy: boolean;
  /** Buys each in turn, and stops at the first that is not added. */
  buy: (packs: readonly CreditPack[]) => void;
  restore: () => void;
}

export function useShop(): Shop {
  const { t } = useTranslation();
  const { id: accountId } = useStudio();
  const service = billingFor(accountId);
  // The store lists its packs without our server, so they still show, switched off, when it is away.
  const packs = useQuery({
    queryKey: ['store packs'],
    queryFn: service.listPacks,
    networkMode: 'always',
  });
  const stores = useBilling().data?.stores;
  const receipts = receiptsOf(accountId, useSavedReceipts());
  const online = useOnline();
  const [busy, setBusy] = useState(false);
  // State alone would let a double tap buy twice before the next render.
  const running = useRef(false);

  function oneAtATime(work: () => Promise<void>): void {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    void work().finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  function explainFailure(of: 'purchase' | 'restore'): void {
    void ask({
      title: t(`credits.store.failed.${of}Title`),
      message: t(`credits.store.failed.${of}`),
      confirmLabel: t('common.ok'),
      cancelLabel: null,
    });
  }

  async function buy(chosen: readonly CreditPack[]): Promise<void> {
    for (const pack of chosen) {
      const outcome = await buyPack(accountId, pack.id);
      if (outcome === 'failed') explainFailure('purchase');
      if (outcome !== 'added') return;
    }
  }

  async function restore(): Promise<void> {
    const found = await restorePurchases(accountId).catch(() => explainFailure('restore'));
    await refreshReads();
    if (found === 0) toast({ message: t('credits.store.nothingToRestore') });
  }

  function whyClosed(): Shop['closed'] {
    if (receipts.some(({ refusal }) => refusal === undefined) && !busy) return 'waiting';
    if (!online) return 'offline';
    return stores?.includes(service.store) === false ? 'off' : null;
  }

  return {
    packs,
    local: service.store === 'local',
    closed: whyClosed(),
    refused: receipts.filter(({ refusal }) => refusal !== undefined),
    busy,
    buy: (chosen) => oneAtATime(() => buy(chosen)),
    restore: () => oneAtATime(restore),
  };
}
