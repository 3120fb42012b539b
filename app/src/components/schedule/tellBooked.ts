import type { Day } from '@studio/core';
import { t } from 'i18next';
import uniq from 'lodash/uniq';

import type { StackParams } from '../../navigation/routes';
import { navigationRef } from '../../navigation/use-navigation';
import { formatDay } from '../../utils/format';
import { ask, toast } from '../common';

interface Offer extends Required<Pick<NonNullable<StackParams['Compose']>, 'audience' | 'body'>> {
  /** What has just happened. */
  title: string;
  count: number;
}

/** Says what happened and, if anyone was booked, offers to tell them. */
export async function offerMessage({ title, count, audience, body }: Offer): Promise<void> {
  if (count === 0) {
    toast({ message: title });
    return;
  }
  const wanted = await ask({
    title,
    message: t('schedule.tell.message', { count }),
    confirmLabel: t('schedule.tell.confirm'),
    cancelLabel: t('schedule.tell.later'),
  });
  if (wanted) navigationRef.navigate('Compose', { audience, body });
}

const DAYS_NAMED = 6;

/** `Wed 17 Feb, Wed 24 Feb`. A long list gives its first and last days. */
export function listDays(days: readonly Day[]): string {
  const named = uniq(days).map(formatDay);
  return named.length > DAYS_NAMED
    ? t('schedule.daysBetween', {
        count: named.length,
        from: named[0] ?? '',
        to: named.at(-1) ?? '',
      })
    : named.join(', ');
}

/** ` at Village Hall`, for a message. Nothing if there is no place to name. */
export function atPlace(location: string): string {
  return location === '' ? '' : t('schedule.edit.atPlace', { location });
}
