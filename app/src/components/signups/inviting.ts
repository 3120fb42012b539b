import type { Day } from '@studio/core';
import { t } from 'i18next';
import uniq from 'lodash/uniq';

import type { StackParams } from '../../navigation/routes';
import { formatLongDay } from '../../utils/format';

/** The one message that gives each invited client their link. It serves as the reminder too. */
export function invitationMessage(
  termName: string,
  replyBy: Day,
  clientIds: readonly string[],
): Required<Omit<NonNullable<StackParams['Compose']>, 'channel'>> {
  return {
    audience: { type: 'manual', client_ids: uniq(clientIds) },
    body: t('signups.invitations.body', { term: termName, day: formatLongDay(replyBy) }),
  };
}
