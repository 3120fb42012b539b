import { randomUUID } from 'node:crypto';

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
import { pageOf } from '../../db/paging';
import { isRepeat, requireRow } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { Tables } from '../../db/tables';
import type { PackRow } from '../../db/tables/bookings';
import { conflict, invalid, notFound, type Refusal } from '../../refusal';
import { findClient } from '../clients/clients';
import { debtView, decimal, minorUnits } from '../../amounts';
import { dropDebts, owedOn, paidByRef, recordSales } from '../money/purchases';

type OwingPack = PackRow & { owed: number | null };

function owingPacks(scope: Scope): SelectQueryBuilder<Tables, 'packs', OwingPack> {
  return scope.db.selectFrom('packs').selectAll().select(owedOn('packs.id').as('owed'));
}

function packView(scope: Scope, pack: OwingPack): Pack {
  return { ...pack, price: decimal(scope, pack.price), ...debtView(scope, pack.owed) };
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

async function owe(
  scope: Scope,
  pack: Pick<PackRow, 'id' | 'client_id' | 'created_at'>,
  amount: number,
): Promise<void> {
  const sale = {
    ref_id: pack.id,
    client_id: pack.client_id,
    type: 'pack',
    term_id: null,
    amount,
  } as const;
  await recordSales(scope, [sale], pack.created_at);
}

export async function sellPack(scope: Scope, input: NewPack): Promise<Pack> {
  await findClient(scope, input.client_id);
  const details = {
    ...input,
    price: minorUnits(scope, 'price', input.price),
    expires_on: input.expires_on ?? null,
  };
  const pack = {
    ...details,
    id: input.id ?? randomUUID(),
    sessions_left: input.sessions_total,
    created_at: scope.now,
  };
  if (!(await isRepeat(scope, 'packs', input.id, details))) {
    await scope.db.insertInto('packs').values(pack).execute();
    await owe(scope, pack, pack.price);
  }
  return getPack(scope, pack.id);
}

export async function updatePack(scope: Scope, id: string, changes: PackChanges): Promise<Pack> {
  const pack = await requireRow(scope, 'packs', id, 'pack');
  const used = pack.sessions_total - pack.sessions_left;
  const sessions_left = (changes.sessions_total ?? pack.sessions_total) - used;
  if (sessions_left < 0) throw invalid({ sessions_total: `${used} sessions are already used.` });

  const price =
    changes.price === undefined ? pack.price : minorUnits(scope, 'price', changes.price);
  if (price !== pack.price) {
    const paid = (await paidByRef(scope, [id])).get(id) ?? 0;
    if (price < paid)
      throw invalid({ price: `${decimal(scope, paid)} is already paid. Undo that payment first.` });
    await dropDebts(scope, [id]);
    await owe(scope, pack, price - paid);
  }
  await scope.db
    .updateTable('packs')
    .set({ ...changes, price, sessions_left })
    .where('id', '=', id)
    .execute();
  return getPack(scope, id);
}

export async function deletePack(scope: Scope, id: string): Promise<void> {
  const pack = await requireRow(scope, 'packs', id, 'pack');
  if (pack.sessions_left < pack.sessions_total || (await paidByRef(scope, [id])).size > 0) {
    throw conflict('has_history', 'This pack has been used or paid for, so it cannot be deleted.');
  }
  await dropDebts(scope, [id]);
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
