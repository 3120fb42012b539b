import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAmountsHidden } from '../../data/discretion';
import { useStudio } from '../../data/sign-in';
import { useNavigation } from '../../navigation/use-navigation';
import { formatCredits } from '../../utils/credits';
import { Pill } from '../common';

/** The balance, which opens Billing. */
export function CreditPill(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { credit_balance } = useStudio();
  const credits = useAmountsHidden() ? t('today.credits') : formatCredits(credit_balance);
  return (
    <Pill
      glyph="credits"
      tone={credit_balance === 0 ? 'warning' : 'accent'}
      label={credits}
      spokenLabel={t('credits.openBilling', { credits })}
      onPress={() => navigation.navigate('Billing')}
    />
  );
}
