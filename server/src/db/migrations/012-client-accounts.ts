import { randomUUID } from 'node:crypto';

import { occurrences } from '@studio/core';
import { sql } from 'kysely';
import { chunk, groupBy, sortBy, sumBy } from 'lodash-es';

import type { Migration, UntypedDb } from '../migration';

const TABLES = `
create table account_entries (
  studio_id text not null,
  id text not null,
  client_id text not null,
  step integer not null,
  position integer not null,
  kind text not null,
  made_at text not null,
  ref_id text,
  amount bigint check (amount >= 0),
  type text,
  term_id text,
  in_draft boolean,
  shares integer,
  moved_from text,
  session_id text,
  method text,
  paid_at text,
  undoes text,
  primary key (studio_id, id),
  foreign key (studio_id, client_id) references clients on delete cascade
);
create index account_entries_by_client on account_entries (studio_id, client_id, step, position);
create index account_entries_by_step on account_entries (studio_id, step);
create index account_entries_by_ref on account_entries (studio_id, ref_id, client_id);

create table item_totals (
  studio_id text not null references studios on delete cascade,
  ref_id text not null,
  price bigint not null check (price >= 0),
  waived bigint not null check (waived >= 0),
  owed bigint not null check (owed >= 0),
  primary key (studio_id, ref_id)
);

alter table studios add column currency_digits integer not null default 2;
alter table purchases add column entry_id text;
alter table purchases add column state text not null default 'owed';
update purchases set state = 'paid', entry_id = id where paid_at is not null;
create index purchases_by_state on purchases (studio_id, state, client_id)`;

const PURCHASES = `
  studio_id text not null,
  id text not null,
  client_id text not null,
  state text not null,
  entry_id text,
  type text not null,
  ref_id text not null,
  term_id text,
  amount bigint not null check (amount <> 0),
  method text,
  paid_at text,
  created_at text not null,
  primary key (studio_id, id),
  foreign key (studio_id, client_id) references clients on delete cascade`;

type Row = Record<string, unknown>;

interface OldPurchase extends Row {
  id: string;
  ref_id: string;
  amount: number;
  paid_at: string | null;
  created_at: string;
}

/** A booking or pack. */
interface OldItem {
  id: string;
  client_id: string;
  type: string;
  term_id: string | null;
  created_at: string;
  cancelled_at: string | null;
  lost_session: boolean;
  in_draft: boolean;
  /** A pack's price, or what the class or session costs today. */
  listed_price: number;
  shares: number;
}

interface OldPlace extends OldItem {
  starts_on: string | null;
  weekday: number;
  start_date: string;
  end_date: string;
  exclusion_dates: string[];
}

type Item = OldItem & { payments: OldPurchase[]; debt?: OldPurchase };

async function itemsOf(db: UntypedDb, studioId: string): Promise<Item[]> {
  const bookings = await sql<OldPlace>`
    select b.*, t.status = 'draft' as in_draft, c.weekday, t.start_date, t.end_date, t.exclusion_dates,
      case b.type when 'term' then c.term_price when 'drop_in' then s.drop_in_price else 0 end as listed_price,
      case when b.type = 'term' then (
        select count(*) from sessions sold
        where sold.studio_id = b.studio_id and sold.class_id = b.class_id
          and sold.date >= coalesce(b.starts_on, '')
          and (sold.cancelled_by is null or sold.updated_at > b.created_at)
      ) else 1 end as shares
    from bookings b
    join classes c on c.studio_id = b.studio_id and c.id = b.class_id
    join terms t on t.studio_id = b.studio_id and t.id = b.term_id
    left join sessions s on s.studio_id = b.studio_id and s.id = b.session_id
    where b.studio_id = ${studioId}`.execute(db);
  const packs = await sql<OldItem>`
    select id, client_id, 'pack' as type, null as term_id, created_at, null as cancelled_at,
      false as lost_session, false as in_draft, price as listed_price, 1 as shares
    from packs where studio_id = ${studioId}`.execute(db);
  const purchases = await sql<OldPurchase>`
    select * from purchases where studio_id = ${studioId} order by paid_at, id`.execute(db);

  for (const place of bookings.rows.filter(({ shares }) => shares === 0)) {
    const days = occurrences(place, place.weekday);
    place.shares = days.filter((day) => day >= (place.starts_on ?? '')).length;
  }
  const onItem = groupBy(purchases.rows, 'ref_id');
  const items = [...bookings.rows, ...packs.rows].map((item) => {
    const own = onItem[item.id] ?? [];
    return {
      ...item,
      created_at: own[0]?.created_at ?? item.created_at,
      payments: own.filter(({ paid_at }) => paid_at !== null),
      debt: own.find(({ paid_at }) => paid_at === null),
    };
  });
  return sortBy(items, 'created_at', 'id');
}

