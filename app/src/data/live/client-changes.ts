import {
  alertApi,
  attendanceApi,
  bookingApi,
  type Client,
  clientApi,
  clientPageApi,
  creditApi,
  type Endpoint,
  fold,
  formApi,
  fullName,
  packApi,
  paymentApi,
  type Register,
  revenueApi,
  seatApi,
  signupApi,
} from '@studio/core';
import { hashKey, type Query } from '@tanstack/react-query';
import mapValues from 'lodash/mapValues';
import sortedIndexBy from 'lodash/sortedIndexBy';

import { keyFor, queryClient } from '../cache/query-client';
import { patch } from './refresh';

/** A change to clients comes with their rows, so most reads need not be asked for again. */

const LIST_KEY = keyFor(clientApi.list, 'all', { query: {} });

function pathsOf(...endpoints: Endpoint[]): Set<unknown> {
  return new Set(endpoints.map(({ path }) => path));
}

/** These look a client up, and show none of their details. */
const SHOW_NO_DETAILS = pathsOf(
  alertApi.list,
  attendanceApi.list,
  bookingApi.list,
  packApi.list,
  paymentApi.account,
  paymentApi.listPurchases,
  seatApi.attendance,
  seatApi.coming,
  seatApi.makeUps,
  formApi.listResponses,
  creditApi.standings,
  creditApi.billing,
  revenueApi.glance,
);

/** These show a client's details only beside their id. */
const SHOW_DETAILS_BY_ID = pathsOf(
  signupApi.list,
  clientPageApi.listChanges,
  clientPageApi.listNotices,
);

function listWith(listed: Client[], changed: readonly Client[]): Client[] {
  const list = listed.filter(({ id }) => !changed.some((client) => client.id === id));
  for (const client of changed.filter(({ deleted_at }) => deleted_at === null)) {
    list.splice(
      sortedIndexBy(list, client, (each) => fold(fullName(each))),
      0,
      client,
    );
  }
  return list;
}

function registerWith(register: Register, changed: readonly Client[]): Register {
  const latest = (entry: { client?: Client }): Client | undefined =>
    changed.find(({ id }) => id === entry.client?.id);
  const isListing = (part: unknown): part is { client?: Client }[] =>
    Array.isArray(part) && part.some(latest);
  if (!Object.values(register).some(isListing)) return register;
  return mapValues(register, (part: unknown) =>
    isListing(part) ? part.map((each) => ({ ...each, client: latest(each) ?? each.client })) : part,
  ) as Register;
}

/** Gives a function that brings a read up to date with these clients, or says that it cannot. */
export function clientPatcher(changed: readonly Client[]): (query: Query) => boolean {
  const listed = queryClient.getQueryData<Client[]>(LIST_KEY) ?? [];
  const onlyEdited = changed.every(
    ({ id, deleted_at }) => deleted_at === null && listed.some((client) => client.id === id),
  );
  const noneDeleted = changed.every(({ deleted_at }) => deleted_at === null);

  return (query) => {
    const [path] = query.queryKey;
    if (query.queryHash === hashKey(LIST_KEY)) {
      patch<Client[]>(query, (list) => listWith(list, changed));
    } else if (!noneDeleted) {
      return false;
    } else if (path === clientApi.get.path) {
      patch<Client>(query, (shown) => changed.find(({ id }) => id === shown.id) ?? shown);
    } else if (path === attendanceApi.register.path) {
      patch<Register>(query, (register) => registerWith(register, changed));
    } else if (SHOW_DETAILS_BY_ID.has(path)) {
      const shown = JSON.stringify(query.state.data ?? null);
      return query.state.fetchStatus === 'idle' && !changed.some(({ id }) => shown.includes(id));
    } else {
      return onlyEdited && SHOW_NO_DETAILS.has(path);
    }
    return true;
  };
}
