import type { Day } from '@studio/core';

import type { Scope } from '../../db/store';
import { bookedBy } from './seats';

/** The sessions that a client said they would miss, latest first. */
export function sessionsAwayFrom(
  scope: Scope,
  clientId: string,
): Promise<{ class: string; date: Day }[]> {
  return scope.db
    .selectFrom('seats')
    .innerJoin('sessions', 'sessions.id', 'seats.session_id')
    .select(['sessions.name as class', 'sessions.date'])
    .where(bookedBy([clientId]))
    .where('seats.state', '=', 'away')
    .where('sessions.cancelled_by', 'is', null)
    .orderBy('sessions.starts_at', 'desc')
    .execute();
}
