import { fullName } from '@studio/core';
import i18next from 'i18next';

import { toast } from '../../components/common';
import { haptic } from '../../services/haptics';
import { showNotice } from '../../services/notices';
import type { SendResult } from './engine';

/** A change that goes straight through needs no announcement. A notice names no client. */
export async function reportSync(result: SendResult, wasHeldUp: boolean): Promise<void> {
  const { sent, refused, overruled } = result;
  if (refused > 0) haptic('warning');
  if (wasHeldUp && sent + refused > 0) {
    const title =
      refused > 0
        ? i18next.t('sync.notice.refusedTitle', { count: refused })
        : i18next.t('sync.notice.sentTitle', { count: sent });
    const body = i18next.t(refused > 0 ? 'sync.notice.refused' : 'sync.notice.sent');
    if (!(await showNotice({ title, body }))) toast({ message: title });
  }
  const [first] = overruled;
  if (first) {
    const name = fullName(first.client);
    toast({ message: i18next.t('sync.overruled', { name, count: overruled.length }) });
  }
}
