import { randomUUID } from 'node:crypto';

import { addDays, addMs, compensations } from '@studio/core';
import fc from 'fast-check';
import { countBy, range, uniq } from 'lodash-es';
import { afterAll, expect, test } from 'vitest';

import { openStore, type Scope } from '../db/store';
import { sellPack } from '../features/bookings/packs';
import { addClients } from '../features/clients/clients';
import { appendToLedger } from '../features/credits/ledger';
import { balancesOf } from '../features/money/balances';
import { createClass } from '../features/schedule/classes';
import { sessionsWhere } from '../features/schedule/sessions';
import { createTerm } from '../features/schedule/terms';
import { makeUpsOf } from '../features/seats/make-ups';
import { seatsIn } from '../features/seats/seats';
import { Refusal } from '../refusal';
import { newDatabaseUrl, START, testEngine, TODAY } from '../testing';
import { CAPACITY, type ModelSession, SeatModel } from '../testing/seat-model';
import { idOf, plans, running, type World } from '../testing/seat-steps';
import { auditStudio } from './audit';
import { cancelSession, restoreSession } from './sessions';
import { openStudio } from './studio';
import { activateTerm } from './terms';

const STUDIOS = 6;
const STEPS_EACH = 250;
const DAYS = range(35).map((day) => addDays(TODAY, day));
const LAST_DAY = String(DAYS.at(-1));

// It ticks, so that "the oldest booking" means one booking.
let now = START;
const clock = (): string => (now = addMs(now, 1));
const store = await openStore(testEngine(await newDatabaseUrl()), clock);
afterAll(store.close);

const outcomes: string[] = [];

async function furnish(scope: Scope, pick: World['pick']): Promise<World> {
  await appendToLedger(scope, 'grant', [{ delta: 100 }]);
  const term = await createTerm(scope, { name: 'Term', start_date: TODAY, end_date: LAST_DAY });
  const details = { term_id: term.id, name: 'Yoga', duration_min: 60, capacity: CAPACITY };
  for (const weekday of [3, 5]) {
    const prices = { drop_in_price: 8, term_price: '33.33' };
    await createClass(scope, { ...details, ...prices, weekday, start_time: '18:00' });
  }
  await activateTerm(scope, term.id);
  const people = range(7).map((n) => ({ first_name: `Client ${n}` }));
  const clients = (await addClients(scope, people)).map(({ id }) => id);
  for (const client_id of clients) {
    await sellPack(scope, { client_id, name: 'Pack', sessions_total: 50, price: 0 });
  }
  const sessions = (await sessionsWhere(scope, { term_id: term.id })).map(
    ({ class_id, date, start_time: time }): ModelSession => {
      return { class: class_id, date, time, off: null, seats: new Map(), singles: [], lost: [] };
    },
  );
  const model = new SeatModel(sessions, START, LAST_DAY);
  return { model, termId: term.id, days: DAYS, clients, places: new Map(), pick };
}

async function expectAgreement(scope: Scope, world: World): Promise<void> {
  const { model, clients, termId } = world;
  const sessions = (await sessionsWhere(scope, { term_id: termId })).filter((s) => !s.cancelled_by);
  const seats = await seatsIn(
    scope,
    sessions.map(({ id }) => id),
  );
  const found = sessions.map(({ id, class_id, date, start_time, booked_count }) => {
    const those = (state: string): string[] =>
      seats.filter((s) => s.session_id === id && s.state === state).map((s) => s.client_id);
    return [class_id, date, start_time, booked_count, those('booked').sort(), those('away').sort()];
  });
  const expected = running(world).map((session) => {
    const booked = model.booked(session).sort();
    const away = [...session.seats.keys()].filter((client) => !booked.includes(client)).sort();
    return [session.class, session.date, session.time, booked.length, booked, away];
  });
  expect(found.sort()).toEqual(expected.sort());

  const makeUps = await makeUpsOf(scope, clients);
  expect(makeUps.map((m) => [m.client_id, m.date, m.booking_id !== null]).sort()).toEqual(
    model.makeUps
      .filter(({ exchanged }) => !exchanged)
      .map(({ client, missed, spent }) => [client, missed.date, spent])
      .sort(),
  );
  const paidWith = await scope.db
    .selectFrom('bookings')
    .select('make_up_id')
    .where('status', '=', 'booked')
    .where('make_up_id', 'is not', null)
    .execute();
  const spent = paidWith.map(({ make_up_id }) => make_up_id);
  expect(spent, 'no make-up is spent twice').toEqual(uniq(spent));
}

