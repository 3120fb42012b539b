import { randomUUID } from 'node:crypto';

import type { Removal, Session, SignupRequest } from '@studio/core';

import type { Scope, Store } from '../../db/store';
import { bookingsWhere } from '../../features/bookings/bookings';
import { sessionsWhere, sessionView } from '../../features/schedule/sessions';
import type { RefundNotice } from '../../gateways/receipts/verdict';
import type { CreditModel, ModelBooking } from './model';

/** What the random steps choose from. */
export interface World {
  model: CreditModel;
  now: string;
  clients: string[];
  sessions: Session[];
  pending: SignupRequest[];
  /** Paid for in a store, whether or not the receipt has been sent. */
  purchases: string[];
  notices: RefundNotice[];
  /** Counts an outcome, so that the test can tell that it met each one. */
  saw: (outcome: string) => void;
  /** One of the latest few, so that steps keep meeting the same terms and clients. */
  pick: <Item>(items: readonly Item[], among?: number) => Item | undefined;
}

/** One thing that happens: on the server, and then to the model. */
export interface Step {
  /** Before the step's own write, and outside it. */
  first?: (store: Store) => Promise<unknown>;
  run: (scope: Scope) => Promise<unknown>;
  expect?: (model: CreditModel) => void;
  /** Only if it was carried out. */
  afterwards?: (scope: Scope) => unknown;
  /** What the app would quote beforehand. */
  quote?:
    { adding: string[]; to: string } | { activating: string } | { removal: Removal } | 'rehearsal';
  /** A client's step that the balance stopped: it is left waiting, and not refused. */
  waited?: boolean;
}

export type Plan = (world: World) => Step | undefined;

export function placeIn(session: Session, client: string, id: string = randomUUID()): ModelBooking {
  return { id, client, term: session.term_id, class: session.class_id, session: session.id };
}

export async function readSessions(scope: Scope, world: World, term_id: string): Promise<void> {
  const known = new Set(world.sessions.map(({ id }) => id));
  const added = (await sessionsWhere(scope, { term_id })).filter(({ id }) => !known.has(id));
  world.sessions.push(...added.map((session) => sessionView(scope, session)));
}

/**
 * For a step whose bookings follow rules that are not about credits, such as which of two doubles
 * stays. The model takes the client's bookings from the server, and still works out their cost.
 */
export async function readBookings(
  scope: Scope,
  client_id: string,
): Promise<(model: CreditModel) => void> {
  const live = await bookingsWhere(scope, { client_id, status: 'booked' });
  const marks = await scope.db
    .selectFrom('attendance')
    .select('booking_id')
    .where((eb) => eb.and({ client_id, present: true }))
    .execute();
  return (model) => {
    model.remove(({ client }) => client === client_id);
    for (const { id, term_id, class_id, session_id, starts_on } of live) {
      const marked = marks.some(({ booking_id }) => booking_id === id);
      const place = { term: term_id, class: class_id, session: session_id, from: starts_on };
      model.bookings.push({ ...place, id, client: client_id, marked });
    }
  };
}