/** What stands of its price, and how much of that was waived, which only a pack can tell. */
function pricingOf(item: Item): { price: number; waived: number } {
  const owed = item.debt?.amount ?? 0;
  if (item.lost_session) return { price: owed, waived: 0 };
  const charged = sumBy(item.payments, 'amount') + owed;
  const price = item.term_id === null ? Math.max(item.listed_price, charged) : charged;
  return { price, waived: price - charged };
}

function entriesOf(item: Item): Row[] {
  const { client_id, id: ref_id, type, term_id, in_draft, shares, created_at, cancelled_at } = item;
  const { price, waived } = pricingOf(item);
  const entry = (kind: string, amount: number, more: Row = {}): Row => ({
    ...{ id: randomUUID(), client_id, ref_id, kind, amount, made_at: created_at },
    ...{ type: null, term_id: null, in_draft: null, shares: null, method: null, paid_at: null },
    ...more,
  });
  // A cancelled booking's unpaid part was deleted, so its first price is taken to be the usual one.
  const paid = sumBy(item.payments, 'amount');
  const soldAt = cancelled_at === null ? price : Math.max(price, paid, item.listed_price);
  return [
    entry('sold', soldAt, { type, term_id, in_draft, shares }),
    ...item.payments.map(({ id, amount, method, paid_at }) =>
      entry('payment', amount, { id, method, paid_at, made_at: paid_at }),
    ),
    ...(waived > 0 ? [entry('waived', waived)] : []),
    ...(cancelled_at === null ? [] : [entry('cancelled', price, { made_at: cancelled_at })]),
  ];
}

/** What was "to refund or move" goes on account, and pays one client's due debts, oldest first. */
function spendHeldMoney(items: Item[]): { before: OldPurchase[]; after: OldPurchase[] } {
  const held = items.flatMap(({ lost_session, payments }) => (lost_session ? payments : []));
  const debts = items.flatMap(({ in_draft, debt }) => (in_draft || !debt ? [] : debt));
  if (held.length === 0) return { before: [], after: [] };
  const parts = held.flatMap((payment) => {
    let left = payment.amount;
    const spent = debts.flatMap((debt) => {
      const amount = Math.min(left, debt.amount);
      left -= amount;
      debt.amount -= amount;
      const { type, ref_id, term_id, created_at } = debt;
      return { ...payment, type, ref_id, term_id, created_at, amount };
    });
    return [...spent, { ...payment, amount: left, state: 'on_account' }]
      .filter(({ amount }) => amount > 0)
      .map((part, index) => (index === 0 ? part : { ...part, id: randomUUID() }));
  });
  const stillOwed = debts.filter(({ amount }) => amount > 0);
  return { before: [...held, ...debts], after: [...parts, ...stillOwed] };
}

async function insert(db: UntypedDb, table: string, rows: Row[]): Promise<void> {
  for (const batch of chunk(rows, 500)) await db.insertInto(table).values(batch).execute();
}

async function openAccounts(db: UntypedDb, studio_id: string): Promise<void> {
  const items = await itemsOf(db, studio_id);
  const entries = items.flatMap(entriesOf);
  await insert(
    db,
    'account_entries',
    entries.map((entry, position) => ({ ...entry, studio_id, step: 0, position })),
  );

  const totals = items.map((item) => ({ item, ...pricingOf(item) }));
  const changes = Object.values(groupBy(items, 'client_id')).map(spendHeldMoney);
  const replaced = changes.flatMap(({ before }) => before.map(({ id }) => id));
  await db
    .deleteFrom('purchases')
    .where('studio_id', '=', studio_id)
    .where('id', 'in', replaced)
    .execute();
  await insert(
    db,
    'purchases',
    changes.flatMap(({ after }) => after),
  );
  await insert(
    db,
    'item_totals',
    totals.map(({ item: { id, debt }, ...pricing }) => ({
      ...pricing,
      studio_id,
      ref_id: id,
      owed: debt?.amount ?? 0,
    })),
  );
}

export const clientAccounts: Migration = async ({ db, run, rebuild }) => {
  await run(TABLES);
  await rebuild('purchases', PURCHASES);
  const studios = await sql<{ id: string; currency: string }>`
    select id, currency from studios`.execute(db);
  for (const { id, currency } of studios.rows) {
    // Release 0.1.0 asked Intl, so this is the last time that anything does.
    const format = new Intl.NumberFormat('en', { style: 'currency', currency });
    const currency_digits = format.resolvedOptions().maximumFractionDigits;
    await db.updateTable('studios').set({ currency_digits }).where('id', '=', id).execute();
    await openAccounts(db, id);
  }
  await run('alter table packs drop column price');
};
