import { addDays, type FollowUpReason, usableSessions } from '@studio/core';
import { difference, groupBy, max, uniq } from 'lodash-es';

import type { Scope } from '../../db/store';
import { clientsWithIds } from '../clients/clients';
import { isDue } from '../money/balances';
import { absentees } from './figures';

const MISSED_IN_A_ROW = 3;
const NEARLY_OUT = 2;
/** Someone whose pack ran out longer ago than this has stopped coming. */
const JUST_RUN_OUT_DAYS = 28;

function idsOf(rows: readonly { client_id: string }[]): string[] {
  return uniq(rows.map(({ client_id }) => client_id));
}

async function owing(scope: Scope): Promise<string[]> {
  return idsOf(await scope.db.selectFrom('purchases').select('client_id').where(isDue()).execute());
}

async function missing(scope: Scope): Promise<string[]> {
  return idsOf(await absentees(scope, { count: MISSED_IN_A_ROW }));
}

async function runningOut(scope: Scope): Promise<string[]> {
  const { db, today } = scope;
  const packs = await db.selectFrom('packs').selectAll().where('sessions_left', '>', 0).execute();
  const recentUsers = await db
    .selectFrom('sessions')
    .innerJoin('attendance', 'attendance.session_id', 'sessions.id')
    .select('client_id')
    .where('date', '>=', addDays(today, -JUST_RUN_OUT_DAYS))
    .where('pack_id', 'is not', null)
    .execute();
  const holders = packs.filter((pack) => usableSessions([pack], today) > 0);
  const packsOf = groupBy(holders, 'client_id');
  return idsOf([...holders, ...recentUsers]).filter(
    (id) => usableSessions(packsOf[id] ?? [], today) <= NEARLY_OUT,
  );
}

async function enrolledIn(scope: Scope, terms: readonly { id: string }[]): Promise<string[]> {
  if (terms.length === 0) return [];
  const termIds = terms.map(({ id }) => id);
  const places = scope.db
    .selectFrom('bookings')
    .select('client_id')
    .where('term_id', 'in', termIds);
  return idsOf(await places.where((eb) => eb.and({ type: 'term', status: 'booked' })).execute());
}

/** In a term that is running (between terms, the last that ran), and in none that is to come. */
async function notRebooked(scope: Scope): Promise<string[]> {
  const { today } = scope;
  const terms = await scope.db.selectFrom('terms').selectAll().execute();
  const coming = terms.filter(
    ({ start_date, status }) => start_date > today && status !== 'closed',
  );
  if (coming.length === 0) return [];
  const begun = terms.filter(({ start_date, status }) => start_date <= today && status !== 'draft');
  const lastDay = max(begun.map(({ end_date }) => end_date));
  const current = begun.filter(({ end_date }) => end_date >= today || end_date === lastDay);
  return difference(await enrolledIn(scope, current), await enrolledIn(scope, coming));
}

/** What a script leaves behind on a public form, along with real people who went no further. */
async function neverBooked(scope: Scope): Promise<string[]> {
  const { db } = scope;
  const registered = db
    .selectFrom('clients')
    .select('id as client_id')
    .where('source', '=', 'self');
  return idsOf(
    await registered
      .where('id', 'not in', db.selectFrom('bookings').select('client_id'))
      .where('id', 'not in', db.selectFrom('packs').select('client_id'))
      .execute(),
  );
}

const FINDERS: Record<FollowUpReason, (scope: Scope) => Promise<string[]>> = {
  owes: owing,
  missed: missing,
  pack_low: runningOut,
  not_rebooked: notRebooked,
  never_booked: neverBooked,
};

/** The current clients who need a word for this reason. */
export async function followUps(scope: Scope, reason: FollowUpReason): Promise<string[]> {
  const clients = await clientsWithIds(scope, await FINDERS[reason](scope));
  return clients.filter(({ deleted_at }) => deleted_at === null).map(({ id }) => id);
}
