import type { Instant } from '@studio/core';

import type { Store } from '../db/store';
import { forgetOldAttempts } from '../features/accounts/attempts';
import { finishErasing } from '../features/accounts/deletion';
import { forgetIdleTokens } from '../features/accounts/tokens';
import { forgetOldChanges } from '../features/signups/client-changes';
import { forgetOldNotices } from '../features/signups/notices';
import { forgetExpiredFormKeys } from '../features/signups/submissions';
import { passDeadlines } from '../features/signups/waiting-list';
import { forgetOldPreviews } from '../features/assistants/previews';
import { forgetOldKeys } from '../features/idempotency/keys';
import type { Services } from '../services';
import { blankDeletedClients } from './blanking';
import { closeFinishedTerms, reopenTermsClosedTooSoon } from './terms';

const CHORES: ((store: Store, now: Instant) => Promise<void>)[] = [
  passDeadlines,
  closeFinishedTerms,
  reopenTermsClosedTooSoon,
  blankDeletedClients,
  ({ shared }, now) => forgetOldPreviews(shared, now),
  ({ shared }, now) => forgetOldKeys(shared, now),
  ({ shared }, now) => forgetOldAttempts(shared, now),
  ({ shared }, now) => forgetIdleTokens(shared, now),
  ({ shared }, now) => forgetExpiredFormKeys(shared, now),
  ({ shared }, now) => forgetOldNotices(shared, now),
  ({ shared }, now) => forgetOldChanges(shared, now),
  finishErasing,
];

/** Does whatever time has made due. Each chore is safe to repeat, in any number of processes. */
export async function keepHouse({ store, clock, log }: Services): Promise<void> {
  for (const chore of CHORES) {
    await chore(store, clock()).catch((error: unknown) => {
      log('housekeeping failed', error);
    });
  }
}
