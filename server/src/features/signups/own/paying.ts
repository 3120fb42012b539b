import { type Day, type MakeUp, makeUpToUse, packsStretchTo, usableSessions } from '@studio/core';

import type { Scope } from '../../../db/store';
import type { PackRow } from '../../../db/tables/bookings';
import { packDaysBookedAhead } from '../../bookings/book';
import { packsOf } from '../../bookings/packs';
import { quotePlace } from '../../bookings/places';
import { waysSold } from '../../listing/ways-sold';
import { usableMakeUps } from '../../seats/make-ups';
import { type ClassSession, classSessions } from './sessions';

/** What a client has to pay with, besides money. */
export interface Wallet {
  makeUps: MakeUp[];
  packs: PackRow[];
  /** The days of the sessions that their packs are already booked for. */
  packDays: Day[];
}

export async function walletOf(scope: Scope, clientId: string): Promise<Wallet> {
  const packs = (await packsOf(scope, clientId)).filter(
    (pack) => usableSessions([pack], scope.today) > 0,
  );
  return {
    makeUps: await usableMakeUps(scope, clientId),
    packs,
    packDays: packs.length > 0 ? await packDaysBookedAhead(scope, clientId) : [],
  };
}

export interface WaysToPay {
  makeUp: MakeUp | undefined;
  /** What pays when no make-up does. Null where the class is sold only by the term. */
  otherwise: 'pack' | 'drop_in' | null;
}

export function waysSoldOf(session: ClassSession): ReturnType<typeof waysSold> {
  const sold = waysSold({
    drop_in_price: String(session.drop_in_price),
    term_price: String(session.term_price),
  });
  return { ...sold, byTerm: sold.byTerm && session.one_off_on === null };
}

/** Make-ups and packs pay only for weekly classes, and are not spent on one that costs nothing. */
export function waysToPay(
  { makeUps, packs, packDays }: Wallet,
  session: ClassSession,
  price = session.drop_in_price,
): WaysToPay {
  const { bySession } = waysSoldOf(session);
  const dropIn = bySession ? 'drop_in' : null;
  if (session.one_off_on !== null || (bySession && price === 0)) {
    return { makeUp: undefined, otherwise: dropIn };
  }
  return {
    makeUp: makeUpToUse(makeUps, session.date),
    otherwise: packsStretchTo(packs, [session.date, ...packDays]) ? 'pack' : dropIn,
  };
}

/** What booking one session would mean for one client. The page shows it, and booking follows it. */
export interface SessionChoice extends WaysToPay {
  /** Of a drop-in, in minor units. Less than usual while an earlier booking's price stands. */
  price: number;
}

export async function sessionChoice(
  scope: Scope,
  client_id: string,
  session: ClassSession,
): Promise<SessionChoice> {
  const { id: session_id, class_id, term_id, drop_in_price } = session;
  const claim = { client_id, term_id, class_id, session_id, type: 'drop_in' } as const;
  const price = await quotePlace(scope, claim, drop_in_price);
  return { ...waysToPay(await walletOf(scope, client_id), session, price), price };
}

export interface WayToPay {
  type: 'drop_in' | 'pack';
  make_up?: boolean;
}

/** For a request: a make-up if the client chose one and still has it, else as their page would. */
export async function ownWayToPay(
  scope: Scope,
  sessionId: string,
  clientId: string,
  wantsMakeUp: boolean,
): Promise<WayToPay> {
  const session = await classSessions(scope)
    .where('sessions.id', '=', sessionId)
    .executeTakeFirstOrThrow();
  const { makeUp, otherwise } = await sessionChoice(scope, clientId, session);
  return wantsMakeUp && makeUp
    ? { type: 'drop_in', make_up: true }
    : { type: otherwise ?? 'drop_in' };
}
