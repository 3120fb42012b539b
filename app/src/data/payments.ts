import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  type ClientAccount,
  paymentApi,
  type PaymentMethod,
  type StatementEntry,
} from '@studio/core';
import { useEffect } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { newId } from '../services/ids';
import { type Read, useRead } from './cache/reads';
import { writeHook } from './cache/use-write';

export function useClientAccount(clientId: string): Read<ClientAccount> {
  return useRead(paymentApi.account, { id: clientId });
}

export const useRecordPayment = writeHook(paymentApi.record);
export const useRecordPayments = writeHook(paymentApi.recordMany);
export const useRecordRefund = writeHook(paymentApi.refund);
export const useWaivePayment = writeHook(paymentApi.waive);
export const useUndoPayment = writeHook(paymentApi.undo);

const useMethodMemory = create<{ method: PaymentMethod }>()(
  persist((): { method: PaymentMethod } => ({ method: 'cash' }), {
    name: 'payment-method',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The method that this phone last recorded money with. */
export function useLastMethod(): PaymentMethod {
  return useMethodMemory(({ method }) => method);
}

export function rememberMethod(method: PaymentMethod): void {
  useMethodMemory.setState({ method });
}

/** The id of each client's payment or refund whose reply never came. It outlives its sheet. */
const useUnanswered = create<Partial<Record<string, string>>>(() => ({}));

interface SentOnce {
  /** What the statement shows to have been stored, though no reply said so. */
  landed: StatementEntry | undefined;
  send: <Reply>(write: (id: string) => Promise<Reply | undefined>) => Promise<Reply | undefined>;
}

/**
 * Stores each real payment or refund once. Until an attempt is known to have landed, the next one
 * has the same id. Once she has been shown that it did, the next one is new money.
 */
export function useSentOnce(kind: 'payment' | 'refund', clientId: string): SentOnce {
  const key = `${kind} ${clientId}`;
  const unanswered = useUnanswered((ids) => ids[key]);
  const landed = useClientAccount(clientId).data?.entries.find(({ id }) => id === unanswered);
  const shownId = landed?.id;
  useEffect(
    () => () => {
      if (shownId === undefined || useUnanswered.getState()[key] !== shownId) return;
      useUnanswered.setState({ [key]: undefined });
    },
    [key, shownId],
  );
  return {
    landed,
    async send(write) {
      const id = (landed ? undefined : unanswered) ?? newId();
      useUnanswered.setState({ [key]: id });
      const reply = await write(id);
      if (reply !== undefined) useUnanswered.setState({ [key]: undefined });
      return reply;
    },
  };
}
