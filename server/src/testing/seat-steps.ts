import { randomUUID } from 'node:crypto';

import { compensations } from '@studio/core';

import type { Scope } from '../db/store';
import { comeBack, goAway } from '../features/attendance/absences';
import { createBooking } from '../features/bookings/book';
import { cancelBooking } from '../features/bookings/cancel';
import { moveBooking } from '../features/bookings/move';
import { recordPayment } from '../features/money/payments';
import { sessionsWhere } from '../features/schedule/sessions';
import { cancelSession, editSession, restoreSession } from '../workflows/sessions';
import { editTerm } from '../workflows/timetable';
import type { ModelSession, SeatModel, Single } from './seat-model';

/** What the random steps choose from. */
export interface World {
  model: SeatModel;
  termId: string;
  days: string[];
  clients: string[];
  /** The term place of each `class client` pair. */
  places: Map<string, string>;
  pick: <Item>(items: readonly Item[]) => Item | undefined;
}

/** One thing an instructor does. The server goes first, so the model can learn new ids. */
export interface Step {
  run: (scope: Scope) => Promise<unknown>;
  /** Gives the code that the server should have refused with. */
  expect: () => string | undefined;
  override?: boolean;
}

type Plan = (world: World) => Step | undefined;

/** A day off may delete a session and make it anew, so the model knows one by its class and time. */
export async function idOf(
  scope: Scope,
  { class: class_id, date, time }: ModelSession,
): Promise<string> {
  const sessions = await sessionsWhere(scope, { class_id, date });
  return String(sessions.find(({ start_time }) => start_time === time)?.id);
}

const overrides = ({ pick }: World): boolean =>
  pick([...Array<boolean>(14).fill(false), true]) ?? false;
const findable = ({ model }: World): ModelSession[] =>
  model.sessions.filter(({ off }) => off !== 'day off');
export const running = ({ model }: World): ModelSession[] =>
  model.sessions.filter(({ off }) => !off);

function always(change: () => void): Step['expect'] {
  return () => {
    change();
    return undefined;
  };
}

function termSeat(world: World, state?: string): [ModelSession, string] | undefined {
  const seats = findable(world).flatMap((session) =>
    [...session.seats]
      .filter(([, is]) => is === (state ?? is))
      .map(([client]): [ModelSession, string] => [session, client]),
  );
  return world.pick(seats);
}

function anySingle({ pick, model }: World): [ModelSession, Single] | undefined {
  return pick(
    model.sessions.flatMap((session) =>
      session.singles.map((single): [ModelSession, Single] => [session, single]),
    ),
  );
}

const enrolOrLeave: Plan = (world) => {
  const { pick, model, places } = world;
  const [session, client_id] = [pick(running(world)), pick(world.clients)];
  if (!session || !client_id) return undefined;
  const { class: class_id, date: starts_on } = session;
  const key = `${class_id} ${client_id}`;
  const held = places.get(key);
  if (held) {
    places.delete(key);
    return {
      run: (scope) => cancelBooking(scope, held),
      expect: always(() => model.leave(class_id, client_id)),
    };
  }
  const singles = model.sessions.flatMap((each) => (each.class === class_id ? each.singles : []));
  if (singles.some(({ client }) => client === client_id)) return undefined;
  const override = overrides(world);
  const place = { client_id, class_id, starts_on, override_capacity: override };
  return {
    override,
    run: async (scope) =>
      places.set(key, (await createBooking(scope, { ...place, type: 'term' })).id),
    expect: () => model.enrol(class_id, client_id, starts_on, override),
  };
};

const bookOne: Plan = (world) => {
  const { pick, model } = world;
  const [session, client] = [pick(findable(world)), pick(world.clients)];
  if (!session || !client) return undefined;
  const [makeUp] = model.usable(client);
  const type = makeUp ? 'drop_in' : (pick(['drop_in', 'pack'] as const) ?? 'pack');
  const [id, override] = [randomUUID(), overrides(world)];
  const place = {
    id,
    type,
    client_id: client,
    make_up: Boolean(makeUp),
    override_capacity: override,
  };
  return {
    override,
    run: async (scope) =>
      createBooking(scope, { ...place, session_id: await idOf(scope, session) }),
    expect: () => model.book(session, { id, client, makeUp }, override),
  };
};

