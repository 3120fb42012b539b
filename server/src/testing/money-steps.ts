import { randomUUID } from 'node:crypto';

import { addMs, type Booking, DAY_MS, dayIn, type Instant, toDecimal } from '@studio/core';
import { range } from 'lodash-es';

import type { Scope } from '../db/store';
import type { SessionRow } from '../db/tables/schedule';
import { markAttendance } from '../features/attendance/marks';
import { createBooking } from '../features/bookings/book';
import { cancelBooking } from '../features/bookings/cancel';
import { moveBooking } from '../features/bookings/move';
import { sellPack, updatePack } from '../features/bookings/packs';
import { priceBooking } from '../features/bookings/reprice';
import { recordPayment, recordRefund, undoEntry, waiveDebt } from '../features/money/payments';
import { activateTerm } from '../workflows/terms';
import type { Bought, MoneyModel } from './money-model';

export const TERM_PENCE = 83;
export const DROP_IN_PENCE = 9;
export const MONTH_ZONE = 'Europe/London';

/** One client of a studio. They join some classes for the term, and drop in on others. */
export interface World {
  model: MoneyModel;
  client_id: string;
  now: Instant;
  termSessions: SessionRow[];
  dropInSessions: SessionRow[];
  drafts: Set<string>;
  bookings: Map<string, Booking>;
  attended: Set<string>;
  pick: <Item>(items: readonly Item[]) => Item | undefined;
}

export interface Step {
  /** Does it on the server, and then in the model. */
  run: (scope: Scope) => Promise<void>;
  /** The code that the model expects it to be refused with. */
  refusal?: string | false;
}

type Plan = (world: World) => Step | undefined;

const pounds = (pence: number): string => toDecimal(pence, 'GBP');
const upTo = ({ pick }: World, most: number): number => pick(range(most + 1)) ?? 0;
const isLive = (item: Bought): boolean => item.hadPrice === undefined;
const liveBookings = ({ model, bookings }: World): Bought[] =>
  model.bought.filter((item) => isLive(item) && bookings.has(item.id));
const holds = (world: World, place: string): boolean =>
  liveBookings(world).some((item) => item.place === place);

function sessionsOf(world: World, item: Bought): SessionRow[] {
  const from = world.bookings.get(item.id)?.starts_on ?? '';
  return [...world.termSessions, ...world.dropInSessions].filter(
    ({ id, class_id, date }) => [id, class_id].includes(item.place) && date >= from,
  );
}

function priceSoFar(world: World, item: Bought): number {
  const sessions = sessionsOf(world, item);
  const started = sessions.filter(({ starts_at }) => starts_at <= world.now);
  return Math.floor((item.price * started.length) / sessions.length);
}

function booked(world: World, booking: Booking, price: number, movedFrom?: Bought): void {
  const { id, term_id: term, session_id, class_id } = booking;
  world.bookings.set(id, booking);
  const place = session_id ?? class_id;
  world.model.buy({ id, place, term, price, due: !world.drafts.has(term) }, movedFrom);
}

function dated(
  world: World,
  amount: number,
): { id: string; amount: number; month: string; paid_at: Instant } {
  const paid_at = addMs(world.now, -DAY_MS * (world.pick([0, 0, 0, 45]) ?? 0));
  return { id: randomUUID(), amount, paid_at, month: dayIn(paid_at, MONTH_ZONE).slice(0, 7) };
}

const book: Plan = (world) => {
  const { client_id, model, pick } = world;
  const type = pick(['term', 'drop_in'] as const) ?? 'term';
  const session = pick(type === 'term' ? world.termSessions : world.dropInSessions);
  if (!session) return undefined;
  const target = type === 'term' ? { class_id: session.class_id } : { session_id: session.id };
  const place = target.class_id ?? session.id;
  const price = model.priceOf(place, type === 'term' ? TERM_PENCE : DROP_IN_PENCE);
  return {
    refusal: holds(world, place) && 'already_booked',
    run: async (scope) =>
      booked(world, await createBooking(scope, { client_id, type, ...target }), price),
  };
};

const buyPack: Plan = (world) => ({
  async run(scope) {
    const price = upTo(world, 60);
    const pack = { client_id: world.client_id, name: 'Pack', sessions_total: 5 };
    const { id } = await sellPack(scope, { ...pack, price: pounds(price) });
    world.model.buy({ id, place: id, price, due: true });
  },
});

