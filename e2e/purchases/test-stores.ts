import { randomUUID } from 'node:crypto';

import { creditPacks, type Receipt } from '@studio/core';

import type { BillingService, StorePurchase } from '../../app/src/services/billing/billing-service';

/** What the instructor does on the store's own sheet. `crash`: she pays, and the app dies. */
type Payment = 'pay' | 'cancel' | 'defer' | 'crash';

/** Signs one purchase as it stands, or gives null where the store shows nothing until it is paid. */
export type Signer = (id: string, packId: string, paid: boolean) => Promise<Receipt | null>;

/** A store as the app meets it. Like a real one, it outlives the app. */
export class TestStore implements BillingService {
  next: Payment = 'pay';
  readonly unfinished = new Map<string, { packId: string; paid: boolean }>();
  lastId = '';

  constructor(
    readonly store: BillingService['store'],
    private readonly sign: Signer,
  ) {}

  listPacks: BillingService['listPacks'] = () => Promise.resolve(creditPacks);

  purchase: BillingService['purchase'] = async (packId) => {
    if (this.next === 'cancel') return null;
    const id = (this.lastId = randomUUID());
    this.unfinished.set(id, { packId, paid: this.next !== 'defer' });
    if (this.next === 'crash') throw new Error('The app was closed.');
    const receipt = await this.sign(id, packId, this.next === 'pay');
    return receipt ? { id, receipt } : 'pending';
  };

  restore: BillingService['restore'] = async () => {
    const purchases: StorePurchase[] = [];
    for (const [id, { packId, paid }] of this.unfinished) {
      const receipt = await this.sign(id, packId, paid);
      if (receipt) purchases.push({ id, receipt });
    }
    return purchases;
  };

  finish: BillingService['finish'] = (id) => {
    this.unfinished.delete(id);
    return Promise.resolve();
  };

  /** A parent approves, or the cash is handed over at the shop. */
  completePayments(): void {
    for (const purchase of this.unfinished.values()) purchase.paid = true;
  }
}
