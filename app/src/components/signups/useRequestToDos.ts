import { useTranslation } from 'react-i18next';

import { usePendingRequests } from '../../data/signups';
import { useNavigation } from '../../navigation/use-navigation';
import type { ToDo } from '../to-do/to-do';
import { awaitsHer, byStanding, isOpenInvitation } from './groups';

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
