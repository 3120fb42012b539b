import { addDays, type Audience, fold, fullName } from '@studio/core';
import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';

import type { Option } from '../../components/common';
import { useClasses } from '../../data/classes';
import { useClients } from '../../data/clients';
import { useToday } from '../../data/sign-in';
import { useSession, useSessionsBetween } from '../../data/sessions';
import { useTerms } from '../../data/terms';
import { dotted, formatDay, formatWallTime, weekdayName } from '../../utils/format';

const DAYS_BACK = 2;
const DAYS_AHEAD = 21;

/** What can be chosen for each type of audience. The one already chosen is always among them. */
export function useAudienceOptions(
  chosen: Audience | undefined,
): Record<Audience['type'], Option[]> {
  const { t } = useTranslation();
  const today = useToday();
  const terms = [...(useTerms().data ?? [])].reverse();
  const classes = useClasses().data ?? [];
  const clients = useClients().data ?? [];
  const near = useSessionsBetween(addDays(today, -DAYS_BACK), addDays(today, DAYS_AHEAD));
  const chosenSession = useSession(chosen?.type === 'session' ? chosen.id : undefined);
  const sessions = uniqBy([near.data ?? [], chosenSession.data ?? []].flat(), 'id');
  const tags = uniqBy(
    clients.flatMap((client) => client.tags),
    fold,
  ).sort();

  return {
    term: terms.map(({ id, name }) => ({ value: id, label: name })),
    class: terms.flatMap((term) =>
      classes
        .filter(({ term_id }) => term_id === term.id)
        .map(({ id, name, weekday, start_time }) => ({
          value: id,
          label: name,
          detail: dotted(weekdayName(weekday, 'long'), formatWallTime(start_time), term.name),
        })),
    ),
    session: sessions.map(({ id, name, date, start_time, status }) => ({
      value: id,
      label: dotted(
        name,
        formatDay(date),
        formatWallTime(start_time),
        status === 'cancelled' && t('schedule.cancelled'),
      ),
    })),
    tag: tags.map((tag) => ({ value: tag, label: tag })),
    manual: clients.map((client) => ({ value: client.id, label: fullName(client) })),
  };
}