/** Money that a cancellation frees pays other debts, so what is owed is compared by client. */
async function holdings(scope: Scope, { clients }: World): Promise<unknown[]> {
  const { db } = scope;
  return [
    scope.studio.credit_balance,
    await balancesOf(scope, clients),
    await db.selectFrom('item_totals').select(['ref_id', 'price']).orderBy('ref_id').execute(),
    await db.selectFrom('seats').selectAll().orderBy('session_id').orderBy('client_id').execute(),
    await db.selectFrom('make_ups').selectAll().orderBy('id').execute(),
  ];
}

async function cancelThenRestore(studioId: string, world: World): Promise<void> {
  const session = world.pick(running(world));
  if (!session) return;
  const id = await store.write(studioId, (scope) => idOf(scope, session));
  const before = await store.write(studioId, (scope) => holdings(scope, world));
  await store.write(studioId, (scope) => cancelSession(scope, id, world.pick(compensations)));
  const override_capacity = world.model.booked(session).length > CAPACITY;
  await store.write(studioId, (scope) => restoreSession(scope, id, { override_capacity }));
  expect(await store.write(studioId, (scope) => holdings(scope, world))).toEqual(before);
}

function codeOf(error: unknown): string {
  if (error instanceof Refusal) return error.detail.code;
  throw error;
}

async function liveOneStudio(dice: IterableIterator<number>): Promise<void> {
  const pick: World['pick'] = (items) => items[Number(dice.next().value) % items.length];
  const choices = plans.flatMap(([plan, weight]) => range(weight).map(() => plan));
  const { id } = await openStudio({ store, clock }, `${randomUUID()}@example.com`);
  const world = await store.write(id, (scope) => furnish(scope, pick));
  const { model } = world;

  for (let taken = 0; taken < STEPS_EACH;) {
    const step = pick(choices)?.(world);
    if (step === undefined) continue;
    const wasRunning = new Map(running(world).map((each) => [each, model.booked(each).length]));
    const refusal = await store.write(id, step.run).then(() => undefined, codeOf);
    expect(refusal).toBe(step.expect());
    outcomes.push(refusal ?? 'done');
    await store.write(id, (scope) => expectAgreement(scope, world));

    // A session that comes back has its term clients whatever their number, and no more.
    for (const session of step.override ? [] : running(world)) {
      const allowed = Math.max(CAPACITY, wasRunning.get(session) ?? session.seats.size);
      expect(model.booked(session).length, 'over capacity').toBeLessThanOrEqual(allowed);
    }
    if (++taken % 10 === 0) await cancelThenRestore(id, world);
  }
  expect(await auditStudio(store, id)).toEqual([]);
}

test(`${STUDIOS * STEPS_EACH} random steps seat, refuse and restore as the model does`, async () => {
  const dice = fc.infiniteStream(fc.noBias(fc.nat(1_000_000)));
  await fc.assert(fc.asyncProperty(dice, liveOneStudio), { numRuns: STUDIOS });

  // The run proves little unless it met each kind of outcome many times.
  const seen = countBy(outcomes);
  for (const outcome of ['done', 'class_full', 'already_booked', 'make_up_used']) {
    expect(seen[outcome], outcome).toBeGreaterThan(15);
  }
});
