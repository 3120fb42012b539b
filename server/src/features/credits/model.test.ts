import { randomUUID } from 'node:crypto';

import { addMs, costOfAdding, DAY_MS, dayIn, HOUR_MS, MINUTE_MS } from '@studio/core';
import fc from 'fast-check';
import { range, sumBy } from 'lodash-es';
import { afterAll, expect, test } from 'vitest';

import { openStore, type Scope } from '../../db/store';
import { Refusal } from '../../refusal';
import { newDatabaseUrl, START, testEngine } from '../../testing';
import { CreditModel } from '../../testing/credit-model';
import { addTerm, plans, type Step, type World } from '../../testing/credit-steps';
import { auditStudio } from '../../workflows/audit';
import { quoteActivation, quoteRemoval, termStandings } from '../../workflows/credit-quotes';
import { openStudio } from '../../workflows/studio';
import { closeFinishedTerms } from '../../workflows/terms';
import { addClients } from '../clients/clients';

const STUDIOS = 12;
const STEPS_EACH = 250;
const CLIENTS = 24;
/** Exactly 168 hours is the last moment for a refund, and 1 ms more is too late. */
const JUMPS_MS = [1, 1, MINUTE_MS, HOUR_MS, DAY_MS, DAY_MS, 2 * DAY_MS, 6 * DAY_MS, 7 * DAY_MS];

let now = START;
const clock = (): string => now;
const store = await openStore(testEngine(await newDatabaseUrl()), clock);
afterAll(store.close);

const seen = { charged: 0, refunded: 0, tooLate: 0, blocked: 0 };

async function read(studioId: string): Promise<Scope> {
  const studios = store.shared.selectFrom('studios').selectAll().where('id', '=', studioId);
  return store.scope(await studios.executeTakeFirstOrThrow());
}

/** The change of balance that the instructor would have been promised. */
async function quoted(scope: Scope, { quote }: Step, model: CreditModel): Promise<number | null> {
  if (quote === undefined) return null;
  if ('activating' in quote) return 0 - (await quoteActivation(scope, quote.activating)).needed;
  if ('adding' in quote) {
    if (model.statusOf(quote.to) !== 'active') return 0;
    return 0 - costOfAdding(await termStandings(scope, quote.to), quote.adding, now);
  }
  const { refunded, too_late } = await quoteRemoval(store, scope.studio.id, quote.removal);
  seen.tooLate += too_late;
  return refunded;
}

function refusalOf(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

/** Takes one step on both sides, and returns the model as it then stands. */
async function take(scope: Scope, step: Step, before: CreditModel): Promise<CreditModel> {
  const promised = await quoted(scope, step, before).catch(refusalOf);
  const refusal = await store.write(scope.studio.id, step.run).then(() => null, refusalOf);
  // Refused for some other reason, such as a closed term: nothing may have changed.
  if (refusal !== null && refusal.status !== 402) return before;

  const after = before.copy();
  step.expect?.(after);
  const { charged, refunded } = after.settle(Date.parse(now));
  if (promised !== null) expect(promised).toBe(refunded - charged);
  expect(refusal !== null, 'blocked exactly when the credits run out').toBe(after.balance < 0);
  if (refusal !== null) {
    expect(refusal.detail).toMatchObject({ needed: charged, balance: before.balance });
    seen.blocked += 1;
    return before;
  }
  seen.charged += charged;
  seen.refunded += refunded;
  return after;
}

async function expectAgreement(scope: Scope, model: CreditModel): Promise<void> {
  const sums = await scope.db
    .selectFrom('credit_ledger')
    .select((eb) => ['term_id', 'client_id', eb.fn.sum<number>('delta').as('sum')])
    .groupBy(['term_id', 'client_id'])
    .execute();
  const balance = scope.studio.credit_balance;
  expect(balance).toBeGreaterThanOrEqual(0);
  expect(balance).toBe(sumBy(sums, 'sum'));
  expect(balance).toBe(model.balance);

  const costing = sums.filter(({ term_id, sum }) => term_id !== null && sum !== 0);
  expect(costing.filter(({ sum }) => sum !== -1)).toEqual([]);
  expect(costing.map(({ term_id, client_id }) => [term_id, client_id].join(' ')).sort()).toEqual(
    [...model.chargedAt.keys()].sort(),
  );
}

async function liveOneStudio(dice: IterableIterator<number>): Promise<void> {
  const pick: World['pick'] = (items, among = items.length) =>
    items.at(-1 - (Number(dice.next().value) % Math.min(among, items.length)));
  const choices = plans.flatMap(([plan, weight]) => range(weight).map(() => plan));

  now = START;
  const { id, timezone } = await openStudio({ store, clock }, `${randomUUID()}@example.com`);
  const people = range(CLIENTS).map((n) => ({ first_name: `Client ${n}` }));
  const clients = (await store.write(id, (scope) => addClients(scope, people))).map((c) => c.id);
  const world: World = { model: new CreditModel(), now, clients, sessions: [], receipts: [], pick };

  for (let taken = 0; taken < STEPS_EACH;) {
    if (pick(range(8)) === 0) {
      now = world.now = addMs(now, pick(JUMPS_MS) ?? 0);
      // Housekeeping may be late, and must make no difference.
      if (pick([true, false])) await closeFinishedTerms(store, now);
    }
    world.model.closeTermsBefore(dayIn(now, timezone));
    const step = taken === 0 ? addTerm(world) : pick(choices)?.(world);
    if (step === undefined) continue;
    world.model = await take(await read(id), step, world.model);
    await expectAgreement(await read(id), world.model);
    taken += 1;
  }
  expect(await auditStudio(store, id)).toEqual([]);
}

test(`${STUDIOS * STEPS_EACH} random steps charge, refund, quote and block as the model does`, async () => {
  const dice = fc.infiniteStream(fc.noBias(fc.nat(1_000_000)));
  await fc.assert(fc.asyncProperty(dice, liveOneStudio), { numRuns: STUDIOS });

  // The run proves little unless it met each kind of outcome many times.
  for (const [outcome, count] of Object.entries(seen)) expect(count, outcome).toBeGreaterThan(20);
});
