import type { Audience, Client, ExclusionReason, PlaceholderValues } from '@studio/core';

import type { Scope } from '../../db/store';
import type { SessionRow } from '../../db/tables/schedule';
import { formatsFor } from '../../formats';
import { notFound } from '../../refusal';
import { registerOf } from '../attendance/register';
import { bookingsWhere } from '../bookings/bookings';
import { type ClientFilter, clientsMatching } from '../clients/search';
import { findClass } from '../schedule/classes';
import { findSession, isYetToStart, sessionsWhere } from '../schedule/sessions';
import { getTerm } from '../schedule/terms';

interface Members {
  name: string;
  /** By name. */
  clients: Client[];
  values?: PlaceholderValues;
  /** A class's day and time. */
  when?: string;
  /** The day of a cancelled session that comes before the one in `values`. */
  cancelledFirst?: string;
}

function whenIs(scope: Scope, session: SessionRow): { date: string; time: string } {
  const { longDay, time } = formatsFor(scope.studio);
  return { date: longDay(session.date), time: time(session.start_time) };
}

function clientsIn(scope: Scope, filter: ClientFilter): Promise<Client[]> {
  return clientsMatching(scope, filter).orderBy('sort_name').execute();
}

function clientsById(scope: Scope, ids: string[]): Promise<Client[]> {
  const clients = scope.db.selectFrom('clients').selectAll().where('id', 'in', ids);
  return ids.length === 0 ? Promise.resolve([]) : clients.orderBy('sort_name').execute();
}

async function currentClients(scope: Scope, ids: string[]): Promise<Client[]> {
  return (await clientsById(scope, ids)).filter(({ deleted_at }) => deleted_at === null);
}

async function sessionMembers(scope: Scope, id: string): Promise<Members> {
  const session = await findSession(scope, id);
  const { entries, away } = await registerOf(scope, session);
  // Those who are away need to hear only of a cancellation, which may give them something.
  const due = session.cancelled_by ? [...entries, ...away] : entries;
  const bookings = session.cancelled_by ? await bookingsWhere(scope, { session_id: id }) : [];
  const clients = await currentClients(scope, [
    ...due.map(({ client }) => client.id),
    ...bookings.filter(({ lost_session }) => lost_session).map(({ client_id }) => client_id),
  ]);
  const when = whenIs(scope, session);
  return {
    name: `${session.name}, ${when.date}`,
    clients,
    values: { class: session.name, ...when },
  };
}

/**
 * Term places, and single bookings from today on. Ending a class cancels those, and their clients
 * are still to be told. A class's date and time are those of its next session.
 */
async function classMembers(scope: Scope, class_id: string): Promise<Members> {
  const { name, weekday, date, start_time, ended } = await findClass(scope, class_id);
  const sessions = await sessionsWhere(scope, { class_id });
  const fromToday = new Set(
    sessions.filter((each) => each.date >= scope.today).map(({ id }) => id),
  );
  const clientIds = (await bookingsWhere(scope, { class_id }))
    .filter(({ status, lost_session }) => status === 'booked' || (ended && lost_session))
    .filter(({ session_id }) => session_id === null || fromToday.has(session_id))
    .map(({ client_id }) => client_id);
  const next = sessions.find((session) => isYetToStart(session, scope.now));
  const first = sessions.find(({ starts_at }) => starts_at > scope.now);
  const write = formatsFor(scope.studio);
  const time = write.time(start_time);
  return {
    name,
    clients: await currentClients(scope, clientIds),
    values: { class: name, time, ...(next && whenIs(scope, next)) },
    when: `${date ? write.longDay(date) : `${write.weekday(weekday)}s`}, ${time}`,
    cancelledFirst: first && first !== next ? write.longDay(first.date) : undefined,
  };
}

export async function membersOf(scope: Scope, audience: Audience): Promise<Members> {
  switch (audience.type) {
    case 'session':
      return sessionMembers(scope, audience.id);
    case 'class':
      return classMembers(scope, audience.id);
    case 'term': {
      const { name, id } = await getTerm(scope, audience.id);
      return { name, clients: await clientsIn(scope, { term_id: id }) };
    }
    case 'tag':
      return { name: audience.tag, clients: await clientsIn(scope, { tag: audience.tag }) };
    case 'manual': {
      const clients = await clientsById(scope, audience.client_ids);
      if (clients.length < audience.client_ids.length) throw notFound('client');
      return { name: '', clients };
    }
  }
}

export const WHY_NOT_SENT: Record<ExclusionReason, string> = {
  deleted: 'The client has been deleted.',
  no_phone: 'The client has no phone number. Add one, or tell them another way.',
  no_email: 'The client has no email address. Add one, or tell them another way.',
  no_consent: 'The client has withdrawn consent. Tell them another way.',
};
