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
import { buyerFor } from './account-buyer';
import { usePendingPurchase } from './pending-purchase';
import { receiptsOf, type SavedReceipt, useSavedReceipts } from './saved-receipts';

export interface Shop {
  packs: Read<readonly CreditPack[]>;
  /** Purchases take no money. */
  local: boolean;
  /** Why nothing can be bought now. `waiting`: an earlier purchase is still to be credited. */
  closed: 'offline' | 'off' | 'waiting' | null;
  /** The store is waiting for an approval or a payment. */
  pending: boolean;
  /** Credits that a store refunded after they were spent. */
  owed: number;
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
  const { stores, credits_owed: owed = 0 } = useBilling().data ?? {};
  const pending = usePendingPurchase((all) => all[accountId] ?? false);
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
      const outcome = await buyerFor(accountId).buy(pack.id);
      if (outcome === 'failed') explainFailure('purchase');
      if (outcome !== 'added') return;
    }
  }

  async function restore(): Promise<void> {
    const found = await buyerFor(accountId)
      .restore()
      .catch(() => explainFailure('restore'));
    await refreshReads();
    if (found !== 0) return;
    toast({
      message: t(pending ? 'credits.store.pendingTitle' : 'credits.store.nothingToRestore'),
    });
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
    pending,
    owed,
    refused: receipts.filter(({ refusal }) => refusal !== undefined),
    busy,
    buy: (chosen) => oneAtATime(() => buy(chosen)),
    restore: () => oneAtATime(restore),
  };
}
