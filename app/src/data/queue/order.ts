import type { Attendance, Instant } from '@studio/core';
import sumBy from 'lodash/sumBy';
import uniqBy from 'lodash/uniqBy';

import { type Change, isRefused, isUnsent, type QueueItem, type Subject } from './items';

/** How items bear on one another. */

function bookingNamedBy(change: Change): string | undefined {
  if (change.kind === 'client') return undefined;
  return change.kind === 'payment' ? change.ref_id : change.booking_id;
}

function onSameLine(one: QueueItem, other: QueueItem): boolean {
  return one.client.id === other.client.id && one.session.id === other.session.id;
}

function dependsOn(item: QueueItem, earlier: QueueItem): boolean {
  if (earlier.kind === 'client') return earlier.client.id === item.client.id;
  if (earlier.kind === 'away') {
    const undoes = item.kind === 'back' && onSameLine(item, earlier);
    const swap = earlier.instead;
    return undoes || (swap !== undefined && swap.booking_id === bookingNamedBy(item));
  }
  if (earlier.kind !== 'mark' || earlier.booking_id !== bookingNamedBy(item)) return false;
  // There is no class left for the money to wait for, so it goes on account.
  if (item.kind === 'payment' && earlier.refusal?.code === 'session_cancelled') return false;
  // Money taken on a booking that has gone waits to hear what it is now for.
  const bookingGone = item.kind === 'payment' && earlier.refusal?.code === 'not_booked';
  return earlier.walk_in !== undefined || bookingGone;
}

/** The unsent items that cannot go until this one has. */
export function heldBehind(items: readonly QueueItem[], first: QueueItem): QueueItem[] {
  return items
    .slice(items.indexOf(first) + 1)
    .filter((item) => isUnsent(item) && dependsOn(item, first));
}

/** What goes if this item is discarded. Money is kept for as long as there is a client to have paid it. */
export function lostWith(items: readonly QueueItem[], first: QueueItem): QueueItem[] {
  const held = heldBehind(items, first);
  return first.kind === 'client' ? held : held.filter(({ kind }) => kind !== 'payment');
}

/** What is waiting and not held back by a refusal, in the order it will be sent. */
export function sendable(items: readonly QueueItem[]): QueueItem[] {
  const held = new Set(items.filter(isRefused).flatMap((item) => heldBehind(items, item)));
  return items.filter((item) => item.state === 'waiting' && !held.has(item));
}

/** The unsent payments taken at a mark's register on its booking, when `change` books afresh. */
export function paymentsToCarry(
  items: readonly QueueItem[],
  refused: QueueItem,
  change: Change,
): QueueItem[] {
  if (refused.kind !== 'mark' || change.kind !== 'mark') return [];
  if (refused.booking_id === change.booking_id) return [];
  return items.flatMap((item) =>
    item.kind === 'payment' &&
    isUnsent(item) &&
    item.ref_id === refused.booking_id &&
    item.session.id === refused.session.id
      ? { ...item, ref_id: change.booking_id }
      : [],
  );
}

function sessionBookedBy(item: QueueItem): Subject['session'] {
  return (item.kind === 'away' ? item.instead?.session : undefined) ?? item.session;
}

/** The cost of everything refused for want of credits. A client is charged once in a term. */
export function creditsNeeded(items: readonly QueueItem[]): number {
  const refused = items.filter(({ refusal }) => refusal?.code === 'insufficient_credits');
  const charges = uniqBy(refused, (item) => `${item.client.id} ${sessionBookedBy(item).term_id}`);
  return sumBy(charges, ({ refusal }) => refusal?.needed ?? 1);
}

/** A refused mark needs no attention once the instructor has marked that client again. */
export function withoutReplacedMarks(items: QueueItem[]): QueueItem[] {
  const isReplaced = (item: QueueItem, index: number): boolean =>
    isRefused(item) &&
    item.kind === 'mark' &&
    item.walk_in === undefined &&
    items.slice(index + 1).some((later) => later.kind === 'mark' && onSameLine(later, item));
  return items.filter((item, index) => !isReplaced(item, index));
}

/** The server moves a stamp back to its own time, which a phone knows to within this. */
const CLOCK_ERROR_MS = 1000;

type Stamped = Pick<Attendance, 'present'> & { marked_at: Instant | null };

/** Whether the mark that stands is this phone's, and not a like one from another phone. */
export function isOwnMark(standing: Stamped, own: Stamped): boolean {
  const movedBack = Date.parse(own.marked_at ?? '') - Date.parse(standing.marked_at ?? '');
  return standing.present === own.present && movedBack >= 0 && movedBack <= CLOCK_ERROR_MS;
}

/** Takes in the row that stands on the server after a mark, which may be another phone's. */
export function withStandingMark(
  items: readonly QueueItem[],
  sent: QueueItem & { kind: 'mark' },
  { present, marked_at, booking_id }: Attendance,
): QueueItem[] {
  const alreadyBooked = sent.walk_in !== undefined && booking_id !== sent.booking_id;
  const stranded = new Set(alreadyBooked ? heldBehind(items, sent) : []);
  const own = { present: sent.present, marked_at: sent.at };
  const gaveWay = sent.bulk === 'fill' && !isOwnMark({ present, marked_at }, own);
  return items.flatMap((item): QueueItem[] => {
    if (item === sent) {
      const pack = present === sent.present ? sent.pack : undefined;
      return [{ ...sent, state: 'sent', present, at: marked_at, pack }];
    }
    if (gaveWay && item.kind === 'mark' && item.bulk === 'undo' && onSameLine(item, sent))
      return [];
    if (!stranded.has(item)) return [item];
    // Removing a walk-in must never cancel a booking that was made elsewhere.
    if (item.kind === 'removal') return [];
    return [item.kind === 'payment' ? { ...item, ref_id: booking_id } : item];
  });
}
