import type { Scope, Store } from '../db/store';
import { insufficientCredits } from '../features/credits/charging';
import { Refusal } from '../refusal';
import { quoteWork } from './credit-quotes';

/**
 * A write that charges in steps, as a restore does, runs out part-way and knows only that step's
 * cost. Its 402 must give the whole cost and the real balance, or one purchase would not finish it.
 */
export async function writeOrStateShortfall<Result>(
  store: Store,
  studioId: string,
  work: (scope: Scope) => Promise<Result>,
): Promise<Result> {
  try {
    return await store.write(studioId, work);
  } catch (error) {
    if (!(error instanceof Refusal) || error.status !== 402) throw error;
    const { charged, refunded, balance, balance_after } = await quoteWork(store, studioId, work);
    throw balance_after < 0 ? insufficientCredits(charged - refunded, balance) : error;
  }
}
