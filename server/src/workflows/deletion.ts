import { hasRows } from '../db/rows';
import type { Scope } from '../db/store';
import { bookingsWhere } from '../features/bookings/bookings';
import { withdraw } from '../features/bookings/cancel';
import { settleBookings } from '../features/bookings/settle';
import { findClient, storeClient } from '../features/clients/clients';
import { voidPrices } from '../features/money/prices';
import { withPayments } from '../features/money/purchases';
import { classesOfTerm, findClass } from '../features/schedule/classes';
import { getTerm, termView } from '../features/schedule/terms';
import { conflict, type Refusal } from '../refusal';

function hasHistory(name: string, history: string): Refusal {
  return conflict('has_history', `${name} has ${history}, so it cannot be deleted.`);
}

export async function deleteClass(scope: Scope, id: string): Promise<void> {
  const { name } = await findClass(scope, id);
  const bookings = await bookingsWhere(scope, { class_id: id });
  const bookingIds = bookings.map((booking) => booking.id);
  const marks = scope.db
    .selectFrom('attendance')
    .where('booking_id', 'in', bookingIds)
    .where('present', 'is not', null);
  if (await hasRows(marks)) throw hasHistory(name, 'attendance marks');
  if ((await withPayments(scope, bookingIds)).size > 0) throw hasHistory(name, 'payments');

  await voidPrices(scope, bookingIds);
  await scope.db.deleteFrom('classes').where('id', '=', id).execute();
  await settleBookings(scope, bookings);
}

export async function deleteTerm(scope: Scope, id: string): Promise<void> {
  const { name } = await getTerm(scope, id);
  if (await hasRows(scope.db.selectFrom('credit_ledger').where('term_id', '=', id))) {
    throw hasHistory(name, 'used credits');
  }
  for (const template of await classesOfTerm(scope, id)) await deleteClass(scope, template.id);
  await scope.db.deleteFrom('terms').where('id', '=', id).execute();
}

/** A soft delete: purchases and past registers keep the client. */
export async function deleteClient(scope: Scope, id: string): Promise<void> {
  const client = await findClient(scope, id);
  const terms = await scope.db
    .selectFrom('terms')
    .selectAll()
    .where('status', '!=', 'closed')
    .execute();
  const open = new Set(
    terms.filter((term) => termView(scope, term).status !== 'closed').map((term) => term.id),
  );
  const live = await bookingsWhere(scope, { client_id: id, status: 'booked' });
  const bookings = live.filter(({ term_id }) => open.has(term_id));
  await withdraw(scope, bookings, { keepMarks: true });
  await settleBookings(scope, bookings);
  await storeClient(scope, client, { deleted_at: scope.now });
}
