import {
  type Day,
  type NewPack,
  type Pack,
  type PackChanges,
  type PackQuery,
  packToUse,
  type Page,
} from '@studio/core';
import type { SelectQueryBuilder } from 'kysely';

import { matching, requireReferences } from '../../db/filters';
import { newId } from '../../db/ids';
import { pageOf } from '../../db/paging';
import { isRepeat, requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { Tables } from '../../db/tables';
import type { PackRow } from '../../db/tables/bookings';
import { conflict, invalid, notFound, type Refusal } from '../../refusal';
import { findClient } from '../clients/clients';
import { decimal, minorUnits, type Totals, totalsView } from '../../amounts';
import { recordSales, setPrices, voidPrices } from '../money/prices';
import { withPayments } from '../money/purchases';

type OwingPack = PackRow & Totals;

function owingPacks(scope: Scope): SelectQueryBuilder<Tables, 'packs', OwingPack> {
  return scope.db
    .selectFrom('packs')
    .leftJoin('item_totals', 'item_totals.ref_id', 'packs.id')
    .selectAll('packs')
    .select(['item_totals.price', 'item_totals.waived', 'item_totals.owed']);
}

function packView(scope: Scope, pack: OwingPack): Pack {
  return { ...pack, ...totalsView(scope, pack) };
}

export function packUnavailable(): Refusal {
  return conflict('pack_unavailable', 'This client has no pack with a session left on that date.');
}

export async function getPack(scope: Scope, id: string): Promise<Pack> {
  return packView(
    scope,
    await owingPacks(scope)
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('pack')),
  );
}

export async function listPacks(scope: Scope, query: PackQuery): Promise<Page<Pack>> {
  await requireReferences(scope, query);
  const packs = matching(owingPacks(scope), { client_id: query.client_id });
  return pageOf(packs, query, { by: ['created_at', 'id'] }, (pack) => packView(scope, pack));
}

export function packsOf(scope: Scope, clientId: string): Promise<PackRow[]> {
  return scope.db.selectFrom('packs').selectAll().where('client_id', '=', clientId).execute();
}

function requireLeftAtMost(left: number, most: number): void {
  if (left > most) throw invalid({ sessions_left: `At most ${most} can be left.` });
}

/** Those taken here. A pack that was begun elsewhere has used more. */
async function sessionsTaken(scope: Scope, { id, client_id }: PackRow): Promise<number> {
  const marks = scope.db.selectFrom('attendance').select('id');
  return (await marks.where((eb) => eb.and({ client_id, pack_id: id })).execute()).length;
}

export async function sellPack(
  scope: Scope,
  { price: typed, sessions_left: left, ...input }: NewPack,
): Promise<Pack> {
  const { id = newId(), client_id } = input;
  await findClient(scope, client_id);
  const price = minorUnits(scope, 'price', typed);
  const sessions_left = left ?? input.sessions_total;
  requireLeftAtMost(sessions_left, input.sessions_total);
  const details = { ...input, expires_on: input.expires_on ?? null };
  if (await isRepeat(scope, 'packs', input.id, details)) {
    const pack = await getPack(scope, id);
    if (pack.price === decimal(scope, price)) return pack;
    throw conflict('id_in_use', 'A pack with this id is already saved, at another price.');
  }
  await scope.db
    .insertInto('packs')
    .values({ ...details, id, sessions_left, created_at: scope.now })
    .execute();
  await recordSales(scope, [{ ref_id: id, client_id, type: 'pack', term_id: null, price }]);
  return getPack(scope, id);
}

export async function updatePack(
  scope: Scope,
  id: string,
  { price, sessions_left: left, ...changes }: PackChanges,
): Promise<Pack> {
  const pack = await requireRow(scope, 'packs', id, 'pack');
  const used = pack.sessions_total - pack.sessions_left;
  const total = changes.sessions_total ?? pack.sessions_total;
  const sessions_left = left ?? total - used;
  if (sessions_left < 0) throw invalid({ sessions_total: `${used} sessions are already used.` });
  requireLeftAtMost(sessions_left, total - (await sessionsTaken(scope, pack)));
  if (price !== undefined) {
    await setPrices(scope, [{ ref_id: id, price: minorUnits(scope, 'price', price) }]);
  }
  await scope.db
    .updateTable('packs')
    .set({ ...changes, sessions_left })
    .where('id', '=', id)
    .execute();
  return getPack(scope, id);
}

export async function deletePack(scope: Scope, id: string): Promise<void> {
  const pack = await requireRow(scope, 'packs', id, 'pack');
  if ((await sessionsTaken(scope, pack)) > 0 || (await withPayments(scope, [id])).has(id)) {
    throw conflict('has_history', 'This pack has been used or paid for, so it cannot be deleted.');
  }
  await voidPrices(scope, [id]);
  await scope.db.deleteFrom('packs').where('id', '=', id).execute();
}

async function addSessions(scope: Scope, packId: string, sessions: number): Promise<void> {
  await scope.db
    .updateTable('packs')
    .set((eb) => ({ sessions_left: eb('sessions_left', '+', sessions) }))
    .where('id', '=', packId)
    .execute();
}

/** Returns the id of the pack that paid. */
export async function takePackSession(scope: Scope, clientId: string, day: Day): Promise<string> {
  const pack = packToUse(await packsOf(scope, clientId), day);
  if (!pack) throw packUnavailable();
  await addSessions(scope, pack.id, -1);
  return pack.id;
}

export function returnPackSession(scope: Scope, packId: string): Promise<void> {
  return addSessions(scope, packId, 1);
}
