import {
  type BookingType,
  type Client,
  type Day,
  fold,
  fullName,
  type Instant,
  type Pack,
  packToUse,
  type Register,
  type Session,
  usableSessions,
} from '@studio/core';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import sortBy from 'lodash/sortBy';
import sortedIndexBy from 'lodash/sortedIndexBy';

import { isRefused, type Mark, type QueueItem, type Subject } from './items';

/** What the screens show is the server's data with the queue laid over it by these functions. */

export interface Debt {
  /** The booking or pack it is owed on. */
  ref_id: string;
  owed: string;
}

interface Place {
  client: Subject['client'];
  notes: string;
  booking: { id: string; type: BookingType; owed: string };
  present: boolean | null;
  marked_at: Instant | null;
  pack_id: string | null;
  first_visit: boolean;
}

export interface RegisterLine extends Place {
  /** Pack sessions that the client can use on this date. */
  pack_left: number;
  debt: Debt | undefined;
  /** The server refused something done on this line. */
  refused: boolean;
}

export interface RegisterView extends Omit<Register, 'entries' | 'away'> {
  /** Client ids, by name. */
  order: string[];
  lines: Record<string, RegisterLine>;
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

export function layOverSessions(sessions: Session[], items: readonly QueueItem[]): Session[] {
  const taken = new Map<string, number>();
  for (const item of items) {
    if (isRefused(item) || item.kind === 'client' || item.kind === 'payment') continue;
    const places = item.kind === 'mark' ? item.walk_in?.places_taken : item.places_taken;
    if (places !== undefined) taken.set(item.session.id, places);
  }
  return sessions.map((each) => ({
    ...each,
    booked_count: taken.get(each.id) ?? each.booked_count,
  }));
}

/** As on the server, a walk-in keeps the booking they turn out to have, unless it is an unused pack place. */
function bookedFor({ client, booking_id, walk_in }: Mark, place?: Place): Place | undefined {
  if (walk_in === undefined) return place;
  const booking = { id: booking_id, type: walk_in.type, owed: walk_in.amount };
  if (place === undefined) {
    const unmarked = { present: null, marked_at: null, pack_id: null };
    return { ...unmarked, client, booking, notes: '', first_visit: walk_in.first_visit };
  }
  const paysInstead = walk_in.type === 'drop_in' && place.booking.type === 'pack' && !place.pack_id;
  return paysInstead ? { ...place, booking } : place;
}

function placeAfter(place: Place | undefined, item: QueueItem): Place | undefined {
  if (item.kind === 'removal') {
    return place?.booking.id === item.booking_id && !isRefused(item) ? undefined : place;
  }
  if (item.kind !== 'mark') return place;
  if (item.state === 'sent' && item.at < (place?.marked_at ?? '')) return place;
  if (item.bulk === 'fill' && place?.present !== null) return place;
  const booked = bookedFor(item, place);
  if (booked === undefined) return undefined;
  const taken = isRefused(item) ? undefined : item.pack?.id;
  const pack_id = item.present === true ? (booked.pack_id ?? taken ?? null) : null;
  return { ...booked, present: item.present, marked_at: item.at, pack_id };
}

function debtOf({ booking, pack_id }: Place, packs: readonly Pack[], day: Day): Debt | undefined {
  const inUse = packs.find(({ id }) => id === pack_id) ?? packToUse(packs, day);
  const bought = booking.type === 'pack' ? inUse : booking;
  return bought && Number(bought.owed) > 0 ? { ref_id: bought.id, owed: bought.owed } : undefined;
}

/** `packs` already have the queue laid over them. */
export function layOverRegister(
  { session, term_status, entries }: Register,
  packs: readonly Pack[],
  items: readonly QueueItem[],
): RegisterView {
  const places = new Map<string, Place>();
  for (const { client, booking, ...mark } of entries) {
    const { id, first_name, last_name, notes } = client;
    places.set(id, { ...mark, client: { id, first_name, last_name }, notes, booking });
  }
  const here = items.filter((item) => item.session.id === session.id);
  for (const item of here) {
    const place = placeAfter(places.get(item.client.id), item);
    if (place) places.set(item.client.id, place);
    else places.delete(item.client.id);
  }

  const packsOf = groupBy(packs, 'client_id');
  const payments = items.filter(({ kind }) => kind === 'payment');
  const refused = new Set(here.filter(isRefused).map(({ client }) => client.id));
  const lines = mapValues(Object.fromEntries(places), (unpaid, clientId): RegisterLine => {
    const { id, type, owed } = unpaid.booking;
    const place = { ...unpaid, booking: { id, type, owed: owedAfter(payments, id, owed) } };
    const own = packsOf[clientId] ?? [];
    return {
      ...place,
      pack_left: usableSessions(own, session.date),
      debt: debtOf(place, own, session.date),
      refused: refused.has(clientId),
    };
  });

  const clients = [...places.values()].map(({ client }) => client);
  const order = sortBy(clients, [sortName, 'id']).map(({ id }) => id);
  const booked_count = session.booked_count + places.size - entries.length;
  return { session: { ...session, booked_count }, term_status, order, lines };
}
