import {
  type Client,
  type ClientQuery,
  fold,
  type Page,
  type Searchable,
  searchTerms,
} from '@studio/core';
import { type Expression, type SelectQueryBuilder, sql } from 'kysely';

import { matching, requireReferences } from '../../db/filters';
import { pageOf } from '../../db/paging';
import type { Scope } from '../../db/store';
import type { Tables } from '../../db/tables';
import type { ClientRow } from '../../db/tables/clients';

export type ClientFilter = Pick<ClientQuery, 'q' | 'term_id' | 'class_id' | 'tag'>;

function contains(column: 'search_text' | 'tag_text', text: string): Expression<boolean> {
  return sql`${sql.ref(column)} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}

/** Current clients. A term or class filter keeps those with a live booking of any type in it. */
export function clientsMatching(
  scope: Scope,
  { q = '', term_id, class_id, tag }: ClientFilter,
): SelectQueryBuilder<Tables, 'clients', ClientRow> {
  let clients = scope.db.selectFrom('clients').selectAll().where('deleted_at', 'is', null);
  for (const term of searchTerms(q)) clients = clients.where(contains('search_text', term));
  if (tag) clients = clients.where(contains('tag_text', `\n${fold(tag)}\n`));
  if (term_id ?? class_id) {
    clients = clients.where('id', 'in', (eb) =>
      matching(eb.selectFrom('bookings').select('client_id').where('status', '=', 'booked'), {
        term_id,
        class_id,
      }),
    );
  }
  return clients;
}

/** Every current client, with only what matching them needs. */
export function knownPeople(scope: Scope): Promise<Searchable[]> {
  return scope.db
    .selectFrom('clients')
    .select(['first_name', 'last_name', 'phone', 'email'])
    .where('deleted_at', 'is', null)
    .execute();
}

export async function listClients(scope: Scope, query: ClientQuery): Promise<Page<Client>> {
  await requireReferences(scope, query);
  return pageOf(
    clientsMatching(scope, query),
    query,
    { by: ['sort_name', 'id'] },
    (client) => client,
  );
}
