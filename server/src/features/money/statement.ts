import type { ClientAccount, StatementEntry, StatementItem } from '@studio/core';
import { sortBy } from 'lodash-es';

import { decimal } from '../../amounts';
import { requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { Entry } from '../../db/tables/money';
import { entriesOf } from './account';
import { priceBefore } from './refund-price';
import { type Account, dueOn, owedOn, paidOn, totalOf, waivedOn, workOut } from './work-out';

type Label = Pick<StatementItem, 'name' | 'weekday' | 'term_name' | 'session_date'>;

async function labelsOf(scope: Scope, clientId: string): Promise<Map<string, Label>> {
  const bookings = await scope.db
    .selectFrom('bookings')
    .innerJoin('classes', 'classes.id', 'bookings.class_id')
    .innerJoin('terms', 'terms.id', 'bookings.term_id')
    .leftJoin('sessions', 'sessions.id', 'bookings.session_id')
    .select(['bookings.id', 'classes.name', 'classes.weekday'])
    .select(['terms.name as term_name', 'sessions.date as session_date'])
    .where('bookings.client_id', '=', clientId)
    .execute();
  const packs = await scope.db
    .selectFrom('packs')
    .select(['id', 'name'])
    .where('client_id', '=', clientId)
    .execute();
  const ofNoClass = { weekday: null, term_name: null, session_date: null };
  return new Map(
    [...bookings, ...packs].map(({ id, ...label }) => [id, { ...ofNoClass, ...label }]),
  );
}

/** Leaves out what changed no figure, such as a place paid for with a pack session. */
function linesOf(scope: Scope, entries: readonly Entry[]): StatementEntry[] {
  const undoneAt = new Map(
    entries.flatMap((entry) => (entry.kind === 'undo' ? [[entry.undoes, entry.made_at]] : [])),
  );
  const prices = new Map<string, number>();
  return entries.flatMap((entry): StatementEntry | [] => {
    if (entry.kind === 'undo' || entry.kind === 'term_due') return [];
    const { id, kind, ref_id, made_at: at } = entry;
    const amount = decimal(scope, entry.amount);
    const undone_at = undoneAt.get(id) ?? null;
    const line = {
      id,
      kind,
      ref_id,
      at,
      amount,
      undone_at,
      was: null,
      method: null,
      undo_price: null,
    };
    if (entry.kind === 'payment' || entry.kind === 'refund') {
      const earlier = priceBefore(entries, entry);
      const undo_price = earlier === undefined ? null : decimal(scope, earlier);
      return { ...line, at: entry.paid_at, method: entry.method, undo_price };
    }
    if (kind === 'waived') return line;
    const was = prices.get(ref_id ?? '') ?? 0;
    prices.set(ref_id ?? '', entry.amount);
    if (was === entry.amount) return [];
    return kind === 'sold' ? line : { ...line, was: decimal(scope, was) };
  });
}

function itemViews(scope: Scope, account: Account, labels: Map<string, Label>): StatementItem[] {
  return [...account.items].flatMap(([ref_id, item]) => {
    const label = labels.get(ref_id);
    if (!label) return [];
    return {
      ...label,
      ref_id,
      type: item.sale.type,
      in_draft: !item.due,
      price: decimal(scope, item.price),
      paid: decimal(scope, paidOn(item)),
      waived: decimal(scope, waivedOn(item)),
      owed: decimal(scope, owedOn(item)),
    };
  });
}

export async function clientAccount(scope: Scope, clientId: string): Promise<ClientAccount> {
  await requireRow(scope, 'clients', clientId, 'client');
  const entries = await entriesOf(scope, [clientId]);
  const account = workOut(entries);
  const labels = await labelsOf(scope, clientId);
  // What was deleted never cost anything in the end.
  const lines = linesOf(scope, entries).filter(
    ({ ref_id, method }) => method !== null || labels.has(ref_id ?? ''),
  );
  const named = new Set(lines.map(({ ref_id }) => ref_id));
  return {
    owed: decimal(scope, dueOn(account)),
    on_account: decimal(scope, totalOf(account.onAccount)),
    entries: sortBy(lines, 'at').reverse(),
    items: itemViews(scope, account, labels).filter(({ ref_id }) => named.has(ref_id)),
  };
}
