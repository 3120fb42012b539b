import {
  type ActionClient,
  type CreditAction,
  type CreditUsage,
  DAY_MS,
  HOUR_MS,
  type Instant,
} from '@studio/core';
import i18next from 'i18next';

import type { Tone } from '../../theme';
import { shownName } from '../../utils/clients';

/** "Spring activated, 42 clients", "Amy Adams joined Spring". */
export function actionTitle({ cause, term_name, client_count, client_name }: CreditAction): string {
  const clients = i18next.t('billing.clients', { count: client_count });
  const who = client_name === null ? clients : shownName(client_name);
  return i18next.t(`billing.action.${cause}`, { term: term_name ?? '', clients, who });
}

/** Rounds down, so that it never promises more time than there is. */
function timeLeft(ms: number): string {
  if (ms >= 2 * DAY_MS) return i18next.t('billing.refund.days', { count: Math.floor(ms / DAY_MS) });
  if (ms < HOUR_MS) return i18next.t('billing.refund.minutes');
  return i18next.t('billing.refund.hours', { count: Math.floor(ms / HOUR_MS) });
}

export function refundPill(
  { refunded_at, refundable_until }: ActionClient,
  now: Instant,
): { label: string; tone: Tone } {
  if (refunded_at !== null) return { label: i18next.t('billing.refund.done'), tone: 'good' };
  if (refundable_until === null || refundable_until < now) {
    return { label: i18next.t('billing.refund.over'), tone: 'neutral' };
  }
  const ms = Date.parse(refundable_until) - Date.parse(now);
  return { label: timeLeft(ms), tone: ms < DAY_MS ? 'warning' : 'accent' };
}

/** How long the balance should last. Rounds down, so that it never promises too much. */
export function paceNote({ pace }: CreditUsage): string {
  if (pace === null) return i18next.t('billing.pace.unknown');
  const count = Math.floor(pace.months_left);
  if (count >= 24) return i18next.t('billing.pace.years', { count: Math.floor(count / 12) });
  return count === 0 ? i18next.t('billing.pace.soon') : i18next.t('billing.pace.months', { count });
}
