import { addDays, dayIn } from '@studio/core';
import { noop } from 'lodash-es';

import { goAway } from '../../features/attendance/absences';
import { createBooking } from '../../features/bookings/book';
import { createClient } from '../../features/clients/clients';
import { mergeClients } from '../../workflows/merging';
import { restoreSession } from '../../workflows/sessions';
import { editTerm } from '../../workflows/timetable';
import type { CreditModel } from './model';
import { placeIn, type Plan, readBookings, readSessions, type World } from './world';

/** A client with a term place, one of its sessions, and a session of another term. */
function absence({ pick, model, sessions }: World) {
  const place = pick(
    model.bookings.filter(({ session }) => session === null),
    30,
  );
  const missed = pick(sessions.filter(({ class_id }) => class_id === place?.class));
  const other = pick(
    sessions.filter(({ term_id }) => term_id !== place?.term),
    24,
  );
  if (!place || !missed || !other) return undefined;
  const { client } = place;
  const vacate = (after: CreditModel): void =>
    after.remove((each) => each.client === client && each.session === missed.id);
  return { client_id: client, missed, other, madeUp: placeIn(other, client), vacate };
}

const makeUpElsewhere: Plan = (world) => {
  const plan = absence(world);
  if (!plan) return undefined;
  const { client_id, missed, other, madeUp, vacate } = plan;
  return {
    quote: 'rehearsal',
    async run(scope) {
      await goAway(scope, missed.id, { client_id, make_up: true });
      const booking = { id: madeUp.id, client_id, session_id: other.id, make_up: true };
      await createBooking(scope, { ...booking, type: 'drop_in' });
    },
    expect(model) {
      vacate(model);
      model.bookings.push(madeUp);
    },
    afterwards: () => world.saw('make-up'),
  };
};

const swapElsewhere: Plan = (world) => {
  const plan = absence(world);
  if (!plan) return undefined;
  const { client_id, missed, other, madeUp, vacate } = plan;
  let isRepeat = false;
  return {
    quote: 'rehearsal',
    async run(scope) {
      const swap = { client_id, instead: other.id, booking_id: madeUp.id };
      isRepeat = (await goAway(scope, missed.id, swap)).booking?.id !== madeUp.id;
    },
    expect(model) {
      vacate(model);
      if (!isRepeat) model.bookings.push(madeUp);
    },
    afterwards: () => world.saw('swap'),
  };
};

const restore: Plan = ({ pick, model, saw }) => {
  const id = pick(model.lost, 4)?.session;
  if (!id) return undefined;
  let leftOut: string[] = [];
  return {
    quote: 'rehearsal',
    async run(scope) {
      leftOut = (await restoreSession(scope, id, {})).left_out.map((each) => each.booking_id);
    },
    expect(after) {
      const back = after.lost.filter((each) => each.session === id && !leftOut.includes(each.id));
      after.bookings.push(...back);
      after.lost = after.lost.filter(({ session }) => session !== id);
      after.cancelledSessions = after.cancelledSessions.filter((each) => each !== id);
    },
    afterwards: () => saw('restore'),
  };
};

const reopen: Plan = (world) => {
  const term = world.pick(
    world.model.terms.filter(({ status }) => status === 'closed'),
    3,
  );
  if (!term) return undefined;
  const end_date = addDays(dayIn(world.now, 'Europe/London'), 7);
  return {
    quote: 'rehearsal',
    run: (scope) => editTerm(scope, term.id, { end_date }),
    expect: (model) => model.reopen(term.id, end_date),
    afterwards(scope) {
      world.saw('reopening');
      return readSessions(scope, world, term.id);
    },
  };
};

const merge: Plan = ({ pick, clients, saw }) => {
  const [kept, other] = [pick(clients), pick(clients)];
  if (!kept || !other || kept === other) return undefined;
  let takeBookings: (model: CreditModel) => void = noop;
  let newcomer = '';
  return {
    quote: 'rehearsal',
    async run(scope) {
      await mergeClients(scope, kept, other);
      takeBookings = await readBookings(scope, kept);
      newcomer = (await createClient(scope, { first_name: 'New' })).id;
    },
    expect(model) {
      model.merge(kept, other);
      takeBookings(model);
    },
    afterwards() {
      clients[clients.indexOf(other)] = newcomer;
      saw('merge');
    },
  };
};

export const changePlans: [Plan, number][] = [
  [makeUpElsewhere, 4],
  [swapElsewhere, 4],
  [restore, 4],
  [reopen, 2],
  [merge, 3],
];
