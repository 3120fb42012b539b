import { addDays, type Day, dayIn, type Instant, instantAt, type Period } from '@studio/core';
import { type Expression, expressionBuilder, type SqlBool } from 'kysely';

import type { Scope } from '../../db/store';
import type { Tables } from '../../db/tables';

function endOf(day: Day, zone: string): Instant {
  return instantAt(addDays(day, 1), '00:00', zone);
}

/** Gives the days of instants that arrive in order, with one zone conversion a day, not a row. */
export function dayReader(zone: string): (instant: Instant) => Day {
  let day = '';
  let dayEnds = '';
  return (instant) => {
    if (instant >= dayEnds) {
      day = dayIn(instant, zone);
      dayEnds = endOf(day, zone);
    }
    return day;
  };
}

export function paidWithin({ studio }: Scope, { from, to }: Period): Expression<SqlBool> {
  const eb = expressionBuilder<Tables, 'purchases'>();
  const conditions = [eb('purchases.paid_at', 'is not', null)];
  if (from)
    conditions.push(eb('purchases.paid_at', '>=', instantAt(from, '00:00', studio.timezone)));
  if (to) conditions.push(eb('purchases.paid_at', '<', endOf(to, studio.timezone)));
  return eb.and(conditions);
}
