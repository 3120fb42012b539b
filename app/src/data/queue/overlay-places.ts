import type { Alert, BookingType, Instant, Register, RegisterEntry } from '@studio/core';

import { type Away, isRefused, type Mark, type QueueItem, type Subject } from './items';

/** Who is on a register, and how they stand, once the queue has been applied in order. */

export interface Place {
  client: Subject['client'];
  notes: string;
  alerts: Alert[];
  booking: { id: string; type: BookingType; owed: string; make_up: boolean };
  present: boolean | null;
  marked_at: Instant | null;
  pack_id: string | null;
  first_visit: boolean;
  away: boolean;
  /** The make-up that missing this session gave. */
  make_up: 'none' | 'unspent' | 'spent';
  /** The booking that it was spent on. */
  spent_on?: string | null;
  /** Those that the client has had for other sessions of the term. */
  make_ups_earned: number;
}

/** Runs for every row at every tap, so it names each field: copying with `pick` took milliseconds. */
function placeOf(entry: RegisterEntry, away: boolean): Place {
  const { client, booking, make_up, alerts, present, marked_at, pack_id, first_visit } = entry;
  const spent = make_up?.booking_id === null ? 'unspent' : 'spent';
  return {
    client: { id: client.id, first_name: client.first_name, last_name: client.last_name },
    notes: client.notes,
    alerts,
    booking: { id: booking.id, type: booking.type, owed: booking.owed, make_up: booking.make_up },
    present,
    marked_at,
    pack_id,
    first_visit,
    away,
    make_up: make_up ? spent : 'none',
    spent_on: make_up?.booking_id,
    make_ups_earned: Math.max(0, entry.make_ups_earned - (make_up ? 1 : 0)),
  };
}

function newPlace(client: Subject['client'], booking: Place['booking']): Place {
  const unmarked = { present: null, marked_at: null, pack_id: null, first_visit: false };
  const seat = { away: false, make_up: 'none', make_ups_earned: 0 } as const;
  return { ...unmarked, ...seat, client, booking, notes: '', alerts: [] };
}

/** As on the server, a walk-in keeps the booking they turn out to have, unless it is an unused pack place. */
function bookedFor({ client, booking_id, walk_in }: Mark, place?: Place): Place | undefined {
  if (walk_in === undefined) return place;
  const { type, amount: owed, first_visit, make_up_for } = walk_in;
  const booking = { id: booking_id, type, owed, make_up: make_up_for !== undefined };
  if (place === undefined) return { ...newPlace(client, booking), first_visit };
  const paysInstead = type === 'drop_in' && place.booking.type === 'pack' && !place.pack_id;
  return paysInstead ? { ...place, booking } : place;
}

function afterMark(place: Place | undefined, item: QueueItem & Mark): Place | undefined {
  if (item.bulk === 'fill' && place?.present !== null) return place;
  // Only being marked present by name brings someone back.
  if (place?.away && (item.present !== true || item.bulk)) return place;
  const booked = bookedFor(item, place);
  if (booked === undefined) return undefined;
  const taken = isRefused(item) ? undefined : item.pack?.id;
  const pack_id = item.present === true ? (booked.pack_id ?? taken ?? null) : null;
  const make_up = booked.away && booked.make_up === 'unspent' ? 'none' : booked.make_up;
  return { ...booked, present: item.present, marked_at: item.at, pack_id, away: false, make_up };
}

function afterAway(place: Place, { at, make_up, instead }: QueueItem & Away): Place {
  const absent = { ...place, away: true, present: null, marked_at: at, pack_id: null };
  if (instead) return { ...absent, make_up: 'spent', spent_on: instead.booking_id };
  if (make_up === undefined || place.make_up === 'spent') return absent;
  return { ...absent, make_up: make_up ? 'unspent' : 'none' };
}

function placeAfter(place: Place | undefined, item: QueueItem): Place | undefined {
  const isOvertaken = item.state === 'sent' && item.at < (place?.marked_at ?? '');
  if (item.kind === 'mark') return isOvertaken ? place : afterMark(place, item);
  if (place === undefined || isRefused(item)) return place;
  if (item.kind === 'removal') return place.booking.id === item.booking_id ? undefined : place;
  if (item.kind === 'back') return { ...place, away: false, make_up: 'none' };
  return item.kind === 'away' && !isOvertaken ? afterAway(place, item) : place;
}

/** The place that a swap books in its other session. */
function swappedIn(item: QueueItem, sessionId: string): Place | undefined {
  if (item.kind !== 'away' || item.instead?.session.id !== sessionId) return undefined;
  const booking = { id: item.instead.booking_id, owed: '0', make_up: true };
  return newPlace(item.client, { ...booking, type: 'drop_in' });
}

/** What is done at another register can book a place here, or spend or return this one's make-up. */
function placeAfterOther(
  place: Place | undefined,
  item: QueueItem,
  sessionId: string,
): Place | undefined {
  if (isRefused(item)) return place;
  if (place === undefined) return swappedIn(item, sessionId);
  if (item.kind === 'mark' && item.walk_in?.make_up_for === sessionId) {
    return { ...place, make_up: 'spent', spent_on: item.booking_id };
  }
  const returns = item.kind === 'removal' && item.booking_id === place.spent_on;
  return returns ? { ...place, make_up: 'unspent', spent_on: null } : place;
}

/** By client id. */
export function layOverPlaces(register: Register, items: readonly QueueItem[]): Map<string, Place> {
  const { session, entries, away } = register;
  const listed = [
    ...entries.map((entry) => placeOf(entry, false)),
    ...away.map((entry) => placeOf(entry, true)),
  ];
  const places = new Map(listed.map((place) => [place.client.id, place]));
  for (const item of items) {
    const before = places.get(item.client.id);
    const place =
      item.session.id === session.id
        ? placeAfter(before, item)
        : placeAfterOther(before, item, session.id);
    if (place) places.set(item.client.id, place);
    else places.delete(item.client.id);
  }
  return places;
}
