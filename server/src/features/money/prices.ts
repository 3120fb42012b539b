import { uniq } from 'lodash-es';

import { hasRows } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { PriceChange, Sale } from '../../db/tables/money';
import { conflict } from '../../refusal';
import { entriesAround, itemsFrom, type NewEntry, record } from './account';
import { type AccountItem, changePrice, priceOfShares } from './work-out';

/** Each function is one step for all its items, after which money on account pays what is due. */

export interface NewPrice {
  ref_id: string;
  price: number;
}

export interface Share {
  ref_id: string;
  session_id: string;
}

export type NewSale = NewPrice &
  Pick<Sale, 'type' | 'term_id'> & {
    client_id: string;
    shares?: number;
    /** The booking that this one is moved from, with the price that stands of it. */
    movedFrom?: NewPrice;
  };

async function draftsAmong(scope: Scope, sales: readonly NewSale[]): Promise<Set<string | null>> {
  const drafts = await scope.db
    .selectFrom('terms')
    .select('id')
    .where('id', 'in', uniq(sales.flatMap(({ term_id }) => term_id ?? [])))
    .where('status', '=', 'draft')
    .execute();
  return new Set(drafts.map(({ id }) => id));
}

export async function recordSales(scope: Scope, sales: readonly NewSale[]): Promise<void> {
  const refIds = sales.map(({ ref_id }) => ref_id);
  // An account remembers even a booking or pack that was deleted.
  if (await hasRows(scope.db.selectFrom('item_totals').where('ref_id', 'in', refIds))) {
    throw conflict('id_in_use', 'Another booking or pack has had this id. Give a new one.');
  }
  const drafts = await draftsAmong(scope, sales);
  const entries = sales.flatMap(({ price, shares = 1, movedFrom, ...sale }): NewEntry[] => {
    const sold: NewEntry = {
      kind: 'sold',
      ...sale,
      amount: price,
      shares,
      in_draft: drafts.has(sale.term_id),
      moved_from: movedFrom?.ref_id ?? null,
    };
    if (!movedFrom) return [sold];
    const { ref_id, price: amount } = movedFrom;
    return [{ kind: 'cancelled', client_id: sale.client_id, ref_id, amount }, sold];
  });
  await record(scope, entries);
}

async function changePrices<Wanted extends { ref_id: string }>(
  scope: Scope,
  wanted: readonly Wanted[],
  changeFor: (item: AccountItem, each: Wanted) => PriceChange | null,
): Promise<void> {
  const past = await entriesAround(
    scope,
    wanted.map(({ ref_id }) => ref_id),
  );
  const items = itemsFrom(past);
  const entries = wanted.flatMap((each) => {
    const item = items.get(each.ref_id);
    const change = item && changeFor(item, each);
    if (!change) return [];
    // A second change to the same item builds on this one.
    changePrice(item, change);
    return { client_id: item.sale.client_id, ...change };
  });
  await record(scope, entries, past);
}

export function setPrices(scope: Scope, prices: readonly NewPrice[]): Promise<void> {
  return changePrices(scope, prices, (item, { ref_id, price }) =>
    price === item.price ? null : { kind: 'priced', ref_id, amount: price },
  );
}

/** Sets what stands of cancelled bookings, and remembers the price that each had. */
export function endPrices(
  scope: Scope,
  refIds: readonly string[],
  standing: (item: AccountItem) => number,
): Promise<void> {
  const wanted = refIds.map((ref_id) => ({ ref_id }));
  return changePrices(scope, wanted, (item, { ref_id }) => ({
    kind: 'cancelled',
    ref_id,
    amount: standing(item),
  }));
}

export function voidPrices(scope: Scope, refIds: readonly string[]): Promise<void> {
  return endPrices(scope, refIds, () => 0);
}

/** Undoes the latest `endPrices` or `voidPrices` of each. A waiver comes back with its price. */
export function restorePrices(scope: Scope, refIds: readonly string[]): Promise<void> {
  const wanted = uniq(refIds).map((ref_id) => ({ ref_id }));
  return changePrices(scope, wanted, ({ earlierPrices }, { ref_id }) => {
    const amount = earlierPrices.at(-1);
    return amount === undefined ? null : { kind: 'restored', ref_id, amount };
  });
}

/** Lowers term places' prices by one session's share each, once. */
export function repayShares(scope: Scope, shares: readonly Share[]): Promise<void> {
  return changePrices(scope, shares, (item, { ref_id, session_id }) => {
    if (item.repaid.has(session_id)) return null;
    const amount = Math.max(0, item.price - priceOfShares(item, 1));
    return { kind: 'share_repaid', ref_id, session_id, amount };
  });
}

/** Undoes `repayShares`, wherever that repaid something. */
export function takeBackShares(scope: Scope, shares: readonly Share[]): Promise<void> {
  return changePrices(scope, shares, ({ price, repaid }, { ref_id, session_id }) => {
    const share = repaid.get(session_id);
    if (share === undefined) return null;
    return { kind: 'share_restored', ref_id, session_id, amount: price + share };
  });
}

/** A term's debts fall due when it is activated, and take any money on account. */
export async function makeTermDue(scope: Scope, termId: string): Promise<void> {
  const clients = await scope.db
    .selectFrom('bookings')
    .select('client_id')
    .distinct()
    .where('term_id', '=', termId)
    .execute();
  await record(
    scope,
    clients.map(({ client_id }) => ({ kind: 'term_due', client_id, term_id: termId })),
  );
}
