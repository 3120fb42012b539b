import { randomUUID } from 'node:crypto';

import { addMs, DAY_MS } from '@studio/core';
import { range } from 'lodash-es';

import { redeem } from '../../features/credits/purchases';
import { takeRefundNotice } from '../../features/credits/store-refunds';
import type { RefundNotice } from '../../gateways/receipts/verdict';
import type { Plan, World } from './world';

const PACK = { store: 'local', product_id: 'credits_50', quantity: 1 } as const;

function pay({ purchases }: World): string {
  const id = randomUUID();
  purchases.push(id);
  return id;
}

/** Buys when she has run out, as an instructor would. Otherwise a receipt comes late, or again. */
const buy: Plan = (world) => {
  const isNew = world.model.balance === 0 && world.pick([true, false]);
  const transaction_id = isNew ? pay(world) : world.pick(world.purchases, 2);
  if (!transaction_id) return undefined;
  return {
    run: (scope) => redeem(scope, { ...PACK, transaction_id }),
    expect(model) {
      if (model.owed > 0) world.saw('purchase while owing');
      model.credit(transaction_id);
    },
  };
};

/** Signed some days ago, so notices come out of order. It may be for a receipt not yet sent. */
function newNotice(world: World): RefundNotice {
  const { pick, purchases, now } = world;
  const notice: RefundNotice = {
    store: 'local',
    notice_id: randomUUID(),
    transaction_id: (pick(range(12)) === 0 ? null : pick(purchases, 2)) ?? pay(world),
    share: pick([100_000, 100_000, 100_000, 93_333, 0]) ?? 0,
    signed_at: addMs(now, -DAY_MS * (pick([0, 1, 5]) ?? 0)),
  };
  world.notices.push(notice);
  return notice;
}

const notify: Plan = (world) => {
  // Until she has spent her free credits, a refund would have little to meet.
  if (world.model.balance > 8 && world.purchases.length === 0) return undefined;
  const repeated = world.pick([true, false, false]) ? world.pick(world.notices, 4) : undefined;
  const notice = repeated ?? newNotice(world);
  return {
    first: (store) => takeRefundNotice(store, notice, world.now),
    run: () => Promise.resolve(),
    expect(model) {
      const before = model.balance - model.owed;
      model.hear(notice);
      if (!model.credited.has(notice.transaction_id)) world.saw('notice before its receipt');
      const change = model.balance - model.owed - before;
      if (change !== 0) world.saw(change < 0 ? 'store refund' : 'reversal');
    },
  };
};

export const storePlans: [Plan, number][] = [
  [buy, 4],
  [notify, 10],
];