const reprice: Plan = (world) => {
  const item = world.pick(world.model.bought);
  const price = upTo(world, 90);
  return (
    item && {
      async run(scope) {
        await (item.term ? priceBooking : updatePack)(scope, item.id, { price: pounds(price) });
        world.model.reprice(item, price);
      },
    }
  );
};

const pay: Plan = (world) => {
  const { model, client_id, pick } = world;
  const item = pick([undefined, pick(model.bought)]);
  const owed = item ? model.owedOn(item) : model.due;
  const payment = dated(world, pick([Math.max(1, owed), 1 + upTo(world, 70)]) ?? 1);
  const keep_excess = pick([true, true, false]);
  return {
    refusal: payment.amount > owed && !keep_excess && 'invalid',
    async run(scope) {
      const sent = { ...payment, amount: pounds(payment.amount), method: 'cash' } as const;
      await recordPayment(scope, { ...sent, client_id, ref_id: item?.id, keep_excess });
      model.pay(payment, item);
    },
  };
};

const waive: Plan = ({ model, pick }) => {
  const item = pick(model.bought.filter((each) => model.owedOn(each) > 0));
  return (
    item && {
      async run(scope) {
        await waiveDebt(scope, item.id);
        item.waiver += model.owedOn(item);
      },
    }
  );
};

const attend: Plan = (world) => {
  const item = world.pick(liveBookings(world).filter(({ due }) => due));
  const session =
    item && sessionsOf(world, item).findLast(({ starts_at }) => starts_at <= world.now);
  return (
    session && {
      async run(scope) {
        const mark = { client_id: world.client_id, session_id: session.id, present: true };
        world.attended.add((await markAttendance(scope, mark)).booking_id);
      },
    }
  );
};

const cancel: Plan = (world) => {
  const item = world.pick(liveBookings(world));
  if (!item) return undefined;
  const keep = world.pick([undefined, undefined, upTo(world, item.price)]);
  const unused = Math.min(item.pennies.length, priceSoFar(world, item));
  return {
    async run(scope) {
      await cancelBooking(scope, item.id, { keep: keep === undefined ? null : pounds(keep) });
      world.model.cancel(item, keep ?? (world.attended.has(item.id) ? item.price : unused));
    },
  };
};

const move: Plan = (world) => {
  const item = world.pick(liveBookings(world));
  if (!item) return undefined;
  const isTerm = world.bookings.get(item.id)?.type === 'term';
  const choices = isTerm
    ? world.termSessions.filter(({ term_id }) => term_id === item.term)
    : world.dropInSessions;
  const to = world.pick(
    choices.filter(({ id, class_id }) => !holds(world, isTerm ? class_id : id)),
  );
  const stands = isTerm ? priceSoFar(world, item) : 0;
  const rest = item.price - stands;
  return (
    to && {
      refusal: !isTerm && world.attended.has(item.id) && 'attended',
      async run(scope) {
        const target = isTerm ? { class_id: to.class_id } : { session_id: to.id };
        const moved = await moveBooking(scope, item.id, target);
        world.model.cancel(item, stands);
        booked(world, moved, rest, item);
      },
    }
  );
};

const refund: Plan = (world) => {
  const { model, client_id } = world;
  const given = dated(world, 1 + upTo(world, model.spare.length));
  return {
    refusal: given.amount > model.spare.length && 'invalid',
    async run(scope) {
      await recordRefund(scope, {
        ...given,
        client_id,
        amount: pounds(given.amount),
        method: 'card',
      });
      model.refund(given);
    },
  };
};

const undo: Plan = ({ model, pick }) => {
  const id = pick([...model.payments, ...model.refunds])?.id;
  if (id === undefined) return undefined;
  return {
    refusal: !model.canUndo(id) && 'refunded',
    async run(scope) {
      await undoEntry(scope, id);
      model.undo(id);
    },
  };
};

const activate: Plan = ({ model, drafts, pick }) => {
  const term = pick([...drafts]);
  if (term === undefined || pick(range(4)) !== 0) return undefined;
  return {
    async run(scope) {
      await activateTerm(scope, term);
      drafts.delete(term);
      for (const item of model.bought) if (item.term === term) item.due = true;
    },
  };
};

/** Listed more than once to come up more often. */
export const moneyPlans: Plan[] = [
  ...[book, book, book, buyPack, reprice, pay, pay, pay, pay, waive, attend],
  ...[cancel, cancel, move, move, refund, refund, undo, undo, activate],
];
