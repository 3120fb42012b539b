import type { Booking, PackPlaces } from '@studio/core';

import type { Scope } from '../../db/store';
import { findSession } from '../schedule/sessions';
import { bookSession } from './book';
import { getBookings } from './bookings';

/** All or none. Each session is taken from the pack when the client is marked present there. */
export async function holdPackPlaces(
  scope: Scope,
  client_id: string,
  { session_ids, override_capacity }: PackPlaces,
): Promise<Booking[]> {
  const ids: string[] = [];
  for (const sessionId of session_ids) {
    const session = await findSession(scope, sessionId);
    const place = await bookSession(scope, session, { client_id, type: 'pack', override_capacity });
    ids.push(place.id);
  }
  return getBookings(scope, ids);
}
