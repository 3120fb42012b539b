import { countBy } from 'lodash-es';

import type { Scope } from '../../db/store';
import type { ClassRow } from '../../db/tables/schedule';
import { sessionsOfClasses } from '../schedule/sessions';
import { newPlace, savePlaces } from './places';
import { settleBookings } from './settle';

/**
 * Books these clients into the copies of their classes, given by the old class's id. There is no
 * check for room: they all had a place, even if that took an override.
 */
export async function carryPlacesOver(
  scope: Scope,
  copies: ReadonlyMap<string, ClassRow>,
  clientIds: readonly string[],
): Promise<void> {
  if (copies.size === 0 || clientIds.length === 0) return;
  const chosen = new Set(clientIds);
  const old = await scope.db
    .selectFrom('bookings')
    .select(['class_id', 'client_id'])
    .where('class_id', 'in', [...copies.keys()])
    .where((eb) => eb.and({ type: 'term', status: 'booked' }))
    .execute();
  const places = old.flatMap(({ class_id, client_id }) => {
    const copy = copies.get(class_id);
    if (!copy || !chosen.has(client_id)) return [];
    return newPlace(scope, { client_id, type: 'term', term_id: copy.term_id, class_id: copy.id });
  });
  if (places.length === 0) return;

  const priceOf = new Map([...copies.values()].map(({ id, term_price }) => [id, term_price]));
  const shares = countBy(await sessionsOfClasses(scope, [...priceOf.keys()]), 'class_id');
  await savePlaces(scope, places, ({ class_id }) => ({
    usual: priceOf.get(class_id) ?? 0,
    shares: shares[class_id],
  }));
  await settleBookings(scope, places);
}
