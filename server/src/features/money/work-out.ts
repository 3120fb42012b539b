import { sortBy, sumBy } from 'lodash-es';

import type { Entry, PriceChange, Sale, Transfer } from '../../db/tables/money';

/** Some or all of one payment. */
export interface Part {
  payment: Entry<Transfer>;
  amount: number;
  /** What it pays for, or last did. */
  sale: Entry<Sale> | null;
}

/** A booking or pack. */
export interface AccountItem {
  sale: Entry<Sale>;
  price: number;
  /** The price before each cancellation that still stands, oldest first. */
  earlierPrices: number[];
  /** All that was let off. A lower price can leave some of it unused. */
  waiver: number;
  /** The shares given back, by session. */
  repaid: Map<string, number>;
  due: boolean;
  parts: Part[];
}

export interface Refund {
  entry: Entry<Transfer>;
  parts: Part[];
}

export interface Account {
  items: Map<string, AccountItem>;
  onAccount: Part[];
  refunds: Refund[];
}

export const totalOf = (parts: readonly Part[]): number => sumBy(parts, 'amount');

export const paidOn = (item: AccountItem): number => totalOf(item.parts);

/** A waiver only fills the gap between the price and what was paid, so it never becomes money. */
export const waivedOn = (item: AccountItem): number =>
  Math.min(item.waiver, item.price - paidOn(item));

export const owedOn = (item: AccountItem): number => item.price - paidOn(item) - waivedOn(item);

/** What was paid beyond its price, which goes on account. */
export const surplusOn = (item: AccountItem): number => Math.max(0, paidOn(item) - item.price);

/** A session that was repaid as money has left the split. */
export const sharesOf = (item: AccountItem): number =>
  Math.max(1, item.sale.shares - item.repaid.size);

/** What it cost before it was cancelled. */
export const fullPriceOf = (item: AccountItem): number => item.earlierPrices[0] ?? item.price;

/** The price of so many of its sessions. All of them add up to the full price exactly. */
export function priceOfShares(item: AccountItem, sessions: number): number {
  const shares = sharesOf(item);
  return Math.floor((fullPriceOf(item) * Math.min(sessions, shares)) / shares);
}

/** Oldest first. */
function dueDebts({ items }: Account): AccountItem[] {
  const debts = [...items.values()].filter((item) => item.due && owedOn(item) > 0);
  return sortBy(debts, ({ sale }) => sale.made_at);
}

export const dueOn = (account: Account): number => sumBy(dueDebts(account), owedOn);

/** Removes up to `amount` from the parts, trying them in the order of `sources`. */
function take(parts: Part[], amount: number, sources: readonly Part[] = [...parts]): Part[] {
  const taken: Part[] = [];
  for (const part of sources) {
    const share = Math.min(amount, part.amount);
    if (share <= 0) break;
    taken.push({ ...part, amount: share });
    amount -= share;
    part.amount -= share;
    if (part.amount === 0) parts.splice(parts.indexOf(part), 1);
  }
  return taken;
}

function heldFor({ onAccount }: Account, refId: string | null): Part[] {
  return onAccount.filter(({ sale }) => sale?.ref_id === refId);
}

function payFromAccount(account: Account, item: AccountItem, sources?: Part[]): void {
  const parts = take(account.onAccount, owedOn(item), sources);
  item.parts.push(...parts.map((part) => ({ ...part, sale: item.sale })));
}

/** The latest money leaves first. */
function release(account: Account, item: AccountItem, amount: number): void {
  account.onAccount.push(...take(item.parts, amount, [...item.parts].reverse()).reverse());
}

function sell(account: Account, sale: Entry<Sale>): void {
  const item: AccountItem = {
    sale,
    price: sale.amount,
    earlierPrices: [],
    waiver: 0,
    repaid: new Map(),
    due: !sale.in_draft,
    parts: [],
  };
  account.items.set(sale.ref_id, item);
  const old = account.items.get(sale.moved_from ?? '');
  if (!old) return;
  payFromAccount(account, item, heldFor(account, sale.moved_from));
  item.waiver = old.waiver - waivedOn(old);
  old.waiver -= item.waiver;
}

