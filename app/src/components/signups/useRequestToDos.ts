import { daysBetween } from '@studio/core';
import uniqBy from 'lodash/uniqBy';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../data/sign-in';
import { usePendingRequests } from '../../data/signups';
import { useNavigation } from '../../navigation/use-navigation';
import { formatDay } from '../../utils/format';
import type { ToDo } from '../to-do/to-do';
import { awaitsHer, byStanding, isOpenInvitation } from './groups';

const REMINDS_DAYS_BEFORE = 2;

/** Regulars who have not answered lose their places, so she hears of it while she can still ask. */
export function useInvitationToDos(): ToDo[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const lapsing = (usePendingRequests().data ?? [])
    .filter(isOpenInvitation)
    .filter(({ reply_by }) => reply_by && daysBetween(today, reply_by) <= REMINDS_DAYS_BEFORE);
  return uniqBy(lapsing, 'term_id').map(({ term_id, reply_by }) => ({
    id: `invitations-${term_id}`,
    urgency: 'soon',
    glyph: 'requests',
    label: t('signups.invitations.toDo', {
      count: uniqBy(
        lapsing.filter((each) => each.term_id === term_id),
        'client_id',
      ).length,
    }),
    detail: t('signups.invitations.heldUntil', { day: formatDay(reply_by ?? today) }),
    onPress: (): void => navigation.navigate('Invitations', { termId: term_id }),
  }));
}

/** One line for all requests. A waiting list needs no answer, so by itself it can wait. */
export function useRequestToDos(): ToDo[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pending = (usePendingRequests().data ?? []).filter((each) => !isOpenInvitation(each));
  const requests = byStanding(pending).flatMap(({ members }) => members);
  if (requests.length === 0) return [];
  const hers = requests.filter(awaitsHer);
  const [next] = hers;

  const item = { id: 'requests', onPress: (): void => navigation.navigate('SignupRequests') };
  if (!next) {
    const label = t('today.toDo.waiting', { count: requests.length });
    return [{ ...item, urgency: 'later', glyph: 'waiting', label }];
  }
  const news = next.place_freed ? 'today.toDo.placeFreed' : 'today.toDo.asked';
  return [
    {
      ...item,
      urgency: 'now',
      glyph: 'requests',
      label: t('today.toDo.requests', { count: hers.length }),
      detail: t(next.needs_credit ? 'signups.toDoCredit' : news, {
        client: next.client_name,
        name: next.name,
      }),
    },
  ];
}
