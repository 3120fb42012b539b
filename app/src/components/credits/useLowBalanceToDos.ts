import { useTranslation } from 'react-i18next';

import { useBilling } from '../../data/credits';
import { useToday } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { draftsDue } from '../../utils/credit-outlook';
import type { ToDo } from '../to-do/to-do';

/** A balance that the next newcomers may run out. */
export function useLowBalanceToDos(): ToDo[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const billing = useBilling().data;
  if (!billing?.session_at_risk) return [];

  const balance = billing.credit_balance;
  // A draft that is short has a warning of its own.
  if (draftsDue(billing, today).some(({ needed }) => needed > balance)) return [];
  return [
    {
      id: 'credits-low',
      urgency: 'soon',
      glyph: 'credits',
      label: t('credits.low.title', { count: balance }),
      detail: t('credits.low.message'),
      onPress: () => navigation.navigate('Billing'),
    },
  ];
}
