import type { Instant, Term } from '@studio/core';
import { sortBy } from 'lodash-es';

import { dayReader } from './days';

const NEVER = '9999-12-31';

export type DatedTerm = Pick<Term, 'id' | 'name' | 'status' | 'start_date' | 'end_date'>;

/** For each instant at which a pack was sold, the latest-starting term running on that day. */
export function termsOfSales(
  sales: readonly Instant[],
  terms: readonly DatedTerm[],
  zone: string,
): Map<Instant, DatedTerm | undefined> {
  const dayOf = dayReader(zone);
  const activated = terms.filter(({ status }) => status !== 'draft');
  const toCome = sortBy(activated, 'start_date', 'id').reverse();
  const begun: DatedTerm[] = [];

  // One pass through both in date order, so that no sale searches every term.
  return new Map(
    sortBy(sales).map((soldAt) => {
      const day = dayOf(soldAt);
      while ((toCome.at(-1)?.start_date ?? NEVER) <= day) begun.push(...toCome.splice(-1));
      while ((begun.at(-1)?.end_date ?? day) < day) begun.pop();
      return [soldAt, begun.at(-1)];
    }),
  );
}
