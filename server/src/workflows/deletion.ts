import type { Scope } from '../db/store';
import { bookingsWhere, liveBookingsOf } from '../features/bookings/bookings';
import { withdraw } from '../features/bookings/cancel';
import { settleBookings } from '../features/bookings/settle';
import { clientsWithIds, findClient } from '../features/clients/clients';
import { markDeleted } from '../features/clients/deletion';
import { hasUsedCredits } from '../features/credits/usage';
import { voidPrices } from '../features/money/prices';
import { withPayments } from '../features/money/purchases';
import { classesOfTerm, findClass, removeClass } from '../features/schedule/classes';
import { activeTermIds, draftTerms } from '../features/schedule/term-lists';
import { getTerm, removeTerm } from '../features/schedule/terms';
import { returnMakeUps } from '../features/seats/make-ups';
import { marked } from '../features/seats/marks';
import { endRequestsOf } from '../features/signups/outcomes';
import { conflict, notFound, type Refusal } from '../refusal';

function hasHistory(name: string, history: string): Refusal {
  return conflict('has_history', `${name} has ${history}, so it cannot be deleted.`);
}

export async function deleteClass(scope: Scope, id: string): Promise<void> {
  const { name } = await findClass(scope, id);
  const bookings = await bookingsWhere(scope, { class_id: id });
  const bookingIds = bookings.map((booking) => booking.id);
  if ((await marked(scope, 'booking_id', bookingIds)).size > 0) {
    throw hasHistory(name, 'attendance marks');
  }
  if ((await withPayments(scope, bookingIds)).size > 0) throw hasHistory(name, 'payments');

  await voidPrices(scope, bookingIds);
  await returnMakeUps(scope, bookingIds);
  await removeClass(scope, id);
  scope.roomChanged.add(id);
  await settleBookings(scope, bookings);
}

export async function deleteTerm(scope: Scope, id: string): Promise<void> {
  const { name } = await getTerm(scope, id);
  if (await hasUsedCredits(scope, id)) {
    throw hasHistory(name, 'used credits');
  }
  for (const template of await classesOfTerm(scope, id)) await deleteClass(scope, template.id);
  await removeTerm(scope, id);
}

/** A soft delete: purchases and past registers keep the client. */
export async function deleteClients(scope: Scope, ids: readonly string[]): Promise<void> {
  if (ids.length === 0) return;
  if ((await clientsWithIds(scope, ids)).length < ids.length) throw notFound('client');
  const open = new Set([
    ...(await activeTermIds(scope)),
    ...(await draftTerms(scope)).map(({ term_id }) => term_id),
  ]);
  const live = await liveBookingsOf(scope, ids);
  const bookings = live.filter(({ term_id }) => open.has(term_id));
  await endRequestsOf(scope, ids);
  await withdraw(scope, bookings, { keepMarks: true });
  // First, so that their seats in sessions that have begun are kept.
  await markDeleted(scope, ids);
  await settleBookings(scope, bookings);
}

export async function deleteClient(scope: Scope, id: string): Promise<void> {
  await findClient(scope, id);
  await deleteClients(scope, [id]);
}
