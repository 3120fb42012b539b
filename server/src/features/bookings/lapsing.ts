import { fullName, packsStretchTo, type TimetableEffects } from '@studio/core';
import { keyBy, uniqBy } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { SessionRow } from '../../db/tables/schedule';
import { makeUpsOf } from '../seats/make-ups';
import { packsOf } from './packs';

/** The clients in these sessions whose pack or make-up runs out before the day of theirs. */
export async function lapsingPlaces(
  scope: Scope,
  sessions: readonly SessionRow[],
): Promise<TimetableEffects['lapsing']> {
  if (sessions.length === 0) return [];
  const places = await scope.db
    .selectFrom('bookings')
    .innerJoin('sessions', 'sessions.id', 'bookings.session_id')
    .innerJoin('clients', 'clients.id', 'bookings.client_id')
    .leftJoin('attendance', 'attendance.booking_id', 'bookings.id')
    .select(['bookings.client_id', 'make_up_id', 'date', 'first_name', 'last_name'])
    .where('sessions.id', 'in', Object.keys(keyBy(sessions, 'id')))
    .where('bookings.status', '=', 'booked')
    .where('attendance.pack_id', 'is', null)
    .where((eb) => eb('type', '=', 'pack').or('make_up_id', 'is not', null))
    .orderBy('sort_name')
    .execute();
  const lapsing: TimetableEffects['lapsing'] = [];
  for (const place of places) {
    const { client_id, make_up_id, date } = place;
    const lasts =
      make_up_id === null
        ? packsStretchTo(await packsOf(scope, client_id), [date])
        : (await makeUpsOf(scope, [client_id])).some(
            ({ id, expires_on }) => id === make_up_id && date <= expires_on,
          );
    if (!lasts) lapsing.push({ name: fullName(place), kind: make_up_id ? 'make_up' : 'pack' });
  }
  return uniqBy(lapsing, ({ name, kind }) => name + kind);
}