const cancelOne: Plan = (world) => {
  const [session, single] = anySingle(world) ?? [];
  if (!session || !single) return undefined;
  return {
    run: (scope) => cancelBooking(scope, single.id),
    expect: always(() => world.model.unbook(session, single)),
  };
};

const moveMakeUp: Plan = (world) => {
  const [[from, single] = [], to] = [anySingle(world), world.pick(findable(world))];
  if (!from || !single?.makeUp || !to || to === from) return undefined;
  const moved = { ...single };
  return {
    async run(scope) {
      moved.id = (await moveBooking(scope, single.id, { session_id: await idOf(scope, to) })).id;
    },
    expect() {
      const verdict = world.model.book(to, moved, false);
      if (!verdict) from.singles = from.singles.filter((each) => each !== single);
      return verdict;
    },
  };
};

const away: Plan = (world) => {
  const [session, client_id] = termSeat(world) ?? [];
  if (!session || !client_id) return undefined;
  return {
    run: async (scope) => goAway(scope, await idOf(scope, session), { client_id }),
    expect: () => world.model.away(session, client_id),
  };
};

const back: Plan = (world) => {
  const [session, client_id] = termSeat(world, 'away') ?? [];
  if (!session || !client_id) return undefined;
  const override = overrides(world);
  return {
    override,
    run: async (scope) =>
      comeBack(scope, await idOf(scope, session), { client_id, override_capacity: override }),
    expect: () => world.model.back(session, client_id, override),
  };
};

const swap: Plan = (world) => {
  const [[from, client] = [], to] = [termSeat(world), world.pick(findable(world))];
  if (!from || !client || !to) return undefined;
  const id = randomUUID();
  return {
    async run(scope) {
      const absence = { client_id: client, booking_id: id, instead: await idOf(scope, to) };
      await goAway(scope, await idOf(scope, from), absence);
    },
    expect: () => world.model.swap(from, to, { id, client }),
  };
};

const moveSession: Plan = (world) => {
  const { pick, model } = world;
  const [session, date] = [pick(running(world)), pick(world.days)];
  if (!session || !date) return undefined;
  // Each session moves to a time of its own, so that no two are ever alike.
  const time = `20:${String(10 + model.sessions.indexOf(session))}`;
  return {
    run: async (scope) =>
      editSession(scope, await idOf(scope, session), { date, start_time: time }),
    expect() {
      if (model.daysOff.includes(date)) return 'invalid';
      Object.assign(session, { date, time });
      return undefined;
    },
  };
};

const cancel: Plan = (world) => {
  const [session, compensation] = [world.pick(running(world)), world.pick(compensations)];
  if (!session) return undefined;
  return {
    run: async (scope) => cancelSession(scope, await idOf(scope, session), compensation),
    expect: always(() => world.model.cancel(session, 'by hand', compensation)),
  };
};

const restore: Plan = (world) => {
  const { pick, model } = world;
  const session = pick(model.sessions.filter(({ off }) => off === 'by hand'));
  if (!session) return undefined;
  const override = overrides(world);
  return {
    override,
    run: async (scope) =>
      restoreSession(scope, await idOf(scope, session), { override_capacity: override }),
    expect() {
      if (model.daysOff.includes(session.date)) return 'day_off';
      model.restore(session, override);
      return undefined;
    },
  };
};

const toggleDayOff: Plan = ({ pick, model, termId }) => {
  const day = pick([pick(model.daysOff), pick(model.daysOff), pick(model.sessions)?.date]);
  if (!day) return undefined;
  const others = model.daysOff.filter((each) => each !== day);
  const exclusion_dates = model.daysOff.includes(day) ? others : [...others, day];
  return {
    run: (scope) => editTerm(scope, termId, { exclusion_dates }),
    expect: always(() => model.toggleDayOff(day)),
  };
};

const pay: Plan = ({ pick, clients }) => {
  const payment = { client_id: pick(clients), amount: pick([5, 20]) ?? 5, keep_excess: true };
  return {
    run: (scope) => recordPayment(scope, { ...payment, method: 'cash' }),
    expect: () => undefined,
  };
};

/** Each plan with how often it is chosen. */
export const plans: [Plan, number][] = [
  [enrolOrLeave, 7],
  [bookOne, 8],
  [cancelOne, 5],
  [moveMakeUp, 3],
  [away, 5],
  [back, 5],
  [swap, 5],
  [moveSession, 2],
  [cancel, 2],
  [restore, 4],
  [toggleDayOff, 4],
  [pay, 1],
];
