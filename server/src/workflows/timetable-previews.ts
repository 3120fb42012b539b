import {
  type CancellationSums,
  type CancellationTarget,
  covers,
  type Day,
  type LeftOut,
  type TimetableEdit,
  type TimetableEffects,
} from '@studio/core';
import { groupBy, isMatch, keyBy, max, sum, sumBy, uniq } from 'lodash-es';

import { decimal } from '../amounts';
import { requireReferences } from '../db/filters';
import type { Scope } from '../db/store';
import type { SessionRow } from '../db/tables/schedule';
import { lapsingPlaces } from '../features/bookings/lapsing';
import { bookingsWhere } from '../features/bookings/bookings';
import { termSeatsIn } from '../features/bookings/compensation';
import { itemsById } from '../features/money/account';
import { findClass } from '../features/schedule/classes';
import { clashesWith, findSession, sessionsWhere } from '../features/schedule/sessions';
import { getTerm } from '../features/schedule/terms';
import { makeUpsFor } from '../features/seats/make-ups';
import { countMarks } from '../features/seats/marks';
import { seatKey, seatsIn } from '../features/seats/seats';
import { lendCredits } from './credit-quotes';
import {
  cancelDay,
  cancelSession,
  editSession,
  restoreSession,
  sessionsToCancel,
} from './sessions';
import { closeTerm } from './terms';
import { editClass, editTerm, endClass } from './timetable';

/** Each of these does the real work, so call it only in a rehearsal. */

const idsOf = (rows: readonly { id: string }[]): string[] => rows.map(({ id }) => id);
const isRunning = ({ cancelled_by }: SessionRow): boolean => cancelled_by === null;
const bookedDays = (sessions: SessionRow[]): Day[] =>
  sessions.filter(({ booked_count }) => booked_count > 0).map(({ date }) => date);

function cancelForMoney(scope: Scope, target: CancellationTarget): Promise<unknown> {
  if ('session_id' in target) return cancelSession(scope, target.session_id, 'money');
  if ('date' in target) return cancelDay(scope, target.date, 'money');
  if ('class_id' in target) return endClass(scope, target.class_id, 'money');
  return closeTerm(scope, target.term_id, 'money');
}

export async function cancellationSums(
  scope: Scope,
  target: CancellationTarget,
): Promise<CancellationSums> {
  const isForGood = 'class_id' in target || 'term_id' in target;
  if (isForGood) await requireReferences(scope, target);
  const sessionIds = idsOf((await sessionsToCancel(scope, target)).filter(isRunning));
  const everyone = (await seatsIn(scope, sessionIds)).filter(({ state }) => state !== 'held');
  const seats = await termSeatsIn(scope, sessionIds);
  const hasMakeUp = new Set((await makeUpsFor(scope, seats)).map(seatKey));
  const live = isForGood ? await bookingsWhere(scope, { ...target, status: 'booked' }) : [];
  const placeIds = uniq([...seats.map(({ ref_id }) => ref_id), ...idsOf(live)]);
  const before = await itemsById(scope, placeIds);
  const marks = await countMarks(scope, sessionIds);

  await cancelForMoney(scope, target);

  const after = await itemsById(scope, placeIds);
  const fallOf = (id: string): number => (before.get(id)?.price ?? 0) - (after.get(id)?.price ?? 0);
  const stillLive = new Set(
    isForGood ? idsOf(await bookingsWhere(scope, { ...target, status: 'booked' })) : placeIds,
  );
  const ended = live.filter(({ id, type }) => type === 'term' && !stillLive.has(id));
  const owedSomething = seats.filter(({ ref_id }) => stillLive.has(ref_id));
  const falls = Object.values(groupBy(owedSomething, 'client_id')).map((own) =>
    sumBy(uniq(own.map(({ ref_id }) => ref_id)), fallOf),
  );
  const earlier_make_ups = owedSomething.filter((seat) => hasMakeUp.has(seatKey(seat))).length;
  return {
    sessions: sessionIds.length,
    marks,
    term_clients: falls.length,
    make_ups: owedSomething.length - earlier_make_ups,
    earlier_make_ups,
    money: decimal(scope, sum(falls)),
    money_each: uniq(falls).length === 1 ? decimal(scope, max(falls) ?? 0) : null,
    single_bookings: everyone.length - seats.length,
    places_ended: ended.length,
    price_dropped: decimal(scope, sumBy(idsOf(ended), fallOf)),
    client_ids: uniq([...everyone, ...ended].map(({ client_id }) => client_id)),
  };
}

