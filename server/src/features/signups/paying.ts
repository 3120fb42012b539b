import { makeUpToUse } from '@studio/core';

import type { Scope } from '../../db/store';
import type { SessionRow } from '../../db/tables/schedule';
import { packProblem } from '../bookings/book';
import { findClass } from '../schedule/classes';
import { makeUpsOf } from '../seats/make-ups';

export interface WayToPay {
  type: 'drop_in' | 'pack';
  make_up?: boolean;
}

/** A make-up if the client chose one and still has it, else a pack. Neither pays for a one-off. */
export async function ownWayToPay(
  scope: Scope,
  session: SessionRow,
  client_id: string,
  wantsMakeUp: boolean,
): Promise<WayToPay> {
  if ((await findClass(scope, session.class_id)).date !== null) return { type: 'drop_in' };
  if (wantsMakeUp && makeUpToUse(await makeUpsOf(scope, [client_id]), session.date)) {
    return { type: 'drop_in', make_up: true };
  }
  return { type: (await packProblem(scope, session, { client_id })) ? 'drop_in' : 'pack' };
}
