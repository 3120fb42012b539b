import {
  type Client,
  type ClientAlert,
  type Day,
  distinctAlerts,
  fold,
  fullName,
  type Pack,
  packToUse,
  type Register,
  usableSessions,
} from '@studio/core';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import sortedIndexBy from 'lodash/sortedIndexBy';

import { isRefused, type QueueItem, type Subject } from './items';
import type { Balances } from './overlay-balances';
import { layOverPlaces, type Place } from './overlay-places';
import { earningElsewhere } from './overlay-seats';

/** What the screens show is the server's data with the queue laid over it by these functions. */

export interface Debt {
  /** All that is due from the client. */
  owed: string;
  /** The booking or pack that they are here on, which a payment goes to first. */
  ref_id: string;
  owed_on_ref: string;
}

export interface RegisterLine extends Place {
  /** Pack sessions that the client can use on this date. */
  pack_left: number;
  debt: Debt | undefined;
  /** The server refused something done on this line. */
  refused: boolean;
}

export interface RegisterView extends Omit<Register, 'entries' | 'away'> {
  /** Client ids, by name. Those who are away come last. */
  order: string[];
  lines: Record<string, RegisterLine>;
}

/** The studio's lists, with the queue laid over them. One that was never read is left out. */
interface StudioLists {
  packs: readonly Pack[];
  balances?: Balances;
  alerts?: readonly ClientAlert[];
}

function sortName(client: Subject['client']): string {
  return fold(fullName(client));
}

function owedAfter(items: readonly QueueItem[], refId: string, owed: string): string {
  return items.reduce(
    (least, item) =>
      item.kind === 'payment' &&
      item.ref_id === refId &&
      !isRefused(item) &&
      Number(item.still_owed) < Number(least)
        ? item.still_owed
        : least,
    owed,
  );
}

export function layOverPacks(packs: Pack[], items: readonly QueueItem[]): Pack[] {
  const payments = items.filter(({ kind }) => kind === 'payment');
  const left = new Map<string, number>();
  for (const item of items) {
    if (item.kind === 'mark' && item.pack && !isRefused(item)) {
      left.set(item.pack.id, item.pack.sessions_left);
    }
  }
  if (left.size === 0 && payments.length === 0) return packs;
  return packs.map((pack) => {
    const owed = owedAfter(payments, pack.id, pack.owed);
    const sessions_left = left.get(pack.id) ?? pack.sessions_left;
    return { ...pack, sessions_left, owed, paid: Number(owed) === 0 };
  });
}

export function layOverClients(
  clients: Client[],
  items: readonly QueueItem[],
  studioId: string,
): Client[] {
  const all = [...clients];
  for (const item of items) {
    if (item.kind !== 'client' || all.some(({ id }) => id === item.client.id)) continue;
    all.splice(sortedIndexBy(all, item.client, sortName), 0, {
      ...item.client,
      studio_id: studioId,
      phone: item.phone,
      email: null,
      sms_opt_in: false,
      email_opt_in: false,
      whatsapp_opt_in: false,
      tags: [],
      notes: '',
      source: 'manual',
      pending_phone: null,
      pending_email: null,
      deleted_at: null,
    });
  }
  return all;
}

function debtOf(
  { client, booking, pack_id }: Place,
  { packs, balances }: StudioLists,
  day: Day,
): Debt | undefined {
  const inUse = packs.find(({ id }) => id === pack_id) ?? packToUse(packs, day);
  const bought = (booking.type === 'pack' ? inUse : undefined) ?? booking;
  const owed = balances ? (balances.get(client.id) ?? '0') : bought.owed;
  return Number(owed) > 0 ? { ref_id: bought.id, owed_on_ref: bought.owed, owed } : undefined;
}

export function layOverRegister(
  register: Register,
  { packs, balances, alerts }: StudioLists,
  items: readonly QueueItem[],
): RegisterView {
  const { session, term_status, entries } = register;
  const places = layOverPlaces(register, items);
  const packsOf = groupBy(packs, 'client_id');
  const alertsOf = alerts && groupBy(alerts, 'client_id');
  const itemsOf = groupBy(items, ({ client }) => client.id);

  const lines = mapValues(Object.fromEntries(places), (unpaid, clientId): RegisterLine => {
    const ownItems = itemsOf[clientId] ?? [];
    const ownPacks = packsOf[clientId] ?? [];
    const owed = owedAfter(ownItems, unpaid.booking.id, unpaid.booking.owed);
    const place = { ...unpaid, booking: { ...unpaid.booking, owed } };
    return {
      ...place,
      alerts: alertsOf ? distinctAlerts(alertsOf[clientId] ?? []) : place.alerts,
      make_ups_earned: place.make_ups_earned + earningElsewhere(ownItems, session, clientId),
      pack_left: usableSessions(ownPacks, session.date),
      debt: debtOf(place, { packs: ownPacks, balances }, session.date),
      refused: ownItems.some((item) => isRefused(item) && item.session.id === session.id),
    };
  });

  const listed = [...places.values()];
  const order = sortBy(listed, ['away', ({ client }) => sortName(client), 'client.id']).map(
    ({ client }) => client.id,
  );
  const coming = listed.filter(({ away }) => !away).length;
  const booked_count = session.booked_count + coming - entries.length;
  return { session: { ...session, booked_count }, term_status, order, lines };
}
