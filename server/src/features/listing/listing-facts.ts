import type { Day } from '@studio/core';

import type { Scope } from '../../db/store';
import type { ClassRow, SessionRow, TermRow } from '../../db/tables/schedule';

export type Timetabled = Pick<
  ClassRow,
  | 'id'
  | 'name'
  | 'weekday'
  | 'date'
  | 'start_time'
  | 'duration_min'
  | 'location'
  | 'address'
  | 'description'
  | 'drop_in_price'
  | 'term_price'
> &
  Pick<TermRow, 'start_date' | 'end_date' | 'exclusion_dates'> & {
    term_name: string;
    sessions_left: number;
    least_room: number | null;
    later_start: Day | null;
  };

/** Each public class of an active term with a session yet to start, cancelled or not. */
export function classesToCome({ db, now }: Scope, lastDay: Day): Promise<Timetabled[]> {
  return db
    .selectFrom('classes as c')
    .innerJoin('terms as t', 't.id', 'c.term_id')
    .innerJoin('sessions as s', 's.class_id', 'c.id')
    .select(['c.id', 'c.name', 'c.weekday', 'c.date', 'c.start_time', 'c.duration_min'])
    .select(['c.location', 'c.address', 'c.description'])
    .select(['c.drop_in_price', 'c.term_price'])
    .select(['t.name as term_name', 't.start_date', 't.end_date', 't.exclusion_dates'])
    .select(({ eb, fn }) => {
      const runs = eb('s.cancelled_by', 'is', null);
      const room = eb('s.capacity', '-', eb.ref('s.booked_count'));
      const later = runs.and('s.date', '>', lastDay);
      return [
        fn.countAll<number>().filterWhere(runs).as('sessions_left'),
        fn.min<number | null>(room).filterWhere(runs).as('least_room'),
        fn.min<Day | null>('s.date').filterWhere(later).as('later_start'),
      ];
    })
    .where('t.status', '=', 'active')
    .where('c.listed', '=', true)
    .where('s.starts_at', '>', now)
    .groupBy(['c.studio_id', 'c.id', 't.studio_id', 't.id'])
    .orderBy('c.id')
    .execute();
}

export function sessionsToCome({ db, now, today }: Scope, lastDay: Day): Promise<SessionRow[]> {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('date', '>=', today)
    .where('date', '<=', lastDay)
    .where('starts_at', '>', now)
    .orderBy('date')
    .orderBy('start_time')
    .orderBy('id')
    .execute();
}
