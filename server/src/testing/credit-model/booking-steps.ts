import { randomUUID } from 'node:crypto';

import { addDays, type Removal, type Session } from '@studio/core';
import { range, uniq } from 'lodash-es';

import { markAttendance } from '../../features/attendance/marks';
import { createBooking } from '../../features/bookings/book';
import { cancelBooking } from '../../features/bookings/cancel';
import { enrol } from '../../features/bookings/enrol';
import { moveBooking } from '../../features/bookings/move';
import { createClient } from '../../features/clients/clients';
import { createClass } from '../../features/schedule/classes';
import { createTerm } from '../../features/schedule/terms';
import { deleteClass, deleteClient } from '../../workflows/deletion';
import { cancelSession } from '../../workflows/sessions';
import { activateTerm, closeTerm } from '../../workflows/terms';
import { endClass, generateSessions } from '../../workflows/timetable';
import type { CreditModel, ModelBooking } from './model';
import { placeIn, type Plan, readSessions, type Step, type World } from './world';

/** Cancels the sessions to come. A term place goes too if it has had none that ran. */
function callOff(
  { now, sessions }: World,
  model: CreditModel,
  isOurs: (session: Session) => boolean,
): void {
  const ours = sessions.filter(isOurs);
  const toCome = ours.filter(({ starts_at }) => starts_at > now).map(({ id }) => id);
  model.cancelledSessions.push(...toCome);
  model.remove((booking) => {
    if (booking.session !== null) return toCome.includes(booking.session);
    const own = ours.filter(
      ({ class_id, date }) => class_id === booking.class && date >= (booking.from ?? ''),
    );
    return own.length > 0 && own.every(({ id }) => model.cancelledSessions.includes(id));
  });
}

export const addTerm = (world: World): Step => {
  const id = randomUUID();
  const start_date = addDays(world.now.slice(0, 10), -3);
  const end_date = addDays(start_date, 27);
  const details = { start_time: '18:00', duration_min: 60, capacity: 200, term_id: id };
  return {
    async run(scope) {
      await createTerm(scope, { id, name: 'Term', start_date, end_date });
      for (const weekday of [1, 4]) {
        await createClass(scope, {
          ...details,
          weekday,
          name: 'Yoga',
          drop_in_price: 8,
          term_price: 30,
        });
      }
      await generateSessions(scope, id);
    },
    afterwards: (scope) => readSessions(scope, world, id),
    expect: (model) => model.terms.push({ id, status: 'draft', lastDay: end_date }),
  };
};

const enrolSome: Plan = ({ pick, sessions, clients }) => {
  const session = pick(sessions, 24);
  if (!session) return undefined;
  const client_ids = uniq(range(pick([1, 2, 4, 9]) ?? 1).flatMap(() => pick(clients) ?? []));
  const ids = new Map<string, string>();
  return {
    quote: { adding: client_ids, to: session.term_id },
    async run(scope) {
      for (const made of await enrol(scope, session.class_id, { client_ids })) {
        ids.set(made.client_id, made.id);
      }
    },
    expect(model) {
      for (const client of client_ids) {
        const own = (each: ModelBooking): boolean =>
          each.client === client && each.class === session.class_id;
        if (model.bookings.some((each) => own(each) && each.session === null)) continue;
        model.remove((each) => own(each) && each.marked !== true);
        model.bookings.push({ ...placeIn(session, client, ids.get(client)), session: null });
      }
    },
  };
};

const bookDropIn: Plan = ({ pick, sessions, clients }) => {
  const [session, client_id] = [pick(sessions, 24), pick(clients)];
  if (!session || !client_id) return undefined;
  const place = placeIn(session, client_id);
  return {
    quote: { adding: [client_id], to: session.term_id },
    run: (scope) =>
      createBooking(scope, { id: place.id, client_id, type: 'drop_in', session_id: session.id }),
    expect: (model) => model.bookings.push(place),
  };
};

