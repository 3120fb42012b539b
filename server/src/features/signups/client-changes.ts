import { randomUUID } from 'node:crypto';

import {
  addMs,
  type ClientChange,
  DAY_MS,
  fullName,
  type Instant,
  type Page,
  type PageQuery,
} from '@studio/core';

import { pageOf } from '../../db/paging';
import type { Scope } from '../../db/store';
import type { Db } from '../../db/tables';
import type { Target } from './open-places';

const KEPT_MS = 14 * DAY_MS;

/** For Today. Only a client's last word on a place is kept. */
export async function recordChange(
  scope: Scope,
  client_id: string,
  kind: ClientChange['kind'],
  { class_id, session_id }: Target,
): Promise<void> {
  const place = { client_id, class_id, session_id };
  await scope.db
    .deleteFrom('client_changes')
    .where((eb) => eb.and(place))
    .execute();
  await scope.db
    .insertInto('client_changes')
    .values({ ...place, kind, id: randomUUID(), created_at: scope.now })
    .execute();
}

export function listChanges(scope: Scope, query: PageQuery): Promise<Page<ClientChange>> {
  const changes = scope.db
    .selectFrom('client_changes')
    .innerJoin('clients', 'clients.id', 'client_changes.client_id')
    .innerJoin('classes', 'classes.id', 'client_changes.class_id')
    .leftJoin('sessions', 'sessions.id', 'client_changes.session_id')
    .selectAll('client_changes')
    .select(['first_name', 'last_name', 'classes.name', 'sessions.date'])
    .select((eb) => eb.fn.coalesce('sessions.start_time', 'classes.start_time').as('start_time'))
    .where('deleted_at', 'is', null)
    .where((eb) => eb('sessions.date', 'is', null).or('sessions.date', '>=', scope.today));
  const order = { by: ['client_changes.created_at', 'client_changes.id'], descending: true };
  return pageOf(changes, query, order, (row) => ({ ...row, client_name: fullName(row) }));
}

export async function forgetChanges(db: Db, through: Instant): Promise<void> {
  await db.deleteFrom('client_changes').where('created_at', '<=', through).execute();
}

export function forgetOldChanges(db: Db, now: Instant): Promise<void> {
  return forgetChanges(db, addMs(now, -KEPT_MS));
}
