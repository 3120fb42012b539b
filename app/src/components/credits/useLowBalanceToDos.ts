import { useTranslation } from 'react-i18next';

import { useBilling } from '../../data/credits';
import { useWaitingForCredits } from '../../data/waiting-for-credits';
import { useNavigation } from '../../navigation/use-navigation';
import type { ToDo } from '../to-do/to-do';

/** People who wait for credits, or else a balance that the next newcomer may run out. */
export function useLowBalanceToDos(): ToDo[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const billing = useBilling().data;
  const waiting = useWaitingForCredits();
  const count = waiting.filter(({ kind }) => kind !== 'activation').length;
  const opensBilling = { glyph: 'credits', onPress: () => navigation.navigate('Billing') } as const;

  if (count > 0) {
    const label = t('credits.low.waiting', { count });
    return [{ ...opensBilling, id: 'credits-waiting', urgency: 'now', label }];
  }
  // A draft that is short has a warning of its own.
  if (!billing?.session_at_risk || waiting.length > 0) return [];
  const balance = billing.credit_balance;
  return [
    {
      ...opensBilling,
      id: 'credits-low',
      urgency: balance === 0 ? 'soon' : 'later',
      label: t('credits.low.title', { count: balance }),
      detail: t('credits.low.message'),
    },
  ];
}
