import {
  type Attendance,
  type Booking,
  bookingsByClient,
  type Client,
  type Instant,
  type Session,
} from '@studio/core';

export type GridCell = 'present' | 'absent' | 'unmarked' | 'cancelled' | 'unbooked';

export interface GridRow {
  client: Client;
  /** One for each session. */
  cells: GridCell[];
  attended: number;
  /** The sessions they were due at that have started or been marked. */
  held: number;
}

interface ClassRecord {
  sessions: Session[];
  bookings: Booking[];
  marks: Attendance[];
  clients: Client[];
}

/** A row for each client who was booked or marked on any session that was not cancelled. */
export function attendanceGrid(record: ClassRecord, now: Instant): GridRow[] {
  const marks = new Map(
    record.marks.map((mark) => [`${mark.session_id} ${mark.client_id}`, mark.present]),
  );
  const columns = record.sessions.map((session) => {
    const booked = bookingsByClient(record.bookings, session);
    const cellOf = ({ id }: Client): GridCell => {
      if (session.status === 'cancelled') return 'cancelled';
      const present = marks.get(`${session.id} ${id}`) ?? null;
      if (present !== null) return present ? 'present' : 'absent';
      return booked.has(id) ? 'unmarked' : 'unbooked';
    };
    return { cellOf, started: session.starts_at <= now };
  });

  return record.clients.flatMap((client) => {
    const cells = columns.map(({ cellOf }) => cellOf(client));
    if (cells.every((cell) => cell === 'unbooked' || cell === 'cancelled')) return [];
    const attended = cells.filter((cell) => cell === 'present').length;
    const missed = cells.filter(
      (cell, index) => cell === 'absent' || (cell === 'unmarked' && columns[index]?.started),
    ).length;
    return { client, cells, attended, held: attended + missed };
  });
}
