import {
  type Attendance,
  type Booking,
  bookingsByClient,
  type Client,
  type Session,
} from '@studio/core';

export type GridCell = 'present' | 'absent' | 'unmarked' | 'cancelled' | 'unbooked';

export interface GridRow {
  client: Client;
  /** One for each session. */
  cells: GridCell[];
  attended: number;
  /** Present or absent. A session with no mark says nothing either way. */
  marked: number;
}

interface ClassRecord {
  sessions: Session[];
  bookings: Booking[];
  marks: Attendance[];
  clients: Client[];
}

/** A row for each client who was booked or marked on any session that was not cancelled. */
export function attendanceGrid(record: ClassRecord): GridRow[] {
  const marks = new Map(
    record.marks.map((mark) => [`${mark.session_id} ${mark.client_id}`, mark.present]),
  );
  const columns = record.sessions.map((session) => {
    const booked = bookingsByClient(record.bookings, session);
    return ({ id }: Client): GridCell => {
      if (session.status === 'cancelled') return 'cancelled';
      const present = marks.get(`${session.id} ${id}`) ?? null;
      if (present !== null) return present ? 'present' : 'absent';
      return booked.has(id) ? 'unmarked' : 'unbooked';
    };
  });

  return record.clients.flatMap((client) => {
    const cells = columns.map((cellOf) => cellOf(client));
    if (cells.every((cell) => cell === 'unbooked' || cell === 'cancelled')) return [];
    const attended = cells.filter((cell) => cell === 'present').length;
    const missed = cells.filter((cell) => cell === 'absent').length;
    return { client, cells, attended, marked: attended + missed };
  });
}
