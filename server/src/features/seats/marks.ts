import type { Instant } from '@studio/core';

import type { Scope } from '../../db/store';
import type { AttendanceRow } from '../../db/tables/bookings';

export type Mark = Omit<AttendanceRow, 'studio_id'>;

/** When something was done on a phone, whose clock may be ahead. */
export function notLater(scope: Scope, at: Instant | undefined): Instant {
  return at !== undefined && at < scope.now ? at : scope.now;
}

/** The mark on a seat, even a cleared one. */
export function markOf(
  scope: Scope,
  session_id: string,
  client_id: string,
): Promise<AttendanceRow | undefined> {
  return scope.db
    .selectFrom('attendance')
    .selectAll()
    .where((eb) => eb.and({ session_id, client_id }))
    .executeTakeFirst();
}

/** Those of these sessions or bookings that have a mark, present or absent. */
export async function marked(
  scope: Scope,
  of: 'booking_id' | 'session_id',
  ids: readonly string[],
): Promise<Set<string>> {
  if (ids.length === 0) return new Set();
  const marks = await scope.db
    .selectFrom('attendance')
    .select(of)
    .distinct()
    .where(of, 'in', ids)
    .where('present', 'is not', null)
    .execute();
  return new Set(marks.map((mark) => mark[of]));
}

export async function countMarks(scope: Scope, sessionIds: readonly string[]): Promise<number> {
  if (sessionIds.length === 0) return 0;
  const { count } = await scope.db
    .selectFrom('attendance')
    .select(({ fn }) => fn.count<number>('present').as('count'))
    .where('session_id', 'in', sessionIds)
    .executeTakeFirstOrThrow();
  return count;
}

export async function saveMark(scope: Scope, mark: Mark): Promise<void> {
  const { present, marked_at, booking_id, pack_id } = mark;
  await scope.db
    .insertInto('attendance')
    .values(mark)
    .onConflict((clash) =>
      clash
        .columns(['studio_id', 'session_id', 'client_id'])
        .doUpdateSet({ present, marked_at, booking_id, pack_id }),
    )
    .execute();
}

/** The caller returns the pack sessions that the marks took. */
export async function blankMarks(
  scope: Scope,
  of: 'booking_id' | 'session_id',
  ids: readonly string[],
): Promise<void> {
  await scope.db
    .updateTable('attendance')
    .set({ present: null, pack_id: null })
    .where(of, 'in', ids)
    .execute();
}
