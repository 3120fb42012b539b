import { useTranslation } from 'react-i18next';

import { usePendingRequests } from '../../data/signups';
import { useNavigation } from '../../navigation/use-navigation';
import type { ToDo } from '../to-do/to-do';
import { byStanding } from './groups';

/** One line for all requests. A waiting list needs no answer, so by itself it can wait. */
export function useRequestToDos(): ToDo[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requests = byStanding(usePendingRequests().data ?? []).flatMap(({ members }) => members);
  const [next] = requests;
  if (!next) return [];

  const item = { id: 'requests', onPress: (): void => navigation.navigate('SignupRequests') };
  if (next.waiting) {
    const label = t('today.toDo.waiting', { count: requests.length });
    return [{ ...item, urgency: 'later', glyph: 'waiting', label }];
  }
  const count = requests.filter(({ waiting }) => !waiting).length;
  return [
    {
      ...item,
      urgency: 'now',
      glyph: 'requests',
      label: t('today.toDo.requests', { count }),
      detail: t(next.place_freed ? 'today.toDo.placeFreed' : 'today.toDo.asked', {
        client: next.client_name,
        name: next.name,
      }),
    },
  ];
}
