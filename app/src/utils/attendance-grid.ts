import { type Client, outcomeOf, wasTaught } from '@studio/core';
import countBy from 'lodash/countBy';

import type { ClassRecord } from '../data/register/class-record';

export type GridCell = 'present' | 'absent' | 'away' | 'unmarked' | 'cancelled' | 'unbooked';

export interface GridRow {
  client: Client;
  /** One for each session. */
  cells: GridCell[];
  attended: number;
  /** The sessions that count: those they attended or missed. */
  marked: number;
}

const CELL_OF = { attended: 'present', missed: 'absent', away: 'away' } as const;

const keyOf = (sessionId: string, clientId: string): string => `${sessionId} ${clientId}`;

/** A row for each client who had a seat or a mark in any session that was not cancelled. */
export function attendanceGrid(
  { sessions, ...record }: ClassRecord,
  clients: readonly Client[],
): GridRow[] {
  const marks = new Map(record.marks.map((at) => [keyOf(at.session_id, at.client_id), at.present]));
  const seats = new Map(record.seats.map((at) => [keyOf(at.session_id, at.client_id), at.state]));
  const marksIn = countBy(record.marks, 'session_id');
  const taught = sessions.map((session) => wasTaught(session, marksIn[session.id] ?? 0));
  const involved = new Set([...record.seats, ...record.marks].map(({ client_id }) => client_id));

  return clients.flatMap((client) => {
    if (!involved.has(client.id)) return [];
    const cells = sessions.map((session, column): GridCell => {
      if (session.status === 'cancelled') return 'cancelled';
      const present = marks.get(keyOf(session.id, client.id)) ?? null;
      const outcome = outcomeOf(seats.get(keyOf(session.id, client.id)), present);
      if (outcome === null) return 'unbooked';
      const isUndecided = outcome === 'missed' && present === null && !taught[column];
      return isUndecided ? 'unmarked' : CELL_OF[outcome];
    });
    if (cells.every((cell) => cell === 'unbooked' || cell === 'cancelled')) return [];
    const { present = 0, absent = 0 } = countBy(cells.filter((_, column) => taught[column]));
    return { client, cells, attended: present, marked: present + absent };
  });
}
