import { spacesLeft, type TermStatus, termStatusOn } from '@studio/core';
import { groupBy, keyBy } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { SessionRow } from '../../db/tables/schedule';
import type { SeatRow } from '../../db/tables/seats';
import type { SignupRow } from '../../db/tables/signups';
import { type TermPlace, termPlaces } from '../seats/availability';
import { holdSeats } from '../seats/holds';
import { SEAT_COLUMNS, seatKey, writeSeats } from '../seats/seats';

type Asked = Pick<SignupRow, 'client_id' | 'session_id'>;

export function holdsSeats({ stage }: SignupRow): boolean {
  return stage === 'offered' || stage === 'needs_credit';
}

/** A class's pending requests beside its seats. It keeps count of what is held through it. */
export class Queue {
  private readonly seats: Map<string, SeatRow>;
  private readonly sessionById: Partial<Record<string, SessionRow>>;
  private readonly toStart: Set<SessionRow>;

  constructor(
    readonly place: TermPlace,
    readonly termStatus: TermStatus,
    /** Oldest first. */
    readonly requests: SignupRow[],
    seats: readonly SeatRow[],
    private readonly enrolled: ReadonlySet<string>,
  ) {
    this.seats = new Map(seats.map((seat) => [seatKey(seat), seat]));
    this.sessionById = keyBy(place.sessions, 'id');
    this.toStart = new Set(place.ahead);
  }

  sessionOf({ session_id }: Pick<Asked, 'session_id'>): SessionRow | undefined {
    return session_id === null ? undefined : this.sessionById[session_id];
  }

  /** The sessions yet to start that it asks for. */
  wantedBy(request: Asked): SessionRow[] {
    if (request.session_id === null) return this.place.ahead;
    const session = this.sessionOf(request);
    return session && this.toStart.has(session) ? [session] : [];
  }

  seatIn(session_id: string, { client_id }: Asked): SeatRow | undefined {
    return this.seats.get(seatKey({ session_id, client_id }));
  }

  /** The client has the place already, even if they are away from it. */
  hasPlace(request: Asked): boolean {
    if (request.session_id === null) return this.enrolled.has(request.client_id);
    return (this.seatIn(request.session_id, request)?.state ?? 'held') !== 'held';
  }

  /** The sessions in which it has no seat and would find none. */
  blocking(request: Asked): SessionRow[] {
    return this.wantedBy(request).filter((session) => this.isBlockedIn(session, request));
  }

  fits(request: Asked): boolean {
    return !this.wantedBy(request).some((session) => this.isBlockedIn(session, request));
  }

  heldFor({ id }: SignupRow): SeatRow[] {
    return [...this.seats.values()].filter(({ request_id }) => request_id === id);
  }

  /** Holds each seat that the request lacks and that is free. */
  async hold(scope: Scope, request: SignupRow): Promise<void> {
    const { id: request_id, client_id } = request;
    const sessions = this.wantedBy(request).filter(
      (session) => spacesLeft(session) > 0 && !this.seatIn(session.id, request),
    );
    if (sessions.length === 0) return;
    await holdSeats(scope, [{ request_id, client_id, sessions }]);
    for (const session of sessions) {
      const key = { session_id: session.id, client_id };
      this.seats.set(seatKey(key), { ...key, state: 'held', booking_id: null, request_id });
      session.held_count++;
    }
  }

  async release(scope: Scope, seats: readonly SeatRow[]): Promise<void> {
    await writeSeats(scope, { remove: seats });
    for (const seat of seats) {
      this.seats.delete(seatKey(seat));
      const session = this.sessionOf(seat);
      if (session) session.held_count--;
    }
  }

  private isBlockedIn(session: SessionRow, request: Asked): boolean {
    return spacesLeft(session) === 0 && !this.seatIn(session.id, request);
  }
}

/** Oldest first. */
export function pendingIn(scope: Scope, classIds: readonly string[]): Promise<SignupRow[]> {
  return scope.db
    .selectFrom('signup_requests')
    .selectAll()
    .where('class_id', 'in', classIds)
    .where('status', '=', 'pending')
    .orderBy('requested_at')
    .orderBy('id')
    .execute();
}

/** By class, for those of these classes that still exist. */
export async function queuesOf(
  scope: Scope,
  classIds: readonly string[],
  pending: readonly SignupRow[],
): Promise<Map<string, Queue>> {
  const { db } = scope;
  if (classIds.length === 0) return new Map();
  const places = await termPlaces(scope, classIds);
  const seats = await db
    .selectFrom('seats')
    .select(SEAT_COLUMNS)
    .where(
      'session_id',
      'in',
      db.selectFrom('sessions').select('id').where('class_id', 'in', classIds),
    )
    .execute();
  const enrolments = await db
    .selectFrom('bookings')
    .select(['class_id', 'client_id'])
    .where('class_id', 'in', classIds)
    .where('session_id', 'is', null)
    .where('status', '=', 'booked')
    .execute();

  const [requestsOf, seatsIn] = [groupBy(pending, 'class_id'), groupBy(seats, 'session_id')];
  const enrolledIn = groupBy(enrolments, 'class_id');
  return new Map(
    places.map((place) => {
      const { id } = place.template;
      const status = termStatusOn(place.term, scope.today);
      const taken = place.sessions.flatMap((session) => seatsIn[session.id] ?? []);
      const enrolled = new Set(enrolledIn[id]?.map(({ client_id }) => client_id));
      return [id, new Queue(place, status, requestsOf[id] ?? [], taken, enrolled)];
    }),
  );
}
