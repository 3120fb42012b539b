import type { Scope } from '../../db/store';
import type { ClassRow, SessionRow } from '../../db/tables/schedule';

const MAX_EVENTS = 2000;

export type CalendarSession = Pick<
  SessionRow,
  | 'id'
  | 'name'
  | 'starts_at'
  | 'duration_min'
  | 'location'
  | 'cancelled_by'
  | 'sequence'
  | 'updated_at'
> &
  Pick<ClassRow, 'address' | 'description'>;

/** A class's address is that of its usual place, so a session held elsewhere has none. */
export function addressOf(
  session: Pick<SessionRow, 'location'>,
  usual: Pick<ClassRow, 'location' | 'address'>,
): string {
  return session.location === usual.location ? usual.address : '';
}

/**
 * The public sessions of active terms, or one of them. A term that was closed early stays until
 * its last day, so that calendars learn of the cancellations. Those to come are kept first.
 */
export async function calendarSessions(
  { db, today }: Scope,
  id?: string,
): Promise<CalendarSession[]> {
  const sessions = db
    .selectFrom('sessions as s')
    .innerJoin('classes as c', 'c.id', 's.class_id')
    .select(['s.id', 's.name', 's.starts_at', 's.duration_min', 's.location', 's.cancelled_by'])
    .select(['s.sequence', 's.updated_at', 'c.location as usual', 'c.address', 'c.description'])
    .where('c.listed', '=', true)
    .where('s.term_id', 'in', (eb) =>
      eb
        .selectFrom('terms')
        .select('terms.id')
        .where('status', '!=', 'draft')
        .where('end_date', '>=', today),
    );
  const rows = await (id === undefined ? sessions : sessions.where('s.id', '=', id))
    .orderBy((eb) => eb('s.date', '<', today))
    .orderBy('s.starts_at')
    .orderBy('s.id')
    .limit(MAX_EVENTS)
    .execute();
  return rows.map(({ usual, ...session }) => ({
    ...session,
    address: addressOf(session, { location: usual, address: session.address }),
  }));
}
