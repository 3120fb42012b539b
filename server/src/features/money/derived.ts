import { newId } from '../../db/ids';
import type { Row } from '../../db/tables';
import type { Entry, PurchaseRow, PurchaseState, Sale, Transfer } from '../../db/tables/money';
import { type Account, type AccountItem, owedOn, type Part, waivedOn } from './work-out';

/** An account as the rows that Revenue and the register read. */

export type DerivedPurchase = Omit<PurchaseRow, 'studio_id'>;
export type ItemTotals = Omit<Row<'item_totals'>, 'studio_id'>;

type Unnamed = Omit<DerivedPurchase, 'id'>;
type Subject = Pick<Unnamed, 'client_id' | 'type' | 'ref_id' | 'term_id' | 'created_at'>;

function subjectOf({ client_id, type, ref_id, term_id, made_at }: Entry<Sale>): Subject {
  return { client_id, type, ref_id, term_id, created_at: made_at };
}

/** Money that never paid for anything stands for itself. */
function subjectOfPart({ sale, payment: { id, client_id, made_at } }: Part): Subject {
  if (sale) return subjectOf(sale);
  return { client_id, type: 'drop_in', ref_id: id, term_id: null, created_at: made_at };
}

function rowOf(state: PurchaseState, part: Part, entry: Entry<Transfer> = part.payment): Unnamed {
  const amount = state === 'refund' ? -part.amount : part.amount;
  const { id: entry_id, method, paid_at } = entry;
  return { state, entry_id, amount, method, paid_at, ...subjectOfPart(part) };
}

function debtOf(item: AccountItem): Unnamed {
  const unpaid = { state: 'owed', entry_id: null, method: null, paid_at: null } as const;
  return { amount: owedOn(item), ...subjectOf(item.sale), ...unpaid };
}

const keyOf = ({ state, entry_id, ref_id }: Unnamed): string =>
  `${state} ${entry_id ?? ''} ${ref_id}`;

const COLUMNS = [
  ...(['client_id', 'state', 'entry_id', 'type', 'ref_id', 'term_id'] as const),
  ...(['amount', 'method', 'paid_at', 'created_at'] as const),
];

/** Those of the rows that have no twin, alike in every column, among the others. */
export function notAmong<Row extends DerivedPurchase>(
  others: readonly DerivedPurchase[],
  rows: readonly Row[],
): Row[] {
  const otherWithId = new Map(others.map((other) => [other.id, other]));
  return rows.filter((row) => {
    const other = otherWithId.get(row.id);
    return !other || COLUMNS.some((column) => other[column] !== row[column]);
  });
}

/** A row keeps the id it is stored under, and one part of each payment has the payment's. */
function named(rows: Map<string, Unnamed>, stored: readonly DerivedPurchase[]): DerivedPurchase[] {
  const idUnder = new Map(stored.map((row) => [keyOf(row), row.id]));
  const headed = new Set([...rows.keys()].map((key) => idUnder.get(key)));
  return [...rows].map(([key, row]) => {
    if (row.entry_id === null || headed.has(row.entry_id)) {
      return { id: idUnder.get(key) ?? newId(), ...row };
    }
    headed.add(row.entry_id);
    return { id: row.entry_id, ...row };
  });
}

export function purchasesOf(
  { items, onAccount, refunds }: Account,
  stored: readonly DerivedPurchase[],
): DerivedPurchase[] {
  const pieces = [
    ...[...items.values()].flatMap((item) => [
      ...item.parts.map((part) => rowOf('paid', part)),
      ...(owedOn(item) > 0 ? [debtOf(item)] : []),
    ]),
    ...onAccount.map((part) => rowOf('on_account', part)),
    ...refunds.flatMap(({ entry, parts }) =>
      parts.flatMap((part) => [rowOf('refunded', part), rowOf('refund', part, entry)]),
    ),
  ];
  const joined = new Map<string, Unnamed>();
  for (const piece of pieces) {
    const key = keyOf(piece);
    const alike = joined.get(key);
    if (alike) alike.amount += piece.amount;
    else joined.set(key, piece);
  }
  return named(joined, stored);
}

export function totalsOf(item: AccountItem): ItemTotals {
  const { sale, price } = item;
  return { ref_id: sale.ref_id, price, waived: waivedOn(item), owed: owedOn(item) };
}
