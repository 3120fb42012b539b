import type { Receipt, Redemption } from '@studio/core';
import noop from 'lodash/noop';
import { z } from 'zod';

import type { BillingService } from '../../services/billing/billing-service';
import { loadPending, setPending } from './pending-purchase';
import {
  dropReceipt,
  loadReceipts,
  receiptsOf,
  type SavedReceipt,
  saveReceipt,
} from './saved-receipts';

/** `waiting` is saved on the phone and will be sent again. `pending` waits for the store. */
type Delivery = 'added' | 'waiting' | 'pending' | 'refused';

/** Any other failure says nothing about the receipt itself. */
const verdict = z.object({
  status: z.literal([409, 422]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).default({}),
  reason: z.string().optional(),
});

/** No money stands behind these, and left unfinished they would block the next purchase. */
const UNPAID_REASONS: unknown[] = ['revoked', 'sandbox'];

interface BuyerParts {
  accountId: string;
  billing: BillingService;
  redeem: (receipt: Receipt) => Promise<Redemption>;
  onAdded: (redemption: Redemption) => Promise<void>;
}

/** Carries one account's purchases from the store to the server, losing none on the way. */
export class Buyer {
  private readonly sending = new Map<string, Promise<Delivery>>();

  constructor(private readonly parts: BuyerParts) {}

  /** Takes the payment, saves the receipt, and only then sends it. */
  async buy(packId: string): Promise<Delivery | 'cancelled' | 'failed'> {
    const { accountId, billing } = this.parts;
    const purchase = await billing.purchase(packId).catch(() => 'failed' as const);
    if (purchase === null) return 'cancelled';
    if (purchase === 'pending') await setPending(accountId, true);
    if (typeof purchase === 'string') return purchase;
    const saved = { ...purchase, accountId };
    await saveReceipt(saved);
    return this.deliver(saved);
  }

  async sendWaiting(): Promise<void> {
    const waiting = receiptsOf(this.parts.accountId).filter(({ refusal }) => refusal === undefined);
    await Promise.all(waiting.map((saved) => this.deliver(saved)));
  }

  /** Sends every receipt that the phone or the store still holds, and says how many there were. */
  async restore(): Promise<number> {
    const { accountId, billing } = this.parts;
    await Promise.all([loadReceipts(), loadPending(accountId)]);
    for (const purchase of await billing.restore()) {
      const known = receiptsOf(accountId).find(({ id }) => id === purchase.id);
      await saveReceipt({ ...known, ...purchase, accountId });
      // A purchase that the phone has not seen is the one that it was waiting for.
      if (!known) await setPending(accountId, false);
    }
    return (await Promise.all(receiptsOf(accountId).map((saved) => this.deliver(saved)))).length;
  }

  /** Asking again for a receipt that is on its way shares that attempt. */
  private deliver(saved: SavedReceipt): Promise<Delivery> {
    const { id } = saved;
    const attempt = this.sending.get(id) ?? this.send(saved).finally(() => this.sending.delete(id));
    this.sending.set(id, attempt);
    return attempt;
  }

  private async send(saved: SavedReceipt): Promise<Delivery> {
    const { billing, redeem, onAdded } = this.parts;
    let redemption: Redemption;
    try {
      redemption = await redeem(saved.receipt);
    } catch (error) {
      return this.afterFailure(saved, error);
    }
    // If the store misses this it offers the purchase again, which credits nothing more.
    await billing.finish(saved.id).catch(noop);
    await dropReceipt(saved);
    await onAdded(redemption);
    return 'added';
  }

  private async afterFailure(saved: SavedReceipt, error: unknown): Promise<Delivery> {
    const refused = verdict.safeParse(error).data;
    if (refused === undefined) return 'waiting';
    if (refused.reason === 'pending') {
      // Play signs the purchase again once it is paid.
      await dropReceipt(saved);
      await setPending(saved.accountId, true);
      return 'pending';
    }
    await saveReceipt({ ...saved, refusal: Object.values(refused.fields)[0] ?? refused.message });
    if (UNPAID_REASONS.includes(refused.reason)) {
      await this.parts.billing.finish(saved.id).catch(noop);
    }
    return 'refused';
  }
}
