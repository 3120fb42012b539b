import type { Instant } from '@studio/core';

import type { Scope } from '../../db/store';
import type { SessionRow } from '../../db/tables/schedule';

/**
 * Gives a test for whether a term place was copied in from the instructor's old records: entered
 * when the class had begun, but before any of its earlier registers had been taken here.
 */
export async function broughtInTo(
  scope: Scope,
  { class_id, starts_at }: SessionRow,
): Promise<(bookedAt: Instant) => boolean> {
  const starts = scope.db
    .selectFrom('sessions')
    .select('starts_at')
    .where('class_id', '=', class_id)
    .orderBy('starts_at')
    .limit(1);
  const first = await starts.executeTakeFirst();
  // Not this one: marking it late must not turn its other regulars into newcomers.
  const firstTaken = await starts
    .where('starts_at', '<', starts_at)
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('attendance')
          .select('attendance.id')
          .whereRef('attendance.session_id', '=', 'sessions.id')
          .where('present', 'is not', null),
      ),
    )
    .executeTakeFirst();
  return (bookedAt) => {
    const [hadBegun, hadBeenTaken] = [first, firstTaken].map(
      (session) => session !== undefined && session.starts_at < bookedAt,
    );
    return Boolean(hadBegun) && !hadBeenTaken;
  };
}
