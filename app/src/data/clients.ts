import {
  type Client,
  clientApi,
  type ColumnUse,
  contactApi,
  filterBySearch,
  fold,
  type FollowUpReason,
  type LikelyMatch,
  matchFinder,
  type MergePreview,
  type Searchable,
  type SheetPreview,
} from '@studio/core';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { useCallback, useMemo } from 'react';

import { call } from './api';
import { type Read, useEntity, useRead, useReadAll } from './cache/reads';
import { writeHook } from './cache/use-write';
import { useQueue } from './queue/account-queue';
import { layOverClients } from './queue/overlay';
import { useStudio } from './sign-in';

/** Every client by name, those still in the queue too. The search runs on the phone. */
export function useClients(search = ''): Read<Client[]> {
  const studioId = useStudio().id;
  const queued = useQueue(({ items }) => items.filter(({ kind }) => kind === 'client'));
  const select = useCallback(
    (clients: Client[]) => filterBySearch(layOverClients(clients, queued, studioId), search),
    [queued, studioId, search],
  );
  return useReadAll(clientApi.list, { query: {} }, { select });
}

export function useClient(clientId: string | undefined): Read<Client> {
  return useEntity(clientApi, clientId);
}

/** Every tag in use, in alphabetical order. */
export function useTags(): string[] {
  const tags = useClients().data?.flatMap((client) => client.tags);
  return sortBy(uniqBy(tags, fold), fold);
}

type Finder = ReturnType<typeof matchFinder<Client>>;

/** By the list's first client, so that it is forgotten with the list. */
const finders = new WeakMap<object, { clients: Client[]; country: string; find: Finder }>();

/** Each row of a list of requests has its own copy of the clients, and they share one index. */
function finderFor(clients: Client[], country: string): Finder {
  const key = clients[0] ?? clients;
  const last = finders.get(key);
  if (last?.country === country && isEqual(last.clients, clients)) return last.find;
  const find = matchFinder(clients, country);
  finders.set(key, { clients, country, find });
  return find;
}

type Typed = { [Detail in Exclude<keyof Searchable, 'tags'>]?: string | null };

/** The clients, other than `ownId`, who may be this person, the likeliest first. */
export function useLikelyMatches(person: Typed, ownId?: string): LikelyMatch<Client>[] {
  const { country } = useStudio();
  const clients = useClients().data;
  const find = useMemo(() => finderFor(clients ?? [], country), [clients, country]);
  return find({
    first_name: person.first_name ?? '',
    last_name: person.last_name ?? '',
    phones: [person.phone ?? ''],
    emails: [person.email ?? ''],
  }).filter(({ client }) => client.id !== ownId);
}

/** Has the server read a spreadsheet into rows. Nothing is saved. */
export function previewSpreadsheet(
  multipart: FormData,
  { sheet, columns }: { sheet?: string; columns?: ColumnUse[] },
): Promise<SheetPreview> {
  const query = { sheet, columns: columns?.join(), unnamed: 'true' };
  return call(contactApi.previewFile, { query }, { multipart });
}

export function useMergePreview(id: string, other_id: string): Read<MergePreview> {
  return useRead(clientApi.previewMerge, { id, query: { other_id } });
}

/** Idle without a reason. */
export function useFollowUps(reason: FollowUpReason | ''): Read<{ client_ids: string[] }> {
  const query = { reason: reason || 'owes' };
  return useRead(clientApi.followUps, { query }, { enabled: reason !== '' });
}

/** The zip of everything. */
export async function fetchExport(): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array((await call(clientApi.exportAll, {}, { download: true })) as ArrayBuffer);
}

export const useCreateClient = writeHook(clientApi.create);
export const useUpdateClient = writeHook(clientApi.update);
export const useDeleteClient = writeHook(clientApi.remove);
export const useDeleteClients = writeHook(clientApi.removeMany);
export const useMergeClients = writeHook(clientApi.merge);
export const useRecordConsent = writeHook(clientApi.recordConsent);
export const useSettlePending = writeHook(clientApi.settlePending);
export const useImportContacts = writeHook(contactApi.import);
