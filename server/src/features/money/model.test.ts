import { randomUUID } from 'node:crypto';

import { addMs, DAY_MS, fromDecimal, MINUTE_MS, toDecimal } from '@studio/core';
import fc from 'fast-check';
import { groupBy, mapValues, sumBy } from 'lodash-es';
import { afterAll, expect, test } from 'vitest';

import { openStore, type Scope } from '../../db/store';
import type { SessionRow } from '../../db/tables/schedule';
import { Refusal } from '../../refusal';
import { newDatabaseUrl, START, testEngine } from '../../testing';
import { MoneyModel } from '../../testing/money-model';
import {
  DROP_IN_PENCE,
  MONTH_ZONE,
  moneyPlans,
  TERM_PENCE,
  type World,
} from '../../testing/money-steps';
import { auditStudio } from '../../workflows/audit';
import { openStudio, updateStudio } from '../../workflows/studio';
import { activateTerm } from '../../workflows/terms';
import { generateSessions } from '../../workflows/timetable';
import { addClients } from '../clients/clients';
import { reportRevenue } from '../revenue/report';
import { createClass } from '../schedule/classes';
import { sessionsWhere } from '../schedule/sessions';
import { createTerm } from '../schedule/terms';
import { clientAccount } from './statement';

const STUDIOS = 20;
const STEPS_EACH = 100;

let now = START;
const clock = (): string => now;
const store = await openStore(testEngine(await newDatabaseUrl()), clock);
afterAll(store.close);

const seen = { owing: 0, holding: 0, refunded: 0, refused: 0 };
const pence = (decimal: string): number => fromDecimal(decimal, 'GBP');

/** Three classes, of which the last is for dropping in. */
async function addTerm(
  scope: Scope,
  name: string,
): Promise<{ id: string; classes: SessionRow[][] }> {
  const dates = { start_date: '2027-02-01', end_date: '2027-06-30', exclusion_dates: [] };
  const { id } = await createTerm(scope, { name, ...dates });
  for (const weekday of [1, 2, 3]) {
    await createClass(scope, {
      ...{ term_id: id, name: `Class ${weekday}`, weekday, location: '' },
      ...{ start_time: '18:00', duration_min: 60, capacity: 10 },
      term_price: toDecimal(TERM_PENCE, 'GBP'),
      drop_in_price: toDecimal(DROP_IN_PENCE, 'GBP'),
    });
  }
  await generateSessions(scope, id);
  const classes = groupBy(await sessionsWhere(scope, { term_id: id }), 'class_id');
  return { id, classes: Object.values(classes) };
}

async function arrange(scope: Scope, pick: World['pick']): Promise<World> {
  await updateStudio(scope, { timezone: MONTH_ZONE });
  const terms = [await addTerm(scope, 'Active'), await addTerm(scope, 'Draft')] as const;
  await activateTerm(scope, terms[0].id);
  const [client] = await addClients(scope, [{ first_name: 'Amy' }]);
  return {
    model: new MoneyModel(),
    client_id: String(client?.id),
    now,
    termSessions: terms.flatMap(({ classes }) => classes.slice(0, 2).flat()),
    dropInSessions: terms.flatMap(({ classes }) => classes[2]?.slice(0, 4) ?? []),
    drafts: new Set([terms[1].id]),
    bookings: new Map(),
    attended: new Set(),
    pick,
  };
}

async function expectAgreement(scope: Scope, { model, client_id }: World): Promise<void> {
  const { owed, on_account } = await clientAccount(scope, client_id);
  expect([pence(owed), pence(on_account)]).toEqual([model.due, model.spare.length]);
  expect(Math.min(pence(owed), pence(on_account)), 'owes while holding money').toBe(0);

  const totals = await scope.db.selectFrom('item_totals').selectAll().execute();
  expect(Object.fromEntries(totals.map((row) => [row.ref_id, [row.price, row.owed]]))).toEqual(
    Object.fromEntries(model.bought.map((item) => [item.id, [item.price, model.owedOn(item)]])),
  );

  // The model's months change only when money is dated in them or undone.
  const given = model.refunds.map(({ month, amount }) => ({ month, amount: -amount }));
  const moved = [...model.payments, ...given];
  const revenue = await reportRevenue(scope, {});
  expect(pence(revenue.total)).toBe(sumBy(moved, 'amount'));
  expect(Object.fromEntries(revenue.by_month.map((row) => [row.month, pence(row.total)]))).toEqual(
    mapValues(groupBy(moved, 'month'), (month) => sumBy(month, 'amount')),
  );
  expect([revenue.due_total, revenue.on_account]).toEqual([owed, on_account]);

  seen.owing += Math.sign(model.due);
  seen.holding += Math.sign(model.spare.length);
  seen.refunded += Math.sign(given.length);
}

function codeOf(error: unknown): string {
  if (error instanceof Refusal) return error.detail.code;
  throw error;
}

async function liveOneStudio(dice: IterableIterator<number>): Promise<void> {
  const pick: World['pick'] = (items) => items[Number(dice.next().value) % items.length];
  now = START;
  const { id } = await openStudio({ store, clock }, `${randomUUID()}@example.com`);
  const world = await store.write(id, (scope) => arrange(scope, pick));

  for (let taken = 0; taken < STEPS_EACH;) {
    const step = pick(moneyPlans)?.(world);
    if (step === undefined) continue;
    const refusal = await store.write(id, step.run).then(() => false, codeOf);
    expect(refusal).toBe(step.refusal ?? false);
    if (refusal) seen.refused += 1;
    world.model.settle();
    await store.write(id, (scope) => expectAgreement(scope, world));
    now = world.now = addMs(now, pick([0, MINUTE_MS, DAY_MS]) ?? 0);
    taken += 1;
  }
  expect(await auditStudio(store, id)).toEqual([]);
}

test(`${STUDIOS * STEPS_EACH} random steps leave each account and month as the model does`, async () => {
  const dice = fc.infiniteStream(fc.noBias(fc.nat(1_000_000)));
  await fc.assert(fc.asyncProperty(dice, liveOneStudio), { numRuns: STUDIOS });

  for (const [state, count] of Object.entries(seen)) expect(count, state).toBeGreaterThan(100);
});