const walkIn: Plan = ({ pick, sessions, clients }) => {
  const [session, client_id] = [pick(sessions, 24), pick(clients)];
  if (!session || !client_id) return undefined;
  const place = placeIn(session, client_id);
  const mark = { session_id: session.id, client_id, present: true, booking_id: place.id };
  // Someone already on the register is marked on the booking they have.
  let markedOn = place.id;
  return {
    async run(scope) {
      markedOn = (await markAttendance(scope, { ...mark, book_as: 'drop_in' })).booking_id;
    },
    expect(model) {
      if (markedOn === place.id) model.bookings.push(place);
      for (const booking of model.bookings) if (booking.id === markedOn) booking.marked = true;
    },
  };
};

const moveOne: Plan = ({ pick, sessions, model: { bookings } }) => {
  const [from, to] = [pick(bookings.filter(({ session }) => session)), pick(sessions, 24)];
  if (!from || !to) return undefined;
  const place = placeIn(to, from.client);
  return {
    quote: 'rehearsal',
    async run(scope) {
      place.id = (await moveBooking(scope, from.id, { session_id: to.id })).id;
    },
    expect(model) {
      model.remove(({ id }) => id === from.id);
      model.bookings.push(place);
    },
  };
};

function removal(
  removal: Removal,
  run: Step['run'],
  gone: (booking: ModelBooking) => boolean,
): Step {
  return { quote: { removal }, run, expect: (model) => model.remove(gone) };
}

const cancelOne: Plan = ({ pick, model }) => {
  const id = pick(model.bookings)?.id;
  if (!id) return undefined;
  return removal(
    { booking_id: id },
    (scope) => cancelBooking(scope, id),
    (each) => each.id === id,
  );
};

const cancelOneSession: Plan = ({ pick, model }) => {
  const id = pick(model.bookings.flatMap(({ session }) => session ?? []));
  if (!id) return undefined;
  return {
    quote: { removal: { session_id: id } },
    run: (scope) => cancelSession(scope, id),
    expect(after) {
      after.cancelledSessions.push(id);
      const lost = after.bookings.filter((each) => each.session === id);
      after.lost.push(...lost.map((each) => ({ ...each, marked: false })));
      after.remove((each) => lost.includes(each));
    },
  };
};

const replaceClient: Plan = ({ pick, clients, model }) => {
  const id = pick(clients);
  if (!id) return undefined;
  return removal(
    { client_id: id },
    async (scope) => {
      await deleteClient(scope, id);
      clients[clients.indexOf(id)] = (await createClient(scope, { first_name: 'New' })).id;
    },
    ({ client, term }) => client === id && model.statusOf(term) !== 'closed',
  );
};

const dropClass: Plan = (world) => {
  const class_id = world.pick(world.sessions, 32)?.class_id;
  if (!class_id) return undefined;
  const action = world.pick(['end', 'delete'] as const) ?? 'end';
  return {
    quote: { removal: { class_id, action } },
    run: (scope) => (action === 'end' ? endClass : deleteClass)(scope, class_id),
    expect(model) {
      if (action === 'delete') model.remove((each) => each.class === class_id);
      else callOff(world, model, (session) => session.class_id === class_id);
    },
  };
};

const activate: Plan = ({ pick, model: { terms } }) => {
  const term = pick(terms, 4);
  if (!term) return undefined;
  return {
    quote: { activating: term.id },
    run: (scope) => activateTerm(scope, term.id),
    expect: (model) => model.setStatus(term.id, 'active'),
  };
};

const close: Plan = (world) => {
  const id = world.pick(world.model.terms, 4)?.id;
  if (!id) return undefined;
  return {
    quote: { removal: { term_id: id } },
    run: (scope) => closeTerm(scope, id),
    expect(model) {
      if (model.statusOf(id) === 'active') callOff(world, model, ({ term_id }) => term_id === id);
      model.closeEarly(id);
    },
  };
};

/** Each plan with how often it is chosen. */
export const bookingPlans: [Plan, number][] = [
  [addTerm, 3],
  [enrolSome, 10],
  [bookDropIn, 8],
  [walkIn, 6],
  [moveOne, 3],
  [cancelOne, 11],
  [cancelOneSession, 5],
  [replaceClient, 4],
  [dropClass, 1],
  [activate, 6],
  [close, 1],
];
