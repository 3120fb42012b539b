import { randomBytes } from 'node:crypto';

import { insertRows } from '../../db/rows';
import type { Scope, Store } from '../../db/store';
import type { ClientRow } from '../../db/tables/clients';
import { sha256 } from '../../secrets';
import { findClient } from './clients';

/** Short enough for a text message, and with no character that an app would leave out of a link. */
export function newLinkToken(): string {
  return randomBytes(16).toString('hex');
}

export function ownPath(token: string): string {
  return `/me/${token}`;
}

/** The path of a new link for each client, by client id. Their earlier links keep working. */
export async function issueLinks(
  scope: Scope,
  clientIds: readonly string[],
): Promise<Map<string, string>> {
  const links = clientIds.map((client_id) => ({ client_id, token: newLinkToken() }));
  await insertRows(
    scope,
    'client_links',
    links.map(({ client_id, token }) => ({ client_id, token_hash: sha256(token) })),
  );
  return new Map(links.map(({ client_id, token }) => [client_id, ownPath(token)]));
}

export async function issueLink(scope: Scope, clientId: string, origin: string): Promise<string> {
  await findClient(scope, clientId);
  return origin + String((await issueLinks(scope, [clientId])).get(clientId));
}

export async function endLinks(scope: Scope, clientId: string): Promise<void> {
  await scope.db.deleteFrom('client_links').where('client_id', '=', clientId).execute();
}

/** Nobody, once the link has been reset or its client deleted. */
export function clientWithLink(scope: Scope, token: string): Promise<ClientRow | undefined> {
  return scope.db
    .selectFrom('client_links')
    .innerJoin('clients', 'clients.id', 'client_links.client_id')
    .selectAll('clients')
    .where('token_hash', '=', sha256(token))
    .where('deleted_at', 'is', null)
    .executeTakeFirst();
}

/** The studio in which a link, or a status page, was made. */
export async function studioWithLink(
  store: Store,
  table: 'client_links' | 'status_pages',
  token: string,
): Promise<Scope | undefined> {
  const studio = await store.shared
    .selectFrom('studios')
    .selectAll()
    .where('id', '=', (eb) =>
      eb.selectFrom(table).select('studio_id').where('token_hash', '=', sha256(token)),
    )
    .executeTakeFirst();
  return studio && store.scope(studio);
}
