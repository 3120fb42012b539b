import {
  addDays,
  daysBetween,
  type DueBalance,
  MAX_REGISTER_DAYS,
  MAX_REGISTERS_A_PAGE,
  type Page,
  type Register,
  type RegisterQuery,
  type Session,
  UNMARKED_DAYS,
} from '@studio/core';

import { decimal } from '../../amounts';
import type { Scope } from '../../db/store';
import { invalid } from '../../refusal';
import { balancesOf } from '../money/balances';
import { findSession, listSessions, sessionView } from '../schedule/sessions';
import { registerOf } from './register';

export async function listRegisters(scope: Scope, query: RegisterQuery): Promise<Page<Register>> {
  const days = daysBetween(query.from, query.to) + 1;
  if (days < 1 || days > MAX_REGISTER_DAYS) {
    throw invalid({ to: `Ask for 1 to ${MAX_REGISTER_DAYS} days, starting on "from".` });
  }
  const limit = Math.min(query.limit, MAX_REGISTERS_A_PAGE);
  const sessions = await listSessions(scope, { ...query, limit });
  const items: Register[] = [];
  for (const { id } of sessions.items) {
    items.push(await registerOf(scope, await findSession(scope, id)));
  }
  return { ...sessions, items };
}

/** Latest first. One that was over before anyone was entered for it could not have been taken. */
export async function unmarkedSessions(scope: Scope): Promise<Session[]> {
  const sessions = await scope.db
    .selectFrom('sessions')
    .innerJoin('terms', 'terms.id', 'sessions.term_id')
    .selectAll('sessions')
    .where('terms.status', '!=', 'draft')
    .where('sessions.date', '>=', addDays(scope.today, -UNMARKED_DAYS))
    .where('sessions.date', '<=', scope.today)
    .where('sessions.booked_count', '>', 0)
    .where((eb) =>
      eb.exists(
        eb
          .selectFrom('bookings')
          .select('bookings.id')
          .whereRef('bookings.class_id', '=', 'sessions.class_id')
          .whereRef('bookings.created_at', '<=', 'sessions.starts_at'),
      ),
    )
    .where((eb) =>
      eb.not(
        eb.exists(
          eb
            .selectFrom('attendance')
            .select('attendance.id')
            .whereRef('attendance.session_id', '=', 'sessions.id')
            .where('attendance.present', 'is not', null),
        ),
      ),
    )
    .orderBy('sessions.starts_at', 'desc')
    .execute();
  return sessions.map((row) => sessionView(scope, row)).filter(({ status }) => status === 'done');
}

export async function dueBalances(scope: Scope): Promise<DueBalance[]> {
  return [...(await balancesOf(scope))]
    .filter(([, { owed }]) => owed > 0)
    .map(([client_id, { owed }]) => ({ client_id, owed: decimal(scope, owed) }));
}
