import type { Day } from '@studio/core';
import type { SelectQueryBuilder } from 'kysely';
import { sortBy } from 'lodash-es';

import type { Scope } from '../../../db/store';
import type { Tables } from '../../../db/tables';
import type { SessionRow } from '../../../db/tables/schedule';

/** A session with what its class adds. */
export type ClassSession = SessionRow & {
  one_off_on: Day | null;
  term_price: number;
  description: string;
  usual_location: string;
  usual_address: string;
};

type ClassSessions = SelectQueryBuilder<Tables, 'sessions' | 'classes', ClassSession>;

export function classSessions(scope: Scope): ClassSessions {
  return scope.db
    .selectFrom('sessions')
    .innerJoin('classes', 'classes.id', 'sessions.class_id')
    .selectAll('sessions')
    .select(['classes.date as one_off_on', 'classes.term_price', 'classes.description'])
    .select(['classes.location as usual_location', 'classes.address as usual_address']);
}

/**
 * Those of public classes in active terms, and none while the schedule is off. With no join, a list
 * of them follows the index of dates and stops early, however large the studio.
 */
function publicIds(scope: Scope): SelectQueryBuilder<Tables, 'sessions', { id: string }> {
  return scope.db
    .selectFrom('sessions')
    .select('sessions.id')
    .where((eb) => eb.lit(scope.studio.public_enabled))
    .where((eb) => {
      const term = eb.selectFrom('terms').whereRef('terms.id', '=', 'sessions.term_id');
      const template = eb.selectFrom('classes').whereRef('classes.id', '=', 'sessions.class_id');
      // Compared outside, PostgreSQL would expect one match, and read them all to sort it.
      const isActive = term.select((row) => row('status', '=', 'active').as('is_active'));
      return eb.and([isActive.$asScalar(), template.select('listed').$asScalar()]);
    });
}

export function publicSession(scope: Scope, id: string): Promise<ClassSession | undefined> {
  return classSessions(scope)
    .where('sessions.id', 'in', publicIds(scope).where('sessions.id', '=', id))
    .executeTakeFirst();
}

/** By time: what a client could book or ask for, and has not. */
export async function sessionsToBook(
  scope: Scope,
  clientId: string,
  { offset, limit }: { offset: number; limit: number },
): Promise<ClassSession[]> {
  const asked = scope.db
    .selectFrom('signup_requests')
    .select('session_id')
    .where((eb) => eb.and({ client_id: clientId, status: 'pending' }))
    .where('session_id', 'is not', null);
  const ids = publicIds(scope)
    .where('sessions.date', '>=', scope.today)
    .where('sessions.starts_at', '>', scope.now)
    .where('sessions.cancelled_by', 'is', null)
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('seats')
            .select('state')
            .whereRef('session_id', '=', 'sessions.id')
            .where('client_id', '=', clientId),
        ),
      ),
    )
    .where('sessions.id', 'not in', asked)
    .orderBy('sessions.date')
    .orderBy('sessions.start_time')
    .orderBy('sessions.id')
    .limit(limit)
    .offset(offset);
  const sessions = await classSessions(scope).where('sessions.id', 'in', ids).execute();
  return sortBy(sessions, 'date', 'start_time', 'id');
}
