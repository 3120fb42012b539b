import { covers } from '@studio/core';
import { groupBy, keyBy, mapValues, maxBy, uniq } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { BookingRow } from '../../db/tables/bookings';
import type { SessionRow } from '../../db/tables/schedule';
import type { SeatRow } from '../../db/tables/seats';
import { withdrawMakeUps } from './make-ups';
import { seatKey, seatsIn, writeSeats } from './seats';

type Timed = Pick<SessionRow, 'id' | 'class_id' | 'date' | 'starts_at' | 'cancelled_by'>;

interface Change {
  classIds: readonly string[];
  /** When bookings changed: whose they are. */
  clientIds?: readonly string[];
  /** When sessions changed: which, and whether they are new and so have no seats yet. */
  sessionIds?: readonly string[];
  areNew?: boolean;
}

export interface SeatPlan {
  add: SeatRow[];
  save: SeatRow[];
  remove: SeatRow[];
  /** Of those to remove, the ones that a term place had. */
  uncovered: SeatRow[];
}

/** Where bookings overlap, a term place stands before a single one, and a live before an ended. */
function standing({ type, status }: BookingRow): number {
  return (type === 'term' ? 2 : 0) + (status === 'booked' ? 1 : 0);
}

/**
 * Dates choose a term place's seats once: when the place or the session is new, or when it takes
 * over from another term place. From then on a seat follows its session wherever that moves.
 */
function hasClaim(
  booking: BookingRow,
  session: Timed,
  seatedBy: BookingRow | undefined,
  isNew: boolean,
): boolean {
  if (booking === seatedBy) return covers({ ...booking, starts_on: null }, session);
  const takesOver = seatedBy?.type === 'term' && booking.status === 'booked';
  return (booking.type !== 'term' || isNew || takesOver) && covers(booking, session);
}

/** A seat outlives its booking where the client came, or was deleted once the session had begun. */
async function withoutHistory(
  scope: Scope,
  unclaimed: SeatRow[],
  sessions: Timed[],
): Promise<SeatRow[]> {
  if (unclaimed.length === 0) return [];
  const clientIds = uniq(unclaimed.map(({ client_id }) => client_id));
  const visits = await scope.db
    .selectFrom('attendance')
    .select(['session_id', 'client_id'])
    .where('session_id', 'in', uniq(unclaimed.map(({ session_id }) => session_id)))
    .where('present', '=', true)
    .execute();
  const deleted = await scope.db
    .selectFrom('clients')
    .select(['id', 'deleted_at'])
    .where('id', 'in', clientIds)
    .where('deleted_at', 'is not', null)
    .$narrowType<{ deleted_at: string }>()
    .execute();
  const beforeDeletion = deleted.flatMap(({ id: client_id, deleted_at }) =>
    sessions
      .filter(({ starts_at, cancelled_by }) => cancelled_by === null && starts_at <= deleted_at)
      .map(({ id: session_id }) => ({ session_id, client_id })),
  );
  const history = new Set([...visits, ...beforeDeletion].map(seatKey));
  return unclaimed.filter((seat) => !history.has(seatKey(seat)));
}

/** What must change for the seats to agree with the bookings and sessions. */
export async function planSeats(
  scope: Scope,
  { classIds, clientIds, sessionIds, areNew = false }: Change,
): Promise<SeatPlan> {
  const { db } = scope;
  let bookingQuery = db.selectFrom('bookings').selectAll().where('class_id', 'in', classIds);
  if (clientIds) bookingQuery = bookingQuery.where('client_id', 'in', clientIds);
  const bookings = await bookingQuery.execute();
  if (bookings.length === 0) return { add: [], save: [], remove: [], uncovered: [] };

  let sessionQuery = db
    .selectFrom('sessions')
    .select(['id', 'class_id', 'date', 'starts_at', 'cancelled_by'])
    .where('class_id', 'in', classIds);
  if (sessionIds) sessionQuery = sessionQuery.where('id', 'in', sessionIds);
  const sessions = await sessionQuery.execute();
  // By a list of ids: with a join, PostgreSQL loops over a studio that it has no statistics for.
  const seats = await seatsIn(
    scope,
    sessions.map(({ id }) => id),
    clientIds,
  );

  const seatAt = mapValues(groupBy(seats, 'session_id'), (own) => keyBy(own, 'client_id'));
  const seated = new Set(seats.map(({ booking_id }) => booking_id));
  const isNewPlace = ({ id, status }: BookingRow): boolean =>
    clientIds !== undefined && status === 'booked' && !seated.has(id);
  const sessionsOf = groupBy(sessions, 'class_id');

  const add: SeatRow[] = [];
  const save: SeatRow[] = [];
  const unclaimed: SeatRow[] = [];
  for (const own of Object.values(groupBy(bookings, (row) => row.class_id + row.client_id))) {
    const [{ class_id, client_id }] = own as [BookingRow];
    for (const session of sessionsOf[class_id] ?? []) {
      const session_id = session.id;
      const seat = seatAt[session_id]?.[client_id];
      const seatedBy = seat && own.find(({ id }) => id === seat.booking_id);
      const claims = own.filter((booking) =>
        hasClaim(booking, session, seatedBy, areNew || isNewPlace(booking)),
      );
      const claim = maxBy(
        claims,
        (booking) => 2 * standing(booking) + Number(booking === seatedBy),
      );
      if (claim && claim !== seatedBy) {
        const state = seat?.state === 'away' && claim.type === 'term' ? 'away' : 'booked';
        (seat ? save : add).push({
          session_id,
          client_id,
          state,
          booking_id: claim.id,
          request_id: null,
        });
      } else if (!claim && seat && seat.state !== 'held') {
        unclaimed.push(seat);
      }
    }
  }
  const remove = await withoutHistory(scope, unclaimed, sessions);
  const places = new Set<string | null>(
    bookings.filter(({ type }) => type === 'term').map(({ id }) => id),
  );
  const uncovered = remove.filter(({ booking_id }) => places.has(booking_id));
  return { add, save, remove, uncovered };
}

/** Brings seats in line after any change to bookings or sessions. */
export async function reseat(scope: Scope, change: Change): Promise<void> {
  if (change.classIds.length === 0 || change.sessionIds?.length === 0) return;
  const plan = await planSeats(scope, change);
  await writeSeats(scope, plan);
  await withdrawMakeUps(scope, plan.uncovered);
}

/** Ends an absence, and withdraws its make-up unless that is spent. The caller checks for room. */
export async function retakeSeat(
  scope: Scope,
  seat: Omit<SeatRow, 'state' | 'request_id'>,
): Promise<void> {
  await writeSeats(scope, { save: [{ ...seat, state: 'booked', request_id: null }] });
  await withdrawMakeUps(scope, [seat]);
}
