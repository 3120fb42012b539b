import { randomUUID } from 'node:crypto';

import { addMs, DAY_MS, type Instant, MINUTE_MS } from '@studio/core';

import type { Db, Row } from '../../db/tables';
import { rateLimited } from '../../refusal';
import type { Services } from '../../services';

type Kind = Row<'sign_in_attempts'>['kind'];

const QUARTER_HOUR = { ms: 15 * MINUTE_MS, period: 'in 15 minutes' };
const DAY = { ms: DAY_MS, period: 'a day' };

const LIMITS: Record<
  Kind,
  { noun: string; windows: { max: number; ms: number; period: string }[] }
> = {
  code: {
    noun: 'codes',
    windows: [
      { max: 25, ...DAY },
      { max: 8, ...QUARTER_HOUR },
    ],
  },
  password: {
    noun: 'wrong passwords',
    windows: [
      { max: 100, ...DAY },
      { max: 10, ...QUARTER_HOUR },
    ],
  },
};

/**
 * Counts an attempt against an email, whether or not it has an account. The count is in the
 * database, so it holds across processes; writing first makes it hold for a burst too.
 * Gives the attempt's id.
 */
export async function countAttempt(services: Services, email: string, kind: Kind): Promise<string> {
  const id = randomUUID();
  if (!services.rateLimits) return id;
  const db = services.store.shared;
  const now = services.clock();
  await db.insertInto('sign_in_attempts').values({ id, email, kind, made_at: now }).execute();
  const attempts = await db
    .selectFrom('sign_in_attempts')
    .select('made_at')
    .where((eb) => eb.and({ email, kind }))
    .orderBy('made_at')
    .execute();
  for (const { max, ms, period } of LIMITS[kind].windows) {
    const since = addMs(now, -ms);
    const recent = attempts.filter(({ made_at }) => made_at > since);
    if (recent.length <= max) continue;
    await uncountAttempt(db, id);
    const wait = Date.parse(recent[0]?.made_at ?? now) - Date.parse(since);
    throw rateLimited(
      `The limit is ${max} ${LIMITS[kind].noun} ${period}. Try again later.`,
      max,
      wait,
    );
  }
  return id;
}

export async function uncountAttempt(db: Db, id: string): Promise<void> {
  await db.deleteFrom('sign_in_attempts').where('id', '=', id).execute();
}

/** The owner has proved who they are, so their earlier attempts no longer count. */
export async function clearAttempts(db: Db, email: string, kind: Kind): Promise<void> {
  await db
    .deleteFrom('sign_in_attempts')
    .where((eb) => eb.and({ email, kind }))
    .execute();
}

export async function forgetOldAttempts(db: Db, now: Instant): Promise<void> {
  await db.deleteFrom('sign_in_attempts').where('made_at', '<', addMs(now, -DAY_MS)).execute();
  await db.deleteFrom('sign_in_codes').where('expires_at', '<', now).execute();
}
