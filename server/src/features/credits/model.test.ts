import { randomUUID } from 'node:crypto';

import { addMs, costOfAdding, DAY_MS, dayIn, HOUR_MS, MINUTE_MS } from '@studio/core';
import fc from 'fast-check';
import { difference, range, sumBy } from 'lodash-es';
import { afterAll, expect, test } from 'vitest';

import { openStore, type Scope } from '../../db/store';
import { Refusal } from '../../refusal';
import { newDatabaseUrl, START, testEngine } from '../../testing';
import { addTerm, bookingPlans } from '../../testing/credit-model/booking-steps';
import { changePlans } from '../../testing/credit-model/change-steps';
import { clientPlans } from '../../testing/credit-model/client-steps';
import { CreditModel } from '../../testing/credit-model/model';
import { storePlans } from '../../testing/credit-model/store-steps';
import type { Step, World } from '../../testing/credit-model/world';
import { auditStudio } from '../../workflows/audit';
import {
  quoteActivation,
  quoteRemoval,
  quoteWork,
  termStandings,
} from '../../workflows/credit-quotes';
import { writeOrStateShortfall } from '../../workflows/shortfall';
import { openStudio } from '../../workflows/studio';
import { closeFinishedTerms } from '../../workflows/terms';
import { storeStudio } from '../accounts/studio';
import { addClients } from '../clients/clients';
import { pendingOf } from '../signups/request-list';
import { advanceQueues } from '../signups/waiting-list';
import { creditsOwed } from './store-refunds';

const STUDIOS = 5;
const STEPS_EACH = 400;
const CLIENTS = 40;
/** Exactly 168 hours is the last moment for a refund, and 1 ms more is too late. */
const JUMPS_MS = [1, 1, MINUTE_MS, HOUR_MS, DAY_MS, DAY_MS, 2 * DAY_MS, 6 * DAY_MS, 7 * DAY_MS];

let now = START;
const clock = (): string => now;
const store = await openStore(testEngine(await newDatabaseUrl()), clock);
store.finishWrite = advanceQueues;
afterAll(store.close);

const OUTCOMES = [
  ...[
    'charge',
    'refund',
    'too late',
    'blocked',
    'make-up',
    'swap',
    'restore',
    'reopening',
    'merge',
  ],
  ...['self-booking', 'offer', 'invitation', 'request', 'waiting for a credit'],
  ...['store refund', 'reversal', 'notice before its receipt', 'purchase while owing'],
];
const seen: string[] = [];
const saw = (outcome: string): number => seen.push(outcome);

async function read(studioId: string): Promise<Scope> {
  const studios = store.shared.selectFrom('studios').selectAll().where('id', '=', studioId);
  return store.scope(await studios.executeTakeFirstOrThrow());
}

/** The change of balance that the instructor would have been promised. */
async function quoted(
  scope: Scope,
  { quote, run }: Step,
  model: CreditModel,
): Promise<number | null> {
  if (quote === undefined) return null;
  if (quote === 'rehearsal') {
    const { balance, balance_after } = await quoteWork(store, scope.studio.id, run);
    return balance_after - balance;
  }
  if ('activating' in quote) return 0 - (await quoteActivation(scope, quote.activating)).needed;
  if ('adding' in quote) {
    if (model.statusOf(quote.to) !== 'active') return 0;
    return 0 - costOfAdding(await termStandings(scope, quote.to), quote.adding, now);
  }
  const { refunded, too_late } = await quoteRemoval(store, scope.studio.id, quote.removal);
  if (too_late > 0) saw('too late');
  return refunded;
}

function refusalOf(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

/** Takes one step on both sides, and returns the model as it then stands. */
async function take(scope: Scope, step: Step, before: CreditModel): Promise<CreditModel> {
  const promised = await quoted(scope, step, before).catch(refusalOf);
  await step.first?.(store);
  const written = writeOrStateShortfall(store, scope.studio.id, step.run);
  const refusal = await written.then(() => null, refusalOf);
  // Refused for some other reason, such as a closed term: nothing may have changed.
  if (refusal !== null && refusal.status !== 402) return before;

  const after = before.copy();
  step.expect?.(after);
  const { charged, refunded } = after.settle(Date.parse(now));
  if (promised !== null) expect(promised).toBe(refunded - charged);
  const stopped = refusal !== null || step.waited === true;
  expect(stopped, 'stopped exactly when the credits run out').toBe(after.balance < 0);
  if (refusal !== null) {
    expect(refusal.detail).toMatchObject({ needed: charged - refunded, balance: before.balance });
    saw('blocked');
    return before;
  }
  await step.afterwards?.(scope);
  if (stopped) return before;
  if (charged > 0) saw('charge');
  if (refunded > 0) saw('refund');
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
  const pairs = (all: (string | null | undefined)[][]): string[] =>
    all.map(([term, client]) => [term, model.currentId(client ?? '')].join(' ')).sort();
  expect(pairs(costing.map(({ term_id, client_id }) => [term_id, client_id]))).toEqual(
    pairs([...model.chargedAt.keys()].map((pair) => pair.split(' '))),
  );
  expect(await creditsOwed(scope)).toBe(model.owed);
}

async function liveOneStudio(dice: IterableIterator<number>): Promise<void> {
  const pick: World['pick'] = (items, among = items.length) =>
    items.at(-1 - (Number(dice.next().value) % Math.min(among, items.length)));
  const plans = [...bookingPlans, ...changePlans, ...clientPlans, ...storePlans];
  const choices = plans.flatMap(([plan, weight]) => range(weight).map(() => plan));

  now = START;
  const { id, timezone } = await openStudio({ store, clock }, `${randomUUID()}@example.com`);
  const people = range(CLIENTS).map((n) => ({ first_name: `Client ${n}` }));
  const clients = (await store.write(id, (scope) => addClients(scope, people))).map((c) => c.id);
  await store.write(id, (scope) =>
    storeStudio(scope, { self_booking: 'anyone', public_enabled: true }),
  );
  const nothingYet = { sessions: [], pending: [], purchases: [], notices: [] };
  const world: World = { ...nothingYet, model: new CreditModel(), now, clients, pick, saw };

  for (let taken = 0; taken < STEPS_EACH;) {
    if (pick(range(8)) === 0) {
      now = world.now = addMs(now, pick(JUMPS_MS) ?? 0);
      // Housekeeping may be late, and must make no difference.
      if (pick([true, false])) await closeFinishedTerms(store, now);
    }
    world.model.closeTermsBefore(dayIn(now, timezone));
    const plan = taken === 0 ? addTerm : pick(choices);
    const step = plan?.(world);
    if (step === undefined) continue;
    try {
      world.model = await take(await read(id), step, world.model);
      await expectAgreement(await read(id), world.model);
    } catch (cause) {
      throw new Error(`Step ${taken}, ${String(plan?.name)}, went wrong.`, { cause });
    }
    world.pending = await pendingOf(await read(id));
    taken += 1;
  }
  expect(await auditStudio(store, id)).toEqual([]);
}

test(`${STUDIOS * STEPS_EACH} random steps charge, refund, quote and block as the model does`, async () => {
  const dice = fc.infiniteStream(fc.noBias(fc.nat(1_000_000)));
  await fc.assert(fc.asyncProperty(dice, liveOneStudio), { numRuns: STUDIOS, endOnFailure: true });

  // The run proves little unless it met each kind of outcome.
  expect(difference(OUTCOMES, seen)).toEqual([]);
});
