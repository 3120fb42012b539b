import {
  addMs,
  type Attendance,
  type AttendanceQuery,
  type AttendanceRecord,
  type NewMark,
  type Page,
} from '@studio/core';

import { matching, requireReferences } from '../../db/filters';
import { newId } from '../../db/ids';
import { pageOf } from '../../db/paging';
import { requireRow, rowById } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { AttendanceRow, BookingRow } from '../../db/tables/bookings';
import type { SessionRow } from '../../db/tables/schedule';
import { conflict } from '../../refusal';
import { bookSession, coveringBooking, requireDropInForMakeUp } from '../bookings/book';
import { findBooking } from '../bookings/bookings';
import { returnPackSession, takePackSession } from '../bookings/packs';
import type { Place } from '../bookings/places';
import { reviewStanding } from '../bookings/standing';
import { findSession, requireRunning } from '../schedule/sessions';
import { getTerm } from '../schedule/terms';
import { sessionIdsOf } from '../seats/lists';
import { markOf, notLater, saveMark } from '../seats/marks';
import { reseat, retakeSeat } from '../seats/seating';

/** How far apart the clocks of two server processes may be. */
const CLOCK_SKEW_MS = 60_000;

/** The booking a mark goes on, made here if the mark brings a walk-in. */
async function bookingFor(
  scope: Scope,
  session: SessionRow,
  mark: NewMark,
  { covering, standing }: { covering?: BookingRow; standing?: AttendanceRow },
): Promise<Place> {
  const paysInstead = mark.book_as === 'drop_in' && covering?.type === 'pack' && !standing?.pack_id;
  if (covering && !paysInstead) return covering;

  await requireRow(scope, 'clients', mark.client_id, 'client');
  if (mark.book_as) {
    requireDropInForMakeUp(mark.book_as, mark.make_up);
    if (mark.booking_id && (await rowById(scope, 'bookings', mark.booking_id))) {
      throw conflict(
        'id_in_use',
        'That booking was made before and no longer covers this session.',
      );
    }
    const walkIn = { id: mark.booking_id, type: mark.book_as, attending: mark.present === true };
    return bookSession(scope, session, { ...mark, ...walkIn, replaces: covering });
  }
  // A mark outlives its booking's cancellation, and can still be corrected or cleared.
  if (standing && (standing.present !== null || mark.present === null)) {
    return findBooking(scope, standing.booking_id);
  }
  throw conflict(
    'not_booked',
    'This client is not booked for that session. Add them as a drop-in.',
  );
}

export async function markAttendance(scope: Scope, mark: NewMark): Promise<Attendance> {
  const { session_id, client_id, present } = mark;
  const session = await findSession(scope, session_id);
  requireRunning(scope, session);
  const term = await getTerm(scope, session.term_id);
  if (term.status === 'draft') {
    throw conflict('term_not_active', `Activate ${term.name} before taking its registers.`);
  }

  const standing = await markOf(scope, session_id, client_id);
  if (mark.if_unmarked && standing && standing.present !== null) return standing;
  const marked_at = notLater(scope, mark.marked_at);
  // A stamp from the future was made while the server's clock was wrong, and beats nothing.
  const isLater = standing && standing.marked_at > marked_at;
  if (isLater && standing.marked_at <= addMs(scope.now, CLOCK_SKEW_MS)) return standing;

  const made = { id: standing?.id ?? newId(), session_id, client_id, present, marked_at };
  if (standing?.present === true && present === true) {
    const again = { ...made, booking_id: standing.booking_id, pack_id: standing.pack_id };
    await saveMark(scope, again);
    return again;
  }

  const covering = await coveringBooking(scope, session, client_id);
  if (covering?.state === 'away') {
    // Only being marked present by name brings someone back.
    if (present !== true || mark.if_unmarked) {
      return standing ?? { ...made, present: null, booking_id: covering.id, pack_id: null };
    }
    await retakeSeat(scope, { session_id, client_id, booking_id: covering.id });
  }
  const booking = await bookingFor(scope, session, mark, { covering, standing });
  if (standing?.pack_id) await returnPackSession(scope, standing.pack_id);
  const onPack = present === true && booking.type === 'pack';
  const pack_id = onPack ? await takePackSession(scope, client_id, session.date) : null;
  const row = { ...made, booking_id: booking.id, pack_id };
  await saveMark(scope, row);

  if (standing?.present) await reviewStanding(scope, [standing.booking_id]);
  if (standing?.present && !covering) {
    await reseat(scope, { classIds: [session.class_id], clientIds: [client_id] });
  }
  return row;
}

export async function listAttendance(
  scope: Scope,
  query: AttendanceQuery,
): Promise<Page<AttendanceRecord>> {
  await requireReferences(scope, query);
  const { session_id, client_id, class_id } = query;
  let marks = scope.db
    .selectFrom('attendance')
    .innerJoin('sessions', 'sessions.id', 'attendance.session_id')
    .selectAll('attendance')
    .select(['sessions.name', 'sessions.date', 'sessions.starts_at'])
    .where('present', 'is not', null);
  if (class_id) marks = marks.where('session_id', 'in', sessionIdsOf(scope, class_id));
  const order = { by: ['sessions.starts_at', 'attendance.id'], descending: true };
  return pageOf(matching(marks, { session_id, client_id }), query, order, (mark) => mark);
}
