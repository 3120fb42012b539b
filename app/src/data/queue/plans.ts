import {
  type Currency,
  fromDecimal,
  type Pack,
  packToUse,
  type PaymentMethod,
  type Session,
  spacesLeft,
  toDecimal,
} from '@studio/core';
import pick from 'lodash/pick';

import type { Change, Mark, Subject } from './items';
import type { Debt, RegisterLine } from './overlay';
import type { Balances } from './overlay-balances';

/** Turns what the instructor does into changes, refusing by the same rules as the server. */

export interface RegisterContext {
  session: Session;
  /** With the queue laid over them. */
  packs: readonly Pack[];
  /** Likewise. Left out if the phone has never read them. */
  balances?: Balances;
  currency: Currency;
  newId: () => string;
}

export interface Payment {
  amount: string;
  method: PaymentMethod;
}

export interface WalkIn {
  client: Subject['client'];
  /** Given for someone who is not a client yet. */
  contact?: { phone: string | null };
  way: 'drop_in' | 'pack' | 'make_up' | 'free';
  /** Of a drop-in, where that is not the session's. */
  price?: string;
  /** For a make-up, the session that it was earned for. */
  missedSessionId?: string;
  paidBy?: PaymentMethod;
  overrideCapacity?: boolean;
}

export function subjectOf({ session }: RegisterContext, client: Subject['client']): Subject {
  return {
    client: pick(client, 'id', 'first_name', 'last_name'),
    session: pick(session, 'id', 'term_id', 'name', 'date', 'drop_in_price'),
  };
}

/** An amount once another has been added to it, or taken off. It never goes below nothing. */
function adjusted({ currency }: RegisterContext, amount: string, by: string, sign: 1 | -1): string {
  const sum = fromDecimal(amount, currency) + sign * fromDecimal(by, currency);
  return toDecimal(Math.max(0, sum), currency);
}

function balanceOf({ balances }: RegisterContext, clientId: string): string {
  return balances?.get(clientId) ?? '0';
}

function sessionTaken({ packs, session }: RegisterContext, clientId: string): Mark['pack'] {
  const own = packs.filter((pack) => pack.client_id === clientId);
  const pack = packToUse(own, session.date);
  return pack && { id: pack.id, sessions_left: pack.sessions_left - 1 };
}

function sessionReturned({ packs }: RegisterContext, packId: string | null): Mark['pack'] {
  const pack = packs.find(({ id }) => id === packId);
  return (
    pack && { id: pack.id, sessions_left: Math.min(pack.sessions_left + 1, pack.sessions_total) }
  );
}

export function planMark(
  context: RegisterContext,
  line: RegisterLine,
  present: boolean | null,
): Mark | 'pack_unavailable' {
  const subject = subjectOf(context, line.client);
  const mark: Mark = { ...subject, kind: 'mark', present, booking_id: line.booking.id };
  if (present !== true) return { ...mark, pack: sessionReturned(context, line.pack_id) };
  if (line.away) return { ...mark, places_taken: context.session.booked_count + 1 };
  if (line.booking.type !== 'pack' || line.pack_id !== null) return mark;
  const pack = sessionTaken(context, line.client.id);
  return pack ? { ...mark, pack } : 'pack_unavailable';
}

export function planPayment(
  context: RegisterContext,
  client: Subject['client'],
  { ref_id, owed_on_ref, owed }: Debt,
  { amount, method }: Payment,
): Change {
  return {
    ...subjectOf(context, client),
    kind: 'payment',
    payment_id: context.newId(),
    ref_id,
    amount,
    method,
    still_owed: adjusted(context, owed_on_ref, amount, -1),
    client_owes: adjusted(context, owed, amount, -1),
  };
}

export function planWalkIn(
  context: RegisterContext,
  { client, contact, way, price, missedSessionId, paidBy, overrideCapacity = false }: WalkIn,
): Change[] | 'pack_unavailable' | 'class_full' {
  const { session } = context;
  const pack = way === 'pack' ? sessionTaken(context, client.id) : undefined;
  if (way === 'pack' && pack === undefined) return 'pack_unavailable';
  if (spacesLeft(session, 'instructor') === 0 && !overrideCapacity) return 'class_full';

  const subject = subjectOf(context, client);
  const booking_id = context.newId();
  const amount =
    way === 'drop_in' ? (price ?? session.drop_in_price) : toDecimal(0, context.currency);
  const walk_in: Mark['walk_in'] = {
    type: way === 'pack' ? 'pack' : 'drop_in',
    amount,
    override_capacity: overrideCapacity,
    first_visit: contact !== undefined,
    places_taken: session.booked_count + 1,
    make_up_for: way === 'make_up' ? missedSessionId : undefined,
  };
  const client_owes = adjusted(context, balanceOf(context, client.id), amount, 1);
  const changes: Change[] = contact ? [{ ...subject, ...contact, kind: 'client' }] : [];
  changes.push({ ...subject, kind: 'mark', present: true, booking_id, walk_in, pack, client_owes });
  if (paidBy && Number(amount) > 0) {
    const debt = { ref_id: booking_id, owed_on_ref: amount, owed: client_owes };
    changes.push(planPayment(context, client, debt, { amount, method: paidBy }));
  }
  return changes;
}

/** The mark is cleared first, as a booking that was attended stays owed when it is cancelled. */
export function planRemoval(context: RegisterContext, line: RegisterLine): Change[] {
  const place = { ...subjectOf(context, line.client), booking_id: line.booking.id };
  const client_owes = adjusted(context, balanceOf(context, line.client.id), line.booking.owed, -1);
  return [
    { ...place, kind: 'mark', present: null, pack: sessionReturned(context, line.pack_id) },
    { ...place, kind: 'removal', places_taken: context.session.booked_count - 1, client_owes },
  ];
}

/** The same mark on a drop-in at the session's price, for an empty pack or a cancelled booking. */
export function asDropIn(mark: Mark, newId: () => string): Mark {
  return {
    ...mark,
    booking_id: mark.walk_in ? mark.booking_id : newId(),
    pack: undefined,
    walk_in: {
      override_capacity: false,
      first_visit: false,
      ...mark.walk_in,
      type: 'drop_in',
      amount: mark.session.drop_in_price,
      make_up_for: undefined,
    },
  };
}

export function planPayingInstead(context: RegisterContext, line: RegisterLine): Mark {
  const place = { ...subjectOf(context, line.client), booking_id: line.booking.id };
  const owed = balanceOf(context, line.client.id);
  const client_owes = adjusted(context, owed, context.session.drop_in_price, 1);
  return asDropIn({ ...place, kind: 'mark', present: true, client_owes }, context.newId);
}

export function overCapacity(change: Change): Change {
  const override = { override_capacity: true };
  if (change.kind === 'back') return { ...change, ...override };
  if (change.kind === 'away' && change.instead) {
    return { ...change, instead: { ...change.instead, ...override } };
  }
  if (change.kind === 'mark' && change.walk_in) {
    return { ...change, walk_in: { ...change.walk_in, ...override } };
  }
  return change;
}
