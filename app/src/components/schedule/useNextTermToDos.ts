import { useTranslation } from 'react-i18next';

import { useToday } from '../../data/sign-in';
import { useTerms } from '../../data/terms';
import { useNavigation } from '../../navigation/use-navigation';
import { formatDay } from '../../utils/format';
import { isOpen, termToRollOver } from '../../utils/terms';
import type { ToDo } from '../to-do/to-do';

/** One item, around the end of a term that has none after it. */
export function useNextTermToDos(): (ToDo & Required<Pick<ToDo, 'detail' | 'onPress'>>)[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ending = termToRollOver(useTerms().data ?? [], useToday());
  if (!ending) return [];
  return [
    {
      id: 'next-term',
      urgency: 'soon',
      glyph: 'repeat',
      label: t('terms.next.action'),
      detail: t(isOpen(ending) ? 'terms.next.nudgeEnding' : 'terms.next.nudgeEnded', {
        name: ending.name,
        day: formatDay(ending.end_date),
      }),
      onPress: () => navigation.navigate('NextTerm', { termId: ending.id }),
    },
  ];
}
