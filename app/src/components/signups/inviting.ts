import { addDays, type Day, daysBetween } from '@studio/core';
import { t } from 'i18next';
import clamp from 'lodash/clamp';
import uniq from 'lodash/uniq';

import type { StackParams } from '../../navigation/routes';
import { formatLongDay } from '../../utils/format';

/** A week to think it over, or less if the term starts sooner. */
export function replyDay(today: Day, termStart: Day): Day {
  return addDays(today, clamp(daysBetween(today, termStart) - 1, 1, 7));
}

/** The one message that gives each invited client their link. It serves as the reminder too. */
export function invitationMessage(
  termName: string,
  replyBy: Day,
  clientIds: readonly string[],
): Required<Pick<NonNullable<StackParams['Compose']>, 'audience' | 'body'>> {
  return {
    audience: { type: 'manual', client_ids: uniq(clientIds) },
    body: t('signups.invitations.body', { term: termName, day: formatLongDay(replyBy) }),
  };
}
