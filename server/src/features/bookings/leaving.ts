import type { Leaving, LeavingOutcome } from '@studio/core';

import { decimal } from '../../amounts';
import type { Scope } from '../../db/store';
import { itemOf } from '../money/account';
import { owedOn, paidOn, sharesOf, surplusOn } from '../money/work-out';
import { findBooking } from './bookings';
import { countSoFar, defaultKeep, priceSoFar, useOf } from './standing';

/** The figures for cancelling or moving a booking now. It changes nothing. */
export async function quoteLeaving(scope: Scope, id: string): Promise<Leaving> {
  const use = await useOf(scope, [await findBooking(scope, id)]);
  const item = await itemOf(scope, id);
  const keeping = (price: number): LeavingOutcome => ({
    keep: decimal(scope, price),
    owed: decimal(scope, owedOn({ ...item, price })),
    released: decimal(scope, surplusOn({ ...item, price })),
  });
  const soFar = priceSoFar(item, use);
  return {
    paid: decimal(scope, paidOn(item)),
    sessions: sharesOf(item),
    sessions_so_far: Math.min(sharesOf(item), countSoFar(item, use)),
    by_default: keeping(defaultKeep(item, use)),
    so_far: keeping(soFar),
    whole: keeping(item.price),
    rest: decimal(scope, item.price - soFar),
  };
}
