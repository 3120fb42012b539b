import type { Expression } from 'kysely';
import { groupBy, uniq } from 'lodash-es';

import { newId } from '../../db/ids';
import { insertRows } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { Entry, EntryDetails, PurchaseRow } from '../../db/tables/money';
import { notFound } from '../../refusal';
import { notAmong, purchasesOf, totalsOf } from './derived';
import { type Account, type AccountItem, workOut } from './work-out';

/** The only code that writes the accounts and what is worked out from them. */

export type NewEntry = EntryDetails & { client_id: string; id?: string };

export function entriesOf(scope: Scope, clientIds: readonly string[]): Promise<Entry[]> {
  if (clientIds.length === 0) return Promise.resolve([]);
  return scope.db
    .selectFrom('account_entries')
    .selectAll()
    .where('client_id', 'in', clientIds)
    .orderBy('client_id')
    .orderBy('step')
    .orderBy('position')
    .$castTo<Entry>()
    .execute();
}

export function storedPurchases(
  scope: Scope,
  clientIds: readonly string[],
): Promise<PurchaseRow[]> {
  if (clientIds.length === 0) return Promise.resolve([]);
  return scope.db.selectFrom('purchases').selectAll().where('client_id', 'in', clientIds).execute();
}

/** By client. */
export function accountsFrom(entries: readonly Entry[]): [string, Account][] {
  return Object.entries(groupBy(entries, 'client_id')).map(([id, own]) => [id, workOut(own)]);
}

/** The whole accounts that these bookings and packs are on. */
export async function entriesAround(scope: Scope, refIds: readonly string[]): Promise<Entry[]> {
  if (refIds.length === 0) return [];
  const owners = await scope.db
    .selectFrom('account_entries')
    .select('client_id')
    .where('ref_id', 'in', uniq(refIds))
    .execute();
  return entriesOf(scope, uniq(owners.map(({ client_id }) => client_id)));
}

/** By the id of the booking or pack. */
export function itemsFrom(entries: readonly Entry[]): Map<string, AccountItem> {
  return new Map(accountsFrom(entries).flatMap(([, account]) => [...account.items]));
}

/** These bookings and packs as their accounts have them. */
export async function itemsById(
  scope: Scope,
  refIds: readonly string[],
): Promise<Map<string, AccountItem>> {
  const items = itemsFrom(await entriesAround(scope, refIds));
  const wanted = new Set(refIds);
  return new Map([...items].filter(([refId]) => wanted.has(refId)));
}

export function requireItem(items: ReadonlyMap<string, AccountItem>, refId: string): AccountItem {
  const item = items.get(refId);
  if (!item) throw notFound('booking or pack');
  return item;
}

export async function itemOf(scope: Scope, refId: string): Promise<AccountItem> {
  return requireItem(await itemsById(scope, [refId]), refId);
}

/** Writes the purchases that differ, and the totals of their items and of those `touched`. */
async function storeDerived(
  scope: Scope,
  entries: readonly Entry[],
  stored: readonly PurchaseRow[],
  touched: readonly Entry[],
): Promise<void> {
  const accounts = accountsFrom(entries);
  const storedFor = groupBy(stored, 'client_id');
  const wanted = accounts.flatMap(([id, account]) => purchasesOf(account, storedFor[id] ?? []));
  const stale = notAmong(wanted, stored);
  const fresh = notAmong(stored, wanted);
  const staleIds = stale.map(({ id }) => id);
  if (staleIds.length > 0) {
    await scope.db.deleteFrom('purchases').where('id', 'in', staleIds).execute();
  }
  await insertRows(scope, 'purchases', fresh);

  const changed = new Set(
    [...stale, ...fresh, ...touched].flatMap((row) => ('ref_id' in row ? row.ref_id : [])),
  );
  const items = accounts.flatMap(([, account]) => [...account.items.values()]);
  // A move ties two bookings' waivers together.
  for (const { sale } of items) {
    if (sale.moved_from && changed.has(sale.moved_from)) changed.add(sale.ref_id);
    if (sale.moved_from && changed.has(sale.ref_id)) changed.add(sale.moved_from);
  }
  const totals = items.filter(({ sale }) => changed.has(sale.ref_id)).map(totalsOf);
  if (totals.length === 0) return;
  const refIds = totals.map(({ ref_id }) => ref_id);
  await scope.db.deleteFrom('item_totals').where('ref_id', 'in', refIds).execute();
  await insertRows(scope, 'item_totals', totals);
}

/** A plain sale, or a term falling due, meets the past only through money on account. */
async function whosePastMatters(scope: Scope, entries: readonly Entry[]): Promise<string[]> {
  const standsAlone = (entry: Entry): boolean =>
    entry.kind === 'term_due' || (entry.kind === 'sold' && entry.moved_from === null);
  const clientIds = uniq(entries.map(({ client_id }) => client_id));
  if (!entries.every(standsAlone)) return clientIds;
  const holders = await scope.db
    .selectFrom('purchases')
    .select('client_id')
    .where('state', '=', 'on_account')
    .where('client_id', 'in', clientIds)
    .execute();
  return uniq(holders.map(({ client_id }) => client_id));
}

/**
 * Adds the entries as one step, for any number of clients. A caller who has just read their
 * accounts whole gives those as `known`.
 */
export async function record(
  scope: Scope,
  added: readonly NewEntry[],
  known?: readonly Entry[],
): Promise<void> {
  if (added.length === 0) return;
  const latest = await scope.db
    .selectFrom('account_entries')
    .select('step')
    .orderBy('step', 'desc')
    .limit(1)
    .executeTakeFirst();
  const step = (latest?.step ?? 0) + 1;
  const entries = added.map((entry, position) => ({
    step,
    position,
    made_at: scope.now,
    ...entry,
    id: entry.id ?? newId(),
  }));
  const clientIds = await whosePastMatters(scope, entries);
  const matters = new Set(clientIds);
  const past =
    known?.filter(({ client_id }) => matters.has(client_id)) ?? (await entriesOf(scope, clientIds));
  const stored = await storedPurchases(scope, clientIds);
  for (const alike of Object.values(groupBy(entries, 'kind'))) {
    await insertRows(scope, 'account_entries', alike);
  }
  await storeDerived(scope, [...past, ...entries], stored, entries);
}

/** Works these accounts out afresh, after their entries changed hands or currency. */
async function rework(scope: Scope, clientIds: readonly string[]): Promise<void> {
  const entries = await entriesOf(scope, clientIds);
  await storeDerived(scope, entries, await storedPurchases(scope, clientIds), entries);
}

/** For a merge: the two accounts become one, in the order that things happened. */
export async function moveAccount(scope: Scope, fromId: string, toId: string): Promise<void> {
  for (const table of ['account_entries', 'purchases'] as const) {
    await scope.db
      .updateTable(table)
      .set({ client_id: toId })
      .where('client_id', '=', fromId)
      .execute();
  }
  await rework(scope, [toId]);
}

/** For a change of currency, which is allowed only before any money has changed hands. */
export async function convertAccounts(scope: Scope, amount: Expression<number>): Promise<void> {
  const entries = await scope.db
    .updateTable('account_entries')
    .set({ amount })
    .returning('client_id')
    .execute();
  await rework(scope, uniq(entries.map(({ client_id }) => client_id)));
}