export function changePrice(item: AccountItem, change: PriceChange): void {
  const fall = item.price - change.amount;
  if (change.kind === 'cancelled') item.earlierPrices.push(item.price);
  if (change.kind === 'restored') item.earlierPrices.pop();
  if (change.kind === 'share_repaid') item.repaid.set(change.session_id, fall);
  if (change.kind === 'share_restored') item.repaid.delete(change.session_id);
  if (change.kind === 'share_repaid' || change.kind === 'share_restored') {
    item.earlierPrices = item.earlierPrices.map((price) => Math.max(0, price - fall));
  }
  item.price = change.amount;
}

function pay(account: Account, payment: Entry<Transfer>): void {
  const item = account.items.get(payment.ref_id ?? '');
  const part = { payment, amount: payment.amount, sale: item?.sale ?? null };
  account.onAccount.push(part);
  if (item) payFromAccount(account, item, [part]);
}

/** Finds the money for a refund. After an undo that can mean reopening the newest debts. */
function cover(account: Account, refund: Refund): void {
  const short = (): number => refund.entry.amount - totalOf(refund.parts);
  for (const item of [...account.items.values()].reverse()) {
    release(account, item, short() - totalOf(account.onAccount));
  }
  refund.parts.push(...take(account.onAccount, short(), heldFor(account, refund.entry.ref_id)));
  refund.parts.push(...take(account.onAccount, short()));
}

/** Follows it to any booking that a move carried it to. */
function takeBackWaiver({ items }: Account, refId: string, amount: number): void {
  for (const item of items.values()) {
    if (item.sale.ref_id !== refId && item.sale.moved_from !== refId) continue;
    const share = Math.min(amount, item.waiver);
    item.waiver -= share;
    amount -= share;
    refId = item.sale.ref_id;
  }
}

function undo(account: Account, undone: Entry | undefined): void {
  if (undone?.kind === 'waived') takeBackWaiver(account, undone.ref_id, undone.amount);
  if (undone?.kind === 'refund') {
    const index = account.refunds.findIndex(({ entry }) => entry === undone);
    const returned = account.refunds.splice(index, 1).flatMap(({ parts }) => parts);
    account.onAccount.push(...returned);
    const item = account.items.get(undone.ref_id ?? '');
    if (item) payFromAccount(account, item, returned);
  }
  if (undone?.kind === 'payment') {
    const stands = ({ payment }: Part): boolean => payment !== undone;
    account.onAccount = account.onAccount.filter(stands);
    for (const holder of [...account.items.values(), ...account.refunds]) {
      holder.parts = holder.parts.filter(stands);
    }
    for (const refund of account.refunds) cover(account, refund);
  }
}

function apply(account: Account, entry: Entry, entries: readonly Entry[]): void {
  switch (entry.kind) {
    case 'sold':
      sell(account, entry);
      break;
    case 'payment':
      pay(account, entry);
      break;
    case 'refund': {
      const refund = { entry, parts: [] };
      account.refunds.push(refund);
      cover(account, refund);
      break;
    }
    case 'undo':
      undo(
        account,
        entries.find(({ id }) => id === entry.undoes),
      );
      break;
    case 'term_due':
      for (const item of account.items.values()) item.due ||= item.sale.term_id === entry.term_id;
      break;
    default: {
      const item = account.items.get(entry.ref_id);
      if (!item) break;
      if (entry.kind === 'waived') item.waiver += entry.amount;
      else changePrice(item, entry);
      release(account, item, surplusOn(item));
    }
  }
}

/** The one place that says what a client owes, has paid and has on account. */
export function workOut(entries: readonly Entry[]): Account {
  const account: Account = { items: new Map(), onAccount: [], refunds: [] };
  for (const [index, entry] of entries.entries()) {
    apply(account, entry, entries);
    if (entries[index + 1]?.step === entry.step || account.onAccount.length === 0) continue;
    for (const debt of dueDebts(account)) payFromAccount(account, debt);
  }
  return account;
}
