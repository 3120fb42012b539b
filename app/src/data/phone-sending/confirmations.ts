import AsyncStorage from '@react-native-async-storage/async-storage';
import { isSameCopy, messageApi, type MessageBatch, type MessageDelivery } from '@studio/core';
import countBy from 'lodash/countBy';
import noop from 'lodash/noop';
import unionBy from 'lodash/unionBy';
import { z } from 'zod';
import { create } from 'zustand';

import { accountKey } from '../account-storage';
import { call } from '../api';
import { refusalIn } from '../queue/requests';
import { currentAccountId, registerUnsentWork, useStudio } from '../sign-in';

/** A text needs no data connection, so "I sent it" and "Skip" are kept here until there is one. */

const saved = z.array(z.object({ id: z.string(), sent: z.boolean() }));

/** One that the server has `heard` stays in memory, so the screen never steps back. */
type Confirmation = z.output<typeof saved>[number] & { heard?: true };

const useByAccount = create<Partial<Record<string, Confirmation[]>>>(() => ({}));
const NONE: Confirmation[] = [];

export function useConfirmations(): Confirmation[] {
  const { id } = useStudio();
  return useByAccount((all) => all[id] ?? NONE);
}

function keyOf(accountId: string): string {
  return accountKey(accountId, 'confirmations');
}

function unheardOf(accountId: string): Confirmation[] {
  return (useByAccount.getState()[accountId] ?? NONE).filter(({ heard }) => !heard);
}

function change(accountId: string, update: (before: Confirmation[]) => Confirmation[]): void {
  if (currentAccountId() !== accountId) return;
  useByAccount.setState((all) => ({ [accountId]: update(all[accountId] ?? NONE) }));
  AsyncStorage.setItem(keyOf(accountId), JSON.stringify(unheardOf(accountId))).catch(noop);
}

export function confirmDelivery(accountId: string, id: string, sent: boolean): void {
  change(accountId, (before) => [...before, { id, sent }]);
}

export async function loadConfirmations(accountId: string): Promise<void> {
  const text = await AsyncStorage.getItem(keyOf(accountId));
  if (text === null) return;
  const loaded = saved.parse(JSON.parse(text));
  change(accountId, (before) => unionBy(before, loaded, 'id'));
}

/** Rejects if it is worth trying again. */
export async function sendConfirmation(
  accountId: string,
  { id, sent }: Confirmation,
): Promise<void> {
  await call(messageApi.confirm, { id, body: { sent } }).catch((error: unknown) => {
    if (!refusalIn(error)) throw error;
  });
  change(accountId, (before) =>
    before.map((each) => (each.id === id ? { ...each, heard: true } : each)),
  );
}

/** The queued deliveries that this one's copy does for, itself included. */
export function sharingCopy(batch: MessageBatch, delivery: MessageDelivery): MessageDelivery[] {
  return batch.deliveries.filter(
    (each) => each.status === 'queued' && (each === delivery || isSameCopy(each, delivery)),
  );
}

export function withConfirmations(
  batch: MessageBatch,
  confirmations: Confirmation[],
): MessageBatch {
  const outcomes = new Map<string, 'sent' | 'failed'>();
  for (const { id, sent } of confirmations) {
    const delivery = batch.deliveries.find((each) => each.id === id && each.status === 'queued');
    if (!delivery || outcomes.has(id)) continue;
    for (const each of sharingCopy(batch, delivery))
      outcomes.set(each.id, sent ? 'sent' : 'failed');
  }
  const deliveries = batch.deliveries.map((each) => ({
    ...each,
    status: outcomes.get(each.id) ?? each.status,
  }));
  return {
    ...batch,
    deliveries,
    counts: { ...batch.counts, queued: 0, ...countBy(deliveries, 'status') },
  };
}

registerUnsentWork({
  count: () => unheardOf(currentAccountId() ?? '').length,
  forget: () => useByAccount.setState({}, true),
});
