import type { Day, Instant } from '@studio/core';

import { readsTogether } from '../../db/reads-together';
import { oldestOfKind } from '../forms/forms';

/** From when and until when sessions are listed. */
interface Stretch {
  now: Instant;
  today: Day;
  lastDay: Day;
}

/** What a listing is made from. */
export const listingFacts = readsTogether((db, { now, today, lastDay }: Stretch) => ({
  forms: oldestOfKind(db, 'signup').select('slug'),
  /** Each active class with a session yet to start, cancelled or not. */
  classes: db
    .selectFrom('classes as c')
    .innerJoin('terms as t', 't.id', 'c.term_id')
    .innerJoin('sessions as s', 's.class_id', 'c.id')
    .select(['c.id', 'c.name', 'c.weekday', 'c.start_time', 'c.location'])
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
    .where('s.starts_at', '>', now)
    .groupBy(['c.studio_id', 'c.id', 't.studio_id', 't.id'])
    .orderBy('c.id'),
  sessions: db
    .selectFrom('sessions')
    .select(['id', 'class_id', 'name', 'date', 'start_time', 'starts_at', 'duration_min'])
    .select(['location', 'capacity', 'booked_count', 'drop_in_price'])
    .select(['cancelled_by', 'moved_from', 'relocated'])
    .where('date', '>=', today)
    .where('date', '<=', lastDay)
    .where('starts_at', '>', now)
    .orderBy('date')
    .orderBy('start_time')
    .orderBy('id'),
}));

type Facts = Awaited<ReturnType<typeof listingFacts>>;
export type Timetabled = Facts['classes'][number];
export type SessionFacts = Facts['sessions'][number];
