import { type Day, type RequestOutcome, spacesLeft, type WallTime } from '@studio/core';

import { decimal } from '../../amounts';
import { rowById } from '../../db/rows';
import type { Scope } from '../../db/store';
import type { Row } from '../../db/tables';
import { sha256 } from '../../secrets';
import { addressOf } from '../listing/calendar-sessions';
import { placeLine } from '../listing/wording';
import { termPlaces } from '../seats/availability';
import { getRequest } from './request-list';

/** What a status page says. Nothing in it tells who asked. */
export interface SubmissionStatus {
  status: RequestOutcome;
  cancelled: boolean;
  /** Null once the class is deleted or private. */
  place: {
    name: string;
    location: string;
    start_time: WallTime;
    /** Null for a term place. */
    date: Day | null;
    weekday: number;
    /** The day of a term place's next session. */
    next: Day | null;
    price: string;
  } | null;
}

/** A request that went with its client has no more to say. One that was merged stands as answered. */
async function standing(scope: Scope, page: Row<'status_pages'>): Promise<RequestOutcome> {
  const request = await rowById(scope, 'signup_requests', page.request_id);
  if (!request) return page.status === 'booked' ? 'booked' : 'not_booked';
  if ((await rowById(scope, 'clients', request.client_id))?.deleted_at) return 'not_booked';
  if (page.status !== 'booked') return page.status;
  return (await getRequest(scope, request.id)).booked ? 'booked' : 'not_booked';
}

/** Until the submission is answered, only facts that anyone can see move it on. */
export async function readStatus(scope: Scope, token: string): Promise<SubmissionStatus> {
  const page = await scope.db
    .selectFrom('status_pages')
    .selectAll()
    .where('token_hash', '=', sha256(token))
    .executeTakeFirstOrThrow();
  const [term] = await termPlaces(scope, [page.class_id]);
  const session = term?.sessions.find(({ id }) => id === page.session_id);
  if (!term || (page.session_id !== null && !session)) {
    return { status: 'not_booked', cancelled: true, place: null };
  }
  const { name, start_time, location: venue } = session ?? term.template;
  const address = addressOf({ location: venue }, term.template);
  const location = placeLine({ location: venue, address });
  const { weekday, listed, ended } = term.template;
  const price = session || page.status === 'booked' ? page.price : decimal(scope, term.price);
  const next = session ? null : (term.ahead[0]?.date ?? null);
  const place = listed
    ? { name, location, start_time, weekday, price, next, date: session?.date ?? null }
    : null;
  const cancelled = session ? session.cancelled_by !== null : ended;
  const status = cancelled ? 'not_booked' : await standing(scope, page);
  if (status === 'booked' || status === 'not_booked') return { status, cancelled, place };

  const toCome = session ? term.ahead.includes(session) : term.ahead.length > 0;
  const full = (session ? spacesLeft(session) : term.room) === 0;
  const unanswered = full ? 'waiting' : status;
  return { status: toCome ? unanswered : 'not_booked', cancelled, place };
}
