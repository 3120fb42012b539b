import {
  type Client,
  type ClientChanges,
  type ConsentChanges,
  fold,
  fullName,
  type Instant,
  type NewClient,
  normalisePhone,
  PHONE_PROBLEM,
  searchText,
} from '@studio/core';
import { chunk, isEmpty, pick, uniqBy } from 'lodash-es';

import { newId } from '../../db/ids';
import { insertRows, isRepeat, requireRoom, requireRow, rowById } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { ClientRow } from '../../db/tables/clients';
import { invalid, notFound } from '../../refusal';
import { rememberConsent } from './consent-history';

const MAX_CLIENTS = 50_000;
const IDS_PER_QUERY = 5000;

type Findable = Pick<Client, 'first_name' | 'last_name' | 'phone' | 'email' | 'tags'>;

type LookupColumns = Pick<ClientRow, 'sort_name' | 'search_text' | 'tag_text'>;

/** The columns that sorting, search and the tag filter read. */
function lookupColumns(client: Findable): LookupColumns {
  return {
    sort_name: fold(fullName(client)),
    search_text: searchText(client),
    tag_text: ['', ...client.tags.map(fold), ''].join('\n'),
  };
}

/** E.164 by the studio's country. Blank reads as null. */
function phoneNumber(scope: Scope, typed: string | null | undefined): string | null {
  if (!typed) return null;
  const phone = normalisePhone(typed, scope.studio.country);
  if (phone === null) throw invalid({ phone: PHONE_PROBLEM });
  return phone;
}

/** A client who has not been deleted. */
export async function findClient(scope: Scope, id: string): Promise<ClientRow> {
  const client = await requireRow(scope, 'clients', id, 'client');
  if (client.deleted_at !== null) throw notFound('client');
  return client;
}

/** The id that this client has now. A phone that was offline may still use one that was merged away. */
export async function currentId(scope: Scope, clientId: string): Promise<string> {
  return (await rowById(scope, 'clients', clientId))?.merged_into ?? clientId;
}

export async function clientsWithIds(scope: Scope, ids: readonly string[]): Promise<ClientRow[]> {
  const batches = await Promise.all(
    chunk(ids, IDS_PER_QUERY).map((batch) =>
      scope.db.selectFrom('clients').selectAll().where('id', 'in', batch).execute(),
    ),
  );
  return batches.flat();
}

export async function requireClients(scope: Scope, ids: readonly string[]): Promise<void> {
  const found = await scope.db
    .selectFrom('clients')
    .select('deleted_at')
    .where('id', 'in', ids)
    .execute();
  if (found.filter(({ deleted_at }) => deleted_at === null).length < ids.length)
    throw notFound('client');
}

export type NewClientRow = Omit<Client, 'studio_id'> & LookupColumns & { created_at: Instant };

/** From details that are already clean. */
export function newClientRow(scope: Scope, input: NewClient): NewClientRow {
  const client = {
    id: input.id ?? newId(),
    first_name: input.first_name,
    last_name: input.last_name ?? '',
    phone: input.phone ?? null,
    email: input.email ?? null,
    sms_opt_in: input.sms_opt_in ?? false,
    email_opt_in: input.email_opt_in ?? false,
    whatsapp_opt_in: input.whatsapp_opt_in ?? false,
    tags: uniqBy(input.tags, fold),
    notes: input.notes ?? '',
    source: input.source ?? 'manual',
    pending_phone: null,
    pending_email: null,
    created_at: scope.now,
    deleted_at: null,
  };
  return { ...client, ...lookupColumns(client) };
}

export async function insertClients(
  scope: Scope,
  rows: readonly NewClientRow[],
): Promise<Client[]> {
  const current = scope.db.selectFrom('clients').where('deleted_at', 'is', null);
  await requireRoom(current, { limit: MAX_CLIENTS, of: 'clients', adding: rows.length });
  await insertRows(scope, 'clients', rows);
  return rows.map((client) => ({ ...client, studio_id: scope.studio.id }));
}

export function addClients(scope: Scope, inputs: readonly NewClient[]): Promise<Client[]> {
  return insertClients(
    scope,
    inputs.map((input) =>
      newClientRow(scope, { ...input, phone: phoneNumber(scope, input.phone) }),
    ),
  );
}

export async function createClient(scope: Scope, input: NewClient): Promise<Client> {
  const id = input.id ?? newId();
  if (
    !(await isRepeat(scope, 'clients', input.id, pick(input, 'first_name', 'last_name', 'email')))
  ) {
    await addClients(scope, [{ ...input, id }]);
  }
  return findClient(scope, await currentId(scope, id));
}

/** Writes values that are already clean. Every change to a client goes through here. */
export function storeClient(
  scope: Scope,
  client: ClientRow,
  changes: Partial<Client & Pick<ClientRow, 'pending_opt_ins'>>,
): Promise<ClientRow> {
  return scope.db
    .updateTable('clients')
    .set({ ...changes, ...rememberConsent, ...lookupColumns({ ...client, ...changes }) })
    .where('id', '=', client.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function updateClient(
  scope: Scope,
  id: string,
  changes: ClientChanges,
): Promise<Client> {
  const client = await findClient(scope, id);
  return storeClient(scope, client, {
    ...changes,
    phone: changes.phone === undefined ? client.phone : phoneNumber(scope, changes.phone),
    tags: uniqBy(changes.tags ?? client.tags, fold),
  });
}

export async function recordConsent(
  scope: Scope,
  ids: readonly string[],
  consent: ConsentChanges,
): Promise<void> {
  await requireClients(scope, ids);
  if (!isEmpty(consent))
    await scope.db
      .updateTable('clients')
      .set({ ...consent, ...rememberConsent })
      .where('id', 'in', ids)
      .execute();
}

export async function settlePendingContact(
  scope: Scope,
  id: string,
  approve: boolean,
): Promise<Client> {
  const client = await findClient(scope, id);
  const approved = {
    phone: client.pending_phone ?? client.phone,
    email: client.pending_email ?? client.email,
    ...Object.fromEntries(client.pending_opt_ins.map((channel) => [`${channel}_opt_in`, true])),
  };
  return storeClient(scope, client, {
    ...(approve && approved),
    pending_opt_ins: [],
    pending_phone: null,
    pending_email: null,
  });
}
