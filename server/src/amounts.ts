import { readMoney, toDecimal, type TypedMoney } from '@studio/core';

import type { Scope } from './db/store';
import { invalid } from './refusal';

/** The typed amount in the studio's minor unit; a refusal names the field. */
export function minorUnits(scope: Scope, fieldName: string, typed: TypedMoney): number {
  const reading = readMoney(typed, scope.studio.currency);
  if ('problem' in reading) throw invalid({ [fieldName]: reading.problem });
  return reading.minor;
}

export function decimal(scope: Scope, minor: number): string {
  return toDecimal(minor, scope.studio.currency);
}

/** How a booking or pack reports its unpaid purchase, if it has one. */
export function debtView(scope: Scope, owed: number | null): { paid: boolean; owed: string } {
  return { paid: owed === null, owed: decimal(scope, owed ?? 0) };
}
