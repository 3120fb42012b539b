import { readMoney, toDecimal, type TypedMoney } from '@studio/core';

import type { Scope } from './db/store';
import { invalid } from './refusal';

/** The typed amount in the studio's minor unit; a refusal names the field. */
export function minorUnits(scope: Scope, fieldName: string, typed: TypedMoney): number {
  const reading = readMoney(typed, scope.studio);
  if ('problem' in reading) throw invalid({ [fieldName]: reading.problem });
  return reading.minor;
}

export function decimal(scope: Scope, minor: number): string {
  return toDecimal(minor, scope.studio);
}

/** A booking's or pack's row of `item_totals`, as a left join gives it. */
export type Totals = Record<'price' | 'waived' | 'owed', number | null>;

export function totalsView(
  scope: Scope,
  { price, waived, owed }: Totals,
): Record<keyof Totals, string> & { paid: boolean } {
  return {
    price: decimal(scope, price ?? 0),
    waived: decimal(scope, waived ?? 0),
    owed: decimal(scope, owed ?? 0),
    paid: !owed,
  };
}
