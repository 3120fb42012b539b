import type { Removal } from '@studio/core';
import { t } from 'i18next';
import type { ReactNode } from 'react';

import { ask } from '../common';
import { refundNote } from '../credits/refundNote';

interface Wording {
  title: string;
  /** Sentences about what goes. Missing ones are left out. */
  effects: (string | false)[];
  confirmLabel: string;
  cancelLabel?: string;
  children?: ReactNode;
}

/** An effect, for cancelling sessions whose registers hold this many marks. */
export function marksWarning(count: number): string | false {
  return count > 0 && t('schedule.cancel.marks', { count });
}

/** Asks before anything that takes bookings away, and says whether credits come back. */
export function confirmRemoval(
  removal: Removal,
  { effects, ...wording }: Wording,
): Promise<boolean> {
  return ask({
    cancelLabel: t('schedule.cancel.keep'),
    ...wording,
    message: effects.filter(Boolean).join(' '),
    note: refundNote(removal),
    danger: true,
  });
}
