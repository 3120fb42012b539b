import type { Day } from '@studio/core';
import type { SelectQueryBuilder } from 'kysely';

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

/** Those of public classes in active terms, and none while the schedule is off. */
export function publicSessions(scope: Scope): ClassSessions {
  const active = scope.db.selectFrom('terms').select('terms.id').where('status', '=', 'active');
  return classSessions(scope)
    .where((eb) => eb.lit(scope.studio.public_enabled))
    .where('classes.listed', '=', true)
    .where('sessions.term_id', 'in', active);
}

/** By time: what a client could book or ask for, and has not. */
export function sessionsToBook(
  scope: Scope,
  clientId: string,
  { offset, limit }: { offset: number; limit: number },
): Promise<ClassSession[]> {
  const seated = scope.db
    .selectFrom('seats')
    .select('session_id')
    .where('client_id', '=', clientId);
  const asked = scope.db
    .selectFrom('signup_requests')
    .select('session_id')
    .where((eb) => eb.and({ client_id: clientId, status: 'pending' }))
    .where('session_id', 'is not', null);
  return publicSessions(scope)
    .where('sessions.date', '>=', scope.today)
    .where('sessions.starts_at', '>', scope.now)
    .where('sessions.cancelled_by', 'is', null)
    .where('sessions.id', 'not in', seated)
    .where('sessions.id', 'not in', asked)
    .orderBy('sessions.starts_at')
    .orderBy('sessions.id')
    .limit(limit)
    .offset(offset)
    .execute();
}