async function carryOut(scope: Scope, edit: TimetableEdit): Promise<LeftOut[]> {
  if ('restore' in edit) return (await restoreSession(scope, edit.session_id, {})).left_out;
  if ('term_id' in edit) return (await editTerm(scope, edit.term_id, edit.changes)).left_out;
  if ('class_id' in edit) await editClass(scope, edit.class_id, edit.changes);
  else await editSession(scope, edit.session_id, edit.changes);
  return [];
}

async function reachOf(
  scope: Scope,
  edit: TimetableEdit,
): Promise<{ term_id: string; class_id?: string }> {
  if ('term_id' in edit) return { term_id: edit.term_id };
  const class_id =
    'class_id' in edit ? edit.class_id : (await findSession(scope, edit.session_id)).class_id;
  return { class_id, term_id: (await findClass(scope, class_id)).term_id };
}

export async function timetableEffects(
  scope: Scope,
  edit: TimetableEdit,
): Promise<TimetableEffects> {
  lendCredits(scope);
  const reach = await reachOf(scope, edit);
  const before = (await sessionsWhere(scope, reach)).filter(isRunning);
  const bookingsBefore = await bookingsWhere(scope, { ...reach, status: 'booked' });
  const left_out = await carryOut(scope, edit);
  const after = (await sessionsWhere(scope, reach)).filter(isRunning);
  const stillBooked = new Set(idsOf(await bookingsWhere(scope, { ...reach, status: 'booked' })));

  const was: Partial<Record<string, SessionRow>> = keyBy(before, 'id');
  const runs = new Set(idsOf(after));
  const added = after.filter(({ id }) => !was[id]);
  const moved = after.filter(({ id, starts_at }) => was[id] && was[id].starts_at !== starts_at);
  const retimed = after.filter((session) => moved.includes(session) || added.includes(session));
  const ahead = after.filter(({ starts_at }) => starts_at > scope.now);
  const first = 'class_id' in edit ? retimed[0] : undefined;
  const overfull = ahead.filter(
    ({ id, capacity, booked_count }) => booked_count > capacity && was[id]?.capacity !== capacity,
  );
  const removed = before.filter(({ id }) => !runs.has(id));
  const altered = ahead.filter(
    ({ id, starts_at, location }) => !isMatch(was[id] ?? {}, { starts_at, location }),
  );
  const keeping = (await seatsIn(scope, idsOf(altered))).filter(({ state }) => state === 'booked');
  const losing = bookingsBefore.filter((booking) =>
    removed.some((session) => session.starts_at > scope.now && covers(booking, session)),
  );
  return {
    term_status: (await getTerm(scope, reach.term_id)).status,
    added: bookedDays(added),
    removed: bookedDays(removed),
    bookings_lost: bookingsBefore.filter(({ id }) => !stillBooked.has(id)).length,
    left_out,
    first_moved: first?.date ?? null,
    unmoved: ahead
      .filter(({ starts_at }) => first && starts_at < first.starts_at)
      .map(({ date }) => date),
    into_past: moved.some(({ starts_at }) => starts_at <= scope.now),
    marks_move: (await countMarks(scope, idsOf(moved))) > 0,
    clashes: await clashesWith(scope, moved),
    lapsing: await lapsingPlaces(scope, moved),
    over_capacity: max(overfull.map(({ booked_count }) => booked_count)) ?? null,
    client_ids: uniq([...keeping, ...losing].map(({ client_id }) => client_id)),
  };
}
