import type { Scope } from '../../db/store';
import { planSeats } from './seating';

async function wrongCounts(scope: Scope): Promise<string[]> {
  const sessions = await scope.db
    .selectFrom('sessions')
    .leftJoin('seats', 'seats.session_id', 'sessions.id')
    .select(({ fn }) => [
      'id',
      'booked_count',
      'held_count',
      fn.countAll<number>().filterWhere('state', '=', 'booked').as('booked'),
      fn.countAll<number>().filterWhere('state', '=', 'held').as('held'),
    ])
    .groupBy(['id', 'booked_count', 'held_count'])
    .execute();
  return sessions
    .filter((row) => row.booked !== row.booked_count || row.held !== row.held_count)
    .map(
      ({ id, booked_count, held_count, booked, held }) =>
        `Session ${id} counts ${booked_count} booked and ${held_count} held, but its seats are ${booked} and ${held}.`,
    );
}

async function wrongSeats(scope: Scope): Promise<string[]> {
  const found: string[] = [];
  for (const { id } of await scope.db.selectFrom('classes').select('id').execute()) {
    const { add, save, remove } = await planSeats(scope, { classIds: [id] });
    for (const { booking_id, session_id } of [...add, ...save]) {
      found.push(`Booking ${String(booking_id)} lacks its seat in session ${session_id}.`);
    }
    for (const { client_id, session_id } of remove) {
      found.push(`Client ${client_id} has a seat in session ${session_id}, but no booking for it.`);
    }
  }
  return found;
}

/** A seat may follow its session to before the booking's first day, but none comes unasked. */
async function missingTermSeats(scope: Scope): Promise<string[]> {
  const gaps = await scope.db
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.class_id', 'bookings.class_id')
    .leftJoin('seats', (join) =>
      join
        .onRef('seats.session_id', '=', 'sessions.id')
        .onRef('seats.client_id', '=', 'bookings.client_id'),
    )
    .select(['bookings.id', 'sessions.id as session_id'])
    .where((eb) => eb.and({ type: 'term', status: 'booked', starts_on: null, state: null }))
    .execute();
  return gaps.map(({ id, session_id }) => `Booking ${id} lacks its seat in session ${session_id}.`);
}

async function strayMakeUps(scope: Scope): Promise<string[]> {
  const unpaid = await scope.db
    .selectFrom('bookings')
    .innerJoin('make_ups', 'make_ups.id', 'bookings.make_up_id')
    .select(['bookings.id', 'booking_id'])
    .where('status', '=', 'booked')
    .execute();
  return unpaid
    .filter(({ id, booking_id }) => id !== booking_id)
    .map(({ id }) => `Booking ${id} stands on a make-up that is not spent on it.`);
}

export async function seatMismatches(scope: Scope): Promise<string[]> {
  return [
    ...(await wrongCounts(scope)),
    ...(await wrongSeats(scope)),
    ...(await missingTermSeats(scope)),
    ...(await strayMakeUps(scope)),
  ];
}
