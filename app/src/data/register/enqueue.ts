import { type Instant, type Session, spacesLeft } from '@studio/core';
import i18next from 'i18next';

import { ask, toast } from '../../components/common';
import { haptic } from '../../services/haptics';
import { currentQueue } from '../queue/account-queue';
import { MAX_UNSENT } from '../queue/engine';
import type { Change } from '../queue/items';

export function enqueue(changes: readonly Change[], after?: Instant | null): boolean {
  const taken = currentQueue().add(changes, after);
  haptic(taken ? 'tick' : 'warning');
  if (!taken) toast({ message: i18next.t('sync.full', { limit: MAX_UNSENT }) });
  return taken;
}

/** Asks first if the session is full, or its last seats are held. Undefined if she says no. */
export async function askForSeat(
  session: Session,
): Promise<{ overrideCapacity: boolean } | undefined> {
  if (spacesLeft(session) > 0) return { overrideCapacity: false };
  const overrideCapacity = spacesLeft(session, 'instructor') === 0;
  const agreed = await ask({
    title: i18next.t(overrideCapacity ? 'shell.write.fullTitle' : 'register.heldTitle'),
    message: overrideCapacity
      ? i18next.t('register.full', { ...session, taken: session.booked_count })
      : i18next.t('register.heldMessage'),
    confirmLabel: i18next.t('shell.write.override'),
  });
  return agreed ? { overrideCapacity } : undefined;
}
