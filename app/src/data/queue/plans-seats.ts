import { earnsMakeUp, hasNotice, type Instant, type Session, type Studio } from '@studio/core';

import type { Away, Change } from './items';
import type { RegisterLine } from './overlay';
import { type RegisterContext, subjectOf } from './plans';

/** Can't come, coming back and swaps, as changes for the queue. */

export type MakeUpVerdict = 'earned' | 'short_notice' | 'limit_reached' | 'not_offered';

/** What the studio's policy gives someone who says now that they cannot come. */
export function makeUpVerdict(
  { make_ups_earned: earned }: RegisterLine,
  { starts_at }: Session,
  studio: Pick<Studio, 'notice_hours' | 'make_ups_per_term'>,
  now: Instant,
): MakeUpVerdict {
  if (earnsMakeUp({ starts_at, said_at: now, earned }, studio)) return 'earned';
  if (studio.make_ups_per_term === 0) return 'not_offered';
  return hasNotice(starts_at, now, studio) ? 'limit_reached' : 'short_notice';
}

export function planAway(
  context: RegisterContext,
  line: RegisterLine,
  make_up: boolean | undefined,
): Away {
  return {
    ...subjectOf(context, line.client),
    kind: 'away',
    booking_id: line.booking.id,
    make_up,
    places_taken: context.session.booked_count - (line.away ? 0 : 1),
  };
}

export function planSwap(context: RegisterContext, line: RegisterLine, target: Session): Away {
  const instead = {
    session: subjectOf({ ...context, session: target }, line.client).session,
    booking_id: context.newId(),
    places_taken: target.booked_count + 1,
    override_capacity: false,
  };
  return { ...planAway(context, line, true), instead };
}

export function planBack(
  context: RegisterContext,
  line: RegisterLine,
  override_capacity: boolean,
): Change {
  return {
    ...subjectOf(context, line.client),
    kind: 'back',
    booking_id: line.booking.id,
    override_capacity,
    places_taken: context.session.booked_count + 1,
  };
}

/** Cancels the booking that a swap made, which returns its make-up. */
export function planUnswap({ client, instead }: Away): Change[] {
  if (instead === undefined) return [];
  const { session, booking_id, places_taken } = instead;
  return [{ kind: 'removal', client, session, booking_id, places_taken: places_taken - 1 }];
}

/** Cancels the booking in `there` that a line's make-up was spent on, and so returns it. */
export function planUnspend(
  context: RegisterContext,
  line: RegisterLine,
  there: Session,
): Change[] {
  if (!line.spent_on) return [];
  const subject = subjectOf({ ...context, session: there }, line.client);
  return [
    {
      ...subject,
      kind: 'removal',
      booking_id: line.spent_on,
      places_taken: there.booked_count - 1,
    },
  ];
}
